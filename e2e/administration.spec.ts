import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { updateProfile } from '../server/src/accounts/profiles';
import { TEST_PASSWORD } from '../server/src/testing/programme';
import { DESK, expect, signIn, test } from './support/fixtures';
import { button, checkFit, checkScreen, doubleTextSize, NO_ANSWER, shown } from './support/screens';

const ONE_TIME_PASSWORD = /^\w{4}(-\w{4}){3}$/;
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });
const accounts = async ({ admin }, query) => (await admin.call('GET', `/admin/accounts?${query}`)).body.items;
const logIn = ({ callWith }, user_id, password) => callWith()('POST', '/auth/login', { user_id, password });

async function fillEnrolment(page, { code = 'HF-200', region = 'Region A', diagnosed = '2024-02-29' } = {}) {
  await field(page, 'Patient code').fill(code);
  await radio(page, region).click();
  await page.getByLabel(/^Date of the specialist/).fill(diagnosed);
  for (const picker of [/^Diagnosing specialist:/, /^Assigned assistant:/]) {
    await button(page, picker).click();
    await page.getByRole('dialog').getByRole('radio').click();
  }
  await field(page, 'Discharge date').fill('2024-03-10');
}

async function takePassword(page) {
  const password = await shown(page, ONE_TIME_PASSWORD).innerText();
  await button(page, 'I have noted it').click();
  await expect(page.getByText(password)).toHaveCount(0);
  return password;
}

async function deactivate(page) {
  await button(page, 'Deactivate').click();
  await expect(button(page, 'Deactivate')).toBeDisabled();
  await page.getByRole('checkbox', { name: /cannot be undone/ }).click();
  await checkScreen(page, 'account-confirm');
  await button(page, 'Deactivate').click();
}

test('check 2: a region outside the two participating ones is refused with a region error', async ({
  openAs,
  programme,
}) => {
  const page = await openAs(programme.admin, { viewport: DESK });
  await button(page, 'Enrol patient').click();
  await fillEnrolment(page, { region: 'Other' });
  await button(page, 'Enrol').click();

  await expect(shown(page, 'Only patients from the two participating regions can be enrolled.')).toBeVisible();
  await expect(field(page, 'Patient code')).toHaveValue('HF-200');
  expect(await accounts(programme, 'q=HF-200')).toEqual([]);
  await checkScreen(page, 'enrol-refused');
});

test('each refusal stands at its field, and then the password is shown once', async ({
  openAs,
  openApp,
  programme,
}) => {
  const page = await openAs(programme.admin, { viewport: { width: 360, height: 560 } });
  await button(page, 'Enrol patient').click();
  await fillEnrolment(page, { code: ' hf-001', diagnosed: '' });
  for (const [diagnosed, refusal] of [
    ['', 'Please fill this in.'],
    ['0024-02-29', 'Please check the year'],
    ['2199-01-01', 'The diagnosis date cannot be in the future.'],
    ['2024-02-29', 'An account with this user ID exists already.'],
  ]) {
    await page.getByLabel(/^Date of the specialist/).fill(diagnosed);
    await field(page, 'Phone number').click();
    await button(page, 'Enrol').click();
    await expect(shown(page, refusal)).toBeInViewport();
  }
  await checkScreen(page, 'enrol-phone');

  await field(page, 'Patient code').fill('HF-200');
  await page.context().setOffline(true);
  await button(page, 'Enrol').click();
  await expect(shown(page, 'You are offline')).toHaveCount(2);
  await page.context().setOffline(false);
  await button(page, 'Enrol').click();
  await expect(shown(page, ONE_TIME_PASSWORD)).toBeVisible();
  for (const key of ['Enter', 'Escape']) await page.keyboard.press(key);
  await checkScreen(page, 'access');
  const password = await takePassword(page);

  await expect(button(page, /^HF-200.*One-time password/)).toBeVisible();
  const kept = await page.evaluate(() => JSON.stringify([location.href, history.state, localStorage, sessionStorage]));
  expect(kept).not.toContain(password);
  const phone = await openApp();
  await signIn(phone, 'hf-200', password);
  await expect(phone).toHaveURL(/new-password$/);
});

test('without a care team, the administrator is led to create one before enrolling', async ({ openAs, programme }) => {
  const { admin, patient, assistant, specialist } = programme;
  for (const { id } of [patient, assistant]) await admin.call('POST', `/admin/accounts/${id}/deactivate`);
  await programme.store.write((tx) => updateProfile(tx, specialist.id, { active: 0 }));
  const page = await openAs(admin, { viewport: DESK });
  await expect(shown(page, 'Add the care team first')).toBeVisible();
  await expect(button(page, 'Enrol patient')).toHaveCount(0);
  await checkScreen(page, 'accounts-first');

  for (const [action, userId, role] of [
    ['Add a specialist', 'new-specialist', 'specialist'],
    ['Add a medical assistant', 'new-assistant', 'assistant'],
  ]) {
    await button(page, action).click();
    await field(page, 'Name').fill(`Test ${userId}`);
    await field(page, 'User ID').fill(userId);
    await checkScreen(page, 'new-staff');
    await button(page, 'Create account').click();
    expect((await logIn(programme, userId, await takePassword(page))).body.role).toBe(role);
  }
  await button(page, 'Enrol patient').click();
  await fillEnrolment(page);
  await button(page, 'Enrol').click();
  await expect(shown(page, ONE_TIME_PASSWORD)).toBeVisible();
});

