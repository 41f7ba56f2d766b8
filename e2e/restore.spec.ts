import { HOUR } from '@telehf/domain/time';

import { endWait } from '../server/src/accounts/waiting';
import { recordRestore } from '../server/src/backup/restores';
import { DESK, expect, PHONE, signIn, test } from './support/fixtures';
import { button, checkFit, checkScreen, doubleTextSize, NO_ANSWER, shown } from './support/screens';

test('after a restore, staff are told to wait, and an administrator lets them in on one screen', async ({
  openApp,
  openAs,
  programme: { store, admin, addStaff },
}) => {
  await addStaff('assistant', 'leaver');
  const backup_made_at = Date.parse('2026-11-02T03:00:00Z');
  await store.write(async (tx) => {
    await recordRestore(tx.db, { backup_made_at, restored_at: backup_made_at + 30 * HOUR, needs_review: 1 });
    await endWait(tx, [admin.id]);
  });

  const specialist = await openApp();
  await signIn(specialist, 'specialist');
  await expect(shown(specialist, /an administrator has to confirm your account/)).toBeVisible();
  await checkScreen(specialist, 'restore-waiting');

  const large = await openAs(admin, { locale: 'de-DE', viewport: { width: 360, height: 720 } });
  await doubleTextSize(large);
  await button(large, 'Alle auswählen').click();
  await checkFit(large, 'restore-large');

  const page = await openAs(admin, { viewport: DESK, timezoneId: 'Europe/Berlin' });
  await expect(shown(page, '2. Check what happened after 2 Nov 2026, 04:00')).toBeVisible();
  await expect(button(page, 'Confirm accounts')).toBeDisabled();
  await expect(button(page, 'Everything is checked')).toHaveCount(0);
  await checkScreen(page, 'restore-review');
  await button(page, 'Tick all').click();
  await button(page, 'Reset or deactivate: Test leaver').click();
  await button(page, 'Deactivate').click();
  await page.getByRole('checkbox', { name: /cannot be undone/ }).click();
  await button(page, 'Deactivate').click();
  await expect(button(page, 'Confirm 2 accounts')).toBeVisible();

  await page.setViewportSize(PHONE);
  await page.route('**/restore/confirm', (route) => route.abort(), { times: 1 });
  await button(page, 'Confirm 2 accounts').click();
  await expect(page.getByRole('alert').filter({ hasText: NO_ANSWER }).last()).toBeVisible();
  await checkScreen(page, 'restore-review-phone');
  await button(page, 'Confirm 2 accounts').click();
  await button(page, 'Everything is checked').click();
  await expect(shown(page, 'The server was restored from a backup')).toHaveCount(0);
  await expect(button(page, /^Test leaver.*Deactivated/)).toBeVisible();

  await signIn(specialist, 'specialist');
  await expect(specialist).toHaveURL(/staff/);
});
