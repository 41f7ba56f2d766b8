import type { Course } from '@telehf/domain/timeline/course';
import { DEFAULT_THRESHOLDS } from '@telehf/domain/vitals/thresholds';
import { expect, test } from 'vitest';

import { chartCourse, dayAfterKey } from './course';

const march = (day: number, hour = 0): number => new Date(2027, 2, day, hour).getTime();
const at = (day: number): string => new Date(march(day, 12)).toISOString();

const course = {
  days: 7,
  until: '2027-03-10',
  is_cut: false,
  readings: [3, 4, 9].map((day) => ({ id: `on ${day}`, measured_at: at(day) })),
  events: [
    { type: 'hospital_stay', stay: { admitted_on: '2027-03-01', discharged_on: '2027-03-05' } },
    { type: 'note', kind: 'phone', at: at(6) },
    { type: 'visit', status: 'cancelled', at: at(7) },
    { type: 'limit', field: 'pulse_min', old_value: 60, new_value: 55, at: at(7) },
    { type: 'note', kind: 'medication', at: at(8) },
    { type: 'limit', field: 'pulse_min', old_value: 55, new_value: 50, at: at(12) },
  ],
} as Course;
const charted = chartCourse(course, { ...DEFAULT_THRESHOLDS, pulse_min: 50 });

test('each day holds its own readings and events, and a stay every day that it covers', () => {
  expect(charted.days.map(({ readings }) => readings.length)).toEqual([1, 0, 0, 0, 0, 1, 0]);
  expect(charted.days.map(({ events }) => events.map(({ type }) => type).join())).toEqual([
    'hospital_stay',
    'hospital_stay',
    '',
    '',
    'note',
    '',
    '',
  ]);
});

test('the bands show the limits that held at the time', () => {
  expect(charted.limits.map(({ from, to, thresholds }) => [from, to, thresholds.pulse_min])).toEqual([
    [march(4), march(7, 12), 60],
    [march(7, 12), march(11), 55],
  ]);
});

test('keys move the cursor within the period, and other keys are left alone', () => {
  const after = (key: string, day: number) => dayAfterKey(key, day, charted.days);
  expect([after('ArrowLeft', 0), after('ArrowRight', 6), after('ArrowRight', 2), after('End', 0)]).toEqual([
    0, 6, 3, 6,
  ]);
  expect([after('PageUp', 1), after('PageDown', 4), after('PageUp', 5), after('Tab', 1)]).toEqual([4, 1, 5, undefined]);
});
