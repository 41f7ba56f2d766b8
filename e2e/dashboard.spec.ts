import { DAY } from '@telehf/domain/time';

import { monitoring } from '../server/src/testing/monitoring';
import { duesFor, responseTo } from '../server/src/testing/questionnaires';
import { scheduleVisit } from '../server/src/testing/visits';
import { addWithHistory, comment, review, rows } from './support/alerts';
import { DESK, expect, test } from './support/fixtures';
import { asksBeforeUnloading, button, checkFit, checkScreen, doubleTextSize, shown } from './support/screens';
import { recordVitals } from './support/vitals';

const AT_DESK = { viewport: DESK };

test('check 5: 82.1 kg after 80.0 and 80.5 puts a high alert at the top, and the patient is advised', async ({
  openAs,
  programme,
}) => {
  const { record } = monitoring(programme);
  await record(programme.patient, { pulse: 120 });
  const patient = await programme.addPatient({ code: 'HF-GAIN', daysAgo: 3 });
  await record(patient, { weight_kg: 80, hours_ago: 48 });
  await record(patient, { weight_kg: 80.5, hours_ago: 24 });
  const desk = await openAs(programme.specialist, AT_DESK);
  await expect(rows(desk)).toHaveText([/Pulse 120/, /HF-GAIN.*No open alerts/]);

  const phone = await openAs(patient);
  await recordVitals(phone, { Weight: '82.1' });
  await expect(
    shown(
      phone,
      'Your value is outside your agreed range. Your care team has been informed. If you have new complaints, contact your doctor or emergency services.',
    ),
  ).toBeVisible();
  await expect(rows(desk)).toHaveText([/HF-GAIN.*High.*\+2\.1\skg in 2\sdays1\smin/, /Pulse 120/]);
  await expect(desk.getByRole('region', { name: 'Latest high alerts' })).toContainText('HF-GAIN');
});

test('a specialist clears the alerts with two keys each, the high ones first', async ({ openAs, programme }) => {
  const gaining = await addWithHistory(programme, 'HF-101', 'Made-up Müller', {
    weight_kg: 82.4,
    pulse: 118,
    wellbeing: 2,
  });
  await addWithHistory(programme, 'HF-102', 'Made-up Schmidt', { spo2: 87 });
  await addWithHistory(programme, 'HF-103', 'Made-up Yılmaz-Oberhuber von Langenscheidt', { systolic: 168 });
  await addWithHistory(programme, 'HF-104', 'Made-up Weber');
  const page = await openAs(programme.specialist, AT_DESK);
  await expect(shown(page, '3 patients have an open alert')).toBeVisible();
  await checkScreen(page, 'dashboard');

  await button(page, /^HF-101/).click();
  await expect(review(page)).toContainText('80.0 kg to 82.4 kg. Alerts from +2.0 kg');
  await expect(review(page)).toContainText('Triggered an alert');
  await expect(review(page)).toContainText(/Weight, 7 days\+1\.9\skgWeight, 28 days\+2\.2\skgWellbeingBad/);
  await expect(review(page).getByRole('img', { name: /^Weight/ })).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'dashboard-review');

  for (const reason of [/^\+2\.4\skg/, /^SpO₂ 87/, /^Pulse 118/, /^Systolic 168/]) {
    await expect(review(page).getByText(reason).first()).toBeVisible();
    await expect(comment(page)).toHaveValue('');
    await expect(comment(page)).toBeFocused();
    const address = page.url();
    await page.keyboard.type('Phoned, doing well');
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await expect(page).not.toHaveURL(address);
  }
  await expect(shown(page, 'New ones appear here as they are raised.')).toBeVisible();
  const handled = { status: 'acknowledged', comment: 'Phoned, doing well' };
  expect(await monitoring(programme).alertsOf(gaining)).toMatchObject([handled, handled]);
});

test('an empty comment and a changed alert get inline errors, and what was typed is kept', async ({
  openAs,
  programme,
}) => {
  const { raise, record, act, alertsOf } = monitoring(programme);
  const { patient } = programme;
  await raise(patient, { spo2: 88, hours_ago: 1 });
  const page = await openAs(programme.specialist, AT_DESK);
  await button(page, 'Review the first alert').click();
  await button(page, 'Acknowledge').click();
  await expect(shown(page, 'Please fill this in.')).toBeVisible();

  await comment(page).fill('Borderline, will watch');
  await button(page, 'Close the review').click();
  expect(await asksBeforeUnloading(page)).toBe(true);
  await rows(page).first().click();
  await expect(comment(page)).toHaveValue('Borderline, will watch');

  await record(patient, { spo2: 79 });
  await expect(review(page)).toContainText('This alert has changed since you opened it.');
  await button(page, 'Acknowledge').click();
  await expect(review(page)).toContainText(/SpO₂ 79.*Nothing was saved/s);
  await checkScreen(page, 'dashboard-changed');

  await button(page, 'I have looked').click();
  await expect(comment(page)).toBeFocused();
  await act((await alertsOf(patient))[0], 'close', { comment: 'Admitted' });
  await expect(review(page)).toContainText('Closed by Test specialist');
  await expect(comment(page)).toHaveValue('Borderline, will watch');
  await expect(button(page, 'Acknowledge')).toHaveCount(0);
});

