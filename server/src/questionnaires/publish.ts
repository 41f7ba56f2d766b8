import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';
import { v5 as idFromName } from 'uuid';

import { flag } from '../db/columns';
import type { Tx } from '../db/store';
import type { Definition, QuestionnairesFile } from './content';
import { loadEditions } from './editions';

const ID_NAMESPACE = '6f1c0f0e-8a57-4b0b-9d55-3c1f6f2f7a41';
const FROM_THE_START = '0001-01-01';

function versionFault(written: Definition, stored: Definition): string | undefined {
  if (written.version > stored.version || isDeepStrictEqual(written, stored)) return undefined;
  const cause =
    written.version < stored.version
      ? `is already at version ${stored.version}`
      : 'has changed, but its version has not';
  return `"${written.key}" ${cause}. Raise the version to ${stored.version + 1}`;
}

/** Stores what the content file changes, to apply from `tomorrow`. A questionnaire that it no longer lists is withdrawn. */
export async function publishQuestionnaires(
  { db, locksRows }: Tx,
  file: QuestionnairesFile,
  tomorrow: string,
): Promise<void> {
  // Servers that start together take turns.
  if (locksRows) await sql`lock table questionnaire_editions in exclusive mode`.execute(db);
  const latest = new Map((await loadEditions(db)).map((edition) => [edition.definition.key, edition]));
  const hasPatients = await db.selectFrom('patients').select('id').limit(1).executeTakeFirst();

  async function publish(definition: Definition, isActive: boolean): Promise<void> {
    const stored = latest.get(definition.key);
    if (stored?.version === definition.version && stored.active === flag(isActive)) return;
    await db
      .insertInto('questionnaire_editions')
      .values({
        questionnaire_id: idFromName(definition.key, ID_NAMESPACE),
        position: (stored?.position ?? 0) + 1,
        version: definition.version,
        active: flag(isActive),
        applies_from: hasPatients ? tomorrow : FROM_THE_START,
        definition: JSON.stringify(definition),
      })
      .execute();
  }

  const { questionnaires } = file.content;
  for (const [index, { active, ...definition }] of questionnaires.entries()) {
    const stored = latest.get(definition.key);
    const fault = stored && versionFault(definition, stored.definition);
    if (fault) throw file.faultAt(['questionnaires', index, 'version'], fault);
    await publish(definition, active);
  }
  for (const [key, { definition }] of latest) {
    if (!questionnaires.some((listed) => listed.key === key)) await publish(definition, false);
  }
}
