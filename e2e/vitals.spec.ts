import { DESK, expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';
import { fillVitals, recordVitals, storedVitals } from './support/vitals';

const openHistory = (page) => page.getByRole('tab', { name: 'History' }).click();

test('check 4: 80/90 gets an inline error and is not saved, and neither is 90/90', async ({ openAs, programme }) => {
  const page = await openAs(programme.patient);
  await button(page, 'Record vitals').click();
  await page.getByLabel(/^Systolic/).fill('80');
  await page.getByLabel(/^Diastolic/).fill('90');
  await page.keyboard.press('Enter');
  const error = shown(page, 'The lower value must be less than the upper value.');
  await expect(error).toBeVisible();

  await fillVitals(page, { Systolic: '90', Diastolic: '90', Oxygen: '68' });
  await button(page, 'Save').click();
  await expect(error).toBeVisible();
  await expect(shown(page, /If this value is right, get medical help now/)).toBeVisible();
  await expect(page).toHaveURL(/\/record$/);
  expect(await storedVitals(programme)).toEqual([]);
  await checkScreen(page, 'record-errors');
});

test('three taps, digits and Next lead from Today to a saved entry', async ({ openAs, programme }) => {
  const patient = await programme.addPatient({ daysAgo: 3 });
  await patient.call('POST', '/vitals/batch', { items: [programme.reading({ hours_ago: 30 })] });
  const page = await openAs(patient);
  await expect(button(page, /Daily vitals/)).toBeVisible();
  await checkScreen(page, 'today-due');

  await button(page, /Daily vitals/).click();
  await expect(page.getByLabel(/^Weight/)).toBeFocused();
  await expect(page.getByLabel(/^Weight/)).toHaveValue('');
  await expect(shown(page, 'Last: 80.0')).toBeVisible();
  await checkScreen(page, 'record');
  for (const digits of ['80,4', '125', '78', '66', '']) await page.keyboard.type(`${digits}\n`);
  await page.getByRole('radio', { name: '5 – Very good' }).click();
  await button(page, 'Save').click();

  await page.waitForURL(/\/today$/);
  await expect(button(page, /Daily vitals/)).toHaveCount(0);
  await expect(button(page, /^Vitals recorded/)).toBeVisible();
  await expect(shown(page, 'All sent')).toBeVisible();
  expect((await storedVitals(programme, patient))[0]).toMatchObject({
    weight_kg: 80.4,
    systolic: 125,
    diastolic: 78,
    pulse: 66,
    spo2: null,
    wellbeing: 5,
  });
});

test('check 7: an entry can be changed for 24 hours, and one of 25 hours ago cannot', async ({ openAs, programme }) => {
  const { patient, reading } = programme;
  const [old, recent] = [reading({ hours_ago: 25, pulse: 61 }), reading({ hours_ago: 23, pulse: 62 })];
  await patient.call('POST', '/vitals/batch', { items: [old, recent] });
  const page = await openAs(patient);
  await openHistory(page);
  await expect(shown(page, /^61/)).toBeVisible();
  await expect(button(page, /^Edit the entry/)).toHaveCount(1);
  await checkScreen(page, 'history');
  await page.setViewportSize(DESK);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('heading', { name: 'Entries' })).toHaveCSS('color', 'rgb(243, 244, 246)');
  await checkScreen(page, 'history-dark');

  await button(page, /^Edit the entry/).click();
  await expect(page.getByLabel(/^Pulse/)).toHaveValue('62');
  await checkScreen(page, 'edit-entry');
  await page.goto(`entries/${old.id}`);
  await expect(shown(page, 'An entry can be changed for 24 hours after it was measured.')).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);
});

test('edits and deletions made offline reach the server, which keeps every version', async ({ openAs, programme }) => {
  const { patient, reading } = programme;
  await patient.call('POST', '/vitals/batch', { items: [reading({ hours_ago: 2 }), reading({ hours_ago: 1 })] });
  const page = await openAs(patient);
  await openHistory(page);
  await expect(button(page, /^Edit the entry/)).toHaveCount(2);
  await page.context().setOffline(true);

  await button(page, /^Edit the entry/)
    .first()
    .click();
  await page.getByLabel(/^Pulse/).fill('88');
  await button(page, 'Save').click();
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  await button(page, /^Delete the entry/)
    .last()
    .click();
  await checkScreen(page, 'delete-entry');
  await button(page, 'Delete').click();
  await expect(button(page, /^Edit the entry/)).toHaveCount(1);

  await page.context().setOffline(false);
  await expect
    .poll(() => storedVitals(programme, patient))
    .toMatchObject([{ pulse: 88, edited: true, versions: [{ pulse: 70 }, { pulse: 88 }] }, { deleted: true }]);
});

