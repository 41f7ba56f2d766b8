import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Answers } from '@telehf/domain/questionnaires/questions';
import type { Occasion } from '@telehf/domain/questionnaires/schemas';

import { patientDataCleared } from './session';

export interface Progress {
  page: number;
  /** What was chosen, and for a number the text as typed. */
  given: Answers;
}

export interface QuestionnaireDraft extends Occasion, Progress {
  ownerId: string;
}

/** By the questionnaire's id, so that the next due's draft replaces an abandoned one. */
const initialState: { drafts: Record<string, QuestionnaireDraft | undefined> } = { drafts: {} };

export const questionnaireDraftsSlice = createSlice({
  name: 'questionnaireDrafts',
  initialState,
  reducers: {
    draftChanged: ({ drafts }, { payload }: PayloadAction<QuestionnaireDraft>) =>
      void (drafts[payload.questionnaire_id] = payload),
    draftSubmitted: ({ drafts }, { payload }: PayloadAction<string>) => void delete drafts[payload],
  },
  extraReducers: (builder) => builder.addCase(patientDataCleared, () => initialState),
});

export const { draftChanged, draftSubmitted } = questionnaireDraftsSlice.actions;
