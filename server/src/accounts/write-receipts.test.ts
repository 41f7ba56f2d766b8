import { randomUUID } from 'node:crypto';

import { ALL_ROUTES } from '@telehf/domain/all-routes';
import { routeName } from '@telehf/domain/route';
import { HOUR, MINUTE, SECOND } from '@telehf/domain/time';
import { expect } from 'vitest';

import { ATTEMPTS } from '../testing/access-rules';
import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { storedRows } from '../testing/stored-rows';

const NEW_STAFF = { user_id: 'new', display_name: 'New', role: 'assistant' };

async function send({ app }, { token }, key, method, url, payload) {
  const headers = { authorization: `Bearer ${token}`, 'idempotency-key': key };
  const answer = await app.inject({ method, url, headers, payload: method === 'DELETE' ? undefined : payload });
  return { status: answer.statusCode, body: answer.json() };
}

async function dataOf({ store }) {
  const { audit_events: _trail, sessions, ...data } = await storedRows(store.db);
  return { ...data, sessions: sessions.length };
}

// Signing in again is harmless, and a second sign-out is told that the session is over.
const WRITES = ALL_ROUTES.filter(({ method, path }) => method !== 'GET' && !/^\/auth\/log(in|out)$/.test(path));

test(
  'every write that is sent again gets its first answer, and changes nothing more',
  { timeout: 60_000 },
  async ({ programme }) => {
    for (const route of WRITES) {
      await programme.clock.advance(SECOND);
      const assistant = await programme.addStaff('assistant');
      const patient = await programme.addPatient({ assistant_id: assistant.id, daysAgo: 2 });
      const caller = { assistant, patient }[route.roles[0]] ?? (await programme.addStaff(route.roles[0]));
      const scene = { ...monitoring(programme), programme, assistant, patient, caller };
      const { id = patient.patientId, query = '', body } = (await ATTEMPTS[routeName(route)]?.(scene)) ?? {};
      const request = [
        programme,
        caller,
        randomUUID(),
        route.method,
        `${route.path.replace(':id', id)}?${query}`,
        body,
      ];

      const first = await send(...request);
      expect(first.status, `${routeName(route)} ${first.body.message}`).toBeLessThan(300);
      const data = await dataOf(programme);
      expect(await send(...request), routeName(route)).toEqual(first);
      expect(await dataOf(programme), routeName(route)).toEqual(data);
    }
  },
);

test('an answer is for the same user and request alone, is stored sealed, and goes after an hour', async ({
  programme,
}) => {
  const { admin, clock, store } = programme;
  const key = randomUUID();
  const create = (user, body = NEW_STAFF) => send(programme, user, key, 'POST', '/admin/staff', body);

  const [first, overtaking] = await Promise.all([create(admin), create(admin)]);
  expect(first.status).toBe(201);
  expect(overtaking).toEqual(first);
  expect(await create(await admin.renew())).toEqual(first);
  expect((await create(await programme.addStaff('admin'))).body.error).toBe('user_id_taken');
  expect((await create(admin, { ...NEW_STAFF, display_name: 'Other' })).body.error).toBe('user_id_taken');
  const [{ sealed_answer }] = (await storedRows(store.db)).write_receipts;
  expect(sealed_answer + atob(sealed_answer)).not.toContain(first.body.one_time_password);

  await clock.advance(HOUR + 11 * MINUTE);
  expect((await create(await admin.renew())).body.error).toBe('user_id_taken');
  expect((await send(programme, admin, 'short', 'POST', '/admin/staff', NEW_STAFF)).body.field).toBe('idempotency-key');
});
