import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.dropTable('patient_search').execute();
  await schema.dropIndex('patients_ranked').execute();
  // With the text in it, a search reads this index alone until it finds a match.
  await schema
    .createIndex('patients_ranked')
    .on('patients')
    .columns(['rank', 'waiting_since', 'code', 'search_text'])
    .execute();

  await schema.alterTable('unannounced_commits').renameTo('health_probes').execute();
  await schema.alterTable('visit_seats').renameTo('call_participants').execute();
  await schema.alterTable('call_participants').renameColumn('stay_id', 'join_id').execute();
  await schema.alterTable('reminders').renameColumn('edited_on', 'edit_device_id').execute();
}
