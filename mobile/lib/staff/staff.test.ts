import { MINUTE, SECOND } from '@telehf/domain/time';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { watchIdleness } from './idle-watch';
import { nextAlert } from './next-alert';

describe('the next alert', () => {
  const row = (id, ...severities) => ({
    id,
    alerts: severities.map((severity, index) => ({ id: `${id}${index}`, patient_id: id, status: 'open', severity })),
  });
  const after = (rows, id) =>
    nextAlert(rows, { alert: { id, patient_id: id[0] }, listed: rows.map((each) => each.id) });

  test('is the same patient’s, then the next down the list, then the first', () => {
    const rows = [row('a', 'high'), row('b', 'high', 'high'), row('c', 'high')];
    expect([after(rows, 'b0'), after([rows[0], row('b', 'high'), rows[2]], 'b0'), after(rows, 'c0')]).toEqual([
      'b1',
      'c0',
      'a0',
    ]);
  });

  test('leads through every open alert once, and to no low one while a high one waits', () => {
    const patients = fc.array(fc.array(fc.constantFrom('high', 'low'), { maxLength: 3 }), { maxLength: 9 });
    fc.assert(
      fc.property(patients, (severities) => {
        const rows = severities.map((own, index) => row(String(index), ...own));
        const alerts = rows.flatMap((each) => each.alerts);
        const reviewed = [];
        for (let id = nextAlert(rows); id; id = after(rows, id)) {
          const alert = alerts.find((each) => each.id === id);
          alert.status = 'acknowledged';
          reviewed.push(alert.severity);
        }
        expect(reviewed).toEqual(severities.flat().sort());
      }),
    );
  });
});

describe('the idle lock', () => {
  function watched(storage = {}) {
    const calls = { lock: vi.fn(), keepAlive: vi.fn(), remember: (at) => (storage.at = at), recall: () => storage.at };
    return { ...calls, ...watchIdleness({ lastInputAt: 0, ...calls }) };
  }

  test('locks after 15 minutes without input, and not during a call', () => {
    const watch = watched();
    watch.check(40 * MINUTE, true);
    watch.check(55 * MINUTE - 1, false);
    expect(watch.lock).not.toHaveBeenCalled();
    watch.check(55 * MINUTE, false);
    expect(watch.lock).toHaveBeenCalledOnce();
  });

  test('an idle tab goes by the input in its duplicate', () => {
    const storage = {};
    const [active, idle] = [watched(storage), watched(storage)];
    for (const now of [10 * MINUTE, 20 * MINUTE]) {
      active.noteInput(now);
      active.check(now, false);
    }
    idle.check(35 * MINUTE - 1, false);
    expect(idle.lock).not.toHaveBeenCalled();
    idle.check(35 * MINUTE, false);
    expect(idle.lock).toHaveBeenCalledOnce();
  });

  test.for([20 * MINUTE, -60 * MINUTE])('is not held off by input after a sleep or a clock change (%i)', (now) => {
    const watch = watched();
    watch.noteInput(now);
    expect(watch.lock).toHaveBeenCalledOnce();
  });

  test('tells the server of every input within a minute, at most once a minute, and of nothing else', () => {
    const tick = 5 * SECOND;
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 170 })), (gaps) => {
        const watch = watched();
        const told = [];
        let now = 0;
        watch.keepAlive.mockImplementation(() => told.push(now));
        const pass = (ticks) => Array.from({ length: ticks }, () => watch.check((now += tick), false));
        const inputs = gaps.map((gap) => {
          pass(gap);
          watch.noteInput(now);
          return now;
        });
        pass(170);

        expect(watch.lock).not.toHaveBeenCalled();
        expect(told.length).toBeLessThanOrEqual(inputs.length);
        expect(inputs.every((at) => told.some((time) => time > at && time <= at + MINUTE))).toBe(true);
        expect(told.every((time, index) => time - (told[index - 1] ?? 0) >= MINUTE)).toBe(true);
      }),
    );
  });
});
