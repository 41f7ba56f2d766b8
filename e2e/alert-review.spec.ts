import { monitoring } from '../server/src/testing/monitoring';
import { comment, review, rows } from './support/alerts';
import { DESK, expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';

test('the worst value shows beside the latest, and a correction is marked wherever it does', async ({
  openAs,
  programme,
}) => {
  const { record } = monitoring(programme);
  const { patient } = programme;
  const worst = await record(patient, { spo2: 72, hours_ago: 2 });
  await record(patient, { spo2: 89 });
  const page = await openAs(programme.specialist, { viewport: DESK });
  await expect(rows(page)).toHaveText([/SpO₂ 72\s%, latest 89/]);
  await rows(page).first().click();
  await expect(review(page)).toContainText(/SpO₂ 72.*Latest: SpO₂ 89/s);

  await patient.call('PATCH', `/vitals/${worst}`, { spo2: 92 });
  for (const summary of [rows(page).first(), page.getByRole('region', { name: 'Latest high alerts' })])
    await expect(summary).toContainText(/SpO₂ 72\s% \(corrected\), latest 89/);
  await expect(review(page)).toContainText('Reading since corrected');
  await checkScreen(page, 'dashboard-worst');

  await button(page, 'Open patient').click();
  await expect(page.getByRole('heading', { name: patient.userId, level: 1 })).toBeVisible();
  await expect(page).toHaveTitle('(1) Patient · TeleHF');
});

test('after a cut that spares the socket, the review is live again and says what has changed', async ({
  openAs,
  programme,
}) => {
  const { record } = monitoring(programme);
  await record(programme.patient, { spo2: 88, hours_ago: 1 });
  const page = await openAs(programme.specialist, { viewport: DESK });
  await button(page, 'Review the first alert').click();
  await comment(page).fill('Borderline');
  await page.route('**/*', (route) => route.abort());
  await button(page, 'Acknowledge').click();
  await expect(review(page)).toContainText('You are offline');
  await record(programme.patient, { spo2: 75 });
  await expect(shown(page, /^Not live/)).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await expect(review(page)).toContainText(/SpO₂ 75.*This alert has changed/s, { timeout: 20_000 });
  await expect(shown(page, /^Live$/)).toBeVisible();
  await expect(shown(page, 'You are offline')).toHaveCount(0);
});
