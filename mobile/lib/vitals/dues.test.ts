import { expect, test } from 'vitest';

import { areVitalsDue } from './dues';

const dues = [{ date: '2027-03-11', opens_at: '2027-03-10T23:00:00Z', closes_at: '2027-03-11T23:00:00Z' }];
const entry = (time, delivery = 'pending') => ({ measuredAt: Date.parse(time), delivery });

test.for([
  ['before the first due day', [], '2027-03-10T20:00Z', false],
  ['after a reading the evening before', [entry('2027-03-10T22:59Z')], '2027-03-11T07:00Z', true],
  ['after an unsent reading that day', [entry('2027-03-10T23:30Z')], '2027-03-11T07:00Z', false],
  ['after a refused reading', [entry('2027-03-11T06:00Z', 'refused')], '2027-03-11T07:00Z', true],
  ['when offline for longer than the dues reach', [entry('2027-04-01T06:00Z')], '2027-04-02T07:00Z', true],
])('whether vitals are due %s', ([, history, now, isDue]) => {
  expect(areVitalsDue(dues, history, Date.parse(now))).toBe(isDue);
});
