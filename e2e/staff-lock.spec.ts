import { MINUTE, toInstant } from '@telehf/domain/time';

import { monitoring } from '../server/src/testing/monitoring';
import { TEST_PASSWORD } from '../server/src/testing/programme';
import { comment, review, rows } from './support/alerts';
import { startCall } from './support/calls';
import { DESK, expect, signIn, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';

const lockScreen = (page) => page.getByRole('heading', { name: 'Locked' });
const lastInput = (page) =>
  page.evaluate(() => Number(Object.entries(localStorage).find(([key]) => key.startsWith('telehf.last-input'))?.[1]));

async function openWithOwnClock(openApp, { userId }) {
  const page = await openApp({ viewport: DESK, permissions: ['microphone'] });
  await page.clock.install();
  await page.reload();
  await signIn(page, userId);
  await expect(shown(page, /^Live$/)).toBeVisible();
  return page;
}

async function unlock(page) {
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await button(page, 'Unlock').click();
}

test('15 idle minutes lock the app and end its token, and the password leads back to the same place', async ({
  openApp,
  programme,
}) => {
  const { patient, specialist } = programme;
  await monitoring(programme).raise(patient, { spo2: 85 });
  await programme.addStaff('assistant', 'colleague');
  const page = await openWithOwnClock(openApp, specialist);
  await page.getByRole('radio', { name: /^High/ }).click();
  await rows(page).first().click();
  await comment(page).fill('Half a thought');
  await button(page, /^Escalates to/).click();
  await button(page, 'Escalate to: Test assistant').click();
  await page.getByRole('radio', { name: 'Test colleague' }).click();
  const address = page.url();
  const { token } = JSON.parse(await page.evaluate(() => sessionStorage.getItem('telehf.credentials')));

  await page.clock.fastForward(13 * MINUTE);
  await expect(review(page)).toBeVisible();
  await page.clock.fastForward(2 * MINUTE);
  await expect(lockScreen(page)).toBeVisible();
  await expect.poll(async () => (await programme.callWith(token)('GET', '/patients')).status).toBe(401);
  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  for (const secret of [patient.userId, 'Half a thought', token])
    expect((await page.content()) + stored).not.toContain(secret);
  await checkScreen(page, 'locked');

  await monitoring(programme).record(patient, { spo2: 74 });
  await unlock(page);
  await expect(comment(page)).toHaveValue('Half a thought');
  await expect(page.getByRole('radio', { name: /^High/ })).toBeChecked();
  expect(page.url()).toBe(address);
  await expect(button(page, 'Escalate to: Test colleague')).toBeVisible();
  await expect(review(page)).toContainText('This alert has changed');
  await button(page, 'Acknowledge').click();
  await expect(review(page)).toContainText('Nothing was saved');
});

test('an idle duplicate tab does not lock the one in use', async ({ openApp, programme }) => {
  const page = await openWithOwnClock(openApp, programme.assistant);
  // Like a duplicate, a tab opened in this way starts with a copy of the session.
  const [duplicate] = await Promise.all([
    page.waitForEvent('popup'),
    page.evaluate(() => void window.open(location.href)),
  ]);
  await expect(rows(duplicate)).toHaveCount(1);
  await page.clock.fastForward(10 * MINUTE);
  const before = await lastInput(page);
  await page.mouse.move(5, 5);
  await page.clock.fastForward(MINUTE);
  await expect.poll(() => lastInput(duplicate)).toBeGreaterThan(before);

  await page.clock.fastForward(9 * MINUTE);
  await rows(page).first().click();
  await expect(page.getByRole('tab', { name: 'Alerts' })).toBeVisible();
  await expect(rows(duplicate)).toHaveCount(1);
});

test('input keeps the app and the server’s session alive, and a reload does not', async ({ openApp, programme }) => {
  const page = await openWithOwnClock(openApp, programme.assistant);
  const remembered = () => lastInput(page);
  for (let round = 1; round <= 3; round++) {
    const before = await remembered();
    await page.mouse.move(round, round);
    const keptAlive = page.waitForResponse('**/auth/account');
    await programme.clock.advance(10 * MINUTE);
    await page.clock.fastForward(10 * MINUTE);
    expect((await keptAlive).status()).toBe(200);
    await expect.poll(remembered).not.toBe(before);
  }

  await page.reload();
  await expect(rows(page)).toHaveCount(1);
  await page.clock.fastForward(5 * MINUTE);
  await expect(lockScreen(page)).toBeVisible();
});

test('the server locks by itself an app that has gone quiet', async ({ openAs, programme }) => {
  const page = await openAs(programme.assistant);
  await rows(page).first().click();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await expect(shown(page, 'No alerts so far')).toBeVisible();
  await programme.clock.advance(16 * MINUTE);
  await expect(lockScreen(page)).toBeVisible();

  await unlock(page);
  await expect(shown(page, 'No alerts so far')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveCount(1);
});

test('unsaved thresholds are there again after the lock, but not after leaving', async ({ openAs, programme }) => {
  const page = await openAs(programme.specialist, { viewport: DESK });
  const limit = page.getByLabel(/^Pulse maximum/);
  await rows(page).first().click();
  await button(page, 'Thresholds').click();
  await limit.fill('125');
  await programme.clock.advance(16 * MINUTE);
  await unlock(page);
  await expect(limit).toHaveValue('125');

  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await button(page, 'Thresholds').click();
  await expect(limit).toHaveValue('110');
});

test('a call is not idle, also after a reload, but its preview is', async ({ openApp, programme }) => {
  const { assistant, patient, clock } = programme;
  const slot = { patient_id: patient.patientId, starts_at: toInstant(clock.now()), duration_min: 60 };
  const { body: visit } = await assistant.call('POST', '/televisits', slot);
  const page = await openWithOwnClock(openApp, assistant);

  await page.goto(`call/${visit.id}`);
  for (const _visit of ['first', 'after the reload']) {
    // The test's clock hides that it was a reload, so the call is not entered by itself.
    await startCall(page);
    await expect(button(page, 'Hang up')).toBeVisible();
    await page.clock.fastForward(20 * MINUTE);
    const now = await page.evaluate(() => Date.now());
    await expect.poll(() => lastInput(page)).toBeGreaterThan(now - MINUTE);
    await expect(lockScreen(page)).toHaveCount(0);
    await expect(page).toHaveURL(/\/call\//);
    await page.reload();
  }

  await expect(button(page, 'Start the call')).toBeVisible();
  await page.clock.fastForward(20 * MINUTE);
  await expect(lockScreen(page)).toBeVisible();
});
