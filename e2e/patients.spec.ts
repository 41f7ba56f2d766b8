import { DAY, HOUR, toInstant } from '@telehf/domain/time';

import { monitoring } from '../server/src/testing/monitoring';
import { addWithHistory, comment, rows } from './support/alerts';
import { DESK, expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';

const tab = (page, name) => page.getByRole('tab', { name });

test('check 11: an assistant who searches for another assistant’s patient gets no result', async ({
  openAs,
  programme,
}) => {
  const colleague = await programme.addStaff('assistant');
  const theirs = await programme.addPatient({ code: 'HF-777', assistant_id: colleague.id });
  await addWithHistory(programme, 'HF-778', 'Made-up Müller', { weight_kg: 82.4 });
  const page = await openAs(programme.assistant);
  await expect(rows(page)).toHaveCount(2);
  await checkScreen(page, 'my-patients');

  await page.getByLabel('Search by code or name').fill('HF-77');
  await expect(rows(page)).toHaveText([/HF-778/]);
  await page.getByLabel('Search by code or name').fill('HF-777');
  await expect(shown(page, 'No patients found')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);

  await page.goto(`staff/patient/${theirs.patientId}`);
  await expect(shown(page, 'This no longer exists, or is not available to you.')).toBeVisible();
});

test('an assistant sees entries arrive, with their markers and every version', async ({ openAs, programme }) => {
  const { record } = monitoring(programme);
  const patient = await addWithHistory(programme, 'HF-101', 'Made-up Müller');
  const page = await openAs(programme.assistant, { viewport: DESK });
  await button(page, /HF-101/).click();
  await expect(shown(page, 'Delivered late').first()).toBeVisible();
  await checkScreen(page, 'patient-vitals');

  await patient.call('PATCH', `/vitals/${await record(patient, { pulse: 128, hours_ago: 0.5 })}`, { pulse: 82 });
  await patient.call('DELETE', `/vitals/${await record(patient, { hours_ago: 0.2 })}`);
  const phoneTime = toInstant(programme.clock.now() + 2 * DAY + HOUR);
  await patient.call('POST', '/vitals/batch', {
    sent_at: phoneTime,
    items: [programme.reading({ measured_at: phoneTime })],
  });
  for (const marker of [/^Edited$/, /^Deleted$/, /^Clock adjusted$/, /^Original.*128/])
    await expect(shown(page, marker)).toBeVisible();
  await shown(page, /^Original.*128/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'patient-markers');

  await expect(page.getByRole('group', { name: 'Waiting alerts' })).toContainText(/Pulse 128.*Low/);
  await tab(page, 'Alerts').click();
  await page.reload();
  await expect(button(page.getByRole('tabpanel'), /^Pulse 128/)).toContainText('(corrected)');
  await checkScreen(page, 'patient-alerts');
});

test('an escalation reaches the chosen assistant’s work list, and completing it closes the alert', async ({
  openAs,
  programme,
}) => {
  const { raise, alertsOf } = monitoring(programme);
  const { patient } = programme;
  await raise(patient, { spo2: 85 });
  const phone = await openAs(await programme.addStaff('assistant', 'colleague'));
  await tab(phone, 'Work list').click();
  await expect(shown(phone, 'Nothing on your work list')).toBeVisible();

  const desk = await openAs(programme.specialist, { viewport: DESK });
  await rows(desk).first().click();
  await comment(desk).fill('Please phone today and ask about breathlessness');
  await button(desk, /^Escalates to Test assistant/).click();
  await button(desk, 'Escalate to: Test assistant').click();
  await desk.getByRole('radio', { name: 'Test colleague' }).click();
  await button(desk, 'Escalate').click();
  await expect(rows(desk).first()).toContainText('Escalated');

  await expect(shown(phone, 'Please phone today and ask about breathlessness')).toBeVisible();
  await checkScreen(phone, 'work-list');
  await button(phone, 'Schedule a visit').click();
  await expect(phone).toHaveURL(new RegExp(`/staff/schedule/${patient.patientId}`));
  await phone.goBack();
  await button(phone, /^Complete the task/).click();
  await button(phone, 'Complete').click();
  await expect(shown(phone, 'Please fill this in.')).toBeVisible();
  await checkScreen(phone, 'work-list-complete');
  await phone.getByLabel('What was done').fill('Measured again: 95');
  await button(phone, 'Complete').click();

  await expect(shown(phone, 'Nothing on your work list')).toBeVisible();
  await expect(rows(desk).first()).toContainText('No open alerts');
  expect(await alertsOf(patient)).toMatchObject([{ status: 'closed', comment: 'Measured again: 95' }]);
});

test('thresholds are checked, and kept with who changed what', async ({ openAs, programme }) => {
  const page = await openAs(programme.specialist, { viewport: DESK });
  await rows(page).first().click();
  await button(page, 'Thresholds').click();
  await page.getByLabel(/^Weight gain/).fill('1,5 kg');
  await page.getByLabel(/^Systolic minimum/).fill('165');
  await button(page, 'Save').click();
  const error = shown(page, 'The minimum must be lower than the maximum.');
  await expect(error).toBeVisible();
  await expect(page.getByLabel(/^Weight gain/)).toHaveValue('1,5 kg');
  await checkScreen(page, 'thresholds-error');

  await page.getByLabel(/^Systolic maximum/).fill('190');
  await expect(error).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(shown(page, /Weight gain over 3 days: from 2\.0 to 1\.5\skg/)).toBeVisible();
  await expect(shown(page, /^Test specialist · Today/)).toHaveCount(3);
  await checkScreen(page, 'thresholds');
  await button(page, 'Back').click();
  await expect(button(page, 'Assign')).toBeVisible();
});

test('a reassigned patient leaves the former assistant’s screen', async ({ openAs, programme }) => {
  await programme.addStaff('assistant', 'colleague');
  const [former, desk] = [await openAs(programme.assistant), await openAs(programme.specialist, { viewport: DESK })];
  for (const page of [former, desk]) await rows(page).first().click();
  await expect(shown(former, 'Assistant: Test assistant')).toBeVisible();
  await checkScreen(former, 'patient-phone');

  await button(desk, 'Assign').click();
  await desk.getByRole('radio', { name: 'Test colleague' }).click();
  await checkScreen(desk, 'assign');
  await button(desk, 'Save').click();
  await expect(shown(desk, 'Assistant: Test colleague')).toBeVisible();
  await expect(shown(former, 'This no longer exists, or is not available to you.')).toBeVisible();
  await expect(former.getByText(programme.patient.userId)).toHaveCount(0);
});
