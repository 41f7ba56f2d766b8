import { appendFileSync, cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { joinOnSocket, scheduleVisit } from '../server/src/testing/visits';
import { DESK, expect, test as programmeTest } from './support/fixtures';
import { button, shown } from './support/screens';

const test = programmeTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  settings: async ({}, provide) => {
    const APP_DIR = mkdtempSync(join(tmpdir(), 'telehf-app-'));
    cpSync('dist/app', APP_DIR, { recursive: true });
    await provide({ APP_DIR });
    rmSync(APP_DIR, { recursive: true });
  },
});

const untilInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const nextRelease = (page) => page.locator('meta[name=release]');

/** Changes the served app, and waits until the page has installed it. */
async function release(page, { APP_DIR }) {
  const file = (name) => join(APP_DIR, name);
  for (const name of readdirSync(APP_DIR)) if (/\.(br|gz)$/.test(name)) rmSync(file(name));
  appendFileSync(file('index.html'), '<meta name="release" content="next">');
  writeFileSync(file('sw.js'), readFileSync(file('sw.js'), 'utf8').replace(/(url:"index.html",revision:")/, '$1next'));
  await page.evaluate(
    () =>
      new Promise((installed) => {
        navigator.serviceWorker.addEventListener('controllerchange', installed);
        window.dispatchEvent(new Event('online'));
      }),
  );
}

test('a new release is picked up by itself, but never under a half-filled form', async ({
  openAs,
  programme,
  settings,
}) => {
  const page = await openAs(programme.patient, { serviceWorkers: 'allow' });
  await untilInstalled(page);
  await button(page, 'Record vitals').click();
  await page.getByLabel(/^Weight/).fill('79');
  await release(page, settings);
  await expect(page.getByLabel(/^Weight/)).toHaveValue('79');

  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect(nextRelease(page)).toHaveCount(1);
  await expect(shown(page, 'Nothing due today.')).toBeVisible();
});

test('a new release waits for a note’s draft that has not reached the server', async ({
  openAs,
  programme,
  settings,
}) => {
  const { id } = (await scheduleVisit(programme)).body;
  (await joinOnSocket(programme.app, programme.patient, id)).send({ type: 'visit.leave', visit_id: id });
  const page = await openAs(programme.assistant, { viewport: DESK, serviceWorkers: 'allow' });
  await untilInstalled(page);
  await page.clock.install();
  await page.goto('staff/agenda');
  await button(page, 'Write note').click();
  await page.context().route('**/draft', (route) => route.abort());
  await page.getByRole('textbox', { name: 'Note' }).fill('Ankles swollen.');
  await expect(shown(page, /^The draft has not reached the server/)).toBeVisible();
  await release(page, settings);

  await button(page, 'Back').click();
  await expect(button(page, 'Write note')).toBeVisible();
  await page.clock.runFor(1000);
  await button(page, 'Write note').click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Ankles swollen.');

  await page.context().unroute('**/draft');
  await page.clock.runFor(5000);
  await expect(shown(page, 'Draft saved.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(nextRelease(page)).toHaveCount(1);
});
