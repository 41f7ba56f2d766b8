import { type Role, ROLES, STAFF_ROLES } from '@telehf/domain/accounts/roles';
import type { Task } from '@telehf/domain/alerts/schemas';
import { DEFAULT_THRESHOLDS } from '@telehf/domain/patients/thresholds';
import { toInstant } from '@telehf/domain/time';
import type { Page } from '@telehf/domain/wire';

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
  /** Stands in for the route's parameter. */
  id?: string;
  query?: string;
  body?: object;
  /** For a socket event: what the caller sends first, whatever comes of it. */
  before?: object;
}

export interface AccessRule {
  roles: readonly Role[] | 'public';
  /**
   * `one`: about the scene's patient, whom strangers are told does not exist. `list`: strangers get an answer
   * without that patient. `own`: there is no way to name anyone but the caller. `none`: about no patient.
   */
  scope: 'one' | 'list' | 'own' | 'none';
  /** Makes a request that would succeed for someone who may. */
  attempt?(scene: Scene): Attempt | Promise<Attempt>;
}

const PUBLIC: AccessRule = { roles: 'public', scope: 'none' };
const OWN_SESSION: AccessRule = { roles: ROLES, scope: 'own' };
const PATIENT = ['patient'] as const;
const ASSISTANT = ['assistant'] as const;
const SPECIALIST = ['specialist'] as const;
const PARTIES = ['patient', 'assistant'] as const;
const ADMIN = ['admin'] as const;

function sending(body: object): () => Attempt {
  return () => ({ body });
}

