import { ACTIONS_FROM, type AlertAction, STATUS_AFTER } from '@telehf/domain/alerts/actions';
import type { ActionBody } from '@telehf/domain/alerts/schemas';

import { requireAlert } from '../alerts/queries';
import { takeStep } from '../alerts/steps';
import { lockAndAssign } from '../assignment/assign';
import type { Moment } from '../calendar';
import type { Tx } from '../db/store';
import type { AlertRow } from '../db/tables/alerts';
import { pauseUntil } from '../hospital-stays/change';
import type { Actor } from '../http/actor';
import { conflict, invalid } from '../http/errors';
import { lockPatient } from '../patients/access';
import { createTask } from '../tasks/create';
import { checkDueDate } from '../tasks/due-date';
import { setRecheck } from './rechecks';

export async function actOnAlert(
  tx: Tx,
  actor: Actor,
  alertId: string,
  { action, comment, revision, assistant_id, paused_until, recheck_on, due_on }: ActionBody & { action: AlertAction },
  moment: Moment,
): Promise<AlertRow> {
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
  if (paused_until && alert.kind !== 'missing_data') {
    throw invalid('invalid', 'paused_until: Only a missing-data alert can be paused', 'paused_until');
  }
  if (recheck_on && action !== 'acknowledge')
    throw invalid('invalid', 'recheck_on: Only acknowledging sets a recheck', 'recheck_on');
  if (due_on) checkDueDate(due_on, 'due_on', moment);

  const origin = { alert_id: alert.id, created_by: actor.id };
  if (paused_until) await pauseUntil({ tx, actor, patient, ...moment }, paused_until);
  if (recheck_on) await setRecheck(tx, patient, { ...origin, comment, due_on: recheck_on }, moment);
  if (isEscalation) await createTask(tx, patient, { ...origin, kind: 'alert', text: comment, due_on }, moment);
  const step = {
    status: STATUS_AFTER[action],
    taken_by: actor.id,
    comment,
    paused_until,
    recheck_on,
    assistant_id: isEscalation ? patient.assistant_id : null,
  };
  return takeStep(tx, patient, alert, step, moment);
}
