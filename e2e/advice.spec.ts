import { expect, test } from './support/fixtures';
import { button, checkFit, checkScreen, doubleTextSize, shown } from './support/screens';
import { translatePage } from './support/translator';
import { fillVitals, recordVitals, storedVitals } from './support/vitals';

const adviceOn = (page) => page.getByRole('region', { name: /^(Advice|Hinweis)$/ });

async function correctWeight(page, weight) {
  await button(page, /^Edit/).click();
  await page.getByRole('textbox', { name: /^Weight/ }).fill(weight);
  await button(page, 'Save').click();
  await page.waitForURL(/\/today$/);
}

test('advice names its value, follows a correction, and ends with it for good', async ({ openAs, programme }) => {
  const { patient, specialist, reading } = programme;
  await patient.call('POST', '/vitals/batch', { items: [reading({ hours_ago: 30 })] });
  const page = await openAs(patient);
  const advice = adviceOn(page);
  await expect(shown(page, 'Your last entry')).toBeVisible();
  await page.context().setOffline(true);
  await recordVitals(page, { Weight: '84.4' });
  await expect(advice).toContainText(/Weight: 84\.4\skgToday, \d\d:\d\d/);
  await correctWeight(page, '83.4');
  await expect(advice).toContainText('83.4');
  await expect(advice).not.toContainText('84.4');
  await correctWeight(page, '80.4');
  await expect(advice).toHaveCount(0);

  await page.context().setOffline(false);
  await expect(shown(page, 'All sent')).toBeVisible();
  await expect(advice).toHaveCount(0);
  expect((await specialist.call('GET', '/alerts')).body.items).toMatchObject([{ kind: 'weight_gain' }]);
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .not.toContain('"advice":"confirmed"');

  await recordVitals(page, { Oxygen: '85' });
  await expect(advice).toContainText(/has been informed.*SpO₂: 85\s%/);
  await expect(button(advice, /\+49 30 23125 000/)).toBeVisible();
  await checkScreen(page, 'advice-confirmed');
  const [latest] = await storedVitals(programme);
  await patient.call('DELETE', `/vitals/${latest.id}`);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(advice).toHaveCount(0);
});

test('advice on many values holds at 200% text in German', async ({ openAs, programme }) => {
  const page = await openAs(programme.patient, { viewport: { width: 360, height: 1800 } });
  for (const Oxygen of ['85', '84']) await recordVitals(page, { Systolic: '190', Diastolic: '110', Oxygen });
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await button(page, 'Zurück').click();
  await doubleTextSize(page);
  await expect(adviceOn(page)).toContainText(/Blutdruck: 190\/110.*SpO₂: 84.*Und 1 mehr/);
  await checkFit(page, 'advice-large');
});

test('values stay right while the browser translates the page', async ({ openAs, programme }) => {
  const { patient, reading } = programme;
  await patient.call('POST', '/vitals/batch', { items: [reading({ hours_ago: 30 })] });
  const page = await openAs(patient);
  await expect(shown(page, 'Your last entry')).toBeVisible();
  await translatePage(page);
  await expect(shown(page, /^80\.0\sKG$/)).toBeVisible();

  for (const [Weight, Systolic, Oxygen] of [
    ['81.3', '131', ''],
    ['80.6', '118', '95'],
  ]) {
    await button(page, 'RECORD VITALS').click();
    await fillVitals(page, { Weight, Systolic, Oxygen });
    await button(page, 'SAVE').click();
    await expect(shown(page, /^ALL SENT$/)).toBeVisible();
    const values = [`${Weight} KG`, `${Systolic}/75 MMHG`, '70 /MIN', ...(Oxygen ? [`${Oxygen} %`] : [])];
    await expect(shown(page, /^[\d./]+\s(KG|MMHG|\/MIN|%)$/)).toHaveText(values);
  }
});

test('the second half of a double tap on Save does not open the tab that appears under it', async ({
  openAs,
  programme,
}) => {
  const page = await openAs(programme.patient);
  const { x, y, width, height } = await page.getByRole('tab', { name: 'Televisits' }).boundingBox();
  const input = await page.context().newCDPSession(page);
  // The taps carry their own times, so that a slow machine does not stretch them apart.
  async function tap(timestamp, clickCount) {
    const press = { x: x + width / 2, y: y + height / 2, button: 'left', timestamp, clickCount };
    for (const type of ['mousePressed', 'mouseReleased'])
      await input.send('Input.dispatchMouseEvent', { type, ...press });
  }
  await button(page, 'Record vitals').click();
  await fillVitals(page);

  const start = Date.now() / 1000;
  await tap(start, 1);
  await expect(shown(page, 'Vitals recorded')).toBeVisible();
  await tap(start + 0.5, 2);
  await expect(page.getByRole('tab', { selected: true })).toHaveText(/Today/);
  await tap(start + 1, 2);
  await expect(page.getByRole('tab', { selected: true })).toHaveText(/Televisits/);
});
