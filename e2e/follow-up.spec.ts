import { DAY, MINUTE } from '@telehf/domain/time';

import { monitoring } from '../server/src/testing/monitoring';
import { TEST_PASSWORD } from '../server/src/testing/programme';
import { addWithHistory, comment, review, rows } from './support/alerts';
import { DESK, expect, signIn, test } from './support/fixtures';
import { button, checkFit, checkScreen, doubleTextSize, shown } from './support/screens';

const tab = (page, name) => page.getByRole('tab', { name });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const timeline = (page) => page.getByRole('region', { name: /^(Timeline|Verlauf der Betreuung)$/ });

async function openWithOwnClock(openApp, { userId }) {
  const page = await openApp({ viewport: DESK });
  await page.clock.install();
  await page.reload();
  await signIn(page, userId);
  await expect(shown(page, 'No open high alerts')).toBeVisible();
  await expect(shown(page, /^Live$/)).toBeVisible();
  return page;
}

test('a gain is noticed on any screen, acknowledged with a recheck, and comes back on its day', async ({
  openApp,
  programme,
}) => {
  const { record, wait } = monitoring(programme);
  const patient = await addWithHistory(programme, 'HF-100', 'Made-up Patient');
  const locked = await openWithOwnClock(openApp, programme.assistant);
  await locked.clock.fastForward(16 * MINUTE);
  await expect(locked.getByRole('heading', { name: 'Locked' })).toBeVisible();
  const page = await openWithOwnClock(openApp, programme.specialist);
  await tab(page, /Work list/).click();

  await record(patient, { weight_kg: 82.6 });
  await expect(shown(page, 'New high alert · 1 open')).toBeVisible();
  await locked.clock.fastForward(MINUTE);
  await expect(shown(locked, 'New high alert · 1 open')).toBeVisible();
  await locked.close();

  await tab(page, /Dashboard/).click();
  await button(page, 'Review the first alert').click();
  await comment(page).fill('Torasemide doubled for three days');
  await button(page, 'Set a recheck').click();
  await radio(page, 'Another day').click();
  await review(page).locator('input[type=date]').fill('2020-01-01');
  await button(page, 'Acknowledge').click();
  await expect(shown(page, 'This day is in the past.')).toBeVisible();
  await expect(comment(page)).toHaveValue('Torasemide doubled for three days');
  await radio(page, 'In 3 days').click();
  await checkScreen(page, 'recheck-set');
  await button(page, 'Acknowledge').click();
  await tab(page, /^Watching 1$/).click();
  await expect(rows(page)).toHaveText([/HF-100.*Watching.*Recheck: .* · Weight gain/]);

  await wait(3 * DAY);
  await record(patient, { weight_kg: 80.9 });
  await page.clock.fastForward(3 * DAY);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await button(page, 'Unlock').click();
  await expect(tab(page, 'Watching 1 · 1 due')).toHaveAttribute('aria-selected', 'true');
  await expect(rows(page)).toHaveText([/Recheck due.*Recheck: Today/]);
  await checkScreen(page, 'watching');
  await rows(page).click();
  await expect(shown(page, /^82\.6\skg\s· 120/).first()).toBeVisible();
  await expect(shown(page, /^−1\.7\skg since then/)).toBeVisible();
  await checkScreen(page, 'recheck-due');
  await button(page, 'Finish the recheck').click();
  await page.getByLabel('What you found or did').fill('Back near the usual weight');
  await button(page, 'Save').click();
  await expect(timeline(page).getByRole('article').filter({ hasText: 'Weight gain' })).toHaveText([
    /Rechecked: Weight gain.*Back near the usual weight/,
    /Acknowledged: Weight gain.*Recheck: .*Torasemide doubled/,
    /High alert: Weight gain/,
  ]);
  await button(page, 'Back').click();
  await expect(shown(page, 'Nobody is in this view')).toBeVisible();
});

test('a slow gain is seen, written up and handed on, and the specialist learns how it ended', async ({
  openAs,
  programme,
}) => {
  const { patient, specialist, assistant, reading } = programme;
  const items = Array.from({ length: 27 }, (_, day) =>
    reading({ hours_ago: (26 - day) * 24, weight_kg: 80 + (Math.max(0, day - 20) * 6) / 10 }),
  );
  await patient.call('POST', '/vitals/batch', { items });
  const desk = await openAs(specialist, { viewport: DESK });
  await tab(desk, 'Worsening 1').click();
  await expect(rows(desk)).toHaveText([/Slow gain: \+3\.6\skg, to 83\.6\skg from a usual 80\.0\skg/]);
  await rows(desk).click();

  await button(desk, 'Write the summary').click();
  await radio(desk, 'HFrEF').click();
  await radio(desk, 'III').click();
  await desk.getByLabel(/^Target weight/).fill('79,5 kg');
  await desk.getByLabel('Medication', { exact: true }).fill('Torasemide 10 mg 1-0-0');
  await desk.getByLabel('Relative’s phone').fill('030 23125 200');
  await checkScreen(desk, 'summary-form');
  await button(desk, 'Save').click();
  await expect(shown(desk, /^HFrEF · NYHA\sIII · Target weight 79\.5\skg$/)).toBeVisible();

  await button(desk, 'Add a note').click();
  await radio(desk, 'Medication changed').click();
  await button(desk, 'Save').click();
  await expect(shown(desk, 'Please write the note first.')).toBeVisible();
  await desk.getByLabel('Note', { exact: true }).fill('Torasemide raised to 20 mg');
  await desk.route('**/notes', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(desk, 'Save').click();
  await expect(desk.getByRole('dialog').getByRole('alert')).toBeVisible();
  await checkScreen(desk, 'note-form');
  await button(desk, 'Save').click();
  await button(desk, /^Amend: /).click();
  await desk.getByLabel('Amendment').fill('For one week only');
  await button(desk, 'Save').click();
  await expect(timeline(desk).getByRole('article', { name: 'Medication changed' })).toHaveText([
    /Torasemide raised to 20 mg.*Amendment.*For one week only/,
  ]);

  await button(desk, 'Add a task').click();
  await desk.getByLabel('What is to be done').fill('Ask about the ankles');
  await button(desk, 'Save').click();
  await expect(button(desk, 'Not reached')).toBeVisible();
  await checkScreen(desk, 'record-desk');
  await button(desk, 'Mark as seen').click();
  await button(desk, 'Save').click();
  await button(desk, 'Back').click();
  await expect(tab(desk, 'Worsening 0')).toBeVisible();

  const phone = await openAs(assistant);
  await checkScreen(phone, 'views-phone');
  await tab(phone, /Work list/).click();
  await button(phone, 'Not reached').click();
  await button(phone, 'Save').click();
  await expect(shown(phone, /^Not reached 1×/)).toBeVisible();
  await checkScreen(phone, 'task-not-reached');
  await button(phone, /^Complete the task/).click();
  await phone.getByLabel('What was done').fill('Less swollen');
  await button(phone, 'Complete').click();
  await expect(shown(phone, 'Nothing on your work list')).toBeVisible();

  await tab(desk, /Work list/).click();
  await radio(desk, 'How they ended').click();
  await expect(desk.getByRole('group')).toHaveText([/Ask about the ankles.*Test assistant.*Less swollen/]);

  await assistant.call('PUT', '/auth/locale', { locale: 'de' });
  await phone.goto(`staff/patient/${patient.patientId}`);
  await expect(timeline(phone)).toContainText('Less swollen');
  await checkScreen(phone, 'record-phone');
  await doubleTextSize(phone);
  await checkFit(phone, 'record-phone-large');
});
