import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { LiveSocket } from './live-socket';

let sockets, statuses, live;

beforeEach(() => {
  vi.useFakeTimers();
  [sockets, statuses, live] = [[], [], new LiveSocket()];
  vi.stubGlobal(
    'WebSocket',
    class {
      send = vi.fn();
      close = vi.fn();
      constructor() {
        sockets.push(this);
      }
    },
  );
  live.onStatus((isOpen) => statuses.push(isOpen));
  live.connectTo('ws://server/ws');
  sockets[0].onopen();
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('a socket that looks open but stops answering is replaced', () => {
  vi.advanceTimersByTime(5000);
  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"ping"}');
  sockets[0].onmessage({ data: '{"type":"pong"}' });
  vi.advanceTimersByTime(9999);
  expect(statuses).toEqual([true]);
  vi.advanceTimersByTime(1000);
  expect(statuses).toEqual([true, false]);
  expect(sockets).toHaveLength(2);
  expect(live.send({ type: 'ping' })).toBe(false);
});

test('reconnecting slows down, and a change of network skips the wait', () => {
  for (let attempt = 0; attempt < 20; attempt++) {
    sockets.at(-1).onclose();
    if (attempt < 19) vi.advanceTimersToNextTimer();
  }
  vi.advanceTimersByTime(20_000);
  expect(sockets).toHaveLength(20);
  live.nudge();
  expect(sockets).toHaveLength(21);
});

test('a capped wait holds however long the outage lasts', () => {
  live.connectTo('ws://server/ws', 4000);
  for (let attempt = 0; attempt < 20; attempt++) {
    const failed = sockets.at(-1);
    failed.onclose();
    vi.advanceTimersByTime(5000);
    expect(sockets.at(-1)).not.toBe(failed);
  }
});

test('after disconnecting, nothing reconnects', () => {
  live.connectTo(null);
  live.nudge();
  vi.advanceTimersByTime(600_000);
  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});
