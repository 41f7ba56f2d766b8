import { expect, test } from './support/fixtures';
import { button, checkScreen, doubleTextSize, shown } from './support/screens';

test('an article opens in a new tab, and offline the cached list stays', async ({ openAs, programme }) => {
  const page = await openAs(programme.patient);
  // Noted in place of opened, so that no other host is asked for anything.
  await page.evaluate(() => {
    window.opened = [];
    window.open = (...call) => void window.opened.push(call);
  });
  await page.getByRole('tab', { name: 'Info' }).click();
  await button(page, /^Checking yourself at home/).click();
  const call = ['https://medlineplus.gov/ency/patientinstructions/000113.htm', '_blank', 'noopener'];
  expect(await page.evaluate(() => window.opened)).toEqual([call]);
  await checkScreen(page, 'information');

  await page.context().setOffline(true);
  await expect(shown(page, /^You are offline\. This list is from/)).toBeVisible();
  await checkScreen(page, 'information-offline');
  await button(page, /^Checking yourself at home/).click();
  await expect(shown(page, /^This screen needs a connection/)).toBeVisible();
  await checkScreen(page, 'article-offline');

  await page.context().setOffline(false);
  await button(page, 'Open in a new tab').click();
  expect(await page.evaluate(() => window.opened)).toEqual([call, call]);
  await checkScreen(page, 'article');
});

test('the list is in the patient’s language', async ({ openAs, programme }) => {
  const page = await openAs(programme.patient, { locale: 'de-DE', viewport: { width: 360, height: 720 } });
  await doubleTextSize(page);
  await page.getByRole('tab', { name: 'Wissen' }).click();
  await button(page, /^Herzschwäche verstehen/).scrollIntoViewIfNeeded();
  await expect(button(page, /^Warning signs/)).toHaveCount(0);
  await checkScreen(page, 'information-large');

  await page.goto('articles/warning-signs');
  await expect(shown(page, 'Dieser Artikel steht nicht mehr auf der Liste')).toBeVisible();
});
