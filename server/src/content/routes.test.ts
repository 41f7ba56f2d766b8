import { expect } from 'vitest';

import { test } from '../testing/fixture';

test('articles come by language, in the order of the file, a page at a time', async ({ programme: { patient } }) => {
  const list = async (query) => (await patient.call('GET', `/articles?${query}`)).body;
  const english = await list('');
  expect(english.items[0]).toEqual({
    id: 'warning-signs',
    title: 'Warning signs',
    summary: expect.any(String),
    url: expect.stringMatching(/^https:/),
    fetched_at: '2027-03-10T09:00:00.000Z',
  });
  expect((await list('language=de')).items.map(({ id }) => id)).toEqual(['herzschwaeche', 'ueberblick']);

  const first = await list('limit=3');
  const rest = await list(`limit=3&cursor=${first.next}`);
  expect({ items: [...first.items, ...rest.items], next: rest.next }).toEqual(english);
  expect(await list('language=fr')).toMatchObject({ field: 'language' });
});
