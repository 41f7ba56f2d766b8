import { STAFF_ROLES } from '@telehf/domain/accounts/roles';
import { expressionBuilder } from 'kysely';

import type { Db, Tx } from '../db/store';
import type { Tables } from '../db/tables';
import { ApiError } from '../http/errors';

// A restore brings back staff who have left since the backup, so all staff wait for an administrator's word.

const where = expressionBuilder<Tables, 'profiles'>();

export const isWaiting = where('profiles.id', 'in', where.selectFrom('waiting_accounts').select('profile_id'));

export async function makeStaffWait(db: Db): Promise<void> {
  const staff = db.selectFrom('profiles').select('id').where('role', 'in', STAFF_ROLES);
  // Tokens for the feed go too: one may have been revoked since.
  const allButPatients = db.selectFrom('profiles').select('id').where('role', '!=', 'patient');
  await db.deleteFrom('sessions').where('profile_id', 'in', allButPatients).execute();
  await db.deleteFrom('waiting_accounts').execute();
  await db
    .insertInto('waiting_accounts')
    .columns(['profile_id'])
    .expression(staff.where('active', '=', 1))
    .execute();
}

export async function refuseWhileWaiting({ db }: Tx, profileId: string): Promise<void> {
  if (await db.selectFrom('waiting_accounts').selectAll().where('profile_id', '=', profileId).executeTakeFirst()) {
    const message = 'The server was restored from a backup. Ask an administrator to confirm your account';
    throw new ApiError(403, 'awaiting_confirmation', message);
  }
}

export async function endWait({ db }: Tx, profileIds: string[]): Promise<void> {
  await db.deleteFrom('waiting_accounts').where('profile_id', 'in', profileIds).execute();
}
