import { randomUUID } from 'node:crypto';

import type { IceServer, JoinMessage, MediaMessage } from '@telehf/domain/visits/messages';
import type { Party } from '@telehf/domain/visits/states';

import { flag } from '../db/columns';
import type { Store, Tx } from '../db/store';
import type { ParticipantRow } from '../db/tables/visits';
import { type ApiError, conflict } from '../http/errors';
import { announceChange } from '../patients/access';
import type { Connection } from '../realtime/connection';
import { mayHost, notHost } from './access';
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
import { onConnected, onDisconnected } from './connected-time';
import { clearDraftedOutcome } from './drafts';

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
  if (party === 'assistant' && !mayHost(connection.actor, visit, patient.assistant_id)) throw notHost();
  const before = await participantsOf(tx.db, visit_id);
  const other = before.find((participant) => participant.party !== party);
  // A prepared call begins when its host starts it.
  const starts_at = visit.tentative ? now : visit.starts_at;
  const status = statusAfter({ ...visit, starts_at }, { type: 'join', party, isAwaited: other !== undefined }, now);

  const held = before.find((participant) => participant.party === party);
  if (held && held.join_id !== join_id && held.connection_id !== connection.id) {
    if (resume) throw replaced();
    tx.notify(held.connection_id, { type: 'error', ...replaced().body });
  }

  const isSameJoin = held?.join_id === join_id;
  const paired = flag(other !== undefined && (!other.closed || other.paired === 1));
  const participant = {
    visit_id,
    party,
    connection_id: connection.id,
    join_id,
    paired,
    heard_at: now,
    closed: 0,
    has_media: isSameJoin ? held.has_media : 0,
  } as const;
  await tx.db
    .insertInto('call_participants')
    .values(participant)
    .onConflict((existing) => existing.columns(['visit_id', 'party']).doUpdateSet(participant))
    .execute();
  if (paired) await tx.db.updateTable('call_participants').set({ paired }).where('visit_id', '=', visit_id).execute();

  const joinedAt = `${party}_joined_at` as const;
  const saved = await saveVisit(tx, visit, {
    status,
    starts_at,
    tentative: 0,
    [joinedAt]: visit[joinedAt] ?? now,
    ...(party === 'assistant' && { assistant_id: connection.actor.id }),
    ...(!isSameJoin && onDisconnected(visit, held?.heard_at ?? now, 'failure')),
  });
  const state = stateOf(saved, other ? [participant, other] : [participant], party);
  tx.notify(connection.id, { ...state, ice_servers: iceServers });
  tellParties(tx, { patient, visit: saved }, state);
  if (status !== visit.status) announceChange(tx, patient);
}

/** Whoever stays behind is waiting alone again. */
export async function removeFromCall(
  tx: Tx,
  { visit, patient }: LockedVisit,
  party: Party,
  now: number,
): Promise<void> {
  await tx.db.deleteFrom('call_participants').where('visit_id', '=', visit.id).where('party', '=', party).execute();
  await tx.db
    .updateTable('call_participants')
    .set({ paired: 0, has_media: 0 })
    .where('visit_id', '=', visit.id)
    .execute();
  const saved = await saveVisit(tx, visit, onDisconnected(visit, now, 'hang_up'));
  tellParties(tx, { patient, visit: saved }, stateOf(saved, await participantsOf(tx.db, visit.id)));
}

function participantOn(connection: Connection, participants: ParticipantRow[]): ParticipantRow | undefined {
  return participants.find(({ connection_id }) => connection_id === connection.id);
}

/** Changes nothing for a socket that is not in the call, such as a device that was replaced. */
export async function leaveVisit(tx: Tx, connection: Connection, visitId: string, now: number): Promise<void> {
  const locked = await lockVisit(tx, visitId, connection.actor);
  const own = participantOn(connection, await participantsOf(tx.db, visitId));
  if (own) await removeFromCall(tx, locked, own.party, now);
}

/** The two count as connected while both say so. */
export async function reportMedia(
  tx: Tx,
  connection: Connection,
  { visit_id, connected }: MediaMessage,
  now: number,
): Promise<void> {
  const { visit } = await lockVisit(tx, visit_id, connection.actor);
  const participants = await participantsOf(tx.db, visit_id);
  const own = participantOn(connection, participants);
  if (!own || own.has_media === flag(connected)) return;
  await tx.db
    .updateTable('call_participants')
    .set({ has_media: flag(connected) })
    .where('visit_id', '=', visit_id)
    .where('party', '=', own.party)
    .execute();

  const isConnected = connected && participants.some((other) => other !== own && other.has_media);
  await saveVisit(tx, visit, isConnected ? onConnected(visit, now) : onDisconnected(visit, now, 'failure'));
  if (isConnected) await clearDraftedOutcome(tx, visit);
}

/** Hands `data` to the other party's socket. With nobody there it is dropped: an arrival starts the exchange anew. */
export async function passSignal(store: Store, connection: Connection, visitId: string, data: unknown): Promise<void> {
  const participants = await participantsOf(store.db, visitId);
  if (!participantOn(connection, participants)) {
    await requireVisit(store.db, visitId, connection.actor);
    throw conflict('not_in_call', 'Join the visit first');
  }
  const other = participants.find(({ connection_id }) => connection_id !== connection.id);
  if (other) await store.push.notify(other.connection_id, { type: 'signal', visit_id: visitId, data });
}
