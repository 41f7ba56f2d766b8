import { randomUUID } from 'node:crypto';

import type { Answers } from '@telehf/domain/questionnaires/questions';
import type { DueReply, Occasion, ResponseBody } from '@telehf/domain/questionnaires/schemas';

import type { TestUser } from './programme';

/** Answers to the shipped weekly check that score nothing. */
export const MILD_ANSWERS = {
  breathlessness: 'never',
  woke_breathless: false,
  pillows: 1,
  swelling: 'none',
  tiredness: 1,
  chest_pain_or_fainting: false,
  missed_medicine: false,
};

export async function duesFor(patient: Pick<TestUser, 'call'>): Promise<DueReply> {
  return (await patient.call<DueReply>('GET', '/questionnaires/due')).body;
}

export function responseTo({ questionnaire_id, version, due_date }: Occasion, answers: Answers = {}): ResponseBody {
  return { id: randomUUID(), questionnaire_id, version, due_date, answers: { ...MILD_ANSWERS, ...answers } };
}
