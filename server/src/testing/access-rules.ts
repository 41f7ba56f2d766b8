import { randomUUID } from 'node:crypto';

import { ROLES } from '@telehf/domain/accounts/roles';
import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import type { Route } from '@telehf/domain/route';
import type { Task } from '@telehf/domain/tasks/schemas';
import { toInstant } from '@telehf/domain/time';
import { DEFAULT_THRESHOLDS } from '@telehf/domain/vitals/thresholds';
import type { Page } from '@telehf/domain/wire';

import { requireProfile } from '../accounts/profiles';
import type { Monitoring } from './monitoring';
import { type Programme, TEST_PASSWORD, type TestPatient, type TestUser } from './programme';
import { duesFor, responseTo } from './questionnaires';
import { openSocket } from './socket';

/** A fresh patient and their assistant, for one attempt by `caller`. */
export interface Scene extends Monitoring {
  programme: Programme;
  patient: TestPatient;
  assistant: TestUser;
  caller: TestUser;
}

export interface Attempt {
  /** The route's parameter, if it is not the patient's id. */
  id?: string;
  query?: string;
  body?: object;
  /** For a socket event: what the caller sends first, whatever comes of it. */
  before?: object;
}

/** Makes a request that would succeed for someone who may. */
type MakeAttempt = (scene: Scene) => Attempt | Promise<Attempt>;

function sending(body: object): () => Attempt {
  return () => ({ body });
}

function theAccount({ patient }: Scene): Attempt {
  return { id: patient.id };
}

async function anAlert({ raise, patient }: Scene): Promise<Attempt> {
  const { id, revision } = await raise(patient, { spo2: 85 });
  return { id, body: { revision, comment: 'Seen' } };
}

async function aTask({ raise, act, patient, assistant }: Scene): Promise<Attempt> {
  await act(await raise(patient, { spo2: 85 }), 'escalate');
  const { body } = await assistant.call<Page<Task>>('GET', '/tasks');
  return { id: body.items[0]?.id, body: { comment: 'Done' } };
}

async function aTaskToMove(scene: Scene): Promise<Attempt> {
  return { ...(await aTask(scene)), body: { due_on: '2027-03-20' } };
}

const NOTE = { kind: 'phone', text: 'Doing well' };

async function aNote({ patient, assistant }: Scene): Promise<Attempt> {
  const { body } = await assistant.call<{ id: string }>('POST', `/patients/${patient.patientId}/notes`, NOTE);
  return { id: body.id, body: { text: 'And sleeping well' } };
}

async function aRecheck({ raise, act, patient, assistant }: Scene): Promise<Attempt> {
  await act(await raise(patient, { spo2: 85 }), 'acknowledge', { recheck_on: '2027-03-20' });
  const { body } = await assistant.call<PatientDetail>('GET', `/patients/${patient.patientId}`);
  return { id: body.rechecks[0]?.id, body: { comment: 'Settled' } };
}

const STAY = { admitted_on: '2027-03-10', expected_until: '2027-03-20' };

async function aHospitalStay({ patient, assistant }: Scene): Promise<Attempt> {
  const { body } = await assistant.call<{ id: string }>('POST', `/patients/${patient.patientId}/hospital-stays`, STAY);
  return { id: body.id, body: { ...STAY, for_heart_failure: true, revision: 1 } };
}

async function anEntry({ record, patient }: Scene): Promise<Attempt> {
  return { id: await record(patient), body: { pulse: 71 } };
}

function aSlot({ programme, patient }: Scene): Attempt {
  return { body: { patient_id: patient.patientId, starts_at: toInstant(programme.clock.now()), duration_min: 15 } };
}

/** A specialist is the host of the visits that they schedule. */
async function hostIn({ programme, caller, assistant }: Scene): Promise<TestUser> {
  return (await requireProfile(programme.store.db, caller.id)).role === 'specialist' ? caller : assistant;
}

async function aVisit(scene: Scene): Promise<Attempt> {
  const { body } = await (await hostIn(scene)).call<{ id: string }>('POST', '/televisits', aSlot(scene).body);
  return { id: body.id, body: { visit_id: body.id, data: {}, connected: true } };
}

