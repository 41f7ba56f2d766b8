import { readFile } from 'node:fs/promises';

import { updateProfile } from '../server/src/accounts/profiles';
import { TEST_PASSWORD } from '../server/src/testing/programme';
import { DESK, expect, signIn, test } from './support/fixtures';
import { button, checkFit, checkScreen, NO_ANSWER, shown } from './support/screens';

const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });

/** The server does the next such write, and the app never hears of it. */
function loseReply(page, path) {
  return page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

test('a new account and its new password both survive a lost reply, and its end is told in staff’s words', async ({
  openAs,
  openApp,
  programme,
}) => {
  const page = await openAs(programme.admin, { viewport: DESK });
  await button(page, 'Add staff').click();
  await field(page, 'Name').fill('Made Up');
  await field(page, 'User ID').fill('made-up');
  await page.getByRole('radio', { name: /assistant/i }).click();
  await loseReply(page, '/admin/staff');
  await button(page, 'Create account').click();
  await expect(shown(page, NO_ANSWER).first()).toBeVisible();
  await button(page, 'Create account').click();
  const password = await shown(page, /^\w{4}(-\w{4}){3}$/).innerText();

  const own = await openApp();
  await signIn(own, 'made-up', password);
  async function save(typed) {
    for (const name of ['New password', 'Repeat the new password']) await field(own, name).fill(typed);
    await button(own, 'Save password').click();
  }
  await save('password123');
  await expect(shown(own, 'too easy to guess')).toBeVisible();
  await loseReply(own, '/auth/password');
  await save(TEST_PASSWORD);
  await expect(shown(own, NO_ANSWER)).toBeVisible();
  await button(own, 'Save password').click();
  await button(own, 'Accept').click();
  await expect(own).toHaveURL(/staff\/patients/);

  const [account] = (await programme.admin.call('GET', '/admin/accounts?q=made')).body.items;
  await programme.admin.call('POST', `/admin/accounts/${account.id}/deactivate`);
  await expect(own.getByRole('heading', { name: 'Your account has been deactivated' })).toBeVisible();
  await checkScreen(own, 'staff-deactivated');
});

test('an enrolment is corrected, downloaded and erased, and the audit trail shows it', async ({
  openAs,
  programme,
}) => {
  const { admin, patient, store } = programme;
  const namesake = await programme.addStaff('assistant', 'second');
  await store.write((tx) => updateProfile(tx, namesake.id, { display_name: 'Test assistant' }));
  await patient.call('POST', '/vitals/batch', { items: [programme.reading({ pulse: 77 })] });
  const page = await openAs(admin, { viewport: DESK });

  await button(page, /^HF-001/).click();
  await button(page, 'Correct the enrolment').click();
  await field(page, 'Patient code').fill('HF-900');
  await button(page, 'Assigned assistant: Test assistant (assistant)').click();
  await page.getByRole('radio', { name: 'Test assistant (second)' }).click();
  await field(page, 'Discharge date').fill('1926-03-01');
  await button(page, 'Save').click();
  await expect(shown(page, 'Please check the year')).toBeVisible();
  await checkScreen(page, 'enrolment-correction');
  await field(page, 'Discharge date').fill('2026-03-01');
  await admin.call('POST', `/admin/accounts/${patient.id}/deactivate`);
  await button(page, 'Save').click();

  await button(page, /^HF-900/).click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download all data').click()]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).tables).toMatchObject({
    patients: [{ code: 'HF-900', assistant_id: namesake.id, discharge_date: '2026-03-01' }],
    vital_entries: [{ pulse: 77 }],
  });
  await checkScreen(page, 'account-ended');
  await button(page, 'Erase all data').click();
  await page.getByLabel(/^To confirm/).fill('HF-001');
  await button(page, 'Erase all data').click();
  await expect(shown(page, 'This is not the patient’s code.')).toBeVisible();
  await checkScreen(page, 'erasure');
  await page.getByLabel(/^To confirm/).fill('hf-900');
  await button(page, 'Erase all data').click();
  await expect(shown(page, 'has been erased')).toBeVisible();
  await expect(button(page, /^HF-900/)).toHaveCount(0);

  await shown(page, 'Audit trail').click();
  await shown(page, 'Download of all data').click();
  await button(page, 'Only Erased patient').click();
  await expect(page.getByRole('row', { name: /Erasure of all data/ })).toHaveText([/Done/, /Refused/]);
  await checkScreen(page, 'audit');
  await page.setViewportSize({ width: 360, height: 720 });
  await checkFit(page, 'audit-phone');
  await field(page, 'Day').fill('2020-01-01');
  await expect(shown(page, 'Nothing on record')).toBeVisible();
  await button(page, 'Clear the filters').click();
  await expect(shown(page, 'Nothing on record')).toHaveCount(0);
  await button(page, 'User: All').click();
  await checkScreen(page, 'audit-user');
  await button(page.getByRole('dialog'), /^Test specialist/).click();
  await expect(shown(page, 'Nothing on record')).toBeVisible();
});
