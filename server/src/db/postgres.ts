import { SECOND } from '@telehf/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient, sql } from 'kysely';
import pg from 'pg';

import { PostgresBus } from '../events/postgres-bus';
import { inAppGateway } from '../events/push-gateway';
import { sharedStatementName } from './shared-query';
import { beginWrite, type Db, type Store } from './store';
import type { Tables } from './tables';

// Times and counts fit a double, and SQLite returns them as numbers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const POOL_SIZE = 16;
const BUS_NAME = 'telehf bus';

function createPool(settings: pg.PoolConfig, log: FastifyBaseLogger): pg.Pool {
  const pool = new pg.Pool(settings);
  pool.on('error', (error) => log.warn({ err: error }, 'An idle database connection was lost'));
  // A connection in use reports its loss to its query too, and an unheard error event would end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** Planning a shared query would take longer than running it, so each connection keeps it by name. */
function keepingPlans(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values?: unknown[]): unknown =>
        client.query({ name: sharedStatementName(text), text, values });
      // The other form of `query` is for cursors, which the dialect is not given.
      return { query: query as PostgresPoolClient['query'], release: (discard) => client.release(discard) };
    },
    end: () => pool.end(),
  };
}

/** Every server keeps a connection open, on which it hears the others. */
export async function hasRunningServer(db: Db): Promise<boolean> {
  const listeners = sql`select 1 from pg_stat_activity where datname = current_database() and application_name = ${BUS_NAME}`;
  return (await listeners.execute(db)).rows.length > 0;
}

export function openPostgres(connectionString: string, log: FastifyBaseLogger): Store {
  const settings: pg.ClientConfig = {
    connectionString,
    application_name: 'telehf',
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // Frees the patients whom a server had locked when it vanished.
    idle_in_transaction_session_timeout: 60 * SECOND,
  };
  const pool = createPool({ ...settings, max: POOL_SIZE }, log);
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: keepingPlans(pool) }) });
  const busSettings = { ...settings, application_name: BUS_NAME, query_timeout: 10 * SECOND };
  const bus = new PostgresBus(busSettings, createPool({ ...busSettings, max: 1, idleTimeoutMillis: 0 }, log), log);

  const store: Store = {
    dialect: 'postgres',
    db,
    bus,
    push: inAppGateway(bus, log),
    async write(work) {
      const { result, committed } = await db.transaction().execute(async (transaction) => {
        const write = beginWrite(transaction, store);
        return { ...write, result: await work(write.tx) };
      });
      committed();
      return result;
    },
    async close() {
      await db.destroy();
      await bus.close();
    },
  };
  return store;
}
