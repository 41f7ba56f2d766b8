import { randomUUID } from 'node:crypto';

import type { Role } from '@telehf/domain/accounts/roles';
import type { EnrolmentBody } from '@telehf/domain/administration/schemas';
import { DAY, HOUR, toInstant } from '@telehf/domain/time';
import type { InjectOptions } from 'fastify';

import { hashPassword } from '../accounts/secrets';
import { startSession } from '../accounts/sessions';
import { readConfig } from '../config';
import { readyAccounts } from '../demo/ready-accounts';
import { createServer, type Server, type ServerOptions } from '../server';
import { TestClock } from './clock';
import { createTestDatabase } from './database';

export const TEST_PASSWORD = 'correct horse battery';
/** A Wednesday, 10:00 in Berlin. */
export const TEST_START = Date.parse('2027-03-10T09:00:00Z');
const USUAL_VALUES = { weight_kg: 80, systolic: 120, diastolic: 75, pulse: 70, spo2: 97, wellbeing: 4 };
const passwordHash = hashPassword(TEST_PASSWORD);

export interface Answer<Body> {
  status: number;
  body: Body;
}

export type Call = <Body = unknown>(
  method: InjectOptions['method'],
  url: string,
  body?: object,
) => Promise<Answer<Body>>;

export interface TestUser {
  /** The profile's id. */
  id: string;
  userId: string;
  token: string;
  /** Calls the API as this user. After time has been moved on, `renew` first. */
  call: Call;
  /** Starts a new session, since staff are locked after 15 idle minutes. */
  renew(): Promise<TestUser>;
}

export interface TestPatient extends TestUser {
  patientId: string;
}

/** The real server, in this process, with one member of staff in each role and one patient. */
export interface Programme extends Server {
  clock: TestClock;
  admin: TestUser;
  specialist: TestUser;
  assistant: TestUser;
  patient: TestPatient;
  addStaff(role: Role, userId?: string): Promise<TestUser>;
  /** A patient who first signed in `daysAgo` (today by default). */
  addPatient(options?: Partial<EnrolmentBody> & { daysAgo?: number }): Promise<TestPatient>;
  callWith(token?: string): Call;
  /** A batch item with unremarkable values. */
  reading(values?: { hours_ago?: number } & Record<string, unknown>): Record<string, unknown> & { id: string };
  close(): Promise<void>;
}

export interface ProgrammeOptions extends ServerOptions {
  clock?: TestClock;
  settings?: Record<string, string>;
}

export function callAs(app: Server['app'], token?: string): Call {
  return async (method, url, payload) => {
    const response = await app.inject({
      method,
      url,
      payload,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    return { status: response.statusCode, body: response.json() };
  };
}

export async function startProgramme(options: ProgrammeOptions = {}): Promise<Programme> {
  const { clock = new TestClock(TEST_START), settings = {} } = options;
  const database = await createTestDatabase(
    settings.DATA_DIR || settings.DATABASE_URL ? '' : undefined,
    process.env.TEST_DATABASE_TEMPLATE,
  );
  const config = readConfig({
    LOG_LEVEL: 'error',
    PROGRAMME_PHONE: '+49 30 23125 000',
    ...database.settings,
    ...settings,
  });
  const server = await createServer(config, { ...options, clock });
  const { app, store } = server;
  const accounts = readyAccounts(server, await passwordHash);
  const callWith = (token?: string): Call => callAs(app, token);
  let count = 0;

  function signIn(id: string, userId: string): Promise<TestUser> {
    const user: TestUser = {
      id,
      userId,
      token: '',
      call: (method, url, body) => callWith(user.token)(method, url, body),
      async renew() {
        user.token = await store.write((tx) => startSession(tx, id, clock.now()));
        return user;
      },
    };
    return user.renew();
  }

  async function addStaff(role: Role, userId = `${role}-${++count}`): Promise<TestUser> {
    return signIn(await store.write((tx) => accounts.staff(tx, role, userId, `Test ${userId}`, clock.now())), userId);
  }

  const admin = await addStaff('admin', 'admin');
  const specialist = await addStaff('specialist', 'specialist');
  const assistant = await addStaff('assistant', 'assistant');

  const addPatient: Programme['addPatient'] = async ({ daysAgo = 0, ...given } = {}) => {
    const code = `HF-${String(++count).padStart(3, '0')}`;
    const enrolment = {
      code,
      region: 'region_a',
      diagnosing_specialist_id: specialist.id,
      assistant_id: assistant.id,
    } as const;
    const row = await store.write((tx) =>
      accounts.patient(tx, { ...enrolment, ...given }, clock.now() - daysAgo * DAY),
    );
    return Object.assign(await signIn(row.profile_id, row.code), { patientId: row.id });
  };

  return {
    ...server,
    clock,
    admin,
    specialist,
    assistant,
    patient: await addPatient(),
    addStaff,
    addPatient,
    callWith,
    reading: ({ hours_ago = 0, ...values } = {}) => ({
      id: randomUUID(),
      measured_at: toInstant(clock.now() - hours_ago * HOUR),
      ...USUAL_VALUES,
      ...values,
    }),
    async close() {
      await app.close();
      await database.drop();
    },
  };
}
