import { nextOccurrences } from '@telehf/domain/reminders/schedule';
import { DAY, toInstant } from '@telehf/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_PENDING, nextFiring, planNotifications } from './plan';

// The tests run in Berlin, where the clocks go forward on 28 March.
const NOW = Date.parse('2027-03-26T12:00:00+01:00');
const DAILY = { times: ['08:00'], days: [1, 2, 3, 4, 5, 6, 7], start_date: '2027-01-01', end_date: null };
const message = (title) => ({ title, body: '', path: '' });

function plan(schedules, visitTimes = []) {
  const reminders = schedules.map((schedule, index) => ({ id: `r${index}`, message: message(`r${index}`), schedule }));
  const visits = visitTimes.map((at, index) => ({ id: `v${index}`, message: message('visit'), at }));
  return planNotifications({ reminders, visits, prompt: message('prompt') }, NOW);
}

function firingsBefore(trigger, end) {
  const firings = [];
  for (let at = nextFiring(trigger, NOW); at < end; at = nextFiring(trigger, at)) firings.push(at);
  return firings;
}

test('a daily reminder at 08:00 is still at 08:00 across a clock change', () => {
  const expected = ['2027-03-27T07:00:00.000Z', '2027-03-28T06:00:00.000Z', '2027-03-29T06:00:00.000Z'];
  for (const end_date of [null, '2027-03-29']) {
    const firings = plan([{ ...DAILY, end_date }]).flatMap(({ trigger }) => firingsBefore(trigger, NOW + 3 * DAY));
    expect(firings.map(toInstant)).toEqual(expected);
  }
});

test('a time that the clock change skips comes an hour later', () => {
  const night = { ...DAILY, times: ['02:30'], start_date: '2027-03-28' };
  expect(nextOccurrences(night, NOW, 1)).toEqual([Date.parse('2027-03-28T03:30:00+02:00')]);
});

test('within 64, each occurrence fires exactly once until the prompt, and the next visit always does', () => {
  const date = fc.integer({ min: -5, max: 20 }).map((days) => toInstant(NOW + days * DAY).slice(0, 10));
  const schedule = fc.record({
    times: fc.subarray(['00:00', '08:00', '12:00', '12:01', '23:59'], { minLength: 1 }),
    days: fc.oneof(fc.constant(DAILY.days), fc.subarray(DAILY.days, { minLength: 1 })),
    start_date: fc.oneof(fc.constant(DAILY.start_date), date),
    end_date: fc.option(date, { freq: 2 }),
  });
  fc.assert(
    fc.property(
      fc.array(schedule, { maxLength: 15, size: 'max' }),
      fc.integer({ min: 1, max: 26 }),
      (schedules, weeks) => {
        const visitTimes = Array.from({ length: weeks }, (_, week) => NOW + (7 * week + 20) * DAY);
        const planned = plan(schedules, visitTimes);
        const triggersOf = (wanted) => planned.filter(({ title }) => title === wanted).map(({ trigger }) => trigger);
        expect(planned.length).toBeLessThanOrEqual(MAX_PENDING);
        expect(new Set(planned.map(({ id }) => id)).size).toBe(planned.length);
        expect(triggersOf('visit')[0].at).toBe(visitTimes[0]);

        const end = Math.min(triggersOf('prompt')[0]?.at ?? Infinity, NOW + 14 * DAY);
        for (const [index, schedule] of schedules.entries()) {
          const firings = triggersOf(`r${index}`).flatMap((trigger) => firingsBefore(trigger, end));
          expect(firings.sort()).toEqual(nextOccurrences(schedule, NOW, 80).filter((at) => at < end));
        }
      },
    ),
    { numRuns: 50 },
  );
});
