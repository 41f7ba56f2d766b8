import { createSelector } from '@reduxjs/toolkit';
import type { Answers } from '@telehf/domain/questionnaires/questions';
import { reachesAlert, scoreOf } from '@telehf/domain/questionnaires/scoring';

import { type OpenDue, overlayResponses } from '@/lib/questionnaires/overlay';
import { questionnairesSource } from '@/lib/questionnaires/sources';

import type { RootState } from './reducer';
import { selectCached } from './selectors';
import { enqueue } from './sync';

export const selectResponses = createSelector(
  [
    (state: RootState) => selectCached(state, questionnairesSource),
    (state: RootState) => state.sync.items,
    (state: RootState) => state.device.clockShift,
  ],
  overlayResponses,
);

export function submitResponse(id: string, due: OpenDue, answers: Answers): Promise<void> {
  const { questionnaire_id, version, due_date, questionnaire } = due;
  return enqueue({
    table: 'responses',
    op: 'insert',
    record_id: id,
    payload: { questionnaire_id, version, due_date, answers, title: questionnaire.title },
    looksHigh: reachesAlert(scoreOf(questionnaire.questions, answers), questionnaire.alert_score),
  });
}
