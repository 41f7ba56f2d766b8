import { MINUTE } from '@telehf/domain/time';

import { TEST_PASSWORD } from '../server/src/testing/programme';
import { joinOnSocket, scheduleVisit, visitStatus } from '../server/src/testing/visits';
import { test } from './support/call-fixture';
import { startCall, WITH_CAMERA } from './support/calls';
import { DESK, expect, signIn } from './support/fixtures';
import { asksBeforeUnloading, button, checkFit, checkScreen, doubleTextSize, shown } from './support/screens';

const SMALL_PHONE = { width: 360, height: 740 };

test('check 10: a visit that nobody joins is a no-show 31 minutes after its start', async ({ openAs, programme }) => {
  const { id } = (await scheduleVisit(programme, 15)).body;
  const page = await openAs(programme.patient);
  await page.getByRole('tab', { name: 'Televisits' }).click();
  await expect(button(page, 'Join')).toBeDisabled();
  await programme.clock.advance(46 * MINUTE);
  await expect(shown(page, 'No-show')).toBeVisible();
  expect(await visitStatus(programme, id)).toBe('no_show');
});

test('the patient sees a weekly series at once, and is told of its move and its cancellation', async ({
  openAs,
  programme,
}) => {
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
  await assistant.getByRole('radio', { name: '09:30' }).click();
  await assistant.route('**/televisits', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(assistant, 'Schedule').click();
  await expect(shown(assistant, /^No answer came/)).toBeVisible();
  await expect(shown(assistant, 'Not saved yet')).toHaveCount(0);
  await button(assistant, 'Schedule').click();
  await expect(shown(assistant, 'Visit scheduled')).toBeVisible();
  await expect(shown(patient, 'Scheduled')).toHaveCount(4);
  await checkScreen(patient, 'televisits');
  await patient.context().setOffline(true);
  await expect(shown(patient, 'You are offline')).toBeVisible();
  await patient.context().setOffline(false);

  await assistant.goto(`staff/patient/${programme.patient.patientId}`);
  await assistant.getByRole('tab', { name: 'Visits' }).click();
  await expect(button(assistant, 'Cancel visit')).toHaveCount(4);
  await checkScreen(assistant, 'visits-tab');
  await button(assistant, 'Move').first().click();
  await assistant.getByRole('radio', { name: 'This and the following' }).click();
  await assistant.getByRole('radio', { name: '14:00' }).click();
  await checkScreen(assistant, 'move-visit');
  await button(assistant, 'Move').click();
  await expect(shown(patient, /^Before: .*09:30$/)).toHaveCount(4);

  await button(assistant, 'Cancel visit').nth(1).click();
  await checkScreen(assistant, 'cancel-visit');
  await button(assistant, 'Cancel this and the following').click();
  await expect(shown(patient, 'Cancelled')).toHaveCount(3);
  await expect(button(assistant, 'Cancel visit')).toHaveCount(1);
  await expect(shown(assistant, 'Past')).toHaveCount(0);

  await patient.getByRole('tab', { name: 'Today' }).click();
  await expect(button(patient, /was moved.*New time: .*14:00.*Before: .*09:30/s)).toBeVisible();
  await expect(button(patient, /was cancelled.*following weeks/s)).toBeVisible();
  await checkScreen(patient, 'today-visit-changes');
});

test('“Call now” shows the visit that is in its way, and works once that is cancelled', async ({
  openAs,
  programme,
}) => {
  const other = await programme.addPatient({ display_name: 'Made-up Neighbour' });
  await scheduleVisit(programme, 0, { patient_id: other.patientId });
  const page = await openAs(programme.assistant, { ...WITH_CAMERA, viewport: DESK });
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await expect(button(page.getByRole('group', { name: /Made-up Neighbour/ }), 'Join')).toBeVisible();
  await checkScreen(page, 'agenda');

  await page.goto(`staff/patient/${programme.patient.patientId}?tab=visits`);
  await button(page, 'Call now').click();
  const inTheWay = page.getByRole('group', { name: /Made-up Neighbour/ });
  await expect(inTheWay).toBeVisible();
  await checkScreen(page, 'call-now-blocked');
  await button(inTheWay, 'Cancel visit').click();
  await button(page, 'Cancel this visit').click();
  await expect(shown(page, /^Nothing is in the way/)).toBeVisible();
  await button(page, 'Try again').click();
  await expect(button(page, 'Start the call')).toBeEnabled();
  await button(page, 'Back').click();
  await expect(shown(page, 'No televisit is planned')).toBeVisible();
  expect((await programme.patient.call('GET', '/televisits')).body.items).toEqual([]);
});

test('an assistant who waits in vain notes the no-show after the window, and hears of the next patient', async ({
  meet,
  programme,
}) => {
  const { id, assistant } = await meet();
  await startCall(assistant);
  await expect(shown(assistant, /^Waiting for/)).toBeVisible();
  await button(assistant, 'Hang up').click();
  await expect(shown(assistant, /^The two were never connected/)).toBeVisible();
  await expect(assistant.getByRole('radio', { checked: true })).toHaveCount(0);
  await assistant.getByRole('radio', { name: 'No-show' }).click();
  await button(assistant, 'Save note').click();
  await expect(shown(assistant, /^A no-show can be saved from/)).toBeVisible();
  await checkScreen(assistant, 'visit-note-too-early');

  await button(assistant, 'Back to the call').click();
  await startCall(assistant);
  await expect(shown(assistant, /^Waiting for/)).toBeVisible();
  for (let step = 0; step < 3; step++) {
    // In steps with a request between them, or the server would lock the session.
    await programme.clock.advance(12 * MINUTE);
    await Promise.all([
      assistant.waitForResponse('**/draft'),
      assistant.getByLabel('Note', { exact: true }).fill(`Rang ${step + 1} times.`),
    ]);
  }
  await expect(shown(assistant, 'Hang up to record the no-show.')).toBeVisible();

  const next = await programme.addPatient();
  await programme.assistant.renew();
  await joinOnSocket(programme.app, next, (await scheduleVisit(programme, 0, { patient_id: next.patientId })).body.id);
  await button(assistant, 'Later').click();
  await expect(shown(assistant, /is waiting for you/)).toHaveCount(0);
  await button(assistant, 'Hang up').click();
  await expect(button(assistant, 'Join now')).toBeVisible();
  await button(assistant, 'Save note').click();
  await expect(assistant).toHaveURL(/staff\/agenda/);
  expect(await visitStatus(programme, id)).toBe('no_show');
});

test('a note’s draft survives a lost connection, the idle lock and a reload', async ({ openApp, programme }) => {
  const { id } = (await scheduleVisit(programme)).body;
  (await joinOnSocket(programme.app, programme.patient, id)).send({ type: 'visit.leave', visit_id: id });
  const onServer = async () => (await programme.assistant.call('GET', `/televisits/${id}`)).body.draft?.note;
  const page = await openApp({ viewport: DESK });
  const note = page.getByRole('textbox', { name: 'Note' });
  await page.clock.install();
  await page.goto(`staff/note/${id}`);
  await signIn(page, programme.assistant.userId);
  await note.fill('Ankles swollen.');
  await expect.poll(onServer).toBe('Ankles swollen.');

  await page.context().setOffline(true);
  await note.fill('Ankles swollen. Short of breath.');
  await expect(shown(page, /^The draft has not reached the server/)).toBeVisible();
  await checkScreen(page, 'visit-note-offline');
  expect(await asksBeforeUnloading(page)).toBe(true);
  await page.clock.fastForward(16 * MINUTE);
  await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible();
  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect((await page.content()) + stored).not.toContain('Ankles');

  await programme.clock.advance(16 * MINUTE);
  await programme.assistant.renew();
  await page.context().setOffline(false);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await button(page, 'Unlock').click();
  await expect(note).toHaveValue('Ankles swollen. Short of breath.');
  await expect.poll(onServer).toBe('Ankles swollen. Short of breath.');
  await expect.poll(() => asksBeforeUnloading(page)).toBe(false);
  await page.reload();
  await expect(note).toHaveValue('Ankles swollen. Short of breath.');
});

test('a specialist sees a visit whose note is overdue', async ({ openAs, programme }) => {
  const { id } = (await scheduleVisit(programme, 0)).body;
  const socket = await joinOnSocket(programme.app, programme.patient, id);
  socket.send({ type: 'visit.leave', visit_id: id });
  await socket.settle();
  await programme.clock.advance(50 * MINUTE);
  const page = await openAs(programme.specialist);
  await page.goto('staff/agenda');
  await expect(shown(page, /^Note overdue$/)).toBeVisible();
  await checkScreen(page, 'overdue-notes');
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

test('a patient left waiting is told so in large German text, also sideways, and can take a late call', async ({
  openAs,
  programme,
}) => {
  const { id } = (await scheduleVisit(programme, 0)).body;
  await programme.clock.advance(11 * MINUTE);
  const page = await openAs(programme.patient, {
    ...WITH_CAMERA,
    locale: 'de-DE',
    viewport: SMALL_PHONE,
  });
  await doubleTextSize(page);
  await button(page, 'Teilnehmen').click();
  await startCall(page);
  await expect(shown(page, /ist noch nicht da/)).toBeVisible();
  await expect(button(page, /anrufen$/)).toBeVisible();
  await expect(button(page, 'Auflegen')).toBeInViewport();
  await checkScreen(page, 'call-german-large');
  await checkFit(page, 'call-german-large');

  await page.setViewportSize({ width: 740, height: 360 });
  for (const needed of [shown(page, /ist noch nicht da/), button(page, 'Auflegen')])
    await expect(needed).toBeInViewport();

  await page.setViewportSize(SMALL_PHONE);
  await programme.clock.advance(20 * MINUTE);
  const assistant = await programme.assistant.renew();
  const now = await assistant.call('POST', '/televisits/now', { patient_id: programme.patient.patientId });
  expect(now.body.id).toBe(id);
  const late = await scheduleVisit(programme, 0);
  await joinOnSocket(programme.app, assistant, late.body.id);
  await expect(shown(page, /ist nicht gekommen/)).toBeVisible();
  await button(page, 'Jetzt teilnehmen').click();
  await expect(shown(page, /ist schon da/)).toBeVisible();
  await expect.poll(async () => (await assistant.call('GET', `/televisits/${id}`)).body.present).toEqual([]);
});
