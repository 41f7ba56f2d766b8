import type { Language } from '@telehf/domain/accounts/session';
import type { Question } from '@telehf/domain/questionnaires/questions';
import { isVersionFor, type Occasion, type Questionnaire } from '@telehf/domain/questionnaires/schemas';

import type { Db } from '../db/store';
import type { EditionRow } from '../db/tables/questionnaires';
import type { Definition, WrittenQuestion } from './content';

export interface Edition extends Omit<EditionRow, 'definition'> {
  definition: Definition;
}

/** Oldest first. They are read for each request, because another server may have published since this one started. */
export async function loadEditions(db: Db): Promise<Edition[]> {
  const rows = await db.selectFrom('questionnaire_editions').selectAll().orderBy('position').execute();
  return rows.map((row) => ({ ...row, definition: JSON.parse(row.definition) as Definition }));
}

function presentQuestion(question: WrittenQuestion, language: Language): Question {
  const text = question.text[language];
  if (question.type === 'single_choice') {
    return {
      ...question,
      text,
      options: question.options.map((option) => ({ ...option, text: option.text[language] })),
    };
  }
  if (question.type === 'scale') {
    return { ...question, text, min_label: question.min_label[language], max_label: question.max_label[language] };
  }
  return { ...question, text };
}

function presentEdition({ questionnaire_id, definition }: Edition, language: Language): Questionnaire {
  const { version, schedule, alert_score, title, note, questions } = definition;
  return {
    id: questionnaire_id,
    version,
    schedule,
    alert_score: alert_score === 'never' ? null : alert_score,
    title: title[language],
    note: note?.[language] ?? null,
    questions: questions.map((question) => presentQuestion(question, language)),
  };
}

/** The versions that these occasions name, each once. */
export function versionsFor(
  occasions: readonly Omit<Occasion, 'due_date'>[],
  editions: Edition[],
  language: Language,
): Questionnaire[] {
  const named = occasions.flatMap(
    (occasion) => editions.find(({ questionnaire_id: id, version }) => isVersionFor(occasion, { id, version })) ?? [],
  );
  return [...new Set(named)].map((edition) => presentEdition(edition, language));
}
