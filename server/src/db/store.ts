import type { ServerMessage } from '@telehf/domain/socket';
import type { Kysely } from 'kysely';

import type { Bus, BusEvent } from '../events/bus';
import type { PushGateway, Recipients } from '../events/push-gateway';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface Tx {
  db: Db;
  /** False on SQLite, where writes take turns anyway. */
  locksRows: boolean;
  /** Tells users through the push gateway once the transaction has committed, and never if it fails. */
  notify(to: Recipients, message: ServerMessage): void;
  /** Likewise tells the programme's servers. */
  announce(event: Exclude<BusEvent, { kind: 'message' }>): void;
}

export interface Store {
  dialect: 'sqlite' | 'postgres';
  /** For reads. Inside `write`, use `tx.db`: on SQLite this one would wait for that write forever. */
  db: Db;
  bus: Bus;
  push: PushGateway;
  /** Runs `work` atomically, and resolves once it is on disk. Await nothing slow inside it. */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** A write's view of its transaction, and what to call once that has committed. */
export function beginWrite(db: Db, { dialect, bus, push }: Store): { tx: Tx; committed(): void } {
  const held: (() => unknown)[] = [];
  return {
    tx: {
      db,
      locksRows: dialect === 'postgres',
      notify: (to, message) => held.push(() => push.notify(to, message)),
      announce: (event) => held.push(() => bus.publish(event)),
    },
    committed: () => held.forEach((send) => send()),
  };
}
