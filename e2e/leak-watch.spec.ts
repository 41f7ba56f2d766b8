import { TEST_PASSWORD } from '../server/src/testing/programme';
import { expect, signIn, test } from './support/fixtures';
import { LeakWatch } from './support/leak-watch';

test('the leak watch finds tokens, passwords and values in a log', async ({ openApp, programme }) => {
  const watch = new LeakWatch();
  const page = await openApp();
  watch.follow(page.context());
  await signIn(page, 'nobody', 'a mistyped secret');
  await expect(page.getByText('Access data not recognised')).toBeVisible();

  watch.log.write(JSON.stringify({ level: 30, method: 'GET', route: '/patients/:id', status: 200, ms: 120 }));
  expect(watch.findings()).toEqual([]);
  const leaks = [
    { url: programme.patient.token },
    { msg: `Wrong: ${TEST_PASSWORD}` },
    { err: { stack: 'a mistyped secret' } },
    { issued: 'acde-fhjk-mnpr-twxy' },
    { body: { systolic: 120 } },
  ].map((leak) => JSON.stringify(leak));
  for (const line of leaks) {
    watch.log.write(line);
    expect(watch.findings().at(-1)).toContain(line);
  }
});

test('the content policy stops a request to another origin, and the leak watch finds it', async ({
  browser,
  programme,
}) => {
  const watch = new LeakWatch();
  const context = await browser.newContext({ serviceWorkers: 'block' });
  watch.follow(context);
  const page = await context.newPage();
  await page.goto(programme.url);
  // The test's own server, under another name.
  const elsewhere = new URL('/health', programme.url.replace('127.0.0.1', 'localhost')).href;
  await expect(page.evaluate((url) => fetch(url, { mode: 'no-cors' }), elsewhere)).rejects.toThrow('Failed to fetch');
  await expect.poll(() => watch.findings().join()).toContain('Content Security Policy');

  await context.route(elsewhere, (route) => route.fulfill({ body: 'elsewhere' }));
  await page.goto(elsewhere);
  expect(watch.findings()).toContain(`Reached for another host: ${elsewhere}`);
  await context.close();
});
