import { granted, inCall, webRtc } from '@/testing/call-modules';

import { callMedia } from './call-media';

const kindsOf = (stream) => stream.getTracks().map(({ kind }) => kind);

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(granted, { microphone: true, camera: true });
});

test('with the camera denied the call has sound, on the loudspeaker', async () => {
  granted.camera = false;
  expect(await callMedia.requestAccess()).toEqual({ microphone: true, camera: false });
  expect(kindsOf(await callMedia.open(true))).toEqual(['audio']);
  expect(inCall.start).toHaveBeenCalledWith('video', true, '');
});

test('with the microphone denied it fails, and frees the camera that the library opened', async () => {
  granted.microphone = false;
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
