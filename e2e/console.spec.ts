import { MINUTE } from '@telehf/domain/time';

import { monitoring } from '../server/src/testing/monitoring';
import { TEST_PASSWORD } from '../server/src/testing/programme';
import { comment, review, rows } from './support/alerts';
import { expect, signIn, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';

const MONITOR = { viewport: { width: 1440, height: 900 } };

test('a morning’s alerts are cleared with the keyboard alone', async ({ openAs, programme }) => {
  const { record, alertsOf } = monitoring(programme);
  const patients = [];
  for (const [index, values] of [{ spo2: 85 }, { systolic: 190 }, { pulse: 120 }].entries()) {
    patients.push(await programme.addPatient({ code: `HF-${index + 1}0` }));
    await record(patients[index], values);
  }
  const page = await openAs(programme.specialist, MONITOR);
  const { keyboard } = page;
  await expect(rows(page)).toHaveCount(4);

  await keyboard.press('?');
  await expect(page.getByRole('dialog')).toContainText('Next in the list');
  await checkScreen(page, 'console-keys');
  await keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  for (const [key, code] of [
    ['j', 'HF-10'],
    ['j', 'HF-20'],
    ['k', 'HF-10'],
  ]) {
    await keyboard.press(key);
    await expect(review(page)).toHaveAccessibleName(new RegExp(code));
    await expect(button(page, code)).toBeFocused();
  }
  await keyboard.press('n');
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeFocused();
  await keyboard.type('Daughter informed');
  await keyboard.press('Control+Enter');
  await expect(review(page)).toContainText('Daughter informed');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await checkScreen(page, 'console-review');

  await keyboard.press('e');
  await keyboard.type('Please check the oxygen\nand call back');
  await keyboard.press('Control+Enter');
  for (const [code, keys] of [
    ['HF-20', 'Control+Enter'],
    ['HF-30', 'Control+Shift+Enter'],
  ]) {
    await expect(review(page)).toHaveAccessibleName(new RegExp(code));
    await expect(comment(page)).toBeFocused();
    await keyboard.type('Checked');
    await keyboard.press(keys);
  }
  await expect(page.locator(':focus')).toContainText('No open alerts');
  expect((await Promise.all(patients.map((patient) => alertsOf(patient)))).flat()).toMatchObject([
    { status: 'escalated', comment: 'Please check the oxygen\nand call back' },
    { status: 'acknowledged', comment: 'Checked' },
    { status: 'escalated', comment: 'Checked' },
  ]);

  await keyboard.press('/');
  await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
  await keyboard.type('hf20');
  await expect(shown(page, 'Enter opens HF-20.')).toBeVisible();
  await checkScreen(page, 'console-search');
  await keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'HF-20', level: 1 })).toBeVisible();

  await page.getByRole('tab', { name: 'Work list' }).press('Enter');
  await expect(rows(page)).toHaveText([/HF-10/, /HF-30/]);
  await keyboard.press('j');
  await expect(page.getByRole('group', { name: 'HF-30' })).toBeVisible();
  await checkScreen(page, 'console-work-list');
  await keyboard.press('c');
  await expect(page).toHaveURL(/\/call\/.*task=/);
});

test('14 patients fit, an alert fetches one row, and the place in the list outlives the lock', async ({
  openApp,
  programme,
}) => {
  const patients = [];
  for (let number = 10; number < 30; number++) patients.push(await programme.addPatient({ code: `HF-${number}` }));
  const page = await openApp(MONITOR);
  await page.clock.install();
  await page.reload();
  await signIn(page, programme.specialist.userId);
  await expect(rows(page).nth(13)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('columnheader')).toHaveCount(12);
  await expect(shown(page, /^Live$/)).toBeVisible();
  await checkScreen(page, 'console-table');

  const update = page.waitForResponse(/\/patients\?.*known=/);
  await monitoring(programme).record(patients[19], { spo2: 85 });
  expect((await (await update).json()).items).toMatchObject([{ code: 'HF-29' }]);
  await expect(rows(page).first()).toContainText(/HF-29.*SpO₂ 85/);
  await expect(rows(page)).toHaveCount(21);

  await page.getByRole('tab', { name: 'Alerts 1' }).click();
  await expect(rows(page)).toHaveCount(1);
  await page.keyboard.press('j');
  await page.getByRole('tab', { name: 'Cover' }).click();
  await page.getByRole('tab', { name: /^Dashboard\D*1/ }).click();
  await expect(page).toHaveURL(/view=alerts.*alert=/);
  await page.clock.fastForward(16 * MINUTE);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await button(page, 'Unlock').click();
  await expect(review(page)).toHaveAccessibleName(/HF-29/);
  await expect(rows(page)).toHaveCount(1);
});
