import * as z from 'zod';

import { person } from '../patients/people';
import { date, id, instant, pageQuery, requiredText } from '../wire';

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

const alertTrigger = z.object({
  source_id: id.nullable(),
  severity: z.enum(SEVERITIES),
  measured_at: instant.describe('For missing data, the last weight, or else the enrolment'),
  value: z.number(),
  limit_value: z.number(),
  baseline_value: z.number().nullable(),
  baseline_at: instant.nullable(),
  /** What has since been done to the reading, or to a weight gain's baseline. */
  reading_change: z.enum(['edited', 'deleted', 'struck']).nullable(),
});
export type AlertTrigger = z.infer<typeof alertTrigger>;

export const alertSummary = alert.extend({
  trigger: alertTrigger.nullable().describe('The one measured last'),
  worst_trigger: alertTrigger.nullable().describe('The gravest one, unless that is `trigger`'),
});
export type AlertSummary = z.infer<typeof alertSummary>;

const alertStep = z.object({
  status: z.enum(ALERT_STATUSES),
  at: instant,
  /** Null where the server took the step. */
  by: person.nullable(),
  comment: z.string().nullable(),
  assistant: person.nullable(),
  paused_until: date.nullable(),
  recheck_on: date.nullable(),
});
export type AlertStep = z.infer<typeof alertStep>;

export const alertDetail = alertSummary.extend({
  triggers: z.array(alertTrigger).describe('The 100 measured last, the latest first'),
  trigger_count: z.int(),
  history: z.array(alertStep),
});
export type AlertDetail = z.infer<typeof alertDetail>;

export const commentBody = z.object({ comment: requiredText(2000) });
export const stepBody = commentBody.extend({
  revision: z.int(),
  paused_until: date
    .nullish()
    .describe('For missing data: the patient is in hospital, and expected there to this date'),
  recheck_on: date.nullish().describe('When acknowledging: the day to look at the patient again'),
});
export const escalateBody = stepBody.extend({
  assistant_id: id.nullish().describe('Reassigns the patient in the same step'),
  due_on: date.optional().describe('Of the task. Today, unless given'),
});
export type ActionBody = z.infer<typeof escalateBody>;

export type MonitoringMessage =
  | { type: 'alert.new'; alert: Alert }
  | { type: 'patient.changed'; patient_id: string }
  | { type: 'task.new'; patient_id: string };
