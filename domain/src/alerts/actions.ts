import type { AlertStatus } from './schemas';

export const ALERT_ACTIONS = ['acknowledge', 'escalate', 'close'] as const;
export type AlertAction = (typeof ALERT_ACTIONS)[number];

export const STATUS_AFTER: Record<AlertAction, AlertStatus> = {
  acknowledge: 'acknowledged',
  escalate: 'escalated',
  close: 'closed',
};

export const ACTIONS_FROM: Record<AlertStatus, readonly AlertAction[]> = {
  open: ALERT_ACTIONS,
  acknowledged: ['escalate', 'close'],
  escalated: ['close'],
  closed: [],
};
