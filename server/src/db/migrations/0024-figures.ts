import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // With the two flags in it, days with a reading are counted from the index alone.
  await db.schema.dropIndex('vital_entries_by_patient').execute();
  await db.schema
    .createIndex('vital_entries_by_patient')
    .on('vital_entries')
    .columns(['patient_id', 'measured_at', 'deleted', 'struck'])
    .execute();
  await db.schema.createIndex('alerts_by_creation').on('alerts').column('created_at').execute();
}
