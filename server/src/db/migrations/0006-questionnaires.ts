import type { Kysely } from 'kysely';

import { key, refersTo, required } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('questionnaire_editions')
    .addColumn('questionnaire_id', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('version', 'integer', required)
    .addColumn('active', 'integer', required)
    .addColumn('applies_from', 'text', required)
    .addColumn('definition', 'text', required)
    .addPrimaryKeyConstraint('questionnaire_editions_key', ['questionnaire_id', 'position'])
    .execute();

  await db.schema
    .createTable('questionnaire_responses')
    .addColumn('id', 'text', key)
    .addColumn('patient_id', 'text', refersTo('patients'))
    .addColumn('questionnaire_id', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('due_date', 'text', required)
    .addColumn('answers', 'text', required)
    .addColumn('score', 'integer', required)
    .addColumn('high_alert', 'integer', required)
    .addColumn('late', 'integer', required)
    .addColumn('submitted_at', 'bigint', required)
    .addColumn('synced_at', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('questionnaire_responses_by_patient')
    .on('questionnaire_responses')
    .columns(['patient_id', 'due_date'])
    .execute();
}