async function aVisitToNote(scene: Scene): Promise<Attempt> {
  const { id } = await aVisit(scene);
  const socket = await openSocket(scene.programme.app, scene.patient.token);
  socket.send({ type: 'visit.join', visit_id: id });
  await socket.settle();
  return { id, body: { status: 'completed', note: 'Stable', follow_up: false } };
}

async function aNotedVisit(scene: Scene): Promise<Attempt> {
  const { id, body } = await aVisitToNote(scene);
  await (await hostIn(scene)).call('POST', `/televisits/${id}/note`, body);
  return { id, body: { text: 'One more thing' } };
}

async function aJoinedVisit(scene: Scene): Promise<Attempt> {
  const attempt = await aVisit(scene);
  return { ...attempt, before: { type: 'visit.join', visit_id: attempt.id } };
}

function aNewReminder({ patient }: Scene): Attempt {
  const plan = { kind: 'task', title: 'Walk', times: ['10:00'], days: [1], start_date: '2027-03-10' };
  return { body: { ...plan, patient_id: patient.patientId } };
}

/** Made by the caller's side, since nobody changes the other side's reminders. */
async function aReminder(scene: Scene): Promise<Attempt> {
  const author = scene.caller.userId.startsWith('assistant') ? scene.assistant : scene.patient;
  const { body } = await author.call<{ id: string }>('POST', '/reminders', aNewReminder(scene).body);
  return { id: body.id, body: { title: 'Long walk' } };
}

async function aNewCover({ programme, assistant }: Scene): Promise<Attempt> {
  const standIn = await programme.addStaff('assistant');
  return { body: { absent_id: assistant.id, stand_in_id: standIn.id, from: '2027-04-01', until: '2027-04-02' } };
}

async function aCover(scene: Scene): Promise<Attempt> {
  const { body } = await scene.programme.specialist.call<{ id: string }>(
    'POST',
    '/covers',
    (await aNewCover(scene)).body,
  );
  return { id: body.id };
}

const INSTRUCTION = { text: 'Weigh before breakfast' };

async function anInstruction({ patient, assistant }: Scene): Promise<Attempt> {
  const { body } = await assistant.call<{ id: string }>(
    'POST',
    `/patients/${patient.patientId}/instructions`,
    INSTRUCTION,
  );
  return { id: body.id, body: { id: body.id, state: 'read' } };
}

