import { type CallMedia, cameraConstraints } from '@/lib/call/media';

/** A browser rejects the whole request if either device is denied or missing. */
async function open(withCamera: boolean): Promise<MediaStream> {
  const soundOnly = (): Promise<MediaStream> => navigator.mediaDevices.getUserMedia({ audio: true });
  if (!withCamera) return soundOnly();
  return navigator.mediaDevices.getUserMedia({ audio: true, video: cameraConstraints() }).catch(soundOnly);
}

function close(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export const callMedia: CallMedia = {
  async requestAccess() {
    const stream = await open(true).catch(() => undefined);
    if (!stream) return { microphone: false, camera: false };
    close(stream);
    return { microphone: true, camera: stream.getVideoTracks().length > 0 };
  },
  open,
  async turnCamera(stream, facing) {
    // First, because a phone's browser opens only one camera at a time.
    for (const track of stream.getVideoTracks()) {
      track.stop();
      stream.removeTrack(track);
    }
    const turned = await navigator.mediaDevices.getUserMedia({ video: cameraConstraints(facing) });
    for (const track of turned.getVideoTracks()) stream.addTrack(track);
  },
  close,
  createConnection: (configuration) => new RTCPeerConnection(configuration),
};
