import DataLoader from 'dataloader';
import { type AliasedRawBuilder, type Compilable, type CompiledQuery, sql } from 'kysely';

import type { Db } from './store';

const MOST_PER_STATEMENT = 32;

type Value = string | number | null;
export type ColumnTypes<Values> = {
  [Name in keyof Values]: NonNullable<Values[Name]> extends string ? 'text' : 'bigint';
};

interface Numbered {
  caller: number;
}

/** A table with a row for each set of values that a caller gave. */
export type Asked<Values> = AliasedRawBuilder<Values & Numbered, 'asked'>;

class Placeholder {
  constructor(
    readonly row: number,
    readonly column: string,
  ) {}
}

const statementNames = new Map<string, string>();

/** The name under which a database may keep a shared query's plan. Other statements are too many to keep. */
export function sharedStatementName(statement: string): string | undefined {
  return statementNames.get(statement);
}

/** Rows that nobody filled are left out, so a few sizes serve any number of callers. */
function askedTable<Values>(types: ColumnTypes<Values>, size: number): Asked<Values> {
  const columns = Object.entries({ caller: 'integer', ...types });
  const cells = (row: number) =>
    columns.map(([name, type]) => sql`cast(${new Placeholder(row, name)} as ${sql.raw(type)})`);
  const rows = Array.from({ length: size }, (_, row) => sql`(${sql.join(cells(row))})`);
  const names = columns.map(([name], index) => sql`${sql.id(`column${index + 1}`)} as ${sql.id(name)}`);
  return sql<
    Values & Numbered
  >`(select ${sql.join(names)} from (values ${sql.join(rows)}) as given where column1 is not null)`.as('asked');
}

/**
 * For the queries that every reading passes. Whoever calls one at the same moment, on the same `db`, shares one
 * statement, whose SQL is built only once. A read selects `caller`, by which each gets their own rows.
 */
export function sharedQuery<Values extends Record<keyof Values, Value>, Row = never>(
  types: ColumnTypes<Values>,
  build: (db: Db, asked: Asked<Values>) => Compilable<[Row] extends [never] ? unknown : Row & Numbered>,
  batchScheduleFn?: (dispatch: () => void) => void,
): (db: Db, asked: readonly Values[]) => Promise<Row[]> {
  const compiledByDialect = new WeakMap<object, CompiledQuery<Row & Numbered>[]>();
  const loaders = new WeakMap<Db, DataLoader<readonly Values[], Row[]>>();

  function compile(db: Db, size: number): CompiledQuery<Row & Numbered> {
    const query: CompiledQuery = build(db, askedTable(types, size)).compile();
    if (!statementNames.has(query.sql)) statementNames.set(query.sql, `shared_${statementNames.size}`);
    return query;
  }

  function statementFor(
    db: Db,
    rows: { caller: number; values: Record<string, Value> }[],
  ): CompiledQuery<Row & Numbered> {
    const { adapter } = db.getExecutor();
    const compiled = compiledByDialect.get(adapter) ?? [];
    compiledByDialect.set(adapter, compiled);
    const power = Math.ceil(Math.log2(rows.length));
    const query = (compiled[power] ??= compile(db, 2 ** power));
    const valueAt = ({ row, column }: Placeholder): Value =>
      (column === 'caller' ? rows[row]?.caller : rows[row]?.values[column]) ?? null;
    return {
      ...query,
      parameters: query.parameters.map((given) => (given instanceof Placeholder ? valueAt(given) : given)),
    };
  }

  async function answer(db: Db, callers: readonly (readonly Values[])[]): Promise<Row[][]> {
    const waiting = callers.flatMap((asked, caller) => asked.map((values) => ({ caller, values })));
    const answers = callers.map((): Row[] => []);
    while (waiting.length > 0) {
      const { rows } = await db.executeQuery(statementFor(db, waiting.splice(0, MOST_PER_STATEMENT)));
      for (const row of rows) answers[row.caller]?.push(row);
    }
    return answers;
  }

  return (db, asked) => {
    const loader =
      loaders.get(db) ?? new DataLoader((callers) => answer(db, callers), { cache: false, batchScheduleFn });
    loaders.set(db, loader);
    return loader.load(asked);
  };
}
