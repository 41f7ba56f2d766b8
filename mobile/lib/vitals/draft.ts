import { HOUR } from '@telehf/domain/time';
import type { TypedVitals } from '@telehf/domain/vitals/form';

import { formatTime, toLocalDate } from '@/lib/format';

const KEPT_FOR = 6 * HOUR;
/** Values typed longer ago were not "measured just now". */
const STILL_NOW = HOUR;

export interface WallTime {
  date: string;
  time: string;
}

/** A new entry as far as it has been typed. Without `measured`, it was measured just now. */
export interface EntryDraft {
  typed: TypedVitals;
  measured?: WallTime;
}

export interface KeptDraft extends EntryDraft {
  startedAt: number;
}

export function toWallTime(epochMs: number): WallTime {
  return { date: toLocalDate(epochMs), time: formatTime(epochMs) };
}

/** What the form starts from. Nothing once the draft is so old that it could pass for another day's values. */
export function resumeDraft(kept: KeptDraft | undefined, now: number): KeptDraft | undefined {
  if (!kept) return undefined;
  const age = Math.abs(now - kept.startedAt);
  if (age > KEPT_FOR) return undefined;
  return age > STILL_NOW ? { ...kept, measured: kept.measured ?? toWallTime(Math.min(kept.startedAt, now)) } : kept;
}
