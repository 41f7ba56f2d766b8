import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';

const MOST_STEPS = 5;
const STEP_SIZES = [1, 2, 5, 10, 20, 25, 50, 100];

/** Round whole numbers that enclose the values, lowest first. */
export function axisTicks(values: readonly number[], leastSpan: number): number[] {
  const padding = Math.max(0, leastSpan - (Math.max(...values) - Math.min(...values))) / 2;
  const [low, high] = [Math.min(...values) - padding, Math.max(...values) + padding];
  const stepsOf = (size: number): number => Math.max(1, Math.ceil(high / size) - Math.floor(low / size));
  const step = STEP_SIZES.find((size) => stepsOf(size) <= MOST_STEPS) ?? 100;
  return Array.from({ length: stepsOf(step) + 1 }, (_, index) => (Math.floor(low / step) + index) * step);
}

/** The last `days` local days, today included. */
export function periodOf(days: number, now: number): { from: number; to: number } {
  const tomorrow = addDays(startOfDay(now), 1);
  return { from: addDays(tomorrow, -days).getTime(), to: tomorrow.getTime() };
}

/** The noons of evenly spaced days, ending today. `most` may be a fraction. */
export function dayTicks(days: number, now: number, most: number): number[] {
  const step = Math.max(1, Math.ceil(days / most));
  const noon = new Date(now).setHours(12, 0, 0, 0);
  return Array.from({ length: Math.ceil(days / step) }, (_, index) => addDays(noon, -index * step).getTime()).reverse();
}

/** Splits points in time order wherever a whole day has none, so that no line is drawn across a gap. */
export function unbrokenRuns<Point extends { at: number }>(points: readonly Point[]): Point[][] {
  const runs: Point[][] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (previous && differenceInCalendarDays(point.at, previous.at) <= 1) runs.at(-1)?.push(point);
    else runs.push([point]);
  });
  return runs;
}
