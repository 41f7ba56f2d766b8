import { DAY, HOUR, toInstant } from '@telehf/domain/time';
import { describe, expect } from 'vitest';

import { test as serverTest } from '../testing/fixture';

const test = serverTest.extend({
  vitals: async ({ programme }, provide) => {
    const { patient, specialist, store } = programme;
    await provide({
      post: async (items, rest) => (await patient.call('POST', '/vitals/batch', { items, ...rest })).body.results,
      patch: (entry, body) => patient.call('PATCH', `/vitals/${entry.id}`, body),
      remove: (entry, query = {}) => patient.call('DELETE', `/vitals/${entry.id}?${new URLSearchParams(query)}`),
      forStaff: async () =>
        (await (await specialist.renew()).call('GET', `/patients/${patient.patientId}/vitals`)).body.items,
      triggers: () => store.db.selectFrom('alert_triggers').selectAll().where('source_id', 'is not', null).execute(),
      ago: (duration) => toInstant(programme.clock.now() - duration),
    });
  },
});

describe('a batch', () => {
  test('is answered item by item, and a bad item refuses no other', async ({ programme: { reading }, vitals }) => {
    const good = reading({ spo2: 85 });
    const bad = [
      reading({ weight_kg: 29.9 }),
      reading({ systolic: 90, diastolic: 90 }),
      reading({ pulse: 70.5 }),
      reading({ hours_ago: -1 }),
      'text',
    ];
    expect(await vitals.post([...bad, good, good])).toMatchObject([
      { id: bad[0].id, status: 422, field: 'weight_kg' },
      { status: 422, error: 'diastolic_not_lower' },
      { status: 422, field: 'pulse' },
      { status: 422, error: 'in_future' },
      { id: null, status: 422 },
      { id: good.id, status: 201, high_alert: true },
      { id: good.id, status: 200, high_alert: true },
    ]);
    expect(await vitals.forStaff()).toHaveLength(1);
  });

  test('takes a time without seconds, and is listed with blank filters', async ({ programme, vitals }) => {
    await vitals.post([programme.reading({ measured_at: '2027-03-10T09:30+01:00' })]);
    const { patient } = programme;
    const { body } = await patient.call('GET', `/patients/${patient.patientId}/vitals?since=&limit=&cursor=`);
    expect(body.items).toMatchObject([{ measured_at: '2027-03-10T08:30:00.000Z' }]);
  });

  test('stores no time that would keep the list from loading', async ({ programme: { reading }, vitals }) => {
    const [farAhead, yearZero, kept] = [
      reading({ hours_ago: 1000, recorded_at: '9998-01-01T00:00:00Z' }),
      reading({ measured_at: '0000-01-01T00:00:00+01:00' }),
      reading(),
    ];
    expect(await vitals.post([farAhead, yearZero, kept])).toMatchObject([
      { status: 422, error: 'too_long_ago' },
      { status: 422, field: 'measured_at' },
      { status: 201 },
    ]);
    const stamp = { changed_at: '0001-01-01T00:00:00Z', sent_at: '9998-01-01T00:00:00Z' };
    expect((await vitals.patch(kept, { pulse: 71, ...stamp })).status).toBe(200);
    expect(await vitals.forStaff()).toMatchObject([{ id: kept.id, pulse: 71 }]);
  });

  test('holds at most 500 items', async ({ programme: { reading, patient }, vitals }) => {
    const items = Array.from({ length: 501 }, (_, index) =>
      reading({ hours_ago: index / 10, weight_kg: 200 - index / 4 }),
    );
    expect((await patient.call('POST', '/vitals/batch', { items })).status).toBe(422);
    expect((await vitals.post(items.slice(1, 500))).every(({ status }) => status === 201)).toBe(true);
  });

  test('sent many times at once stores one entry and one trigger', async ({ programme: { reading }, vitals }) => {
    const item = reading({ spo2: 85 });
    const answers = await Promise.all(Array.from({ length: 8 }, () => vitals.post([item])));
    expect(
      answers
        .flat()
        .map(({ status }) => status)
        .sort(),
    ).toEqual([...Array(7).fill(200), 201]);
    expect(await vitals.triggers()).toHaveLength(1);
  });

  test('cannot touch another patient’s entry', async ({ programme, vitals }) => {
    const item = programme.reading();
    await (await programme.addPatient()).call('POST', '/vitals/batch', { items: [item] });
    expect(await vitals.post([item])).toMatchObject([{ status: 422, error: 'id_taken' }]);
    expect([(await vitals.patch(item, { pulse: 99 })).status, (await vitals.remove(item)).status]).toEqual([404, 404]);
  });

  test('from a phone two days fast is stored at the true time, and keeps the phone’s', async ({
    programme: { reading },
    vitals,
  }) => {
    const phoneTime = vitals.ago(-2 * DAY + HOUR);
    await vitals.post([reading({ measured_at: phoneTime, recorded_at: phoneTime })], { sent_at: vitals.ago(-2 * DAY) });
    expect(await vitals.forStaff()).toMatchObject([
      { measured_at: vitals.ago(HOUR), clock_adjusted: true, phone_measured_at: phoneTime },
    ]);
  });

  test('of unknown time is compared with the weights before the last contact, also one that arrives later', async ({
    programme: { reading },
    vitals,
  }) => {
    const lost = { measured_at: toInstant(0), recorded_at: toInstant(0), last_contact: vitals.ago(6 * DAY) };
    await vitals.post([reading({ hours_ago: 8 * 24, weight_kg: 81 })]);
    expect(await vitals.post([reading({ ...lost, weight_kg: 82.5 })])).toMatchObject([
      { status: 201, high_alert: false },
    ]);
    expect(await vitals.post([reading({ hours_ago: 7 * 24, weight_kg: 80.5 })])).toMatchObject([{ high_alert: true }]);
  });

  test('does not count a deleted entry as a baseline', async ({ programme: { reading }, vitals }) => {
    const slip = reading({ hours_ago: 2, weight_kg: 70 });
    await vitals.post([slip]);
    await vitals.remove(slip);
    expect(await vitals.post([reading()])).toMatchObject([{ high_alert: false }]);
  });
});

