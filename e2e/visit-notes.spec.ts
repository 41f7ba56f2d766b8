import { DAY, MINUTE } from '@telehf/domain/time';

import { monitoring } from '../server/src/testing/monitoring';
import { joinOnSocket, scheduleVisit, visitStatus } from '../server/src/testing/visits';
import { test } from './support/call-fixture';
import { expectMedia, startCall, watchConnections, WITH_CAMERA } from './support/calls';
import { DESK, expect } from './support/fixtures';
import { button, checkFit, checkScreen, doubleTextSize, shown } from './support/screens';

const noteField = (page) => page.getByRole('textbox', { name: 'Note', exact: true });

test('a specialist calls from the record, rings again after the patient hung up, and adds to the note', async ({
  openAs,
  programme,
}) => {
  const [patient, specialist] = await Promise.all([
    openAs(programme.patient, WITH_CAMERA),
    openAs(programme.specialist, { ...WITH_CAMERA, viewport: DESK }),
  ]);
  for (const page of [patient, specialist]) await watchConnections(page);
  await Promise.all([patient.reload(), specialist.goto(`staff/patient/${programme.patient.patientId}?tab=visits`)]);
  async function answer() {
    await startCall(specialist);
    await button(patient, 'Join now').click();
    await startCall(patient);
    await Promise.all([expectMedia(patient, ['sound']), expectMedia(specialist, ['sound'])]);
  }

  await button(specialist, 'Call now').click();
  await answer();
  await button(patient, 'Hang up').click();
  await expect(shown(patient, 'You have left the call')).toBeVisible();
  await expect(shown(specialist, /has left the call/)).toBeVisible();
  await expect(button(patient, 'Join now')).toHaveCount(0);
  await button(specialist, 'Hang up').click();
  await specialist.getByRole('radio', { name: 'Aborted' }).click();
  await expect(shown(specialist, 'Draft saved.')).toBeVisible();

  await button(specialist, 'Back to the call').click();
  await answer();
  await programme.clock.advance(4 * MINUTE);
  await noteField(specialist).fill('Half a sent');
  await button(specialist, 'Hang up').dblclick({ delay: 120 });
  await expect(specialist.getByRole('radio', { name: 'Completed', exact: true })).toBeChecked();
  await expect(shown(specialist, /^Connected .*\(4 min\)$/)).toBeVisible();
  await checkScreen(specialist, 'visit-note-connected');
  await button(specialist, 'Save note').click();
  await expect(specialist).toHaveURL(/staff\/patient\//);

  await button(specialist, 'Add to note').click();
  await specialist.getByRole('textbox', { name: 'Addendum' }).fill('The sentence ends here.');
  await button(specialist, 'Save addendum').click();
  await expect(shown(specialist, /^Addendum · Test specialist/)).toBeVisible();
  await checkScreen(specialist, 'visit-addendum');
});

test('a call from a task goes on by telephone, and its note completes the task', async ({ openAs, programme }) => {
  const { raise, act, alertsOf } = monitoring(programme);
  const patient = await programme.addPatient({ phone: '030 23125 111' });
  await act(await raise(patient, { spo2: 85 }), 'escalate');
  const page = await openAs(programme.assistant, WITH_CAMERA);
  await page.getByRole('tab', { name: /^Work list/ }).click();
  await button(page, 'Call now').click();
  await startCall(page);
  await expect(shown(page, /^Waiting for/)).toBeVisible();
  await checkScreen(page, 'call-unanswered');
  await button(page, 'Continue by telephone').click();

  await expect(button(page, 'Call 030 23125 111')).toBeVisible();
  await page.getByRole('checkbox', { name: /complete the task/ }).click();
  await button(page, 'Save note').click();
  await expect(shown(page, /^Please write a line/)).toBeVisible();
  await noteField(page).fill('The finger was cold. Now 95%.');
  await checkScreen(page, 'visit-note-by-telephone');
  await button(page, 'Save note').click();
  await expect(page).toHaveURL(/staff\/tasks/);
  expect(await alertsOf(patient)).toMatchObject([{ status: 'closed' }]);
  expect((await patient.call('GET', '/televisits')).body.items).toMatchObject([
    { status: 'completed', by_phone: true },
  ]);
});

test('a note that was begun on two devices keeps what was written on both', async ({ openAs, programme }) => {
  const { id } = (await scheduleVisit(programme)).body;
  (await joinOnSocket(programme.app, programme.patient, id)).send({ type: 'visit.leave', visit_id: id });
  const [desk, phone] = await Promise.all([
    openAs(programme.assistant, { viewport: DESK }),
    openAs(programme.assistant),
  ]);
  await Promise.all([desk, phone].map((page) => page.goto(`staff/note/${id}`)));
  await noteField(desk).fill('Ankles swollen.');
  await expect(noteField(phone)).toHaveValue('Ankles swollen.');
  await noteField(phone).fill('Ankles swollen. Dose doubled.');
  await expect(noteField(desk)).toHaveValue('Ankles swollen. Dose doubled.');

  // The desk neither sends nor hears for a while.
  await desk.route('**/televisits/**', (route) => route.abort());
  await noteField(desk).fill('Ankles swollen. Dose doubled. Tired.');
  await expect(shown(desk, /^The draft has not reached/)).toBeVisible();
  await noteField(phone).fill('Ankles swollen. Dose doubled. For three days.');
  await expect(shown(phone, 'Draft saved.')).toBeVisible();
  await desk.getByRole('radio', { name: 'Completed by telephone' }).click();
  await desk.unrouteAll();
  await expect(shown(desk, /^Text from another device/)).toBeVisible();
  await button(desk, 'Save note').click();
  await expect.poll(() => visitStatus(programme, id)).toBe('completed');
  await expect(shown(phone, 'Ankles swollen. Dose doubled. For three days.\nTired.')).toBeVisible();
});

test('the agenda shows the week, as columns at a desk', async ({ openAs, programme }) => {
  const names = ['Made-up Adelheid Winterbottom', 'Made-up Bruno Alt', 'Made-up Clara Weiß'];
  for (const [index, display_name] of names.entries()) {
    const { patientId: patient_id } = await programme.addPatient({ display_name });
    for (const days of [0, 1, 7]) await scheduleVisit(programme, (days * DAY) / MINUTE + index * 20, { patient_id });
  }
  const page = await openAs(programme.assistant, { viewport: DESK });
  await page.getByRole('tab', { name: /^Agenda/ }).click();
  const days = page.getByRole('radiogroup', { name: 'Days of the week' }).getByRole('radio');
  await expect(days).toHaveCount(7);
  await expect(days.filter({ hasText: 'Bruno' }).first()).toBeChecked();
  await checkScreen(page, 'agenda-week');
  await button(page, 'Next week').click();
  await expect(button(page, 'Move').first()).toBeVisible();

  await page.setViewportSize({ width: 1024, height: 768 });
  await checkScreen(page, 'agenda-week-1024');
  await page.setViewportSize({ width: 360, height: 740 });
  await checkScreen(page, 'agenda-week-phone');
  await doubleTextSize(page);
  await checkFit(page, 'agenda-week-phone-large');
});
