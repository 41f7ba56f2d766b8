import { standingOf } from '@telehf/domain/alerts/ranking';

import type { Tx } from '../db/store';
import type { LockedPatient } from '../patients/access';

/** Call after any change to a patient's alerts. */
export async function refreshStanding({ db }: Tx, patient: LockedPatient): Promise<void> {
  const alerts = await db
    .selectFrom('alerts')
    .select(['status', 'severity', 'created_at'])
    .where('patient_id', '=', patient.id)
    .where('status', 'in', ['open', 'escalated'])
    .execute();
  await db.updateTable('patients').set(standingOf(alerts)).where('id', '=', patient.id).execute();
}
