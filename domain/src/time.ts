export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function toOptionalInstant(epochMs: number | null): string | null {
  return epochMs === null ? null : toInstant(epochMs);
}
