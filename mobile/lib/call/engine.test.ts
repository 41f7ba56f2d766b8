import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { CallEngine } from './engine';
import { LinkQuality } from './link-quality';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** The patient's engine, with the server and the assistant played by the test. */
async function startEngine() {
  const call = { sent: [] };
  const connection = Object.assign(new EventTarget(), {
    addTrack: vi.fn(),
    close: vi.fn(),
    addIceCandidate: vi.fn(async () => undefined),
    getStats: async () => new Map(),
    createAnswer: async () => ({ sdp: 'answer' }),
    setLocalDescription: async () => undefined,
    setRemoteDescription: async (description) => void (connection.remoteDescription = description),
  });
  const stream = { getTracks: () => [], getAudioTracks: () => [], getVideoTracks: () => [] };
  await new CallEngine({
    visitId: 'visit',
    party: 'patient',
    withCamera: false,
    media: { open: async () => stream, close: vi.fn(), createConnection: () => connection },
    socket: {
      send: (message) => call.sent.push(message),
      onMessage: (listener) => ((call.receive = (message) => listener({ visit_id: 'visit', ...message })), vi.fn()),
      onStatus: (listener) => ((call.socketChanged = listener), vi.fn()),
    },
    newId: () => 'own',
    onChange: (view) => (call.view = view),
  }).start();
  call.receive({ type: 'visit.state', status: 'live', revision: 2, join_ids: { patient: 'own', assistant: 'other' } });
  // The join reply, overtaken by the state above.
  call.receive({ type: 'visit.state', status: 'live', revision: 1, join_ids: { patient: 'own' }, ice_servers: [] });
  return Object.assign(call, { connection });
}

test('a call that cannot connect says so within 20 seconds', async () => {
  const call = await startEngine();
  expect(call.view.phase).toBe('connecting');
  await vi.advanceTimersByTimeAsync(16_000);
  expect(call.view.phase).toBe('unreachable');
});

test('a candidate that comes before its offer is kept for it', async () => {
  const { receive, connection } = await startEngine();
  receive({ type: 'signal', data: { type: 'candidate', candidate: { candidate: 'early', sdpMid: '0' } } });
  receive({ type: 'signal', data: 'nonsense' });
  await vi.advanceTimersByTimeAsync(0);
  expect(connection.addIceCandidate).not.toHaveBeenCalled();
  receive({ type: 'signal', data: { type: 'offer', sdp: 'offer' } });
  await vi.advanceTimersByTimeAsync(0);
  expect(connection.addIceCandidate).toHaveBeenCalledWith({ candidate: 'early', sdpMid: '0' });
});

test('without its socket a call goes on while the sound flows, and ends once that stops too', async () => {
  const call = await startEngine();
  call.receive({ type: 'signal', data: { type: 'offer', sdp: 'offer' } });
  call.connection.connectionState = 'connected';
  call.socketChanged(false);
  await vi.advanceTimersByTimeAsync(30_000);
  expect(call.view).toMatchObject({ phase: 'connected', ending: undefined });
  call.connection.connectionState = 'disconnected';
  await vi.advanceTimersByTimeAsync(1000);
  expect(call.view.ending).toBe('connection_lost');
});

test('a link is weak after three bad seconds, and waits twice as long to recover after a relapse', () => {
  const quality = new LinkQuality();
  const totals = { received: 0, lost: 0 };
  function secondsUntilChange(lost) {
    const before = quality.isWeak;
    let seconds = 0;
    for (; quality.isWeak === before && seconds < 100; seconds++)
      quality.add({ received: (totals.received += 50 - lost), lost: (totals.lost += lost) });
    return seconds;
  }
  expect([5, 10, 0, 10, 0].map(secondsUntilChange)).toEqual([100, 3, 8, 3, 16]);
});
