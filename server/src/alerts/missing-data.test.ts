import { DAY, HOUR, MINUTE } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { hospitalStays } from '../testing/hospital-stays';
import { monitoring } from '../testing/monitoring';
import { raiseMissingData } from './missing-data';

// The tests start at 10:00 on 10 March in Berlin, the day of enrolment.
const UNTIL_THREE_WHOLE_DAYS = 14 * HOUR + 3 * DAY;

function watching(programme) {
  const helpers = monitoring(programme);
  const statuses = async () => (await helpers.alertsOf(programme.patient)).map(({ status }) => status);
  async function fallSilent() {
    await helpers.wait(4 * DAY);
    return (await helpers.alertsOf(programme.patient))[0];
  }
  return { ...helpers, ...hospitalStays(programme), statuses, fallSilent };
}

test('three whole programme days without a reading raise one low alert, which is never updated', async ({
  programme,
}) => {
  const { wait, alertsOf, statuses } = watching(programme);
  await wait(UNTIL_THREE_WHOLE_DAYS - 10 * MINUTE);
  expect(await statuses()).toEqual([]);
  await wait(10 * MINUTE);
  const alerts = await alertsOf(programme.patient);
  expect(alerts).toMatchObject([{ kind: 'missing_data', severity: 'low', trigger: { value: 3, limit_value: 3 } }]);
  await wait(9 * DAY);
  expect(await alertsOf(programme.patient)).toEqual(alerts);
});

test('the days are counted right across the change to summer time', async ({ programme }) => {
  const { wait, record, statuses } = watching(programme);
  await wait(16 * DAY);
  await record(programme.patient);
  await wait(UNTIL_THREE_WHOLE_DAYS - HOUR - 10 * MINUTE);
  expect(await statuses()).toEqual(['closed']);
  await wait(10 * MINUTE);
  expect(await statuses()).toEqual(['open', 'closed']);
});

test('a patient who never signs in is caught, and one who has left is not', async ({ programme }) => {
  const { admin, patient, specialist, assistant } = programme;
  const { wait, listed } = watching(programme);
  await admin.call('POST', `/admin/accounts/${patient.id}/deactivate`);
  await admin.call('POST', '/admin/patients', {
    code: 'HF-NEVER',
    region: 'region_a',
    diagnosis_date: '2027-03-01',
    discharge_date: '2027-03-08',
    diagnosing_specialist_id: specialist.id,
    assistant_id: assistant.id,
  });
  await wait(4 * DAY);
  expect(await listed({ urgency: 'low' })).toEqual(['HF-NEVER']);
});

test('a deleted reading does not count', async ({ programme }) => {
  const { wait, record, statuses } = watching(programme);
  await wait(2 * DAY);
  await programme.patient.call('DELETE', `/vitals/${await record(programme.patient)}`);
  await wait(2 * DAY);
  expect(await statuses()).toEqual(['open']);
});

test('only a reading of the last three days closes it, and with it its task', async ({ programme }) => {
  const { fallSilent, wait, act, record, statuses, listed } = watching(programme);
  await act(await fallSilent(), 'escalate');
  await wait(6 * DAY);
  await record(programme.patient, { hours_ago: 4 * 24 });
  expect(await statuses()).toEqual(['escalated']);

  await record(programme.patient, { hours_ago: 3 * 24 });
  expect(await statuses()).toEqual(['closed']);
  expect((await programme.assistant.call('GET', '/tasks')).body.items).toEqual([]);
  expect(await listed({ urgency: 'escalated' })).toEqual([]);
  await wait(DAY);
  expect(await statuses()).toEqual(['open', 'closed']);
});

test.for(['acknowledge', 'close'])('after "%s" it returns in three more whole days', async (action, { programme }) => {
  const { fallSilent, wait, act, statuses } = watching(programme);
  await act(await fallSilent(), action);
  await wait(UNTIL_THREE_WHOLE_DAYS - 10 * MINUTE);
  expect(await statuses()).toHaveLength(1);
  await wait(10 * MINUTE);
  expect(await statuses()).toHaveLength(2);
});

