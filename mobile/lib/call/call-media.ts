import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import * as WebRtc from 'react-native-webrtc';

import { i18n } from '@/lib/i18n';

import type { CallMedia } from './media';

// The library follows the browser's interfaces, but declares types of its own.
const devices = WebRtc.mediaDevices as unknown as MediaDevices;
const PeerConnection = WebRtc.RTCPeerConnection as unknown as typeof RTCPeerConnection;
const Stream = WebRtc.MediaStream as unknown as typeof MediaStream;

const ANDROID_12 = 31;

export function nativeStream(stream: MediaStream): WebRtc.MediaStream {
  return stream as unknown as WebRtc.MediaStream;
}

function onReturnToApp(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** Without it, Android takes the microphone, the socket and the timers from an app that is not in front. */
async function runForegroundService(until: Promise<void>): Promise<void> {
  // Android stops an app that names a type whose permission it lacks.
  const camera = await Camera.getCameraPermissionsAsync();
  await BackgroundService.start(() => until, {
    taskName: 'call',
    taskTitle: i18n.t('call.service.title'),
    taskDesc: i18n.t('call.service.text'),
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    foregroundServiceType: camera.granted ? ['microphone', 'camera'] : ['microphone'],
  });
}

export const callMedia: CallMedia = {
  async requestAccess(withCamera) {
    const microphone = (await requestRecordingPermissionsAsync()).granted;
    const camera = withCamera && (await Camera.requestCameraPermissionsAsync()).granted;
    // A refusal only leaves Bluetooth headsets unused.
    if (microphone && Platform.OS === 'android' && Platform.Version >= ANDROID_12)
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
    return { microphone, camera };
  },
  async open(constraints) {
    // The library would ask by itself, and each return from its prompt would lead here again.
    const { granted } = await (constraints.video ? Camera.getCameraPermissionsAsync() : getRecordingPermissionsAsync());
    if (!granted) throw new Error('The device is not allowed');
    return devices.getUserMedia(constraints);
  },
  // Stopping a track only disables it. Releasing frees the camera.
  close: (stream) => nativeStream(stream).release(),
  listDevices: async () => [],
  // The library does not tell when another app has taken the camera meanwhile.
  watchDevices: (listener) => onReturnToApp(() => listener('camera')),
  createStream: (tracks) => new Stream(tracks),
  createConnection: (configuration) => new PeerConnection(configuration),
  beginCall() {
    // As video even without a camera, or the sound goes to the earpiece. Starting again regains it after a telephone call.
    const takeSound = (): void => InCallManager.start({ media: 'video' });
    takeSound();
    const stopListening = onReturnToApp(takeSound);
    let endService: (() => void) | undefined;
    // If Android refuses the service, the call still works while the app is in front.
    if (Platform.OS === 'android')
      runForegroundService(new Promise((end) => (endService = end))).catch(() => undefined);
    return () => {
      stopListening();
      endService?.();
      InCallManager.stop();
    };
  },
  // @ts-expect-error -- The library documents null, which its types lack. It prefers a headset to the loudspeaker.
  setLoudspeaker: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn ? null : false),
};
