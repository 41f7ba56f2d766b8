import type { NotNull, SelectQueryBuilder } from 'kysely';

import type { Db } from './store';
import type { Tables } from './tables';

type Entries = SelectQueryBuilder<Tables, 'vital_entries', object>;

/** The one place that decides which readings count in a rule, a figure or a trend. */
export function countedEntries(db: Db): Entries {
  return db.selectFrom('vital_entries').where('vital_entries.deleted', '=', 0).where('vital_entries.struck', '=', 0);
}

export interface Weighing {
  patient_id: string;
  measured_at: number;
  weight_tenths: number;
}

/** Those of them that have a weight. */
export function countedWeighings(db: Db): SelectQueryBuilder<Tables, 'vital_entries', Weighing> {
  return countedEntries(db)
    .select(['vital_entries.patient_id', 'vital_entries.measured_at', 'vital_entries.weight_tenths'])
    .where('vital_entries.weight_tenths', 'is not', null)
    .$narrowType<{ weight_tenths: NotNull }>();
}

export function lastWeighing(db: Db, patientId: string): Promise<Weighing | undefined> {
  return countedWeighings(db)
    .where('patient_id', '=', patientId)
    .orderBy('measured_at', 'desc')
    .limit(1)
    .executeTakeFirst();
}
