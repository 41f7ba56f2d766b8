import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { test } from '../testing/fixture';
import { startProgramme, TEST_PASSWORD } from '../testing/programme';
import { openSocket } from '../testing/socket';
import { LIMITS } from './limits';

const JSON_BODY = { 'content-type': 'application/json' };
const bearer = ({ token }) => ({ authorization: `Bearer ${token}` });

async function programmeWith(options) {
  const programme = await startProgramme(options);
  onTestFinished(() => programme.close());
  return programme;
}

function expectOurRefusal(response, status, error) {
  expect([response.statusCode, response.json()]).toMatchObject([status, { error, message: expect.any(String) }]);
  expect(response.headers).toMatchObject({ 'x-server-time': '2027-03-10T09:00:00.000Z', 'cache-control': 'no-store' });
}

async function rawSocket({ app }) {
  if (!app.server.listening) await app.listen({ host: '127.0.0.1', port: 0 });
  return connect(app.server.address().port, '127.0.0.1');
}

describe('refusals', () => {
  test('each has the server’s time and our body, whoever made it', async ({ programme: { app, patient } }) => {
    const batch = { method: 'POST', url: '/vitals/batch', headers: { ...bearer(patient), ...JSON_BODY } };
    const cases = [
      [{ url: '/nothing' }, 404, 'not_found'],
      [{ method: 'PUT', url: '/today' }, 404, 'not_found'],
      [{ url: '/patients/%zz/vitals' }, 422, 'malformed'],
      [{ url: `/patients/${'a'.repeat(300)}/vitals` }, 404, 'not_found'],
      [{ url: '/today' }, 401, 'expired'],
      [{ url: `/ws?token=${patient.token}` }, 426, 'upgrade_required'],
      [{ ...batch, payload: '{"items": [' }, 422, 'malformed'],
      [{ ...batch, payload: '{"__proto__": {}, "items": []}' }, 422, 'malformed'],
      [{ ...batch, payload: '' }, 422, 'invalid'],
      [{ ...batch, payload: { items: Array(501).fill({}) } }, 422, 'invalid'],
      [{ ...batch, url: '/responses', payload: { answers: { ...Array(80_000).fill(0) } } }, 422, 'too_many_fields'],
      [{ ...batch, url: '/reminders', payload: { times: Array(400_000).fill(0) } }, 422, 'too_many_values'],
      [{ ...batch, payload: '['.repeat(100_000) + ']'.repeat(100_000) }, 422, 'too_many_values'],
      [{ ...batch, payload: ' '.repeat(LIMITS.bodyBytes + 1) }, 413, 'too_large'],
      [{ ...batch, headers: { ...batch.headers, 'content-type': 'text/plain' }, payload: '{}' }, 415, 'not_json'],
    ];
    for (const [request, status, error] of cases) expectOurRefusal(await app.inject(request), status, error);
  });

  test('so has that of broken HTTP and of a broken handshake', async ({ programme }) => {
    const upgrade = `GET /ws?token=${programme.patient.token} HTTP/1.1\r\nHost: a\r\nConnection: upgrade\r\nUpgrade: websocket`;
    for (const [request, status] of [
      ['nonsense', 400],
      [`GET /${'a'.repeat(17_000)} HTTP/1.1`, 431],
      [upgrade, 400],
    ]) {
      const socket = await rawSocket(programme);
      socket.write(`${request}\r\n\r\n`);
      const [head, body] = (await text(socket)).split('\r\n\r\n');
      expect(head).toMatch(new RegExp(`^HTTP/1.1 ${status} .*x-server-time: 2027`, 's'));
      expect(JSON.parse(body)).toEqual({ error: expect.any(String), message: expect.any(String) });
    }
  });

  test('a call that takes no body accepts an empty one', async ({ programme: { app, patient } }) => {
    const headers = { ...bearer(patient), ...JSON_BODY };
    expect((await app.inject({ method: 'POST', url: '/auth/logout', headers })).statusCode).toBe(200);
  });

  test('/health fails while the database takes no writes, and recovers', async ({ programme: { app, store } }) => {
    vi.spyOn(store, 'write').mockRejectedValueOnce(new Error('The disk is full'));
    expectOurRefusal(await app.inject('/health'), 503, 'unavailable');
    expect((await app.inject('/health')).json()).toEqual({ ok: true });
  });
});

