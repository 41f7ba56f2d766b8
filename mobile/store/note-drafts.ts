import { SECOND } from '@telehf/domain/time';
import type { NoteDraft, Visit } from '@telehf/domain/visits/schemas';
import { useEffect, useState } from 'react';

import { request } from '.';
import { useAccount, useAppSelector } from './hooks';

const TYPING_PAUSE = 0.6 * SECOND;
const RETRY_DELAY = 5 * SECOND;
const EMPTY: NoteDraft = { status: null, note: '', follow_up: false };

/** What was typed on this device, by account and visit. In memory only, where it outlasts the lock and an outage. */
const typed = new Map<string, { draft: NoteDraft; isSent: boolean }>();

export interface Drafting {
  draft: NoteDraft;
  state: 'untouched' | 'saving' | 'saved' | 'unsent';
  change(changes: Partial<NoteDraft>): void;
  /** Once the note itself is saved. */
  forget(): void;
}

async function send(key: string, visitId: string): Promise<boolean> {
  const entry = typed.get(key);
  if (!entry || entry.isSent) return true;
  const { error } = await request({ method: 'PUT', url: `/televisits/${visitId}/draft`, body: entry.draft });
  entry.isSent = !error;
  return !error;
}

/** A visit's unfinished note, which is sent to the server whenever typing pauses. */
export function useNoteDraft(visit: Visit): Drafting {
  const key = `${useAccount().id} ${visit.id}`;
  const isLive = useAppSelector((state) => state.connection.isLive);
  const [own, setOwn] = useState(() => typed.get(key)?.draft);
  const [state, setState] = useState<Drafting['state']>('untouched');
  const draft = own ?? visit.draft ?? EMPTY;

  useEffect(() => {
    if (!own) return;
    let isCurrent = true;
    async function attempt(): Promise<void> {
      const isSent = await send(key, visit.id);
      if (!isCurrent) return;
      setState(isSent ? 'saved' : 'unsent');
      if (!isSent) timer = setTimeout(() => void attempt(), RETRY_DELAY);
    }
    let timer = setTimeout(() => void attempt(), TYPING_PAUSE);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [own, key, visit.id, isLive]);
  useEffect(() => () => void send(key, visit.id), [key, visit.id]);

  return {
    draft,
    state,
    change(changes) {
      const changed = { ...draft, ...changes };
      typed.set(key, { draft: changed, isSent: false });
      setOwn(changed);
      setState('saving');
    },
    forget: () => void typed.delete(key),
  };
}
