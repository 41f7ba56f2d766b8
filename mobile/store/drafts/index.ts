import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NoteDraft } from '@telehf/domain/visits/schemas';

import type { RootState } from '@/store/core';
import { credentialsChanged, selectAccount, useAccount } from '@/store/session';

export interface TypedNote {
  accountId: string;
  visitId: string;
  draft: NoteDraft;
  /** The server's draft as last known, from which `draft` has grown. */
  stored: { draft: NoteDraft; revision: number };
  /** Sent since then without an answer, and so perhaps stored. */
  unanswered: NoteDraft[];
  wasMerged?: boolean;
  state: 'saving' | 'saved' | 'unsent';
}

declare module '@/store/core' {
  interface RootState {
    /** What staff have typed, by `useOwnKey`. In memory only: a staff device keeps no patient data on disk. */
    drafts: {
      comments: Record<string, string>;
      searches: Record<string, string>;
      notes: Record<string, TypedNote>;
      lockedEdits: Record<string, [name: string, typed: unknown][]>;
      lockedStates: Record<string, { value: unknown }>;
    };
  }
}

type Drafts = RootState['drafts'];
/** Without a `value`, the draft is dropped. */
type DraftChange = { [Kind in keyof Drafts]: { kind: Kind; key: string; value?: Drafts[Kind][string] } }[keyof Drafts];

const initialState: Drafts = { comments: {}, searches: {}, notes: {}, lockedEdits: {}, lockedStates: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload: { kind, key, value } }: PayloadAction<DraftChange>) {
      if (value) state[kind][key] = value;
      else delete state[kind][key];
    },
  },
  // The lock drops what the server has, so that whatever is written on another device meanwhile is not hidden.
  extraReducers: (builder) =>
    builder.addCase(credentialsChanged, ({ notes }, { payload }) => {
      if (!payload?.token) for (const key in notes) if (notes[key]?.state === 'saved') delete notes[key];
    }),
});

export const { draftChanged } = draftsSlice.actions;

/** Only its author gets a draft back. */
export const useOwnKey = (subject: string): string => `${useAccount().id} ${subject}`;

export function selectHasUnsavedDrafts(state: RootState): boolean {
  const { comments, lockedEdits, notes } = state.drafts;
  const isOwn = (key: string): boolean => key.startsWith(`${selectAccount(state)?.id} `);
  const isNoteUnsaved = Object.values(notes).some((note) => note.state !== 'saved');
  return isNoteUnsaved || Object.keys({ ...comments, ...lockedEdits }).some(isOwn);
}
