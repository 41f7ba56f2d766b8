import { NativeModules } from 'react-native';

// The libraries' own JavaScript runs here, above stand-ins for their native halves.
const mockGranted = { microphone: true, camera: true };
jest.mock('expo-audio', () => ({
  requestRecordingPermissionsAsync: async () => ({ granted: mockGranted.microphone }),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: mockGranted.camera }) },
}));

const silent = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn()]));
const webRtc = (NativeModules.WebRTCModule = {
  ...silent(
    'addListener',
    'removeListeners',
    'mediaStreamRemoveTrack',
    'mediaStreamTrackRelease',
    'mediaStreamRelease',
  ),
  mediaStreamTrackApplyConstraints: jest.fn(async (_id, constraints) => constraints),
  getUserMedia(constraints, resolve) {
    const kinds = ['audio', 'video'].filter((kind) => constraints[kind]);
    resolve(
      'stream',
      kinds.map((kind) => ({ id: kind, kind, enabled: true, readyState: 'live', remote: false })),
    );
  },
});
const inCall = (NativeModules.InCallManager = silent('start', 'stop', 'setForceSpeakerphoneOn'));
const { permissions } = jest.requireActual('react-native-webrtc');
const { callMedia } = jest.requireActual('./call-media');

const kindsOf = (stream) => stream.getTracks().map(({ kind }) => kind);

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockGranted, { microphone: true, camera: true });
  jest.spyOn(permissions, 'request').mockImplementation(async ({ name }) => mockGranted[name]);
});

test('with the camera denied the call has sound, on the loudspeaker', async () => {
  mockGranted.camera = false;
  expect(await callMedia.requestAccess()).toEqual({ microphone: true, camera: false });
  expect(kindsOf(await callMedia.open(true))).toEqual(['audio']);
  expect(inCall.start).toHaveBeenCalledWith('video', true, '');
});

test('with the microphone denied it fails, and frees the camera that the library opened', async () => {
  mockGranted.microphone = false;
  await expect(callMedia.open(true)).rejects.toThrow('no microphone');
  expect(webRtc.mediaStreamTrackRelease).toHaveBeenCalledWith('video');
  expect(inCall.start).not.toHaveBeenCalled();
});

test('it turns the camera, switches to the earpiece, and lets go of everything at the end', async () => {
  const stream = await callMedia.open(true);
  await callMedia.turnCamera(stream, 'environment');
  expect(stream.getVideoTracks()[0].getSettings().facingMode).toBe('environment');
  callMedia.setLoudspeaker(false);
  expect(inCall.setForceSpeakerphoneOn).toHaveBeenCalledWith(-1);
  callMedia.close(stream);
  expect(webRtc.mediaStreamTrackRelease.mock.calls).toEqual([['audio'], ['video']]);
  expect(inCall.stop).toHaveBeenCalled();
});
