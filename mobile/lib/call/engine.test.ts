import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { FakeCallMedia } from '@/testing/fake-call-media';

import { Devices } from './devices';
import { CallEngine } from './engine';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const settle = (time = 0) => vi.advanceTimersByTimeAsync(time);
const STATE = { type: 'visit.state', status: 'live', join_ids: { patient: 'patient', assistant: 'assistant' } };

/** One side's engine, with the server played by the test. */
async function startSide(party, wishes = { microphone: true, camera: true }, media = new FakeCallMedia()) {
  const side = { media, devices: new Devices(media, wishes), sent: [] };
  await side.devices.start();
  side.engine = new CallEngine({
    visitId: 'visit',
    party,
    devices: side.devices,
    media,
    socket: {
      send(message) {
        side.sent.push(message);
        if (message.type === 'signal') queueMicrotask(() => side.other?.receive(message));
      },
      onMessage: (listener) => ((side.receive = (message) => listener({ visit_id: 'visit', ...message })), vi.fn()),
      onStatus: (listener) => ((side.socketChanged = listener), vi.fn()),
    },
    newId: () => party,
    onChange: (view) => (side.view = view),
  });
  side.engine.start();
  side.receive({ ...STATE, revision: 2 });
  return side;
}

/** The join reply, overtaken by the state that `startSide` sent. */
const admit = (side) => side.receive({ ...STATE, revision: 1, join_ids: {}, ice_servers: [] });

async function connect(wishes, media) {
  const [patient, assistant] = [await startSide('patient', wishes, media), await startSide('assistant')];
  [patient.other, assistant.other] = [assistant, patient];
  [patient, assistant].forEach(admit);
  await settle();
  expect([patient.view.phase, assistant.view.phase]).toEqual(['connected', 'connected']);
  return { patient, assistant };
}

test('a call that cannot connect says so within 20 seconds', async () => {
  const patient = await startSide('patient');
  admit(patient);
  expect(patient.view.phase).toBe('connecting');
  await settle(16_000);
  expect(patient.view.phase).toBe('unreachable');
});

test('a candidate that comes before its offer is kept for it', async () => {
  const patient = await startSide('patient');
  admit(patient);
  patient.receive({ type: 'signal', data: { type: 'candidate', candidate: { candidate: 'early', sdpMid: '0' } } });
  patient.receive({ type: 'signal', data: 'nonsense' });
  await settle();
  const [{ candidates }] = patient.media.connections;
  expect(candidates).toEqual([]);
  patient.receive({ type: 'signal', data: { type: 'offer', sdp: 'offer' } });
  await settle();
  expect(candidates).toEqual([{ candidate: 'early', sdpMid: '0' }]);
});

test('without its socket a call goes on while the sound flows, and ends once that stops too', async () => {
  const { patient } = await connect();
  patient.socketChanged(false);
  await settle(30_000);
  expect(patient.view).toMatchObject({ phase: 'connected', ending: undefined });
  patient.media.isLineUp = false;
  await settle(1000);
  expect(patient.view.ending).toBe('connection_lost');
  expect(patient.media.held()).toEqual([]);
});

test('the server hears when the two are connected, when they are not, and nothing after the leaving', async () => {
  const { patient } = await connect();
  for (const isLineUp of [false, true]) {
    patient.media.isLineUp = isLineUp;
    await settle(1000);
  }
  patient.engine.end('hung_up');
  const told = patient.sent.filter(({ type }) => type !== 'signal').map(({ type, connected }) => connected ?? type);
  expect(told).toEqual(['visit.join', false, true, false, true, 'visit.leave']);
});

test('someone who joins muted and unseen sends nothing, holds no camera, and can come on air later', async () => {
  const { patient, assistant } = await connect({ microphone: false, camera: false });
  patient.media.unplug('microphone', true);
  await settle();
  expect(patient.media.onAir()).toEqual({ microphone: false, camera: false });
  expect(patient.media.held('camera')).toEqual([]);
  expect(assistant.view.other).toMatchObject({ microphone: false, camera: false });

  await Promise.all([patient.devices.toggle('microphone'), patient.devices.toggle('camera')]);
  await settle();
  expect(patient.media.onAir()).toEqual({ microphone: true, camera: true });

  // Off, on and off again before the camera has opened.
  await Promise.all([1, 2, 3].map(() => patient.devices.toggle('camera')));
  expect(patient.media.held('camera')).toEqual([]);
});

test('a camera that turns up during a call puts nobody on air who joined without one', async () => {
  const media = new FakeCallMedia();
  media.works.camera = false;
  await connect(undefined, media);
  media.plugIn('camera');
  await settle(2000);
  expect(media.onAir()).toEqual({ microphone: true, camera: false });
});

test.each(['microphone', 'camera'])('a lost %s is replaced, or else reported until it is back', async (source) => {
  const { patient, assistant } = await connect();
  patient.media.unplug(source, true);
  await settle();
  expect([patient.media.onAir()[source], patient.devices.view.lost]).toEqual([true, []]);

  patient.media.unplug(source);
  await settle();
  expect(patient.devices.view.lost).toEqual([source]);
  expect(assistant.view.other).toMatchObject({
    isMicrophoneLost: source === 'microphone',
    camera: source !== 'camera',
  });

  patient.media.plugIn(source);
  await settle();
  expect([patient.media.onAir()[source], patient.devices.view.lost]).toEqual([true, []]);
  expect(assistant.view.other).toMatchObject({ isMicrophoneLost: false, camera: true });
});

test('a chosen headset gives way to the system’s microphone while it is unplugged', async () => {
  const { media, devices } = (await connect()).assistant;
  const headset = { kind: 'microphone', id: 'headset', label: 'Made-up headset' };
  const inUse = () => media.held('microphone').map(({ deviceId }) => deviceId);
  media.options = [headset];
  await devices.choose('microphone', 'headset');
  expect(inUse()).toEqual(['headset']);

  for (const [options, expected] of [
    [[], undefined],
    [[headset], 'headset'],
  ]) {
    media.options = options;
    media.plugIn('microphone');
    await settle();
    expect(inUse()).toEqual([expected]);
  }
});
