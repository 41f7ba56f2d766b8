import { randomUUID } from 'node:crypto';

import { ROLES } from '@telehf/domain/accounts/roles';
import { DAY, toInstant } from '@telehf/domain/time';
import { errorBody } from '@telehf/domain/wire';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import * as z from 'zod';

import { updateProfile } from './accounts/profiles';
import { startSession } from './accounts/sessions';
import { DEMO_PASSWORD, DEMO_SIGN_INS } from './demo/people';
import { createTestDatabase } from './testing/database';
import { startDemo } from './testing/demo-programme';
import { plausibleInput, shapeOf, variationsOf } from './testing/generated-input';
import { openSocket } from './testing/socket';

const PARTS = ['params', 'querystring', 'body'];
const TRIES = 60;
const VALUES_PER_SOURCE = 3;
const SIGN_IN = '/auth/login';

let database, server, faults, seen, tokens, profileIds, patientId;

beforeEach(async () => {
  [faults, seen, tokens, profileIds] = [new Set(), [], {}, {}];
  database = await createTestDatabase();
  const logDestination = {
    write: (line) => faults.add(`Logged: ${JSON.parse(line).route} ${JSON.parse(line).err?.message}`),
  };
  server = await startDemo({ ...database.settings, RATE_LIMIT: '1000000' }, { logDestination });
  for (const role of ROLES) await signIn(role);
  patientId = JSON.parse((await send({ method: 'GET', url: '/auth/account', role: 'patient' })).body).patient_id;
  await send({ method: 'POST', url: '/vitals/batch', role: 'patient' }, { body: { items: [newReading()] } });
});

afterEach(async () => {
  await server.app.close();
  await database.drop();
});

/** Also undoes a deactivation or a reset that a generated call made. One may have changed the user ID, too. */
function signIn(role) {
  return server.store.write(async (tx) => {
    const { id } = await tx.db
      .selectFrom('profiles')
      .select('id')
      .where((profile) => profile.and(profileIds[role] ? { id: profileIds[role] } : { user_id: DEMO_SIGN_INS[role] }))
      .executeTakeFirst();
    await updateProfile(tx, id, { active: 1, must_change_password: 0 });
    profileIds[role] = id;
    tokens[role] = await startSession(tx, id, server.clock.now());
  });
}

/** Each route, once for each role that may call it. */
function calls() {
  return server.app.declaredRoutes
    .filter(({ method }) => method !== 'HEAD')
    .flatMap(({ method, url, schema, config }) => {
      const given = PARTS.filter((part) => schema[part]).map((part) => [part, schema[part]]);
      const input = z.object({
        ...(url.endsWith('*') && { params: z.object({ '*': z.string() }) }),
        ...Object.fromEntries(given),
      });
      const roles = config.roles === 'public' ? ['patient'] : config.roles;
      return roles.map((role) => ({ method, url, role, input, shape: shapeOf(input), isData: !schema.hide }));
    });
}

function newReading() {
  const now = toInstant(server.clock.now());
  const values = { weight_kg: 90, systolic: 190, diastolic: 75, pulse: 70, spo2: 85, wellbeing: 2 };
  return { id: randomUUID(), measured_at: now, recorded_at: now, last_contact: now, ...values };
}

function knownTo({ role, url }) {
  const unguessable = {
    items: [[newReading()]],
    password: [DEMO_PASSWORD],
    current_password: [DEMO_PASSWORD],
    user_id: url === SIGN_IN ? ['HF-002'] : [],
    code: [],
  };
  const valuesOf = (field, source = '') =>
    seen.flatMap((found) =>
      found.role === role && found.field === field && found.url.endsWith(source) ? [found.value] : [],
    );
  // The ids for /alerts/:id are those that a list ending in /alerts gave.
  const list = /(\/[\w-]+)\/:id/.exec(url)?.[1];

  return (field) => {
    if (Object.hasOwn(unguessable, field)) return unguessable[field];
    const staff = ROLES.find((name) => name !== 'patient' && field.endsWith(`${name}_id`));
    if (staff) return [profileIds[staff]];
    if (field === 'visit_id') return valuesOf('id', '/televisits');
    if (field !== 'id') return valuesOf(field);
    if (list === '/accounts') return [...valuesOf('id', list), profileIds.patient];
    return list === '/patients' ? [patientId] : list ? valuesOf('id', list) : [];
  };
}

function remember({ role, url }, json) {
  const counts = new Map();
  JSON.parse(json, (field, value) => {
    counts.set(field, (counts.get(field) ?? 0) + 1);
    if (field && value !== null && counts.get(field) <= VALUES_PER_SOURCE) seen.push({ role, url, field, value });
    return value;
  });
}

const asText = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value));

async function send({ method, url, role }, input) {
  const { params, querystring, body } = input ?? {};
  const path = url.replace(/:(\w+)|\*/g, (star, name) =>
    encodeURIComponent(asText(params?.[name ?? star]).toWellFormed()),
  );
  const given = Object.entries(querystring ?? {}).filter(([, value]) => value !== undefined);
  const query = new URLSearchParams(given.flatMap(([name, value]) => [value].flat().map((one) => [name, asText(one)])));
  const headers = { authorization: `Bearer ${tokens[role]}`, 'content-type': 'application/json' };
  const response = await server.app.inject({ method, url: `${path}?${query}`, headers, payload: JSON.stringify(body) });

  const { statusCode: status } = response;
  const isOurs = response.headers['x-server-time'] && (status < 400 || errorBody.safeParse(response.json()).success);
  if (status >= 500 || !isOurs)
    faults.add(`${status} ${method} ${url} as ${role}: ${JSON.stringify(input).slice(0, 400)}`);
  return { status, body: response.body, isAccepted: status < 300 };
}

