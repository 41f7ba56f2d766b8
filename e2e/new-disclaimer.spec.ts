import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createServer } from '../server/src/server';
import { visitStatus } from '../server/src/testing/visits';
import { connect, test as callTest } from './support/call-fixture';
import { expectMedia } from './support/calls';
import { DESK, expect } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';
import { fillVitals } from './support/vitals';

const test = callTest.extend({
  settings: async ({ browserName }, provide) => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), `telehf-${browserName}-`));
    await provide({ DATA_DIR });
    rmSync(DATA_DIR, { recursive: true });
  },
});

/** Restarts the server with the next version, as an operator does. */
async function publish({ app, clock, config, url }) {
  const CONTENT_DIR = join(config.DATA_DIR, 'content');
  cpSync(config.CONTENT_DIR, CONTENT_DIR, { recursive: true });
  const file = join(CONTENT_DIR, 'disclaimer.yaml');
  writeFileSync(file, readFileSync(file, 'utf8').replace('version: 1', 'version: 2'));
  await app.close();
  await clock.advance(5000);
  const restarted = await createServer({ ...config, CONTENT_DIR, LOG_LEVEL: 'error' }, { clock });
  await restarted.app.listen({ host: '127.0.0.1', port: Number(new URL(url).port) });
  return restarted;
}

const knowsOfIt = (page) =>
  page.waitForFunction(() =>
    Object.values({ ...localStorage, ...sessionStorage })
      .join()
      .includes('"must_accept_disclaimer":true'),
  );

test('a new disclaimer waits for a call, its note and open forms, and then follows', async ({
  meet,
  openAs,
  programme,
}) => {
  const [recorder, specialist] = await Promise.all([
    openAs(await programme.addPatient()),
    openAs(programme.specialist, { viewport: DESK }),
  ]);
  await button(recorder, 'Record vitals').click();
  await fillVitals(recorder, { Oxygen: '85' });
  await specialist.goto(`staff/thresholds/${programme.patient.patientId}`);
  await specialist.getByRole('textbox').last().fill('93');
  const meeting = await meet();
  const { patient, assistant } = meeting;
  await connect(meeting);

  const restarted = await publish(programme);
  try {
    await Promise.all([patient, assistant, recorder, specialist].map(knowsOfIt));
    await button(patient, 'Mute').click();
    await expect(shown(assistant, /is muted/)).toBeVisible();
    await programme.clock.advance(20_000);
    await expectMedia(patient);
    await button(assistant, 'Hang up').click();
    await assistant.waitForURL(/\/note\//);
    await assistant.getByRole('textbox', { name: 'Note' }).fill('Ankles swollen.');
    await button(assistant, 'Save note').click();
    await expect.poll(() => visitStatus(restarted, meeting.id)).toBe('completed');

    await checkScreen(specialist, 'disclaimer-waiting');
    await button(specialist, /^Save/).click();
    await button(recorder, 'Save').click();
    for (const page of [patient, assistant, recorder, specialist]) await expect(button(page, 'Accept')).toBeVisible();
    await expect(shown(recorder, /Your care team has been informed/)).toBeVisible();
    await checkScreen(recorder, 'disclaimer-with-advice');
    await button(specialist, 'Accept').click();
    await expect(specialist.getByRole('textbox').last()).toHaveValue('93');
  } finally {
    await restarted.app.close();
  }
});
