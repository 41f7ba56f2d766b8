import { DAY, MINUTE, SECOND } from '@telehf/domain/time';

import type { Tx } from '../db/store';
import type { ProfileRow } from '../db/tables/accounts';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { asIssued, hashPassword, matchesPassword, newToken, sha256 } from './secrets';

const FREE_FAILURES = 5;
const FIRST_WAIT = 15 * SECOND;
const LONGEST_WAIT = 15 * MINUTE;

interface Attempt {
  userKey: string;
  address: string;
  password: string;
}

function waitAfter(failures: number): number {
  return failures < FREE_FAILURES ? 0 : Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** (failures - FREE_FAILURES));
}

export async function forgetFailuresOf({ db }: Tx, userKey: string): Promise<void> {
  await db.deleteFrom('password_failures').where('user_hash', '=', sha256(userKey)).execute();
}

export async function forgetOldFailures({ db }: Tx, now: number): Promise<void> {
  await db
    .deleteFrom('password_failures')
    .where('last_failed_at', '<', now - DAY)
    .execute();
}

/**
 * Finds the profile that a password belongs to. Wrong guesses are slowed per user ID and address, so that
 * neither a clinic behind one address nor a patient whose ID a stranger knows is shut out.
 */
export function createPasswordCheck({ store, clock }: Services): (attempt: Attempt) => Promise<ProfileRow | undefined> {
  const turns = new Map<string, Promise<unknown>>();
  let decoyHash: Promise<string> | undefined;

  async function check({ userKey, password }: Attempt, attemptKey: string): Promise<ProfileRow | undefined> {
    const past = await store.db
      .selectFrom('password_failures')
      .selectAll()
      .where('attempt_key', '=', attemptKey)
      .executeTakeFirst();
    const wait = past ? past.last_failed_at + waitAfter(past.failures) - clock.now() : 0;
    if (past && past.failures >= FREE_FAILURES && wait > 0) {
      throw new ApiError(
        429,
        'too_many_attempts',
        `Too many wrong passwords. Try again in ${Math.ceil(wait / SECOND)} s`,
      );
    }

    const profile = await store.db
      .selectFrom('profiles')
      .selectAll()
      .where('user_key', '=', userKey)
      .executeTakeFirst();
    // An unknown user ID takes as long as a known one.
    const passwordHash = profile?.password_hash ?? (await (decoyHash ??= hashPassword(newToken())));
    const candidates = new Set([password, ...(profile?.must_change_password ? [asIssued(password)] : [])]);
    const matches = await Promise.all([...candidates].map((candidate) => matchesPassword(passwordHash, candidate)));

    if (profile && matches.includes(true)) {
      if (past)
        await store.write(({ db }) =>
          db.deleteFrom('password_failures').where('attempt_key', '=', attemptKey).execute(),
        );
      return profile;
    }
    const failure = { failures: (past?.failures ?? 0) + 1, last_failed_at: clock.now() };
    await store.write(({ db }) =>
      db
        .insertInto('password_failures')
        // Hashed, because people type passwords into the user ID field.
        .values({ attempt_key: attemptKey, user_hash: sha256(userKey), ...failure })
        .onConflict((existing) => existing.column('attempt_key').doUpdateSet(failure))
        .execute(),
    );
    return undefined;
  }

  // Guesses take turns, so that sending many at once gains nothing.
  return (attempt) => {
    const attemptKey = sha256(`${attempt.address} ${attempt.userKey}`);
    const result = (turns.get(attemptKey) ?? Promise.resolve()).then(() => check(attempt, attemptKey));
    const finished: Promise<unknown> = Promise.allSettled([result]).then(
      () => turns.get(attemptKey) === finished && turns.delete(attemptKey),
    );
    turns.set(attemptKey, finished);
    return result;
  };
}
