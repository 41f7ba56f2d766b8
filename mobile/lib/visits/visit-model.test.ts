import { SECOND } from '@telehf/domain/time';
import { likelyOutcome } from '@telehf/domain/visits/outcome';
import { otherParty, PARTIES } from '@telehf/domain/visits/states';
import fc from 'fast-check';
import { expect, onTestFinished, vi } from 'vitest';

import { CallParty } from '@/testing/call-party';

import { test } from '../../../server/src/testing/fixture';
import { scheduleVisit } from '../../../server/src/testing/visits';
import { ringingVisit } from './ringing';

vi.mock('@/lib/i18n', () => ({ i18n: { language: 'en' } }));

const GRACE_SECONDS = 15;
const bySide = (make) => Object.fromEntries(PARTIES.map((party) => [party, make(party)]));

/** A visit between two real engines and the real server. `truth` holds only what the two did, and what the line did. */
async function startVisit(programme) {
  const { id } = (await scheduleVisit(programme, 0)).body;
  const sides = bySide((party) => new CallParty(programme, programme[party], party, id));
  const both = Object.values(sides);
  for (const side of both) await side.connect();
  const truth = {
    chosen: {},
    /** Whether this side has shared the call with the other's present stay. */
    hasMet: {},
    /** Seconds since this side was last in touch with the server, while the server may still count it in. */
    away: bySide(() => undefined),
    wasAnyoneLost: false,
    isLineUp: true,
    isConnected: false,
    seconds: 0,
    stretches: 0,
    lastEnd: undefined,
    note: undefined,
  };

  const isSoundFlowing = () =>
    both.every(({ call, media }) => call && media.connections.at(-1)?.connectionState === 'connected');

  async function settle() {
    for (const { media, socket } of both) media.isLineUp = truth.isLineUp && socket !== undefined;
    for (let before = -1; before !== (before = both[0].traffic + both[1].traffic);)
      for (const side of [...both, ...both]) await side.socket?.settle();
    const isConnected = isSoundFlowing();
    if (isConnected && !truth.isConnected) truth.stretches++;
    if (!isConnected && truth.isConnected) truth.lastEnd = 'failure';
    truth.isConnected = isConnected;
  }

  async function pass(seconds) {
    for (let second = 0; second < seconds; second++) {
      await settle();
      if (truth.isConnected) truth.seconds++;
      for (const { party, call, socket } of both) {
        if (call) truth.away[party] = socket ? undefined : (truth.away[party] ?? 0);
        if (truth.away[party] !== undefined && ++truth.away[party] >= GRACE_SECONDS) truth.wasAnyoneLost = true;
      }
      await programme.clock.advance(SECOND);
      await vi.advanceTimersByTimeAsync(SECOND);
    }
    await settle();
    if (both.every(({ call }) => call)) truth.hasMet = bySide(() => true);
  }

  const read = async (party) => (await programme[party].call('GET', `/televisits/${id}`)).body;
  return { id, sides, both, truth, pass, read, programme };
}

function endDeliberately(truth) {
  if (truth.isConnected) Object.assign(truth, { isConnected: false, lastEnd: 'hang_up' });
}

const ACTIONS = {
  async join({ truth }, side) {
    if (side.call || !side.socket) return;
    truth.chosen[side.party] = { microphone: true, camera: true };
    truth.hasMet[otherParty(side.party)] = false;
    await side.join();
  },
  hangUp({ truth }, side) {
    if (!side.call) return;
    endDeliberately(truth);
    side.call.engine.end('hung_up');
  },
  async reload({ truth }, side) {
    if (!side.socket) return;
    if (side.call) truth.hasMet[otherParty(side.party)] = false;
    if (truth.isConnected) Object.assign(truth, { isConnected: false, lastEnd: 'failure' });
    await side.reload();
  },
  ...Object.fromEntries(
    ['microphone', 'camera'].map((source) => [
      source,
      ({ truth }, { call, party }) => {
        if (call) truth.chosen[party][source] = !truth.chosen[party][source];
        return call?.devices.toggle(source);
      },
    ]),
  ),
  drop: (_visit, side) => side.disconnect(),
  comeBack: (_visit, side) => side.socket ?? side.connect(),
  failLine: ({ truth }) => void (truth.isLineUp = false),
  mendLine: ({ truth }) => void (truth.isLineUp = true),
  waitLong: ({ pass }) => pass(GRACE_SECONDS + 1),
  /** As a host does who takes what is preselected, and otherwise says that it came to nothing. */
  async note({ id, sides, truth, read, programme }) {
    if (!sides.assistant.socket || sides.assistant.call) return;
    const status = likelyOutcome(await read('assistant'), programme.clock.now()) ?? 'aborted';
    const answer = await programme.assistant.call('POST', `/televisits/${id}/note`, {
      status,
      note: '',
      follow_up: false,
    });
    if (answer.status !== 200) return;
    expect(truth.note).toBeUndefined();
    truth.note = status;
  },
};

