import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createServer } from '../server/src/server';
import { createTestDatabase } from '../server/src/testing/database';
import { startSecondServer } from '../server/src/testing/second-server';
import { joinOnSocket, scheduleVisit, visitStatus } from '../server/src/testing/visits';
import { connect, test } from './support/call-fixture';
import {
  CAMERA_DENIED,
  expectMedia,
  received,
  socketSwitch,
  startCall,
  watchConnections,
  WITH_CAMERA,
} from './support/calls';
import { DESK, expect, signIn } from './support/fixtures';
import { button, checkScreen, shown } from './support/screens';

test('check 9: the patient joins with the camera denied, and the live call has sound both ways', async ({
  openAs,
  programme,
}) => {
  const { id } = (await scheduleVisit(programme)).body;
  const [patient, assistant] = await Promise.all([
    openAs(programme.patient, CAMERA_DENIED),
    openAs(programme.assistant, { ...WITH_CAMERA, viewport: DESK }),
  ]);
  for (const page of [patient, assistant]) await watchConnections(page).then(() => page.reload());
  await expect(button(patient, 'Join')).toBeEnabled();
  await checkScreen(patient, 'today-visit');
  await button(patient, 'Join').click();
  await startCall(patient);
  await expect(shown(patient, 'Waiting for Test assistant')).toBeVisible();
  expect(await visitStatus(programme, id)).toBe('live');

  await expect(shown(assistant, /is waiting for you/)).toBeVisible();
  await checkScreen(assistant, 'someone-waiting');
  await button(assistant, 'Join now').click();
  await startCall(assistant);
  await Promise.all([expectMedia(patient), expectMedia(assistant, ['sound'])]);
  await expect(shown(patient, 'Audio only')).toBeVisible();
  await expect(shown(assistant, /has no camera on/)).toBeVisible();
});

test('both join at once, see mute and camera changes, survive a reload, and end with the note', async ({
  meet,
  programme,
}) => {
  await programme.patient.call('POST', '/vitals/batch', { items: [programme.reading({ spo2: 86 })] });
  const earlier = (await scheduleVisit(programme, 0)).body;
  await joinOnSocket(programme.app, programme.patient, earlier.id);
  const lastNote = { status: 'completed', note: 'Sleeps on two pillows.', follow_up: false };
  await programme.assistant.call('POST', `/televisits/${earlier.id}/note`, lastNote);
  const meeting = await meet();
  const { id, patient, assistant } = meeting;
  await expect(button(patient, 'Start the call')).toBeEnabled();
  await checkScreen(patient, 'call-preview');
  await connect(meeting);
  for (const beside of [/86\s?%/, lastNote.note]) await expect(shown(assistant, beside).first()).toBeInViewport();
  await button(assistant, 'Mute').click();
  await expect(shown(patient, 'Test assistant is muted')).toBeVisible();
  await assistant.getByRole('textbox', { name: 'Note' }).fill('Ankles swollen.');
  await expect(shown(assistant, 'Draft saved.')).toBeVisible();
  await checkScreen(patient, 'call-patient');
  await checkScreen(assistant, 'call-assistant');
  await button(assistant, 'Unmute').click();
  await button(patient, 'Camera off').click();
  await expect(shown(assistant, /has no camera on/)).toBeVisible();
  await button(patient, 'Camera on').click();
  await button(patient, 'Switch camera').click();
  await expectMedia(assistant);

  for (const page of [patient, assistant]) {
    await page.reload();
    await expectMedia(page);
  }
  await expectMedia(patient);

  await button(assistant, 'Hang up').click();
  await expect(shown(patient, /has left the call/)).toBeVisible();
  await expect(assistant).toHaveURL(/\/staff\/note\//);
  await expect(assistant.getByRole('textbox', { name: 'Note' })).toHaveValue('Ankles swollen.');
  await assistant.getByRole('checkbox', { name: 'Needs follow-up' }).click();
  await checkScreen(assistant, 'visit-note');
  await button(assistant, 'Save note').click();
  await expect(shown(patient, 'This visit is over.')).toBeVisible();
  await expect(button(patient, 'Back to the call')).toHaveCount(0);
  await checkScreen(patient, 'call-over');
  expect((await programme.specialist.call('GET', `/televisits/${id}`)).body).toMatchObject({
    status: 'completed',
    note: 'Ankles swollen.',
    follow_up: true,
  });
});

test('an assistant who is first and has no camera still sees the patient', async ({ meet }) => {
  const { patient, assistant } = await meet({ assistant: CAMERA_DENIED });
  await startCall(assistant);
  await expect(shown(assistant, /^Waiting for/)).toBeVisible();
  await checkScreen(assistant, 'call-waiting');
  await startCall(patient);
  await Promise.all([expectMedia(assistant), expectMedia(patient, ['sound'])]);
  expect((await received(patient)).frames).toBe(0);
});

test('a call survives 5 seconds without its socket, and is aborted by a longer drop', async ({ meet, programme }) => {
  let socket;
  const meeting = await meet({ prepare: async (page) => (socket = await socketSwitch(page)) });
  const { id, patient, assistant } = meeting;
  const lostParticipants = () =>
    programme.store.db.selectFrom('call_participants').selectAll().where('closed', '=', 1).execute();
  await connect(meeting);

  await socket.cut();
  await expect(shown(patient, /^You are offline/)).toBeVisible();
  await expect.poll(lostParticipants).toHaveLength(1);
  await Promise.all([patient.waitForTimeout(5000), programme.clock.advance(5000)]);
  socket.mend();
  await expect.poll(lostParticipants).toEqual([]);
  await programme.clock.advance(20_000);
  await Promise.all([expectMedia(patient), expectMedia(assistant)]);
  expect(await visitStatus(programme, id)).toBe('live');

  await socket.cut();
  await expect.poll(lostParticipants).toHaveLength(1);
  await programme.clock.advance(15_000);
  await expect(assistant.getByRole('radio', { name: 'Aborted' })).toBeChecked();
  socket.mend();
  await expect(shown(patient, 'The connection was lost')).toBeVisible();
  await checkScreen(patient, 'call-lost');
  await checkScreen(assistant, 'visit-note-aborted');
  await scheduleVisit(programme, 5, { patient_id: (await programme.addPatient()).patientId });
  await button(assistant, 'Call again now').click();
  await expect(shown(assistant, /^This call has to be short/)).toBeVisible();
  await startCall(assistant);
  await button(patient, 'Join now').click();
  await startCall(patient);
  await expectMedia(patient);
  await button(patient, 'Hang up').click();
  await button(patient, 'Done').click();
  await expect(patient).toHaveURL(/today/);
});

const onDisk = test.extend({
  settings: async ({ browserName }, provide) => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), `telehf-${browserName}-`));
    await provide({ DATA_DIR });
    rmSync(DATA_DIR, { recursive: true });
  },
});

