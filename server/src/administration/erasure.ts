import { sql } from 'kysely';

import { forgetFailuresOf } from '../accounts/password-check';
import { lockProfile } from '../accounts/profiles';
import { logErasure } from '../changes/log';
import { fold } from '../db/columns';
import type { Tx } from '../db/store';
import type { Actor } from '../http/actor';
import { conflict, invalid } from '../http/errors';
import { announceChange, lockPatient, requirePatient } from '../patients/access';
import { PATIENT_TABLES } from './patient-tables';

export async function erasePatient(tx: Tx, actor: Actor, patientId: string, typedCode: string): Promise<void> {
  const { user_key } = await lockProfile(tx, (await requirePatient(tx.db, patientId, actor)).profile_id);
  const patient = await lockPatient(tx, patientId, actor);
  if (patient.status !== 'ended') throw conflict('patient_not_ended', 'End this patient’s participation first');
  if (fold(typedCode) !== user_key) throw invalid('wrong_code', 'code: Not this patient’s code', 'code');

  for (const { name, rowsOf } of PATIENT_TABLES)
    await sql`delete from ${sql.table(name)} where ${rowsOf(patient)}`.execute(tx.db);
  await forgetFailuresOf(tx, user_key);
  await logErasure(tx.db, patient.id);
  announceChange(tx, patient);
}
