import { DAY, HOUR, MINUTE } from '@telehf/domain/time';
import fc from 'fast-check';

import { DISK_FAULTS, type DiskFault, NETWORK_FAULTS, type NetworkFault } from '../simulated-phone';
import type { Values } from './oracle';

/** The patients share a server, its time and its restores, which keeps a run cheap. */
export const RUNS_PER_SERVER = 25;
const ROUNDS = 30;
/** A phone keeps what it sent for 30 days. */
const LONGEST_RUN = 29 * DAY;

export type PhoneStep =
  | { kind: 'record'; values: Values; earlierBy: number; typedFrom: 'wall' | 'phone'; savingTakes: number }
  | { kind: 'change'; values: Values | null; pick: number }
  | { kind: 'set clock'; error: number }
  | { kind: 'straggler'; pick: number }
  | { kind: 'sync' | 'session ends' | 'sign in' };

export type StaffStep =
  { kind: 'enter'; values: Values; earlierBy: number } | { kind: 'strike' | 'undo strike'; pick: number };

export interface PhonePlan {
  firstClockError: number;
  /** One for each round. */
  steps: (PhoneStep | null)[];
  networkFaults: (NetworkFault | undefined)[];
  diskFaults: (DiskFault | undefined)[];
}

export interface RunPlan {
  phones: PhonePlan[];
  /** One for each round. */
  staffSteps: (StaffStep | null)[];
}

export interface ServerPlan {
  /** One after each round. */
  waits: number[];
  backupRound: number;
  restoreRounds: number[];
  runs: RunPlan[];
}

function exactly<Item>(length: number, item: fc.Arbitrary<Item>): fc.Arbitrary<Item[]> {
  return fc.array(item, { minLength: length, maxLength: length });
}

function oneIn<Fault>(chances: number, faults: readonly Fault[]): fc.Arbitrary<Fault | undefined> {
  return fc.nat(chances * faults.length - 1).map((roll) => faults[roll]);
}

const allValues = fc.record({
  weight_kg: fc.integer({ min: 790, max: 825 }).map((tenths) => tenths / 10),
  systolic: fc.constantFrom(120, 120, 130, 140, 84, 88, 165, 185),
  diastolic: fc.constant(60),
  pulse: fc.constantFrom(70, 70, 80, 90, 45, 120),
  spo2: fc.constantFrom(null, 97, 95, 92, 88),
  wellbeing: fc.integer({ min: 1, max: 5 }),
});
const NOT_MEASURED = [{}, {}, {}, {}, { weight_kg: null }, { systolic: null, diastolic: null, pulse: null }];
const values = fc.tuple(allValues, fc.constantFrom(...NOT_MEASURED)).map(([all, missing]) => ({ ...all, ...missing }));
const earlierBy = fc.constantFrom(0, 0, 0, 40 * MINUTE, 30 * HOUR);
const clockError = fc.oneof(
  fc.constant(0),
  fc.constantFrom(5 * MINUTE, -HOUR, -3 * HOUR, 6 * HOUR, 2 * DAY, -2 * DAY, 400 * DAY, -400 * DAY),
);

function phoneStep(clockSettings: number): fc.Arbitrary<PhoneStep> {
  const record = fc.record({
    kind: fc.constant('record'),
    values,
    earlierBy,
    typedFrom: fc.constantFrom('wall', 'phone'),
    savingTakes: fc.nat(40),
  });
  const change = fc.record({ kind: fc.constant('change'), values: fc.option(values), pick: fc.nat() });
  return fc.oneof(
    { weight: 8, arbitrary: record },
    { weight: 4, arbitrary: change },
    { weight: 5, arbitrary: fc.constant({ kind: 'sync' }) },
    { weight: clockSettings, arbitrary: fc.record({ kind: fc.constant('set clock'), error: clockError }) },
    { weight: 2, arbitrary: fc.record({ kind: fc.constant('straggler'), pick: fc.nat() }) },
    { weight: 2, arbitrary: fc.record({ kind: fc.constantFrom('session ends', 'sign in', 'sign in') }) },
  );
}

function phone(clockSettings: number, idleRounds: number): fc.Arbitrary<PhonePlan> {
  const step = fc.oneof(
    { weight: 2, arbitrary: phoneStep(clockSettings) },
    { weight: idleRounds, arbitrary: fc.constant(null) },
  );
  return fc.record({
    firstClockError: clockSettings > 0 ? clockError : fc.constant(0),
    steps: exactly(ROUNDS, step),
    networkFaults: exactly(40, oneIn<NetworkFault>(3, [...NETWORK_FAULTS, 'killed after'])),
    diskFaults: exactly(400, oneIn(50, DISK_FAULTS)),
  });
}

const staffStep: fc.Arbitrary<StaffStep | null> = fc.oneof(
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('enter'), values, earlierBy }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constantFrom('strike', 'strike', 'undo strike'), pick: fc.nat() }) },
  { weight: 20, arbitrary: fc.constant(null) },
);

const run = fc.constantFrom(0, 1, 4).chain((clockSettings) =>
  fc.record({
    phones: fc.oneof(exactly(1, phone(clockSettings, 0)), exactly(2, phone(clockSettings, 1))),
    staffSteps: exactly(ROUNDS, staffStep),
  }),
);

const server = fc.nat(ROUNDS / 2).chain((backupRound) =>
  fc.record({
    waits: exactly(ROUNDS, fc.constantFrom(0, 0, 0, MINUTE, HOUR, HOUR, 7 * HOUR, 23 * HOUR, 2 * DAY)).filter(
      (waits) => waits.reduce<number>((sum, wait) => sum + wait, 0) < LONGEST_RUN,
    ),
    backupRound: fc.constant(backupRound),
    restoreRounds: fc.array(fc.integer({ min: backupRound, max: ROUNDS - 1 }), { maxLength: 2 }),
    runs: exactly(RUNS_PER_SERVER, run),
  }),
);

export function planFor(seed: number): ServerPlan {
  return fc.sample(fc.noBias(server), { seed, numRuns: 1 })[0] as ServerPlan;
}
