import type { Role, TokenScope } from '@telehf/domain/accounts/roles';
import { type Account, SESSION_LIFETIME } from '@telehf/domain/accounts/session';
import { toInstant } from '@telehf/domain/time';

import { sharedQuery } from '../db/shared-query';
import type { Db, Tx } from '../db/store';
import type { AccountTables, ProfileRow } from '../db/tables/accounts';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { newToken, sha256 } from './secrets';

export type Session = Omit<AccountTables['sessions'], 'profile_id'> &
  Pick<ProfileRow, 'id' | 'role' | 'active' | 'must_change_password' | 'disclaimer_version'> & {
    patient_id: string | null;
  };

/** Waits for the other requests that have arrived. From here on they run in step, and can share further queries. */
const sessionsWithHash = sharedQuery<{ hash: string }, Session>(
  { hash: 'text' },
  (db, asked) =>
    db
      .selectFrom(asked)
      .innerJoin('sessions', 'sessions.token_hash', 'asked.hash')
      .innerJoin('profiles', 'profiles.id', 'sessions.profile_id')
      .leftJoin('patients', 'patients.profile_id', 'profiles.id')
      .select(['token_hash', 'expires_at', 'last_request_at', 'scope', 'profiles.id', 'patients.id as patient_id'])
      .select(['caller', 'role', 'active', 'must_change_password', 'disclaimer_version']),
  setImmediate,
);

export async function findSession(db: Db, tokenHash: string): Promise<Session | undefined> {
  return (await sessionsWithHash(db, [{ hash: tokenHash }]))[0];
}

/** Returns the token, of which only the hash is kept. */
export async function startSession(
  { db }: Tx,
  profileId: string,
  now: number,
  { scope, lifetime = SESSION_LIFETIME }: { scope?: TokenScope; lifetime?: number } = {},
): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      token_hash: sha256(token),
      profile_id: profileId,
      expires_at: now + lifetime,
      last_request_at: now,
      scope,
    })
    .execute();
  await db
    .updateTable('patients')
    .set({ status: 'active', first_sign_in_at: now })
    .where('profile_id', '=', profileId)
    .where('status', '=', 'enrolled')
    .execute();
  return token;
}

/** Ends an account's sessions and their sockets: all of them, `only` one, or all `except` one. */
export async function endSessions(
  tx: Tx,
  profileId: string,
  scope: { only?: string; except?: string } = {},
): Promise<void> {
  let sessions = tx.db.deleteFrom('sessions').where('profile_id', '=', profileId);
  if (scope.only) sessions = sessions.where('token_hash', '=', scope.only);
  if (scope.except) sessions = sessions.where('token_hash', '!=', scope.except);
  await sessions.execute();
  tx.announce({ kind: 'sessions_ended', reason: 'expired', profile: profileId, ...scope });
}

export async function describeAccount({ store, config, disclaimer }: Services, tokenHash: string): Promise<Account> {
  const row = await store.db
    .selectFrom('sessions')
    .innerJoin('profiles', 'profiles.id', 'sessions.profile_id')
    .leftJoin('patients', 'patients.profile_id', 'profiles.id')
    .selectAll('profiles')
    .select(['expires_at', 'patients.id as patient_id'])
    .where('token_hash', '=', tokenHash)
    .$narrowType<{ role: Role }>()
    .executeTakeFirstOrThrow(() => new ApiError(401, 'expired', 'Please sign in'));
  return {
    id: row.id,
    user_id: row.user_id,
    display_name: row.display_name,
    role: row.role,
    locale: row.locale,
    patient_id: row.patient_id,
    must_change_password: row.must_change_password === 1,
    must_accept_disclaimer: row.disclaimer_version !== disclaimer.version,
    session_expires_at: toInstant(row.expires_at),
    programme: {
      name: config.PROGRAMME_NAME,
      phone: config.PROGRAMME_PHONE ?? null,
      time_zone: config.PROGRAMME_TIME_ZONE,
      regions: { region_a: config.REGION_A_NAME, region_b: config.REGION_B_NAME },
    },
  };
}
