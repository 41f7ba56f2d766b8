import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';
import * as z from 'zod';

import type { Tx } from '../db/store';
import { wording } from './fields';
import { type ContentFile, readContentFile } from './read-file';

const disclaimerContent = z.strictObject({
  version: z.int32().min(1),
  text: wording(20_000),
});
export type DisclaimerContent = z.infer<typeof disclaimerContent>;

export function readDisclaimer(folder: string): ContentFile<DisclaimerContent> {
  return readContentFile(folder, 'disclaimer.yaml', disclaimerContent);
}

/** Keeps each version's text, so that an accepted version always means the words that were shown. */
export async function publishDisclaimer({ db, locksRows }: Tx, file: ContentFile<DisclaimerContent>): Promise<void> {
  // Servers that start together take turns.
  if (locksRows) await sql`lock table disclaimer_editions in exclusive mode`.execute(db);
  const { version, text } = file.content;
  const stored = await db
    .selectFrom('disclaimer_editions')
    .selectAll()
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  // A database from before the texts were kept knows only which versions people accepted.
  const { version: highest } =
    stored ??
    (await db
      .selectFrom('profiles')
      .select(({ fn, lit }) => fn.coalesce(fn.max('disclaimer_version'), lit(0)).as('version'))
      .executeTakeFirstOrThrow());

  const fault = (cause: string): Error => file.faultAt(['version'], `${cause}. Raise the version to ${highest + 1}`);
  if (version < highest) throw fault(`The disclaimer is already at version ${highest}`);
  if (version !== stored?.version) {
    await db
      .insertInto('disclaimer_editions')
      .values({ version, text: JSON.stringify(text) })
      .execute();
  } else if (!isDeepStrictEqual(JSON.parse(stored.text), text)) {
    throw fault('The text has changed, but its version has not');
  }
}
