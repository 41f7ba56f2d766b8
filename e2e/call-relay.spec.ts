import { findProgram } from '../scripts/programs';
import { connect, test as callTest } from './support/call-fixture';
import { expectMedia, startCall } from './support/calls';
import { expect } from './support/fixtures';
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

  relay.loseEvery(3);
  await expect(shown(patient, 'The connection is weak')).toBeVisible();
  await expect.poll(sendsVideo).toBe(false);
  await Promise.all([expectMedia(patient, ['sound']), expectMedia(assistant, ['sound'])]);
  await checkScreen(patient, 'call-weak');

  relay.loseEvery(0);
  await expect.poll(sendsVideo, { timeout: 60_000 }).toBe(true);
  await expectMedia(assistant);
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
