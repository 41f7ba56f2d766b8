import type { Alert, AlertKind, AlertSummary, AlertTrigger } from '@telehf/domain/alerts/schemas';
import { toInstant, toOptionalInstant } from '@telehf/domain/time';
import type { VitalValues } from '@telehf/domain/vitals/values';

import type { Db } from '../db/store';
import type { AlertRow, AlertTriggerRow } from '../db/tables/alerts';
import type { VitalEntryRow } from '../db/tables/vitals';
import { valuesOf } from '../vitals/value-columns';

const JUDGED_VALUE: Partial<Record<AlertKind, keyof VitalValues>> = {
  weight_gain: 'weight_kg',
  bp_high: 'systolic',
  bp_low: 'systolic',
  pulse: 'pulse',
  spo2: 'spo2',
};

export function presentAlert({ handled_at: _handledAt, quiet_until: _quietUntil, ...row }: AlertRow): Alert {
  return { ...row, created_at: toInstant(row.created_at), triggered_at: toInstant(row.triggered_at) };
}

/** The edited and deleted entries that these triggers rest on. */
export async function loadChangedEntries(db: Db, triggers: readonly AlertTriggerRow[]): Promise<VitalEntryRow[]> {
  const ids = triggers.map((trigger) => trigger.id);
  if (ids.length === 0) return [];
  const entriesAt = (time: 'alert_triggers.measured_at' | 'baseline_at') =>
    db
      .selectFrom('alert_triggers')
      .innerJoin('alerts', 'alerts.id', 'alert_id')
      .innerJoin('vital_entries as entry', (join) =>
        join.onRef('entry.patient_id', '=', 'alerts.patient_id').onRef('entry.measured_at', '=', time),
      )
      .selectAll('entry')
      .where('alert_triggers.id', 'in', ids)
      .where((entry) => entry.or([entry('edited', '=', 1), entry('deleted', '=', 1)]));
  return entriesAt('alert_triggers.measured_at').unionAll(entriesAt('baseline_at')).execute();
}

function readingChange(
  alert: AlertRow,
  trigger: AlertTriggerRow,
  changed: readonly VitalEntryRow[],
): AlertTrigger['reading_change'] {
  const field = JUDGED_VALUE[alert.kind];
  if (!field) return null;
  const source = changed.find((entry) => entry.id === trigger.source_id);
  const baseline = changed.find(
    (entry) => entry !== source && entry.patient_id === alert.patient_id && entry.measured_at === trigger.baseline_at,
  );
  if (source?.deleted || baseline?.deleted) return 'deleted';
  const differs = (entry: VitalEntryRow | undefined, judged: number | null): boolean =>
    entry !== undefined && valuesOf(entry)[field] !== judged;
  return differs(source, trigger.value) || differs(baseline, trigger.baseline_value) ? 'edited' : null;
}

export function presentTrigger(alert: AlertRow, row: AlertTriggerRow, changed: readonly VitalEntryRow[]): AlertTrigger {
  return {
    ...row,
    measured_at: toInstant(row.measured_at),
    baseline_at: toOptionalInstant(row.baseline_at),
    reading_change: readingChange(alert, row, changed),
  };
}

/** Adds to each alert the trigger that was measured last. */
export async function summariseAlerts(db: Db, alerts: readonly AlertRow[]): Promise<AlertSummary[]> {
  if (alerts.length === 0) return [];
  const latestIds = db
    .selectFrom('alerts')
    .select((alert) =>
      alert
        .selectFrom('alert_triggers as latest')
        .select('latest.id')
        .whereRef('latest.alert_id', '=', 'alerts.id')
        .orderBy('latest.measured_at', 'desc')
        .orderBy('latest.id', 'desc')
        .limit(1)
        .as('id'),
    )
    .where(
      'alerts.id',
      'in',
      alerts.map((alert) => alert.id),
    );
  const triggers = await db.selectFrom('alert_triggers').selectAll().where('id', 'in', latestIds).execute();
  const changed = await loadChangedEntries(db, triggers);
  const byAlert = new Map(triggers.map((trigger) => [trigger.alert_id, trigger]));
  return alerts.map((alert) => {
    const trigger = byAlert.get(alert.id);
    return { ...presentAlert(alert), trigger: trigger ? presentTrigger(alert, trigger, changed) : null };
  });
}
