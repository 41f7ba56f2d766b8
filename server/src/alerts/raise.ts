import { hasHighSeverity, type Trigger } from '@telehf/domain/alerts/rules';
import type { AlertKind } from '@telehf/domain/alerts/schemas';
import { v7 as timeOrderedId } from 'uuid';

import type { Tx } from '../db/store';
import type { AlertRow } from '../db/tables/alerts';
import { careTeamOf, type LockedPatient } from '../patients/access';
import { presentAlert } from './present';
import { refreshStanding } from './standing';

/** Keeps one statement under the databases' limits on parameters. */
const TRIGGERS_PER_INSERT = 500;

async function openOrUpdate(
  { db }: Tx,
  patientId: string,
  kind: AlertKind,
  isHigh: boolean,
  now: number,
): Promise<AlertRow> {
  const updated = await db
    .updateTable('alerts')
    .set((row) => ({ triggered_at: now, revision: row('revision', '+', 1), ...(isHigh && { severity: 'high' }) }))
    .where('patient_id', '=', patientId)
    .where('kind', '=', kind)
    .where('status', '=', 'open')
    .returningAll()
    .executeTakeFirst();
  if (updated) return updated;
  return db
    .insertInto('alerts')
    .values({
      id: timeOrderedId(),
      patient_id: patientId,
      kind,
      severity: isHigh ? 'high' : 'low',
      status: 'open',
      created_at: now,
      triggered_at: now,
      revision: 1,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Opens an alert for each kind triggered, or adds to the one that is open. */
export async function raiseAlerts(
  tx: Tx,
  patient: LockedPatient,
  triggers: readonly Trigger[],
  now: number,
): Promise<void> {
  if (triggers.length === 0 || patient.status === 'ended') return;

  for (const kind of new Set(triggers.map((trigger) => trigger.kind))) {
    const ofKind = triggers.filter((trigger) => trigger.kind === kind);
    const alert = await openOrUpdate(tx, patient.id, kind, hasHighSeverity(ofKind), now);
    const rows = ofKind.map(({ kind: _kind, ...trigger }) => ({
      ...trigger,
      id: timeOrderedId(),
      alert_id: alert.id,
      created_at: now,
    }));
    while (rows.length > 0)
      await tx.db.insertInto('alert_triggers').values(rows.splice(0, TRIGGERS_PER_INSERT)).execute();
    tx.notify(careTeamOf(patient), { type: 'alert.new', alert: presentAlert(alert) });
  }
  await refreshStanding(tx, patient);
}
