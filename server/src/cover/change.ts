import { randomUUID } from 'node:crypto';

import { LONGEST_COVER_DAYS, type NewCoverBody } from '@telehf/domain/cover/schemas';

import { lockProfile, requireActiveStaff } from '../accounts/profiles';
import { notePatients } from '../audit/trail';
import { addDays, dateAt, type Moment, startOfDate } from '../calendar';
import type { Tx } from '../db/store';
import type { CoverRow } from '../db/tables/covers';
import type { Actor } from '../http/actor';
import { conflict, invalid, notFound } from '../http/errors';

type Period = Pick<CoverRow, 'starts_at' | 'ends_at'>;
type People = Pick<CoverRow, 'absent_id' | 'stand_in_id'>;

function periodOf({ from, until }: NewCoverBody, { now, timeZone }: Moment): Period {
  const today = dateAt(now, timeZone);
  const firstDay = from && from > today ? from : today;
  if (until < today) throw invalid('cover_in_past', 'until: Must not be in the past', 'until');
  if (until > addDays(today, LONGEST_COVER_DAYS))
    throw invalid('cover_too_far', `until: At most ${LONGEST_COVER_DAYS} days ahead`, 'until');
  return {
    starts_at: Math.max(now, startOfDate(firstDay, timeZone)),
    ends_at: startOfDate(addDays(until, 1), timeZone),
  };
}

/** Cover is not passed on, so a chain of stand-ins would leave someone's patients with nobody. */
async function refuseClashes({ db }: Tx, { absent_id, stand_in_id }: People, period: Period): Promise<void> {
  const others = await db
    .selectFrom('covers')
    .select(['absent_id', 'stand_in_id'])
    .where('ends_at', '>', period.starts_at)
    .where('starts_at', '<', period.ends_at)
    .where('ended_by', 'is', null)
    .execute();
  if (others.some((other) => other.absent_id === absent_id))
    throw invalid('cover_overlaps', 'absent_id: Already has a stand-in on some of these days', 'absent_id');
  if (others.some((other) => other.absent_id === stand_in_id))
    throw invalid('stand_in_absent', 'stand_in_id: Is absent on some of these days', 'stand_in_id');
  if (others.some((other) => other.stand_in_id === absent_id)) {
    const message = 'absent_id: Stands in for someone on some of these days. End that cover first';
    throw invalid('absent_stands_in', message, 'absent_id');
  }
}

/** Puts the change into the audit trail of each patient whom it opens or closes, and has the stand-in's apps reload. */
async function announceCover(tx: Tx, actor: Actor, { absent_id, stand_in_id }: People): Promise<void> {
  const patients = await tx.db.selectFrom('patients').select('id').where('assistant_id', '=', absent_id).execute();
  notePatients(
    actor,
    patients.map(({ id }) => id),
  );
  tx.announce({ kind: 'access_changed', profile: stand_in_id });
}

/** Returns the cover's id. */
export async function arrangeCover(tx: Tx, actor: Actor, body: NewCoverBody, moment: Moment): Promise<string> {
  const { id = randomUUID(), absent_id, stand_in_id } = body;
  const people = { absent_id, stand_in_id };
  // In one order, and before anything is checked, so that two specialists' plans for the same people take turns.
  const profiles = await tx.db
    .selectFrom('profiles')
    .select('id')
    .where('id', 'in', Object.values(people))
    .orderBy('id')
    .execute();
  for (const profile of profiles) await lockProfile(tx, profile.id);
  for (const [field, profileId] of Object.entries(people)) await requireActiveStaff(tx, profileId, 'assistant', field);

  const period = periodOf(body, moment);
  const earlier = await tx.db.selectFrom('covers').selectAll().where('id', '=', id).executeTakeFirst();
  if (earlier) {
    const isRepeat =
      earlier.absent_id === absent_id && earlier.stand_in_id === stand_in_id && earlier.ends_at === period.ends_at;
    if (!isRepeat) throw conflict('cover_differs', 'This cover has already been saved, with other details');
    return id;
  }

  await refuseClashes(tx, people, period);
  await tx.db
    .insertInto('covers')
    .values({ id, ...people, ...period, created_by: actor.id, created_at: moment.now })
    .execute();
  await announceCover(tx, actor, people);
  return id;
}

/** Ending one that is over changes nothing. */
export async function endCover(tx: Tx, actor: Actor, id: string, now: number): Promise<void> {
  const cover = await tx.db
    .selectFrom('covers')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('cover'));
  if (cover.ends_at <= now) return;
  await tx.db.updateTable('covers').set({ ends_at: now, ended_by: actor.id }).where('id', '=', id).execute();
  await announceCover(tx, actor, cover);
}