function thePatient({ patient }: Scene): Attempt {
  return { id: patient.patientId };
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

async function anEntry({ record, patient }: Scene): Promise<Attempt> {
  return { id: await record(patient), body: { pulse: 71 } };
}

function aSlot({ programme, patient }: Scene): Attempt {
  return { body: { patient_id: patient.patientId, starts_at: toInstant(programme.clock.now()), duration_min: 15 } };
}

async function aVisit(scene: Scene): Promise<Attempt> {
  const { body } = await scene.assistant.call<{ id: string }>('POST', '/televisits', aSlot(scene).body);
  return { id: body.id, body: { visit_id: body.id, data: {} } };
}

async function aVisitToNote(scene: Scene): Promise<Attempt> {
  const { id } = await aVisit(scene);
  const socket = await openSocket(scene.programme.app, scene.patient.token);
  socket.send({ type: 'visit.join', visit_id: id });
  await socket.settle();
  return { id, body: { status: 'completed', note: 'Stable', follow_up: false } };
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
  const author = scene.caller === scene.assistant ? scene.assistant : scene.patient;
  const { body } = await author.call<{ id: string }>('POST', '/reminders', aNewReminder(scene).body);
  return { id: body.id, body: { title: 'Long walk' } };
}

/** Who may do what, written down apart from the routes themselves. Every route needs a line here. */
export const ROUTE_RULES: Record<string, AccessRule> = {
  'GET /': PUBLIC,
  'GET /app': PUBLIC,
  'GET /app/*': PUBLIC,
  'GET /health': PUBLIC,
  'GET /openapi.json': PUBLIC,
  'POST /auth/login': PUBLIC,

  'POST /auth/logout': OWN_SESSION,
  'GET /auth/account': OWN_SESSION,
  'GET /auth/disclaimer': OWN_SESSION,
  'PUT /auth/locale': { ...OWN_SESSION, attempt: sending({ locale: 'de' }) },
  'POST /auth/password': {
    ...OWN_SESSION,
    attempt: sending({ current_password: TEST_PASSWORD, new_password: 'another long one' }),
  },
  'POST /auth/disclaimer': {
    ...OWN_SESSION,
    attempt: ({ programme }) => ({ body: { version: programme.disclaimer.version } }),
  },

  'GET /admin/audit': { roles: ADMIN, scope: 'none' },
  'GET /admin/accounts': { roles: ADMIN, scope: 'none' },
  'POST /admin/staff': {
    roles: ADMIN,
    scope: 'none',
    attempt: sending({ user_id: 'new', display_name: 'New', role: 'admin' }),
  },
  'POST /admin/patients': {
    roles: ADMIN,
    scope: 'none',
    attempt: ({ programme, assistant }) => ({
      body: {
        ...{ code: 'HF-NEW', region: 'region_a', diagnosis_date: '2027-03-01', discharge_date: '2027-03-08' },
        diagnosing_specialist_id: programme.specialist.id,
        assistant_id: assistant.id,
      },
    }),
  },
  'PUT /admin/accounts/:id/contact': {
    roles: ADMIN,
    scope: 'one',
    attempt: ({ patient }) => ({ id: patient.id, body: { display_name: 'New', phone: '030 123' } }),
  },
  'POST /admin/accounts/:id/reset': { roles: ADMIN, scope: 'one', attempt: ({ patient }) => ({ id: patient.id }) },
  'POST /admin/accounts/:id/deactivate': { roles: ADMIN, scope: 'one', attempt: ({ patient }) => ({ id: patient.id }) },

  'GET /staff': { roles: ['specialist', 'admin'], scope: 'none' },
  'GET /patients': {
    roles: STAFF_ROLES,
    scope: 'list',
    attempt: ({ assistant }) => ({ query: `assistant_id=${assistant.id}` }),
  },
  'GET /dashboard': { roles: STAFF_ROLES, scope: 'list', attempt: anAlert },
  'GET /patients/:id': { roles: STAFF_ROLES, scope: 'one', attempt: thePatient },
  'GET /patients/:id/fhir': { roles: STAFF_ROLES, scope: 'one', attempt: thePatient },
  'GET /patients/:id/threshold-changes': { roles: STAFF_ROLES, scope: 'one', attempt: thePatient },
  'PUT /patients/:id/thresholds': {
    roles: SPECIALIST,
    scope: 'one',
    attempt: (scene) => ({ ...thePatient(scene), body: DEFAULT_THRESHOLDS }),
  },
  'PUT /patients/:id/assistant': {
    roles: SPECIALIST,
    scope: 'one',
    attempt: (scene) => ({ ...thePatient(scene), body: { assistant_id: scene.programme.assistant.id } }),
  },

  'GET /today': { roles: PATIENT, scope: 'own' },
  'POST /vitals/batch': {
    roles: PATIENT,
    scope: 'own',
    attempt: ({ programme }) => ({ body: { items: [programme.reading()] } }),
  },
  'PATCH /vitals/:id': { roles: PATIENT, scope: 'one', attempt: anEntry },
  'DELETE /vitals/:id': { roles: PATIENT, scope: 'one', attempt: anEntry },
  'GET /patients/:id/vitals': { roles: ROLES, scope: 'one', attempt: thePatient },

  'GET /alerts': { roles: STAFF_ROLES, scope: 'list', attempt: anAlert },
  'GET /alerts/:id': { roles: STAFF_ROLES, scope: 'one', attempt: anAlert },
  'POST /alerts/:id/acknowledge': { roles: SPECIALIST, scope: 'one', attempt: anAlert },
  'POST /alerts/:id/escalate': { roles: SPECIALIST, scope: 'one', attempt: anAlert },
  'POST /alerts/:id/close': { roles: SPECIALIST, scope: 'one', attempt: anAlert },
  'GET /tasks': { roles: STAFF_ROLES, scope: 'list', attempt: aTask },
  'POST /tasks/:id/complete': { roles: ASSISTANT, scope: 'one', attempt: aTask },

  'GET /televisits': { roles: ROLES, scope: 'list', attempt: aVisit },
  'GET /televisits/:id': { roles: ROLES, scope: 'one', attempt: aVisit },
  'POST /televisits': { roles: ASSISTANT, scope: 'one', attempt: aSlot },
  'POST /televisits/now': { roles: ASSISTANT, scope: 'one', attempt: aSlot },
  'POST /televisits/:id/cancel': { roles: ASSISTANT, scope: 'one', attempt: aVisit },
  'POST /televisits/:id/note': { roles: ASSISTANT, scope: 'one', attempt: aVisitToNote },
  'PUT /televisits/:id/draft': { roles: ASSISTANT, scope: 'one', attempt: aVisitToNote },

  'GET /reminders': { roles: ROLES, scope: 'list', attempt: aReminder },
  'POST /reminders': { roles: PARTIES, scope: 'one', attempt: aNewReminder },
  'PATCH /reminders/:id': { roles: PATIENT, scope: 'one', attempt: aReminder },
  'DELETE /reminders/:id': { roles: PARTIES, scope: 'one', attempt: aReminder },

  'GET /articles': { roles: ROLES, scope: 'none' },
  'GET /questionnaires/due': { roles: PATIENT, scope: 'own' },
  'GET /patients/:id/questionnaires': { roles: ROLES, scope: 'one', attempt: thePatient },
  'POST /responses': {
    roles: PATIENT,
    scope: 'own',
    attempt: async ({ patient }) => ({ body: (await duesFor(patient)).items.map((due) => responseTo(due))[0] }),
  },
};

/** For these, an attempt's `body` holds the message's fields. */
export const SOCKET_RULES: Record<string, AccessRule> = {
  ping: OWN_SESSION,
  'visit.join': { roles: PARTIES, scope: 'one', attempt: aVisit },
  'visit.leave': { roles: PARTIES, scope: 'one', attempt: aJoinedVisit },
  signal: { roles: PARTIES, scope: 'one', attempt: aJoinedVisit },
};
