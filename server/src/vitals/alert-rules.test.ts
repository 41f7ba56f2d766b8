import { DEFAULT_THRESHOLDS } from '@telehf/domain/vitals/thresholds';
import { describe, expect } from 'vitest';

import { toThresholdColumns } from '../patients/threshold-columns';
import { test } from '../testing/fixture';

const CASES = [
  {
    name: '2.1 kg over two days',
    entries: [
      { hours_ago: 48, weight_kg: 80.0 },
      { hours_ago: 24, weight_kg: 80.5 },
      { hours_ago: 0, weight_kg: 82.1 },
    ],
    open: ['weight_gain:high'],
  },
  {
    name: '2.0 kg that floating point would miss',
    entries: [
      { hours_ago: 24, weight_kg: 62.1 },
      { hours_ago: 0, weight_kg: 64.1 },
    ],
    open: ['weight_gain:high'],
  },
  {
    name: 'a gain just under the limit',
    entries: [
      { hours_ago: 24, weight_kg: 80.0 },
      { hours_ago: 0, weight_kg: 81.9 },
    ],
    open: [],
  },
  {
    name: "the baseline is the window's lowest weight",
    entries: [
      { hours_ago: 60, weight_kg: 82.0 },
      { hours_ago: 30, weight_kg: 79.5 },
      { hours_ago: 0, weight_kg: 81.5 },
    ],
    open: ['weight_gain:high'],
  },
  {
    name: "a baseline on the window's edge",
    entries: [
      { hours_ago: 73, weight_kg: 80.0 },
      { hours_ago: 1, weight_kg: 82.0 },
    ],
    open: ['weight_gain:high'],
  },
  {
    name: 'a baseline an hour before the window',
    entries: [
      { hours_ago: 74, weight_kg: 80.0 },
      { hours_ago: 1, weight_kg: 82.0 },
    ],
    open: [],
  },
  {
    name: 'a falling weight',
    entries: [
      { hours_ago: 24, weight_kg: 83.0 },
      { hours_ago: 0, weight_kg: 80.0 },
    ],
    open: [],
  },
  {
    name: 'a baseline that arrives late',
    entries: [
      { hours_ago: 0, weight_kg: 82.5 },
      { hours_ago: 40, weight_kg: 80.0 },
    ],
    open: ['weight_gain:high'],
  },
  {
    name: 'a passing gain within a backlog',
    entries: [
      { hours_ago: 144, weight_kg: 80.0 },
      { hours_ago: 120, weight_kg: 82.4 },
      { hours_ago: 96, weight_kg: 80.5 },
      { hours_ago: 0, weight_kg: 80.4 },
    ],
    open: ['weight_gain:high'],
  },
  {
    name: 'a gain on two days running',
    entries: [
      { hours_ago: 48, weight_kg: 80.0 },
      { hours_ago: 24, weight_kg: 82.0 },
      { hours_ago: 0, weight_kg: 83.0 },
    ],
    open: ['weight_gain:high'],
  },
  {
    name: 'values equal to their limits',
    entries: [
      { hours_ago: 2, systolic: 90, diastolic: 60, pulse: 50, spo2: 90 },
      { hours_ago: 1, systolic: 160, pulse: 110 },
    ],
    open: [],
  },
  {
    name: 'systolic at the severe floor',
    entries: [{ hours_ago: 0, systolic: 85, diastolic: 55 }],
    open: ['bp_low:low'],
  },
  {
    name: 'systolic under the severe floor',
    entries: [{ hours_ago: 0, systolic: 84, diastolic: 55 }],
    open: ['bp_low:high'],
  },
  { name: 'systolic at the severe ceiling', entries: [{ hours_ago: 0, systolic: 180 }], open: ['bp_high:low'] },
  { name: 'systolic over the severe ceiling', entries: [{ hours_ago: 0, systolic: 181 }], open: ['bp_high:high'] },
  {
    name: 'severity never falls',
    entries: [
      { hours_ago: 5, systolic: 190 },
      { hours_ago: 0, systolic: 165 },
    ],
    open: ['bp_high:high'],
  },
  {
    name: 'severity can rise',
    entries: [
      { hours_ago: 5, systolic: 165 },
      { hours_ago: 0, systolic: 190 },
    ],
    open: ['bp_high:high'],
  },
  {
    name: 'a later normal value',
    entries: [
      { hours_ago: 5, spo2: 89 },
      { hours_ago: 0, spo2: 97 },
    ],
    open: ['spo2:high'],
  },
  { name: 'a missing SpO₂', entries: [{ hours_ago: 0, spo2: null }], open: [] },
  {
    name: 'three limits broken by one entry',
    entries: [{ hours_ago: 0, systolic: 170, pulse: 111, spo2: 88 }],
    open: ['bp_high:low', 'pulse:low', 'spo2:high'],
  },
  {
    name: 'limits set for the patient',
    limits: { weight_gain_3d_kg: 1.5, sys_min: 80 },
    entries: [
      { hours_ago: 24, weight_kg: 70.0 },
      { hours_ago: 0, weight_kg: 71.5, systolic: 82, diastolic: 50 },
    ],
    open: ['weight_gain:high'],
  },
];

describe.for(CASES)('$name', ({ limits, entries, open }) => {
  test('gives the same alerts one by one, in one batch and twice', async ({ programme }) => {
    const ways = [(items) => items.map((item) => [item]), (items) => [items], (items) => [items, items]];
    for (const toBatches of ways) {
      const patient = await programme.addPatient();
      const columns = toThresholdColumns({ ...DEFAULT_THRESHOLDS, ...limits });
      await programme.store.write(({ db }) =>
        db.updateTable('patients').set(columns).where('id', '=', patient.patientId).execute(),
      );

      for (const items of toBatches(entries.map(programme.reading)))
        await patient.call('POST', '/vitals/batch', { items });

      const { body } = await programme.specialist.call('GET', `/alerts?patient_id=${patient.patientId}&status=open`);
      expect(body.items.map(({ kind, severity }) => `${kind}:${severity}`).sort()).toEqual(open);
    }
  });
});
