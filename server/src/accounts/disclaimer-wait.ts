import { isStaff } from '@telehf/domain/accounts/roles';
import { SESSION_LIFETIME } from '@telehf/domain/accounts/session';
import { HOUR } from '@telehf/domain/time';

import type { Db } from '../db/store';
import type { Session } from './sessions';

/** From a visit's start, so that a note that is never written does not put the disclaimer off for good. */
const WAIT_FOR_VISIT = 3 * HOUR;
/** From the server's start, which is what publishes a disclaimer. */
const WAIT_FOR_FORMS = HOUR;

/** A patient's visit lasts while it is live, and its host's until the note is saved. */
export async function isInVisit(db: Db, { id, patient_id }: Session, now: number): Promise<boolean> {
  const recent = db
    .selectFrom('televisits')
    .select('id')
    .where('starts_at', '>', now - WAIT_FOR_VISIT)
    .where('noted_at', 'is', null)
    .limit(1);
  const joined = patient_id
    ? recent
        .where('patient_id', '=', patient_id)
        .where('patient_joined_at', 'is not', null)
        .where('status', '=', 'live')
    : recent.where('assistant_id', '=', id).where('assistant_joined_at', 'is not', null);
  return (await joined.executeTakeFirst()) !== undefined;
}

/** Whether a form from before the server's start may still be open. A patient's forms go through the queue. */
export function mayHaveOpenForm({ role, expires_at }: Session, startedAt: number, now: number): boolean {
  return isStaff(role) && expires_at - SESSION_LIFETIME < startedAt && now < startedAt + WAIT_FOR_FORMS;
}
