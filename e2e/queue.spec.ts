import { DAY, SECOND, toInstant } from '@telehf/domain/time';

import { createBackup } from '../server/src/backup/create';
import { restoreBackup } from '../server/src/backup/restore';
import { connect } from '../server/src/db/open';
import { createServer } from '../server/src/server';
import { expect, signIn, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';
import { fillVitals, recordVitals, storedVitals } from './support/vitals';

const INFORMED = /Your care team has been informed/;
const NOT_YET = /may not have reached your care team yet/;
const LOW = { Systolic: '80', Diastolic: '50' };

const cacheWritten = (page) => page.waitForFunction(() => localStorage['telehf.cache.head']?.includes('token'));

/** Really fills the browser's storage, the cache's place included, but for `spare` characters. */
const fillStorage = (page, spare) =>
  page.evaluate((spare) => {
    for (const key of Object.keys(localStorage)) if (key.startsWith('telehf.cache')) localStorage.removeItem(key);
    let length = 0;
    for (let step = 2 ** 23; step >= 1; step /= 2) {
      try {
        localStorage.setItem('filler', 'x'.repeat(length + step));
        length += step;
      } catch {
        continue;
      }
    }
    localStorage.setItem('filler', 'x'.repeat(length - spare));
  }, spare);

test('full storage keeps no reading from the care team, and no advice from the patient', async ({
  openAs,
  programme,
}) => {
  const page = await openAs(programme.patient);
  await cacheWritten(page);
  await page.context().setOffline(true);
  await button(page, 'Record vitals').click();
  await fillVitals(page, LOW);
  await fillStorage(page, 0);
  await button(page, 'Save').click();
  await expect(shown(page, /could not be saved on your device/)).toBeVisible();
  await expect(shown(page, NOT_YET)).toBeInViewport();
  await expect(page.getByLabel(/^Systolic/)).toHaveValue('80');
  await checkScreen(page, 'not-saved');

  await page.route('**/vitals/batch', (route) => route.fetch().then(() => route.abort()));
  await page.context().setOffline(false);
  const answerLost = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/vitals/batch'));
  await button(page, 'Save').click();
  await answerLost;
  await expect(shown(page, /could not be saved on your device/)).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Save').click();
  await expect(shown(page, INFORMED)).toBeVisible();
  expect(await storedVitals(programme)).toMatchObject([{ systolic: 80 }]);

  // Room for a reading, but not for the cache.
  await fillStorage(page, 1200);
  const pulled = page.waitForResponse(
    async (answer) => /\/sync\?/.test(answer.url()) && /77\.7/.test(await answer.text()),
  );
  await recordVitals(page, { Weight: '77,7' });
  await pulled;
  await expect(shown(page, 'All sent')).toBeVisible();
  await page.route(/\/sync\?/, (route) => route.abort());
  await page.reload();
  await expect(shown(page, /^77\.7/)).toBeVisible();
});

test('after a restore the app stops saying that all is sent, until it is again', async ({ openAs, programme }) => {
  const { clock, log } = programme;
  const file = test.info().outputPath('backup');
  await createBackup(programme.store, file, clock.now());
  const page = await openAs(programme.patient);
  await recordVitals(page, LOW);
  await expect(shown(page, INFORMED)).toBeVisible();

  await programme.app.close();
  const config = { ...programme.config, LOG_LEVEL: 'error', DATA_DIR: test.info().outputPath('restored') };
  const target = connect(config, log);
  await restoreBackup(target, file).finally(() => target.close());
  const { app, store } = await createServer(config, { clock });
  try {
    await app.listen({ host: '127.0.0.1', port: Number(new URL(programme.url).port) });
    await expect(shown(page, NOT_YET)).toBeVisible({ timeout: 30 * SECOND });
    await expect(shown(page, 'All sent')).toHaveCount(0);
    await button(page, /^Sync status: 1 pending/).click();
    await expect(shown(page, /restored from a backup/)).toBeVisible();
    await checkScreen(page, 'sending-again');

    await button(page, 'Sign in').click();
    await signIn(page, programme.patient.userId);
    await expect.poll(() => store.db.selectFrom('alerts').select('kind').execute()).toEqual([{ kind: 'bp_low' }]);
    await page.goto('today');
    await expect(shown(page, INFORMED)).toBeVisible();
    await expect(shown(page, 'All sent')).toBeVisible();
  } finally {
    await app.close();
  }
});

test('a changed limit reaches the open app, and a backlog of ticks neither goes first nor reloads everything', async ({
  openAs,
  programme: { patient, specialist },
}) => {
  const everyDay = { days: [1, 2, 3, 4, 5, 6, 7], start_date: toInstant(Date.now() - 2 * DAY).slice(0, 10) };
  for (let count = 0; count < 8; count++)
    await patient.call('POST', '/reminders', { kind: 'task', title: `Task ${count}`, times: ['08:00'], ...everyDay });
  const page = await openAs(patient);
  await cacheWritten(page);
  const { thresholds } = (await patient.call('GET', '/today')).body;
  await specialist.call('PUT', `/patients/${patient.patientId}/thresholds`, { ...thresholds, spo2_min: 94 });
  await page.waitForFunction(() => /spo2_min\W+94/.test(localStorage['telehf.cache.today']));
  await specialist.call('PUT', `/patients/${patient.patientId}/thresholds`, { ...thresholds, spo2_min: 95 });
  await page.waitForFunction(() => /spo2_min\W+95/.test(localStorage['telehf.cache.today']));

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Reminders' }).click();
  for (let count = 0; count < 8; count++) await page.getByRole('checkbox', { name: `Task ${count}` }).click();
  await page.getByRole('tab', { name: 'Today' }).click();
  await recordVitals(page, { Oxygen: '94' });
  await expect(shown(page, NOT_YET)).toBeVisible();

  const calls = [];
  page.on('request', (request) => calls.push(`${request.method()} ${new URL(request.url()).pathname}`));
  await page.context().setOffline(false);
  await expect(shown(page, 'All sent')).toBeVisible();
  const writes = calls.filter((call) => !call.startsWith('GET'));
  expect([writes[0], writes.length]).toEqual(['POST /vitals/batch', 9]);
  // Not one for each tick: the network's return, the socket's, a retry, and two for all the echoes.
  expect(calls.filter((call) => call === 'GET /sync').length).toBeLessThanOrEqual(5);
});

test('"Saved" and "Entry deleted" show only when they are true', async ({ openAs, programme }) => {
  const { patient, reading } = programme;
  const [old, gone] = [reading({ hours_ago: 23.9 }), reading()];
  await patient.call('POST', '/vitals/batch', { items: [old, gone] });
  const page = await openAs(patient);
  await button(page, /^Edit the entry/).click();
  await page.getByLabel(/^Pulse/).fill('75');
  await patient.call('DELETE', `/vitals/${gone.id}`);
  await button(page, 'Save').click();
  await expect(shown(page, /deleted on another device/)).toBeVisible();
  await expect(shown(page, /^Saved/)).toHaveCount(0);
  await checkScreen(page, 'edit-of-deleted');

  page.on('dialog', (dialog) => dialog.accept());
  await page.waitForFunction((id) => !localStorage['telehf.cache.vitals'].includes(id), gone.id);
  await page.goto('history');
  await button(page, /^Delete the entry/).click();
  await programme.clock.advance(600 * SECOND);
  await page.clock.setSystemTime(programme.clock.now());
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(shown(page, /can be changed for 24 hours/)).toBeVisible();
  await expect(shown(page, 'Entry deleted')).toHaveCount(0);
});
