import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY } from '../time';
import { thresholdsBody, thresholdsForm } from './thresholds';
import { weightChange } from './weight-change';

test('the form and the server accept the same limits', () => {
  const whole = (min, max) => fc.integer({ min, max });
  const limits = fc.record({
    weight_gain_3d_kg: whole(0, 110).map((tenths) => tenths / 10),
    sys_min: whole(55, 140),
    sys_max: whole(120, 255),
    pulse_min: whole(25, 90),
    pulse_max: whole(80, 225),
    spo2_min: whole(68, 102),
  });
  fc.assert(
    fc.property(limits, (values) => {
      const typed = Object.entries(values).map(([field, value]) => [field, ` ${value}`.replace('.', ',')]);
      expect(thresholdsForm.safeParse(Object.fromEntries(typed)).data).toEqual(thresholdsBody.safeParse(values).data);
    }),
  );
});

test('a minimum above its maximum is named even while another field is wrong', () => {
  const typed = {
    weight_gain_3d_kg: '',
    sys_min: '170',
    sys_max: '160',
    pulse_min: '50',
    pulse_max: 'x',
    spo2_min: '90',
  };
  const fields = thresholdsForm.safeParse(typed).error.issues.map(({ path }) => path[0]);
  expect(fields.sort()).toEqual(['pulse_max', 'sys_min', 'weight_gain_3d_kg']);
});

test('a weight change starts from the nearest weighing, and is unknown without one', () => {
  const weighing = (daysAgo, weight_tenths) => ({ measured_at: (100 - daysAgo) * DAY, weight_tenths });
  const history = [weighing(20, 600), weighing(9, 610), weighing(6, 621), weighing(0, 641)];
  expect(weightChange(weighing(0, 641), history, 7)).toBe(2);
  expect(weightChange(weighing(0, 641), history, 28)).toBeNull();
});
