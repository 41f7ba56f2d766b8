import type { ServerMessage } from '@telehf/domain/socket';
import { SECOND } from '@telehf/domain/time';
import { VISIT_ROUTES } from '@telehf/domain/visits/routes';
import type { NoteDraft, Visit } from '@telehf/domain/visits/schemas';
import { useCallback, useEffect } from 'react';

import { useServerMessages } from '@/lib/realtime/use-server-messages';
import { EMPTY_DRAFT, isSameDraft, mergeDrafts } from '@/lib/visits/draft-merge';
import { request } from '@/store/api/request';
import { coalesced, runAfter, type Thunk, useAppDispatch, useAppSelector } from '@/store/core';
import { api } from '@/store/core/api';
import { draftChanged, type TypedNote, useOwnKey } from '@/store/drafts';
import { useAccount } from '@/store/session';

const TYPING_PAUSE = 0.6 * SECOND;
const RETRY_DELAY = 5 * SECOND;

interface Drafting {
  draft: NoteDraft;
  state: TypedNote['state'] | 'untouched';
  /** Whether text from another device has come in since the last keystroke. */
  wasMerged: boolean;
  change(changes: Partial<NoteDraft>): void;
  /** Sends what is unsent. Resolves with the revision that `draft` rests on, or undefined if it is out of date. */
  settle(): Promise<number | undefined>;
  /** Once the note itself is saved. */
  forget(): void;
}

const sendAfter = (delay: number): Thunk<void> => runAfter('note drafts', delay, sendNoteDrafts());

const update =
  (key: string, changesTo: (note: TypedNote) => Partial<TypedNote>): Thunk<void> =>
  (dispatch, getState) => {
    const note = getState().drafts.notes[key];
    if (note) dispatch(draftChanged({ kind: 'notes', key, value: { ...note, ...changesTo(note) } }));
  };

function storedIn({ draft, draft_revision = 0 }: Visit): TypedNote['stored'] {
  return { draft: draft ?? EMPTY_DRAFT, revision: draft_revision };
}

/** Takes a newer draft of the server's into what was typed here. */
const takeUp =
  (key: string, visit: Visit): Thunk<void> =>
  (dispatch, getState) => {
    const note = getState().drafts.notes[key];
    const stored = storedIn(visit);
    if (!note || visit.noted_at || stored.revision <= note.stored.revision) return;
    // A request whose reply was lost may be what the server's draft grew from.
    const base = note.unanswered.findLast((sent) => stored.draft.note.startsWith(sent.note.trim()));
    const draft = mergeDrafts(base ?? note.stored.draft, note.draft, stored.draft);
    const state = isSameDraft(draft, stored.draft) ? 'saved' : 'saving';
    const wasMerged = note.wasMerged || draft.note !== note.draft.note;
    dispatch(update(key, () => ({ draft, stored, state, wasMerged, unanswered: [] })));
    if (state === 'saving') dispatch(sendAfter(0));
  };

const send =
  (key: string, { visitId: id, draft, stored, unanswered }: TypedNote): Thunk =>
  async (dispatch) => {
    dispatch(update(key, () => ({ unanswered: [...unanswered.filter((sent) => sent !== draft), draft] })));
    const body = { ...draft, draft_revision: stored.revision };
    const { data, error } = await dispatch(request(VISIT_ROUTES.saveDraft, { id, body }));
    if (data) {
      const confirm = (note: TypedNote): Partial<TypedNote> => ({
        stored: { draft, revision: data.draft_revision },
        unanswered: [],
        state: note.draft === draft ? 'saved' : 'saving',
      });
      return dispatch(update(key, (note) => (note.stored.revision <= data.draft_revision ? confirm(note) : {})));
    }

    const isRefused = error.status > 0 && error.status < 500;
    if (isRefused) dispatch(update(key, (note) => ({ unanswered: note.unanswered.filter((sent) => sent !== draft) })));
    const isStale = error.error === 'draft_changed';
    const newer = isStale && (await dispatch(request(VISIT_ROUTES.readVisit, { id }))).data;
    if (newer) return dispatch(takeUp(key, newer));
    dispatch(update(key, () => ({ state: 'unsent' })));
    if (isStale || !isRefused) dispatch(sendAfter(RETRY_DELAY));
  };

/** One request at a time, so that an older draft cannot overtake a newer one. */
export const sendNoteDrafts = coalesced(async (dispatch, getState) => {
  for (const key in getState().drafts.notes) {
    const note = getState().drafts.notes[key];
    const { token, account } = getState().session.credentials ?? {};
    if (note && note.state !== 'saved' && token && account?.id === note.accountId) await dispatch(send(key, note));
  }
});

/** The server tells of every new revision, also of those that this device wrote. */
const followRevision =
  (key: string, id: string, revision: number): Thunk<void> =>
  (dispatch, getState) => {
    const note = getState().drafts.notes[key];
    const isOwn = note && revision <= note.stored.revision + note.unanswered.length;
    if (!isOwn) dispatch(api.util.invalidateTags([{ type: 'Visits', id }]));
  };

/** A visit's unfinished note. It outlasts its screen, the lock and an outage, and is sent whenever typing pauses. */
export function useNoteDraft(visit: Visit): Drafting {
  const dispatch = useAppDispatch();
  const accountId = useAccount().id;
  const key = useOwnKey(visit.id);
  const note = useAppSelector((state) => state.drafts.notes[key]);
  const stored = note?.stored ?? storedIn(visit);
  const draft = note?.draft ?? stored.draft;
  useEffect(() => dispatch(takeUp(key, visit)), [dispatch, key, visit]);
  useServerMessages(
    useCallback(
      (message: ServerMessage) => {
        if (message.type === 'visit.draft' && message.visit_id === visit.id)
          dispatch(followRevision(key, visit.id, message.revision));
      },
      [dispatch, key, visit.id],
    ),
  );

  return {
    draft,
    state: note?.state ?? 'untouched',
    wasMerged: note?.wasMerged ?? false,
    change(changes) {
      if (!note) {
        const value: TypedNote = { accountId, visitId: visit.id, draft, stored, unanswered: [], state: 'saved' };
        dispatch(draftChanged({ kind: 'notes', key, value }));
      }
      dispatch(
        update(key, (typed) => ({
          draft: { ...typed.draft, ...changes },
          state: typed.state === 'unsent' ? 'unsent' : 'saving',
          wasMerged: false,
        })),
      );
      dispatch(sendAfter(TYPING_PAUSE));
    },
    settle: () =>
      dispatch(async (_dispatch, getState) => {
        await dispatch(sendNoteDrafts());
        const settled = getState().drafts.notes[key];
        return settled && !isSameDraft(settled.draft, draft) ? undefined : (settled?.stored ?? stored).revision;
      }),
    forget: () => dispatch(draftChanged({ kind: 'notes', key })),
  };
}
