import { MINUTE, toInstant } from '@telehf/domain/time';
import type { Visit } from '@telehf/domain/visits/schemas';
import type { Party } from '@telehf/domain/visits/states';

import type { App } from '../http/app';
import type { Answer, Programme, TestUser } from './programme';
import { openSocket, type TestSocket } from './socket';

/** A 20-minute visit with the programme's patient, unless `changes` says otherwise. */
export function scheduleVisit(programme: Programme, inMinutes = 5, changes: object = {}): Promise<Answer<Visit>> {
  return programme.assistant.call('POST', '/televisits', {
    patient_id: programme.patient.patientId,
    starts_at: toInstant(programme.clock.now() + inMinutes * MINUTE),
    duration_min: 20,
    ...changes,
  });
}

/** Resolves once the server has answered, with a state or an error. */
export async function joinOnSocket(app: App, user: TestUser, visit_id: string, more: object = {}): Promise<TestSocket> {
  const socket = await openSocket(app, user.token);
  socket.send({ type: 'visit.join', visit_id, ...more });
  await socket.settle();
  return socket;
}

export async function inCall(programme: Programme): Promise<{ id: string } & Record<Party, TestSocket>> {
  const { id } = (await scheduleVisit(programme)).body;
  return {
    id,
    patient: await joinOnSocket(programme.app, programme.patient, id),
    assistant: await joinOnSocket(programme.app, programme.assistant, id),
  };
}

export async function visitStatus({ store }: Pick<Programme, 'store'>, id: string): Promise<Visit['status']> {
  return (await store.db.selectFrom('televisits').select('status').where('id', '=', id).executeTakeFirstOrThrow())
    .status;
}
