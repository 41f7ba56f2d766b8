import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import InCallManager from 'react-native-incall-manager';
import * as WebRtc from 'react-native-webrtc';

import { type CallMedia, cameraConstraints } from '@/lib/call/media';

// The library follows the browser's interfaces, but declares types of its own.
const devices = WebRtc.mediaDevices as unknown as MediaDevices;
const PeerConnection = WebRtc.RTCPeerConnection as unknown as typeof RTCPeerConnection;

export function nativeStream(stream: MediaStream): WebRtc.MediaStream {
  return stream as unknown as WebRtc.MediaStream;
}

export const callMedia: CallMedia = {
  async requestAccess() {
    const microphone = await requestRecordingPermissionsAsync();
    const camera = await Camera.requestCameraPermissionsAsync();
    return { microphone: microphone.granted, camera: camera.granted };
  },
  async open(withCamera) {
    const soundOnly = (): Promise<MediaStream> => devices.getUserMedia({ audio: true });
    const stream = await (withCamera
      ? devices.getUserMedia({ audio: true, video: cameraConstraints() }).catch(soundOnly)
      : soundOnly());
    // Where a browser rejects, the library leaves the denied track out.
    if (stream.getAudioTracks().length === 0) {
      nativeStream(stream).release();
      throw new Error('There is no microphone');
    }
    // As video even without a camera, or the sound goes to the earpiece.
    InCallManager.start({ media: 'video' });
    return stream;
  },
  async turnCamera(stream, facing) {
    await stream.getVideoTracks()[0]?.applyConstraints(cameraConstraints(facing));
  },
  close(stream) {
    // Stopping a track only disables it. Releasing frees the camera.
    nativeStream(stream).release();
    InCallManager.stop();
  },
  createConnection: (configuration) => new PeerConnection(configuration),
  setLoudspeaker: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
};
