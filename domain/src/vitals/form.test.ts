import fc from 'fast-check';
import { expect, test } from 'vitest';

import { problemCode } from '../wire';
import { isSurprisingWeight, vitalsForm } from './form';
import { vitalValues } from './values';
import { toTenths } from './weight';

const FILLED = {
  weight_kg: '80',
  systolic: '130',
  diastolic: '55',
  pulse: '70',
  spo2: '97',
  wellbeing: 4,
  is_without_scale: false,
  is_without_cuff: false,
};

function read(field, typed) {
  const { data, error } = vitalsForm.safeParse({ ...FILLED, [field]: typed });
  return data ? data[field] : problemCode(error.issues.find((issue) => issue.path[0] === field) ?? error.issues[0]);
}

test.for([
  ['weight_kg', '82.5', 82.5],
  ['weight_kg', '82,5', 82.5],
  ['weight_kg', ' 82,5 ', 82.5],
  ['weight_kg', '82,5 kg', 82.5],
  ['weight_kg', '82', 82.0],
  ['weight_kg', '82,', 82.0],
  ['weight_kg', '082,5', 82.5],
  ['weight_kg', '82,55', 82.6],
  ['weight_kg', '82,54', 82.5],
  ['weight_kg', '８２．５', 82.5],
  ['weight_kg', '30', 30.0],
  ['weight_kg', '250,0', 250.0],
  ['weight_kg', '29,9', 'out_of_range'],
  ['weight_kg', '825', 'out_of_range'],
  ['weight_kg', '82,5,1', 'not_a_number'],
  ['weight_kg', '8 2', 'not_a_number'],
  ['weight_kg', '1e2', 'not_a_number'],
  ['weight_kg', '180 lb', 'not_a_number'],
  ['weight_kg', '', 'required'],
  ['systolic', '120', 120],
  ['systolic', '120 mmHg', 120],
  ['systolic', '120,0', 120],
  ['systolic', '120,5', 'not_whole'],
  ['systolic', '120/80', 'not_a_number'],
  ['systolic', '251', 'out_of_range_get_help'],
  ['spo2', '97%', 97],
  ['spo2', '', null],
  ['spo2', '  ', null],
  ['spo2', '68', 'out_of_range_get_help'],
  ['spo2', '0', 'out_of_range'],
  ['pulse', '28', 'out_of_range_get_help'],
  ['pulse', '700', 'out_of_range'],
  ['pulse', '72 bpm', 72],
  ['weight_kg', '\u200E82,5\u00A0KG', 82.5],
  ['weight_kg', '-82', 'not_a_number'],
])('%s typed as "%s" gives %s', ([field, typed, expected]) => {
  expect(read(field, typed)).toBe(expected);
});

test('the lower pressure is checked against the upper one, even while other fields are empty', () => {
  for (const systolic of ['80', '90']) {
    const { error } = vitalsForm.safeParse({
      ...FILLED,
      weight_kg: '',
      systolic,
      diastolic: '90',
      pulse: '',
      spo2: '',
      wellbeing: null,
    });
    expect(error.issues.filter((issue) => issue.path[0] === 'diastolic').map(problemCode)).toEqual([
      'diastolic_not_lower',
    ]);
  }
});

test('"could not measure" sets aside what was typed for that device, and one value has to remain', () => {
  const parse = (typed) => vitalsForm.safeParse({ ...FILLED, ...typed });
  expect(parse({ is_without_scale: true, weight_kg: '8' }).data).toMatchObject({ weight_kg: null, systolic: 130 });
  expect(parse({ is_without_cuff: true }).data).toMatchObject({ systolic: null, diastolic: null, pulse: 70 });
  expect(parse({ is_without_cuff: true, pulse: '' }).data).toMatchObject({ weight_kg: 80, pulse: null });
  const problems = (typed) => parse(typed).error.issues.map(problemCode);
  expect(problems({ is_without_scale: true, pulse: '' })).toEqual(['required']);
  expect(problems({ is_without_cuff: true, weight_kg: '' })).toEqual(['required']);
  expect(problems({ is_without_scale: true, is_without_cuff: true, pulse: '', spo2: '' })).toEqual([
    'nothing_measured',
  ]);
});

test('a weight is rounded half up from its digits, the same in the form and on the server', () => {
  fc.assert(
    fc.property(fc.integer({ min: 30_000, max: 250_000 }), fc.constantFrom('.', ','), (grams, mark) => {
      const digits = `${Math.floor(grams / 1000)}.${String(grams % 1000).padStart(3, '0')}`;
      const tenths = Math.floor((grams + 50) / 100);
      expect(read('weight_kg', digits.replace('.', mark))).toBe(tenths / 10);
      expect(toTenths(Number(digits))).toBe(tenths);
    }),
    { numRuns: 2000 },
  );
});

test('whatever is typed, the form gives an error or values that the server accepts', () => {
  const typed = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^ ?\d{0,3}[.,]?\d{0,2} ?(kg|%)?$/));
  fc.assert(
    fc.property(fc.constantFrom('weight_kg', 'systolic', 'diastolic', 'pulse', 'spo2'), typed, (field, text) => {
      const { data, error } = vitalsForm.safeParse({ ...FILLED, [field]: text });
      expect(data ? vitalValues.safeParse(data).success : error.issues.every(problemCode)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

test('a weight is questioned from 5 kg away, in either direction', () => {
  expect([69.1, 69, 59.1, 59.2].map((weight) => isSurprisingWeight(weight, 64.1))).toEqual([true, false, true, false]);
});
