import { type CallMedia, cameraConstraints, type DeviceKind } from './media';

const KINDS: Record<MediaDeviceKind, DeviceKind> = {
  audioinput: 'microphone',
  videoinput: 'camera',
  audiooutput: 'speaker',
};

// Asynchronous, since a page without HTTPS has no `mediaDevices` and must get a refusal too.
async function open(constraints: MediaStreamConstraints): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia(constraints);
}

function close(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export const callMedia: CallMedia = {
  async requestAccess(withCamera) {
    // One prompt for both. A browser rejects the whole request if either device is denied or missing.
    const stream = await open({ audio: true, video: withCamera && cameraConstraints() })
      .catch(() => open({ audio: true }))
      .catch(() => undefined);
    if (stream) close(stream);
    return { microphone: stream !== undefined, camera: Boolean(stream?.getVideoTracks().length) };
  },
  open,
  close,
  async listDevices() {
    const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
    return devices
      .filter(({ deviceId, label }) => label && deviceId !== 'default')
      .map(({ kind, deviceId, label }) => ({ kind: KINDS[kind], id: deviceId, label }));
  },
  watchDevices(listener) {
    const watch = new AbortController();
    // The system's own microphone may now be another, as when a headset is plugged in again.
    navigator.mediaDevices?.addEventListener('devicechange', () => listener('microphone'), watch);
    document.addEventListener('visibilitychange', () => document.hidden || listener(), watch);
    return () => watch.abort();
  },
  createStream: (tracks) => new MediaStream(tracks),
  createConnection: (configuration) => new RTCPeerConnection(configuration),
};
