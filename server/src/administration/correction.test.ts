import { expect } from 'vitest';

import { createFeedToken } from '../handover/tokens';
import { test } from '../testing/fixture';
import { TEST_PASSWORD } from '../testing/programme';

const correct = ({ admin, patient }, body) => admin.call('PATCH', `/admin/patients/${patient.patientId}`, body);
const read = async ({ admin, patient }) => (await admin.call('GET', `/patients/${patient.patientId}`)).body;

test('a corrected code signs in, is found, reaches the feed, and frees the wrong one', async ({ programme }) => {
  const { admin, patient, callWith, store, clock } = programme;
  await patient.call('POST', '/vitals/batch', { items: [programme.reading()] });
  const feed = callWith(await createFeedToken(store, 'eHealth', clock.now()));
  const { cursor } = (await feed('GET', '/feed')).body;
  await correct(programme, { code: ' HF-777 ' });

  expect(await read(programme)).toMatchObject({ code: 'HF-777', display_name: 'HF-777' });
  expect((await callWith()('POST', '/auth/login', { user_id: 'hf-777', password: TEST_PASSWORD })).status).toBe(200);
  expect((await patient.call('GET', '/auth/account')).body.user_id).toBe('HF-777');
  expect((await admin.call('GET', '/patients?q=777')).body.items).toHaveLength(1);
  expect((await feed('GET', `/feed?cursor=${cursor}`)).body.items[0].subject.identifier.value).toBe('HF-777');
  expect((await programme.addPatient({ code: patient.userId })).userId).toBe(patient.userId);
});

test('a correction changes the fields that it names, and no others', async ({ programme }) => {
  const [specialist, assistant] = [await programme.addStaff('specialist'), await programme.addStaff('assistant')];
  const facts = { region: 'region_b', diagnosis_date: '2020-01-02', discharge_date: '2027-02-01' };
  const contact = { display_name: 'Made Up', phone: '030 1' };
  await correct(programme, {
    ...facts,
    ...contact,
    diagnosing_specialist_id: specialist.id,
    assistant_id: assistant.id,
  });
  await programme.admin.call('POST', `/admin/accounts/${specialist.id}/deactivate`);
  for (const body of [{}, { code: 'hf-001', diagnosing_specialist_id: specialist.id }])
    expect((await correct(programme, body)).status).toBe(200);

  expect(await read(programme)).toMatchObject({
    ...facts,
    ...contact,
    code: 'hf-001',
    diagnosing_specialist: { id: specialist.id },
    assistant: { id: assistant.id },
  });
});

test('a correction has the enrolment’s checks, and a refused one changes nothing', async ({ programme }) => {
  const before = await read(programme);
  for (const [field, value, error] of [
    ['code', 'SPECIALIST', 'user_id_taken'],
    ['region', 'other', 'region_not_participating'],
    ['diagnosis_date', '2027-03-11', 'diagnosis_in_future'],
    ['diagnosis_date', '1926-03-01', 'implausible_year'],
    ['discharge_date', '1926-03-01', 'implausible_year'],
    ['discharge_date', '2030-03-01', 'implausible_year'],
    ['diagnosing_specialist_id', programme.assistant.id, 'not_an_active_specialist'],
    ['assistant_id', programme.admin.id, 'not_an_active_assistant'],
  ])
    expect((await correct(programme, { phone: '1', [field]: value })).body).toMatchObject({ error, field });
  expect(await read(programme)).toEqual(before);
});
