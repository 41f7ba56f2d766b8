import { MINUTE } from '@telehf/domain/time';

import { scheduleVisit, visitStatus } from '../server/src/testing/visits';
import { startCall, WITH_CAMERA } from './support/calls';
import { DESK, expect, test } from './support/fixtures';
import { button, checkScreen, doubleTextSize, shown } from './support/screens';

test('check 10: a visit that nobody joins is a no-show 31 minutes after its start', async ({ openAs, programme }) => {
  const { id } = (await scheduleVisit(programme, 15)).body;
  const page = await openAs(programme.patient);
  await page.getByRole('tab', { name: 'Televisits' }).click();
  await expect(button(page, 'Join')).toBeDisabled();
  await programme.clock.advance(46 * MINUTE);
  await expect(shown(page, 'No-show')).toBeVisible();
  expect(await visitStatus(programme, id)).toBe('no_show');
});

test('the patient sees a weekly series at once, and its cancellation too', async ({ openAs, programme }) => {
  const [patient, assistant] = await Promise.all([
    openAs(programme.patient),
    openAs(programme.assistant, { viewport: DESK }),
  ]);
  await patient.getByRole('tab', { name: 'Televisits' }).click();
  await expect(shown(patient, 'No televisit is planned')).toBeVisible();

  await assistant.goto(`staff/schedule/${programme.patient.patientId}`);
  await assistant.getByLabel(/^Duration/).fill('90');
  await button(assistant, 'Schedule').click();
  await expect(shown(assistant, 'Please enter a value from 15 to 60.')).toBeVisible();
  await checkScreen(assistant, 'schedule');
  await assistant.getByLabel(/^Duration/).fill('30');
  await assistant.getByRole('radio', { name: '4 weeks' }).click();
  await button(assistant, 'Schedule').click();
  await expect(shown(patient, 'Scheduled')).toHaveCount(4);
  await checkScreen(patient, 'televisits');

  await assistant.goto(`staff/patient/${programme.patient.patientId}`);
  await assistant.getByRole('tab', { name: 'Visits' }).click();
  await expect(button(assistant, 'Cancel visit')).toHaveCount(4);
  await checkScreen(assistant, 'visits-tab');
  await button(assistant, 'Cancel visit').nth(1).click();
  await checkScreen(assistant, 'cancel-visit');
  await button(assistant, 'Cancel this and the following').click();
  await expect(shown(patient, 'Cancelled')).toHaveCount(3);

  await scheduleVisit(programme, 0);
  await assistant.goto('staff/agenda');
  await expect(button(assistant, 'Join')).toBeVisible();
  await checkScreen(assistant, 'agenda');
});

test('without a microphone the app says how to allow it, and shows the phone number', async ({ openAs, programme }) => {
  const { id } = (await scheduleVisit(programme)).body;
  const page = await openAs(programme.patient, { permissions: [] });
  await button(page, 'Join').click();
  await expect(shown(page, 'The call needs your microphone')).toBeVisible();
  await expect(button(page, /^Call \+49/)).toBeVisible();
  await checkScreen(page, 'call-no-microphone');
  expect(await visitStatus(programme, id)).toBe('scheduled');
});

test('a patient left waiting is told so, also in German at double text size', async ({ openAs, programme }) => {
  await scheduleVisit(programme, 0);
  await programme.clock.advance(11 * MINUTE);
  const page = await openAs(programme.patient, {
    ...WITH_CAMERA,
    locale: 'de-DE',
    viewport: { width: 360, height: 740 },
  });
  await doubleTextSize(page);
  await button(page, 'Teilnehmen').click();
  await startCall(page);
  await expect(shown(page, /ist noch nicht da/)).toBeVisible();
  await expect(button(page, /anrufen$/)).toBeVisible();
  await expect(button(page, 'Auflegen')).toBeInViewport();
  await checkScreen(page, 'call-german-large');
});
