import type { Db } from '../db/store';

/** For a member of staff, the ids of the absent assistants whose patients they have at `now`, sorted. */
export async function readRunningCovers(db: Db, now: number): Promise<(standInId: string) => string[]> {
  const covers = await db
    .selectFrom('covers')
    .select(['absent_id', 'stand_in_id'])
    .where('ends_at', '>', now)
    .where('starts_at', '<=', now)
    .execute();
  return (standInId) => covers.flatMap((cover) => (cover.stand_in_id === standInId ? cover.absent_id : [])).sort();
}
