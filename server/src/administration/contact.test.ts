import { expect } from 'vitest';

import { test } from '../testing/fixture';

test('a corrected name and number reach the staff, and only the new name is found', async ({ programme }) => {
  const { admin, specialist } = programme;
  const patient = await programme.addPatient({ code: 'HF-200', display_name: 'Test Maier', phone: '030 111' });
  await programme.addPatient({ code: 'HF-201', display_name: 'Other Maier' });
  const replace = (body) => admin.call('PUT', `/admin/accounts/${patient.id}/contact`, body);
  const detail = async () => (await specialist.call('GET', `/patients/${patient.patientId}`)).body;
  const found = async (q) => [
    (await specialist.call('GET', `/patients?q=${q}`)).body.items.map(({ code }) => code),
    (await admin.call('GET', `/admin/accounts?q=${q}`)).body.items.map(({ user_id }) => user_id),
  ];

  expect((await replace({ display_name: ' Test Meyer ', phone: '030 222' })).status).toBe(200);
  expect(await detail()).toMatchObject({ display_name: 'Test Meyer', phone: '030 222' });
  expect(await found('meyer')).toEqual([['HF-200'], ['HF-200']]);
  expect(await found('maier')).toEqual([['HF-201'], ['HF-201']]);

  await replace({ display_name: '', phone: '' });
  expect(await detail()).toMatchObject({ display_name: 'HF-200', phone: null });
  expect(await found('hf200')).toEqual([['HF-200'], ['HF-200']]);
});

test('a member of staff can be renamed, and has no phone number', async ({ programme: { admin, assistant } }) => {
  const replace = (body) => admin.call('PUT', `/admin/accounts/${assistant.id}/contact`, body);
  const name = async () => (await assistant.call('GET', '/auth/account')).body.display_name;

  expect((await replace({ display_name: 'Test Meyer', phone: '030 222' })).body).toMatchObject({ field: 'phone' });
  expect(await name()).toBe('Test assistant');
  await replace({ display_name: 'Test Meyer' });
  expect(await name()).toBe('Test Meyer');
});
