import { expect } from 'vitest';

import { test } from '../testing/fixture';

test('an invisible character in a user ID or a name, and a discharge years ahead, are refused', async ({
  programme: { admin, specialist, assistant },
}) => {
  const staff = { user_id: 'new', display_name: 'Test New', role: 'assistant' };
  for (const field of ['user_id', 'display_name']) {
    for (const typed of ['a\nb', 'ab\u202E', 'a\u200Bb']) {
      const { body } = await admin.call('POST', '/admin/staff', { ...staff, [field]: typed });
      expect(body).toMatchObject({ error: 'invisible_character', field });
    }
  }

  const enrol = (discharge_date) =>
    admin.call('POST', '/admin/patients', {
      code: 'HF-200',
      region: 'region_a',
      diagnosis_date: '2027-01-01',
      diagnosing_specialist_id: specialist.id,
      assistant_id: assistant.id,
      discharge_date,
    });
  expect((await enrol('2072-03-12')).body).toMatchObject({ error: 'implausible_year', field: 'discharge_date' });
  expect((await enrol('2027-03-12')).status).toBe(201);
});
