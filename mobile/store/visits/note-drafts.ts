import { SECOND } from '@telehf/domain/time';
import { VISIT_ROUTES } from '@telehf/domain/visits/routes';
import type { NoteDraft, Visit } from '@telehf/domain/visits/schemas';

import { request } from '@/store/api/request';
import { coalesced, runAfter, type Thunk, useAppDispatch, useAppSelector } from '@/store/core';
import { draftChanged, type TypedNote, useOwnKey } from '@/store/drafts';
import { useAccount } from '@/store/session';

const TYPING_PAUSE = 0.6 * SECOND;
const RETRY_DELAY = 5 * SECOND;
const EMPTY: NoteDraft = { status: null, note: '', follow_up: false };

interface Drafting {
  draft: NoteDraft;
  state: TypedNote['state'] | 'untouched';
  change(changes: Partial<NoteDraft>): void;
  /** Once the note itself is saved. */
  forget(): void;
}

const sendAfter = (delay: number): Thunk<void> => runAfter('note drafts', delay, sendNoteDrafts());

/** One request at a time, so that an older draft cannot overtake a newer one. */
export const sendNoteDrafts = coalesced(async (dispatch, getState) => {
  for (const key in getState().drafts.notes) {
    const note = getState().drafts.notes[key];
    const { token, account } = getState().session.credentials ?? {};
    if (!note || note.state === 'saved' || !token || account?.id !== note.accountId) continue;
    const { error } = await dispatch(request(VISIT_ROUTES.saveDraft, { id: note.visitId, body: note.draft }));
    if (getState().drafts.notes[key] !== note) continue;
    dispatch(draftChanged({ kind: 'notes', key, value: { ...note, state: error ? 'unsent' : 'saved' } }));
    if (error && (error.status === 0 || error.status >= 500)) dispatch(sendAfter(RETRY_DELAY));
  }
});

/** A visit's unfinished note. It outlasts its screen, the lock and an outage, and is sent whenever typing pauses. */
export function useNoteDraft(visit: Visit): Drafting {
  const dispatch = useAppDispatch();
  const accountId = useAccount().id;
  const key = useOwnKey(visit.id);
  const note = useAppSelector((state) => state.drafts.notes[key]);
  const draft = note?.draft ?? visit.draft ?? EMPTY;
  return {
    draft,
    state: note?.state ?? 'untouched',
    change(changes) {
      const state = note?.state === 'unsent' ? 'unsent' : 'saving';
      const value: TypedNote = { accountId, visitId: visit.id, draft: { ...draft, ...changes }, state };
      dispatch(draftChanged({ kind: 'notes', key, value }));
      dispatch(sendAfter(TYPING_PAUSE));
    },
    forget: () => dispatch(draftChanged({ kind: 'notes', key })),
  };
}
