import { isStaff } from '@telehf/domain/accounts/roles';
import { type Account, language, type Language } from '@telehf/domain/accounts/session';
import { getLocales } from 'expo-localization';

import type { Source } from '@/lib/sync/sources';

import type { RootState } from './reducer';

export type Stage = 'signed-out' | 'locked' | 'ended' | 'new-password' | 'disclaimer' | 'ready';

const systemLanguage: Language = language.catch('en').parse(getLocales()[0]?.languageCode);

export function selectAccount({ session }: RootState): Account | undefined {
  return session.credentials?.account;
}

export function selectToken({ session }: RootState): string | null {
  return session.credentials?.token ?? null;
}

export function selectLanguage(state: RootState): Language {
  return state.device.language ?? language.safeParse(selectAccount(state)?.locale).data ?? systemLanguage;
}

export function selectCached<Data>(state: RootState, source: Source<Data>): Data | undefined {
  const isOwner = state.cache.ownerId === selectAccount(state)?.id;
  return isOwner ? (state.cache.data[source.name] as Data | undefined) : undefined;
}

/** Which part of the app the user may be in. A patient whose session has expired is `ready`, and can record. */
export function selectStage({ session: { credentials }, connection, cache, openWork }: RootState): Stage {
  if (!credentials) return 'signed-out';
  const { account, token, hasEnded } = credentials;
  if (hasEnded) return 'ended';
  if (!token && isStaff(account.role)) return 'locked';
  if (account.must_change_password) return token ? 'new-password' : 'signed-out';
  if (!account.must_accept_disclaimer || openWork > 0) return 'ready';
  // A newer disclaimer that cannot be accepted right now must not keep a patient from recording.
  const hasAcceptedBefore = cache.ownerId === account.id;
  if (hasAcceptedBefore && (!token || !connection.isOnline)) return 'ready';
  return token ? 'disclaimer' : 'signed-out';
}
