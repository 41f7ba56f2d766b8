import type { Kysely } from 'kysely';

import { key, required } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('call_tests')
    .addColumn('patient_id', 'text', (column) => key(column).references('patients.id'))
    .addColumn('tested_at', 'bigint', required)
    .addColumn('microphone', 'integer', required)
    .addColumn('speaker', 'integer', required)
    .addColumn('camera', 'integer', required)
    .addColumn('relay', 'text', required)
    .execute();
}
