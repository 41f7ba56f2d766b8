import { MINUTE, SECOND } from '@telehf/domain/time';

import { monitoring } from '../server/src/testing/monitoring';
import { TEST_PASSWORD } from '../server/src/testing/programme';
import { addWithHistory, rows } from './support/alerts';
import { DESK, expect, PHONE, signIn, test } from './support/fixtures';
import { button, checkFit, checkScreen, doubleTextSize, shown } from './support/screens';

const banner = (page) => page.getByRole('region', { name: /^(Alert banner|Alarmleiste)$/ });
const noticed = (page) => page.evaluate(() => window.noticed);

/** Notes each real chime and system notification as the page makes it. */
function listen() {
  window.noticed = { notes: 0, notifications: [] };
  const { start } = OscillatorNode.prototype;
  OscillatorNode.prototype.start = function (when) {
    window.noticed.notes++;
    start.call(this, when);
  };
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.noticed.notifications.push(`${title}: ${options.body}`);
    }
  };
}

async function openListening(openApp, { userId }) {
  const page = await openApp({ viewport: DESK, permissions: ['notifications'] });
  await page.addInitScript(listen);
  await page.clock.install();
  await page.reload();
  await signIn(page, userId);
  await expect(banner(page)).toContainText('No open high alerts');
  await expect(shown(page, /^Live$/)).toBeVisible();
  return page;
}

test('a gain is noticed on another screen and on a locked one', async ({ openApp, programme }) => {
  const { specialist, assistant } = programme;
  const { record, raise, act } = monitoring(programme);
  const patient = await addWithHistory(programme, 'HF-SECRET', 'Erika Beispiel');
  const other = await programme.addPatient();

  const locked = await openListening(openApp, assistant);
  await locked.clock.fastForward(16 * MINUTE);
  await expect(locked.getByRole('heading', { name: 'Locked' })).toBeVisible();
  const page = await openListening(openApp, specialist);
  await expect(shown(page, /^No mail server is set/)).toBeVisible();
  await checkScreen(page, 'banner-quiet');
  await page.getByRole('tab', { name: 'Cover' }).click();
  const placeBefore = await page.getByRole('heading', { name: 'Cover' }).boundingBox();

  await record(patient, { weight_kg: 83 });
  await expect(banner(page)).toContainText('New high alert · 1 open');
  await expect(page).toHaveTitle('(1) Cover · TeleHF');
  expect(await page.getByRole('heading', { name: 'Cover' }).boundingBox()).toEqual(placeBefore);
  const once = { notes: 2, notifications: ['New high alert: Open TeleHF to see it.'] };
  expect(await noticed(page)).toEqual(once);
  await checkScreen(page, 'banner-new');

  await locked.clock.fastForward(15 * SECOND);
  await expect(shown(locked, 'New high alert · 1 open')).toBeVisible();
  await expect(locked).toHaveTitle(/^\(1\) /);
  expect(await noticed(locked)).toEqual(once);
  expect(await locked.content()).not.toMatch(/HF-SECRET|Beispiel/);
  await checkScreen(locked, 'locked-new-alert');

  await button(banner(page), 'Silence the chime').click();
  await button(banner(page), /^New high alert/).click();
  await expect(shown(page, /Erika Beispiel/).first()).toBeVisible();
  await expect(banner(page)).toContainText('1 high alert is open');
  const second = await raise(other, { spo2: 85 });
  await expect(banner(page)).toContainText('New high alert · 2 open');
  expect((await noticed(page)).notes).toBe(once.notes);

  await locked.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await button(locked, 'Unlock').click();
  await expect(shown(locked, /^Live$/)).toBeVisible();
  await expect(locked).toHaveTitle(/^\(2\) /);
  await button(banner(locked), 'Dismiss the banner').click();
  const firstRow = await rows(locked).first().boundingBox();
  await act(second, 'escalate');
  await expect(banner(locked)).toContainText('A new task is on your work list');
  expect(await rows(locked).first().boundingBox()).toEqual(firstRow);
  await expect(page).toHaveTitle(/^\(1\) /);
  await locked.setViewportSize(PHONE);
  await checkScreen(locked, 'banner-task-phone');
  await button(banner(locked), /^A new task/).click();
  await expect(locked).toHaveURL(/staff\/tasks/);
  await expect(banner(locked)).toContainText('1 high alert is open');

  const { alertCountToken } = JSON.parse(await locked.evaluate(() => sessionStorage.getItem('telehf.credentials')));
  await button(locked, 'Settings').click();
  await button(locked, 'Sign out').click();
  await expect(locked).toHaveTitle(/^TeleHF/);
  await expect.poll(async () => (await programme.callWith(alertCountToken)('GET', '/alert-count')).status).toBe(401);
});

test('a specialist arranges cover, ends it, and moves a leaver’s patients', async ({ openAs, programme }) => {
  const colleague = await programme.addStaff('assistant', 'colleague');
  const standIn = await openAs(colleague);
  const page = await openAs(programme.specialist, { viewport: DESK });
  async function choose(field, name) {
    await button(page, new RegExp(`^${field}`))
      .last()
      .click();
    await page.getByRole('radio', { name }).click();
  }

  await page.getByRole('tab', { name: 'Cover' }).click();
  await button(page, 'Arrange cover').click();
  await choose('Who is away', 'Test assistant');
  await choose('Stand-in', 'Test assistant');
  await page.getByLabel('Last day').fill(await page.getByLabel('First day').inputValue());
  await button(page, 'Save').click();
  await expect(shown(page, /^Nobody can stand in for themselves/)).toBeVisible();
  await checkScreen(page, 'cover-dialog');
  await choose('Stand-in', 'Test colleague');
  await button(page, 'Save').click();
  await expect(shown(page, 'Test colleague stands in for Test assistant')).toBeVisible();
  await checkScreen(page, 'cover');
  await expect(rows(standIn)).toHaveCount(1);
  await expect(shown(standIn, /^You stand in for Test assistant/)).toBeVisible();
  await checkScreen(standIn, 'cover-stand-in');

  const large = await openAs(programme.specialist, {
    locale: 'de-DE',
    viewport: { width: 360, height: 720 },
    colorScheme: 'dark',
  });
  await large.getByRole('tab', { name: 'Vertretung' }).click();
  await doubleTextSize(large);
  await monitoring(programme).record(programme.patient, { spo2: 85 });
  await expect(banner(large)).toContainText(/hoher Alarm/);
  await checkFit(large, 'cover-large');

  await button(page, 'End now').click();
  await button(page, 'End cover').click();
  await expect(shown(standIn, programme.patient.userId)).toHaveCount(0);
  await expect(banner(standIn)).toContainText('No open high alerts');

  await button(page, /^Move all patients/).click();
  await choose('From', 'Test assistant');
  await choose('To', 'Test colleague');
  await checkScreen(page, 'cover-move');
  await button(page, 'Move patients').click();
  await expect(shown(page, '1 patient moved')).toBeVisible();
  await expect(shown(standIn, programme.patient.userId).first()).toBeVisible();
});
