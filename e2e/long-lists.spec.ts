import type { Programme } from '../server/src/testing/programme';
import { DESK, expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';

const DAYS = 130;

/** A weight for each day, from 90.0 kg yesterday down to 77.1 kg on the first. */
async function recordHistory({ patient, reading }: Programme): Promise<void> {
  const items = Array.from({ length: DAYS }, (_, day) =>
    reading({ hours_ago: 25 + 24 * day, weight_kg: (900 - day) / 10 }),
  );
  await patient.call('POST', '/vitals/batch', { items });
}

test('History draws only the entries in reach, and the keyboard gets to the first ever', async ({
  openAs,
  programme,
}) => {
  await recordHistory(programme);
  const page = await openAs(programme.patient);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(shown(page, /^89\.5\skg$/)).toBeVisible();
  await checkScreen(page, 'long-history');

  await page.getByRole('radio', { name: '90 days' }).click();
  await checkScreen(page, 'long-history-90-days');
  await page.locator('[role=main] div[tabindex="0"]:not([role])').filter({ visible: true }).focus();
  await expect(async () => {
    await page.keyboard.press('End');
    await expect(shown(page, /^77\.1\skg$/)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await expect.poll(() => shown(page, /^\d\d\.\d\skg$/).count()).toBeLessThan(DAYS / 3);
  await checkScreen(page, 'long-history-end');

  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(shown(page, /^77\.1\skg$/)).toBeInViewport();
});

test('a record keeps three pages of entries, and leaves no gap on the way back', async ({ openAs, programme }) => {
  const { patient, assistant, reading } = programme;
  await recordHistory(programme);
  const page = await openAs(assistant, { viewport: DESK });
  await page.goto(`staff/patient/${patient.patientId}?tab=vitals`);
  const panel = page.getByRole('tabpanel');
  const rows = button(panel, /^Strike the entry/);
  for (const lastWeight of [/\b86\.1\skg/, /\b84\.1\skg/, /\b82\.1\skg/]) {
    await button(panel, 'Show more').click();
    await expect(panel.getByText(lastWeight).last()).toBeVisible();
  }
  await expect(button(panel, 'Show newer')).toBeVisible();
  await expect(rows).toHaveCount(60);
  await checkScreen(page, 'long-record');

  await patient.call('POST', '/vitals/batch', { items: [reading({ weight_kg: 90.1 })] });
  await button(panel, 'Show newer').click();
  await expect(button(panel, 'Show newer')).toBeHidden();
  // The new entry has pushed this one from the first page.
  await expect(panel.getByText(/\b88\.1\skg/).last()).toBeVisible();
  await expect(rows).toHaveCount(60);
});
