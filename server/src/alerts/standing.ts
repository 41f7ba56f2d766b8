import { standingOf } from '@telehf/domain/alerts/ranking';

import type { Tx } from '../db/store';

/** Call after any change to a patient's alerts, with the patient locked. */
export async function refreshStanding({ db }: Tx, patientId: string): Promise<void> {
  const alerts = await db
    .selectFrom('alerts')
    .select(['status', 'severity', 'created_at'])
    .where('patient_id', '=', patientId)
    .where('status', 'in', ['open', 'escalated'])
    .execute();
  await db.updateTable('patients').set(standingOf(alerts)).where('id', '=', patientId).execute();
}
