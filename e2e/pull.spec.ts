import { SECOND, toInstant } from '@telehf/domain/time';

import { expect, test } from './support/fixtures';
import { shown } from './support/screens';
import { recordVitals } from './support/vitals';

test('a Save calls only the push and the pull, and a pull that fails is repeated unasked', async ({
  openAs,
  programme,
}) => {
  const { patient, assistant, reading, clock } = programme;
  const page = await openAs(patient);
  await page.waitForFunction(() => localStorage['telehf.cache.head']?.includes('token'));

  const calls = new Set();
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr') calls.add(`${request.method()} ${new URL(request.url()).pathname}`);
  });
  await recordVitals(page, { Weight: '80.3' });
  await page.waitForFunction(() => localStorage['telehf.cache.vitals'].includes('80.3'));
  expect(calls).toEqual(new Set(['POST /vitals/batch', 'GET /sync']));

  const failure = {
    status: 503,
    headers: { 'x-server-time': toInstant(clock.now()) },
    json: { error: 'unavailable', message: 'The server cannot reach its database' },
  };
  await page.route(/\/sync\?/, (route) => route.fulfill(failure), { times: 1 });
  await assistant.call('POST', `/patients/${patient.patientId}/vitals`, reading({ weight_kg: 80.9 }));
  await expect(shown(page, /^80\.9/)).toBeVisible({ timeout: 45 * SECOND });
});
