import * as z from 'zod';

import { id, instant, pageQuery } from '../wire';

export const ALERT_KINDS = [
  'weight_gain',
  'bp_high',
  'bp_low',
  'pulse',
  'spo2',
  'questionnaire',
  'missing_data',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const SEVERITIES = ['low', 'high'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const ALERT_STATUSES = ['open', 'acknowledged', 'escalated', 'closed'] as const;
export type AlertStatus = (typeof ALERT_STATUSES)[number];

export const alert = z.object({
  id,
  patient_id: id,
  kind: z.enum(ALERT_KINDS),
  severity: z.enum(SEVERITIES),
  status: z.enum(ALERT_STATUSES),
  created_at: instant,
  triggered_at: instant,
  revision: z.int(),
  handled_by: id.nullable(),
  comment: z.string().nullable(),
});
export type Alert = z.infer<typeof alert>;

export const alertsQuery = pageQuery.extend({ patient_id: id.optional(), status: z.enum(ALERT_STATUSES).optional() });

export type MonitoringMessage = { type: 'alert.new'; alert: Alert } | { type: 'patient.changed'; patient_id: string };
