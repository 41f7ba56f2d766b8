import { ALL_ROUTES } from '@telehf/domain/all-routes';
import { routeName } from '@telehf/domain/route';
import { SECOND } from '@telehf/domain/time';
import { expect } from 'vitest';

import { ATTEMPTS, SOCKET_RULES } from './testing/access-rules';
import { test } from './testing/fixture';
import { monitoring } from './testing/monitoring';
import { openSocket } from './testing/socket';

async function standIn({ programme, assistant }, { isOver }) {
  const user = await programme.addStaff('assistant');
  const specialist = await programme.addStaff('specialist');
  const cover = { absent_id: assistant.id, stand_in_id: user.id, until: '2027-03-20' };
  const { body } = await specialist.call('POST', '/covers', cover);
  if (isOver) await specialist.call('DELETE', `/covers/${body.id}`);
  return user;
}

const CALLERS = [
  {
    name: 'another patient',
    role: 'patient',
    isStranger: true,
    from: ({ programme }) => programme.addPatient({ daysAgo: 2 }),
  },
  {
    name: 'another assistant',
    role: 'assistant',
    isStranger: true,
    from: ({ programme }) => programme.addStaff('assistant'),
  },
  {
    name: 'a former stand-in',
    role: 'assistant',
    isStranger: true,
    from: (people) => standIn(people, { isOver: true }),
  },
  { name: 'the patient', role: 'patient', from: ({ patient }) => patient },
  { name: 'their assistant', role: 'assistant', from: ({ assistant }) => assistant },
  { name: 'a stand-in', role: 'assistant', from: (people) => standIn(people, { isOver: false }) },
  { name: 'a specialist', role: 'specialist', from: ({ programme }) => programme.addStaff('specialist') },
  { name: 'an administrator', role: 'admin', from: ({ programme }) => programme.addStaff('admin') },
];

async function setScene(programme, makeAttempt, { from }) {
  await programme.clock.advance(SECOND);
  const assistant = await programme.addStaff('assistant');
  const patient = await programme.addPatient({ assistant_id: assistant.id, daysAgo: 2 });
  const people = { programme, assistant, patient };
  const scene = { ...monitoring(programme), ...people, caller: await from(people) };
  return { ...scene, attempt: { id: patient.patientId, ...(await makeAttempt?.(scene)) } };
}