async function firstAccepted(call) {
  const inputs = fc.sample(fc.noBias(plausibleInput(call.shape, knownTo(call), server.clock.now())), TRIES);
  const valid = inputs
    .filter((input) => call.input.safeParse(input).success)
    .slice(0, PARTS.some((part) => call.input.shape[part]) ? TRIES : 1);
  if (valid.length === 0) faults.add(`No valid input could be generated for ${call.method} ${call.url}`);
  for (const input of valid) {
    const answer = await send(call, input);
    if (answer.isAccepted) return { input, answer };
  }
  return { input: valid[0] };
}

/** Reads everything, lists first, which is how the generator learns the programme's real ids and values. */
async function readEverything() {
  const reads = calls().filter(({ method, isData }) => method === 'GET' && isData);
  for (const call of reads.sort((a, b) => a.url.includes(':') - b.url.includes(':'))) {
    const { input, answer } = await firstAccepted(call);
    const unfiltered = await send(call, { params: input?.params });
    if (answer) remember(call, (unfiltered.isAccepted ? unfiltered : answer).body);
  }
}

/** Writes run in full and are then undone, so that every variation meets the same state. */
function rollWritesBack(isWanted) {
  const write = server.store.write.bind(server.store);
  return vi
    .spyOn(server.store, 'write')
    .mockImplementation((work) =>
      !isWanted()
        ? write(work)
        : write(async (tx) => Promise.reject({ undone: await work(tx) })).catch((outcome) =>
            'undone' in outcome ? outcome.undone : Promise.reject(outcome),
          ),
    );
}

test('no route fails on generated input, or later on what it has stored', { timeout: 600_000 }, async () => {
  await readEverything();
  let call;
  // A sign-in reads its own session back.
  const rollingBack = rollWritesBack(() => call.url !== SIGN_IN);
  const acceptedWrites = [];
  const [varied, neverAccepted] = [
    new Set(),
    new Set(calls().flatMap(({ method, url, isData }) => (isData ? `${method} ${url}` : []))),
  ];

  for (call of calls()) {
    const name = `${call.method} ${call.url}`;
    const { input, answer } = await firstAccepted(call);
    if (answer) neverAccepted.delete(name);
    // Members of staff share their reads, so one of them is enough.
    const key = call.method === 'GET' ? `${name} ${call.role === 'patient'}` : `${name} ${call.role}`;
    if (varied.has(key)) continue;
    varied.add(key);
    for (const variation of variationsOf(input, call.shape)) {
      if ((await send(call, variation)).isAccepted && call.method !== 'GET') acceptedWrites.push([call, variation]);
    }
  }

  rollingBack.mockRestore();
  // Administration goes last, since it can end the participation that the other calls need.
  for (const [call, input] of acceptedWrites.sort(([a], [b]) => (a.role === 'admin') - (b.role === 'admin'))) {
    const body = input?.body?.id && !call.url.includes(':') ? { ...input.body, id: randomUUID() } : input?.body;
    if ((await send(call, { ...input, body })).status === 401) await signIn(call.role);
  }
  await server.clock.advance(4 * DAY);
  for (const role of ROLES) await signIn(role);
  await readEverything();

  expect([...faults]).toEqual([]);
  expect(neverAccepted.size / varied.size, `Never got past the checks of ${[...neverAccepted]}`).toBeLessThan(0.15);
});

test('no socket event fails on generated input, and the socket goes on', async () => {
  await readEverything();
  for (const role of ROLES) {
    const known = knownTo({ role, url: '/ws' });
    for (const [type, { schema }] of server.hub.handlers) {
      const socket = await openSocket(server.app, tokens[role]);
      const shape = shapeOf(schema);
      const plausible = fc.sample(plausibleInput(shape, known, server.clock.now()), 20);
      for (const fields of [...plausible, ...variationsOf(plausible[0], shape)]) socket.send({ ...fields, type });
      for (const message of variationsOf({ type }, {})) socket.socket.send(JSON.stringify(message) ?? '');
      const deep = `${'['.repeat(50_000)}${']'.repeat(50_000)}`;
      const deepFields = Object.keys(shape.properties ?? {}).map(
        (field) => `${JSON.stringify({ ...plausible[0], type }).slice(0, -1)},"${field}":${deep}}`,
      );
      for (const raw of ['{', deep, Buffer.from([0xff, 0, 0xfe]), ...deepFields]) socket.socket.send(raw);

      // Messages are handled in order, so the answer to this one is the last.
      socket.send({ type: 'x'.repeat(300_000) });
      for (let refusal; refusal?.message !== 'A message can have at most 262144 bytes';) {
        refusal = await Promise.race([socket.next('error'), socket.closed]);
        if (!refusal.error) throw new Error(`${type} as ${role} closed the socket with ${refusal}`);
        if (refusal.error === 'server_error') faults.add(`${type} as ${role}`);
      }
      socket.socket.close();
    }
  }
  expect([...faults]).toEqual([]);
});