describe('a change', () => {
  test('is judged by when it was made, and marked if it arrives late', async ({
    programme: { reading, clock },
    vitals,
  }) => {
    const entry = reading({ hours_ago: 24 });
    await vitals.post([entry]);
    expect((await vitals.patch(entry, { pulse: 71 })).status).toBe(200);
    const inTime = vitals.ago(0);
    await clock.advance(HOUR);
    for (const answer of [await vitals.patch(entry, { pulse: 72 }), await vitals.remove(entry)]) {
      expect(answer).toMatchObject({ status: 422, body: { error: 'edit_window_closed' } });
    }
    expect(
      (await vitals.patch(entry, { pulse: 72, changed_at: vitals.ago(3 * HOUR), sent_at: vitals.ago(3 * HOUR) }))
        .status,
    ).toBe(422);
    expect((await vitals.patch(entry, { pulse: 73, changed_at: inTime, sent_at: vitals.ago(0) })).status).toBe(200);
    expect(await vitals.forStaff()).toMatchObject([{ pulse: 73, edited: true, delivered_late: true }]);
  });

  test('is checked together with the values that it leaves, and cannot move the time', async ({
    programme: { reading },
    vitals,
  }) => {
    const entry = reading();
    await vitals.post([entry]);
    expect((await vitals.patch(entry, { systolic: 70 })).body).toMatchObject({ error: 'diastolic_not_lower' });
    expect((await vitals.patch(entry, { measured_at: vitals.ago(HOUR) })).body).toMatchObject({
      error: 'time_is_fixed',
    });
    await vitals.patch(entry, { spo2: null });
    expect(await vitals.forStaff()).toMatchObject([{ spo2: null, systolic: 120 }]);
  });

  test('made last wins between two phones, and staff see every version', async ({ programme: { reading }, vitals }) => {
    const entry = reading({ hours_ago: 5 });
    await vitals.post([entry]);
    await vitals.patch(entry, { pulse: 82, changed_at: vitals.ago(HOUR), device_id: 'new phone' });
    await vitals.patch(entry, { pulse: 81, changed_at: vitals.ago(2 * HOUR), device_id: 'old phone' });
    expect(await vitals.forStaff()).toMatchObject([
      {
        pulse: 82,
        versions: [
          { op: 'insert', pulse: 70 },
          { pulse: 82, applied: true },
          { pulse: 81, applied: false },
        ],
      },
    ]);
  });

  test('sent again undoes nothing, alerts no second time, and gets the same answer', async ({
    programme: { reading, patient },
    vitals,
  }) => {
    const entry = reading();
    const first = { spo2: 85, change_id: 'first' };
    await vitals.post([entry]);
    await vitals.patch(entry, first);
    await vitals.patch(entry, { spo2: 95, change_id: 'second' });
    expect((await vitals.patch(entry, first)).body).toEqual({ high_alert: true });
    expect(await vitals.post([entry])).toMatchObject([{ status: 200, high_alert: false }]);
    expect(await vitals.forStaff()).toMatchObject([{ spo2: 95 }]);

    await vitals.remove(entry, { change_id: 'third' });
    await vitals.post([entry]);
    await vitals.patch(entry, { spo2: 80, change_id: 'fourth' });
    expect(await vitals.forStaff()).toMatchObject([{ spo2: 95, deleted: true }]);
    expect((await patient.call('GET', `/patients/${patient.patientId}/vitals`)).body.items).toEqual([]);
    expect(await vitals.triggers()).toHaveLength(1);
  });

  test('that lowers a baseline raises the later entry’s alert', async ({ programme: { reading }, vitals }) => {
    const [earlier, later] = [reading({ hours_ago: 20, weight_kg: 82 }), reading({ weight_kg: 82.5 })];
    await vitals.post([earlier, later]);
    expect((await vitals.patch(earlier, { weight_kg: 80.2 })).body).toEqual({ high_alert: true });
    expect(await vitals.triggers()).toMatchObject([
      { source_id: later.id, value: 82.5, baseline_value: 80.2, limit_value: 2 },
    ]);
  });
});

