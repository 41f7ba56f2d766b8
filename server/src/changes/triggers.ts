import { sql } from 'kysely';

import type { Db, Store } from '../db/store';
import type { Tables } from '../db/tables';

type TableWith<Columns> = { [Name in keyof Tables]: Tables[Name] extends Columns ? Name : never }[keyof Tables];

/** A table whose rows each belong to one patient. */
export type RecordTable = 'patients' | TableWith<{ id: string; patient_id: string }>;

/** A table whose rows are parts of another's records, with the column that names the record. */
export type PartTable = {
  [Name in keyof Tables]: { table: Name; recordId: keyof Tables[Name] & string };
}[keyof Tables];

export interface WatchedTable {
  table: RecordTable;
  /** An update counts only if it changes one of these. Whoever follows one table has to name the same. */
  columns?: readonly string[];
  parts?: readonly PartTable[];
}

interface Trigger {
  name: string;
  event: string;
  table: string;
  statements: string;
}

const ROW_BY_EVENT = { insert: 'new', update: 'new', delete: 'old' };
const INSERT_CHANGE = 'insert into record_changes (patient_id, record_table, record_id, is_replaceable)';

function triggersOn({ table: records, columns = [] }: WatchedTable, part?: PartTable): Trigger[] {
  const table = part?.table ?? records;
  const patientId = records === 'patients' ? 'id' : 'patient_id';
  const hasChanged = columns.map((column) => `new.${column} is distinct from old.${column}`).join(' or ');
  return Object.entries(ROW_BY_EVENT).map(([event, row]) => {
    const recordId = `${row}.${part?.recordId ?? 'id'}`;
    const counts = (event === 'update' && !part && hasChanged) || 'true';
    const isReplaceable = part !== undefined || event !== 'insert';
    const change = `'${records}', ${recordId}, ${Number(isReplaceable)}`;
    const add = part
      ? `${INSERT_CHANGE} select ${patientId}, ${change} from ${records} where id = ${recordId};`
      : `${INSERT_CHANGE} select ${row}.${patientId}, ${change} where ${counts};`;
    const dropLast = `delete from record_changes
      where (${counts}) and record_id = ${recordId} and record_table = '${records}' and is_replaceable = 1;`;
    return { name: `log_${event}_on_${table}`, event, table, statements: isReplaceable ? dropLast + add : add };
  });
}

const CREATE_TRIGGER: Record<Store['dialect'], (db: Db, trigger: Trigger) => Promise<unknown>> = {
  // Temporary, so that none stands in the way of a migration that rebuilds a table. One server has the file to itself.
  sqlite: (db, { name, event, table, statements }) =>
    sql.raw(`create temp trigger if not exists ${name} after ${event} on ${table} begin ${statements} end`).execute(db),

  // Replacing a trigger would lock its table against the servers that are running. Replacing its function does not.
  postgres: (db, { name, event, table, statements }) =>
    sql
      .raw(
        `create or replace function ${name}() returns trigger language plpgsql as $$ begin ${statements} return null; end $$;
        do $$ begin
          if not exists (select from pg_trigger where tgrelid = '${table}'::regclass and tgname = '${name}') then
            create trigger ${name} after ${event} on ${table} for each row execute function ${name}();
          end if;
        end $$`,
      )
      .execute(db),
};

/** The database itself logs each write to these tables, so no code can forget to, and none waits for a round trip. */
export async function createTriggers(
  { db, dialect }: Pick<Store, 'db' | 'dialect'>,
  watched: readonly WatchedTable[],
): Promise<void> {
  const triggers = watched.flatMap((records) =>
    [undefined, ...(records.parts ?? [])].flatMap((part) => triggersOn(records, part)),
  );
  for (const trigger of new Map(triggers.map((each) => [each.name, each])).values())
    await CREATE_TRIGGER[dialect](db, trigger);
}
