import { setImmediate as nextLoopTurn } from 'node:timers/promises';

import { expect, onTestFinished, test, vi } from 'vitest';

import { fairShare } from './fair-share';

/** Twelve reads of 10 ms wait, on a clock that only work moves. Returns how many ran in each turn that had any. */
async function readsPerTurn(otherWorkPerTurn) {
  let now = 0;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => now);
  onTestFinished(() => clock.mockRestore());
  const takeTurn = fairShare();
  const [done, turns] = [[], []];
  const reads = Array.from({ length: 12 }, async (_, number) => {
    await takeTurn();
    now += 10;
    done.push(number);
  });
  while (done.length < reads.length) {
    const before = done.length;
    await nextLoopTurn();
    if (done.length === before) continue;
    turns.push(done.length - before);
    now += otherWorkPerTurn;
  }
  expect(done).toEqual([...reads.keys()]);
  return turns;
}

test('on a quiet server, a crowd of reads lets other work in after each', async () => {
  expect(await readsPerTurn(0)).toEqual(Array(12).fill(1));
});

test('on a saturated one, the reads after the first get as much time as the other work', async () => {
  expect(await readsPerTurn(35)).toEqual([1, 4, 4, 3]);
});
