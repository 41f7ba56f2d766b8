import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DAY } from '@telehf/domain/time';
import { expect, onTestFinished, test } from 'vitest';

import { createServer } from '../server';
import { contentFolderWith, SHIPPED_CONTENT } from '../testing/content';
import { startProgramme } from '../testing/programme';
import { duesFor, responseTo } from '../testing/questionnaires';

const shipped = readFileSync(join(SHIPPED_CONTENT, 'questionnaires.yaml'), 'utf8');
const stricter = shipped.replace('alert_score: 6', 'alert_score: 3');
const version2 = stricter.replace('version: 1', 'version: 2');
const withAnother = (file) =>
  file + shipped.slice(shipped.indexOf('  - key: weekly')).replace('weekly-symptoms', 'another');

/** A running programme, and a way to start another server on its database with other content. */
async function setUp() {
  const settings = process.env.TEST_DATABASE_URL ? {} : { DATA_DIR: contentFolderWith({}) };
  const programme = await startProgramme({ settings });
  onTestFinished(() => programme.close());
  async function startWith(questionnaires, others = {}) {
    const CONTENT_DIR = contentFolderWith({ 'questionnaires.yaml': questionnaires, ...others });
    await (await createServer({ ...programme.config, CONTENT_DIR }, { clock: programme.clock })).app.close();
  }
  const stored = () =>
    programme.store.db.selectFrom('questionnaire_editions').select(['version', 'active']).orderBy('position').execute();
  return { programme, startWith, stored, patient: await programme.addPatient({ daysAgo: 3 }) };
}

test('a new version applies to what falls due afterwards, and each response keeps its own', async () => {
  const { programme, startWith, patient } = await setUp();
  const before = await duesFor(patient);
  await startWith(version2);
  const after = await duesFor(patient);
  expect([after.items[0].version, after.upcoming[0].version]).toEqual([1, 2]);

  await programme.clock.advance(7 * DAY);
  const alertsFor = async (due) =>
    (await patient.call('POST', '/responses', responseTo(due, { swelling: 'more' }))).body;
  // A phone that has been offline since still asks the old questions.
  expect(await alertsFor(before.upcoming[0])).toEqual({ score: 3, high_alert: false });
  expect(await alertsFor(after.upcoming[0])).toEqual({ score: 3, high_alert: true });
});

test('a change without a new version stops the start, and so does an older version', async () => {
  const { startWith } = await setUp();
  await expect(startWith(stricter)).rejects.toThrow(
    'questionnaires.yaml:11: questionnaires[0].version: "weekly-symptoms" has changed, but its version has not. Raise the version to 2',
  );
  await startWith(version2);
  await expect(startWith(shipped)).rejects.toThrow('is already at version 2. Raise the version to 3');
});

test('comments, line ends and the order of fields are no change', async () => {
  const { startWith, stored } = await setUp();
  await startWith(`\uFEFF# Checked\n${shipped}`.replace("'yes': 3, 'no': 0", 'no: 0, yes: 3').replaceAll('\n', '\r\n'));
  expect(await stored()).toEqual([{ version: 1, active: 1 }]);
});

test('a start that fails on any content file stores nothing', async () => {
  const { startWith, stored } = await setUp();
  await expect(startWith(version2, { 'articles.yaml': 'articles: none' })).rejects.toThrow('articles.yaml:1');
  const newOneFirst = withAnother(shipped)
    .replace('weekly-symptoms', 'fresh')
    .replace('key: another', 'key: weekly-symptoms');
  await expect(startWith(newOneFirst.replaceAll('alert_score: 6', 'alert_score: 3'))).rejects.toThrow('has changed');
  expect(await stored()).toEqual([{ version: 1, active: 1 }]);
});

test('servers that start together publish once', async () => {
  const { startWith, stored } = await setUp();
  // SQLite serves one process.
  const servers = process.env.TEST_DATABASE_URL ? 4 : 1;
  await Promise.all(Array.from({ length: servers }, () => startWith(version2)));
  await startWith(version2);
  expect((await stored()).map(({ version }) => version)).toEqual([1, 2]);
});

test('one that is withdrawn stays open to its end and is not due again, until it returns', async () => {
  const { startWith, patient } = await setUp();
  for (const withdrawn of ['questionnaires: []', shipped.replace('active: true', 'active: false')]) {
    await startWith(withdrawn);
    expect(await duesFor(patient)).toMatchObject({ items: [{ version: 1 }], upcoming: [] });
    await startWith(shipped);
    expect((await duesFor(patient)).upcoming).toHaveLength(2);
  }
});

test('one that is added to a running programme is first due tomorrow, and was never missed', async () => {
  const { startWith, programme } = await setUp();
  const patient = await programme.addPatient({ daysAgo: 30 });
  const history = async () => (await patient.call('GET', `/patients/${patient.patientId}/questionnaires`)).body.items;
  const before = await history();
  await startWith(withAnother(shipped));
  expect(await history()).toEqual(before);
  await programme.clock.advance(DAY);
  expect((await duesFor(patient)).items).toHaveLength(2);
});
