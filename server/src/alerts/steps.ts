import type { AlertStatus } from '@telehf/domain/alerts/schemas';

import type { Moment } from '../calendar';
import type { Tx } from '../db/store';
import type { AlertRow, AlertStepRow } from '../db/tables/alerts';
import { announceChange, type LockedPatient } from '../patients/access';
import { quietUntil } from './silence';
import { refreshStanding } from './standing';

type Step = { status: AlertStatus } & Partial<
  Pick<AlertStepRow, 'taken_by' | 'comment' | 'assistant_id' | 'paused_until' | 'recheck_on'>
>;

/** Moves an alert on and keeps the step. Closing it closes its task. */
export async function takeStep(
  tx: Tx,
  patient: LockedPatient,
  alert: AlertRow,
  step: Step,
  moment: Moment,
): Promise<AlertRow> {
  const { status, taken_by = null, comment = null } = step;
  const { now } = moment;
  const revision = alert.revision + 1;
  // Tidying away an acknowledged alert does not put off the next one.
  const startsQuiet = alert.kind === 'missing_data' && taken_by !== null && alert.status !== 'acknowledged';
  const changes = {
    status,
    revision,
    comment,
    handled_by: taken_by,
    handled_at: now,
    quiet_until: startsQuiet ? quietUntil(moment) : taken_by === null ? null : alert.quiet_until,
  };
  await tx.db.updateTable('alerts').set(changes).where('id', '=', alert.id).execute();
  await tx.db
    .insertInto('alert_steps')
    .values({ ...step, alert_id: alert.id, revision, taken_at: now })
    .execute();
  if (status === 'closed') {
    await tx.db
      .updateTable('tasks')
      .set({ closed_at: now, closed_by: taken_by, comment })
      .where('patient_id', '=', patient.id)
      .where('closed_at', 'is', null)
      .where('alert_id', '=', alert.id)
      .execute();
  }
  await refreshStanding(tx, patient);
  announceChange(tx, patient);
  return { ...alert, ...changes };
}
