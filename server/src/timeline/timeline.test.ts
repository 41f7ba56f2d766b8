import { randomUUID } from 'node:crypto';

import { HOUR, MINUTE, toInstant } from '@telehf/domain/time';
import { DEFAULT_THRESHOLDS } from '@telehf/domain/vitals/thresholds';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';

const urlOf = ({ patient }, rest = '') => `/patients/${patient.patientId}${rest}`;
const timelineOf = async (programme, query = '') =>
  (await programme.specialist.call('GET', urlOf(programme, `/timeline?${query}`))).body;

test('the timeline merges everything, newest first, and pages without a gap', async ({ programme }) => {
  const { raise, act, alertsOf, wait } = monitoring(programme);
  const { patient, specialist, assistant, clock } = programme;
  const post = (path, body) => specialist.call('POST', urlOf(programme, path), body);
  const latestAlert = async () => (await alertsOf(patient))[0];
  const steps = [
    () => specialist.call('PUT', urlOf(programme, '/clinical-summary'), { revision: 0, nyha_class: 2 }),
    () => raise(patient, { spo2: 85, wellbeing: 1 }),
    () => post('/worsening/seen', {}),
    async () => act(await latestAlert(), 'acknowledge', { recheck_on: '2027-03-12' }),
    async () => {
      const [{ id }] = (await specialist.call('GET', urlOf(programme))).body.rechecks;
      await specialist.call('POST', `/rechecks/${id}/complete`, { comment: 'Settled' });
    },
    () => post('/tasks', { text: 'Ask about salt' }),
    async () => {
      const [{ id }] = (await assistant.call('GET', '/tasks')).body.items;
      await assistant.call('POST', `/tasks/${id}/complete`, { comment: 'Asked' });
    },
    async () => {
      for (const starts_at of [clock.now(), clock.now() + 48 * HOUR].map(toInstant))
        await assistant.call('POST', '/televisits', { patient_id: patient.patientId, starts_at, duration_min: 15 });
    },
    () => specialist.call('PUT', urlOf(programme, '/thresholds'), { ...DEFAULT_THRESHOLDS, spo2_min: 88 }),
    () => post('/hospital-stays', { admitted_on: '2027-03-01', discharged_on: '2027-03-03' }),
    () => Promise.all(['a', 'b', 'c', 'd'].map((text) => post('/notes', { kind: 'phone', text }))),
  ];
  for (const step of steps) {
    await step();
    await wait(MINUTE);
  }

  const { items } = await timelineOf(programme);
  expect(items).toMatchObject([
    ...Array(4).fill({ type: 'note', kind: 'phone', by: { id: specialist.id } }),
    { type: 'limit', field: 'spo2_min', old_value: 90, new_value: 88 },
    { type: 'visit', by: { id: assistant.id } },
    { type: 'task_closed', task_text: 'Ask about salt', text: 'Asked', by: { id: assistant.id } },
    { type: 'task', kind: 'manual', text: 'Ask about salt' },
    { type: 'recheck', kind: 'spo2', text: 'Settled' },
    { type: 'alert_step', status: 'acknowledged', recheck_on: '2027-03-12', text: 'Phoned the patient' },
    { type: 'worsening_seen', signs: [{ reason: 'wellbeing' }] },
    { type: 'alert', by: null, alert: { trigger: { value: 85 } } },
    { type: 'clinical_summary', changed: ['nyha_class'] },
    { type: 'hospital_stay', stay: { admitted_on: '2027-03-01' } },
  ]);
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await timelineOf(programme, `limit=1&cursor=${cursor}`);
    paged.push(...page.items);
    cursor = page.next;
  }
  expect(paged).toEqual(items);
});

test('a repeated note is one note, and it is amended but never overwritten', async ({ programme }) => {
  const { assistant, specialist } = programme;
  const note = { id: randomUUID(), kind: 'medication', text: 'Torasemide 20 mg' };
  const add = (body) => assistant.call('POST', urlOf(programme, '/notes'), body);
  await Promise.all([add(note), add(note)]);
  await add({ ...note, text: 'Torasemide 20 mg for three days' });
  await programme.clock.advance(MINUTE);
  const amendment = { id: randomUUID(), text: 'Then 10 mg' };
  for (let attempt = 0; attempt < 2; attempt++) await specialist.call('POST', `/notes/${note.id}/amend`, amendment);

  expect((await timelineOf(programme)).items).toMatchObject([
    { ...note, amendments: [{ text: 'Torasemide 20 mg for three days' }, { ...amendment, by: { id: specialist.id } }] },
  ]);
});

test('a note without words, or tied to another patient’s record, is refused by name', async ({ programme }) => {
  const other = await programme.addPatient();
  const alert = await monitoring(programme).raise(other, { spo2: 85 });
  const { body: taken } = await programme.assistant.call('POST', `/patients/${other.patientId}/notes`, {
    kind: 'not_reached',
  });
  for (const [note, error, field] of [
    [{ text: ' \n' }, 'empty_note', 'text'],
    [{ text: 'Seen', alert_id: alert.id }, 'invalid', 'alert_id'],
    [{ text: 'Seen', id: taken.id }, 'id_taken', 'id'],
  ]) {
    const answer = await programme.assistant.call('POST', urlOf(programme, '/notes'), { kind: 'phone', ...note });
    expect(answer).toMatchObject({ status: 422, body: { error, field } });
  }
  expect((await timelineOf(programme)).items).toEqual([]);
});

test('the clinical summary says who changed it, and nobody overwrites a colleague unseen', async ({ programme }) => {
  const { assistant, specialist } = programme;
  const save = (user, body) => user.call('PUT', urlOf(programme, '/clinical-summary'), body);
  const shown = async () => (await specialist.call('GET', urlOf(programme))).body.clinical_summary;
  expect(await shown()).toBeNull();
  const first = { revision: 0, heart_failure_type: 'hfref', target_weight_kg: 78.45, relative_phone: '030 1' };
  for (let attempt = 0; attempt < 2; attempt++) expect((await save(assistant, first)).status).toBe(200);
  expect(await shown()).toMatchObject({
    ...first,
    revision: 1,
    target_weight_kg: 78.5,
    changed_by: { id: assistant.id },
  });

  expect((await save(specialist, { revision: 0, nyha_class: 3 })).body.error).toBe('summary_changed');
  expect((await save(specialist, { revision: 1, nyha_class: 5 })).body.field).toBe('nyha_class');
  await programme.clock.advance(MINUTE);
  await save(specialist, { ...first, revision: 1, relative_phone: '', nyha_class: 3 });
  expect((await timelineOf(programme)).items[0].changed).toEqual(['nyha_class', 'relative_phone']);
});
