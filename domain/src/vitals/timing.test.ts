import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE, toInstant } from '../time';
import { timeBatch } from './timing';

const NOW = Date.parse('2027-03-10T09:00:00Z');
const LAST_CONTACT = NOW - 30 * DAY;
const item = (recordedAt, { earlierBy = 0, ...rest } = {}) => ({
  measured_at: toInstant(recordedAt - earlierBy),
  recorded_at: toInstant(recordedAt),
  last_contact: toInstant(LAST_CONTACT),
  ...rest,
});
const times = (items, sentAt = NOW, now = NOW) => [...timeBatch(items, { sentAt, now }).values()];
const clockError = fc.integer({ min: -40_000, max: 40_000 }).map((steps) => (steps || 1) * 3 * MINUTE);

test('a clock that is steadily wrong is corrected exactly, and leaves no doubt', () => {
  fc.assert(
    fc.property(clockError, fc.nat(20 * DAY), fc.nat(DAY), fc.boolean(), (wrongBy, age, earlierBy, namesShift) => {
      const reading = item(NOW - age + wrongBy, { earlierBy, clock_shift: namesShift ? -wrongBy : undefined });
      expect(times([reading], NOW + wrongBy)).toEqual([
        { measured_at: NOW - age - earlierBy, earliest_measured_at: null, latest_measured_at: null },
      ]);
    }),
  );
});

test('however the clock jumps, entries keep their order within their span, and are timed alike when sent again', () => {
  // Saving takes a few milliseconds, and not always the same.
  const recording = fc.record({ wrongBy: clockError, savingTook: fc.nat(50) });
  fc.assert(
    fc.property(fc.array(recording), clockError, clockError, (recordings, errorAtSending, errorAtRepeat) => {
      const items = recordings.map(({ wrongBy, savingTook }, day) =>
        item(LAST_CONTACT + (day + 1) * DAY + wrongBy, { earlierBy: savingTook, clock_shift: 0 }),
      );
      const timed = times(items, NOW + errorAtSending);
      timed.forEach((time, index) => {
        expect(time.earliest_measured_at).toBeLessThanOrEqual(Math.min(LAST_CONTACT, time.measured_at));
        expect(time.latest_measured_at).toBe(NOW);
        expect(time.measured_at).toBeLessThan(timed[index + 1]?.measured_at ?? NOW + 1);
      });

      const delivery = { delivered_at: toInstant(NOW), delivered_clock_shift: -errorAtSending };
      const repeated = items.map((sent) => ({ ...sent, ...delivery }));
      expect(times(repeated, NOW + 20 * DAY + errorAtRepeat, NOW + 20 * DAY)).toEqual(timed);
    }),
  );
});

test('an entry’s own time stands if the clock was set after it, and is shifted if it cannot be true', () => {
  const span = { earliest_measured_at: LAST_CONTACT, latest_measured_at: NOW };
  const trueTime = NOW - 3 * HOUR;
  expect(times([item(trueTime - HOUR, { clock_shift: HOUR })])).toEqual([{ measured_at: trueTime, ...span }]);
  expect(times([item(trueTime + 2 * DAY, { clock_shift: 0 })], NOW + 2 * DAY)).toEqual([
    { measured_at: trueTime, ...span },
  ]);
});

test.for([
  ['runs backwards', NOW - 9 * DAY],
  ['cannot be true', 0],
])('a time that %s puts all that was saved since the same contact in doubt', ([, wrongTime]) => {
  const timed = times([NOW - 5 * DAY, NOW - 4 * DAY, wrongTime, NOW - HOUR].map((at) => item(at, { clock_shift: 0 })));
  expect(timed.map((time) => time.measured_at)).toEqual([NOW - 5 * DAY, NOW - 4 * DAY, NOW - HOUR - 1, NOW - HOUR]);
  expect(timed.map((time) => time.latest_measured_at)).toEqual([NOW, NOW, NOW, NOW]);
});

test('up to two minutes ahead becomes now, and more is refused', () => {
  const ahead = (by) => ({ measured_at: toInstant(NOW + by) });
  expect(times([ahead(2 * MINUTE), ahead(2 * MINUTE + 1)])).toMatchObject([{ measured_at: NOW }, 'in_future']);
});
