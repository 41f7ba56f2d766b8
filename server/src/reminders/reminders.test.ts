import { randomUUID } from 'node:crypto';

import { MAX_REMINDERS } from '@telehf/domain/reminders/schemas';
import { DAY, HOUR, toInstant } from '@telehf/domain/time';
import { describe, expect } from 'vitest';

import { test } from '../testing/fixture';
import { openSocket } from '../testing/socket';

const TABLETS = { kind: 'medication', title: 'Tablets', times: ['08:00'], days: [1, 3], start_date: '2027-03-01' };
const ACCEPTED = { status: 200, body: { high_alert: false } };

const list = async (user, query = '') => (await user.call('GET', `/reminders${query}`)).body.items;
const post = (user, values = {}) => user.call('POST', '/reminders', { ...TABLETS, ...values });
const add = async (user, values = {}) => `/reminders/${(await post(user, values)).body.id}`;

describe('a patient’s own reminders', () => {
  test('are stored tidily, edited and deleted', async ({ programme: { patient } }) => {
    const url = await add(patient, { title: ' 50% <b>Ü</b> ', times: ['20:00', '08:00', '20:00'], days: [7, 1, 7] });
    expect(await list(patient)).toMatchObject([
      { title: '50% <b>Ü</b>', times: ['08:00', '20:00'], days: [1, 7], end_date: null, created_by: patient.id },
    ]);
    expect(await patient.call('PATCH', url, { end_date: '2027-04-01' })).toEqual(ACCEPTED);
    expect(await patient.call('PATCH', url, { kind: 'task' })).toEqual(ACCEPTED);
    expect(await list(patient)).toMatchObject([{ kind: 'task', end_date: '2027-04-01', from_staff: false }]);
    expect(await patient.call('DELETE', url)).toEqual(ACCEPTED);
    expect(await list(patient)).toEqual([]);
  });

  test('nothing that is sent again undoes a later change', async ({ programme: { patient } }) => {
    const id = randomUUID();
    const url = `/reminders/${id}`;
    const changes = [
      () => post(patient, { id }),
      () => patient.call('PATCH', url, { title: 'First', change_id: 'a' }),
      () => patient.call('PATCH', url, { mark: { date: '2027-03-10', done: true }, change_id: 'b' }),
      () => patient.call('PATCH', url, { mark: { date: '2027-03-10', done: false }, change_id: 'c' }),
      () => patient.call('PATCH', url, { title: 'Second', change_id: 'd' }),
      () => patient.call('DELETE', `${url}?change_id=e`),
    ];
    for (const [index, change] of changes.entries()) {
      expect(await Promise.all([change(), change()])).toMatchObject([ACCEPTED, ACCEPTED]);
      const before = await list(patient);
      expect(before.map(({ title }) => title).join()).toBe(['Tablets', 'First', 'First', 'First', 'Second', ''][index]);
      for (const earlier of changes.slice(0, index)) {
        expect(await earlier()).toMatchObject(ACCEPTED);
        expect(await list(patient)).toEqual(before);
      }
    }
  });

  test('of two phones the edit made last wins, and one phone’s edits keep their order', async ({ programme }) => {
    const { patient, clock } = programme;
    const url = await add(patient);
    async function edit(title, device_id, hoursAgo) {
      await patient.call('PATCH', url, { title, device_id, changed_at: toInstant(clock.now() - hoursAgo * HOUR) });
      return (await list(patient))[0].title;
    }
    expect(await edit('New', 'a', 1)).toBe('New');
    expect(await edit('Old, delivered late', 'b', 2)).toBe('New');
    expect(await edit('Clock set back', 'a', 5)).toBe('Clock set back');
  });

  test('two phones’ edits of different fields both stand, whichever arrives first', async ({ programme }) => {
    const { patient, clock } = programme;
    const url = await add(patient);
    const at = (hoursAgo) => toInstant(clock.now() - hoursAgo * HOUR);
    await patient.call('PATCH', url, { title: 'New title', device_id: 'a', changed_at: at(1) });
    await patient.call('PATCH', url, { title: 'Older title', times: ['09:00'], device_id: 'b', changed_at: at(2) });
    expect(await list(patient)).toMatchObject([{ title: 'New title', times: ['09:00'], rescheduled_at: at(2) }]);
  });

  test('are ticked dose by dose, and a date is done once all of its doses are', async ({ programme: { patient } }) => {
    const url = await add(patient, { times: ['08:00', '20:00'] });
    const date = '2027-03-10';
    async function tick(time, done) {
      await patient.call('PATCH', url, { mark: { date, time, done } });
      const [{ done_times, done_dates }] = await list(patient);
      return [done_times[date], done_dates];
    }
    expect(await tick('20:00', true)).toEqual([['20:00'], []]);
    expect(await tick('08:00', true)).toEqual([['08:00', '20:00'], [date]]);
    expect(await tick('08:00', true)).toEqual([['08:00', '20:00'], [date]]);
    expect(await tick('20:00', false)).toEqual([['08:00'], []]);

    await patient.call('PATCH', url, { times: ['09:00', '20:00'] });
    expect((await list(patient))[0].done_times).toEqual({ [date]: ['09:00'] });
    await patient.call('PATCH', url, { times: ['20:00'] });
    expect(await list(patient)).toMatchObject([{ done_times: { [date]: ['09:00'] }, done_dates: [] }]);
  });

  test('can be marked for a date, and list the last 30 days', async ({ programme: { patient, clock } }) => {
    const url = await add(patient, { times: ['08:00', '13:00', '20:00'] });
    await patient.call('PATCH', url, { mark: { date: '2027-03-10', done: true, until: '13:05' } });
    await patient.call('PATCH', url, { mark: { date: '2027-02-08', done: true } });
    expect(await list(patient)).toMatchObject([
      { done_dates: ['2027-02-08'], done_until: { '2027-02-08': '20:00', '2027-03-10': '13:00' } },
    ]);
    await clock.advance(DAY);
    expect((await list(patient))[0].done_times).toEqual({ '2027-03-10': ['08:00', '13:00'] });
  });

  test('bad input is refused with its field', async ({ programme: { patient } }) => {
    const url = await add(patient);
    for (const [values, field] of [
      [{ kind: 'party' }, 'kind'],
      [{ title: '  ' }, 'title'],
      [{ title: 'a\0b' }, 'title'],
      [{ times: [] }, 'times'],
      [{ times: ['24:00'] }, 'times.0'],
      [{ days: [] }, 'days'],
      [{ days: [0] }, 'days.0'],
      [{ start_date: '2027-02-30' }, 'start_date'],
      [{ start_date: '0027-03-01' }, 'start_date'],
      [{ end_date: '2027-02-28' }, 'end_date'],
      [{ days: [6, 7], end_date: '2027-03-05' }, 'days'],
    ]) {
      expect(await post(patient, values)).toMatchObject({ status: 422, body: { field } });
      expect(await patient.call('PATCH', url, values)).toMatchObject({ status: 422, body: { field } });
    }
    const both = { times: ['09:00'], mark: { date: '2027-03-10', done: true } };
    expect(await patient.call('PATCH', url, both)).toMatchObject({ status: 422, body: { field: 'mark' } });
    expect(await list(patient)).toMatchObject([TABLETS]);
  });

  test('are limited in number without shutting out staff, and listed in pages', async ({ programme }) => {
    const { patient, assistant } = programme;
    const answers = await Promise.all(Array.from({ length: MAX_REMINDERS + 1 }, () => post(patient)));
    expect(answers.flatMap(({ body }) => body.error ?? [])).toEqual(['too_many_reminders']);
    expect(await post(assistant, { patient_id: patient.patientId })).toMatchObject(ACCEPTED);

    const { body: first } = await patient.call('GET', '/reminders?limit=20');
    const all = [...first.items, ...(await list(patient, `?cursor=${first.next}`))];
    expect(all).toEqual(await list(patient));
    expect(all).toHaveLength(MAX_REMINDERS + 1);
  });
});

