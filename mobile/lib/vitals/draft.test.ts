import { HOUR, MINUTE } from '@telehf/domain/time';
import { expect, test } from 'vitest';

import { resumeDraft } from './draft';

const startedAt = new Date(2027, 2, 10, 7, 12).getTime();
const kept = { typed: { weight_kg: '82,5' }, startedAt };

test('a draft is taken up as it was, later with the time when it was typed, and after six hours not at all', () => {
  expect(resumeDraft(kept, startedAt + 20 * MINUTE)).toEqual(kept);
  expect(resumeDraft(kept, startedAt + 3 * HOUR).measured).toEqual({ date: '2027-03-10', time: '07:12' });
  expect(resumeDraft(kept, startedAt + 6 * HOUR + MINUTE)).toBeUndefined();
  expect(resumeDraft(kept, startedAt - 24 * HOUR)).toBeUndefined();
});
