import fc from 'fast-check';
import { expect, test } from 'vitest';

import { condenseDays, findSigns, hasWorsenedSince } from './rule';

/** Weights in tenths by days before the last, all with good wellbeing. */
const weighed = (byDaysAgo) => Object.entries(byDaysAgo).map(([daysAgo, tenths]) => [100 - daysAgo, tenths, 4]);
const reasons = (values, latest) => findSigns(condenseDays(values), 20, latest).map(({ reason }) => reason);
const USUAL = { 7: 800, 14: 800, 21: 800 };

test.for([
  ['two days exactly 1.5 kg over the usual weight', { ...USUAL, 1: 815, 0: 815 }, ['weight_trend']],
  ['one of them 1.4 kg over', { ...USUAL, 1: 814, 0: 830 }, []],
  ['the earlier one six days ago', { ...USUAL, 6: 815, 0: 815 }, ['weight_trend']],
  ['the earlier one seven days ago', { 7: 830, 8: 800, 9: 800, 10: 800, 0: 830 }, []],
  ['only two usual days, as day 22 is too old', { 7: 800, 14: 800, 22: 800, 1: 830, 0: 830 }, []],
  ['a median of 80.05 kg, and 81.5', { 7: 800, 8: 800, 9: 801, 10: 801, 1: 815, 0: 815 }, []],
  ['a median of 80.05 kg, and 81.6', { 7: 800, 8: 800, 9: 801, 10: 801, 1: 816, 0: 816 }, ['weight_trend']],
  ['the limit, three days apart', { 3: 621, 0: 641 }, ['weight_3_days']],
  ['the limit, four days apart', { 4: 621, 0: 641 }, []],
  ['a last entry without a weight', { ...USUAL, 2: 815, 1: 815, 0: null }, ['weight_trend']],
])('%s', ([, weights, expected]) => expect(reasons(weighed(weights))).toEqual(expected));

test('a day counts with its lowest weight, and an alert stands in for a quick gain', () => {
  expect(reasons([...weighed({ 1: 800, 0: 825 }), [100, 810, 4]])).toEqual([]);
  expect(reasons(weighed({ 1: 800, 0: 825 }), { lastWellbeing: 4, isLastWeightAlerted: true })).toEqual([]);
});

test('wellbeing: a last "very bad", or two bad days however far apart', () => {
  const felt = (...days) => days.map(([day, wellbeing]) => [day, null, wellbeing]);
  expect(reasons(felt([1, 4], [2, 1]))).toEqual(['wellbeing']);
  expect(reasons(felt([1, 4], [2, 1]), { lastWellbeing: 3, isLastWeightAlerted: false })).toEqual([]);
  expect(reasons(felt([1, 2], [90, 2]))).toEqual(['wellbeing']);
  expect(reasons(felt([2, 2], [2, 2]))).toEqual([]);
  expect(reasons(felt([1, 2], [2, 2], [3, 3]))).toEqual([]);
});

test('condensing readings one by one, in any order, gives what condensing them all gives', () => {
  const reading = fc.tuple(fc.nat(60), fc.option(fc.integer({ min: 780, max: 840 })), fc.integer({ min: 1, max: 5 }));
  fc.assert(
    fc.property(fc.array(reading, { maxLength: 40 }), (readings) => {
      const stepwise = readings.reduce((days, next) => condenseDays([...days, next]), []);
      expect(stepwise).toEqual(condenseDays(readings));
    }),
  );
});

test('worse means a new reason, half a kilogram more, or feeling worse still', () => {
  const trend = (weight_kg) => ({ reason: 'weight_trend', weight_kg, baseline_kg: 60 });
  const feeling = (wellbeing) => ({ reason: 'wellbeing', wellbeing, days: 2 });
  expect(hasWorsenedSince([trend(63.6)], [trend(64)])).toBe(false);
  expect(hasWorsenedSince([trend(63.6)], [trend(64.1)])).toBe(true);
  expect(hasWorsenedSince([trend(63.6)], [trend(63), feeling(2)])).toBe(true);
  expect(hasWorsenedSince([feeling(2)], [feeling(2)])).toBe(false);
  expect(hasWorsenedSince([feeling(2)], [feeling(1)])).toBe(true);
});
