import { DAY } from '@telehf/domain/time';

import { monitoring } from '../server/src/testing/monitoring';
import { joinOnSocket, scheduleVisit } from '../server/src/testing/visits';
import { review, rows } from './support/alerts';
import { DESK, expect, test } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';

/** Points at the target, and checks that it has not moved once `change` is over. */
async function staysPut(target, change) {
  await target.hover();
  const place = await target.boundingBox();
  await change();
  expect(await target.boundingBox()).toEqual(place);
}

test('on the dashboard, neither a card nor a row moves under the pointer', async ({ openAs, programme }) => {
  const { record } = monitoring(programme);
  const [first, second] = [await programme.addPatient({ code: 'HF-1' }), await programme.addPatient({ code: 'HF-2' })];
  const page = await openAs(programme.specialist, { viewport: DESK });
  const strip = page.getByRole('region', { name: 'Latest high alerts' });
  const row = rows(page).filter({ hasText: 'HF-2' });

  await staysPut(row, async () => {
    await record(second, { spo2: 85, pulse: 130 });
    await expect(row).toContainText('High');
    await expect(strip).toContainText('HF-2');
    await expect(button(page, 'Show the changes')).toBeVisible();
  });
  await checkScreen(page, 'dashboard-held');

  await staysPut(button(strip, /HF-2/), async () => {
    await record(first, { spo2: 80 });
    await expect(strip).toContainText('Changed');
    await expect(rows(page)).toHaveText([/HF-2/, /HF-1.*High/, /No open alerts/]);
    await page.context().setOffline(true);
    await expect(shown(page, 'You are offline')).toBeVisible();
  });
  await checkScreen(page, 'dashboard-strip-held');
  await page.context().setOffline(false);
  await page.mouse.down();
  await page.mouse.up();
  await expect(review(page)).toContainText('HF-2');
  await page.mouse.move(0, 0);
  await expect(strip.getByRole('button')).toHaveText([/HF-1/, /HF-2/]);
});

test('nor does a task or a visit, whatever arrives or grows above it', async ({ openAs, programme }) => {
  const { raise, act } = monitoring(programme);
  const { app, store, clock, patient } = programme;
  const other = await programme.addPatient({ code: 'HF-2', display_name: 'Made-up Weber' });
  await act(await raise(other, { pulse: 130 }), 'escalate');
  const { body: soon } = await scheduleVisit(programme);
  await scheduleVisit(programme, 60, { patient_id: other.patientId });
  const { body: abandoned } = await scheduleVisit(programme, 3000);
  const page = await openAs(programme.assistant, { viewport: DESK });
  const cards = page.getByRole('group').filter({ has: button(page, 'Open patient') });
  const target = button(cards.filter({ hasText: 'Weber' }), 'Open patient');

  await page.getByRole('tab', { name: /^Work list/ }).click();
  await staysPut(target, async () => {
    await act(await raise(patient, { spo2: 80 }), 'escalate');
    await expect(button(page, 'Show the changes')).toBeVisible();
  });
  await checkScreen(page, 'work-list-held');
  await page.mouse.move(0, 0);
  await expect(rows(page)).toHaveText([/SpO₂ 80/, /Pulse 130/]);

  await page.getByRole('tab', { name: /^Agenda/ }).click();
  await expect(cards).toHaveText([/Scheduled/, /Scheduled/]);
  await staysPut(target, async () => {
    const unfinished = { status: 'live', starts_at: clock.now() - DAY } as const;
    await store.write(({ db }) =>
      db.updateTable('televisits').set(unfinished).where('id', '=', abandoned.id).execute(),
    );
    await joinOnSocket(app, patient, soon.id);
    await expect(button(page, 'Show the changes')).toBeVisible();
    await checkScreen(page, 'agenda-held');
  });
  await page.mouse.move(0, 0);
  await expect(cards).toHaveText([/overdue/i, /Live/, /Weber/]);
});
