import { DAY } from '@telehf/domain/time';

import { addDays } from '../server/src/calendar';
import { duesFor, responseTo } from '../server/src/testing/questionnaires';
import { DESK, expect, PHONE, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';

const card = (page) => button(page, /^Weekly symptom check/);
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const onDisk = (page) => page.evaluate(() => Object.values(localStorage).join());
const stored = async ({ assistant }, patient) =>
  (await assistant.call('GET', `/patients/${patient.patientId}/questionnaires`)).body.items;

async function choose(page, ...choices) {
  for (const choice of choices) {
    await radio(page, choice).click();
    await button(page, 'Next').click();
  }
}

/** Up to the last question, which is answered but not submitted. */
async function answerAll(page, breathlessness) {
  await choose(page, breathlessness, 'No');
  await page.getByLabel(/^How many pillows/).fill('2');
  await button(page, 'Next').click();
  await choose(page, 'No', '3', 'No');
  await radio(page, 'No').click();
}

test('check 8: a submitted questionnaire leaves Today, is read-only, and its score is stored', async ({
  openAs,
  programme,
}) => {
  const patient = await programme.addPatient({ daysAgo: 1 });
  const page = await openAs(patient);
  await expect(card(page)).toBeVisible();
  await checkScreen(page, 'questionnaire-due');
  await card(page).click();
  await expect(shown(page, 'Question 1 of 7')).toBeVisible();
  const address = page.url();

  await answerAll(page, 'Only with effort, such as stairs');
  // With the last question answered, the second tap on Next lands on Submit.
  await button(page, 'Previous').click();
  await button(page, 'Next').dblclick({ delay: 120 });
  await expect(shown(page, 'Question 7 of 7')).toBeVisible();
  await checkScreen(page, 'question-last');
  expect(await stored(programme, patient)).not.toMatchObject([{ status: 'answered' }]);
  await button(page, 'Submit').dblclick();
  await expect(shown(page, 'Daily vitals')).toBeVisible();
  await expect(card(page)).toHaveCount(0);
  await expect
    .poll(() => stored(programme, patient))
    .toMatchObject([{ status: 'answered', response: { score: 3, high_alert: false } }]);

  await page.goto(address);
  await expect(shown(page, 'Submitted answers cannot be changed.')).toBeVisible();
  await expect(shown(page, '3 on a scale from 1 to 5')).toBeVisible();
  await expect(page.getByRole('radio').or(page.getByRole('textbox')).or(button(page, 'Submit'))).toHaveCount(0);
  await checkScreen(page, 'response');
});

test('each question needs a fitting answer, and going back, leaving or a reload keeps them until sign-out', async ({
  openAs,
  programme,
}) => {
  const page = await openAs(await programme.addPatient({ daysAgo: 1 }));
  await card(page).click();
  await button(page, 'Next').click();
  await expect(shown(page, 'Please choose one.')).toBeVisible();
  await checkScreen(page, 'question-choice');
  await choose(page, 'Not at all', 'Yes');

  const pillows = page.getByLabel(/^How many pillows/);
  await expect(pillows).toBeFocused();
  await page.keyboard.type('22\n');
  await expect(shown(page, 'Please enter a value from 0 to 10.')).toBeVisible();
  await checkScreen(page, 'question-number');
  await button(page, 'Previous').click();
  await expect(radio(page, 'Yes')).toBeChecked();
  await button(page, 'Next').click();
  await expect(pillows).toHaveValue('22');

  await button(page, 'Back').click();
  await expect(card(page)).toContainText('Carry on at question 3 of 7');
  await expect.poll(() => onDisk(page)).toMatch(/pillows\W+22/);
  await page.reload();
  await card(page).click();
  await expect(pillows).toHaveValue('22');
  await pillows.fill(' 2,0 ');
  await pillows.press('Enter');
  await choose(page, 'No');
  await expect(radio(page, '1 – Not tired')).toBeVisible();
  await checkScreen(page, 'question-scale');

  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect.poll(() => onDisk(page)).not.toContain('pillows');
});

test('a high score given offline advises at once, and alerts on reconnecting', async ({ openAs, programme }) => {
  const patient = await programme.addPatient({ daysAgo: 1 });
  const page = await openAs(patient);
  await expect(card(page)).toBeVisible();
  await page.context().setOffline(true);
  await card(page).click();
  await answerAll(page, 'Even at rest');
  await button(page, 'Submit').click();
  await expect(shown(page, /It may not have reached your care team yet/)).toBeVisible();
  await expect(shown(page, 'This is about your answers to “Weekly symptom check”')).toBeVisible();
  await expect(shown(page, '1 pending')).toBeVisible();
  await expect(card(page)).toHaveCount(0);

  await page.context().setOffline(false);
  await expect(shown(page, /Your care team has been informed/)).toBeVisible();
  const alerts = await programme.specialist.call('GET', `/alerts?patient_id=${patient.patientId}`);
  expect(alerts.body.items).toMatchObject([{ kind: 'questionnaire', severity: 'high' }]);
});

test('a new week that begins in mid-answer loses nothing', async ({ openAs, programme }) => {
  const patient = await programme.addPatient({ daysAgo: 1 });
  const page = await openAs(patient);
  await card(page).click();
  await answerAll(page, 'Not at all');

  await programme.clock.advance(7 * DAY);
  const reloaded = page.waitForResponse(/\/sync\?/);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await reloaded;
  await button(page, 'Submit').click();
  await programme.assistant.renew();
  await expect.poll(() => stored(programme, patient)).toMatchObject([{ status: 'open' }, { response: { late: true } }]);
});

test('staff see the answers with their points, the missed ones, and a new response as it arrives', async ({
  openAs,
  programme,
}) => {
  const patient = await programme.addPatient({ daysAgo: 16 });
  const [due] = (await duesFor(patient)).items;
  await patient.call(
    'POST',
    '/responses',
    responseTo({ ...due, due_date: addDays(due.due_date, -14) }, { pillows: 2 }),
  );
  const page = await openAs(programme.assistant, { viewport: DESK });
  await page.goto(`staff/patient/${patient.patientId}`);
  await page.getByRole('tab', { name: 'Questionnaires' }).click();
  for (const text of [/^Open$/, 'Missed', 'Score 1 of 25', 'Arrived late'])
    await expect(shown(page, text)).toBeVisible();

  await patient.call('POST', '/responses', responseTo(due, { breathlessness: 'light_tasks', swelling: 'more' }));
  await expect(shown(page, 'Score 6 of 25')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'With light tasks' })).toContainText('+3');
  await checkScreen(page, 'staff-questionnaires');
  await page.setViewportSize(PHONE);
  await button(page, /^Hide answers/).click();
  await expect(shown(page, 'With light tasks')).toHaveCount(0);
  await checkScreen(page, 'staff-questionnaires-phone');
});

test('History leads a patient to their earlier answers, also offline', async ({ openAs, programme }) => {
  const patient = await programme.addPatient({ daysAgo: 1 });
  await patient.call('POST', '/responses', responseTo((await duesFor(patient)).items[0], { swelling: 'same' }));
  const page = await openAs(patient);
  await page.getByRole('tab', { name: 'History' }).click();
  await button(page, 'Your questionnaires').click();
  await page.context().setOffline(true);
  await checkScreen(page, 'answered');
  await card(page).click();
  await expect(shown(page, 'Yes, but no worse than last week')).toBeVisible();
});
