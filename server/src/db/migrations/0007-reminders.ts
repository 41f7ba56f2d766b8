import type { Kysely } from 'kysely';

import { key, refersTo, required } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('reminders')
    .addColumn('id', 'text', key)
    .addColumn('patient_id', 'text', refersTo('patients'))
    .addColumn('created_by', 'text', refersTo('profiles'))
    .addColumn('from_staff', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('times', 'text', required)
    .addColumn('days', 'text', required)
    .addColumn('start_date', 'text', required)
    .addColumn('end_date', 'text')
    .addColumn('deleted', 'integer', required)
    .addColumn('edited_at', 'bigint')
    .addColumn('edited_on', 'text')
    .execute();
  await db.schema.createIndex('reminders_by_patient').on('reminders').columns(['patient_id', 'deleted']).execute();

  await db.schema
    .createTable('reminder_marks')
    .addColumn('reminder_id', 'text', refersTo('reminders'))
    .addColumn('date', 'text', required)
    .addColumn('until', 'text', required)
    .addPrimaryKeyConstraint('reminder_marks_key', ['reminder_id', 'date'])
    .execute();

  await db.schema
    .createTable('reminder_changes')
    .addColumn('reminder_id', 'text', refersTo('reminders'))
    .addColumn('change_id', 'text', required)
    .addPrimaryKeyConstraint('reminder_changes_key', ['reminder_id', 'change_id'])
    .execute();
}
