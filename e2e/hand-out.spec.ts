import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { DESK, expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';

test('the hand-out is one page in the patient’s language, and its code holds only the address', async ({
  openAs,
  programme,
}) => {
  const { admin, callWith, url } = programme;
  const page = await openAs(admin, { viewport: DESK, colorScheme: 'dark' });
  await page.evaluate(() => (window.print = () => (window.printed = document.querySelector('.printout').textContent)));
  await button(page, 'Enrol patient').click();
  await fillEnrolment(page, { code: 'HF-<b>200' });
  await button(page, 'Enrol').click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await button(page, 'Print the hand-out').click();
  expect(await page.evaluate(() => window.printed)).toMatch(
    /Ihr Zugang.*HF-<b>200.*Jeden Morgen wiegen.*\+49 30 23125 000/,
  );
  await checkScreen(page, 'hand-out-dialog');

  await page.emulateMedia({ media: 'print' });
  await expect(button(page, 'Print the hand-out')).toBeHidden();
  const password = await shown(page, ONE_TIME_PASSWORD).innerText();
  expect((await callWith()('POST', '/auth/login', { user_id: 'HF-<b>200', password })).status).toBe(200);
  const { data, width, height } = PNG.sync.read(await page.locator('.printout svg').screenshot());
  expect(jsQR(new Uint8ClampedArray(data), width, height).data).toBe(url);
  const path = process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/hand-out.pdf`;
  for (const format of ['Letter', 'A4'])
    expect(String(await page.pdf({ format, path })).match(/\/Type \/Page\b/g)).toHaveLength(1);

  await page.emulateMedia({ media: 'screen' });
  await button(page, 'I have noted it').click();
  await expect(page.getByText(password)).toHaveCount(0);
});
