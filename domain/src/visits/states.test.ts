import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MINUTE } from '../time';
import { isOver, NOTE_STATUSES, PARTIES, step } from './states';

const SCHEDULED = { status: 'scheduled', startsAt: 0, joined: [], hasNote: false };
const EVENTS = [
  ...PARTIES.map((party) => ({ type: 'join', party })),
  ...NOTE_STATUSES.map((status) => ({ type: 'note', status })),
  ...['cancel', 'window_closed', 'connection_lost'].map((type) => ({ type })),
];

test.each([
  [-10 * MINUTE - 1, { refusal: 'join_not_open' }],
  [-10 * MINUTE, { status: 'live' }],
  [30 * MINUTE, { status: 'live' }],
  [30 * MINUTE + 1, { refusal: 'join_closed' }],
])('a first join %d ms from the start gives %o', (now, outcome) => {
  expect(step(SCHEDULED, { type: 'join', party: 'patient' }, now)).toEqual(outcome);
});

test('whatever happens, an ended visit stays ended, has one note, and is no no-show once the patient came', () => {
  const history = fc.array(fc.tuple(fc.constantFrom(...EVENTS), fc.nat(15 * MINUTE)), { maxLength: 20 });
  fc.assert(
    fc.property(history, (events) => {
      let visit = SCHEDULED;
      let now = -20 * MINUTE;
      for (const [event, delay] of events) {
        const { status } = step(visit, event, (now += delay));
        if (!status) continue;
        expect(visit.hasNote).toBe(false);
        if (isOver(visit.status)) expect([event.type, isOver(status)]).toEqual(['note', true]);
        if (status === 'cancelled') expect(visit.joined).toEqual([]);
        if (status === 'no_show') expect([visit.joined.includes('patient'), now > 30 * MINUTE]).toEqual([false, true]);
        visit = { ...visit, status, joined: visit.joined.concat(event.party ?? []), hasNote: event.type === 'note' };
      }
    }),
  );
});
