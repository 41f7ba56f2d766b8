import type { Alert, AlertKind, AlertSummary, AlertTrigger } from '@telehf/domain/alerts/schemas';
import { toInstant, toOptionalInstant } from '@telehf/domain/time';
import type { VitalValues } from '@telehf/domain/vitals/values';
import { sql } from 'kysely';

import type { Db } from '../db/store';
import type { AlertRow, AlertTriggerRow } from '../db/tables/alerts';
import type { VitalEntryRow } from '../db/tables/vitals';
import { valuesOf } from '../db/vital-columns';

const JUDGED_VALUE: Partial<Record<AlertKind, keyof VitalValues>> = {
  weight_gain: 'weight_kg',
  bp_high: 'systolic',
  bp_low: 'systolic',
  pulse: 'pulse',
  spo2: 'spo2',
};

/** Greater is graver. A pulse can break either limit, and 15 beats too few are worse than 15 too many. */
const gravity = sql<number>`case alerts.kind
  when 'weight_gain' then value - baseline_value
  when 'bp_low' then -value
  when 'spo2' then -value
  when 'pulse' then abs(value - limit_value) / limit_value
  when 'questionnaire' then value - limit_value
  else value end`;
/** More than one, since the gravest may turn out to have been corrected. */
const GRAVEST_LOADED = 5;

export function presentAlert({ handled_at: _handledAt, quiet_until: _quietUntil, ...row }: AlertRow): Alert {
  return { ...row, created_at: toInstant(row.created_at), triggered_at: toInstant(row.triggered_at) };
}

/** The edited, struck and deleted entries that these triggers rest on. */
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
      .where((entry) => entry.or([entry('edited', '=', 1), entry('struck', '=', 1), entry('deleted', '=', 1)]));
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
  if (source?.struck || baseline?.struck) return 'struck';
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

/** Of each alert the latest trigger and the gravest few, the gravest first. */
function loadTellingTriggers(db: Db, alertIds: string[]): Promise<(AlertTriggerRow & { recency: number })[]> {
  const placed = db
    .selectFrom('alert_triggers')
    .innerJoin('alerts', 'alerts.id', 'alert_id')
    .selectAll('alert_triggers')
    .select([
      sql<number>`row_number() over (partition by alert_id order by measured_at desc, alert_triggers.id desc)`.as(
        'recency',
      ),
      sql<number>`row_number() over (partition by alert_id
        order by alert_triggers.severity = 'high' desc, ${gravity} desc, measured_at desc, alert_triggers.id desc)`.as(
        'place',
      ),
    ])
    .where('alert_id', 'in', alertIds);
  return db
    .selectFrom(placed.as('placed'))
    .selectAll()
    .where((trigger) => trigger.or([trigger('recency', '=', 1), trigger('place', '<=', GRAVEST_LOADED)]))
    .orderBy('place')
    .execute();
}

/** A corrected value never hides one of its severity that still stands. */
function worstBeside(latest: AlertTrigger, gravestFirst: readonly AlertTrigger[]): AlertTrigger | null {
  const place = gravestFirst.indexOf(latest);
  const rivals = gravestFirst.filter(
    (trigger, index) => index < place || (latest.reading_change && !trigger.reading_change),
  );
  const [gravest = null] = rivals;
  return rivals.find((trigger) => trigger.severity === gravest?.severity && !trigger.reading_change) ?? gravest;
}

/** Adds to each alert its latest trigger and its worst. */
export async function summariseAlerts(db: Db, alerts: readonly AlertRow[]): Promise<AlertSummary[]> {
  if (alerts.length === 0) return [];
  const ids = alerts.map((alert) => alert.id);
  const rows = await loadTellingTriggers(db, ids);
  const changed = await loadChangedEntries(db, rows);
  return alerts.map((alert) => {
    const own = rows.filter((row) => row.alert_id === alert.id);
    const triggers = own.map((row) => presentTrigger(alert, row, changed));
    const trigger = triggers[own.findIndex((row) => row.recency === 1)] ?? null;
    return { ...presentAlert(alert), trigger, worst_trigger: trigger && worstBeside(trigger, triggers) };
  });
}
