import { randomUUID } from 'node:crypto';

import type { IceServer, JoinMessage } from '@telehf/domain/visits/messages';
import type { Party } from '@telehf/domain/visits/states';

import { flag } from '../db/columns';
import type { Store, Tx } from '../db/store';
import { type ApiError, conflict } from '../http/errors';
import { announceChange } from '../patients/access';
import type { Connection } from '../realtime/connection';
import {
  type LockedVisit,
  lockVisit,
  participantsOf,
  requireVisit,
  saveVisit,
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
  { visit_id, join_id = randomUUID(), resume }: JoinMessage,
  { now, iceServers }: { now: number; iceServers: IceServer[] },
): Promise<void> {
  const { visit, patient } = await lockVisit(tx, visit_id, connection.actor);
  const party = connection.actor.role === 'patient' ? 'patient' : 'assistant';
  const status = statusAfter(visit, { type: 'join', party }, now);

  const before = await participantsOf(tx.db, visit_id);
  const held = before.find((participant) => participant.party === party);
  if (held && held.join_id !== join_id && held.connection_id !== connection.id) {
    if (resume) throw replaced();
    tx.notify(held.connection_id, { type: 'error', ...replaced().body });
  }

  const other = before.find((participant) => participant.party !== party);
  const paired = flag(other !== undefined && (!other.closed || other.paired === 1));
  const participant = {
    visit_id,
    party,
    connection_id: connection.id,
    join_id,
    paired,
    heard_at: now,
    closed: 0,
  } as const;
  await tx.db
    .insertInto('call_participants')
    .values(participant)
    .onConflict((existing) => existing.columns(['visit_id', 'party']).doUpdateSet(participant))
    .execute();
  if (paired) await tx.db.updateTable('call_participants').set({ paired }).where('visit_id', '=', visit_id).execute();

  const joinedAt = `${party}_joined_at` as const;
  const saved = await saveVisit(tx, visit, { status, [joinedAt]: visit[joinedAt] ?? now });
  const state = stateOf(saved, other ? [participant, other] : [participant], party);
  tx.notify(connection.id, { ...state, ice_servers: iceServers });
  tellParties(tx, patient, state);
  if (status !== visit.status) announceChange(tx, patient);
}

/** Whoever stays behind is waiting alone again. */
export async function removeParticipant({ db }: Tx, visitId: string, party: Party): Promise<void> {
  await db.deleteFrom('call_participants').where('visit_id', '=', visitId).where('party', '=', party).execute();
  await db.updateTable('call_participants').set({ paired: 0 }).where('visit_id', '=', visitId).execute();
}

export async function removeFromCall(tx: Tx, { visit, patient }: LockedVisit, party: Party): Promise<void> {
  await removeParticipant(tx, visit.id, party);
  tellParties(tx, patient, stateOf(await saveVisit(tx, visit, {}), await participantsOf(tx.db, visit.id)));
}

/** Changes nothing for a socket that is not in the call, such as a device that was replaced. */
export async function leaveVisit(tx: Tx, connection: Connection, visitId: string): Promise<void> {
  const locked = await lockVisit(tx, visitId, connection.actor);
  const participant = (await participantsOf(tx.db, visitId)).find(
    ({ connection_id }) => connection_id === connection.id,
  );
  if (participant) await removeFromCall(tx, locked, participant.party);
}

/** Hands `data` to the other party's socket. With nobody there it is dropped: an arrival starts the exchange anew. */
export async function passSignal(store: Store, connection: Connection, visitId: string, data: unknown): Promise<void> {
  const participants = await participantsOf(store.db, visitId);
  if (!participants.some(({ connection_id }) => connection_id === connection.id)) {
    await requireVisit(store.db, visitId, connection.actor);
    throw conflict('not_in_call', 'Join the visit first');
  }
  const other = participants.find(({ connection_id }) => connection_id !== connection.id);
  if (other) await store.push.notify(other.connection_id, { type: 'signal', visit_id: visitId, data });
}
