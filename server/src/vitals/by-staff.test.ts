import { DAY, HOUR } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { openSocket } from '../testing/socket';

const entriesOf = async (user, { patientId }) => (await user.call('GET', `/patients/${patientId}/vitals`)).body.items;
const strike = (user, id, reason = 'Typed 38 for 83') => user.call('POST', `/vitals/${id}/strike`, { reason });
const undo = (user, id) => user.call('DELETE', `/vitals/${id}/strike`);
const triggersOf = async (user, alert) => (await user.call('GET', `/alerts/${alert.id}`)).body.triggers;

test('values phoned in are judged, stored once, and shown to the patient with who entered them', async ({
  programme,
}) => {
  const { app, patient, assistant, reading } = programme;
  const { record, alertsOf } = monitoring(programme);
  await record(patient, { hours_ago: 24, weight_kg: 80 });
  const socket = await openSocket(app, patient.token);
  const item = reading({ weight_kg: 82 });
  const enter = () => assistant.call('POST', `/patients/${patient.patientId}/vitals`, item);

  expect((await enter()).body).toEqual({ id: item.id, status: 201, high_alert: true });
  expect((await enter()).body).toEqual({ id: item.id, status: 200, high_alert: true });
  expect(await alertsOf(patient)).toMatchObject([{ kind: 'weight_gain', revision: 1 }]);
  expect(await entriesOf(patient, patient)).toMatchObject([
    { weight_kg: 82, entered_by: { id: assistant.id, display_name: 'Test assistant' } },
    { weight_kg: 80, entered_by: null },
  ]);
  expect(await socket.next('vitals.changed')).toEqual({ type: 'vitals.changed' });
  expect((await patient.call('PATCH', `/vitals/${item.id}`, { pulse: 71 })).body.error).toBe('entered_by_staff');
  expect((await patient.call('DELETE', `/vitals/${item.id}`)).body.error).toBe('entered_by_staff');
});

test('staff cannot enter a reading from the future, or for a patient who has left', async ({ programme }) => {
  const { patient, assistant, admin, reading } = programme;
  const enter = (values) => assistant.call('POST', `/patients/${patient.patientId}/vitals`, reading(values));
  expect(await enter({ hours_ago: -1 })).toMatchObject({
    status: 422,
    body: { error: 'in_future', field: 'measured_at' },
  });
  await admin.call('POST', `/admin/accounts/${patient.id}/deactivate`);
  expect(await enter({})).toMatchObject({ status: 409, body: { error: 'patient_ended' } });
  expect(await entriesOf(assistant, patient)).toEqual([]);
});

test('striking a mistyped baseline brings out the true gain that it hid', async ({ programme }) => {
  const { patient, assistant, specialist } = programme;
  const { record, raise, act, alertsOf } = monitoring(programme);
  await record(patient, { hours_ago: 60, weight_kg: 83 });
  const typo = await record(patient, { hours_ago: 48, weight_kg: 38 });
  await record(patient, { hours_ago: 24, weight_kg: 83.5 });
  await act(await raise(patient, { hours_ago: 1, weight_kg: 85.2 }), 'acknowledge');

  await strike(assistant, typo);
  await strike(assistant, typo, 'A repeat after a lost reply');
  const [real, putAway] = await alertsOf(patient);
  expect(real.status).toBe('open');
  expect(await triggersOf(specialist, real)).toMatchObject([{ value: 85.2, baseline_value: 83, reading_change: null }]);
  expect(putAway.trigger).toMatchObject({ baseline_value: 38, reading_change: 'struck' });

  await record(patient, { weight_kg: 84 });
  expect(await alertsOf(patient)).toMatchObject([{ revision: 1 }, {}]);
  const { body: detail } = await specialist.call('GET', `/patients/${patient.patientId}`);
  expect(detail.recent_weights.map(({ weight_kg }) => weight_kg)).toEqual([83, 83.5, 85.2, 84]);

  const seenBy = async (user) => (await entriesOf(user, patient)).find(({ id }) => id === typo);
  expect((await seenBy(specialist)).strikes).toMatchObject([
    { reason: 'Typed 38 for 83', by: { id: assistant.id }, undone: null },
  ]);
  expect(await seenBy(patient)).toMatchObject({ weight_kg: 38, struck: true });
  expect(await seenBy(patient)).not.toHaveProperty('strikes');
});

test('an undone strike counts again, is kept on record, and repeats nothing in an open alert', async ({
  programme,
}) => {
  const { patient, assistant, specialist } = programme;
  const { record, act, alertsOf } = monitoring(programme);
  const low = await record(patient, { hours_ago: 20, weight_kg: 78, spo2: 85 });
  await strike(assistant, low);
  expect((await patient.call('PATCH', `/vitals/${low}`, { spo2: 80 })).body.error).toBe('entry_struck');
  await record(patient, { weight_kg: 80.5 });
  expect(await alertsOf(patient)).toMatchObject([{ kind: 'spo2', status: 'open' }]);

  await undo(specialist, low);
  await undo(specialist, low);
  const [gain, oxygen] = await alertsOf(patient);
  expect(gain).toMatchObject({ kind: 'weight_gain', revision: 1, trigger: { value: 80.5, baseline_value: 78 } });
  expect(oxygen).toMatchObject({ revision: 1, trigger: { reading_change: null } });
  expect((await entriesOf(specialist, patient))[1]).toMatchObject({
    struck: false,
    strikes: [{ undone: { by: { id: specialist.id } } }],
  });

  await strike(assistant, low);
  await act(oxygen, 'acknowledge');
  await undo(assistant, low);
  expect((await alertsOf(patient))[0]).toMatchObject({ kind: 'spo2', status: 'open' });
});

test('a struck weight is no weight to the missing-data rule', async ({ programme }) => {
  const { addPatient, assistant } = programme;
  const { record, wait, alertsOf } = monitoring(programme);
  const patient = await addPatient({ daysAgo: 3 });
  const only = await record(patient);
  await strike(assistant, only);
  await wait(DAY + HOUR);
  expect(await alertsOf(patient)).toMatchObject([{ kind: 'missing_data', status: 'open' }]);
  await undo(assistant, only);
  expect(await alertsOf(patient)).toMatchObject([{ kind: 'missing_data', status: 'closed' }]);
});

test('a struck reading does not show that a patient is home before the discharge date', async ({ programme }) => {
  const { patient, assistant, store } = programme;
  const { wait, alertsOf } = monitoring(programme);
  await store.write(({ db }) => db.updateTable('patients').set({ discharge_date: '2027-03-20' }).execute());
  await wait(2 * DAY);
  const { body: mistake } = await assistant.call('POST', `/patients/${patient.patientId}/vitals`, programme.reading());
  await strike(assistant, mistake.id, 'Another patient’s values');
  await wait(4 * DAY);
  expect(await alertsOf(patient)).toEqual([]);
});
