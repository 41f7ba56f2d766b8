import { DAY } from '@telehf/domain/time';

import { expect, signIn, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';
import { recordVitals } from './support/vitals';

test('check 1: a fresh app shows only the sign-in screen, with no sign-up', async ({ openApp }) => {
  const page = await openApp();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(2);
  await expect(page.getByRole('link')).toHaveCount(0);
  await expect(page.getByText(/sign up|register|create/i)).toHaveCount(0);
  await checkScreen(page, 'sign-in');
});

test('check 3: a first sign-in forces a new password and the disclaimer, and nothing is due', async ({
  openApp,
  programme,
}) => {
  const { body } = await programme.admin.call('POST', '/admin/patients', {
    code: 'HF-NEW',
    region: 'region_a',
    diagnosis_date: '2026-01-05',
    discharge_date: '2026-01-12',
    diagnosing_specialist_id: programme.specialist.id,
    assistant_id: programme.assistant.id,
  });
  const page = await openApp();
  await signIn(page, ' hf-new ', body.one_time_password);

  await page.getByLabel('New password', { exact: true }).fill('too short');
  await button(page, 'Save password').click();
  await expect(shown(page, 'Please use 10 to 128 characters.')).toBeVisible();
  await checkScreen(page, 'new-password');
  await page.getByLabel('New password', { exact: true }).fill('a sentence of my own');
  await page.getByLabel('Repeat the new password').fill('a sentence of my own');
  await button(page, 'Save password').click();

  await expect(shown(page, /does not replace regular consultation/)).toBeVisible();
  await checkScreen(page, 'disclaimer');
  await button(page, 'Accept').click();

  await expect(shown(page, 'Nothing due today.')).toBeVisible();
  await expect(shown(page, 'Not a substitute for your doctor. Keep your own reminders.')).toBeVisible();
  await checkScreen(page, 'today-empty');
});

test('a refused sign-in says why', async ({ openApp, programme }) => {
  const { patient, admin } = programme;
  const page = await openApp();
  await signIn(page, patient.userId, 'not the password');
  await expect(shown(page, 'Access data not recognised')).toBeVisible();

  await admin.call('POST', `/admin/accounts/${patient.id}/deactivate`);
  await signIn(page, patient.userId);
  await expect(shown(page, 'Your participation has ended')).toBeVisible();

  await page.context().setOffline(true);
  await signIn(page, patient.userId);
  await expect(shown(page, 'You are offline')).toBeVisible();
});

test('signing in leads to the address that was asked for, and a reload stays there', async ({ openApp, programme }) => {
  const page = await openApp();
  await page.goto('history');
  await signIn(page, programme.patient.userId);
  await expect(page.getByRole('heading', { name: 'Vitals history' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Vitals history' })).toBeVisible();

  await page.goto('staff/patients');
  await expect(page).toHaveURL(/\/today$/);
});

test('a patient whose session has expired can still record, and it is sent after signing in', async ({
  openAs,
  programme,
}) => {
  const { patient, clock } = programme;
  const page = await openAs(patient);
  await clock.advance(31 * DAY);
  await expect(shown(page, /Your sign-in has expired/)).toBeVisible();
  await recordVitals(page);
  await expect(shown(page, '1 pending')).toBeVisible();
  await checkScreen(page, 'today-expired');

  await button(page, 'Sign in').click();
  await signIn(page, patient.userId);
  await expect(shown(page, 'All sent')).toBeVisible();
  await patient.renew();
  expect((await patient.call('GET', `/patients/${patient.patientId}/vitals`)).body.items).toHaveLength(1);
});

test('when participation ends, unsent entries are listed as not delivered', async ({ openAs, programme }) => {
  const { patient, admin } = programme;
  const page = await openAs(patient);
  await page.route('**/vitals/batch', (route) => route.abort());
  await recordVitals(page, { Weight: '81,3' });
  await admin.call('POST', `/admin/accounts/${patient.id}/deactivate`);

  await expect(page.getByRole('heading', { name: 'Your participation has ended' })).toBeVisible();
  await expect(shown(page, 'Not delivered')).toBeVisible();
  await expect(shown(page, /81\.3/)).toBeVisible();
  await expect(button(page, 'Call +49 30 23125 000')).toBeVisible();
  await checkScreen(page, 'ended');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