test('entries are paged newest first, without a gap or a repeat', async ({
  programme: { reading, patient },
  vitals,
}) => {
  await vitals.post(Array.from({ length: 25 }, (_, index) => reading({ hours_ago: Math.floor(index / 3) })));
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await patient.call('GET', `/patients/${patient.patientId}/vitals?limit=4&cursor=${cursor}`);
    seen.push(...body.items);
    cursor = body.next;
  }
  expect(new Set(seen.map(({ id }) => id)).size).toBe(25);
  expect(seen.map((entry) => entry.measured_at)).toEqual(
    seen
      .map((entry) => entry.measured_at)
      .sort()
      .reverse(),
  );
});

test('vitals fall due from the day after the first sign-in, by the programme’s days', async ({
  programme: { patient, clock },
}) => {
  const dues = async () => (await patient.call('GET', '/today')).body.vitals_dues;
  expect(await dues()).toHaveLength(14);
  expect((await dues())[0]).toEqual({
    date: '2027-03-11',
    opens_at: '2027-03-10T23:00:00.000Z',
    closes_at: '2027-03-11T23:00:00.000Z',
  });
  await clock.advance(18 * DAY);
  expect((await dues())[0]).toEqual({
    date: '2027-03-28',
    opens_at: '2027-03-27T23:00:00.000Z',
    closes_at: '2027-03-28T22:00:00.000Z',
  });
});
