import { searchWords } from '@telehf/domain/patients/search';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import type { Tables } from '../db/tables';

/** Every row matches an empty search, and none matches one that holds nothing but punctuation. */
export function matchesSearch(table: 'patients' | 'profiles', typed = ''): Expression<SqlBool> {
  const where = expressionBuilder<Tables, typeof table>();
  const conditions = searchWords(typed).map((word) => where(`${table}.search_text`, 'like', `%${word}%`));
  return typed && conditions.length === 0 ? where.or([]) : where.and(conditions);
}
