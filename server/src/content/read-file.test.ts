import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readQuestionnaires } from '../questionnaires/content';
import { contentFolderWith, SHIPPED_CONTENT } from '../testing/content';
import { readArticles } from './articles';
import { readDisclaimer } from './disclaimer';

const READERS = {
  'questionnaires.yaml': (folder) => readQuestionnaires(folder).content,
  'articles.yaml': readArticles,
  'disclaimer.yaml': (folder) => readDisclaimer(folder).content,
};
const shipped = (name) => readFileSync(join(SHIPPED_CONTENT, name), 'utf8');
const read = (name, content) => READERS[name](contentFolderWith({ [name]: content }));

test.for(Object.keys(READERS))('%s reads the same with a byte order mark and Windows line ends', (name) => {
  expect(read(name, `\uFEFF${shipped(name).replaceAll('\n', '\r\n')}`)).toEqual(READERS[name](SHIPPED_CONTENT));
});

test.for([
  ['questionnaires.yaml', 'schedule: weekly', 'Schedule: Weekly'],
  ['questionnaires.yaml', 'alert_score: 6', 'Alert score: " 6"'],
  ['questionnaires.yaml', 'active: true', 'active: Yes'],
  ['questionnaires.yaml', 'type: single_choice', 'type: Single choice'],
  ['questionnaires.yaml', 'type: yes_no', 'type: Yes/No'],
  ['questionnaires.yaml', 'value: light_tasks', 'value: Light tasks'],
  ['questionnaires.yaml', 'rest: 6', "Rest: '6'"],
  ['questionnaires.yaml', ' en:', ' EN:'],
  ['articles.yaml', 'language: en', 'language: EN'],
  ['disclaimer.yaml', 'version: 1', 'version: "1"'],
])('%s reads the same with "%s" typed as "%s"', ([name, clean, typed]) => {
  expect(shipped(name)).toContain(clean);
  expect(read(name, shipped(name).replaceAll(clean, typed))).toEqual(READERS[name](SHIPPED_CONTENT));
});

test('a text stays as typed, even if it looks like a number, and an option may be named like a field', () => {
  const typed = shipped('questionnaires.yaml')
    .replace('de: Sogar in Ruhe', 'de: 1.50')
    .replace(/(?<=value: |, )rest\b/g, 'title');
  const [question] = read('questionnaires.yaml', typed).questionnaires[0].questions;
  expect(question.options[3]).toEqual({ value: 'title', text: { en: 'Even at rest', de: '1.50' } });
  expect(question.score_map.title).toBe(6);
});

test.for(['latin1', 'utf16le'])('a file in %s is refused, not misread', (encoding) => {
  expect(() => read('disclaimer.yaml', Buffer.from(shipped('disclaimer.yaml'), encoding))).toThrow(
    /disclaimer\.yaml:\d+: The file is not UTF-8/,
  );
});

test('a missing or empty file says so', () => {
  expect(() => readArticles(join(SHIPPED_CONTENT, 'nowhere'))).toThrow('articles.yaml: The file is missing');
  expect(() => read('articles.yaml', '# Nothing yet\n')).toThrow('articles.yaml:1: The file is empty');
});

test.for([
  ['questionnaires.yaml', 'schedule: weekly', 'schedule: monthly', 'schedule: Invalid option'],
  ['questionnaires.yaml', 'alert_score: 6', 'alert_score: 60', 'alert_score: No answers score more than 25'],
  ['questionnaires.yaml', 'alert_score: 6', 'alert_score:', 'alert_score: Must be a whole number from 1'],
  ['questionnaires.yaml', 'type: number', 'type: slider', 'questions[2].type: Invalid'],
  ['questionnaires.yaml', 'score_map: { 0: 0', 'scoremap: { 0: 0', 'scoremap: Is not a known field'],
  ['questionnaires.yaml', 'rest: 6', 'resting: 6', 'score_map.resting: Is not one of never, effort'],
  ['questionnaires.yaml', ', rest: 6', '', 'Has no points for "rest"'],
  ['questionnaires.yaml', '3: 2 }', '30: 2 }', 'Must be a number from 0 to 10'],
  ['questionnaires.yaml', 'max: 5', 'max: 50', 'A scale has at most 11 steps'],
  ['questionnaires.yaml', 'max: 10', 'max: 0', 'Must be above min'],
  ['questionnaires.yaml', 'key: swelling', 'key: pillows', '"pillows" is used twice'],
  ['questionnaires.yaml', 'de: Sogar in Ruhe', 'de:', 'options[3].text.de: Is missing'],
  ['questionnaires.yaml', 'de: Sogar in Ruhe', 'de: [3]', 'Must be text. Put it in quotes'],
  ['questionnaires.yaml', 'de: Sogar in Ruhe', 'EN: Sogar in Ruhe', 'unique'],
  ['questionnaires.yaml', 'de: Sogar in Ruhe', 'de: Sogar: in Ruhe', 'put a text that holds a colon in quotes'],
  ['questionnaires.yaml', 'de: Sogar in Ruhe', 'de: *Ruhe*', 'starts with * in quotes'],
  ['questionnaires.yaml', '        min: 0', '\tmin: 0', /tab/i],
  ['questionnaires.yaml', 'max: 10', 'min: 10', 'unique'],
  [
    'articles.yaml',
    'https://medlineplus',
    'http://medlineplus',
    'url: Must be a whole address that starts with https://',
  ],
  ['articles.yaml', 'https://medlineplus', 'javascript://medlineplus', 'starts with https://'],
  ['articles.yaml', 'language: de', 'language: fr', 'language: Invalid option'],
  ['articles.yaml', 'id: home-monitoring', 'id: warning-signs', 'is used twice'],
  ['disclaimer.yaml', 'version: 1', 'version: one', 'Must be a whole number'],
  ['disclaimer.yaml', 'version: 1', 'version:\u00A01', 'an ordinary space'],
  ['disclaimer.yaml', 'version: 1', 'version: 1.5', 'version: Invalid input'],
])('%s with "%s" as "%s" names the line and the cause', ([name, right, wrong, cause]) => {
  const text = shipped(name);
  const line = text.slice(0, text.indexOf(right)).split('\n').length;
  const reading = () => read(name, text.replace(right, wrong));
  expect(reading).toThrow(`${name}:${line}: `);
  expect(reading).toThrow(cause);
});

test('every fault is told at once, and a missing field at the entry that lacks it', () => {
  const file = 'articles:\n  - id: one\n    language: en\n    title: One\n    url: ftp://example.org\n';
  expect(() => read('articles.yaml', file)).toThrow(/:2: articles\[0\]\.summary: Is missing\n.*:5: articles\[0\]\.url/);
});

test('whatever is mistyped, the file loads or the error names a line', () => {
  const text = shipped('questionnaires.yaml');
  const slip = fc.string({ unit: fc.constantFrom(...':-#&*!|>{}[],\'"%@? \n\t1a'), maxLength: 4 });
  fc.assert(
    fc.property(fc.nat(text.length), fc.nat(30), slip, (at, removed, typed) => {
      let outcome = 'loaded';
      try {
        read('questionnaires.yaml', text.slice(0, at) + typed + text.slice(at + removed));
      } catch (error) {
        outcome = error.message;
      }
      expect(outcome).toMatch(/^loaded$|questionnaires\.yaml:[1-9]\d*: ./);
    }),
  );
});
