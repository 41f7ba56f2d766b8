import {
  choiceQuestion,
  contentKey,
  numberQuestion,
  scaleQuestion,
  yesNoQuestion,
} from '@telehf/domain/questionnaires/questions';
import { schedule, version } from '@telehf/domain/questionnaires/schemas';
import { highestScore } from '@telehf/domain/questionnaires/scoring';
import * as z from 'zod';

import { uniqueBy, wording } from '../content/fields';
import { type ContentFile, readContentFile } from '../content/read-file';

/** Each step is a button on one page. */
const MAX_SCALE_STEPS = 11;

const text = wording(500);
const label = wording(200);
const options = z.array(z.strictObject({ value: contentKey, text: label }));

const writtenQuestion = z.discriminatedUnion('type', [
  z.strictObject({ ...choiceQuestion.shape, text, options: options.min(2).max(12).superRefine(uniqueBy('value')) }),
  z.strictObject({ ...yesNoQuestion.shape, text }),
  z.strictObject({ ...numberQuestion.shape, text }),
  z.strictObject({ ...scaleQuestion.shape, text, min_label: label, max_label: label }),
]);
export type WrittenQuestion = z.infer<typeof writtenQuestion>;

/** A misspelt answer in `score_map` would silently score nothing, and so miss an alert. */
function checkQuestion(question: WrittenQuestion, context: z.RefinementCtx): void {
  const refuse = (path: string[], message: string): void => context.addIssue({ code: 'custom', path, message });
  const scored = Object.keys(question.score_map ?? {});

  if (question.type === 'number' || question.type === 'scale') {
    const { type, min, max } = question;
    if (max <= min) refuse(['max'], 'Must be above min');
    if (type === 'scale' && max - min >= MAX_SCALE_STEPS)
      refuse(['max'], `A scale has at most ${MAX_SCALE_STEPS} steps`);
    for (const from of scored) {
      const isInRange = from !== '' && Number(from) >= min && Number(from) <= max;
      if (!isInRange) refuse(['score_map', from], `Must be a number from ${min} to ${max}`);
    }
  } else if (question.score_map) {
    const possible = question.type === 'yes_no' ? ['yes', 'no'] : question.options.map((option) => option.value);
    for (const answer of new Set([...scored, ...possible])) {
      if (!possible.includes(answer)) refuse(['score_map', answer], `Is not one of ${possible.join(', ')}`);
      if (!scored.includes(answer)) refuse(['score_map'], `Has no points for "${answer}"`);
    }
  }
}

const writtenQuestionnaire = z
  .strictObject({
    key: contentKey,
    version,
    active: z.boolean().default(true),
    schedule,
    alert_score: z.union([z.int().min(1), z.literal('never')], 'Must be a whole number from 1, or "never"'),
    title: label,
    note: text.optional(),
    questions: z.array(writtenQuestion.superRefine(checkQuestion)).min(1).max(50).superRefine(uniqueBy('key')),
  })
  .superRefine(({ alert_score, questions }, context) => {
    const highest = highestScore(questions);
    if (alert_score === 'never' || alert_score <= highest) return;
    context.addIssue({ code: 'custom', path: ['alert_score'], message: `No answers score more than ${highest}` });
  });

/** What a version fixes for good. */
export type Definition = Omit<z.infer<typeof writtenQuestionnaire>, 'active'>;

const questionnairesFile = z.strictObject({
  questionnaires: z.array(writtenQuestionnaire).max(20).superRefine(uniqueBy('key')),
});
export type QuestionnairesFile = ContentFile<z.infer<typeof questionnairesFile>>;

export function readQuestionnaires(folder: string): QuestionnairesFile {
  return readContentFile(folder, 'questionnaires.yaml', questionnairesFile);
}
