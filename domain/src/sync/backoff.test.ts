import { expect, test } from 'vitest';

import { SECOND } from '../time';
import { pullRetryDelay } from './backoff';

test.for([
  { failures: 1, from: 5, to: 15 },
  { failures: 2, from: 15, to: 45 },
  { failures: 3, from: 60, to: 180 },
  { failures: 50, from: 900, to: 2700 },
])('phones whose pull has failed $failures times return spread over $from to $to s', ({ failures, from, to }) => {
  expect([0, 1].map((chance) => pullRetryDelay(failures, chance) / SECOND)).toEqual([from, to]);
});
