import type { Role } from '@telehf/domain/accounts/roles';

import { lockProfile, requireProfile, updateProfile } from '../accounts/profiles';
import { endWait, isWaiting } from '../accounts/waiting';
import type { Tx } from '../db/store';
import { conflict } from '../http/errors';
import { lockPatient } from '../patients/access';
import { cancelScheduledVisits, handVisitsToAssistants } from '../visits/patient-changes';
import { describeWork, workHeldBy } from './held-work';

/** The roles without which a programme cannot run. */
const NEEDED_ROLES: Partial<Record<Role, string>> = {
  admin: 'The last administrator cannot be deactivated',
  specialist:
    'The last specialist cannot be deactivated, since nobody would handle alerts. Add or confirm another first',
};

/** Locks the whole role, so that its last two members cannot be deactivated at once. */
async function refuseLastInRole({ db, locksRows }: Tx, id: string, role: Role): Promise<void> {
  const refusal = NEEDED_ROLES[role];
  if (!refusal) return;
  const members = await db
    .selectFrom('profiles')
    .select(['id', isWaiting.as('is_waiting')])
    .where('role', '=', role)
    .where('active', '=', 1)
    .orderBy('id')
    .$if(locksRows, (query) => query.forNoKeyUpdate())
    .execute();
  if (!members.some((member) => member.id !== id && !member.is_waiting)) throw conflict(`last_${role}`, refusal);
}

async function refuseHeldWork({ db }: Tx, id: string, now: number): Promise<void> {
  const held = await workHeldBy(db, id, now);
  if (held.length === 0) return;
  throw conflict(
    held.some(({ kind }) => kind === 'patients') ? 'assistant_has_patients' : 'work_not_handed_over',
    `${describeWork(held)} A specialist hands these over by assigning the patients to someone else, or by ending a cover. ` +
      'A visit that was held needs its note, written by its host, or by a specialist once it is overdue',
  );
}

async function endParticipation(tx: Tx, profileId: string, now: number): Promise<void> {
  const own = await tx.db
    .selectFrom('patients')
    .select('id')
    .where('profile_id', '=', profileId)
    .executeTakeFirstOrThrow();
  const patient = await lockPatient(tx, own.id);
  await tx.db.updateTable('patients').set({ status: 'ended', ended_at: now }).where('id', '=', patient.id).execute();
  await cancelScheduledVisits(tx, patient, now);
}

export async function deactivate(tx: Tx, actorId: string, id: string, now: number): Promise<void> {
  const { role, active } = await requireProfile(tx.db, id);
  if (active) await refuseLastInRole(tx, id, role);
  if (id === actorId) throw conflict('own_account', 'Ask another administrator to deactivate your account');
  if (!(await lockProfile(tx, id)).active) return;
  if (role === 'specialist') await handVisitsToAssistants(tx, id);
  await (role === 'patient' ? endParticipation(tx, id, now) : refuseHeldWork(tx, id, now));

  // The sessions stay, so that their holders are told why they no longer work.
  await updateProfile(tx, id, { active: 0 });
  await endWait(tx, [id]);
  tx.announce({ kind: 'sessions_ended', reason: 'ended', profile: id });
}
