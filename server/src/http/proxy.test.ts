import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { parseEnv } from 'node:util';

import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { freePort } from '../../../scripts/free-port';
import { findProgram } from '../../../scripts/programs';
import { readConfig } from '../config';
import { startProgramme } from '../testing/programme';

const nginx = findProgram('nginx');
const deployed = (name) => readFileSync(new URL(`../../../deploy/${name}`, import.meta.url), 'utf8');

/** Runs deploy/nginx.conf on loopback, with only its ports and paths replaced. */
async function startProxy(serverOrigin) {
  const folder = mkdtempSync(join(tmpdir(), 'telehf-'));
  const certificate = '-newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', `req -x509 -nodes -keyout privkey.pem -out fullchain.pem ${certificate}`.split(' '), {
    cwd: folder,
    stdio: 'ignore',
  });
  const port = await freePort();
  const site = deployed('nginx.conf')
    .replace('127.0.0.1:8080', new URL(serverOrigin).host)
    .replace('listen 80', `listen 127.0.0.1:${await freePort()}`)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll(/\/etc\/telehf\/tls|\/var\/log\/nginx/g, folder);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((kind) => `${kind}_temp_path tmp;`)
    .join('');
  // As a distribution's own file does, this logs whole requests unless the site says otherwise.
  const main = `daemon off; master_process off; pid pid; error_log error.log info; events {}
    http { access_log access.log; ${temporary}\n${site} }`;
  writeFileSync(join(folder, 'nginx.conf'), main);
  const child = spawn(nginx, ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'], { stdio: 'inherit' });
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exited;
    rmSync(folder, { recursive: true });
  });

  const ca = readFileSync(join(folder, 'fullchain.pem'));
  async function call(path, options = {}, body = undefined) {
    const [response] = await once(
      request(`https://127.0.0.1:${port}${path}`, { ca, ...options }).end(body),
      'response',
    );
    return { status: response.statusCode, headers: response.headers, body: await text(response) };
  }
  await vi.waitFor(() => call('/health'), { timeout: 60_000 });
  return {
    port,
    call,
    socket: (token) => new WebSocket(`wss://127.0.0.1:${port}/ws?token=${token}`, { ca }),
    logs: () =>
      readdirSync(folder)
        .flatMap((name) => (name.endsWith('.log') ? readFileSync(join(folder, name), 'utf8') : []))
        .join(''),
  };
}

test.runIf(nginx)('the TLS proxy carries calls and sockets, and logs no token or search text', async () => {
  const programme = await startProgramme({
    settings: { TRUSTED_PROXY: parseEnv(deployed('telehf.env')).TRUSTED_PROXY },
  });
  onTestFinished(() => programme.close());
  const { app, specialist, patient, reading } = programme;
  const proxy = await startProxy(await app.listen({ host: '127.0.0.1', port: 0 }));
  const as = ({ token }) => ({ authorization: `Bearer ${token}`, 'content-type': 'application/json' });

  const dashboard = proxy.socket(specialist.token);
  await once(dashboard, 'open');
  const alerted = once(dashboard, 'message');
  const batch = JSON.stringify({ items: [reading({ spo2: 85 })] });
  const stored = await proxy.call('/vitals/batch', { method: 'POST', headers: as(patient) }, batch);
  expect(stored).toMatchObject({ status: 200, headers: { 'x-server-time': expect.any(String) } });
  expect(String((await alerted)[0])).toContain('alert.new');

  const handOver = await proxy.call(`/patients/${patient.patientId}/fhir?q=Meier`, { headers: as(specialist) });
  expect(JSON.parse(handOver.body).link[0].url).toContain(`https://127.0.0.1:${proxy.port}/patients/`);

  // With the server down, nginx has errors to report about these very requests.
  await app.close();
  await expect(once(proxy.socket(specialist.token), 'open')).rejects.toThrow('502');
  await expect.poll(proxy.logs, { timeout: 60_000 }).toContain('GET /ws 502');
  expect(proxy.logs()).toContain('GET /ws 101');
  expect(proxy.logs()).not.toMatch(new RegExp(`${specialist.token}|Meier`));
});

test('the settings file for the service is valid, with its optional lines too', () => {
  const settings = deployed('telehf.env');
  expect(readConfig(parseEnv(settings))).toMatchObject({ DATA_DIR: '/var/lib/telehf', REGION_A_NAME: 'Region A' });
  const all = parseEnv(settings.replaceAll(/^#(?=\w)/gm, '').replace('TURN_SECRET=', `TURN_SECRET=${'s'.repeat(32)}`));
  expect(Object.keys(readConfig(all))).toEqual(expect.arrayContaining(Object.keys(all).filter((name) => all[name])));
});
