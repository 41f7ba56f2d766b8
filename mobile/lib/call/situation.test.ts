import { MINUTE, toInstant } from '@telehf/domain/time';
import { expect, test } from 'vitest';

import { situationOf } from './situation';

test.each([
  [9, ['patient'], false, 'waiting'],
  [10, ['patient'], false, 'long_wait'],
  [31, ['patient'], false, 'missed'],
  [0, ['patient', 'assistant'], false, 'waiting'],
  [31, ['patient', 'assistant'], false, 'long_wait'],
  [31, ['patient', 'assistant'], true, 'left'],
])('a patient alone %d minutes in, after %j joined (met: %s), is told: %s', (minutes, joined, hasMet, situation) => {
  const visit = { status: 'live', starts_at: toInstant(0), joined };
  expect(situationOf({ phase: 'waiting', hasMet }, visit, 'patient', minutes * MINUTE)).toBe(situation);
});