function send({ app }, route, { id, query = '', body }, token) {
  const [method, path] = route.split(' ');
  return app.inject({
    method,
    url: `${path.replace(/:\w+/, id)}?${query}`,
    payload: ['GET', 'DELETE'].includes(method) ? undefined : body,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
}

function expectedOutcome({ roles, about }, { role, isStranger }) {
  if (!roles.includes(role)) return 'forbidden';
  return isStranger && about === 'one patient' ? 'not_found' : 'done';
}

async function isAudited({ programme, patient, caller }, route) {
  const { body } = await programme.admin.call(
    'GET',
    `/admin/audit?patient_id=${patient.patientId}&actor_id=${caller.id}`,
  );
  return body.items.some(({ action }) => action === route);
}

test('the server has no route or socket event that these tests leave out', ({ programme: { app, hub } }) => {
  const served = app.declaredRoutes.flatMap(({ method, url }) => (method === 'HEAD' ? [] : `${method} ${url}`));
  const pages = ['GET /', 'GET /app', 'GET /app/*', 'GET /openapi.json', 'GET /ws'];
  expect(served.sort()).toEqual([...pages, ...ALL_ROUTES.map(routeName)].sort());
  expect([...hub.handlers.keys()].sort()).toEqual(Object.keys(SOCKET_RULES).sort());
});

// Written down apart from the tables of routes, so that a slip in one of them opens nothing unnoticed.
test('the public and patients have these calls and no others', () => {
  const openTo = (who) => ALL_ROUTES.filter(({ roles }) => roles.includes(who)).map(routeName);
  expect(openTo('public').sort()).toEqual(['GET /health', 'POST /auth/login']);
  expect(
    openTo('patient')
      .filter((name) => !name.includes(' /auth/'))
      .sort(),
  ).toEqual([
    'DELETE /reminders/:id',
    'DELETE /vitals/:id',
    'GET /articles',
    'GET /call-test/relay',
    'GET /patients/:id/questionnaires',
    'GET /patients/:id/vitals',
    'GET /questionnaires/due',
    'GET /reminders',
    'GET /sync',
    'GET /televisits',
    'GET /televisits/:id',
    'GET /today',
    'PATCH /reminders/:id',
    'PATCH /vitals/:id',
    'POST /call-requests',
    'POST /instruction-receipts',
    'POST /reminders',
    'POST /responses',
    'POST /vitals/batch',
    'PUT /call-test',
  ]);
});

test('only administrators administer, and they write nothing else', () => {
  for (const { method, path, roles } of ALL_ROUTES.filter((route) => route.about !== 'caller')) {
    if (path.startsWith('/admin/')) expect(roles, path).toEqual(['admin']);
    else if (method !== 'GET') expect(roles, path).not.toContain('admin');
  }
});

const guardedRoutes = ALL_ROUTES.filter(({ roles }) => roles !== 'public').map((route) => [routeName(route), route]);

test.for(guardedRoutes)('%s', async ([route, rule], { programme }) => {
  for (const caller of CALLERS) {
    const scene = await setScene(programme, ATTEMPTS[route], caller);
    const { attempt, patient } = scene;
    expect((await send(programme, route, attempt)).statusCode, 'nobody').toBe(401);
    // Only the ended are erased, and they are refused every call.
    if (route.endsWith('/erase') && scene.caller === patient) continue;

    const answer = await send(programme, route, attempt, scene.caller.token);
    const outcome = answer.statusCode < 300 ? 'done' : answer.json().error;
    expect(outcome, `${caller.name}: ${answer.body}`).toBe(expectedOutcome(rule, caller));

    const isShown = answer.body.includes(patient.patientId);
    if (caller.isStranger) expect(isShown, `what ${caller.name} sees`).toBe(false);
    if (caller.isStranger || outcome !== 'done') continue;
    if (rule.about === 'patients') expect(isShown, `what ${caller.name} sees`).toBe(true);
    if (caller.role !== 'patient' && ['one patient', 'patients'].includes(rule.about)) {
      expect(await isAudited(scene, route), `the trail of ${caller.name}`).toBe(true);
    }
  }
});

test.for(Object.keys(SOCKET_RULES))('the socket event %s', async (type, { programme }) => {
  const rule = SOCKET_RULES[type];
  await expect(openSocket(programme.app, 'not-a-token')).rejects.toThrow('401');
  for (const caller of CALLERS) {
    const scene = await setScene(programme, rule.attempt, caller);
    const socket = await openSocket(programme.app, scene.caller.token);
    if (scene.attempt.before) socket.send(scene.attempt.before);
    await socket.settle();
    socket.inbox.length = 0;

    socket.send({ type, ...scene.attempt.body });
    await socket.settle();
    const outcome = socket.inbox.find((message) => message.type === 'error')?.error ?? 'done';
    expect(outcome, caller.name).toBe(expectedOutcome(rule, caller));
  }
});

test('only specialists and the patient’s own assistant or stand-in hear of an alert and of what is done about it', async ({
  programme,
}) => {
  const { app, patient, assistant } = programme;
  const { raise, act } = monitoring(programme);
  const sockets = {};
  for (const { name, from } of CALLERS)
    sockets[name] = await openSocket(app, (await from({ programme, patient, assistant })).token);
  await act(await raise(patient, { spo2: 85 }), 'escalate');
  await sockets['their assistant'].next('task.new');

  const heard = {};
  for (const [name, socket] of Object.entries(sockets)) {
    await socket.settle();
    if (socket.inbox.length > 0) heard[name] = [...new Set(socket.inbox.map(({ type }) => type))];
  }
  const both = ['alert.new', 'patient.changed'];
  expect(heard).toEqual({ 'their assistant': both, 'a stand-in': [...both, 'task.new'], 'a specialist': both });
});
