import { createSelector } from '@reduxjs/toolkit';
import type { Answers } from '@telehf/domain/questionnaires/questions';
import { isSameDue, type Occasion } from '@telehf/domain/questionnaires/schemas';
import { reachesAlert, scoreOf } from '@telehf/domain/questionnaires/scoring';

import { type OpenDue, overlayResponses } from '@/lib/questionnaires/overlay';
import { questionnairesSource } from '@/lib/questionnaires/sources';

import { store } from '.';
import { currentPatientProfileId } from './queue';
import type { RootState } from './reducer';
import { selectAccount, selectCached } from './selectors';
import { draftChanged, draftSubmitted, type Progress } from './slices/questionnaire-drafts';
import { enqueue } from './sync';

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

export function keepProgress({ questionnaire_id, version, due_date }: Occasion, { page, given }: Progress): void {
  const ownerId = currentPatientProfileId();
  if (ownerId) store.dispatch(draftChanged({ ownerId, questionnaire_id, version, due_date, page, given }));
}

export async function submitResponse(id: string, due: OpenDue, answers: Answers): Promise<void> {
  const { questionnaire_id, version, due_date, questionnaire } = due;
  await enqueue({
    table: 'responses',
    op: 'insert',
    record_id: id,
    payload: { questionnaire_id, version, due_date, answers, title: questionnaire.title },
    looksHigh: reachesAlert(scoreOf(questionnaire.questions, answers), questionnaire.alert_score),
  });
  store.dispatch(draftSubmitted(questionnaire_id));
}
