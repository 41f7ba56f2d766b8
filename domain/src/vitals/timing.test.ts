import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE, toInstant } from '../time';
import { timeBatch } from './timing';

const NOW = Date.parse('2027-03-10T09:00:00Z');
const item = (recordedAt, lastContact, measuredAt = recordedAt) => ({
  measured_at: toInstant(measuredAt),
  recorded_at: toInstant(recordedAt),
  last_contact: toInstant(lastContact),
});
const timings = (items, sentAt = NOW) => timeBatch(items, sentAt, NOW).map(({ timing }) => timing);

test('a clock that is steadily wrong is corrected exactly', () => {
  const error = fc.integer({ min: -800 * DAY, max: 800 * DAY }).filter((value) => Math.abs(value) > 2 * MINUTE);
  fc.assert(
    fc.property(error, fc.nat(20 * DAY), fc.nat(DAY), (wrongBy, age, earlierBy) => {
      const recordedAt = NOW - age;
      const [timing] = timings(
        [item(recordedAt + wrongBy, recordedAt - HOUR, recordedAt - earlierBy + wrongBy)],
        NOW + wrongBy,
      );
      expect(timing).toMatchObject({
        measuredAt: recordedAt - earlierBy,
        windowStart: recordedAt - earlierBy - 72 * HOUR,
        isAdjusted: true,
      });
    }),
  );
});

test('however the clock jumps, an entry measured when it was recorded is never refused or put in the future', () => {
  const wrong = fc.integer({ min: -800 * DAY, max: 800 * DAY });
  fc.assert(
    fc.property(fc.array(wrong), wrong, (errors, errorAtSending) => {
      const all = timings(
        errors.map((error) => item(NOW + error, NOW - 3 * DAY)),
        NOW + errorAtSending,
      );
      expect(
        all.every((timing) => timing && timing.measuredAt <= NOW && timing.measuredAt >= NOW - 3 * DAY - 3 * MINUTE),
      ).toBe(true);
    }),
  );
});

test('entries of unknown time count as recorded now, in queue order, with a window from before the last contact', () => {
  const lastContact = NOW - 5 * DAY;
  const windowStart = lastContact - 72 * HOUR;
  expect(timings([item(NOW + 9 * DAY, lastContact), item(0, lastContact)])).toMatchObject([
    { measuredAt: NOW - 1, windowStart, isAdjusted: true },
    { measuredAt: NOW, windowStart, isAdjusted: true },
  ]);
});

test('an entry of unknown time stays before the later entries whose time is known', () => {
  const [unknown, known] = timings([item(0, NOW - DAY), item(NOW - HOUR, NOW - DAY)]);
  expect([unknown.measuredAt, known.measuredAt]).toEqual([NOW - HOUR - 1, NOW - HOUR]);
});

test('up to two minutes ahead becomes now, and more is refused', () => {
  const ahead = (by) => ({ measured_at: toInstant(NOW + by) });
  expect(timings([ahead(2 * MINUTE), ahead(2 * MINUTE + 1)])).toMatchObject([
    { measuredAt: NOW, windowStart: NOW - 72 * HOUR, isAdjusted: false },
    'in_future',
  ]);
});

test('a time that looks possible is still doubted if the phone’s clock was set since its last contact', () => {
  const recorded = { ...item(NOW - HOUR, NOW - 3 * DAY), clock_shift: 0 };
  expect(timings([recorded])).toMatchObject([{ isUncertain: false }]);
  expect(timings([recorded], NOW + 2 * DAY)).toMatchObject([
    { measuredAt: NOW - HOUR - 2 * DAY, windowStart: NOW - 6 * DAY, isUncertain: true },
  ]);
});
