import { DESK, expect, test } from './support/fixtures';
import { button, checkScreen, doubleTextSize, shown } from './support/screens';

const MINUTE = 60_000;
const TABLETS = {
  kind: 'medication',
  title: 'Heart tablets',
  times: ['08:00', '20:00'],
  days: [1, 2, 3, 4, 5, 6, 7],
  start_date: '2020-01-01',
};
const stored = async ({ patient }) => (await patient.call('GET', '/reminders')).body.items;
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const dose = (page, name) => page.getByRole('checkbox', { name });
const raised = (page) => page.evaluate(() => window.raised.map(({ title }) => title));

/** A patient's browser with its clock at 07:58, which notes the notifications that it is asked to raise. */
async function openInMorning(openAs, patient, permission = 'granted', options = {}) {
  const page = await openAs(patient, { timezoneId: 'Europe/Berlin', ...options });
  await page.clock.install({ time: new Date('2027-03-10T07:58:00+01:00') });
  await page.addInitScript((permission) => {
    window.raised = [];
    window.Notification = class extends Notification {
      static permission = permission;
      constructor(title, options) {
        super(title, options);
        window.raised.push(this);
      }
    };
  }, permission);
  await page.goto('reminders');
  return page;
}

test('check 12: a reminder for two minutes from now shows the caution, and fires on time offline', async ({
  openAs,
  programme,
}) => {
  const page = await openInMorning(openAs, programme.patient, 'granted', { permissions: ['notifications'] });
  await expect(shown(page, 'No reminders yet')).toBeVisible();
  await expect(shown(page, /only come while this app is open/)).toBeVisible();
  await page.context().setOffline(true);

  await button(page, 'Add a reminder').click();
  await page.getByLabel('Title').fill('Bisoprolol 5 mg');
  await button(page, 'Save').click();
  await expect(shown(page, 'Please choose a time.')).toBeVisible();
  await checkScreen(page, 'reminder-form');
  await page.clock.setSystemTime(new Date('2027-03-10T07:58:00+01:00'));
  await page.getByLabel('Time', { exact: true }).fill('08:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Keep your own reminders.');
  await checkScreen(page, 'reminder-caution');
  await button(page, 'I understand').click();
  await openTab(page, 'Today');
  await expect(shown(page, '1 pending')).toBeVisible();

  await page.clock.pauseAt(new Date('2027-03-10T07:59:59+01:00'));
  expect(await raised(page)).toEqual([]);
  await page.clock.runFor(1000);
  expect(await raised(page)).toEqual(['Bisoprolol 5 mg']);
  await page.clock.resume();
  await expect(shown(page, /Time for your medication/)).toBeVisible();
  await checkScreen(page, 'reminder-due');
  await page.evaluate(() => window.raised[0].dispatchEvent(new Event('click')));
  await expect(page).toHaveURL(/\/reminders$/);

  await page.context().setOffline(false);
  await expect.poll(() => stored(programme)).toMatchObject([{ title: 'Bisoprolol 5 mg', times: ['08:00'] }]);
  expect(await raised(page)).toHaveLength(1);
});

test('an assistant’s reminder arrives at once, is read-only, and is ticked dose by dose, also after midnight', async ({
  openAs,
  programme,
}) => {
  const page = await openInMorning(openAs, programme.patient);
  await expect(shown(page, 'No reminders yet')).toBeVisible();
  const desk = await openAs(programme.assistant, { viewport: DESK });
  await desk.goto(`staff/patient/${programme.patient.patientId}`);
  await openTab(desk, 'Reminders');
  await button(desk, 'Add a reminder').click();
  await desk.getByLabel('Title').fill('Heart tablets');
  await button(desk, 'Add a time').click();
  await desk.getByLabel('Time 1', { exact: true }).fill('20:00');
  await desk.getByLabel('Time 2', { exact: true }).fill('07:30');
  await desk.getByLabel('First day').fill('2020-01-01');
  await checkScreen(desk, 'reminder-staff-form');
  await button(desk, 'Save').click();

  await expect(shown(page, 'Set by your care team')).toBeVisible();
  await expect(button(page, /^(Edit|Delete)/)).toHaveCount(0);
  await dose(page, 'Today at 07:30').click();
  await expect(dose(page, 'Today at 07:30')).toBeChecked();
  await page.clock.fastForward((12 * 60 + 3) * MINUTE);
  await expect.poll(() => raised(page)).toEqual(['Heart tablets']);
  await expect(dose(page, 'Today at 20:00')).not.toBeChecked();
  await button(page, 'Close').click();

  await page.clock.fastForward((4 * 60 + 9) * MINUTE);
  await dose(page, 'Yesterday at 20:00').click();
  await expect.poll(async () => (await stored(programme))[0].done_times).toEqual({ '2027-03-10': ['07:30', '20:00'] });
  await checkScreen(page, 'reminders-after-midnight');
  await openTab(page, 'Today');
  await expect(button(page, /^Heart tablets/)).toContainText('07:30, 20:00');
  await openTab(page, 'Reminders');

  const [{ id }] = await stored(programme);
  const date = new Date(Date.now() - 3 * 24 * 60 * MINUTE).toISOString().slice(0, 10);
  await programme.patient.call('PATCH', `/reminders/${id}`, { mark: { date, time: '20:00', done: true } });
  await expect(desk.getByRole('group').filter({ hasText: '20:00 ticked' }).last()).toContainText('07:30 not ticked');
  await checkScreen(desk, 'reminders-staff');
  await button(desk, 'Delete: Heart tablets').click();
  await button(desk.getByRole('dialog'), 'Delete').click();
  await expect(shown(page, 'No reminders yet')).toBeVisible();
});

