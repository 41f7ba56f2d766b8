import type { Tx } from '../db/store';
import type { Actor } from '../http/actor';
import { notFound } from '../http/errors';
import { type LockedPatient, lockPatient, visibleTo } from './access';

const RECORD_NAMES = { tasks: 'task', notes: 'note', rechecks: 'recheck', instructions: 'instruction' } as const;

/** Locks the patient whom a record is about. Read the record afterwards, since a colleague may have been first. */
export async function lockOwnerOf(
  tx: Tx,
  table: keyof typeof RECORD_NAMES,
  id: string,
  actor: Actor,
): Promise<LockedPatient> {
  const owner = await tx.db
    .selectFrom('patients')
    .select('id')
    .where('id', 'in', tx.db.selectFrom(table).select('patient_id').where('id', '=', id))
    .where(visibleTo(actor))
    .executeTakeFirstOrThrow(() => notFound(RECORD_NAMES[table]));
  return lockPatient(tx, owner.id, actor);
}
