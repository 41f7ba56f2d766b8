import type { ContactBody } from '@telehf/domain/administration/schemas';

import { lockProfile, nameColumns, updateProfile } from '../accounts/profiles';
import type { Tx } from '../db/store';
import { invalid } from '../http/errors';
import { announceChange, lockPatient } from '../patients/access';

/** Replaces an account's name and, for a patient, the number that staff call about an alert. */
export async function replaceContact(tx: Tx, profileId: string, { display_name, phone }: ContactBody): Promise<void> {
  const name = nameColumns((await lockProfile(tx, profileId)).user_id, display_name);
  const own = await tx.db.selectFrom('patients').select('id').where('profile_id', '=', profileId).executeTakeFirst();
  if (!own && phone) throw invalid('not_a_patient', 'phone: Only a patient’s account has one', 'phone');
  await updateProfile(tx, profileId, name);
  if (!own) return;

  const patient = await lockPatient(tx, own.id);
  const changes = { search_text: name.search_text, phone: phone || null };
  await tx.db.updateTable('patients').set(changes).where('id', '=', patient.id).execute();
  announceChange(tx, patient);
}
