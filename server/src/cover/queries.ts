import type { Cover } from '@telehf/domain/cover/schemas';
import { id, type Page, type PageQuery } from '@telehf/domain/wire';
import * as z from 'zod';

import { dateAt, type Moment } from '../calendar';
import type { Db } from '../db/store';
import type { CoverRow } from '../db/tables/covers';
import type { Actor } from '../http/actor';
import { readPage } from '../http/paging';

type NamedCover = CoverRow & Record<'absent_name' | 'stand_in_name' | 'author_name', string>;

function selectCovers(db: Db) {
  return db
    .selectFrom('covers')
    .innerJoin('profiles as absent', 'absent.id', 'absent_id')
    .innerJoin('profiles as stand_in', 'stand_in.id', 'stand_in_id')
    .innerJoin('profiles as author', 'author.id', 'created_by')
    .selectAll('covers')
    .select([
      'absent.display_name as absent_name',
      'stand_in.display_name as stand_in_name',
      'author.display_name as author_name',
    ]);
}

function presentCover(row: NamedCover, { now, timeZone }: Moment): Cover {
  return {
    id: row.id,
    absent: { id: row.absent_id, display_name: row.absent_name },
    stand_in: { id: row.stand_in_id, display_name: row.stand_in_name },
    from: dateAt(row.starts_at, timeZone),
    until: dateAt(row.ends_at - 1, timeZone),
    status: row.ends_at <= now ? 'ended' : row.starts_at <= now ? 'running' : 'planned',
    created_by: { id: row.created_by, display_name: row.author_name },
  };
}

export async function describeCover(db: Db, coverId: string, moment: Moment): Promise<Cover> {
  return presentCover(await selectCovers(db).where('covers.id', '=', coverId).executeTakeFirstOrThrow(), moment);
}

export async function listCovers(db: Db, actor: Actor, page: PageQuery, moment: Moment): Promise<Page<Cover>> {
  let covers = selectCovers(db).where('ends_at', '>', moment.now);
  if (actor.role === 'assistant')
    covers = covers.where((row) => row('absent_id', '=', actor.id).or('stand_in_id', '=', actor.id));
  const { items, next } = await readPage(covers, page, [
    ['ends_at', z.int()],
    ['covers.id', id],
  ]);
  return { items: items.map((row) => presentCover(row, moment)), next };
}
