import type { Kysely } from 'kysely';

import type { Bus, BusEvent } from '../realtime/bus';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface Tx {
  db: Db;
  /** False on SQLite, where writes take turns anyway. */
  locksRows: boolean;
  /** Published once the transaction has committed, and never if it fails. */
  announce(event: BusEvent): void;
}

export interface Store {
  dialect: 'sqlite' | 'postgres';
  /** For reads. Inside `write`, use `tx.db`: on SQLite this one would wait for that write forever. */
  db: Db;
  bus: Bus;
  /** Runs `work` atomically, and resolves once it is on disk. Await nothing slow inside it. */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
