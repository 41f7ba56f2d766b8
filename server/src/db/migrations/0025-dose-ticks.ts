import { type Kysely, sql } from 'kysely';

/** The length of `HH:MM,` in a list of times, of which a reminder has up to eight. */
const STEP = 6;
const LATER_TIMES = [1, 2, 3, 4, 5, 6, 7];
const FIELDS = ['kind', 'title', 'times', 'days', 'start_date', 'end_date'];

interface Reminders {
  reminders: { id: string; edited_at: number | null; edit_device_id: string | null; field_edits: string };
}

/** A day's mark stood for its first dose, and for the others up to the time at which it was made. */
async function nameTickedTimes(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('reminder_marks').renameColumn('until', 'times').execute();
  const lengths = LATER_TIMES.map(
    (index) => `when substr(reminders.times, ${index * STEP + 1}, 5) > reminder_marks.times then ${index * STEP - 1}`,
  );
  await sql`update reminder_marks set times = (
    select substr(reminders.times, 1, case ${sql.raw(lengths.join(' '))} else length(reminders.times) end)
    from reminders where reminders.id = reminder_marks.reminder_id)`.execute(db);
}

/** An edit stood for every field. */
async function dateEachField(db: Kysely<Reminders>): Promise<void> {
  const table = db.schema.alterTable('reminders');
  await table.addColumn('field_edits', 'text', (column) => column.notNull().defaultTo('{}')).execute();
  for (const row of await db.selectFrom('reminders').selectAll().where('edited_at', 'is not', null).execute()) {
    const edit = { madeAt: row.edited_at, deviceId: row.edit_device_id };
    const field_edits = JSON.stringify(Object.fromEntries(FIELDS.map((field) => [field, edit])));
    await db.updateTable('reminders').set({ field_edits }).where('id', '=', row.id).execute();
  }
  await table.dropColumn('edited_at').execute();
  await table.dropColumn('edit_device_id').execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await nameTickedTimes(db);
  await dateEachField(db.withTables<{ reminders: Reminders['reminders'] }>());
}