test('a patient’s new phone number reaches an open record, and survives a failed save', async ({
  openAs,
  programme,
}) => {
  const { patientId } = await programme.addPatient({ display_name: 'Test Maier', phone: '030 111' });
  const specialist = await openAs(programme.specialist, { viewport: DESK });
  await specialist.goto(`staff/patient/${patientId}`);
  await expect(shown(specialist, /030 111/)).toBeVisible();

  const page = await openAs(programme.admin);
  await button(page, /^Test Maier/).click();
  await checkScreen(page, 'account-menu');
  await button(page, 'Change name or phone').click();
  await page.getByLabel('Name', { exact: true }).fill('Test Meyer');
  await page.getByLabel('Phone number').fill('030 222');
  await page.route('**/contact', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(NO_ANSWER);
  await checkScreen(page, 'account-contact');
  await button(page, 'Save').click();

  await expect(button(page, /^Test Meyer/)).toBeVisible();
  await expect(shown(specialist, /030 222/)).toBeVisible();
});

test('an account is found, reset and deactivated, and a refusal says why', async ({ openAs, programme }) => {
  for (let number = 100; number < 150; number++)
    await programme.addPatient({ code: `HF-${number}`, display_name: `Test Patient ${number}` });
  await programme.addPatient({ code: 'HF-900', display_name: 'Test Müller' });
  const page = await openAs(programme.admin, { viewport: DESK });
  await expect(button(page, /^Test Patient 100/)).toBeVisible();
  await checkScreen(page, 'accounts');
  await button(page, 'Show more').click();
  await expect(button(page, /^Test Müller/)).toBeVisible();

  await button(page, /^Test admin/).click();
  await expect(shown(page, /^This is your own account/)).toBeVisible();
  await expect(button(page, 'Reset password')).toHaveCount(0);
  await button(page, 'Close').click();

  await button(page, /^Test assistant/).click();
  await deactivate(page);
  await expect(shown(page, /^This assistant still has patients/)).toBeVisible();
  await expect(shown(page, /^52 patients: HF-001, HF-100, .*, …$/)).toBeVisible();
  await checkScreen(page, 'account-refused');
  await button(page, 'Close').click();

  await page.getByLabel(/^Search by name/).fill('MUELLER');
  await expect(button(page, /^Test Patient/)).toHaveCount(0);
  await button(page, /^Test Müller/).click();
  await button(page, 'Reset password').click();
  await button(page.getByRole('dialog', { name: /^Reset the password/ }), 'Reset password').click();
  const password = await takePassword(page);
  expect((await logIn(programme, 'HF-900', TEST_PASSWORD)).status).toBe(401);

  await button(page, /^Test Müller/).click();
  await deactivate(page);
  await expect(button(page, /^Test Müller.*Deactivated/)).toBeVisible();
  expect((await logIn(programme, 'HF-900', password)).body.error).toBe('ended');

  await radio(page, 'Specialist').click();
  await expect(shown(page, 'No account found')).toBeVisible();
});

test('the administration holds in German at 360 px and double text size', async ({ openAs, programme }) => {
  const page = await openAs(programme.admin, { locale: 'de-DE', viewport: { width: 360, height: 720 } });
  await doubleTextSize(page);
  await checkScreen(page, 'accounts-large');
  await checkFit(page, 'accounts-large');
  await button(page, /^HF-001/).click();
  await checkScreen(page, 'account-large');
  await checkFit(page, 'account-large');
  await button(page, 'Schließen').click();
  await checkScreen(page, 'accounts-large-rows');
  await button(page, 'Patient/in einschreiben').click();
  await button(page, 'Einschreiben').click();
  await expect(shown(page, 'Bitte auswählen.')).toHaveCount(3);
  await checkScreen(page, 'enrol-large');
  await checkFit(page, 'enrol-large');
});

test('the patient list and a patient’s record are a step away, with a way back', async ({ openAs, programme }) => {
  const page = await openAs(programme.admin, { viewport: DESK });
  await button(page, 'View patients').click();
  await expect(page).toHaveURL(/staff\/patients$/);
  await page.getByRole('tab', { name: 'Accounts' }).click();
  await button(page, /^HF-001.*Patient · /).click();
  await button(page, 'Open patient record').click();
  await expect(page.getByRole('tab', { name: 'Questionnaires' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/admin\/accounts$/);
});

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
  const path = process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/hand-out.pdf`;
  for (const format of ['Letter', 'A4'])
    expect(String(await page.pdf({ format, path })).match(/\/Type \/Page\b/g)).toHaveLength(1);
  const { data, width, height } = PNG.sync.read(await page.locator('.printout svg').screenshot());
  expect(jsQR(new Uint8ClampedArray(data), width, height).data).toBe(url);

  await page.emulateMedia({ media: 'screen' });
  await button(page, 'I have noted it').click();
  await expect(page.getByText(password)).toHaveCount(0);
});