test.for(['acknowledge', 'escalate', 'close'])(
  '"%s" with a date makes a hospital stay, whose days do not count',
  async (action, { programme }) => {
    const { fallSilent, wait, act, statuses, alertsOf, staysOf } = watching(programme);
    const alert = await fallSilent();
    for (const paused_until of ['2027-03-13', '2072-03-24', '0001-01-01']) {
      expect((await act(alert, action, { paused_until })).body.error).toBe('pause_out_of_range');
    }
    await act(alert, action, { paused_until: '2027-03-20' });
    if (action !== 'close') await act((await alertsOf(programme.patient))[0], 'close');
    expect(await staysOf(programme.patient)).toMatchObject([
      { admitted_on: '2027-03-14', expected_until: '2027-03-20', created_by: { id: programme.specialist.id } },
    ]);
    await wait(6 * DAY + UNTIL_THREE_WHOLE_DAYS - 10 * MINUTE);
    expect(await statuses()).toEqual(['closed']);
    await wait(10 * MINUTE);
    expect(await statuses()).toEqual(['open', 'closed']);
  },
);

test('a second date changes the stay, also on an escalated alert', async ({ programme }) => {
  const { fallSilent, wait, act, staysOf } = watching(programme);
  const escalated = await act(await fallSilent(), 'escalate', { paused_until: '2027-05-01' });
  await wait(DAY);
  await act(escalated.body, 'close', { paused_until: '2027-03-17' });
  expect(await staysOf(programme.patient)).toMatchObject([{ admitted_on: '2027-03-14', expected_until: '2027-03-17' }]);
});

test('a reading during a pause closes the alert, and the patient is watched again', async ({ programme }) => {
  const { fallSilent, wait, act, record, statuses } = watching(programme);
  await act(await fallSilent(), 'acknowledge', { paused_until: '2027-05-13' });
  await record(programme.patient);
  expect(await statuses()).toEqual(['closed']);
  await wait(UNTIL_THREE_WHOLE_DAYS);
  expect(await statuses()).toEqual(['open', 'closed']);
});

test('the days up to the discharge do not count, unless the patient records at home before it', async ({
  programme,
}) => {
  const { wait, record, alertsOf } = watching(programme);
  const [onTheWard, homeEarly] = [programme.patient, await programme.addPatient()];
  await programme.store.write(({ db }) => db.updateTable('patients').set({ discharge_date: '2027-03-20' }).execute());
  await record(onTheWard);
  await wait(2 * DAY);
  await record(homeEarly);
  await wait(4 * DAY);
  expect(await alertsOf(homeEarly)).toHaveLength(1);
  await wait(4 * DAY + UNTIL_THREE_WHOLE_DAYS - 10 * MINUTE);
  expect(await alertsOf(onTheWard)).toEqual([]);
  await wait(10 * MINUTE);
  expect(await alertsOf(onTheWard)).toHaveLength(1);
});

test('timers that run at once raise it once', async ({ programme }) => {
  const patient = await programme.addPatient({ daysAgo: 5 });
  const moment = { now: programme.clock.now(), timeZone: 'Europe/Berlin' };
  await Promise.all(Array.from({ length: 4 }, () => raiseMissingData(programme.store, moment)));
  expect(await monitoring(programme).alertsOf(patient)).toMatchObject([{ revision: 1 }]);
});

test('every silent patient is found, also among more than one look takes in', async ({ programme }) => {
  const { store, addPatient } = programme;
  for (let count = 0; count < 204; count++) await addPatient();
  await watching(programme).fallSilent();
  const alerts = await store.db.selectFrom('alerts').select('patient_id').distinct().execute();
  expect(alerts).toHaveLength(205);
});
