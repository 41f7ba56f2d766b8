import type { DoneMark, DoneTimes } from './schemas';

/** A mark without a time is about the whole date: its first dose, and the others up to `until`. */
export function afterMark(ticks: DoneTimes, times: string[], { date, done, time, until }: DoneMark): DoneTimes {
  const before = ticks[date] ?? [];
  const marked = time ? [time] : done ? times.filter((each, index) => index === 0 || each <= until) : before;
  const others = before.filter((each) => !marked.includes(each));
  return { ...ticks, [date]: done ? [...others, ...marked].sort() : others };
}

/** A dose that is moved to another time takes its ticks along, or it would ring again after it was taken. */
export function afterNewTimes(ticks: DoneTimes, before: string[], after: string[]): DoneTimes {
  if (before.length !== after.length) return ticks;
  const dropped = before.filter((time) => !after.includes(time));
  const added = after.filter((time) => !before.includes(time));
  const move = (times: string[]): string[] => [...new Set(times.map((time) => added[dropped.indexOf(time)] ?? time))];
  return Object.fromEntries(Object.entries(ticks).map(([date, times]) => [date, move(times).sort()]));
}
