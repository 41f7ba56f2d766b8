import fc from 'fast-check';
import { expect, test } from 'vitest';

import { axisTicks, periodOf, unbrokenRuns } from './geometry';

test('an axis encloses its values in two to six even, whole steps', () => {
  const values = fc.array(
    fc.integer({ min: 300, max: 2500 }).map((tenths) => tenths / 10),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(values, fc.constantFrom(0, 3, 40), (weights, leastSpan) => {
      const ticks = axisTicks(weights, leastSpan);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...weights));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...weights, ticks[0] + leastSpan));
      expect(ticks.length >= 2 && ticks.length <= 6 && ticks.every(Number.isInteger)).toBe(true);
    }),
  );
});

test('a line breaks at a local day without a reading, and not between neighbouring days', () => {
  const [mondayEarly, tuesdayLate, thursdayEarly] = ['2027-03-08T00:30', '2027-03-09T23:30', '2027-03-11T00:30'].map(
    (time) => ({ at: Date.parse(time) }),
  );
  expect(unbrokenRuns([mondayEarly, tuesdayLate, thursdayEarly])).toEqual([
    [mondayEarly, tuesdayLate],
    [thursdayEarly],
  ]);
});

test('a period is whole local days, also across a clock change', () => {
  expect(periodOf(7, Date.parse('2027-03-30T10:00Z'))).toEqual({
    from: Date.parse('2027-03-23T23:00Z'),
    to: Date.parse('2027-03-30T22:00Z'),
  });
});