describe('reminders from staff', () => {
  test('reach a connected patient at once, who can only mark them', async ({ programme }) => {
    const { patient, assistant, app } = programme;
    const socket = await openSocket(app, patient.token);
    await socket.settle();
    const url = await add(assistant, { patient_id: patient.patientId });
    expect(await socket.next('patient.changed')).toMatchObject({ patient_id: patient.patientId });

    const readOnly = { status: 422, body: { error: 'reminder_read_only' } };
    expect(await patient.call('PATCH', url, { title: 'Mine' })).toMatchObject(readOnly);
    expect(await patient.call('DELETE', url)).toMatchObject(readOnly);
    const marking = { title: 'Only a label', mark: { date: '2027-03-10', done: true } };
    expect(await patient.call('PATCH', url, marking)).toEqual(ACCEPTED);
    expect(await list(assistant)).toMatchObject([{ title: 'Tablets', from_staff: true, done_dates: ['2027-03-10'] }]);

    expect(await assistant.call('DELETE', await add(patient, { title: 'Own' }))).toMatchObject(readOnly);
    expect(await assistant.call('DELETE', url)).toEqual(ACCEPTED);
    expect(await patient.call('PATCH', url, marking)).toEqual(ACCEPTED);
    expect(await list(patient)).toMatchObject([{ title: 'Own' }]);
  });

  test('take a value that was corrected after a lost reply', async ({ programme: { patient, assistant } }) => {
    const first = { id: randomUUID(), patient_id: patient.patientId };
    await post(assistant, first);
    expect(await post(assistant, { ...first, times: ['09:00'] })).toMatchObject(ACCEPTED);
    await post(patient, { ...first, title: 'Not theirs' });
    expect(await list(patient)).toMatchObject([{ title: 'Tablets', times: ['09:00'] }]);
  });

  test('need a patient who still takes part', async ({ programme: { patient, assistant, admin } }) => {
    expect(await post(assistant)).toMatchObject({ status: 422, body: { field: 'patient_id' } });
    await admin.call('POST', `/admin/accounts/${patient.id}/deactivate`, {});
    expect(await post(assistant, { patient_id: patient.patientId })).toMatchObject({ status: 409 });
  });
});

test('another patient’s reminders look as if they did not exist', async ({ programme }) => {
  const { patient, assistant, specialist } = programme;
  const url = await add(assistant, { patient_id: patient.patientId });
  const otherPatient = await programme.addPatient();
  for (const stranger of [otherPatient, await programme.addStaff('assistant')]) {
    expect(await list(stranger)).toEqual([]);
    expect((await stranger.call('GET', `/reminders?patient_id=${patient.patientId}`)).status).toBe(404);
    expect((await post(stranger, { patient_id: patient.patientId })).status).toBe(404);
    expect((await stranger.call('DELETE', url)).status).toBe(404);
  }
  expect((await otherPatient.call('PATCH', url, { mark: { date: '2027-03-10', done: true } })).status).toBe(404);
  expect((await post(otherPatient, { id: url.split('/').at(-1), title: 'Taken over' })).status).toBe(422);
  expect(await list(specialist, `?patient_id=${patient.patientId}`)).toMatchObject([{ ...TABLETS, done_dates: [] }]);
});
