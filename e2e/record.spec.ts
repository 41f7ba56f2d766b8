import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { DAY } from '@telehf/domain/time';
import Papa from 'papaparse';

import type { Programme } from '../server/src/testing/programme';
import { DESK, expect, PHONE, test } from './support/fixtures';
import { button, checkFit, checkScreen, doubleTextSize, shown } from './support/screens';

const GERMAN = { viewport: DESK, locale: 'de-DE' };

/** The PDF's pages. With SCREENSHOTS set, it is also saved. */
async function printedPages(page: Page, name: string): Promise<number | undefined> {
  const path = process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/${name}.pdf`;
  return String(await page.pdf({ format: 'A4', path })).match(/\/Type \/Page\b/g)?.length;
}

async function addCourse({ addPatient, reading, specialist }: Programme): Promise<string> {
  const patient = await addPatient({ daysAgo: 300, display_name: 'Made-up Muster' });
  const days: [daysAgo: number, weight_kg: number, systolic: number][] = [
    [200, 76, 110],
    [6, 80, 120],
    [5, 80.2, 122],
    [1, 80.4, 124],
    [0, 83, 170],
  ];
  const items = days.map(([daysAgo, weight_kg, systolic]) => reading({ hours_ago: 24 * daysAgo, weight_kg, systolic }));
  await patient.call('POST', '/vitals/batch', { items });
  await specialist.call('POST', `/patients/${patient.patientId}/notes`, {
    kind: 'medication',
    text: 'Torasemide doubled',
  });
  return patient.patientId;
}

test('one cursor reads every measure, by mouse and by keyboard, and a gap stays a gap', async ({
  openAs,
  programme,
}) => {
  const patientId = await addCourse(programme);
  const page = await openAs(programme.specialist, { viewport: { width: 1440, height: 900 } });
  await page.goto(`staff/patient/${patientId}`);
  const chart = (name: string) => page.getByRole('img', { name: new RegExp(`^${name}, last`) });
  const cursor = page.getByRole('slider');
  for (const name of ['Weight', 'Blood pressure', 'Pulse', 'SpO₂', 'Wellbeing'])
    await expect(chart(name)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeInViewport();
  await expect(cursor).toHaveAttribute(
    'aria-valuetext',
    /^Today.*83\.0.*170\/75.*High alert: Weight gain.*Torasemide doubled/,
  );
  await expect(chart('Weight').locator('path[stroke-width="1.5"]')).toHaveAttribute('d', /^(M[^ML]+L[^ML]+){2}$/);

  await cursor.press('ArrowLeft');
  await expect(shown(page, /^80\.4\skg$/)).toHaveCount(2);
  await expect(cursor).toHaveAttribute('aria-valuetext', /^Yesterday.*80\.4.*124\/75/);
  await cursor.press('ArrowLeft');
  await expect(shown(page, /· no reading$/)).toBeVisible();
  await cursor.press('PageUp');
  await expect(shown(page, /^Medication.* · Torasemide doubled$/)).toBeVisible();
  await checkScreen(page, 'record');
  await cursor.press('Escape');
  await expect(shown(page, /^Medication.* · Torasemide doubled$/)).toHaveCount(0);

  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(cursor).toHaveAttribute('aria-valuemax', '7');
  await chart('Pulse').hover({ position: { x: 60, y: 20 } });
  await expect(cursor).toHaveAttribute('aria-valuetext', /80\.0.*120\/75/);
  await page.getByRole('radio', { name: '1 year' }).click();
  await expect(chart('Weight')).toHaveAccessibleName(/365 days\. Values: 5\. Lowest 76\.0/);

  await page.setViewportSize(PHONE);
  await doubleTextSize(page);
  await chart('Weight').scrollIntoViewIfNeeded();
  await checkFit(page, 'record-phone-large');
});

test('the summary of a busy patient prints on one A4 page, and is audited', async ({ openAs, programme }) => {
  const { specialist, admin, clock, reading } = programme;
  const patient = await programme.addPatient({
    daysAgo: 60,
    display_name: 'Made-up Wilhelmine-Margarethe von Mustermann-Beispielhausen',
  });
  const path = `/patients/${patient.patientId}`;
  const long = (length: number) => 'Sacubitril/Valsartan 49/51 mg morgens und abends, '.repeat(50).slice(0, length);
  for (let daysAgo = 25; daysAgo > 0; daysAgo--) {
    await patient.call('POST', '/vitals/batch', {
      items: [reading({ hours_ago: 24 * daysAgo, spo2: 85, pulse: 100 + daysAgo })],
    });
    for (const { id, revision } of (await specialist.call('GET', '/alerts?status=open')).body.items)
      await specialist.call('POST', `/alerts/${id}/acknowledge`, { revision, comment: long(daysAgo * 20) });
  }
  const [admitted_on, discharged_on] = [40, 30].map((days) =>
    new Date(clock.now() - days * DAY).toISOString().slice(0, 10),
  );
  await specialist.call('POST', `${path}/hospital-stays`, { admitted_on, discharged_on, for_heart_failure: true });

  const page = await openAs(specialist, GERMAN);
  for (const [revision, length] of [200, 2000].entries()) {
    const contacts = {
      family_doctor: long(length / 17),
      relative: long(length / 17),
      relative_phone: '+49 30 23125 001',
    };
    await specialist.call('PUT', `${path}/clinical-summary`, {
      ...contacts,
      revision,
      nyha_class: 3,
      target_weight_kg: 79,
      medication: long(length),
    });
    await page.goto(`staff/patient/${patient.patientId}`);
    // Chromium makes no PDF while its own print dialog is under way.
    await page.evaluate(() => void (window.print = () => undefined));
    await button(page, 'Bericht drucken').click();
    await button(page, 'Drucken').click();
    const sheet = page.locator('.printout');
    await expect(sheet).toContainText(long(length).trim());
    await expect(sheet).toContainText(/Stationär wegen Herzinsuffizienz.*Nur \d+ von \d+ Einträgen/);
    expect(await printedPages(page, `summary-${length}`)).toBe(1);
  }
  await checkScreen(page, 'print-summary');
  const { body } = await admin.call('GET', `/admin/audit?patient_id=${patient.patientId}`);
  expect(body.items.filter(({ action }) => action.endsWith('/printouts'))).toHaveLength(2);
});

test.describe(() => {
  test.use({ settings: { REGION_A_NAME: '=1+1; "Süd"' } });

  test('the figures say how they are counted, and download as CSV in which text stays text', async ({
    openAs,
    programme,
  }) => {
    await addCourse(programme);
    const page = await openAs(programme.admin, GERMAN);
    await page.goto('staff/figures');
    // Three of the 29 days before today have a reading.
    await expect(page.getByRole('row', { name: /^Tage mit Messung, %/ })).toContainText(/erwarteten Tagen\.10,310,3–$/);
    await checkScreen(page, 'figures');

    const downloading = page.waitForEvent('download');
    await button(page, 'CSV herunterladen').click();
    const { data } = Papa.parse<string[]>(await readFile(await (await downloading).path(), 'utf8'), { delimiter: ';' });
    expect(data[0]?.slice(3, 5)).toEqual(['Alle Regionen', `'=1+1; "Süd"`]);
    expect(data.find(([name]) => name === 'Tage mit Messung, %')?.slice(3, 6)).toEqual(['10,3', '10,3', '']);

    await page.getByLabel('Erster Tag').fill('2001-01-01');
    await expect(shown(page, /^Dieser Zeitraum ist zu lang/)).toBeVisible();
    await page.getByRole('radio', { name: '1 Jahr' }).click();
    await page.setViewportSize(PHONE);
    const share = page.getByRole('row', { name: /^Tage mit Messung, %/ });
    await expect.poll(async () => (await share.boundingBox())?.width).toBeLessThan(PHONE.width);
    await share.scrollIntoViewIfNeeded();
    expect((await share.getByRole('cell').first().boundingBox())?.width).toBeGreaterThan(80);
    await checkScreen(page, 'figures-phone');
    await doubleTextSize(page);
    await checkFit(page, 'figures-phone-large');
  });
});