/** For each call that needs more than the patient's id in its path. */
export const ATTEMPTS: Record<string, MakeAttempt> = {
  'PUT /auth/locale': sending({ locale: 'de' }),
  'POST /auth/password': sending({ current_password: TEST_PASSWORD, new_password: 'another long one' }),
  'POST /auth/disclaimer': ({ programme }) => ({ body: { version: programme.disclaimer.version } }),

  'POST /admin/staff': sending({ user_id: 'new', display_name: 'New', role: 'admin' }),
  'POST /admin/patients': ({ programme, assistant }) => ({
    body: {
      ...{ code: 'HF-NEW', region: 'region_a', diagnosis_date: '2027-03-01', discharge_date: '2027-03-08' },
      diagnosing_specialist_id: programme.specialist.id,
      assistant_id: assistant.id,
    },
  }),
  'PATCH /admin/patients/:id': sending({ region: 'region_b' }),
  async 'POST /admin/patients/:id/erase'({ programme, patient }) {
    await programme.admin.call('POST', `/admin/accounts/${patient.id}/deactivate`);
    return { body: { code: patient.userId } };
  },
  'PUT /admin/accounts/:id/contact': (scene) => ({
    ...theAccount(scene),
    body: { display_name: 'New', phone: '030 123' },
  }),
  'POST /admin/accounts/:id/reset': theAccount,
  'POST /admin/accounts/:id/deactivate': theAccount,
  'GET /admin/accounts/:id/work': ({ assistant }) => ({ id: assistant.id }),
  'POST /admin/restore/confirm': ({ assistant }) => ({ body: { account_ids: [assistant.id] } }),

  'GET /patients': ({ assistant }) => ({ query: `assistant_id=${assistant.id}` }),
  'GET /dashboard': anAlert,
  'GET /figures': () => ({ query: 'from=2027-03-01&to=2027-03-31' }),
  'POST /patients/:id/printouts': sending({ days: 30 }),
  'PUT /patients/:id/thresholds': sending(DEFAULT_THRESHOLDS),
  'PUT /patients/:id/assistant': ({ programme }) => ({ body: { assistant_id: programme.assistant.id } }),
  'POST /staff/:id/move-patients': ({ programme, assistant }) => ({
    id: assistant.id,
    body: { assistant_id: programme.assistant.id },
  }),
  'POST /covers': aNewCover,
  'DELETE /covers/:id': aCover,

  'POST /patients/:id/hospital-stays': sending(STAY),
  'PUT /hospital-stays/:id': aHospitalStay,
  'DELETE /hospital-stays/:id': aHospitalStay,

  'POST /vitals/batch': ({ programme }) => ({ body: { items: [programme.reading()] } }),
  'PATCH /vitals/:id': anEntry,
  'DELETE /vitals/:id': anEntry,
  'POST /patients/:id/vitals': ({ programme }) => ({ body: programme.reading() }),
  'POST /vitals/:id/strike': async (scene) => ({ ...(await anEntry(scene)), body: { reason: 'Typing error' } }),
  'DELETE /vitals/:id/strike': anEntry,

  'GET /alerts': anAlert,
  'GET /alerts/:id': anAlert,
  'POST /alerts/:id/acknowledge': anAlert,
  'POST /alerts/:id/escalate': anAlert,
  'POST /alerts/:id/close': anAlert,
  'GET /tasks': aTask,
  'POST /tasks/:id/complete': aTask,
  'PATCH /tasks/:id': aTaskToMove,
  'POST /patients/:id/tasks': sending({ text: 'Please phone' }),
  'POST /rechecks/:id/complete': aRecheck,
  'POST /patients/:id/worsening/seen': sending({}),
  'POST /patients/:id/notes': sending(NOTE),
  'POST /notes/:id/amend': aNote,
  'PUT /patients/:id/clinical-summary': sending({ revision: 0, nyha_class: 2 }),

  'GET /call-test/relay': () => ({}),
  'PUT /call-test': sending({ microphone: true, speaker: true, camera: true, relay: 'none' }),
  'GET /televisits': aVisit,
  'GET /televisits/:id': aVisit,
  'POST /televisits': aSlot,
  'POST /televisits/now': aSlot,
  'POST /televisits/:id/move': async (scene) => ({ ...(await aVisit(scene)), ...aSlot(scene) }),
  'POST /televisits/:id/addenda': aNotedVisit,
  'POST /televisits/:id/cancel': aVisit,
  'POST /televisits/:id/note': aVisitToNote,
  'PUT /televisits/:id/draft': aVisitToNote,

  'GET /reminders': aReminder,
  'POST /reminders': aNewReminder,
  'PATCH /reminders/:id': aReminder,
  'DELETE /reminders/:id': aReminder,

  'POST /call-requests': () => ({ body: { id: randomUUID() } }),
  'POST /instruction-receipts': anInstruction,
  'GET /patients/:id/instructions': async (scene) => ({ ...(await anInstruction(scene)), id: scene.patient.patientId }),
  'POST /patients/:id/instructions': sending(INSTRUCTION),
  'DELETE /instructions/:id': anInstruction,

  'POST /responses': async ({ patient }) => ({ body: (await duesFor(patient)).items.map((due) => responseTo(due))[0] }),
};

const IN_VISIT = { roles: ['patient', 'assistant', 'specialist'], about: 'one patient' } as const;

/** For these, an attempt's `body` holds the message's fields. */
export const SOCKET_RULES: Record<string, Pick<Route, 'roles' | 'about'> & { attempt?: MakeAttempt }> = {
  ping: { roles: ROLES, about: 'caller' },
  'visit.join': { ...IN_VISIT, attempt: aVisit },
  'visit.leave': { ...IN_VISIT, attempt: aJoinedVisit },
  'visit.media': { ...IN_VISIT, attempt: aJoinedVisit },
  signal: { ...IN_VISIT, attempt: aJoinedVisit },
};
