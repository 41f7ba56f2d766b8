import { PLATFORM } from '@telehf/domain/accounts/roles';
import { DAY, toInstant } from '@telehf/domain/time';

import { createProfile } from '../accounts/profiles';
import { hashPassword, newToken } from '../accounts/secrets';
import { endSessions, startSession } from '../accounts/sessions';
import { fold } from '../db/columns';
import type { Db, Store } from '../db/store';
import { notFound } from '../http/errors';

// Each name has a profile, which outlives its tokens so that the audit trail can say who read.

/** A token ends when it is revoked. One that ran out by itself would stop the hand-over unnoticed. */
const LIFETIME = 100 * 365 * DAY;

function userIdOf(name: string): string {
  return `${PLATFORM}:${name}`;
}

async function findReader(db: Db, name: string): Promise<string | undefined> {
  const reader = await db
    .selectFrom('profiles')
    .select('id')
    .where((profile) => profile.and({ role: PLATFORM, user_key: fold(userIdOf(name)) }))
    .executeTakeFirst();
  return reader?.id;
}

/** It replaces an earlier token of that name. */
export async function createFeedToken(store: Store, name: string, now: number): Promise<string> {
  // Of a password that nobody is ever told.
  const password_hash = await hashPassword(newToken());
  return store.write(async (tx) => {
    const profile = { user_id: userIdOf(name), display_name: name, role: PLATFORM, password_hash } as const;
    const id = (await findReader(tx.db, name)) ?? (await createProfile(tx, profile, now, 'name'));
    await endSessions(tx, id);
    return startSession(tx, id, now, { scope: 'feed', lifetime: LIFETIME });
  });
}

export async function listFeedTokens(db: Db): Promise<{ name: string; created_at: string }[]> {
  const tokens = await db
    .selectFrom('profiles')
    .innerJoin('sessions', 'profile_id', 'profiles.id')
    .select(['display_name', 'expires_at'])
    .where('role', '=', PLATFORM)
    .orderBy('user_key')
    .execute();
  return tokens.map((token) => ({ name: token.display_name, created_at: toInstant(token.expires_at - LIFETIME) }));
}

export function revokeFeedToken(store: Store, name: string): Promise<void> {
  return store.write(async (tx) => {
    const id = await findReader(tx.db, name);
    if (!id) throw notFound('token');
    await endSessions(tx, id);
  });
}
