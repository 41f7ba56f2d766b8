import { randomUUID } from 'node:crypto';

import type { IceServer, JoinMessage } from '@telehf/domain/visits/messages';
import type { Party } from '@telehf/domain/visits/states';

import { flag } from '../db/columns';
import type { Store, Tx } from '../db/store';
import { type ApiError, conflict } from '../http/errors';
import { announceChange } from '../patients/access';
import { messageTo } from '../realtime/bus';
import type { Connection } from '../realtime/connection';
import {
  type LockedVisit,
  lockVisit,
  requireVisit,
  saveVisit,
  seatsOf,
  stateOf,
  statusAfter,
  tellParties,
} from './change';

function replaced(): ApiError {
  return conflict('replaced', 'You joined this visit on another device');
}

export async function joinVisit(
  tx: Tx,
  connection: Connection,
  { visit_id, stay_id = randomUUID(), resume }: JoinMessage,
  { now, iceServers }: { now: number; iceServers: IceServer[] },
): Promise<void> {
  const { visit, patient } = await lockVisit(tx, visit_id, connection.actor);
  const party = connection.actor.role === 'patient' ? 'patient' : 'assistant';
  const status = statusAfter(visit, { type: 'join', party }, now);

  const before = await seatsOf(tx.db, visit_id);
  const held = before.find((seat) => seat.party === party);
  if (held && held.stay_id !== stay_id && held.connection_id !== connection.id) {
    if (resume) throw replaced();
    tx.announce(messageTo({ connections: [held.connection_id] }, { type: 'error', ...replaced().body }));
  }

  const other = before.find((seat) => seat.party !== party);
  const paired = flag(other !== undefined && (!other.closed || other.paired === 1));
  const seat = { visit_id, party, connection_id: connection.id, stay_id, paired, heard_at: now, closed: 0 } as const;
  await tx.db
    .insertInto('visit_seats')
    .values(seat)
    .onConflict((existing) => existing.columns(['visit_id', 'party']).doUpdateSet(seat))
    .execute();
  if (paired) await tx.db.updateTable('visit_seats').set({ paired }).where('visit_id', '=', visit_id).execute();

  const joinedAt = `${party}_joined_at` as const;
  const saved = await saveVisit(tx, visit, { status, [joinedAt]: visit[joinedAt] ?? now });
  const state = stateOf(saved, other ? [seat, other] : [seat], party);
  tx.announce(messageTo({ connections: [connection.id] }, { ...state, ice_servers: iceServers }));
  tellParties(tx, patient, state);
  if (status !== visit.status) announceChange(tx, patient);
}

/** Whoever stays behind is waiting alone again. */
export async function vacateSeat({ db }: Tx, visitId: string, party: Party): Promise<void> {
  await db.deleteFrom('visit_seats').where('visit_id', '=', visitId).where('party', '=', party).execute();
  await db.updateTable('visit_seats').set({ paired: 0 }).where('visit_id', '=', visitId).execute();
}

export async function removeFromCall(tx: Tx, { visit, patient }: LockedVisit, party: Party): Promise<void> {
  await vacateSeat(tx, visit.id, party);
  tellParties(tx, patient, stateOf(await saveVisit(tx, visit, {}), await seatsOf(tx.db, visit.id)));
}

/** Changes nothing for a socket that is not in the call, such as a device that was replaced. */
export async function leaveVisit(tx: Tx, connection: Connection, visitId: string): Promise<void> {
  const locked = await lockVisit(tx, visitId, connection.actor);
  const seat = (await seatsOf(tx.db, visitId)).find(({ connection_id }) => connection_id === connection.id);
  if (seat) await removeFromCall(tx, locked, seat.party);
}

/** Hands `data` to the other party's socket. With nobody there it is dropped: an arrival starts the exchange anew. */
export async function passSignal(store: Store, connection: Connection, visitId: string, data: unknown): Promise<void> {
  const seats = await seatsOf(store.db, visitId);
  if (!seats.some(({ connection_id }) => connection_id === connection.id)) {
    await requireVisit(store.db, visitId, connection.actor);
    throw conflict('not_in_call', 'Join the visit first');
  }
  const other = seats.find(({ connection_id }) => connection_id !== connection.id);
  if (other)
    store.bus.publish(messageTo({ connections: [other.connection_id] }, { type: 'signal', visit_id: visitId, data }));
}
