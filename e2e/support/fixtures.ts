import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as plainTest,
} from '@playwright/test';

import { TestClock } from '../../server/src/testing/clock';
import { type Programme, startProgramme, TEST_PASSWORD } from '../../server/src/testing/programme';
import { LeakWatch } from './leak-watch';
import { clickAtHumanPace } from './pace';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };

/** A zone in which it is about noon, so that no test meets midnight or a clock change. These names count westwards. */
const hoursWest = new Date().getUTCHours() - 12;
const TIME_ZONE = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;

export interface RunningProgramme extends Programme {
  /** The browser app's address, ending in /app/. `page.goto('today')` is relative to it. */
  url: string;
}

interface Fixtures {
  /** Server settings, for `test.use`. */
  settings: Record<string, string>;
  /** Whether the server's clock moves only when the test moves it. */
  isClockStill: boolean;
  leakWatch: LeakWatch;
  /** A fresh real server for each test. Its clock runs, and can be moved on. */
  programme: RunningProgramme;
  /** Another device: a phone-sized browser with nothing stored, on the sign-in screen. */
  openApp(options?: BrowserContextOptions): Promise<Page>;
  /** Another device, signed in. */
  openAs(user: { userId: string }, options?: BrowserContextOptions): Promise<Page>;
}

export async function signIn(page: Page, userId: string, password = TEST_PASSWORD): Promise<void> {
  await page.getByLabel(/^(User ID|Benutzerkennung)$/).fill(userId);
  const passwordField = page.getByLabel(/^Passwor[dt]$/);
  await passwordField.fill(password);
  await passwordField.press('Enter');
}

export const test = plainTest.extend<Fixtures>({
  settings: [{}, { option: true }],
  isClockStill: [false, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  leakWatch: async ({}, provide) => {
    const watch = new LeakWatch();
    await provide(watch);
    expect(watch.findings()).toEqual([]);
  },

  programme: async ({ settings, isClockStill, leakWatch }, provide) => {
    const programme = await startProgramme({
      clock: new TestClock(isClockStill ? Date.now() : undefined),
      settings: { DATA_DIR: ':memory:', LOG_LEVEL: 'debug', PROGRAMME_TIME_ZONE: TIME_ZONE, ...settings },
      logDestination: leakWatch.log,
    });
    const origin = await programme.app.listen({ host: '127.0.0.1', port: 0 });
    await provide({ ...programme, url: `${origin}/app/` });
    await programme.close();
  },

  openApp: async ({ browser, programme, leakWatch }, provide) => {
    const contexts: BrowserContext[] = [];
    const crashes: Error[] = [];
    await provide(async (options) => {
      const defaults = { baseURL: programme.url, viewport: PHONE, locale: 'en-GB', timezoneId: TIME_ZONE };
      const context = await browser.newContext({ ...defaults, serviceWorkers: 'block', ...options });
      contexts.push(context);
      context.on('weberror', (webError) => crashes.push(webError.error()));
      leakWatch.follow(context);
      await clickAtHumanPace(context);
      const page = await context.newPage();
      await page.goto('');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },

  openAs: async ({ openApp }, provide) => {
    await provide(async ({ userId }, options) => {
      const page = await openApp(options);
      await signIn(page, userId);
      await page.waitForURL(/\/app\/(today|staff|admin)/);
      return page;
    });
  },
});

export { expect };
