import type { QuestionnaireResponse, QuestionnaireResponseItemAnswer } from '@medplum/fhirtypes';
import { type Answer, answers, type Question } from '@telehf/domain/questionnaires/questions';
import type { Questionnaire } from '@telehf/domain/questionnaires/schemas';
import { toInstant } from '@telehf/domain/time';

import type { ResponseRow } from '../db/tables/questionnaires';

/** No question's key can begin so. */
const SCORE_LINK_ID = '_score';

function answerTo(question: Question, given: Answer): QuestionnaireResponseItemAnswer {
  if (typeof given === 'boolean') return { valueBoolean: given };
  if (typeof given === 'number')
    return question.type === 'number' && question.decimals ? { valueDecimal: given } : { valueInteger: given };
  const options = question.type === 'single_choice' ? question.options : [];
  return { valueCoding: { code: given, display: options.find(({ value }) => value === given)?.text } };
}

export function toQuestionnaireResponse(row: ResponseRow, { questions }: Questionnaire): QuestionnaireResponse {
  const given = answers.parse(JSON.parse(row.answers));
  const patient = { reference: `Patient/${row.patient_id}` };
  const answered = questions.flatMap((question) => {
    const answer = given[question.key];
    return answer === undefined
      ? []
      : { linkId: question.key, text: question.text, answer: [answerTo(question, answer)] };
  });
  return {
    resourceType: 'QuestionnaireResponse',
    id: row.id,
    questionnaire: `urn:uuid:${row.questionnaire_id}|${row.version}`,
    status: 'completed',
    subject: patient,
    author: patient,
    authored: toInstant(row.submitted_at),
    item: [...answered, { linkId: SCORE_LINK_ID, text: 'Score', answer: [{ valueInteger: row.score }] }],
  };
}
