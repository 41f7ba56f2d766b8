import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '../calendar';
import { duesBetween } from './dues';

const day = (number) => addDays('2027-02-28', number);
const editionsOf = (...steps) =>
  steps.map(([from, schedule, active = 1], index) => ({
    questionnaire_id: 'q',
    version: index + 1,
    active,
    applies_from: day(from),
    definition: { schedule },
  }));
const brief = (dues) =>
  dues.map(({ version, due_date, closes_on }) => `v${version} ${due_date.slice(8)}-${closes_on?.slice(8) ?? ''}`);

test.for([
  ['daily', [[0, 'daily']], 3, ['v1 01-02', 'v1 02-03', 'v1 03-04']],
  ['weekly', [[0, 'weekly']], 15, ['v1 01-08', 'v1 08-15', 'v1 15-22']],
  ['once stays open', [[0, 'once']], 30, ['v1 01-']],
  [
    'a new version of once does not ask again',
    [
      [0, 'once'],
      [5, 'once'],
    ],
    30,
    ['v1 01-'],
  ],
  [
    'withdrawing once closes it',
    [
      [0, 'once'],
      [5, 'once', 0],
    ],
    30,
    ['v1 01-05'],
  ],
  [
    'a new version waits for the next due',
    [
      [0, 'weekly'],
      [3, 'weekly'],
    ],
    8,
    ['v1 01-08', 'v2 08-15'],
  ],
  [
    'so does a new schedule',
    [
      [0, 'weekly'],
      [3, 'daily'],
    ],
    9,
    ['v1 01-08', 'v2 08-09', 'v2 09-10'],
  ],
  ['one that is added later starts then', [[4, 'weekly']], 12, ['v1 04-11', 'v1 11-18']],
  [
    'nothing is missed while withdrawn',
    [
      [0, 'daily'],
      [2, 'daily', 0],
      [9, 'daily'],
    ],
    9,
    ['v1 01-02', 'v3 09-10'],
  ],
  [
    'of two versions on one day, the later applies',
    [
      [0, 'daily'],
      [0, 'daily'],
    ],
    1,
    ['v2 01-02'],
  ],
])('%s', ([, steps, lastDay, expected]) => {
  expect(brief(duesBetween(editionsOf(...steps), day(1), day(lastDay)))).toEqual(expected);
});

test('dues never overlap, and a later edition changes none that had fallen due', () => {
  const step = fc.tuple(fc.nat(40), fc.constantFrom('daily', 'weekly', 'once'), fc.constantFrom(0, 1));
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 6 }), (steps) => {
      const editions = editionsOf(...steps.sort(([a], [b]) => a - b));
      const dues = duesBetween(editions, day(1), day(60));
      dues.slice(1).forEach((due, index) => expect(dues[index].closes_on <= due.due_date).toBe(true));

      const eve = addDays(editions.at(-1).applies_from, -1);
      const upToEve = (known) => duesBetween(known, day(1), eve).map(({ due_date, version }) => [due_date, version]);
      expect(upToEve(editions)).toEqual(upToEve(editions.slice(0, -1)));
    }),
  );
});
