import type { AlertKind, AlertStatus, Severity } from '@telehf/domain/alerts/schemas';
import type { TaskKind } from '@telehf/domain/tasks/schemas';

import type { Millis } from '../columns';

export interface AlertRow {
  id: string;
  patient_id: string;
  kind: AlertKind;
  severity: Severity;
  status: AlertStatus;
  created_at: Millis;
  triggered_at: Millis;
  revision: number;
  handled_by: string | null;
  comment: string | null;
  handled_at: Millis | null;
  /** On a handled missing-data alert: no new one before this. */
  quiet_until: Millis | null;
}

export interface AlertStepRow {
  alert_id: string;
  /** The revision that this step made. */
  revision: number;
  status: AlertStatus;
  taken_at: Millis;
  taken_by: string | null;
  comment: string | null;
  assistant_id: string | null;
  paused_until: string | null;
  recheck_on: string | null;
}

export interface AlertTriggerRow {
  id: string;
  alert_id: string;
  source_id: string | null;
  severity: Severity;
  measured_at: Millis;
  value: number;
  limit_value: number;
  baseline_value: number | null;
  baseline_at: Millis | null;
  created_at: Millis;
}

/** A task belongs to whoever is the patient's assistant, so it moves with a reassignment. */
export interface TaskRow {
  id: string;
  patient_id: string;
  kind: TaskKind;
  due_on: string;
  alert_id: string | null;
  visit_id: string | null;
  text: string;
  created_by: string;
  created_at: Millis;
  closed_by: string | null;
  closed_at: Millis | null;
  comment: string | null;
}

export interface AlertTables {
  alerts: AlertRow;
  alert_triggers: AlertTriggerRow;
  alert_steps: AlertStepRow;
  tasks: TaskRow;
}
