import { ROLES } from '@telehf/domain/accounts/roles';
import {
  newReminderBody,
  newReminderReply,
  reminder,
  reminderChangeBody,
  remindersQuery,
} from '@telehf/domain/reminders/schemas';
import { changeStamp, writeReply } from '@telehf/domain/vitals/schemas';
import { idParams, pageOf } from '@telehf/domain/wire';

import { dateAt } from '../calendar';
import type { Tx } from '../db/store';
import type { PatientRow } from '../db/tables/patients';
import type { Actor } from '../http/actor';
import type { App } from '../http/app';
import { invalid, notFound } from '../http/errors';
import { lockOwnPatient, lockPatient, visibleTo } from '../patients/access';
import type { Services } from '../services';
import { addReminder, changeReminder, deleteReminder } from './change-reminders';
import { listReminders } from './list-reminders';

const BY_PATIENT = { roles: ['patient'], openDuring: 'queue' } as const;
const BY_PATIENT_OR_ASSISTANT = { ...BY_PATIENT, roles: ['patient', 'assistant'] } as const;
const ACCEPTED = { high_alert: false };

async function lockNamedPatient(tx: Tx, actor: Actor, patientId: string | undefined): Promise<PatientRow> {
  if (actor.patientId && (patientId ?? actor.patientId) === actor.patientId) return lockOwnPatient(tx, actor);
  if (!patientId) throw invalid('required', 'patient_id: Name the patient', 'patient_id');
  return lockPatient(tx, patientId, actor);
}

async function lockPatientOf(tx: Tx, actor: Actor, reminderId: string): Promise<PatientRow> {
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
  app.get(
    '/reminders',
    { config: { roles: ROLES }, schema: { querystring: remindersQuery, response: { 200: pageOf(reminder) } } },
    ({ actor, query }) => listReminders(store.db, actor, query, dateAt(clock.now(), config.PROGRAMME_TIME_ZONE)),
  );

  app.post(
    '/reminders',
    { config: BY_PATIENT_OR_ASSISTANT, schema: { body: newReminderBody, response: { 200: newReminderReply } } },
    ({ actor, body }) =>
      store.write(async (tx) => ({
        ...ACCEPTED,
        id: await addReminder(tx, await lockNamedPatient(tx, actor, body.patient_id), actor, body),
      })),
  );

  app.patch(
    '/reminders/:id',
    { config: BY_PATIENT, schema: { params: idParams, body: reminderChangeBody, response: { 200: writeReply } } },
    ({ actor, params, body }) =>
      store.write(async (tx) => {
        await changeReminder(tx, await lockOwnPatient(tx, actor), actor, { ...body, ...params }, clock.now());
        return ACCEPTED;
      }),
  );

  app.delete(
    '/reminders/:id',
    {
      config: BY_PATIENT_OR_ASSISTANT,
      schema: { params: idParams, querystring: changeStamp, response: { 200: writeReply } },
    },
    ({ actor, params }) =>
      store.write(async (tx) => {
        await deleteReminder(tx, await lockPatientOf(tx, actor, params.id), actor, params.id);
        return ACCEPTED;
      }),
  );
}
