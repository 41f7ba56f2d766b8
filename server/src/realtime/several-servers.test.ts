import { DAY, MINUTE, toInstant } from '@telehf/domain/time';
import { sql } from 'kysely';
import { describe, expect, vi } from 'vitest';

import { createServer } from '../server';
import { TestClock } from '../testing/clock';
import { test as withProgramme } from '../testing/fixture';
import { startSecondServer } from '../testing/second-server';
import { openSocket } from '../testing/socket';

const test = withProgramme.extend({
  second: async ({ programme }, provide) => {
    const second = await startSecondServer(programme);
    await provide(second);
    await second.app.close();
  },
});
const PATIENTLY = { timeout: 60_000 };

async function scheduleVisit({ assistant, patient, clock }) {
  const visit = { patient_id: patient.patientId, starts_at: toInstant(clock.now()), duration_min: 15 };
  return (await assistant.call('POST', '/televisits', visit)).body.id;
}

describe.runIf(process.env.TEST_DATABASE_URL)('two servers on one PostgreSQL', () => {
  test('an alert raised on one reaches the dashboards of both, once', async ({ programme, second }) => {
    const { specialist, patient, reading } = programme;
    const dashboards = [
      await openSocket(programme.app, specialist.token),
      await openSocket(second.app, specialist.token),
    ];
    await patient.call('POST', '/vitals/batch', { items: [reading({ spo2: 85 })] });
    await patient.call('POST', '/vitals/batch', { items: [reading({ pulse: 130 })] });
    for (const dashboard of dashboards) {
      expect((await dashboard.next('alert.new')).alert).toMatchObject({ kind: 'spo2', severity: 'high' });
      expect((await dashboard.next('alert.new')).alert).toMatchObject({ kind: 'pulse' });
    }
  });

  test('events of any size arrive whole and in order, and those of a failed write never', async ({
    programme,
    second,
  }) => {
    const { store, patient } = programme;
    const socket = await openSocket(second.app, patient.token);
    const tell = (gateway, message) => gateway.notify(patient.id, { type: 'error', error: 'test', message });
    const texts = Array.from({ length: 60 }, (_, index) => ['same', 'same', '🫀ü\0'.repeat(index * 500)][index % 3]);

    const failing = store.write(async (tx) => {
      tell(tx, 'rolled back');
      throw new Error('Refused');
    });
    await expect(failing).rejects.toThrow('Refused');
    for (const [index, text] of texts.entries()) {
      if (index % 4 === 0) await store.write(async (tx) => tell(tx, text));
      else await tell(store.push, text);
    }
    for (const text of texts) expect((await socket.next('error')).message).toBe(text);
  });

  test('a call’s parties see each other, and a large offer arrives before its candidates', async ({
    programme,
    second,
  }) => {
    const visit_id = await scheduleVisit(programme);
    const assistant = await openSocket(programme.app, programme.assistant.token);
    const patient = await openSocket(second.app, programme.patient.token);
    for (const party of [assistant, patient]) party.send({ type: 'visit.join', visit_id });
    for (const party of [assistant, patient]) {
      let state;
      do state = await party.next('visit.state');
      while (Object.keys(state.join_ids).length < 2);
      expect(state.status).toBe('live');
    }

    const offer = { type: 'offer', sdp: 'a=rtpmap:96 VP8/90000\r\n'.repeat(2000) };
    const signals = [offer, ...Array.from({ length: 20 }, (_, candidate) => ({ candidate }))];
    for (const [from, to] of [
      [assistant, patient],
      [patient, assistant],
    ]) {
      for (const data of signals) from.send({ type: 'signal', visit_id, data });
      for (const data of signals) expect((await to.next('signal')).data).toEqual(data);
    }
  });

  test('timers that fall due on both at the same moment act once', async ({ programme }) => {
    const { patient, store } = programme;
    const clock = new TestClock(programme.clock.now());
    const second = await createServer(programme.config, { clock });
    const announced = [];
    store.bus.subscribe(({ message }) => announced.push(message));
    await scheduleVisit(programme);

    await Promise.all([programme.clock, clock].map((each) => each.advance(4 * DAY + 31 * MINUTE)));
    await second.store.push.notify([], { type: 'pong' });
    await expect.poll(() => announced, PATIENTLY).toContainEqual({ type: 'pong' });
    await second.app.close();

    expect(announced.filter((message) => message.status === 'no_show')).toHaveLength(1);
    expect(announced.filter((message) => message.type === 'alert.new')).toHaveLength(1);
    const alerts = await store.db.selectFrom('alerts').select(['patient_id', 'kind', 'revision']).execute();
    expect(alerts).toEqual([{ patient_id: patient.patientId, kind: 'missing_data', revision: 1 }]);
  });

  test.for([
    ['deactivate', 'ended'],
    ['reset', 'expired'],
  ])('%s on one closes the account’s socket on the other', async ([action, reason], { programme, second }) => {
    const socket = await openSocket(second.app, programme.patient.token);
    await programme.admin.call('POST', `/admin/accounts/${programme.patient.id}/${action}`);
    expect(await socket.closed).toEqual([4401, reason]);
  });

  test('after losing its connections a server makes its apps reconnect, and hears again', async ({
    programme,
    second,
  }) => {
    const { specialist, patient, reading, store } = programme;
    const before = await openSocket(second.app, specialist.token);
    await before.settle();
    await sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(store.db);
    expect(await before.closed).toEqual([1012, 'reconnect']);

    const after = await vi.waitFor(() => openSocket(second.app, specialist.token), PATIENTLY);
    await patient.call('POST', '/vitals/batch', { items: [reading({ spo2: 85 })] });
    expect((await after.next('alert.new')).alert.kind).toBe('spo2');
  });

  test('a server that dies between a commit and its events leaves no revoked socket open', async ({
    programme,
    second,
  }) => {
    const { patient, store } = programme;
    const socket = await openSocket(second.app, patient.token);
    await socket.settle();
    vi.spyOn(store.bus, 'publish').mockImplementationOnce(() => undefined);
    await patient.call('POST', '/auth/logout');

    for (let seconds = 0; seconds < 60; seconds += 5) await second.clock.advance(5000);
    expect(await socket.closed).toEqual([4401, 'expired']);
  });

  test('events that could not be sent make the other server’s apps reconnect', async ({ programme, second }) => {
    const socket = await openSocket(second.app, programme.specialist.token);
    vi.spyOn(programme.store.bus.sender, 'query').mockRejectedValueOnce(new Error('Connection lost'));
    await programme.patient.call('POST', '/vitals/batch', { items: [programme.reading({ spo2: 85 })] });
    expect(await socket.closed).toEqual([1012, 'reconnect']);
  });
});
