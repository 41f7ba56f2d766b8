import fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR } from '../time';
import { DEFAULT_THRESHOLDS } from '../vitals/thresholds';
import { evaluateNewReadings, evaluateReading } from './rules';

const reading = (id, hours, weight_tenths, rest = {}) => ({
  id,
  measured_at: hours * HOUR,
  earliest_measured_at: null,
  latest_measured_at: null,
  synced_at: null,
  weight_tenths,
  systolic: 120,
  pulse: 70,
  spo2: 97,
  ...rest,
});
const readings = fc
  .array(fc.tuple(fc.integer({ min: 0, max: 200 }), fc.option(fc.integer({ min: 790, max: 825 }))), { maxLength: 12 })
  .map((pairs) => pairs.map(([hours, weight], index) => reading(`entry-${index}`, hours, weight)));

function lowestBefore(later, all) {
  const inWindow = all.filter(
    ({ measured_at }) => measured_at <= later.measured_at && later.measured_at - measured_at <= 72 * HOUR,
  );
  return Math.min(...inWindow.map((earlier) => earlier.weight_tenths ?? Infinity));
}

test('withdrawing a weight triggers exactly the gains that remain over another baseline', () => {
  fc.assert(
    fc.property(readings, (others) => {
      const typo = reading('typo', 60, 380);
      const triggered = evaluateReading({ ...typo, weight_tenths: null }, [typo, ...others], DEFAULT_THRESHOLDS);
      const gained = others.filter(
        (later) => lowestBefore(later, [typo]) === 380 && later.weight_tenths - lowestBefore(later, others) >= 20,
      );
      expect(triggered.map((trigger) => trigger.source_id).sort()).toEqual(gained.map(({ id }) => id).sort());
    }),
    { numRuns: 1000 },
  );
});

test('in whatever order readings arrive, exactly those that gained 2 kg within 72 hours trigger', () => {
  fc.assert(
    fc.property(readings, (arrivals) => {
      const triggered = arrivals.flatMap((next, index) =>
        evaluateReading(next, arrivals.slice(0, index), DEFAULT_THRESHOLDS),
      );
      expect([...evaluateNewReadings(arrivals, [], DEFAULT_THRESHOLDS).values()].flat()).toEqual(triggered);
      const gained = arrivals.filter((later) => later.weight_tenths - lowestBefore(later, arrivals) >= 20);
      expect(new Set(triggered.map((trigger) => trigger.source_id))).toEqual(new Set(gained.map(({ id }) => id)));
    }),
    { numRuns: 1000 },
  );
});

test('where times are only known as spans, every true gain triggers, whichever entry is the baseline', () => {
  const hours = fc.nat(100);
  const uncertain = fc.record({
    at: fc.nat(200),
    before: hours,
    after: hours,
    weight: fc.integer({ min: 790, max: 825 }),
  });
  fc.assert(
    fc.property(fc.array(uncertain, { maxLength: 8 }), fc.boolean(), (truth, guessesEarly) => {
      const arrivals = truth.map(({ at, before, after, weight }, index) =>
        reading(index, guessesEarly ? at - before : at + after, weight, {
          earliest_measured_at: (at - before) * HOUR,
          latest_measured_at: (at + after) * HOUR,
          synced_at: index,
        }),
      );
      const triggered = arrivals.flatMap((next, index) =>
        evaluateReading(next, arrivals.slice(0, index), DEFAULT_THRESHOLDS),
      );
      const gained = truth.flatMap((later, index) =>
        truth.some(({ at, weight }) => at <= later.at && later.at - at <= 72 && later.weight - weight >= 20)
          ? index
          : [],
      );
      expect(triggered.map((trigger) => trigger.source_id)).toEqual(expect.arrayContaining(gained));
    }),
    { numRuns: 1000 },
  );
});

test('spans that cannot lie within 72 hours of each other are not compared', () => {
  const spanning = (id, from, to, weight) =>
    reading(id, from, weight, { earliest_measured_at: from * HOUR, latest_measured_at: to * HOUR });
  const history = [spanning('low', 0, 10, 700)];
  expect(evaluateReading(spanning('high', 82, 90, 726), history, DEFAULT_THRESHOLDS)).toHaveLength(1);
  expect(evaluateReading(spanning('high', 83, 90, 726), history, DEFAULT_THRESHOLDS)).toEqual([]);
});

test('an edit that changes nothing triggers nothing, even under tighter limits', () => {
  const tight = { weight_gain_3d_kg: 0.1, sys_min: 125, sys_max: 126, pulse_min: 80, pulse_max: 81, spo2_min: 99 };
  fc.assert(
    fc.property(readings, (history) => history.every((entry) => evaluateReading(entry, history, tight).length === 0)),
  );
});

test('an edit is judged only on the value that it changed', () => {
  const before = reading('a', 0, 800, { systolic: 190, pulse: 70 });
  expect(evaluateReading({ ...before, pulse: 120 }, [before], DEFAULT_THRESHOLDS)).toMatchObject([
    { kind: 'pulse', value: 120, limit_value: 110 },
  ]);
});

test('a late reading that leaves the baseline alone does not trigger the later gain again', () => {
  const history = [reading('low', 0, 800), reading('high', 24, 825)];
  expect(evaluateReading(reading('late', 10, 803), history, DEFAULT_THRESHOLDS)).toEqual([]);
  expect(evaluateReading(reading('late', 10, 795), history, DEFAULT_THRESHOLDS)).toMatchObject([
    { source_id: 'high', baseline_value: 79.5 },
  ]);
});
