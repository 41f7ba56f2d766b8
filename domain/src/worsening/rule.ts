import { toKilograms, toTenths } from '../vitals/weight';
import type { WorseningSign } from './schemas';

export const USUAL_WEIGHT_DAYS = { from: 7, to: 21, atLeast: 3 };
const LAST_DAYS = 7;
const TREND_TENTHS = 15;
const QUICK_GAIN_DAYS = 3;
const [VERY_BAD, BAD] = [1, 2];
/** Less than this is the scale's and the day's own scatter. */
const FURTHER_GAIN_TENTHS = 5;

/** A reading, or all of a day's: its lowest weight and its worst wellbeing. Programme days are numbered. */
export type DayValues = [day: number, weightTenths: number | null, wellbeing: number];

/** What the days alone do not say. */
export interface LatestEntries {
  lastWellbeing: number;
  /** Whether a weight alert has the reading of the last daily weight. */
  isLastWeightAlerted: boolean;
}

interface DailyWeight {
  day: number;
  tenths: number;
}

/** One item a day, oldest first, and only the days that the rule can still need. */
export function condenseDays(values: readonly DayValues[]): DayValues[] {
  const byDay = new Map<number, DayValues>();
  for (const [day, weight, wellbeing] of values) {
    const [, lowest = null, worst = wellbeing] = byDay.get(day) ?? [];
    const lower = weight === null || lowest === null ? (weight ?? lowest) : Math.min(weight, lowest);
    byDay.set(day, [day, lower, Math.min(worst, wellbeing)]);
  }
  const firstNeeded = Math.max(...byDay.keys()) - USUAL_WEIGHT_DAYS.to;
  return [...byDay.values()]
    .sort(([a], [b]) => a - b)
    .filter(([day], index) => day >= firstNeeded || index >= byDay.size - 2);
}

/** Twice the median, so that the mean of the middle two stays a whole number. */
function doubledMedian(values: number[]): number {
  const sorted = values.sort((a, b) => a - b);
  return (sorted[Math.floor((sorted.length - 1) / 2)] ?? 0) + (sorted[Math.floor(sorted.length / 2)] ?? 0);
}

function weightTrend(weights: DailyWeight[], lastDay: number): WorseningSign[] {
  const [before, last] = weights.slice(-2);
  const earlier = weights.filter(
    ({ day }) => day <= lastDay - USUAL_WEIGHT_DAYS.from && day >= lastDay - USUAL_WEIGHT_DAYS.to,
  );
  if (!before || !last || before.day <= lastDay - LAST_DAYS || earlier.length < USUAL_WEIGHT_DAYS.atLeast) return [];
  const usual = doubledMedian(earlier.map(({ tenths }) => tenths));
  if (2 * Math.min(before.tenths, last.tenths) - usual < 2 * TREND_TENTHS) return [];
  return [{ reason: 'weight_trend', weight_kg: toKilograms(last.tenths), baseline_kg: usual / 20 }];
}

function quickGain(weights: DailyWeight[], limitTenths: number): WorseningSign[] {
  const last = weights.at(-1);
  if (!last) return [];
  const [lowest] = weights
    .filter(({ day }) => day < last.day && day >= last.day - QUICK_GAIN_DAYS)
    .sort((a, b) => a.tenths - b.tenths || b.day - a.day);
  if (!lowest || last.tenths - lowest.tenths < limitTenths) return [];
  const figures = { weight_kg: toKilograms(last.tenths), baseline_kg: toKilograms(lowest.tenths) };
  return [{ reason: 'weight_3_days', ...figures, days: last.day - lowest.day }];
}

function lowWellbeing(days: readonly DayValues[], lastWellbeing: number): WorseningSign[] {
  const lastTwo = days.slice(-2).map(([, , wellbeing]) => wellbeing);
  const areBothBad = lastTwo.length === 2 && Math.max(...lastTwo) <= BAD;
  if (!areBothBad && lastWellbeing > VERY_BAD) return [];
  return [{ reason: 'wellbeing', wellbeing: Math.min(lastWellbeing, BAD), days: areBothBad ? 2 : 1 }];
}

/** `days` come from `condenseDays`. Without `latest`, finds every sign that can stand. */
export function findSigns(days: readonly DayValues[], limitTenths: number, latest?: LatestEntries): WorseningSign[] {
  const [lastDay, , worstWellbeing] = days.at(-1) ?? [];
  if (lastDay === undefined || worstWellbeing === undefined) return [];
  const weights = days.flatMap(([day, tenths]) => (tenths === null ? [] : { day, tenths }));
  return [
    ...weightTrend(weights, lastDay),
    ...(latest?.isLastWeightAlerted ? [] : quickGain(weights, limitTenths)),
    ...lowWellbeing(days, latest?.lastWellbeing ?? worstWellbeing),
  ];
}

/** A new reason, half a kilogram more, or feeling worse still. */
export function hasWorsenedSince(seen: readonly WorseningSign[], signs: readonly WorseningSign[]): boolean {
  return signs.some((sign) => {
    const before = seen.find(({ reason }) => reason === sign.reason);
    if (!before) return true;
    if ('wellbeing' in sign) return 'wellbeing' in before && sign.wellbeing < before.wellbeing;
    return 'weight_kg' in before && toTenths(sign.weight_kg) - toTenths(before.weight_kg) >= FURTHER_GAIN_TENTHS;
  });
}
