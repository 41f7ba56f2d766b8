import { DESK, expect, PHONE, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';
import { fillVitals, storedVitals } from './support/vitals';

test('an assistant enters values from a call, strikes a typing error and undoes that, and the patient sees each', async ({
  openAs,
  programme,
}) => {
  const { patient, assistant, reading } = programme;
  const items = [reading({ hours_ago: 60, weight_kg: 83 }), reading({ hours_ago: 30, weight_kg: 38 })];
  await patient.call('POST', '/vitals/batch', { items });
  const phone = await openAs(patient);
  await phone.getByRole('tab', { name: 'History' }).click();
  const page = await openAs(assistant, { viewport: DESK });
  await page.goto(`staff/patient/${patient.patientId}?tab=vitals`);
  const lowest = (on, weight) => on.getByRole('img', { name: new RegExp(`Lowest ${weight}`) });
  await expect(lowest(page, '38.0')).toBeVisible();

  await button(page, /^Strike the entry/)
    .first()
    .click();
  await button(page, 'Strike').click();
  await expect(page.getByLabel('Reason')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Reason').fill('Typed 38 for 83');
  await checkScreen(page, 'strike');
  await button(page, 'Strike').click();
  await expect(shown(page, /^Struck by Test assistant .*: Typed 38 for 83$/)).toBeVisible();
  await expect(lowest(page, '83.0')).toBeVisible();

  await button(page, 'Enter vitals').click();
  await fillVitals(page, { Weight: '85' });
  await checkScreen(page, 'enter-vitals');
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved. It raised a high alert')).toBeVisible();
  await expect(shown(page, 'Entered by Test assistant')).toBeVisible();
  await button(page, /^Undo strike:/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'staff-entries');

  await expect(shown(phone, 'Entered by Test assistant')).toBeVisible();
  await expect(lowest(phone, '83.0')).toBeVisible();
  await expect(button(phone, /^Edit the entry/)).toHaveCount(0);
  await expect(phone.getByText(/Typed 38/)).toHaveCount(0);
  await shown(phone, /^Your care team has struck/).scrollIntoViewIfNeeded();
  await checkScreen(phone, 'history-struck');

  await page.setViewportSize(PHONE);
  await button(page, /^Undo strike:/).click();
  await checkScreen(page, 'undo-strike');
  await button(page, 'Undo strike').click();
  await expect(lowest(phone, '38.0')).toBeVisible();
  expect(await storedVitals(programme)).toMatchObject([{ weight_kg: 85 }, { struck: false }, {}]);
});
