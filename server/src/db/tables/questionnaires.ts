import type { Flag, Millis } from '../columns';

/** A step in a questionnaire's life: a new version, its withdrawal, or its return. Rows are only ever added. */
export interface EditionRow {
  questionnaire_id: string;
  position: number;
  version: number;
  active: Flag;
  /** The first programme day whose dues it governs. */
  applies_from: string;
  /** JSON, as in the content file. */
  definition: string;
}

export interface ResponseRow {
  id: string;
  patient_id: string;
  questionnaire_id: string;
  version: number;
  due_date: string;
  /** JSON, by question key. */
  answers: string;
  score: number;
  high_alert: Flag;
  late: Flag;
  submitted_at: Millis;
  synced_at: Millis;
}

export interface QuestionnaireTables {
  questionnaire_editions: EditionRow;
  questionnaire_responses: ResponseRow;
}
