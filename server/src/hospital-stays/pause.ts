import type { SelectQueryBuilder } from 'kysely';

import { dateAt } from '../calendar';
import type { Db, Tx } from '../db/store';
import type { Tables } from '../db/tables';
import type { HospitalStayRow } from '../db/tables/hospital-stays';
import { announceChange, type LockedPatient } from '../patients/access';
import { keptStays } from './queries';

type Stays = SelectQueryBuilder<Tables, 'hospital_stays', HospitalStayRow>;

/** Without a discharge date, a stay lasts to its expected end or to a reading at home, whichever is first. */
export function staysDuring(db: Db, firstDay: string, lastDay: string): Stays {
  return keptStays(db)
    .where('admitted_on', '<=', lastDay)
    .where(({ fn }) => fn.coalesce('discharged_on', 'expected_until'), '>=', firstDay)
    .where(({ fn }) => fn.coalesce('discharged_on', 'home_reading_on', 'expected_until'), '>=', firstDay);
}

/** The stays that neither a discharge nor a reading has ended. */
export function unendedStays(db: Db): Stays {
  return keptStays(db).where('discharged_on', 'is', null).where('home_reading_on', 'is', null);
}

/** A reading from before the admission, delivered late, ends nothing. */
export async function endPauseByReading(
  tx: Tx,
  patient: LockedPatient,
  measuredAt: number,
  timeZone: string,
): Promise<void> {
  const ended = unendedStays(tx.db).where('patient_id', '=', patient.id).where('home_readings_from', '<=', measuredAt);
  const { numUpdatedRows } = await tx.db
    .updateTable('hospital_stays')
    .set((row) => ({ home_reading_on: dateAt(measuredAt, timeZone), revision: row('revision', '+', 1) }))
    .where('id', 'in', ended.clearSelect().select('id'))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) announceChange(tx, patient);
}
