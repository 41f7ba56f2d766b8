import { findProgram } from '../scripts/programs';
import { connect, test as callTest } from './support/call-fixture';
import { expectMedia, startCall, WITH_CAMERA } from './support/calls';
import { expect } from './support/fixtures';
import { PERFECT_LINE } from './support/line';
import { startRelay } from './support/relay';
import { button, checkScreen, shown } from './support/screens';

const turnserver = findProgram('turnserver');
const test = callTest.extend({
  isAsShipped: [false, { option: true }],
  relay: async ({ isAsShipped }, provide) => {
    const relay = await startRelay(turnserver, isAsShipped);
    await provide(relay);
    await relay.stop();
  },
  settings: ({ relay }, provide) => provide(relay.settings),
});
test.skip(!turnserver, 'Needs coturn');

test('a relay-only call connects, and its sound returns both ways after a change of network', async ({
  meet,
  relay,
}) => {
  const meeting = await meet({ policy: 'relay' });
  const { patient, assistant } = meeting;
  const route = () =>
    patient.evaluate(() => window.peerConnections[0].localDescription.sdp.match(/a=ice-ufrag:(.*)/)[1]);
  await connect(meeting);
  const first = await route();

  relay.changeNetwork();
  await expect.poll(route, { timeout: 60_000 }).not.toBe(first);
  await Promise.all([expectMedia(patient), expectMedia(assistant)]);
  expect(await patient.evaluate(() => window.peerConnections.length)).toBe(1);
});

test('on a weak link the call says so, gives up video, and keeps the sound', async ({ meet, relay }) => {
  const meeting = await meet({ policy: 'relay' });
  const { patient, assistant } = meeting;
  const sendsVideo = () =>
    patient.evaluate(() => window.peerConnections[0].getSenders().some(({ track }) => track?.kind === 'video'));
  await connect(meeting);

  relay.setLine({ ...PERFECT_LINE, loss: 0.25 });
  await expect(shown(patient, 'The connection is weak')).toBeVisible();
  await expect.poll(sendsVideo).toBe(false);
  await Promise.all([expectMedia(patient, ['sound']), expectMedia(assistant, ['sound'])]);
  await checkScreen(patient, 'call-weak');

  relay.setLine(PERFECT_LINE);
  await expect.poll(sendsVideo, { timeout: 60_000 }).toBe(true);
  await expectMedia(assistant);
});

test('the patient’s test tells whether the relay is reached', async ({ openAs, programme, relay }) => {
  const patient = await openAs(programme.patient, WITH_CAMERA);
  await patient.goto('visits/test');
  const answers = ['Next', 'Play the tone', 'I heard it', 'I can see myself'];
  for (const label of answers) await button(patient, label).click();
  await expect(shown(patient, 'You are ready for your televisit.')).toBeVisible();
  await expect(shown(patient, 'Connection')).toBeVisible();

  relay.setLine({ ...PERFECT_LINE, loss: 1 });
  for (const label of ['Test again', ...answers]) await button(patient, label).click();
  await expect(shown(patient, /^This network blocks calls/)).toBeVisible();
});

test.describe('with the shipped relay configuration', () => {
  test.use({ isAsShipped: true });

  test('loopback peers are refused, and the call says that it cannot connect', async ({ meet }) => {
    const { patient, assistant } = await meet({ policy: 'relay' });
    await Promise.all([startCall(patient), startCall(assistant)]);
    await expect
      .poll(() => patient.evaluate(() => window.peerConnections[0]?.localDescription?.sdp))
      .toContain('typ relay');
    await expect(shown(patient, 'The call cannot connect')).toBeVisible({ timeout: 60_000 });
    await expect(button(patient, /^Call \+49/)).toBeVisible();
    await checkScreen(patient, 'call-cannot-connect');
  });
});