test('the dashboard says when it is offline, and catches up afterwards', async ({ openAs, programme }) => {
  const page = await openAs(programme.specialist, AT_DESK);
  await expect(shown(page, /^Live$/)).toBeVisible();
  await expect(rows(page)).toHaveCount(1);
  await page.context().setOffline(true);
  for (const { socket } of programme.hub.connections) socket.terminate();
  await expect(shown(page, 'You are offline').first()).toBeVisible();
  await expect(shown(page, /Not live · as of \d\d:\d\d/)).toBeVisible();
  await checkScreen(page, 'dashboard-offline');

  await monitoring(programme).record(programme.patient, { spo2: 85 });
  await page.context().setOffline(false);
  await expect(rows(page).first()).toContainText('SpO₂ 85');
  await expect(shown(page, /^Live$/)).toBeVisible();
});

test('the list is paged, searched and filtered', async ({ openAs, programme }) => {
  const colleague = await programme.addStaff('assistant', 'colleague');
  const { record } = monitoring(programme);
  await record(programme.patient, { spo2: 80 });
  for (let number = 100; number < 125; number++)
    await record(await programme.addPatient({ code: `HF-${number}` }), { pulse: 120 });
  await programme.addPatient({ code: 'HF-200', display_name: 'Made-up Müller', region: 'region_b' });
  await programme.addPatient({ code: 'HF-201', region: 'region_b', assistant_id: colleague.id });
  const page = await openAs(programme.specialist, AT_DESK);
  await button(page, 'Next page').click();
  await expect(rows(page)).toHaveText([/HF-124/, /HF-200/, /HF-201/]);
  await expect(page.getByRole('region', { name: 'Patients' })).toBeFocused();
  await button(page, 'Previous page').click();
  await expect(rows(page)).toHaveCount(25);
  await button(page, 'Next page').click();
  await expect(rows(page)).toHaveCount(3);
  await button(page, 'Review the first alert').click();
  await expect(review(page)).toContainText('SpO₂ 80');
  await expect(page.getByRole('radio', { name: 'Low 25' })).toBeVisible();
  await button(page, 'Next page').click();

  await page.getByLabel('Search by code or name').fill('MUELLER');
  await expect(rows(page)).toHaveText([/HF-200/]);
  await expect(page.getByRole('radio', { name: 'Low 0' })).toBeVisible();
  await page.getByLabel('Search by code or name').clear();
  await button(page, 'Region: All regions').click();
  await page.getByRole('radio', { name: 'Region B' }).click();
  await expect(rows(page)).toHaveText([/HF-200/, /HF-201/]);
  await button(page, 'Assistant: All assistants').click();
  await page.getByRole('radio', { name: 'Test colleague' }).click();
  await page.reload();
  await expect(rows(page)).toHaveText([/HF-201/]);

  await page.getByRole('radio', { name: /^High/ }).click();
  await expect(shown(page, 'No patients found')).toBeVisible();
  await checkScreen(page, 'dashboard-filtered');
  await button(page, 'Clear search and filters').click();
  await expect(rows(page)).toHaveCount(25);
});

test('a questionnaire alert shows what scored in each response, and an overdue note is counted', async ({
  openAs,
  programme,
}) => {
  const { store, clock } = programme;
  const patient = await programme.addPatient({ code: 'HF-101', daysAgo: 2 });
  const [due] = (await duesFor(patient)).items;
  await patient.call('POST', '/responses', responseTo(due, { chest_pain_or_fainting: true, tiredness: 5 }));
  await patient.call('POST', '/responses', responseTo(due, { breathlessness: 'rest' }));
  await scheduleVisit(programme);
  const abandoned = { status: 'live', starts_at: clock.now() - DAY } as const;
  await store.write(({ db }) => db.updateTable('televisits').set(abandoned).execute());

  const page = await openAs(programme.specialist, AT_DESK);
  await button(page, 'Review the first alert').click();
  await expect(review(page).getByRole('listitem')).toHaveText([/at rest/, /chest.*Yes/i, /tired/i]);
  await expect(page.getByRole('tab', { name: /^Overdue notes\D*1/ })).toBeVisible();
  await checkScreen(page, 'dashboard-questionnaire');
});

test('an administrator only reads an alert', async ({ openAs, programme }) => {
  const { wait, alertsOf } = monitoring(programme);
  await wait(5 * DAY);
  const [alert] = await alertsOf(programme.patient);
  const office = await openAs(programme.admin, AT_DESK);
  await office.goto(`staff/patients?alert=${alert.id}`);
  await expect(review(office)).toContainText('No weight since');
  await expect(comment(office)).toHaveCount(0);
  await expect(button(office, 'Enter a hospital stay')).toHaveCount(0);
  await office.getByRole('tab', { name: 'Accounts' }).click();
  await expect(office).toHaveURL(/admin\/accounts$/);
});

test('an alert is handled on a small phone, in German with large text', async ({ openAs, programme }) => {
  await addWithHistory(programme, 'HF-101', 'Made-up Müller', { weight_kg: 82.4 });
  const page = await openAs(programme.specialist, { viewport: { width: 360, height: 740 }, locale: 'de-DE' });
  await expect(rows(page).first()).toContainText(/\+2,4\skg in 2\sTagen/);
  await checkScreen(page, 'dashboard-phone');
  await doubleTextSize(page);
  await rows(page).first().scrollIntoViewIfNeeded();
  await checkScreen(page, 'dashboard-large');
  await checkFit(page, 'dashboard-large');

  await rows(page).first().click();
  await expect(shown(page, /Von 80,0\skg auf 82,4\skg/)).toBeVisible();
  await checkScreen(page, 'review-large');
  await checkFit(page, 'review-large');
  await comment(page).fill('Bitte heute anrufen');
  await button(page, 'Eskalieren').scrollIntoViewIfNeeded();
  await checkScreen(page, 'review-actions-large');
  await button(page, 'Eskalieren').click();
  await expect(rows(page).filter({ hasText: 'HF-101' })).toContainText('Eskaliert');
});
