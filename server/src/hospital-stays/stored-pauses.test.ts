import { DAY } from '@telehf/domain/time';
import { expect } from 'vitest';

import { up } from '../db/migrations/0011-hospital-stays';
import { test } from '../testing/fixture';
import { hospitalStays } from '../testing/hospital-stays';
import { monitoring } from '../testing/monitoring';

test('the pauses that 0.1.0 stored become stays, and silence nobody who has recorded since', async ({ programme }) => {
  const { wait, act, alertsOf, record } = monitoring(programme);
  const { staysOf, changeStay } = hospitalStays(programme);
  const [inHospital, atHome] = [programme.patient, await programme.addPatient()];
  const counts = async () => [(await alertsOf(inHospital)).length, (await alertsOf(atHome)).length];
  // In UTC it is still the 14th.
  await wait(Date.parse('2027-03-15T00:30+01:00') - programme.clock.now());
  for (const patient of [inHospital, atHome]) await act((await alertsOf(patient))[0], 'acknowledge');
  await wait(DAY);
  await record(atHome);

  await programme.store.write(async ({ db }) => {
    await db.schema.dropTable('hospital_stays').execute();
    await db.schema.dropIndex('missing_data_by_patient').execute();
    await db
      .updateTable('alert_steps')
      .set({ paused_until: '2027-03-26' })
      .where('status', '=', 'acknowledged')
      .execute();
    await db
      .updateTable('alerts')
      .set({ quiet_until: Date.parse('2027-03-27T00:00+01:00') })
      .execute();
    await up(db);
  });

  const pause = {
    admitted_on: '2027-03-15',
    expected_until: '2027-03-26',
    created_by: { id: programme.specialist.id },
  };
  expect(await staysOf(inHospital)).toMatchObject([{ ...pause, status: 'in_hospital' }]);
  expect(await staysOf(atHome)).toMatchObject([
    { ...pause, status: 'recorded_at_home', home_reading_on: '2027-03-16' },
  ]);
  await wait(4 * DAY);
  expect(await counts()).toEqual([1, 2]);
  await changeStay((await staysOf(inHospital))[0], { discharged_on: '2027-03-17' });
  await wait(DAY);
  expect(await counts()).toEqual([2, 2]);
});
