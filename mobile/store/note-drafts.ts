import { SECOND } from '@telehf/domain/time';
import type { NoteDraft, Visit } from '@telehf/domain/visits/schemas';
import { useSyncExternalStore } from 'react';

import { guardUnsaved } from '@/lib/platform/page';
import { liveSocket } from '@/lib/realtime/live-socket';
import { coalesce } from '@/lib/sync/coalesce';

import { currentCredentials, request, store } from '.';
import { useAccount } from './hooks';

const TYPING_PAUSE = 0.6 * SECOND;
const RETRY_DELAY = 5 * SECOND;
const EMPTY: NoteDraft = { status: null, note: '', follow_up: false };

interface Typed {
  accountId: string;
  visitId: string;
  draft: NoteDraft;
  state: 'saving' | 'saved' | 'unsent';
}

interface Drafting {
  draft: NoteDraft;
  state: Typed['state'] | 'untouched';
  change(changes: Partial<NoteDraft>): void;
  /** Once the note itself is saved. */
  forget(): void;
}

/** What was typed on this device. In memory only, where it outlasts its screen, the lock and an outage. */
const typed = new Map<string, Typed>();
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function keep(key: string, entry: Typed): void {
  typed.set(key, entry);
  for (const listener of listeners) listener();
}

/** One request at a time, so that an older draft cannot overtake a newer one. */
const sendDrafts = coalesce(async () => {
  for (const [key, entry] of typed) {
    const credentials = currentCredentials();
    if (entry.state === 'saved' || !credentials?.token || credentials.account.id !== entry.accountId) continue;
    const { error } = await request({ method: 'PUT', url: `/televisits/${entry.visitId}/draft`, body: entry.draft });
    if (typed.get(key) !== entry) continue;
    keep(key, { ...entry, state: error ? 'unsent' : 'saved' });
    if (error && (error.status === 0 || error.status >= 500)) sendAfter(RETRY_DELAY);
  }
});

function sendAfter(delay: number): void {
  clearTimeout(timer);
  timer = setTimeout(() => void sendDrafts(), delay);
}

guardUnsaved(() => [...typed.values()].some(({ state }) => state !== 'saved'));

// The socket opens after an outage, and after the lock.
liveSocket.onStatus((isOpen) => isOpen && void sendDrafts());

// The lock drops what the server has, so that whatever is written on another device meanwhile is not hidden.
store.subscribe(() => {
  if (!currentCredentials()?.token) for (const [key, { state }] of typed) if (state === 'saved') typed.delete(key);
});

/** A visit's unfinished note, which is sent to the server whenever typing pauses. */
export function useNoteDraft(visit: Visit): Drafting {
  const accountId = useAccount().id;
  const key = `${accountId} ${visit.id}`;
  const entry = useSyncExternalStore(subscribe, () => typed.get(key));
  const draft = entry?.draft ?? visit.draft ?? EMPTY;
  return {
    draft,
    state: entry?.state ?? 'untouched',
    change(changes) {
      const state = entry?.state === 'unsent' ? 'unsent' : 'saving';
      keep(key, { accountId, visitId: visit.id, draft: { ...draft, ...changes }, state });
      sendAfter(TYPING_PAUSE);
    },
    forget: () => void typed.delete(key),
  };
}
