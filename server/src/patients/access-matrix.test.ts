import { SECOND } from '@telehf/domain/time';
import { expect } from 'vitest';

import { ROUTE_RULES, SOCKET_RULES } from '../testing/access-rules';
import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { openSocket } from '../testing/socket';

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
  { name: 'the patient', role: 'patient', from: ({ patient }) => patient },
  { name: 'their assistant', role: 'assistant', from: ({ assistant }) => assistant },
  { name: 'a specialist', role: 'specialist', from: ({ programme }) => programme.addStaff('specialist') },
  { name: 'an administrator', role: 'admin', from: ({ programme }) => programme.addStaff('admin') },
];

async function setScene(programme, rule, { from }) {
  await programme.clock.advance(SECOND);
  const assistant = await programme.addStaff('assistant');
  const patient = await programme.addPatient({ assistant_id: assistant.id, daysAgo: 2 });
  const people = { programme, assistant, patient };
  const scene = { ...monitoring(programme), ...people, caller: await from(people) };
  return { ...scene, attempt: (await rule.attempt?.(scene)) ?? {} };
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

function expectedOutcome({ roles, scope }, { role, isStranger }) {
  if (!roles.includes(role)) return 'forbidden';
  return isStranger && scope === 'one' ? 'not_found' : 'done';
}

async function isAudited({ programme, patient, caller }, route) {
  const { body } = await programme.admin.call(
    'GET',
    `/admin/audit?patient_id=${patient.patientId}&actor_id=${caller.id}`,
  );
  return body.items.some(({ action }) => action === route);
}

test('every route and socket event has a rule, and names the same roles', ({ programme: { app, hub } }) => {
  const sorted = (roles) => (roles === 'public' ? roles : [...roles].sort());
  const rolesOf = (entries) => Object.fromEntries(entries.map(([name, { roles }]) => [name, sorted(roles)]));
  // HEAD comes with each GET, and the socket's own address is tried with its events.
  const routes = app.declaredRoutes
    .flatMap(({ method, url, config }) => [method].flat().map((each) => [`${each} ${url}`, config]))
    .filter(([name]) => !name.startsWith('HEAD ') && name !== 'GET /ws');

  expect(rolesOf(routes)).toEqual(rolesOf(Object.entries(ROUTE_RULES)));
  expect(rolesOf([...hub.handlers])).toEqual(rolesOf(Object.entries(SOCKET_RULES)));
});

const guardedRoutes = Object.keys(ROUTE_RULES).filter((route) => ROUTE_RULES[route].roles !== 'public');

test.for(guardedRoutes)('%s', async (route, { programme }) => {
  const rule = ROUTE_RULES[route];
  for (const caller of CALLERS) {
    const scene = await setScene(programme, rule, caller);
    const { attempt, patient } = scene;
    expect((await send(programme, route, attempt)).statusCode, 'nobody').toBe(401);

    const answer = await send(programme, route, attempt, scene.caller.token);
    const outcome = answer.statusCode < 300 ? 'done' : answer.json().error;
    expect(outcome, `${caller.name}: ${answer.body}`).toBe(expectedOutcome(rule, caller));

    const isShown = answer.body.includes(patient.patientId);
    if (caller.isStranger) expect(isShown, `what ${caller.name} sees`).toBe(false);
    if (caller.isStranger || outcome !== 'done') continue;
    if (rule.scope === 'list') expect(isShown, `what ${caller.name} sees`).toBe(true);
    if (caller.role !== 'patient' && ['one', 'list'].includes(rule.scope)) {
      expect(await isAudited(scene, route), `the trail of ${caller.name}`).toBe(true);
    }
  }
});

test.for(Object.keys(SOCKET_RULES))('the socket event %s', async (type, { programme }) => {
  const rule = SOCKET_RULES[type];
  await expect(openSocket(programme.app, 'not-a-token')).rejects.toThrow('401');
  for (const caller of CALLERS) {
    const scene = await setScene(programme, rule, caller);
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

test('only specialists and the patient’s own assistant hear of an alert and of what is done about it', async ({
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
  expect(heard).toEqual({ 'their assistant': both, 'a specialist': both });
});
