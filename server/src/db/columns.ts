// Both databases hold only text and numbers, so one set of queries and one backup format serve both.

/** Epoch milliseconds, in a bigint column. */
export type Millis = number;
/** SQLite binds no booleans. */
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

/** For comparing and searching. SQLite's own `lower()` leaves Ü alone. */
export function fold(value: string): string {
  return value.normalize('NFKC').trim().toLowerCase();
}