describe('rate limits', () => {
  test('a session over its limit is refused, and others at its address are not', async () => {
    const { app, patient, addPatient } = await programmeWith({ settings: { RATE_LIMIT: '3' } });
    for (let count = 0; count < 3; count++) expect((await patient.call('GET', '/today')).status).toBe(200);
    const refused = await app.inject({ url: '/today', headers: bearer(patient) });
    expectOurRefusal(refused, 429, 'rate_limited');
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    for (let count = 0; count < 5; count++) expect((await (await addPatient()).call('GET', '/today')).status).toBe(200);
  });

  test('only failed sign-ins count against an address, and never against its sessions', async () => {
    const usual = LIMITS.failedSignInsPerMinute;
    Object.assign(LIMITS, { failedSignInsPerMinute: 2 });
    onTestFinished(() => void Object.assign(LIMITS, { failedSignInsPerMinute: usual }));
    const { app, patient } = await programmeWith({ settings: { TRUSTED_PROXY: '127.0.0.1' } });
    const signIn = (user_id, address = '192.0.2.1') =>
      app.inject({
        method: 'POST',
        url: '/auth/login',
        headers: { 'x-forwarded-for': address },
        payload: { user_id, password: TEST_PASSWORD },
      });

    for (let count = 0; count < 3; count++) expect((await signIn(patient.userId)).statusCode).toBe(200);
    for (const guess of ['one', 'two']) expect((await signIn(guess)).statusCode).toBe(401);
    expectOurRefusal(await signIn('three'), 429, 'too_many_attempts');
    expect((await signIn(patient.userId, '192.0.2.2')).statusCode).toBe(200);
    const headers = { ...bearer(patient), 'x-forwarded-for': '192.0.2.1' };
    expect((await app.inject({ url: '/today', headers })).statusCode).toBe(200);

    const atOnce = await Promise.all(Array.from({ length: 20 }, (_, guess) => signIn(`guess-${guess}`, '192.0.2.3')));
    expect(atOnce.map(({ statusCode }) => statusCode).sort()).toEqual([401, 401, ...Array(18).fill(429)]);
  });
});

describe('socket limits', () => {
  test('a session opens only so many, also at once, and a closed one makes room', async ({ programme }) => {
    const { app, patient, hub } = programme;
    const { token } = patient;
    const first = await openSocket(app, token);
    const tries = await Promise.allSettled(
      Array.from({ length: LIMITS.socketsPerSession + 4 }, () => openSocket(app, token)),
    );
    expect(tries.flatMap(({ reason }) => reason?.message ?? [])).toEqual(Array(5).fill(expect.stringContaining('429')));
    expectOurRefusal(await app.inject(`/ws?token=${token}`), 429, 'too_many_sockets');
    await first.settle();

    first.socket.close();
    await vi.waitFor(() => expect(hub.connections.size).toBe(LIMITS.socketsPerSession - 1));
    await (await openSocket(app, token)).settle();
    await (await openSocket(app, (await patient.renew()).token)).settle();
  });

  test('a large message gets an error, and a huge one or a flood closes only its socket', async ({ programme }) => {
    const open = () => openSocket(programme.app, programme.patient.token);
    const [large, huge, flood] = [await open(), await open(), await open()];
    large.send({ type: 'ping', padding: 'x'.repeat(LIMITS.socketMessageBytes) });
    huge.send({ type: 'ping', padding: 'x'.repeat(LIMITS.socketFrameBytes) });
    for (let count = 0; count <= LIMITS.socketMessages; count++) flood.send({ type: 'ping' });

    expect((await large.next('error')).error).toBe('too_large');
    expect((await huge.closed)[0]).toBe(1009);
    expect(await flood.closed).toEqual([1008, 'rate_limited']);
    await large.settle();
  });

  test('a session that ends while its socket opens does not keep it', async ({ programme: { app, patient } }) => {
    const { websocketServer } = app;
    const upgrade = websocketServer.handleUpgrade.bind(websocketServer);
    vi.spyOn(websocketServer, 'handleUpgrade').mockImplementationOnce(async (...given) => {
      await patient.call('POST', '/auth/logout');
      upgrade(...given);
    });
    expect(await (await openSocket(app, patient.token)).closed).toEqual([4401, 'expired']);
  });
});

