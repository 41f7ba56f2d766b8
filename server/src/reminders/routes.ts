import { REMINDER_ROUTES } from '@telehf/domain/reminders/routes';

import { dateAt } from '../calendar';
import type { Tx } from '../db/store';
import type { Actor } from '../http/actor';
import type { App } from '../http/app';
import { invalid, notFound } from '../http/errors';
import { implement } from '../http/implement';
import { type LockedPatient, lockOwnPatient, lockPatient, visibleTo } from '../patients/access';
import type { Services } from '../services';
import { addReminder, changeReminder, deleteReminder } from './change-reminders';
import { listReminders } from './list-reminders';

const ACCEPTED = { high_alert: false };

async function lockNamedPatient(tx: Tx, actor: Actor, patientId: string | undefined): Promise<LockedPatient> {
  if (actor.patientId && (patientId ?? actor.patientId) === actor.patientId) return lockOwnPatient(tx, actor);
  if (!patientId) throw invalid('required', 'patient_id: Name the patient', 'patient_id');
  return lockPatient(tx, patientId, actor);
}

async function lockPatientOf(tx: Tx, actor: Actor, reminderId: string): Promise<LockedPatient> {
  const { patient_id } = await tx.db
    .selectFrom('reminders')
    .innerJoin('patients', 'patients.id', 'reminders.patient_id')
    .select('reminders.patient_id')
    .where('reminders.id', '=', reminderId)
    .where(visibleTo(actor))
    .executeTakeFirstOrThrow(() => notFound('reminder'));
  return lockNamedPatient(tx, actor, patient_id);
}

export function registerReminders(app: App, { store, clock, config }: Services): void {
  implement(app, REMINDER_ROUTES, {
    listReminders: ({ actor, query }) =>
      listReminders(store.db, actor, query, dateAt(clock.now(), config.PROGRAMME_TIME_ZONE)),
    addReminder: ({ actor, body }) =>
      store.write(async (tx) => ({
        ...ACCEPTED,
        id: await addReminder(tx, await lockNamedPatient(tx, actor, body.patient_id), actor, body),
      })),
    changeReminder: ({ actor, params, body }) =>
      store.write(async (tx) => {
        await changeReminder(tx, await lockOwnPatient(tx, actor), actor, { ...body, ...params }, clock.now());
        return ACCEPTED;
      }),
    deleteReminder: ({ actor, params }) =>
      store.write(async (tx) => {
        await deleteReminder(tx, await lockPatientOf(tx, actor, params.id), actor, params.id);
        return ACCEPTED;
      }),
  });
}
