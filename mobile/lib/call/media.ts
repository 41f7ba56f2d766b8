export type Facing = 'user' | 'environment';

export interface MediaAccess {
  microphone: boolean;
  camera: boolean;
}

/** All that a call needs from a phone or a browser. */
export interface CallMedia {
  /** Shows the system's prompts where they are still due. */
  requestAccess(): Promise<MediaAccess>;
  /** Rejects without a microphone. Without a camera, the stream has sound only. */
  open(withCamera: boolean): Promise<MediaStream>;
  /** Afterwards, the stream's video track may be a new one. */
  turnCamera(stream: MediaStream, facing: Facing): Promise<void>;
  close(stream: MediaStream): void;
  createConnection(configuration: RTCConfiguration): RTCPeerConnection;
  /** Missing where the system alone picks the output. */
  setLoudspeaker?(isOn: boolean): void;
}

/** Enough to see a face or a swollen ankle, and little enough for a mobile network. */
export function cameraConstraints(facingMode: Facing = 'user'): MediaTrackConstraints {
  return { facingMode, width: 640, height: 480, frameRate: 20 };
}
