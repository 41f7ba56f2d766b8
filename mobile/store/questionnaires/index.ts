import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Answers } from '@telehf/domain/questionnaires/questions';
import { isSameDue, type Occasion } from '@telehf/domain/questionnaires/schemas';
import { reachesAlert, scoreOf } from '@telehf/domain/questionnaires/scoring';

import { type OpenDue, overlayResponses } from '@/lib/questionnaires/overlay';
import type { RootState, Thunk } from '@/store/core';
import { patientDataCleared, selectAccount, selectPatientProfileId } from '@/store/session';
import { enqueue } from '@/store/sync';
import { selectCached } from '@/store/sync/slices';
import { questionnairesSource } from '@/store/sync/sources';

export interface Progress {
  page: number;
  /** What was chosen, and for a number the text as typed. */
  given: Answers;
}

type Draft = Occasion & Progress & { ownerId: string };

declare module '@/store/core' {
  interface RootState {
    /** By the questionnaire's id, so that the next due's draft replaces an abandoned one. */
    questionnaires: { drafts: Record<string, Draft> };
  }
}

const initialState: RootState['questionnaires'] = { drafts: {} };

export const questionnairesSlice = createSlice({
  name: 'questionnaires',
  initialState,
  reducers: {
    draftChanged: ({ drafts }, { payload }: PayloadAction<Draft>) => void (drafts[payload.questionnaire_id] = payload),
    draftSubmitted: ({ drafts }, { payload }: PayloadAction<string>) => void delete drafts[payload],
  },
  extraReducers: (builder) => builder.addCase(patientDataCleared, () => initialState),
});

const { draftChanged, draftSubmitted } = questionnairesSlice.actions;

export const selectResponses = createSelector(
  [
    (state: RootState) => selectCached(state, questionnairesSource),
    (state: RootState) => state.sync.items,
    (state: RootState) => state.device.clockShift,
  ],
  overlayResponses,
);

/** How far the patient has come with a due that they have begun. */
export function selectProgress(state: RootState, due: Occasion): Progress | undefined {
  const draft = state.questionnaires.drafts[due.questionnaire_id];
  const isOwn = draft && draft.ownerId === selectAccount(state)?.id;
  return isOwn && isSameDue(draft, due) && draft.version === due.version ? draft : undefined;
}

export const keepProgress =
  ({ questionnaire_id, version, due_date }: Occasion, { page, given }: Progress): Thunk<void> =>
  (dispatch, getState) => {
    const ownerId = selectPatientProfileId(getState());
    if (ownerId) dispatch(draftChanged({ ownerId, questionnaire_id, version, due_date, page, given }));
  };

export const submitResponse =
  (id: string, due: OpenDue, answers: Answers): Thunk =>
  async (dispatch) => {
    const { questionnaire_id, version, due_date, questionnaire } = due;
    const payload = { questionnaire_id, version, due_date, answers, title: questionnaire.title };
    const looksHigh = reachesAlert(scoreOf(questionnaire.questions, answers), questionnaire.alert_score);
    await dispatch(enqueue({ table: 'responses', op: 'insert', record_id: id, payload, looksHigh }));
    dispatch(draftSubmitted(questionnaire_id));
  };
