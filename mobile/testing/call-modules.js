/* global jest */
// Stand-ins for the native halves of the call's libraries. Import this before them.
const { NativeModules } = require('react-native');

const silent = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn()]));

const mockGranted = { microphone: true, camera: true };
jest.mock('expo-audio', () => ({
  requestRecordingPermissionsAsync: async () => ({ granted: mockGranted.microphone }),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: mockGranted.camera }) },
  CameraView: 'CameraView',
}));

exports.granted = mockGranted;
exports.inCall = NativeModules.InCallManager = silent('start', 'stop', 'setForceSpeakerphoneOn');
exports.webRtc = NativeModules.WebRTCModule = {
  ...silent('addListener', 'removeListeners', 'mediaStreamRelease', 'mediaStreamRemoveTrack'),
  ...silent('mediaStreamTrackRelease', 'mediaStreamTrackSetEnabled'),
  mediaStreamTrackApplyConstraints: jest.fn(async (_id, constraints) => constraints),
  getUserMedia(constraints, resolve) {
    const kinds = ['audio', 'video'].filter((kind) => constraints[kind]);
    resolve(
      'stream',
      kinds.map((kind) => ({ id: kind, kind, enabled: true, readyState: 'live', remote: false })),
    );
  },
};

require('react-native-webrtc').permissions.request = async ({ name }) => mockGranted[name];
