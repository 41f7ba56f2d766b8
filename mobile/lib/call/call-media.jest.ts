// The real engine and adapter, above the libraries' own JavaScript. Only their native halves are stand-ins.
import { waitFor } from '@testing-library/react-native';
import { AppRegistry, AppState, Platform } from 'react-native';

import { askForPermission, granted, inCall, service, webRtc } from '@/testing/call-modules';

import { callMedia } from './call-media';
import { Devices } from './devices';
import { CallEngine } from './engine';

const isAndroid = Platform.OS === 'android';
const appListeners = new Set();
const released = () => webRtc.mediaStreamTrackRelease.mock.calls.map(([id]) => id);
const until = (check) => waitFor(check, { timeout: 20_000 });
let devices, engine;

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(granted, { microphone: true, camera: true });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  });
  // Android runs the task once the service has started.
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_name, provide) => void provide()());
  devices = new Devices(callMedia, { microphone: true, camera: true });
});
afterEach(() => {
  engine?.end('hung_up');
  devices.close();
});

/** Joins as the host of a patient who is waiting, and runs until the offer is out. */
async function call() {
  await devices.start();
  const sent = [];
  let receive;
  const socket = {
    send: (message) => sent.push(message),
    onMessage: (listener) => ((receive = listener), jest.fn()),
    onStatus: () => jest.fn(),
  };
  const options = { visitId: 'visit', party: 'assistant', newId: () => 'own', onChange: jest.fn() };
  engine = new CallEngine({ ...options, devices, media: callMedia, socket });
  engine.start();
  const join_ids = { assistant: 'own', patient: 'other' };
  receive({ type: 'visit.state', visit_id: 'visit', status: 'live', revision: 1, join_ids, ice_servers: [] });
  await until(() => expect(webRtc.senderSetParameters).toHaveBeenCalled());
  expect(sent.map(({ data }) => data?.type)).toContain('offer');
}

const serviceTypes = () => service.start.mock.calls.map(([options]) => options.foregroundServiceType);

test('a call starts with a small picture, holds the sound and Android’s service, and lets go of all at the end', async () => {
  await call();
  const tracks = [devices.track('microphone').id, devices.track('camera').id];
  expect(webRtc.peerConnectionAddTrack.mock.calls.map(([, id]) => id)).toEqual(tracks);
  expect(webRtc.senderSetParameters.mock.calls[0][2].encodings).toMatchObject([{ active: true, maxBitrate: 30_000 }]);
  expect(inCall.start).toHaveBeenCalledWith('video', true, '');
  expect(askForPermission.mock.calls).toEqual(isAndroid ? [['android.permission.BLUETOOTH_CONNECT']] : []);
  expect(serviceTypes()).toEqual(isAndroid ? [['microphone', 'camera']] : []);
  expect(service.stop).not.toHaveBeenCalled();

  devices.toggleLoudspeaker();
  devices.toggleLoudspeaker();
  // The earpiece, and then the usual route, which prefers a headset.
  expect(inCall.setForceSpeakerphoneOn.mock.calls).toEqual([[-1], [0]]);

  engine.end('hung_up');
  expect(released()).toEqual(tracks);
  expect(inCall.stop).toHaveBeenCalled();
  await until(() => expect(service.stop).toHaveBeenCalledTimes(isAndroid ? 1 : 0));
  expect(appListeners.size).toBe(0);
});

test('with the camera denied the call has sound, can receive a picture, and names no camera to Android', async () => {
  granted.camera = false;
  await call();
  expect(webRtc.getUserMedia).toHaveBeenCalledTimes(1);
  expect(webRtc.peerConnectionAddTransceiver.mock.calls[0][1].type).toBe('video');
  expect(serviceTypes()).toEqual(isAndroid ? [['microphone']] : []);
});

test('a denied microphone is taken up on returning from the settings', async () => {
  granted.microphone = false;
  await devices.start();
  expect(devices.view.lost).toEqual(['microphone']);
  expect(inCall.start).not.toHaveBeenCalled();

  granted.microphone = true;
  for (const listener of appListeners) listener('active');
  await until(() => expect(devices.track('microphone')).not.toBeNull());
});

test('the camera is released when turned off or round, and taken again on returning to the app', async () => {
  await call();
  const first = devices.track('camera').id;
  await devices.toggle('camera');
  expect(released()).toEqual([first]);
  await devices.toggle('camera');
  await devices.turnCamera();
  expect(webRtc.getUserMedia.mock.lastCall[0].video.facingMode).toBe('environment');

  const before = devices.track('camera').id;
  for (const listener of [...appListeners]) listener('active');
  await until(() => {
    expect(released()).toContain(before);
    expect(webRtc.senderReplaceTrack.mock.lastCall.slice(1)).toEqual(['video-sender', devices.track('camera').id]);
    expect(devices.track('camera').id).not.toBe(before);
  });
  expect(inCall.start).toHaveBeenCalledTimes(2);
});
