import type { EnrolmentCorrection } from '@telehf/domain/administration/schemas';

import { changeUserId, lockProfile } from '../accounts/profiles';
import { lockAndAssign } from '../assignment/assign';
import type { Moment } from '../calendar';
import { logFeedRecordsAgain } from '../changes/log';
import type { Tx } from '../db/store';
import type { Actor } from '../http/actor';
import { lockPatient, requirePatient } from '../patients/access';
import { replaceContact } from './contact';
import { checkEnrolment } from './enrolment';

/** Only what differs is checked, so a specialist who has left since stands in no correction's way. */
export async function correctEnrolment(
  tx: Tx,
  actor: Actor,
  patientId: string,
  { display_name, phone, ...enrolment }: EnrolmentCorrection,
  moment: Moment,
): Promise<void> {
  const profile = await lockProfile(tx, (await requirePatient(tx.db, patientId, actor)).profile_id);
  const stored: Record<string, unknown> = { ...(await requirePatient(tx.db, patientId, actor)) };
  const changes: typeof enrolment = Object.fromEntries(
    Object.entries(enrolment).filter(([field, value]) => value !== stored[field]),
  );
  await checkEnrolment(tx, changes, moment);

  const { assistant_id, code } = changes;
  const patient = await (assistant_id
    ? lockAndAssign(tx, actor, patientId, assistant_id)
    : lockPatient(tx, patientId, actor));
  if (code) {
    await changeUserId(tx, profile.id, code, 'code');
    await logFeedRecordsAgain(tx.db, patient.id);
  }
  if (Object.keys(changes).length > 0)
    await tx.db.updateTable('patients').set(changes).where('id', '=', patient.id).execute();

  // Where the code stood in for a name, the new code does.
  const name = profile.display_name === profile.user_id ? null : profile.display_name;
  await replaceContact(tx, profile.id, {
    display_name: display_name === undefined ? name : display_name,
    phone: phone === undefined ? patient.phone : phone,
  });
}
