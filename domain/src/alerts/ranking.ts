import type { AlertStatus, Severity } from './schemas';

export const RANK = { openHigh: 0, openLow: 1, escalated: 2, none: 3 } as const;

interface RankedAlert {
  status: AlertStatus;
  severity: Severity;
  created_at: number;
}

export interface Standing {
  rank: number;
  /** When the oldest alert of that rank was raised; 0 without one. */
  waiting_since: number;
}

export function rankOf({ status, severity }: Omit<RankedAlert, 'created_at'>): number {
  if (status === 'open') return severity === 'high' ? RANK.openHigh : RANK.openLow;
  return status === 'escalated' ? RANK.escalated : RANK.none;
}

/** A patient's place on the dashboard, which sorts by rank and then by the longest wait. */
export function standingOf(alerts: readonly RankedAlert[]): Standing {
  const rank = Math.min(RANK.none, ...alerts.map(rankOf));
  if (rank === RANK.none) return { rank, waiting_since: 0 };
  const ofThatRank = alerts.filter((alert) => rankOf(alert) === rank);
  return { rank, waiting_since: Math.min(...ofThatRank.map((alert) => alert.created_at)) };
}
