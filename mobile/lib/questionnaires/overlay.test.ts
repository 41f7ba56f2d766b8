import { expect, test } from 'vitest';

import { openDues, overlayResponses } from './overlay';

const questionnaire_id = '00000000-0000-4000-8000-000000000001';
const record_id = '00000000-0000-4000-8000-000000000002';
const dueOn = (day, closes_at) => ({
  questionnaire_id,
  version: 1,
  due_date: `2027-03-${day}`,
  opens_at: `2027-03-${day}T00:00:00Z`,
  closes_at,
});
const dues = [dueOn(10, '2027-03-17T00:00:00Z'), dueOn(17, '2027-03-24T00:00:00Z')];
const cached = { dues, history: [], questionnaires: [{ id: questionnaire_id, version: 1 }] };
const queued = (state) => ({
  table: 'responses',
  state,
  record_id,
  payload: { ...dues[0], answers: { q: 1 } },
  acted_at: '2027-03-11T08:00:00Z',
});
const openAt = (time, queue = [], data = cached) =>
  openDues(data, overlayResponses(data, queue, 0), Date.parse(time)).map((due) => due.due_date);

test('without a connection, each due opens and closes on time', () => {
  expect(openAt('2027-03-09T23:59:59Z')).toEqual([]);
  expect(openAt('2027-03-16T23:59:59Z')).toEqual(['2027-03-10']);
  expect(openAt('2027-03-17T00:00:00Z')).toEqual(['2027-03-17']);
  expect(openAt('2030-01-01T00:00:00Z', [], { ...cached, dues: [dueOn(10, null)] })).toEqual(['2027-03-10']);
});

test('a queued response answers its own due, and a refused one leaves it open', () => {
  expect(openAt('2027-03-12', [queued('pending')])).toEqual([]);
  expect(openAt('2027-03-12', [queued('delivered')])).toEqual([]);
  expect(openAt('2027-03-12', [queued('refused')])).toEqual(['2027-03-10']);
  expect(openAt('2027-03-18', [queued('pending')])).toEqual(['2027-03-17']);
});

test('a response that the server has is listed once, as sent, even if its answer was lost', () => {
  const response = { id: record_id, answers: { q: 1 }, submitted_at: '2027-03-11T08:00:00Z' };
  expect(overlayResponses(cached, [queued('pending')], 0)).toMatchObject([{ delivery: 'pending' }]);
  expect(overlayResponses({ ...cached, history: [{ ...dues[0], response }] }, [queued('pending')], 0)).toMatchObject([
    { delivery: 'sent' },
  ]);
});
