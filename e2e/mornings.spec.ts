import { expect, signIn, test } from './support/fixtures';
import { button, checkFit, checkScreen, doubleTextSize, shown } from './support/screens';
import { recordVitals, storedVitals } from './support/vitals';

const field = (page, name) => page.getByRole('textbox', { name: new RegExp(`^${name}`) });
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const hasOnDisk = (page, text) => page.evaluate((text) => JSON.stringify(localStorage).includes(text), text);

test('a weight outlasts the app being ended, and is saved although the cuff is flat', async ({ openAs, programme }) => {
  const first = await openAs(programme.patient);
  await button(first, 'Record vitals').click();
  await field(first, 'Weight').fill('82,5');
  await expect.poll(() => hasOnDisk(first, '82,5')).toBe(true);
  const page = await first.context().newPage();
  await first.close();

  await page.goto('today');
  await button(page, /^Finish your entry/).click();
  await expect(field(page, 'Weight')).toHaveValue('82,5');
  await expect(field(page, 'Systolic')).toBeFocused();
  await page.getByRole('radio', { name: '4 – Good' }).click();
  await button(page, 'Save').click();
  await expect(page.locator('[aria-invalid]')).toHaveCount(3);
  await page.getByRole('checkbox', { name: 'Could not measure the blood pressure' }).click();
  await expect(page.locator('[aria-invalid]')).toHaveCount(0);
  await checkScreen(page, 'record-flat-cuff');
  await button(page, 'Save').click();
  await expect(shown(page, 'Not measured')).toHaveCount(2);
  await expect(shown(page, 'All sent')).toBeVisible();
  await checkScreen(page, 'today-partial');

  await button(page, /^Edit the entry/).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Nothing was changed')).toBeVisible();
  expect(await storedVitals(programme)).toMatchObject([
    { weight_kg: 82.5, systolic: null, diastolic: null, pulse: null, edited: false },
  ]);

  await button(page, 'Record vitals').click();
  await expect(field(page, 'Weight')).toHaveValue('');
  await field(page, 'Weight').fill('77,7');
  await expect.poll(() => hasOnDisk(page, '77,7')).toBe(true);
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect.poll(() => hasOnDisk(page, '77,7')).toBe(false);
});

test('the reminder to measure comes at the chosen time, but not on a day that has its entry', async ({
  openAs,
  programme,
}) => {
  const page = await openAs(programme.patient);
  const reminder = shown(page, /^Time to measure/);
  await page.clock.install();
  await page.goto('reminders');
  await button(page, 'Choose a time').click();
  await page.getByLabel('Time', { exact: true }).fill('14:00');
  await checkScreen(page, 'daily-reminder-time');
  await button(page, 'Save').click();
  await checkScreen(page, 'daily-reminder');
  await openTab(page, 'Today');
  await recordVitals(page);
  await expect(shown(page, 'All sent')).toBeVisible();

  const passTwoOClock = async (daysAhead) => {
    await page.clock.setSystemTime(
      await page.evaluate((days) => new Date(Date.now() + days * 864e5).setHours(13, 59, 30), daysAhead),
    );
    await page.clock.runFor(90_000);
  };
  await page.context().setOffline(true);
  await passTwoOClock(0);
  await expect(reminder).toHaveCount(0);
  await passTwoOClock(1);
  await expect(reminder).toBeVisible();
  await button(page, 'Open').click();
  await expect(page).toHaveURL(/\/record$/);
});

test('the app can be installed, and in Safari is offered only while nothing waits', async ({ openAs, programme }) => {
  const page = await openAs(programme.patient);
  const { url, errors, manifest } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ display: 'kStandalone', startUrl: programme.url, scope: programme.url });
  for (const { src, sizes } of (await (await page.request.get(url)).json()).icons) {
    const width = (await (await page.request.get(src)).body()).readUInt32BE(16);
    expect(`${width}x${width}`).toBe(sizes);
  }

  await page.addInitScript(() => (navigator.standalone = false));
  await page.reload();
  const [tip, warning] = [shown(page, /Add to Home Screen/), shown(page, /kept in this browser only/)];
  await tip.scrollIntoViewIfNeeded();
  await checkScreen(page, 'install-tip');
  await page.context().setOffline(true);
  await recordVitals(page);
  await expect(warning).toBeVisible();
  await expect(tip).toHaveCount(0);
  await checkScreen(page, 'waits-in-safari');
  await page.context().setOffline(false);
  await button(page, 'Hide this tip').click();
  await expect(warning).toHaveCount(0);
  await page.reload();
  await expect(shown(page, 'All sent')).toBeVisible();
  await expect(tip).toHaveCount(0);
});

