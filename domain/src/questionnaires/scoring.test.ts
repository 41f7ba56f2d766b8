import fc from 'fast-check';
import { expect, test } from 'vitest';

import { answersTo } from './questions';
import { highestScore, pointsFor, reachesAlert, scoreOf } from './scoring';

test('a number scores the points of the highest step that it reaches', () => {
  const question = { key: 'q', score_map: { 10: 5, 2: 1, 2.5: 3 } };
  expect([1.9, 2, 2.4, 2.5, 9, 10, 99].map((answer) => pointsFor(question, answer))).toEqual([0, 1, 1, 3, 3, 5, 5]);
});

test('"no" can score, and a question without a score map scores nothing', () => {
  const questions = [{ key: 'took', score_map: { yes: 0, no: 2 } }, { key: 'walked' }];
  expect(scoreOf(questions, { took: false, walked: 500 })).toBe(2);
});

test('the alert score itself alerts, and a questionnaire without one never does', () => {
  expect([reachesAlert(5, 6), reachesAlert(6, 6), reachesAlert(99, null)]).toEqual([false, true, false]);
});

test('a score lies between 0 and the highest score, whatever the order of the steps', () => {
  const steps = fc.uniqueArray(
    fc.tuple(
      fc.nat(200).map((n) => n / 10),
      fc.nat(9),
    ),
    { selector: ([from]) => from },
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(steps, fc.nat(25))), (asked) => {
      const questionsIn = (order) =>
        asked.map(([map], n) => ({ key: `q${n}`, score_map: Object.fromEntries(order(map)) }));
      const answers = Object.fromEntries(asked.map(([, answer], n) => [`q${n}`, answer]));
      const questions = questionsIn((map) => map);
      const score = scoreOf(questions, answers);
      expect(score).toBeGreaterThanOrEqual(0);
      expect(score).toBeLessThanOrEqual(highestScore(questions));
      expect(
        scoreOf(
          questionsIn((map) => [...map].reverse()),
          answers,
        ),
      ).toBe(score);
    }),
  );
});

test('only a number question with decimals takes a fraction', () => {
  const accepts = (decimals) =>
    answersTo([{ key: 'q', type: 'number', text: '', min: 0, max: 5, decimals }]).safeParse({ q: 1.5 }).success;
  expect([accepts(undefined), accepts(0), accepts(1)]).toEqual([false, false, true]);
});
