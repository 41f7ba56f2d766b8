import * as z from 'zod';

import { alertSummary } from '../alerts/schemas';
import { clinicalSummary } from '../clinical-summary/schemas';
import { hospitalStay } from '../hospital-stays/schemas';
import { patientLabel, person } from '../patients/people';
import { REGIONS } from '../patients/regions';
import { recheck } from '../triage/schemas';
import { thresholds } from '../vitals/thresholds';
import { vitalFields } from '../vitals/values';
import { date, id, instant, pageOf, pageQuery, text } from '../wire';
import { WORSENING_REASONS, worseningSigns } from '../worsening/schemas';

export const SPARKLINE_DAYS = 14;
export const MAX_SEARCH_LENGTH = 200;

/** The ranks that need somebody's attention, the most urgent first. */
export const URGENCIES = ['high', 'low', 'escalated'] as const;
export type Urgency = (typeof URGENCIES)[number];

export const PATIENT_VIEWS = ['alerts', 'watching', 'worsening', 'not_reported', 'in_hospital', 'all'] as const;
export type PatientView = (typeof PATIENT_VIEWS)[number];
/** Counting a view stops here, so that it costs the same in a programme of any size. */
export const MOST_COUNTED = 1000;

/** An empty filter, as a form sends it, is no filter. */
function filter<Schema extends z.ZodType>(schema: Schema): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> {
  return z.preprocess((value) => value || undefined, schema.optional()).optional();
}

export const dashboardQuery = z.object({
  region: filter(z.enum(REGIONS)),
  assistant_id: filter(id),
  q: text(MAX_SEARCH_LENGTH).optional(),
});
export type DashboardQuery = z.infer<typeof dashboardQuery>;

export const patientsQuery = pageQuery.extend({
  ...dashboardQuery.shape,
  view: filter(z.enum(PATIENT_VIEWS)),
  urgency: filter(z.enum(URGENCIES)),
  known: text(4000)
    .optional()
    .describe('Ids, with commas between them, of rows that the caller has and need not be sent'),
});
export type PatientsQuery = z.infer<typeof patientsQuery>;

export const patientSummary = patientLabel.extend({
  region: z.enum(REGIONS),
  status: z.enum(['enrolled', 'active', 'ended']),
  assistant_id: id,
  alerts: z.array(alertSummary).describe('The open and escalated ones, the most urgent first'),
  last_entry: vitalFields.extend({ measured_at: instant }).nullable(),
  recent_weights: z.array(z.object({ measured_at: instant, weight_kg: z.number() })).describe('Oldest first'),
  next_visit_at: instant.nullable(),
  hospital_stay: hospitalStay.nullable().describe('The latest without a discharge date, or else the next planned'),
  rechecks: z.array(recheck).describe('The open ones, the earliest first'),
  worsening: z.array(z.enum(WORSENING_REASONS)),
  worsening_signs: worseningSigns.describe('The same reasons, with their figures'),
  worsening_seen_until: instant.nullable().describe('Set while a specialist’s "seen" keeps the patient off that view'),
});
export type PatientSummary = z.infer<typeof patientSummary>;

export const patientsPage = pageOf(patientSummary).extend({
  order: z.array(id).optional().describe('With `known`: the ids of the whole page'),
});

export const patientDetail = patientSummary.extend({
  phone: z.string().nullable(),
  diagnosis_date: date,
  discharge_date: date,
  assistant: person,
  diagnosing_specialist: person,
  thresholds,
  clinical_summary: clinicalSummary.nullable(),
  /** Up to the last entry. Null without an entry near the start of the period. */
  weight_change_kg: z.object({ days_7: z.number().nullable(), days_28: z.number().nullable() }),
});
export type PatientDetail = z.infer<typeof patientDetail>;

export const dashboard = z.object({
  counts: z.record(z.enum(URGENCIES), z.int()).describe('Patients in each rank, within the search and the filters'),
  views: z.record(z.enum(PATIENT_VIEWS), z.int()).describe(`Likewise in each view, counted up to ${MOST_COUNTED}`),
  rechecks_due: z.int().describe('The watched patients whose day has come'),
  latest_high: z.array(alertSummary.extend({ patient: patientLabel })).describe('Whatever the filters'),
});
export type Dashboard = z.infer<typeof dashboard>;
