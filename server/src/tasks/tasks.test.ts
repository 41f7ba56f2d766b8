import { randomUUID } from 'node:crypto';

import { DAY } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';

const tasksOf = async (user, query = '') => (await user.call('GET', `/tasks?${query}`)).body.items;

test('a task needs no alert, falls overdue, and stays open when the patient is not reached', async ({ programme }) => {
  const { patient, specialist, assistant } = programme;
  const add = (body) => specialist.call('POST', `/patients/${patient.patientId}/tasks`, body);
  expect((await add({ text: 'Ask', due_on: '2027-03-09' })).body).toMatchObject({
    error: 'day_in_past',
    field: 'due_on',
  });
  const id = randomUUID();
  await add({ text: 'Later', due_on: '2027-04-01' });
  await add({ id, text: 'Ask for potasium' });
  await add({ id, text: 'Ask for potassium', due_on: '2027-03-11' });
  await monitoring(programme).wait(DAY);
  expect(await tasksOf(assistant)).toMatchObject([
    { id, kind: 'manual', text: 'Ask for potassium', is_overdue: false, alert: null, not_reached: null },
    { text: 'Later' },
  ]);

  await monitoring(programme).wait(DAY);
  await assistant.call('POST', `/patients/${patient.patientId}/notes`, { kind: 'not_reached', task_id: id });
  expect((await tasksOf(assistant))[0]).toMatchObject({ id, is_overdue: true, not_reached: { count: 1 } });
  await assistant.call('PATCH', `/tasks/${id}`, { due_on: '2027-03-13' });
  expect((await tasksOf(assistant))[0]).toMatchObject({ id, is_overdue: false });
});

test('the specialist who escalated sees how it ended, and a repeated completion is done', async ({ programme }) => {
  const { raise, act } = monitoring(programme);
  const { patient, specialist, assistant } = programme;
  await act(await raise(patient, { spo2: 85 }), 'escalate', { due_on: '2027-03-11' });
  const [{ id, due_on }] = await tasksOf(specialist, `created_by=${specialist.id}`);
  expect(due_on).toBe('2027-03-11');
  for (let attempt = 0; attempt < 2; attempt++)
    expect((await assistant.call('POST', `/tasks/${id}/complete`, { comment: 'Cold fingers' })).status).toBe(200);
  expect(await tasksOf(specialist, `status=closed&created_by=${specialist.id}`)).toMatchObject([
    { comment: 'Cold fingers', closed_by: { id: assistant.id }, alert: { status: 'closed' } },
  ]);
  expect(await tasksOf(specialist, `status=closed&created_by=${assistant.id}`)).toEqual([]);
  expect((await assistant.call('PATCH', `/tasks/${id}`, { due_on })).body.error).toBe('task_closed');
});
