import type { Person } from '@telehf/domain/patients/people';

import type { Db } from '../db/store';

/** Names the profiles that some rows refer to, in one query. */
export async function loadPeople(db: Db, profileIds: (string | null)[]): Promise<(profileId: string) => Person> {
  const ids = [...new Set(profileIds)].filter((id) => id !== null);
  const rows =
    ids.length > 0
      ? await db.selectFrom('profiles').select(['id', 'display_name']).where('id', 'in', ids).execute()
      : [];
  const people = new Map(rows.map((row) => [row.id, row]));
  return (id) => people.get(id) ?? { id, display_name: '' };
}
