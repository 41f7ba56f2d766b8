import { expect } from 'vitest';

import { test } from '../testing/fixture';

const list = async ({ admin }, query) =>
  (await admin.call('GET', `/admin/accounts?${new URLSearchParams(query)}`)).body;
const found = async (programme, query) => (await list(programme, query)).items.map(({ user_id }) => user_id);

test('the list shows each account’s state, and nothing secret', async ({ programme }) => {
  const { admin, patient } = programme;
  await admin.call('POST', `/admin/accounts/${patient.id}/reset`);
  await admin.call('POST', `/admin/accounts/${patient.id}/deactivate`);
  expect((await list(programme, { role: 'patient' })).items).toEqual([
    {
      id: patient.id,
      awaits_confirmation: false,
      patient_id: patient.patientId,
      phone: null,
      user_id: 'HF-001',
      display_name: 'HF-001',
      role: 'patient',
      active: false,
      must_change_password: true,
      password_expired: false,
      created_at: '2027-03-10T09:00:00.000Z',
    },
  ]);
});

test('a search ignores case, word order and the spelling of umlauts, and knows no wildcards', async ({ programme }) => {
  await programme.addPatient({ code: 'A_1', display_name: 'Änne Müller' });
  await programme.addPatient({ code: 'AB1', display_name: '100% Ann!' });
  for (const q of ['  MÜLLER   änne ', 'Mueller, Aenne', 'muller', 'a_1'])
    expect(await found(programme, { q })).toEqual(['A_1']);
  expect(await found(programme, { q: '100%' })).toEqual(['AB1']);
  expect(await found(programme, { q: 'hf1' })).toEqual(['HF-001']);
  for (const q of ['%', '_', '\\']) expect(await found(programme, { q })).toEqual([]);
  expect(await found(programme, { q: 'ann', role: 'assistant' })).toEqual([]);
  expect(await list(programme, { q: '\0' })).toMatchObject({ field: 'q' });
});

test('pages hold every account once', async ({ programme }) => {
  for (const code of ['Zoë', 'öl', 'a b', 'a-b']) await programme.addPatient({ code });
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await list(programme, { limit: 3, cursor });
    paged.push(...page.items.map(({ user_id }) => user_id));
    cursor = page.next;
  }
  expect(paged).toHaveLength(8);
  expect(paged).toEqual(await found(programme, {}));
});
