import { DESK, expect, signIn, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';
import { recordVitals, storedVitals } from './support/vitals';

const CONFIRMED =
  'Your value is outside your agreed range. Your care team has been informed. If you have new complaints, contact your doctor or emergency services.';
const UNCONFIRMED =
  'Your value is outside your agreed range. It may not have reached your care team yet. If you have new complaints, contact your doctor or emergency services.';

const offlineReady = (page) =>
  page.waitForFunction(
    () => navigator.serviceWorker.controller && localStorage['telehf.cache.head']?.includes('token'),
  );

test('check 6: an entry made in flight mode is pending, and reaches the assistant after reconnecting', async ({
  openAs,
  programme,
}) => {
  const { patient, assistant } = programme;
  const desk = await openAs(assistant, { viewport: DESK });
  await button(desk, new RegExp(patient.userId)).click();
  const phone = await openAs(patient);
  await phone.context().setOffline(true);
  await recordVitals(phone, { Weight: '77,7' });
  await expect(shown(phone, '1 pending')).toBeVisible();
  await expect(button(phone, 'Sync status: 1 pending, You are offline')).toBeVisible();
  await checkScreen(phone, 'today-pending');

  await phone.context().setOffline(false);
  await expect(shown(phone, 'All sent')).toBeVisible();
  await expect(shown(phone, '1 pending')).toHaveCount(0);
  await expect(shown(desk, /77\.7/).first()).toBeVisible();
});

test('the advice says the care team is informed only once it is, and stays until dismissed', async ({
  openAs,
  programme,
}) => {
  const { patient, specialist, reading } = programme;
  await patient.call('POST', '/vitals/batch', { items: [reading({ hours_ago: 24, weight_kg: 80.5 })] });
  const page = await openAs(patient);
  await expect(shown(page, 'Your last entry')).toBeVisible();
  await page.context().setOffline(true);
  await recordVitals(page, { Weight: '82,5' });
  await expect(shown(page, UNCONFIRMED)).toBeVisible();
  await expect(shown(page, CONFIRMED)).toHaveCount(0);
  await checkScreen(page, 'advice-offline');

  await page.context().setOffline(false);
  await expect(shown(page, CONFIRMED)).toBeVisible();
  expect((await specialist.call('GET', '/alerts')).body.items).toMatchObject([
    { kind: 'weight_gain', severity: 'high' },
  ]);
  expect((await storedVitals(programme))[0].weight_kg).toBe(82.5);
  await page.reload();
  await button(page, 'I have read this').click();
  await expect(shown(page, /outside your agreed range/)).toHaveCount(0);
});

test('the app starts offline, with its history and its queue', async ({ openAs, programme }) => {
  const { patient, reading } = programme;
  await patient.call('POST', '/vitals/batch', { items: [reading({ hours_ago: 48, pulse: 63 })] });
  const first = await openAs(patient, { serviceWorkers: 'allow' });
  await offlineReady(first);
  const context = first.context();
  await context.setOffline(true);
  await recordVitals(first);
  await first.close();

  const page = await context.newPage();
  await page.goto('history');
  await expect(shown(page, /^63/)).toBeVisible();
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => storedVitals(programme)).toHaveLength(2);
});

test('two tabs share one queue, and each entry is sent once', async ({ openAs, programme }) => {
  const first = await openAs(programme.patient);
  const context = first.context();
  const second = await context.newPage();
  await second.goto('today');
  await expect(shown(second, 'Nothing due today.')).toBeVisible();
  await context.setOffline(true);
  await Promise.all([recordVitals(first, { Pulse: '71' }), recordVitals(second, { Pulse: '72' })]);
  for (const tab of [first, second]) await expect(shown(tab, '2 pending')).toBeVisible();

  await context.setOffline(false);
  for (const tab of [first, second]) {
    await expect(shown(tab, 'All sent')).toBeVisible();
    await tab.getByRole('tab', { name: 'History' }).click();
    await expect(button(tab, /^Edit the entry/)).toHaveCount(2);
  }
  expect((await storedVitals(programme)).map(({ pulse }) => pulse).sort()).toEqual([71, 72]);
});

test('behind a captive portal the entry waits and says why, until Send now gets through', async ({
  openAs,
  programme,
}) => {
  const page = await openAs(programme.patient);
  await page.route('**/vitals/batch', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
  );
  await recordVitals(page);
  await button(page, /^Sync status: 1 pending/).click();
  await expect(shown(page, /^Next try: \d\d:\d\d/)).toBeVisible();
  await checkScreen(page, 'sending-waiting');

  await page.unrouteAll();
  await button(page, 'Send now').click();
  await expect(shown(page, 'Everything has been sent')).toBeVisible();
  expect(await storedVitals(programme)).toHaveLength(1);
});

test('a refused entry is counted apart, shows its reason, and can be corrected', async ({ openAs, programme }) => {
  const page = await openAs(programme.patient);
  const moveIntoTheFuture = (route) =>
    route.continue({
      postData: route
        .request()
        .postData()
        .replace(/"measured_at":"\d{4}/, '"measured_at":"2999'),
    });
  await page.route('**/vitals/batch', moveIntoTheFuture, { times: 1 });
  await recordVitals(page, { Pulse: '77' });
  await button(page, 'Sync status: 1 not accepted').click();
  await expect(shown(page, 'The time of measurement cannot be in the future.')).toBeVisible();
  await checkScreen(page, 'sending-refused');

  await button(page, 'Discard').click();
  await checkScreen(page, 'discard');
  await button(page, 'Cancel').click();
  await button(page, 'Correct').click();
  await expect(page.getByLabel(/^Pulse/)).toHaveValue('77');
  await button(page, 'Save').click();
  await expect(shown(page, 'All sent')).toBeVisible();
  expect(await storedVitals(programme)).toMatchObject([{ pulse: 77 }]);
});

test('the queue outlives signing out, and another patient neither sees nor sends it', async ({ openAs, programme }) => {
  const [owner, other] = [programme.patient, await programme.addPatient()];
  await owner.call('POST', '/vitals/batch', { items: [programme.reading({ hours_ago: 30, weight_kg: 81.1 })] });
  const page = await openAs(owner);
  await expect(shown(page, /^81\.1/)).toBeVisible();
  await page.route('**/vitals/batch', (route) => route.abort());
  await recordVitals(page);
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(shown(page, /1 entry has not reached your care team/)).toBeVisible();
  await checkScreen(page, 'sign-out-unsent');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect.poll(() => page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toMatch(/81\.1|token/);
  await page.unrouteAll();

  await signIn(page, other.userId);
  await expect(shown(page, 'Nothing due today.')).toBeVisible();
  await expect(shown(page, 'All sent')).toBeVisible();
  expect(await storedVitals(programme, other)).toEqual([]);
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();

  await signIn(page, owner.userId);
  await expect.poll(() => storedVitals(programme)).toHaveLength(2);
});