test('the browser app has a content policy, caches only hashed files, and serves nothing outside its folder', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'telehf-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  mkdirSync(join(folder, 'app/assets'), { recursive: true });
  for (const file of ['app/index.html', 'app/assets/a.js', 'app/assets/a.js.br', 'outside.txt']) {
    writeFileSync(join(folder, file), file);
  }
  const { app } = await programmeWith({ settings: { APP_DIR: join(folder, 'app') } });

  const page = await app.inject('/app/staff/patients/1');
  expect([page.body, page.headers['cache-control']]).toEqual(['app/index.html', 'public, max-age=0']);
  expect(page.headers['content-security-policy']).toMatch(/^default-src 'self';.*frame-ancestors 'none'/);
  const script = await app.inject({ url: '/app/assets/a.js', headers: { 'accept-encoding': 'br' } });
  expect(script.headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  for (const path of ['assets/gone.js', '..%2Foutside.txt', 'a%00.js', 'index.html/a.js', `${'a'.repeat(300)}.js`]) {
    expectOurRefusal(await app.inject(`/app/${path}`), 404, 'not_found');
  }
  expectOurRefusal(await app.inject({ url: '/app/assets/a.js', headers: { range: 'bytes=900-' } }), 416, 'refused');
});

test('the log has one line for each request, with the route’s pattern and no data', async () => {
  const lines = [];
  const logDestination = { write: (line) => lines.push(JSON.parse(line)) };
  const { app, log, store, patient } = await programmeWith({ settings: { LOG_LEVEL: 'debug' }, logDestination });
  await patient.call('GET', `/patients/${patient.patientId}/vitals?limit=7`);
  await app.inject('/nothing/Meier');
  await app.inject('/patients/Meier%zz/vitals');
  await openSocket(app, patient.token);
  await app.injectWS(`/health?token=${patient.token}`);
  await sql`select cast(${'Meier'} as integer)`.execute(store.db).catch((err) => log.error({ err }, 'Failed'));

  const requests = lines.filter(({ msg }) => msg === 'request').map(({ route, status }) => [route, status]);
  expect(requests).toEqual([
    ['/patients/:id/vitals', 200],
    [undefined, 404],
    [undefined, 422],
    ['/ws', 101],
  ]);
  expect(JSON.stringify(lines)).not.toMatch(new RegExp(`${patient.token}|${patient.patientId}|Meier`));
});

test('a shutdown answers the request in progress, and tells sockets to reconnect', async ({ programme }) => {
  const { app, patient, reading } = programme;
  const live = await openSocket(app, patient.token);
  const body = JSON.stringify({ items: [reading()] });
  const request = await rawSocket(programme);
  const headers = `Host: a\r\nAuthorization: Bearer ${patient.token}\r\nContent-Type: application/json`;
  request.write(`POST /vitals/batch HTTP/1.1\r\n${headers}\r\nContent-Length: ${body.length}\r\n\r\n`);
  await once(app.server, 'request');

  const closing = app.close();
  expect(await live.closed).toEqual([1012, 'reconnect']);
  request.write(body);
  expect(await text(request)).toContain('"status":201');
  await closing;
});

test('the OpenAPI description has every route that is not a page or the socket', async ({ programme: { app } }) => {
  const { openapi, paths } = (await app.inject('/openapi.json')).json();
  expect(openapi).toBe('3.1.0');
  const routes = app.declaredRoutes.filter(({ method, schema }) => method !== 'HEAD' && !schema.hide);
  expect(routes.length).toBeGreaterThan(10);
  for (const { method, url, schema } of routes) {
    const operation = paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    expect(Object.keys(operation.responses), url).toEqual([...Object.keys(schema.response), 'default']);
    expect(Boolean(operation.requestBody), url).toBe(Boolean(schema.body));
  }
  expect(paths['/vitals/batch'].post).toMatchObject({
    security: [{ session: [] }],
    description: expect.stringContaining('For: patient.'),
  });
  expect(paths['/auth/login'].post.security).toEqual([]);
});
