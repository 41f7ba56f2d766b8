import { SECOND } from '@telehf/domain/time';
import { RECONNECT_GRACE } from '@telehf/domain/visits/states';

import type { Tx } from '../db/store';
import type { ParticipantRow } from '../db/tables/visits';
import type { Connection } from '../realtime/connection';
import type { Services } from '../services';
import { endVisit, lockVisit, participantsOf } from './change';
import { onDisconnected } from './connected-time';
import { removeFromCall } from './participants';

export const PRESENCE_INTERVAL = SECOND;
/** A slow link answers a ping a few checks late. */
const TOLERATED_QUIET_CHECKS = 2;
/** A longer gap between two checks means that this server, or the database, was held up. */
const STALL = 5 * SECOND;

/**
 * Finds the people whom a call has lost. A participant holds a lease: its server renews it while the socket answers, and any
 * server ends it once it has run out. So a server that dies needs to clean up nothing.
 */
export class Presence {
  /** This server's sockets that joined a call, with the checks since their last sign of life. */
  private readonly quietChecks = new Map<Connection, number>();
  private readonly listenedTo = new WeakSet<Connection>();
  private startedAt: number | undefined;
  private checkedAt = -Infinity;
  private steadySince = -Infinity;

  constructor(private readonly services: Services) {}

  /** By WebSocket pings, which every client answers, even while a phone has paused the app's timers. */
  watch(connection: Connection): void {
    this.quietChecks.set(connection, 0);
    if (this.listenedTo.has(connection)) return;
    this.listenedTo.add(connection);
    const heard = (): void => {
      connection.silentChecks = 0;
      if (this.quietChecks.has(connection)) this.quietChecks.set(connection, 0);
    };
    connection.socket.on('pong', heard).on('message', heard);
  }

  /** A socket that had fallen silent before it closed has been away since then. */
  async noteClosed(connection: Connection): Promise<void> {
    const quiet = this.quietChecks.get(connection);
    if (quiet === undefined) return;
    this.quietChecks.delete(connection);
    const { store, clock } = this.services;
    const changes = { closed: 1, ...(quiet <= TOLERATED_QUIET_CHECKS && { heard_at: clock.now() }) } as const;
    await store.write(({ db }) =>
      db.updateTable('call_participants').set(changes).where('connection_id', '=', connection.id).execute(),
    );
  }

  async check(): Promise<void> {
    const { store, clock } = this.services;
    const now = clock.now();
    this.startedAt ??= now;
    if (now - this.checkedAt > STALL) this.steadySince = now;
    await this.renewLeases(now);

    const stale = await store.db
      .selectFrom('call_participants')
      .selectAll()
      .where('heard_at', '<=', now - RECONNECT_GRACE)
      .execute();
    for (const participant of stale)
      if (this.isLost(participant, now)) await store.write((tx) => this.dropParticipant(tx, participant, now));
    this.checkedAt = now;
  }

  private async renewLeases(now: number): Promise<void> {
    const answering: Connection[] = [];
    for (const [connection, quiet] of this.quietChecks) {
      if (quiet <= TOLERATED_QUIET_CHECKS) answering.push(connection);
      this.quietChecks.set(connection, quiet + 1);
      connection.socket.ping();
    }
    if (answering.length === 0) return;

    const ids = answering.map(({ id }) => id);
    const inCall = await this.services.store.write(async ({ db, locksRows }) => {
      const own = db.selectFrom('call_participants').where('connection_id', 'in', ids);
      // A participant that is being changed waits for the next check, which keeps this out of any deadlock.
      const free = own.select('connection_id').$if(locksRows, (query) => query.forUpdate().skipLocked());
      await db.updateTable('call_participants').set({ heard_at: now }).where('connection_id', 'in', free).execute();
      return new Set((await own.select('connection_id').execute()).map((participant) => participant.connection_id));
    });
    // A socket that spoke meanwhile may just have joined again.
    for (const connection of answering)
      if (!inCall.has(connection.id) && this.quietChecks.get(connection) !== 0) this.quietChecks.delete(connection);
  }

  /** Nobody can come back to a server that is down, and no lease can be renewed in a database that is. */
  private isLost({ heard_at, closed }: ParticipantRow, now: number): boolean {
    const watchedSince = closed ? (this.startedAt ?? now) : this.steadySince;
    return now - Math.max(heard_at, watchedSince) >= RECONNECT_GRACE;
  }

  private async dropParticipant(tx: Tx, { visit_id, party }: ParticipantRow, now: number): Promise<void> {
    const locked = await lockVisit(tx, visit_id);
    const participant = (await participantsOf(tx.db, visit_id)).find((current) => current.party === party);
    if (!participant || !this.isLost(participant, now)) return;
    if (!participant.paired) return removeFromCall(tx, locked, party, now);
    const changes = onDisconnected(locked.visit, participant.heard_at, 'failure');
    await endVisit(tx, locked, { type: 'connection_lost' }, now, changes);
  }
}
