import { HOUR, SECOND } from '@telehf/domain/time';
import { CompiledQuery } from 'kysely';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { listAuditEvents } from './list';

test('a day ends at the programme’s midnight', async ({ programme: { admin, specialist, patient, clock } }) => {
  for (const wait of [14 * HOUR - SECOND, SECOND]) {
    await clock.advance(wait);
    await (await specialist.renew()).call('GET', `/patients/${patient.patientId}`);
  }
  await admin.renew();
  const timesOn = async (day) =>
    (await admin.call('GET', `/admin/audit?day=${day}&actor_id=${specialist.id}`)).body.items.map(({ at }) => at);
  expect(await timesOn('2027-03-10')).toEqual(['2027-03-10T22:59:59.000Z']);
  expect(await timesOn('2027-03-11')).toEqual(['2027-03-10T23:00:00.000Z']);
});

test.skipIf(process.env.TEST_DATABASE_URL)(
  'every combination of filters is read from an index, in order',
  async ({ programme: { store, admin, patient } }) => {
    let asked;
    const db = store.db.withPlugin({
      transformQuery: ({ node }) => (asked = node),
      transformResult: async ({ result }) => result,
    });
    for (const patient_id of [undefined, patient.patientId])
      for (const actor_id of [undefined, admin.id])
        for (const day of [undefined, '2027-03-10']) {
          await listAuditEvents(db, { patient_id, actor_id, day, limit: 50 }, 'Europe/Berlin');
          const { sql, parameters } = store.db.getExecutor().compileQuery(asked, { queryId: '' });
          const { rows } = await store.db.executeQuery(CompiledQuery.raw(`explain query plan ${sql}`, parameters));
          // One day is as long in any history.
          const used = day ? ['at>'] : [patient_id && 'patient_id=', actor_id && 'actor_id='].filter(Boolean);
          expect(rows.map(({ detail }) => detail).join('\n')).toMatch(
            new RegExp(`audit_events USING INDEX .*${used.join('.*')}`),
          );
          expect(JSON.stringify(rows)).not.toContain('TEMP B-TREE');
        }
  },
);
