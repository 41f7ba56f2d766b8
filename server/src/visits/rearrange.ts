import { DAY } from '@telehf/domain/time';
import type { MoveBody } from '@telehf/domain/visits/schemas';

import { lockProfile } from '../accounts/profiles';
import type { Moment } from '../calendar';
import type { Tx } from '../db/store';
import type { VisitRow } from '../db/tables/visits';
import type { Actor } from '../http/actor';
import { announceChange } from '../patients/access';
import { endVisit, type LockedVisit, lockVisit, requireVisit, saveVisit, statusAfter, tellParties } from './change';
import { openVisitsOf, refuseBadStart, refuseOverlap, weeksLater } from './diary';

/** The visit, and with `following` the later scheduled ones of its series. */
async function chosenVisits({ db }: Tx, first: VisitRow, following = false): Promise<VisitRow[]> {
  if (!following || !first.series_id) return [first];
  const later = (await openVisitsOf(db, first.patient_id)).filter(
    ({ series_id, status, starts_at }) =>
      series_id === first.series_id && status === 'scheduled' && starts_at > first.starts_at,
  );
  return [first, ...later];
}

export async function cancelVisits(
  tx: Tx,
  locked: LockedVisit,
  following: boolean | undefined,
  now: number,
): Promise<void> {
  for (const visit of await chosenVisits(tx, locked.visit, following))
    await endVisit(tx, { ...locked, visit }, { type: 'cancel' }, now, { changed_at: now });
}

/** Moves all or none. Each later visit keeps its distance in weeks, and takes the new weekday and time. */
export async function moveVisits(
  tx: Tx,
  actor: Actor,
  id: string,
  body: MoveBody,
  { now, timeZone }: Moment,
): Promise<void> {
  await lockProfile(tx, (await requireVisit(tx.db, id, actor)).assistant_id);
  const { visit: first, patient } = await lockVisit(tx, id, actor);
  statusAfter(first, { type: 'move' }, now);
  const firstStart = Date.parse(body.starts_at);
  refuseBadStart(firstStart, now);

  const moved: [VisitRow, number][] = [];
  for (const visit of await chosenVisits(tx, first, body.following)) {
    const week = Math.round((visit.starts_at - first.starts_at) / (7 * DAY));
    const starts_at = weeksLater(firstStart, week, timeZone);
    const { duration_min = visit.duration_min } = body;
    if (starts_at === visit.starts_at && duration_min === visit.duration_min) continue;
    const news = starts_at !== visit.starts_at && { moved_from: visit.starts_at, changed_at: now };
    moved.push([await saveVisit(tx, visit, { starts_at, duration_min, ...news }), week]);
  }
  // Only now, since a visit may take the slot that another of the series has left.
  for (const [visit, week] of moved) {
    await refuseOverlap(tx.db, visit, week);
    tellParties(tx, { patient, visit });
  }
  announceChange(tx, patient);
}
