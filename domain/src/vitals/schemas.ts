import * as z from 'zod';

import { person } from '../patients/people';
import { clockEvidence } from '../sync/phone-clock';
import { date, errorBody, id, instant, pageQuery, requiredText } from '../wire';
import { thresholds } from './thresholds';
import { vitalFields, withValueRules } from './values';

export const MAX_BATCH_SIZE = 500;
/** By their arrival, so it has to hold the longest backlog. */
export const MAX_READINGS_PER_DAY = 1000;
export const MAX_EDITS_PER_ENTRY = 50;

export const vitalItem = withValueRules(
  vitalFields.extend({
    id,
    measured_at: instant,
    recorded_at: instant.nullish(),
    ...clockEvidence.shape,
    spo2: vitalFields.shape.spo2.default(null),
  }),
);
export type VitalItem = z.infer<typeof vitalItem>;

export const batchBody = z.object({
  sent_at: instant.nullish(),
  // Checked singly against `vitalItem`, so that one bad item refuses no other.
  items: z
    .array(z.unknown())
    .max(MAX_BATCH_SIZE)
    .describe('id, measured_at, recorded_at?, last_contact?, weight_kg, systolic, diastolic, pulse, spo2?, wellbeing'),
});
export type BatchBody = z.infer<typeof batchBody>;

export const itemResult = z.object({
  id: z.string().nullable(),
  status: z.literal([200, 201, 422]),
  high_alert: z.boolean(),
  ...errorBody.partial().shape,
});
export type ItemResult = z.infer<typeof itemResult>;

export const batchReply = z.object({ results: z.array(itemResult) });

export const changeStamp = z.object({
  change_id: requiredText(64).nullish(),
  changed_at: instant.nullish(),
  sent_at: instant.nullish(),
  ...clockEvidence.shape,
  /** Changes from one device apply in their order of arrival, whatever its clock did in between. */
  device_id: requiredText(64).nullish(),
});
export type ChangeStamp = z.infer<typeof changeStamp>;

export const editBody = z.object({
  ...vitalFields.partial().shape,
  ...changeStamp.shape,
  measured_at: instant.optional().describe('An edit cannot change it'),
});
export type EditBody = z.infer<typeof editBody>;

export const writeReply = z.object({
  high_alert: z.boolean(),
  entry_deleted: z.boolean().optional().describe('The edit was not applied, and its entry is deleted'),
});
export type WriteReply = z.infer<typeof writeReply>;

const vitalVersion = vitalFields.extend({
  op: z.enum(['insert', 'update', 'delete']),
  changed_at: instant,
  synced_at: instant,
  /** False for a change that lost to a later one or to a deletion. */
  applied: z.boolean(),
});
export type VitalVersion = z.infer<typeof vitalVersion>;

export const MAX_STRIKE_REASON = 500;
export const strikeBody = z.object({ reason: requiredText(MAX_STRIKE_REASON) });

const strike = z.object({
  reason: z.string(),
  by: person,
  at: instant,
  undone: z.object({ by: person, at: instant }).nullable(),
});
export type Strike = z.infer<typeof strike>;

export const vitalEntry = vitalFields.extend({
  id,
  patient_id: id,
  measured_at: instant,
  /** Set where the phone's clock was changed while the entry waited. `measured_at` is then a guess between them. */
  earliest_measured_at: instant.nullable(),
  latest_measured_at: instant.nullable(),
  synced_at: instant,
  source: z.literal('manual'),
  entered_by: person.nullable().describe('The member of staff who entered it for the patient'),
  struck: z.boolean().describe('Staff have struck it, so it counts in no rule or trend'),
  deleted: z.boolean(),
  edited: z.boolean(),
  delivered_late: z.boolean(),
  clock_adjusted: z.boolean(),
  /** What the phone's clock said, where the server corrected it. */
  phone_measured_at: instant.nullable(),
  /** For staff, on an entry that was changed: every version, the original first. */
  versions: z.array(vitalVersion).optional(),
  /** For staff, on an entry that was ever struck, the first time first. */
  strikes: z.array(strike).optional(),
});
export type VitalEntry = z.infer<typeof vitalEntry>;

export const vitalsQuery = pageQuery.extend({ since: instant.optional(), before: instant.optional() });

export const dayDue = z.object({ date, opens_at: instant, closes_at: instant });
export type DayDue = z.infer<typeof dayDue>;

export const todayReply = z.object({ thresholds, vitals_dues: z.array(dayDue) });
export type TodayReply = z.infer<typeof todayReply>;