test('a weight 5 kg from the last one is questioned once, and leaving typed values asks first', async ({
  openAs,
  programme,
}) => {
  const { patient, reading } = programme;
  await patient.call('POST', '/vitals/batch', { items: [reading({ hours_ago: 5 })] });
  const page = await openAs(patient);
  await expect(shown(page, 'Your last entry')).toBeVisible();
  await button(page, 'Record vitals').click();
  await fillVitals(page, { Weight: '75' });
  await button(page, 'Back').click();
  await checkScreen(page, 'leave');
  await button(page, 'Keep editing').click();
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL(/\/record$/);
  await button(page, 'Save').click();
  await expect(shown(page, /You entered 75.0.kg. Your last weight was 80.0.kg/)).toBeVisible();
  await checkScreen(page, 'weight-check');
  await button(page, 'Yes, save it').click();
  await expect.poll(() => storedVitals(programme, patient)).toMatchObject([{ weight_kg: 75 }, { weight_kg: 80 }]);
  await expect(page).toHaveURL(/\/today$/);
});

test('three quick taps on Save make one entry, and a cleared SpO₂ is left out', async ({ openAs, programme }) => {
  const page = await openAs(programme.patient);
  await button(page, 'Record vitals').click();
  await fillVitals(page, { Oxygen: '8' });
  await page.getByLabel(/^Oxygen/).clear();
  await button(page, 'Save').evaluate((save) => [1, 2, 3].forEach(() => save.click()));
  await page.waitForURL(/\/today$/);
  await expect(shown(page, 'All sent')).toBeVisible();
  expect(await storedVitals(programme)).toMatchObject([{ spo2: null }]);
  expect((await programme.specialist.call('GET', '/alerts')).body.items).toEqual([]);
});

test('the German app takes a point as the decimal mark', async ({ openAs, programme }) => {
  const page = await openAs(programme.patient, { locale: 'de-DE' });
  await button(page, 'Werte eintragen').click();
  await expect(page.getByLabel(/^Gewicht/)).toBeFocused();
  await page.keyboard.type('82.5\n120\n75\n70\n');
  await page.getByRole('radio', { name: '4 – Gut' }).click();
  await button(page, 'Speichern').click();
  await expect(shown(page, /^82,5/)).toBeVisible();
  await expect.poll(() => storedVitals(programme)).toMatchObject([{ weight_kg: 82.5 }]);
});

test('a reading at 00:30 in Berlin is listed and charted on that date', async ({ openAs, programme }) => {
  const berlinDate = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Berlin' }).format(Date.now() - 4 * 86_400_000);
  const page = await openAs(programme.patient, { timezoneId: 'Europe/Berlin' });
  await button(page, 'Record vitals').click();
  await fillVitals(page);
  await button(page, 'Set an earlier time').click();
  await page.getByLabel('Date').fill(`${berlinDate.slice(0, 4) - 1}-01-15`);
  await button(page, 'Save').click();
  await expect(shown(page, /more than 90 days ago/)).toBeInViewport();
  await checkScreen(page, 'record-earlier');
  await page.getByLabel('Date').fill(berlinDate);
  await page.getByLabel('Time').fill('00:30');
  await button(page, 'Save').click();
  await expect(shown(page, /00:30. That is over 24 hours ago, so you cannot change/)).toBeVisible();
  await checkScreen(page, 'too-old-to-change');
  await button(page, 'Yes, save it').click();
  await expect.poll(() => storedVitals(programme)).toMatchObject([{ measured_at: expect.stringMatching(/T2[23]:30/) }]);

  await openHistory(page);
  const chartAndList = shown(page, new RegExp(`\\b${Number(berlinDate.slice(8))} \\w{3}.*, 00:30`));
  await expect(chartAndList).toHaveCount(2);
});

test('touching the chart shows that day’s value, and the chart has a text alternative', async ({
  openAs,
  programme,
}) => {
  const { patient, reading } = programme;
  const items = [5, 4, 1, 0].map((days) => reading({ hours_ago: days * 24, weight_kg: 80 + days / 10 }));
  await patient.call('POST', '/vitals/batch', { items });
  const page = await openAs(patient);
  await openHistory(page);
  await page.getByRole('radio', { name: '7 days' }).click();
  const chart = page.getByRole('img', {
    name: /Weight, last 7 days. Values: 4. Lowest 80.0.kg, highest 80.5.kg, latest 80.0.kg/,
  });
  await expect(chart.locator('polyline')).toHaveCount(2);
  await chart.click({ position: { x: 45, y: 100 } });
  await expect(page.locator('[aria-live]', { hasText: /80.5.kg/ })).toBeVisible();
});

test('a phone two days fast stores the true time, marked as adjusted', async ({ openAs, programme }) => {
  const page = await openAs(programme.patient);
  await page.clock.setSystemTime(Date.now() + 2 * 86_400_000);
  await recordVitals(page);
  await expect.poll(() => storedVitals(programme)).toMatchObject([{ clock_adjusted: true }]);
  const [{ measured_at }] = await storedVitals(programme);
  expect(Math.abs(Date.parse(measured_at) - Date.now())).toBeLessThan(3_600_000);
});