test('around a password reset, what waits is named, asked about, and in the end sent', async ({
  openAs,
  programme,
}) => {
  const { patient, admin, reading } = programme;
  const mistake = reading({ hours_ago: 3, pulse: 61 });
  await patient.call('POST', '/vitals/batch', { items: [mistake] });
  const page = await openAs(patient);
  const measured = (await button(page, /^Delete the entry/).getAttribute('aria-label')).slice(-5);
  const { body } = await admin.call('POST', `/admin/accounts/${patient.id}/reset`);
  await expect(button(page, 'Sign in')).toBeVisible();
  await button(page, /^Delete the entry/).click();
  await button(page, 'Delete').click();
  await button(page, /^Sync status: 1 pending/).click();
  await expect(shown(page, `Measured: Today, ${measured}`)).toBeVisible();
  await expect(shown(page, /^61/)).toBeVisible();

  await button(page, 'Sign in').click();
  await signIn(page, 'somebody-else');
  await expect(shown(page, /^1 entry of HF-001 has not reached/)).toBeVisible();
  await button(page, 'Cancel').click();
  await signIn(page, patient.userId, body.one_time_password);
  await expect(page.getByRole('heading', { name: 'Set a new password' })).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Record vitals first').click();
  await page
    .getByRole('button', { name: 'Back' })
    .or(page.getByRole('tab', { name: 'Today' }))
    .first()
    .click();
  await recordVitals(page, { Weight: '81' });

  await page.context().setOffline(false);
  await button(page, 'Set a new password').click();
  for (const input of await page.getByLabel(/new password$/i).all()) await input.fill('a sentence of my own');
  await button(page, 'Save password').click();
  await expect.poll(() => storedVitals(programme)).toMatchObject([{ weight_kg: 81 }, { deleted: true }]);
});

test('at 320 px in German and double text size, the advice, the dates and a touched value can be read', async ({
  openAs,
  programme,
}) => {
  const { patient, reading } = programme;
  const items = [20, 10, 2].map((days) => reading({ hours_ago: days * 24, weight_kg: 80 + days / 10 }));
  await patient.call('POST', '/vitals/batch', { items });
  const page = await openAs(patient, { locale: 'de-DE', viewport: { width: 320, height: 568 } });
  await doubleTextSize(page);
  await button(page, 'Werte eintragen').click();
  await expect(field(page, 'Gewicht')).toBeFocused();
  await checkFit(page, 'tiny-record');
  await page.keyboard.type('80\n120\n75\n70\n85');
  await page.getByRole('radio', { name: '4 – Gut' }).click();
  await button(page, 'Speichern').click();
  await expect(shown(page, /^Ihr Wert liegt außerhalb/).first()).toBeInViewport();
  expect(await shown(page, /^Gespeichert$/).count()).toBe(0);
  await checkFit(page, 'tiny-advice');

  await openTab(page, 'Verlauf');
  const chart = page.getByRole('img', { name: /^Gewicht, letzte/ });
  await chart.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await chart.click({ position: { x: 100, y: 100 } });
  await expect(page.locator('[aria-live]', { hasText: /82,0.kg/ })).toBeInViewport({ ratio: 0.99 });
  const dates = await chart
    .locator('text', { hasText: /\. / })
    .evaluateAll((all) => all.map((date) => date.getBoundingClientRect().toJSON()));
  expect(dates.length).toBeGreaterThan(1);
  dates.slice(1).forEach(({ left }, index) => expect(left).toBeGreaterThan(dates[index].right + 8));
  await checkFit(page, 'tiny-chart');
});