function checkOnAir({ both, truth }) {
  for (const { party, call, media } of both) {
    const chosen = call ? truth.chosen[party] : { microphone: false, camera: false };
    // A chosen picture may be held back for the sound's sake.
    if (truth.isConnected) expect(media.onAir().microphone, party).toBe(chosen.microphone);
    for (const source of ['microphone', 'camera'])
      if (!chosen[source]) expect(media.onAir()[source], source).toBe(false);
    if (!chosen.camera) expect(media.held(call && 'camera'), 'devices held').toEqual([]);
  }
}

async function checkRinging({ sides, both, truth, read, programme }) {
  for (const { party, call, socket, known } of both) {
    const other = sides[otherParty(party)];
    // Until its 15 seconds are up, the server takes someone who left unheard to be in the call still.
    const isCountedIn = call || truth.away[party] <= GRACE_SECONDS + 1;
    if (!socket || isCountedIn || !other.call || !other.socket || truth.hasMet[party]) continue;
    const ringing = ringingVisit([await read(party)], party, known, programme.clock.now());
    expect(ringing, `the ${party} is rung`).toBeDefined();
  }
}

async function checkRecord({ both, truth, read, programme }) {
  const visit = await read('assistant');
  if (truth.note) expect(visit.status).toBe(truth.note);
  else if (!truth.wasAnyoneLost) expect(['scheduled', 'live']).toContain(visit.status);
  if (visit.status === 'live' && truth.isLineUp && both.every(({ call, socket }) => call && socket))
    expect(truth.isConnected, 'two who are in the call are connected').toBe(true);
  if (truth.note) expect(both.filter(({ call, socket }) => call && socket)).toEqual([]);

  expect(visit.connection.first_at !== null, 'were connected').toBe(truth.stretches > 0);
  // With both away, nobody can say that the sound has stopped.
  if (both.some(({ call, socket }) => call && socket) || visit.status !== 'live') {
    expect(Math.abs(visit.connection.seconds - truth.seconds)).toBeLessThanOrEqual(2 * truth.stretches);
    const wentWell = truth.isConnected || truth.lastEnd === 'hang_up';
    const expected = truth.stretches === 0 ? undefined : wentWell ? 'completed' : 'aborted';
    if (visit.status === 'live') expect(likelyOutcome(visit, programme.clock.now())).toBe(expected);
  }
  if (truth.note === 'completed') expect([truth.stretches > 0, truth.lastEnd]).toEqual([true, 'hang_up']);
}

const WEIGHTS = { join: 8, hangUp: 3, comeBack: 4, reload: 2, drop: 2, mendLine: 2 };
const step = fc.tuple(
  fc.oneof(...Object.keys(ACTIONS).map((name) => ({ arbitrary: fc.constant(name), weight: WEIGHTS[name] ?? 1 }))),
  fc.constantFrom(...PARTIES),
);

test('in any order of joins, drops, reloads, hang-ups and notes, the record is true, whoever waits is announced, and only what was chosen is sent', async ({
  programme,
}) => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      const visit = await startVisit(programme);
      try {
        for (const [action, party] of steps) {
          await ACTIONS[action](visit, visit.sides[party]);
          await visit.pass(1);
          checkOnAir(visit);
          await checkRinging(visit);
          await checkRecord(visit);
        }
        outcomes.add(likelyOutcome(await visit.read('assistant'), programme.clock.now()));
      } finally {
        for (const side of visit.both) {
          side.call?.engine.end('hung_up');
          await side.disconnect();
        }
        const free = { status: 'completed', by_phone: true, note: '', follow_up: false };
        await programme.assistant.call('POST', `/televisits/${visit.id}/note`, free);
      }
    }),
    { numRuns: Number(process.env.VISIT_RUNS ?? 40) },
  );
  expect(outcomes).toEqual(new Set([undefined, 'completed', 'aborted']));
});
