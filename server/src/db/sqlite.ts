import Sqlite from 'better-sqlite3';
import type { FastifyBaseLogger } from 'fastify';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

import { LocalBus } from '../events/bus';
import { inAppGateway } from '../events/push-gateway';
import { beginWrite, type Db, type Store, type Tx } from './store';
import type { Tables } from './tables';

interface Write {
  /** Does the work, and returns what tells its caller once it is durable. */
  run(tx: Tx): Promise<() => void>;
  reject(error: unknown): void;
}

export function openSqliteFile(file: string): Sqlite.Database {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Otherwise an erased patient's rows would stay readable in the file's free pages.
  sqlite.pragma('secure_delete = ON');
  return sqlite;
}

/** Writes that arrive together share one commit, and so one disk sync. A savepoint keeps each atomic. */
export function openSqlite(file: string, log: FastifyBaseLogger): Store {
  const sqlite = openSqliteFile(file);
  let isWriting = false;
  const statements = new LRUCache<string, Sqlite.Statement>({ max: 500, memoMethod: (sql) => sqlite.prepare(sql) });
  function prepare(sql: string): Sqlite.Statement {
    // A full disk ends the transaction. Whatever was running beside the failed statement would commit by itself.
    if (isWriting && !sqlite.inTransaction) throw new Error('The transaction has been rolled back');
    return statements.memo(sql);
  }
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: { prepare, close: () => sqlite.close() } }) });
  const bus = new LocalBus();
  let waiting: Write[] = [];
  let lastCommit = Promise.resolve();

  async function runOne(write: Write, connection: Db): Promise<() => void> {
    const { tx, committed } = beginWrite(connection, store);
    prepare('savepoint one_write').run();
    try {
      const resolve = await write.run(tx);
      prepare('release one_write').run();
      return () => {
        committed();
        resolve();
      };
    } catch (error) {
      // A full disk rolls back the whole transaction, and so fails every write in it.
      if (!sqlite.inTransaction) throw error;
      sqlite.exec('rollback to one_write; release one_write');
      return () => write.reject(error);
    }
  }

  async function commitGroup(group: Write[], connection: Db): Promise<(() => void)[]> {
    const outcomes: (() => void)[] = [];
    try {
      prepare('begin immediate').run();
      isWriting = true;
      for (const write of group) outcomes.push(await runOne(write, connection));
      prepare('commit').run();
      return outcomes;
    } finally {
      isWriting = false;
      if (sqlite.inTransaction) sqlite.exec('rollback');
    }
  }

  async function commitWaiting(): Promise<void> {
    await new Promise(setImmediate);
    const group = waiting;
    waiting = [];
    try {
      for (const settle of await db.connection().execute((connection) => commitGroup(group, connection))) settle();
    } catch (error) {
      for (const write of group) write.reject(error);
    }
  }

  const store: Store = {
    dialect: 'sqlite',
    db,
    bus,
    push: inAppGateway(bus, log),
    write: (work) =>
      new Promise((resolve, reject) => {
        const run = async (tx: Tx): Promise<() => void> => {
          const result = await work(tx);
          return () => resolve(result);
        };
        if (waiting.push({ run, reject }) === 1) lastCommit = lastCommit.then(commitWaiting);
      }),
    async close() {
      await lastCommit;
      await db.destroy();
    },
  };
  return store;
}
