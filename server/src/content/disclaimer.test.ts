import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { contentFolderWith, SHIPPED_CONTENT } from '../testing/content';
import { newDatabase, serverOn, serving } from '../testing/on-disk';

const disclaimer = (version, de = 'Worte') => ({
  'disclaimer.yaml': `version: ${version}\ntext: { en: Words, de: ${de} }`,
});

async function start(database, files) {
  await (await serverOn({ ...database, CONTENT_DIR: contentFolderWith(files) })).app.close();
}

test('a changed text under the same version, or a lower version, stops the start', async () => {
  const database = await newDatabase();
  await start(database, disclaimer(2));
  await start(database, { 'disclaimer.yaml': '# The same\r\ntext:\r\n  de: Worte\r\n  en: "Words "\r\nversion: 2' });
  await expect(start(database, disclaimer(2, 'Neu'))).rejects.toThrow(
    'disclaimer.yaml:1: version: The text has changed, but its version has not. Raise the version to 3',
  );
  await expect(start(database, disclaimer(1))).rejects.toThrow('already at version 2. Raise the version to 3');
  await start(database, disclaimer(3, 'Neu'));
  await expect(start(database, disclaimer(2))).rejects.toThrow('already at version 3');
});

test('a start that another content file stops does not use up the version', async () => {
  const database = await newDatabase();
  await start(database, disclaimer(1));
  const changed = readFileSync(join(SHIPPED_CONTENT, 'questionnaires.yaml'), 'utf8').replace(
    'schedule: weekly',
    'schedule: daily',
  );
  await expect(start(database, { ...disclaimer(2), 'questionnaires.yaml': changed })).rejects.toThrow(
    'questionnaires.yaml',
  );
  await expect(start(database, disclaimer(1))).resolves.toBeUndefined();
});

test('a database that has kept no text yet refuses a version below one that was accepted', async () => {
  const database = await newDatabase();
  const { store, app } = await serving({ ...database, CONTENT_DIR: contentFolderWith(disclaimer(4)) });
  await store.write(({ db }) => db.deleteFrom('disclaimer_editions').execute());
  await app.close();
  await expect(start(database, disclaimer(3))).rejects.toThrow('already at version 4');
  await start(database, disclaimer(4));
});
