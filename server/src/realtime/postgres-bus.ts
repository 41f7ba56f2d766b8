import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@telehf/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';

import type { Db } from '../db/store';
import { type BusEvent, LocalBus } from './bus';
import { createReassembler, toNotifications } from './notifications';

const MISSED: BusEvent = { kind: 'events_missed' };
const RETRY_DELAY = SECOND / 2;
const CHECK_INTERVAL = 3 * SECOND;

// One transaction, so the marks go exactly when the events do. It need not wait for the disk:
// a crash of the database drops every listener, and they all catch up.
const SEND = `
  with announced as (delete from unannounced_commits where id = any($1))
  select set_config('synchronous_commit', 'off', true), pg_notify('telehf', part) from unnest($2::text[]) as part`;
const FOREIGN_MARKS = 'select id from unannounced_commits where not starts_with(id, $1)';

/**
 * Delivers events here at once, and to the other servers by NOTIFY, in the order of publishing.
 *
 * A transaction that notifies holds a database-wide lock through its commit, so writes do not. Each leaves a mark
 * instead, which is removed when its events go out in a batch. A mark that stays shows that its server died in between.
 * That, a failed send and a lost listener all become `events_missed`.
 */
export class PostgresBus extends LocalBus {
  override isListening = false;
  private readonly id = randomUUID();
  private readonly closing = new AbortController();
  private markCount = 0;
  private events: BusEvent[] = [];
  private marks: string[] = [];
  private sending: Promise<void> | undefined;
  private listening: Promise<void> | undefined;

  constructor(
    private readonly settings: pg.ClientConfig,
    private readonly sender: pg.Pool,
    private readonly log: FastifyBaseLogger,
  ) {
    super();
  }

  override async listen(): Promise<void> {
    this.listening = this.keepListening(await this.connect());
  }

  override publish(event: BusEvent): void {
    this.announce([event]);
  }

  async markUnannounced(transaction: Db): Promise<string> {
    const mark = `${this.id} ${++this.markCount}`;
    await sql`insert into unannounced_commits (id) values (${mark})`.execute(transaction);
    return mark;
  }

  announce(events: BusEvent[], mark?: string): void {
    this.events.push(...events);
    if (mark) this.marks.push(mark);
    this.sending ??= this.sendWaiting();
    for (const event of events) super.publish(event);
  }

  async close(): Promise<void> {
    this.closing.abort();
    await Promise.all([this.listening, this.sending]);
    await this.sender.end();
  }

  private async sendWaiting(): Promise<void> {
    await new Promise(setImmediate);
    while (this.events.length > 0) {
      const { events, marks } = this;
      this.events = [];
      this.marks = [];
      try {
        await this.sender.query(SEND, [marks, toNotifications(this.id, events)]);
      } catch (error) {
        this.log.warn({ err: error }, 'Events could not be sent to the other servers');
        if (!(await this.pause(RETRY_DELAY))) break;
        this.events = [MISSED];
        this.marks = marks.concat(this.marks);
      }
    }
    this.sending = undefined;
  }

  private async connect(): Promise<Listener> {
    const client = new pg.Client(this.settings);
    const lost = new AbortController();
    client.on('error', (error) => lost.abort(error));
    const reassemble = createReassembler(this.id);
    client.on('notification', ({ payload = '' }) => {
      try {
        for (const event of reassemble(payload)) super.publish(event);
      } catch (error) {
        lost.abort(error);
      }
    });
    try {
      await client.connect();
      await client.query('listen telehf');
    } catch (error) {
      void client.end();
      throw error;
    }
    this.isListening = true;
    return { client, lost: lost.signal };
  }

  private async keepListening(first: Listener): Promise<void> {
    let listener: Listener | undefined = first;
    do {
      try {
        await this.watch(listener ?? (await this.connect()));
      } catch (error) {
        if (this.isListening) {
          this.log.warn({ err: error }, 'The database’s events can no longer be heard. Reconnecting');
          this.isListening = false;
          super.publish(MISSED);
        }
      }
      listener = undefined;
    } while (await this.pause(RETRY_DELAY));
  }

  /** Looks for marks that stay, which also finds out a connection that only looks open. Throws once it is lost. */
  private async watch({ client, lost }: Listener): Promise<void> {
    const interrupted = AbortSignal.any([lost, this.closing.signal]);
    let seen = new Set<string>();
    try {
      while (await this.pause(CHECK_INTERVAL, interrupted)) {
        const marks = (await client.query<{ id: string }>(FOREIGN_MARKS, [this.id])).rows.map((row) => row.id);
        const stale = marks.filter((mark) => seen.has(mark));
        seen = new Set(marks);
        if (stale.length === 0) continue;
        this.log.warn('Another server stopped before it had announced a change');
        this.marks = this.marks.concat(stale);
        this.publish(MISSED);
      }
      lost.throwIfAborted();
    } finally {
      void client.end();
    }
  }

  /** False if it was cut short. In real time, since it paces a connection and decides nothing about patients. */
  private pause(duration: number, signal = this.closing.signal): Promise<boolean> {
    return sleep(duration, true, { signal }).catch(() => false);
  }
}

interface Listener {
  client: pg.Client;
  lost: AbortSignal;
}
