import type { HeartFailureType } from '@telehf/domain/clinical-summary/schemas';
import type { NoteKind } from '@telehf/domain/notes/schemas';

import type { Flag, Millis } from '../columns';

interface Created {
  id: string;
  created_by: string;
  created_at: Millis;
}

export interface NoteRow extends Created {
  patient_id: string;
  kind: NoteKind;
  text: string;
  alert_id: string | null;
  task_id: string | null;
}

export interface NoteAmendmentRow extends Created {
  note_id: string;
  text: string;
}

/** Every version is kept. The highest revision is the one that holds. */
export interface ClinicalSummaryRow extends Created {
  patient_id: string;
  revision: number;
  /** The facts that differ from the revision before, as JSON. */
  changed: string;
  heart_failure_type: HeartFailureType | null;
  nyha_class: number | null;
  target_weight_tenths: number | null;
  medication: string;
  family_doctor: string;
  family_doctor_phone: string;
  relative: string;
  relative_phone: string;
}

export interface RecheckRow extends Created {
  patient_id: string;
  alert_id: string;
  due_on: string;
  comment: string;
  closed_by: string | null;
  closed_at: Millis | null;
  outcome: string | null;
  /** The day of the recheck that followed this one. */
  next_on: string | null;
}

/** A specialist has seen a patient's signs of worsening. */
export interface WorseningReviewRow extends Created {
  patient_id: string;
  /** As JSON. */
  signs: string;
  comment: string;
  /** Set once the patient has worsened further. */
  overtaken: Flag;
}

export interface FollowUpTables {
  notes: NoteRow;
  note_amendments: NoteAmendmentRow;
  clinical_summaries: ClinicalSummaryRow;
  rechecks: RecheckRow;
  worsening_reviews: WorseningReviewRow;
}
