import { HOUR } from '../time';
import type { Thresholds } from '../vitals/thresholds';
import { earliestOf, latestOf, type MeasuredTime } from '../vitals/timing';
import { toKilograms, toTenths } from '../vitals/weight';
import type { AlertKind, Severity } from './schemas';

export const WEIGHT_WINDOW = 72 * HOUR;
const SEVERE_SYSTOLIC = { below: 85, above: 180 };

/** An entry as the rules see it. Times are epoch milliseconds. */
export interface Reading extends MeasuredTime {
  id: string;
  /** Null while it waits on the phone. */
  synced_at: number | null;
  weight_tenths: number | null;
  systolic: number | null;
  pulse: number | null;
  spo2: number | null;
}

type Weighed = Reading & { weight_tenths: number };

function isWeighed(reading: Reading): reading is Weighed {
  return reading.weight_tenths !== null;
}

export interface Trigger {
  kind: AlertKind;
  severity: Severity;
  /** The vital entry or questionnaire response that broke the limit. */
  source_id: string | null;
  measured_at: number;
  /** For a weight gain, the weight in kilograms; `limit_value` is then the gain allowed over the baseline. */
  value: number;
  limit_value: number;
  baseline_value?: number;
  baseline_at?: number;
}

/** Entries that arrived together with one span were guessed in queue order, so that order is certain. */
function wereTimedTogether(a: Reading, b: Reading): boolean {
  return a.synced_at === b.synced_at && earliestOf(a) === earliestOf(b) && latestOf(a) === latestOf(b);
}

/** Whether `other` can lie in the 72 hours up to `reading`. A false alert is better than a missed one. */
function isInWindowOf(reading: Reading, other: Reading): boolean {
  if (other === reading || (other.measured_at > reading.measured_at && wereTimedTogether(reading, other))) return false;
  return earliestOf(other) <= latestOf(reading) && latestOf(other) >= earliestOf(reading) - WEIGHT_WINDOW;
}

/** `others` come lightest first. */
function baselineOf(reading: Reading, others: readonly Weighed[]): Weighed | undefined {
  return others.find((other) => isInWindowOf(reading, other));
}

function trigger(reading: Reading, kind: AlertKind, severity: Severity, value: number, limit: number): Trigger {
  return { kind, severity, source_id: reading.id, measured_at: reading.measured_at, value, limit_value: limit };
}

function weightGain(reading: Weighed, baseline: Weighed | undefined, limits: Thresholds): Trigger[] {
  if (!baseline || reading.weight_tenths - baseline.weight_tenths < toTenths(limits.weight_gain_3d_kg)) return [];
  return [
    {
      ...trigger(reading, 'weight_gain', 'high', toKilograms(reading.weight_tenths), limits.weight_gain_3d_kg),
      baseline_value: toKilograms(baseline.weight_tenths),
      baseline_at: baseline.measured_at,
    },
  ];
}

function pressure(reading: Reading, limits: Thresholds): Trigger[] {
  const { systolic } = reading;
  if (systolic === null) return [];
  const severity = systolic < SEVERE_SYSTOLIC.below || systolic > SEVERE_SYSTOLIC.above ? 'high' : 'low';
  if (systolic < limits.sys_min) return [trigger(reading, 'bp_low', severity, systolic, limits.sys_min)];
  if (systolic > limits.sys_max) return [trigger(reading, 'bp_high', severity, systolic, limits.sys_max)];
  return [];
}

function pulse(reading: Reading, limits: Thresholds): Trigger[] {
  if (reading.pulse === null) return [];
  if (reading.pulse < limits.pulse_min) return [trigger(reading, 'pulse', 'low', reading.pulse, limits.pulse_min)];
  if (reading.pulse > limits.pulse_max) return [trigger(reading, 'pulse', 'low', reading.pulse, limits.pulse_max)];
  return [];
}

function oxygen(reading: Reading, limits: Thresholds): Trigger[] {
  if (reading.spo2 === null || reading.spo2 >= limits.spo2_min) return [];
  return [trigger(reading, 'spo2', 'high', reading.spo2, limits.spo2_min)];
}

/** A late, edited or withdrawn weight can change the baseline of the entries after it. */
function laterWeightGains(
  reading: Reading,
  before: Reading | undefined,
  others: readonly Weighed[],
  limits: Thresholds,
): Trigger[] {
  return others
    .filter((later) => isInWindowOf(later, reading))
    .flatMap((later) => {
      const lowestOther = baselineOf(later, others);
      const baseline =
        isWeighed(reading) && reading.weight_tenths < (lowestOther?.weight_tenths ?? Infinity) ? reading : lowestOther;
      const previous = Math.min(lowestOther?.weight_tenths ?? Infinity, before?.weight_tenths ?? Infinity);
      return baseline?.weight_tenths === previous ? [] : weightGain(later, baseline, limits);
    });
}

function lightestFirst(readings: readonly Reading[]): Weighed[] {
  return readings.filter(isWeighed).sort((a, b) => a.weight_tenths - b.weight_tenths);
}

/** Only a value that changed is judged, so nothing alerts twice and a new limit applies from then on. */
function judge(
  reading: Reading,
  before: Reading | undefined,
  others: readonly Weighed[],
  limits: Thresholds,
): Trigger[] {
  const triggers: Trigger[] = [];
  if (reading.weight_tenths !== (before?.weight_tenths ?? null)) {
    if (isWeighed(reading)) triggers.push(...weightGain(reading, baselineOf(reading, others), limits));
    triggers.push(...laterWeightGains(reading, before, others, limits));
  }
  if (reading.systolic !== before?.systolic) triggers.push(...pressure(reading, limits));
  if (reading.pulse !== before?.pulse) triggers.push(...pulse(reading, limits));
  if (reading.spo2 !== before?.spo2) triggers.push(...oxygen(reading, limits));
  return triggers;
}

/** What a new or edited reading triggers. `history` holds the patient's counted readings as they were before it. */
export function evaluateReading(reading: Reading, history: readonly Reading[], limits: Thresholds): Trigger[] {
  const before = history.find((other) => other.id === reading.id);
  return judge(reading, before, lightestFirst(history.filter((other) => other !== before)), limits);
}

/** The same for new readings in their order, each of which joins the history of the next. It is sorted only once. */
export function evaluateNewReadings<New extends Reading>(
  readings: readonly New[],
  history: readonly Reading[],
  limits: Thresholds,
): Map<New, Trigger[]> {
  const others = lightestFirst(history);
  const findings = new Map<New, Trigger[]>();
  for (const reading of readings) {
    findings.set(reading, judge(reading, undefined, others, limits));
    if (!isWeighed(reading)) continue;
    const firstHeavier = others.findIndex((other) => other.weight_tenths > reading.weight_tenths);
    others.splice(firstHeavier === -1 ? others.length : firstHeavier, 0, reading);
  }
  return findings;
}

export function hasHighSeverity(triggers: readonly { severity: Severity }[]): boolean {
  return triggers.some(({ severity }) => severity === 'high');
}
