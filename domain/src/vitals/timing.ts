import {
  type Arrival,
  CLOCK_TOLERANCE,
  type ClockEvidence,
  clockShift,
  differ,
  parseOptionalInstant,
  type ServerTime,
  timeStamps,
} from '../sync/phone-clock';
import { DAY } from '../time';

/** As far back as the app lets a time of measurement be set, and as its charts reach. */
export const MOST_BACKDATING = 90 * DAY;

interface ItemTimes extends ClockEvidence {
  measured_at: string;
  recorded_at?: string | null;
}

/** Epoch milliseconds, by the server's clock. The span's ends are set only where `measured_at` is a guess. */
export interface MeasuredTime {
  measured_at: number;
  earliest_measured_at: number | null;
  latest_measured_at: number | null;
}

export type ImpossibleTime = 'in_future' | 'too_long_ago';

export function earliestOf(time: MeasuredTime): number {
  return time.earliest_measured_at ?? time.measured_at;
}

export function latestOf(time: MeasuredTime): number {
  return time.latest_measured_at ?? time.measured_at;
}

/** A reading "measured now" is saved a moment later. That moment varies, so only a typed time counts as earlier. */
function actedAt({ measured_at, recorded_at }: ItemTimes): string {
  return recorded_at && differ(Date.parse(recorded_at), Date.parse(measured_at)) ? recorded_at : measured_at;
}

function measuredTime(item: ItemTimes, { at, span }: ServerTime): ServerTime {
  const backdatedBy = Date.parse(actedAt(item)) - Date.parse(item.measured_at);
  if (!span || backdatedBy === 0) return { at: at - backdatedBy, span };
  // The patient may have read a typed time off the phone's wrong clock, or off a right one on the wall.
  const asTyped = Date.parse(item.measured_at) + Math.round(item.clock_shift ?? 0);
  const ends = [span.earliest - backdatedBy, span.latest - backdatedBy];
  if (asTyped >= span.earliest - MOST_BACKDATING && asTyped <= span.latest) ends.push(asTyped);
  const likeliest = asTyped >= span.earliest && asTyped <= at ? asTyped : at - backdatedBy;
  return { at: likeliest, span: { earliest: Math.max(0, Math.min(...ends)), latest: Math.max(...ends) } };
}

function checked({ at, span }: ServerTime, now: number): MeasuredTime | ImpossibleTime {
  if (at > now + CLOCK_TOLERANCE) return 'in_future';
  if (at < 0) return 'too_long_ago';
  return {
    measured_at: Math.min(at, now),
    earliest_measured_at: span && Math.min(span.earliest, now),
    latest_measured_at: span && Math.min(span.latest, now),
  };
}

/**
 * Each item with its time of measurement, or with why that cannot be true.
 * A queue can arrive in several batches, so guesses follow those in `stored` that start from the same contact.
 */
export function timeBatch<Item extends ItemTimes>(
  items: readonly Item[],
  arrival: Arrival,
  stored: readonly MeasuredTime[] = [],
): Map<Item, MeasuredTime | ImpossibleTime> {
  const shift = clockShift(arrival.sentAt ?? arrival.now, arrival.now);
  const stamps = items
    // Without `recorded_at`, an early time of measurement is no sign of a changed clock.
    .filter((item) => Boolean(item.recorded_at) || differ(item.clock_shift ?? shift, shift))
    .map((item) => {
      const lastContact = parseOptionalInstant(item.last_contact);
      const before = stored.filter((entry) => entry.earliest_measured_at === lastContact);
      const previousAt = Math.max(...before.map((entry) => entry.measured_at));
      return { ...item, item, acted_at: actedAt(item), previousAt };
    });
  const recorded = new Map(timeStamps(stamps, arrival).map(({ stamp, ...time }) => [stamp.item, time]));

  return new Map(
    items.map((item) => {
      const time = recorded.get(item);
      const measured = time ? measuredTime(item, time) : { at: Date.parse(item.measured_at) + shift, span: null };
      return [item, checked(measured, arrival.now)];
    }),
  );
}
