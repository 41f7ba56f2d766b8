export type Facing = 'user' | 'environment';

export const SOURCES = ['microphone', 'camera'] as const;
export type Source = (typeof SOURCES)[number];
export type DeviceKind = Source | 'speaker';

export interface DeviceOption {
  kind: DeviceKind;
  id: string;
  label: string;
}

export type MediaAccess = Record<Source, boolean>;

/** All that a call needs from a phone or a browser. */
export interface CallMedia {
  /** Shows the system's prompts where they are still due. */
  requestAccess(withCamera: boolean): Promise<MediaAccess>;
  /** One device's track, in a stream of its own. Rejects if it is denied, missing or busy. */
  open(constraints: MediaStreamConstraints): Promise<MediaStream>;
  close(stream: MediaStream): void;
  /** Empty where the system alone picks the devices. */
  listDevices(): Promise<DeviceOption[]>;
  /** Tells when a lost device may be back, and names one that must be opened anew even if it looks well. */
  watchDevices(listener: (stale?: Source) => void): () => void;
  createStream(tracks: MediaStreamTrack[]): MediaStream;
  createConnection(configuration: RTCConfiguration): RTCPeerConnection;
  /** Routes the sound, and keeps the call going behind other apps. Returns its undoing. */
  beginCall?(): () => void;
  setLoudspeaker?(isOn: boolean): void;
}

/** Enough to see a face or a swollen ankle, and little enough for a mobile network. */
export function cameraConstraints(facingMode: Facing = 'user'): MediaTrackConstraints {
  return { facingMode, width: 640, height: 480, frameRate: 20 };
}
