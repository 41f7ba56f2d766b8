import { DAY } from '@telehf/domain/time';
import type { Course } from '@telehf/domain/timeline/course';
import type { Page } from '@telehf/domain/wire';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';

test('a course holds its period’s counted readings and events, and what was done about them since', async ({
  programme,
}) => {
  const { record, raise, act, wait } = monitoring(programme);
  const { patient, specialist } = programme;
  const path = `/patients/${patient.patientId}`;
  const note = (text: string) => specialist.call('POST', `${path}/notes`, { kind: 'medication', text });
  await record(patient, { weight_kg: 79 });
  await note('Before');
  await wait(DAY);
  const alert = await raise(patient, { weight_kg: 79.5, spo2: 85 });
  await specialist.call('POST', `/vitals/${await record(patient, { weight_kg: 79.9 })}/strike`, {
    reason: 'Typing error',
  });
  await wait(1000);
  await note('Within');
  await wait(DAY);
  await record(patient, { weight_kg: 80 });
  await note('After');
  await act(alert, 'acknowledge');

  const { body } = await specialist.call<Course>('GET', `${path}/course?days=1&until=2027-03-11`);
  expect(body.readings.map((reading) => reading.weight_kg)).toEqual([79.5]);
  expect(body.events.map(({ type, text }) => [type, text])).toEqual([
    ['alert', ''],
    ['note', 'Within'],
    ['alert_step', 'Phoned the patient'],
  ]);
  const year = await specialist.call<Course>('GET', `${path}/course?days=365`);
  expect(year.body.readings.map((reading) => reading.weight_kg)).toEqual([79, 79.5, 80]);
});

test('every printout is in the patient’s audit trail', async ({ programme: { patient, assistant, admin } }) => {
  const print = () => assistant.call('POST', `/patients/${patient.patientId}/printouts`, { days: 90 });
  await print();
  await print();
  const { body } = await admin.call<Page<{ action: string }>>('GET', `/admin/audit?patient_id=${patient.patientId}`);
  expect(body.items.filter(({ action }) => action === 'POST /patients/:id/printouts')).toMatchObject([
    { actor: { id: assistant.id }, status: 200 },
    { actor: { id: assistant.id }, status: 200 },
  ]);
});