test('a patient ticks off, edits and deletes a reminder of their own', async ({ openAs, programme }) => {
  await programme.patient.call('POST', '/reminders', { ...TABLETS, kind: 'exercise', title: 'Walk', times: ['15:00'] });
  const page = await openInMorning(openAs, programme.patient, 'denied');
  await openTab(page, 'Today');
  await expect(shown(page, /^Notifications are blocked/)).toBeVisible();
  await button(page, /^Walk/).click();
  await dose(page, 'Today at 15:00').click();
  await checkScreen(page, 'reminders');
  await openTab(page, 'Today');
  await expect(shown(page, 'Nothing due today.')).toBeVisible();

  await openTab(page, 'Reminders');
  await button(page, 'Edit: Walk').click();
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await page.getByRole('checkbox', { name: 'Ends on a date' }).click();
  await page.getByLabel('Last day').fill('2027-06-30');
  await button(page, 'Save').click();
  await expect(shown(page, 'Mon, Tue, Wed, Thu, Fri, Sat · until 30 Jun 2027')).toBeVisible();
  await expect.poll(() => stored(programme)).toMatchObject([{ days: [1, 2, 3, 4, 5, 6], end_date: '2027-06-30' }]);

  await button(page, 'Delete: Walk').click();
  await checkScreen(page, 'delete-reminder');
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(shown(page, 'No reminders yet')).toBeVisible();
  await expect.poll(() => stored(programme)).toEqual([]);
});

test('settings change the password and the language, and signing out offline asks, then ends the notifications and the token', async ({
  openAs,
  programme,
}) => {
  await programme.patient.call('POST', '/reminders', { ...TABLETS, times: ['09:00'] });
  const page = await openInMorning(openAs, programme.patient, 'granted', { viewport: { width: 360, height: 740 } });
  await expect(shown(page, 'Heart tablets')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(shown(page, 'Allowed')).toBeVisible();
  await checkScreen(page, 'settings');

  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill('correct horse battery');
  await page.getByLabel('New password', { exact: true }).fill('a walk in the park');
  await page.getByLabel('Repeat the new password').fill('a walk in the park');
  await checkScreen(page, 'settings-password');
  await button(page, 'Save password').click();
  await expect(page).toHaveURL(/\/settings$/);
  const login = { user_id: programme.patient.userId, password: 'a walk in the park' };
  expect((await programme.callWith()('POST', '/auth/login', login)).status).toBe(200);

  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await doubleTextSize(page);
  await checkScreen(page, 'settings-german');
  const { token } = JSON.parse(await page.evaluate(() => localStorage.getItem('telehf.credentials')));
  await page.context().setOffline(true);
  await button(page, 'Abmelden').click();
  await expect(page.getByRole('dialog')).toContainText('auch nicht an Medikamente');
  await checkScreen(page, 'sign-out-reminders');
  await button(page.getByRole('dialog'), 'Abmelden').click();
  await expect(page).toHaveURL(/\/sign-in$/);
  await page.clock.fastForward(65 * MINUTE);
  expect(await raised(page)).toEqual([]);

  const statusOfToken = async () => (await programme.callWith(token)('GET', '/reminders')).status;
  expect(await statusOfToken()).toBe(200);
  await page.context().setOffline(false);
  await page.reload();
  await expect.poll(statusOfToken).toBe(401);
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).not.toContain(token);
});

test('when its first load fails, Today says that due items may be missing', async ({ openAs, programme }) => {
  await programme.patient.call('POST', '/reminders', TABLETS);
  const page = await openInMorning(openAs, programme.patient);
  await expect(shown(page, 'Heart tablets')).toBeVisible();
  await page.route('**/sync?*', (route) =>
    route.fulfill({ status: 503, json: { error: 'server_error', message: '' } }),
  );
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (key.startsWith('telehf.cache')) localStorage.removeItem(key);
  });
  await page.reload();
  await openTab(page, 'Today');
  await expect(shown(page, /due today may be missing/)).toBeVisible();
  await checkScreen(page, 'today-incomplete');
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect(button(page, /^Heart tablets/)).toBeVisible();
  await expect(shown(page, /due today may be missing/)).toHaveCount(0);
});
