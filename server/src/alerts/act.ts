import { ACTIONS_FROM, type AlertAction, LONGEST_PAUSE_DAYS, STATUS_AFTER } from '@telehf/domain/alerts/actions';
import type { ActionBody } from '@telehf/domain/alerts/schemas';

import { addDays, dateAt } from '../calendar';
import type { Tx } from '../db/store';
import type { AlertRow } from '../db/tables/alerts';
import type { PatientRow } from '../db/tables/patients';
import type { Actor } from '../http/actor';
import { conflict, invalid } from '../http/errors';
import { lockPatient } from '../patients/access';
import { lockAndAssign } from '../patients/assignment';
import { requireAlert } from './queries';
import type { Moment } from './silence';
import { takeStep } from './steps';
import { createTask } from './tasks';

function checkPause(alert: AlertRow, pausedUntil: string, { now, timeZone }: Moment): void {
  if (alert.kind !== 'missing_data') {
    throw invalid('invalid', 'paused_until: Only a missing-data alert can be paused', 'paused_until');
  }
  const today = dateAt(now, timeZone);
  if (pausedUntil < today || pausedUntil > addDays(today, LONGEST_PAUSE_DAYS)) {
    const message = `paused_until: Must be from today to ${LONGEST_PAUSE_DAYS} days ahead`;
    throw invalid('pause_out_of_range', message, 'paused_until');
  }
}

export async function actOnAlert(
  tx: Tx,
  actor: Actor,
  alertId: string,
  { action, comment, revision, assistant_id, paused_until }: ActionBody & { action: AlertAction },
  moment: Moment,
): Promise<{ alert: AlertRow; patient: PatientRow }> {
  const isEscalation = action === 'escalate';
  const { patient_id } = await requireAlert(tx.db, alertId, actor);
  const patient = isEscalation
    ? await lockAndAssign(tx, actor, patient_id, assistant_id)
    : await lockPatient(tx, patient_id, actor);

  // Read again under the lock: a colleague or a reading may have been first.
  const alert = await requireAlert(tx.db, alertId, actor);
  if (alert.revision !== revision) throw conflict('alert_changed', 'The alert has changed since it was loaded');
  if (!ACTIONS_FROM[alert.status].includes(action)) {
    throw conflict('alert_handled', `The alert is already ${alert.status}`);
  }
  if (paused_until) checkPause(alert, paused_until, moment);

  if (isEscalation) {
    await createTask(tx, patient, { alert_id: alert.id, text: comment, created_by: actor.id, created_at: moment.now });
  }
  const step = {
    status: STATUS_AFTER[action],
    taken_by: actor.id,
    comment,
    paused_until,
    assistant_id: isEscalation ? patient.assistant_id : null,
  };
  return { alert: await takeStep(tx, patient, alert, step, moment), patient };
}
