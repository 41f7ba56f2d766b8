import { requireActiveStaff, requireProfile } from '../accounts/profiles';
import type { Tx } from '../db/store';
import type { Actor } from '../http/actor';
import { invalid } from '../http/errors';
import { lockAndAssign } from './assign';

/** Former participants move too, since their tasks and records need someone. Returns how many patients moved. */
export async function moveAllPatients(tx: Tx, actor: Actor, leaverId: string, assistantId: string): Promise<number> {
  await requireProfile(tx.db, leaverId);
  if (assistantId === leaverId)
    throw invalid('same_assistant', 'assistant_id: Has these patients already', 'assistant_id');
  await requireActiveStaff(tx, assistantId, 'assistant', 'assistant_id');
  const patients = await tx.db
    .selectFrom('patients')
    .select('id')
    .where('assistant_id', '=', leaverId)
    .orderBy('id')
    .$if(tx.locksRows, (query) => query.forNoKeyUpdate())
    .execute();
  for (const { id } of patients) await lockAndAssign(tx, actor, id, assistantId);
  return patients.length;
}
