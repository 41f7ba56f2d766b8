import { searchWords } from '@telehf/domain/patients/search';
import { type Expression, expressionBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';

import type { Db, Tx } from '../db/store';
import type { Tables } from '../db/tables';
import type { PatientRow } from '../db/tables/patients';

const TERM_BYTES = 10;
/** A word that more patients share is found sooner by walking the ranking until the page is full. */
const MOST_CANDIDATES = 1000;
const WORDS_LOOKED_UP = 4;

type Candidates = SelectQueryBuilder<Tables, 'patient_search', { patient_id: string }>;

/** Every row matches an empty search, and none matches one that holds nothing but punctuation. */
export function matchesSearch(table: 'patients' | 'profiles', typed = ''): Expression<SqlBool> {
  const where = expressionBuilder<Tables, typeof table>();
  const conditions = searchWords(typed).map((word) => where(`${table}.search_text`, 'like', `%${word}%`));
  return typed && conditions.length === 0 ? where.or([]) : where.and(conditions);
}

/** In hexadecimal, terms that start alike are neighbours in the index whatever the database's collation. */
function toTerm(text: string): string {
  return Buffer.from(text).toString('hex', 0, TERM_BYTES);
}

/** Every ending of every word, so that any part of a word is the start of a term. */
function termsOf(searchText: string): string[] {
  const endings = searchText
    .split(' ')
    .flatMap((word) => [...word].map((_, start, letters) => letters.slice(start).join('')));
  return [...new Set(endings.map(toTerm))];
}

export async function indexForSearch({ db }: Tx, patient_id: string, searchText: string): Promise<void> {
  const rows = termsOf(searchText).map((term) => ({ term, patient_id }));
  if (rows.length > 0) await db.insertInto('patient_search').values(rows).execute();
}

export async function removeFromSearch({ db }: Tx, { id, search_text }: PatientRow): Promise<void> {
  const terms = termsOf(search_text);
  if (terms.length > 0)
    await db.deleteFrom('patient_search').where('term', 'in', terms).where('patient_id', '=', id).execute();
}

function containing(db: Db, word: string): Candidates {
  const term = toTerm(word);
  return db.selectFrom('patient_search').select('patient_id').where('term', '>=', term).where('term', '<', `${term}g`);
}

/** The few patients who can match all the words, or undefined if each word is common. */
export async function findCandidates(db: Db, typed = ''): Promise<Candidates | undefined> {
  const longest = searchWords(typed)
    .sort((a, b) => b.length - a.length)
    .slice(0, WORDS_LOOKED_UP);
  for (const word of longest) {
    const candidates = containing(db, word);
    const oneTooMany = await candidates.orderBy('term').limit(1).offset(MOST_CANDIDATES).executeTakeFirst();
    if (!oneTooMany) return candidates.distinct();
  }
  return undefined;
}
