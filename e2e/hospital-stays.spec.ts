import { DAY } from '@telehf/domain/time';

import { addDays, dateAt } from '../server/src/calendar';
import { hospitalStays } from '../server/src/testing/hospital-stays';
import { monitoring } from '../server/src/testing/monitoring';
import { comment, review, rows } from './support/alerts';
import { DESK, expect, test } from './support/fixtures';
import { button, checkFit, checkScreen, doubleTextSize, NO_ANSWER, shown } from './support/screens';

const day = ({ clock, config }, days) => addDays(dateAt(clock.now(), config.PROGRAMME_TIME_ZONE), days);

test('a stay is entered from a missing-data alert, and a reading at home asks for the discharge date', async ({
  openAs,
  programme,
}) => {
  const { wait, record } = monitoring(programme);
  const { staysOf } = hospitalStays(programme);
  await wait(5 * DAY);
  const page = await openAs(programme.specialist, { viewport: DESK });
  await button(page, 'Review the first alert').click();
  await button(page, 'Enter a hospital stay').click();
  await page.getByLabel('Admitted on').fill(day(programme, -4));
  await page.getByLabel('Expected until').pressSequentially('0101');
  await button(page, 'Save').click();
  await expect(shown(page, 'Please enter the whole date')).toBeVisible();
  await checkScreen(page, 'stay-dialog');
  await page.getByLabel('Expected until').fill(day(programme, 91));
  await button(page, 'Save').click();
  await expect(shown(page, 'at most 90 days ahead')).toBeVisible();

  await page.getByLabel('Expected until').fill(day(programme, 9));
  await page.route('**/hospital-stays', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(NO_ANSWER);
  await page.getByRole('radio', { name: 'Yes' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await staysOf(programme.patient)).toMatchObject([
    { expected_until: day(programme, 9), for_heart_failure: true },
  ]);
  await expect(review(page)).toContainText('For heart failure');
  await checkScreen(page, 'stay-review');
  await comment(page).fill('The daughter says that he is in hospital');
  await button(page, 'Acknowledge').click();
  await expect(rows(page).first()).toContainText(/In hospital.*expected until/);
  await checkScreen(page, 'stay-row');

  await rows(page).first().click();
  await button(page, /^Change:/).click();
  await record(programme.patient);
  await button(page, 'Go on from this version').click();
  await page.getByLabel('Discharged on').fill(day(programme, -1));
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await staysOf(programme.patient)).toMatchObject([{ discharged_on: day(programme, -1) }]);
  await expect(shown(page, /^Discharged$/)).toBeVisible();
  await checkScreen(page, 'stay-record');

  await button(page, /^Change:/).click();
  await button(page, 'Remove this stay').click();
  await expect(shown(page, 'Only for a stay entered by mistake')).toBeVisible();
  await button(page, 'Remove this stay').press('Enter');
  await expect(shown(page, 'None entered')).toBeVisible();
});

test('an assistant answers that question on a small phone, in German with large text', async ({
  openAs,
  programme,
}) => {
  const { patient, assistant } = programme;
  await hospitalStays(programme).enterStay(patient, {
    admitted_on: day(programme, -3),
    expected_until: day(programme, 5),
  });
  await monitoring(programme).record(patient);
  const page = await openAs(assistant, { viewport: { width: 360, height: 740 }, locale: 'de-DE' });
  await expect(rows(page).first()).toContainText('Wann entlassen?');
  await checkScreen(page, 'stay-row-phone');
  await rows(page).first().click();
  await expect(shown(page, 'Wann war die Entlassung?')).toBeVisible();
  await checkScreen(page, 'stay-record-phone');
  await doubleTextSize(page);
  await shown(page, 'Klinikaufenthalte').scrollIntoViewIfNeeded();
  await checkFit(page, 'stay-record-large');
  await button(page, /^Noch in der Klinik:/).click();
  await checkFit(page, 'stay-dialog-large');
  await button(page, 'Speichern').click();
  await expect(shown(page, 'Diese Tage zählen nicht als fehlende Daten.')).toBeVisible();
});
