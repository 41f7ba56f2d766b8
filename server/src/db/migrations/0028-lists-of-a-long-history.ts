import type { Kysely } from 'kysely';

/** Each with its table, its columns, and the column that a row must have to be in it. */
const INDEXES: Record<string, [table: string, columns: string[], onlyWith?: string]> = {
  alerts_by_status: ['alerts', ['status', 'id']],
  alerts_by_patient_and_id: ['alerts', ['patient_id', 'id']],
  closed_tasks: ['tasks', ['closed_at', 'id'], 'closed_at'],
  visits_by_host_and_note: ['televisits', ['assistant_id', 'noted_at', 'status']],
  drafts_by_host: ['televisits', ['assistant_id'], 'draft'],
  // Erasing an account looks for rows that refer to it.
  vital_entries_by_author: ['vital_entries', ['entered_by'], 'entered_by'],
};

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const [name, [table, columns, onlyWith]] of Object.entries(INDEXES)) {
    const index = db.schema.createIndex(name).on(table).columns(columns);
    await (onlyWith ? index.where(onlyWith, 'is not', null) : index).execute();
  }
}
