import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import { type BusEvent, createLocalBus } from '../realtime/bus';
import type { Store } from './store';
import type { Tables } from './tables';

// Times and counts fit a double, and SQLite returns them as numbers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function openPostgres(connectionString: string, log: FastifyBaseLogger): Store {
  const pool = new pg.Pool({ connectionString, max: 16, connectionTimeoutMillis: 10_000 });
  pool.on('error', (error) => log.warn({ err: error }, 'An idle database connection was lost'));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const bus = createLocalBus();

  return {
    db,
    bus,
    async write(work) {
      const events: BusEvent[] = [];
      const result = await db
        .transaction()
        .execute((transaction) => work({ db: transaction, locksRows: true, announce: (event) => events.push(event) }));
      for (const event of events) bus.publish(event);
      return result;
    },
    close: () => db.destroy(),
  };
}
