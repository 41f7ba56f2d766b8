import { DAY } from '../time';
import { toKilograms } from './weight';

/** How far from the start of the period its first weight may have been measured. */
const WEIGHT_CHANGE_TOLERANCE = 2.5 * DAY;

interface Weighing {
  measured_at: number;
  weight_tenths: number;
}

/** Kilograms gained since the weighing nearest to `days` before `last`, or null if none is near. */
export function weightChange(last: Weighing, history: readonly Weighing[], days: number): number | null {
  const distance = ({ measured_at }: Weighing): number => Math.abs(last.measured_at - days * DAY - measured_at);
  const [first] = history
    .filter((weighing) => distance(weighing) <= WEIGHT_CHANGE_TOLERANCE)
    .sort((a, b) => distance(a) - distance(b));
  return first ? toKilograms(last.weight_tenths - first.weight_tenths) : null;
}