onDisk('a call survives a server restart', async ({ meet, programme }) => {
  const meeting = await meet();
  await connect(meeting);
  await programme.app.close();
  await programme.clock.advance(60_000);
  const restarted = await createServer({ ...programme.config, LOG_LEVEL: 'error' }, { clock: programme.clock });
  try {
    await restarted.app.listen({ host: '127.0.0.1', port: Number(new URL(programme.url).port) });
    await button(meeting.patient, 'Mute').click();
    await expect(shown(meeting.assistant, /is muted/)).toBeVisible();
    await programme.clock.advance(20_000);
    await expectMedia(meeting.patient);
    expect(await visitStatus(restarted, meeting.id)).toBe('live');
  } finally {
    await restarted.app.close();
  }
});

const onPostgres = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  settings: async ({}, provide) => {
    const database = await createTestDatabase();
    await provide(database.settings);
    await database.drop();
  },
});

onPostgres('a call connects between two servers', async ({ programme, openAs, openApp }) => {
  onPostgres.skip(!process.env.TEST_DATABASE_URL, 'Needs PostgreSQL');
  const { id } = (await scheduleVisit(programme)).body;
  const second = await startSecondServer({ ...programme, config: { ...programme.config, LOG_LEVEL: 'error' } });
  try {
    const origin = await second.app.listen({ host: '127.0.0.1', port: 0 });
    const patient = await openAs(programme.patient, WITH_CAMERA);
    const assistant = await openApp({ ...WITH_CAMERA, baseURL: `${origin}/app/` });
    await signIn(assistant, programme.assistant.userId);
    await assistant.waitForURL(/staff/);
    for (const page of [patient, assistant]) await watchConnections(page).then(() => page.goto(`call/${id}`));
    await connect({ id, patient, assistant });
    expect(second.hub.connections.size).toBe(1);
    await button(assistant, 'Patient and note').click();
    await checkScreen(assistant, 'call-assistant-phone');
  } finally {
    await second.app.close();
  }
});
