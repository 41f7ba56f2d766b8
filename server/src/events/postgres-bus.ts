import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@telehf/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

import { type BusEvent, LocalBus } from './bus';
import { createReassembler, toNotifications } from './notifications';

const MISSED: BusEvent = { kind: 'events_missed' };
const RETRY_DELAY = SECOND / 2;
const CHECK_INTERVAL = 3 * SECOND;

// It need not wait for the disk: a crash of the database drops every listener, and they all catch up.
const SEND = `select set_config('synchronous_commit', 'off', true), pg_notify('telehf', part) from unnest($1::text[]) as part`;

/**
 * Delivers events here at once, and to the other servers by NOTIFY, in the order of publishing.
 *
 * A transaction that notifies holds a database-wide lock through its commit, so events follow their write in batches.
 * A failed send and a lost listener become `events_missed`. If a server dies in between, the others' apps catch up
 * when they next load by timer.
 */
export class PostgresBus extends LocalBus {
  override isListening = false;
  private readonly id = randomUUID();
  private readonly closing = new AbortController();
  private events: BusEvent[] = [];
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
    this.events.push(event);
    this.sending ??= this.sendWaiting();
    super.publish(event);
  }

  async close(): Promise<void> {
    this.closing.abort();
    await Promise.all([this.listening, this.sending]);
    await this.sender.end();
  }

  private async sendWaiting(): Promise<void> {
    await new Promise(setImmediate);
    while (this.events.length > 0) {
      try {
        await this.sender.query(SEND, [toNotifications(this.id, this.events.splice(0))]);
      } catch (error) {
        this.log.warn({ err: error }, 'Events could not be sent to the other servers');
        if (!(await this.pause(RETRY_DELAY))) break;
        this.events = [MISSED];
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

  /** Finds out a connection that only looks open. Throws once it is lost. */
  private async watch({ client, lost }: Listener): Promise<void> {
    const interrupted = AbortSignal.any([lost, this.closing.signal]);
    try {
      while (await this.pause(CHECK_INTERVAL, interrupted)) await client.query('select 1');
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
