import { type Compilable, type CompiledQuery, type Expression, sql } from 'kysely';

import type { Db } from './store';

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

type Parameter<Values> = <Name extends keyof Values>(name: Name) => Expression<Values[Name]>;

/** For the queries that every reading passes. Building their SQL anew would cost more than running it. */
export function compiledOnce<Values, Row>(
  build: (db: Db, parameter: Parameter<Values>) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  const placeholderFor: Parameter<Values> = (name) => sql`${new Placeholder<Values>(name)}`;

  return async (db, values) => {
    const { adapter } = db.getExecutor();
    const query = byDialect.get(adapter) ?? build(db, placeholderFor).compile();
    byDialect.set(adapter, query);
    const isPlaceholder = (given: unknown): given is Placeholder<Values> => given instanceof Placeholder;
    const parameters = query.parameters.map((given) => (isPlaceholder(given) ? values[given.name] : given));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
