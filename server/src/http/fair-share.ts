import { setImmediate as nextLoopTurn, setTimeout as sleep } from 'node:timers/promises';

const MOST_PER_TURN = 50;

/**
 * For dear reads that arrive in crowds, and would hold up readings and calls. Each awaits the returned function first.
 * They are let in for as long as all other work has just taken, one at least, so a busy server still gives them half
 * its time. Then they rest, because Node accepts only one new connection in each turn of its loop.
 */
export function fairShare(): () => Promise<void> {
  const waiting: (() => void)[] = [];
  let isAdmitting = false;

  /** Returns how long those let in held the loop. */
  async function admitSome(restingSince: number): Promise<number> {
    let startedAt = Infinity;
    const admissions = waiting.slice(0, MOST_PER_TURN).map(async () => {
      // These all fall into one turn, and each runs when the read before it has ended or waits for the database.
      await nextLoopTurn();
      const now = performance.now();
      startedAt = Math.min(startedAt, now);
      if (now - startedAt <= startedAt - restingSince) waiting.shift()?.();
    });
    await Promise.all([...admissions, nextLoopTurn()]);
    return performance.now() - startedAt;
  }

  async function admitAll(): Promise<void> {
    isAdmitting = true;
    let restingSince = performance.now();
    while (waiting.length > 0) {
      const spent = await admitSome(restingSince);
      restingSince = performance.now();
      await sleep(spent / 2);
    }
    isAdmitting = false;
  }

  return () =>
    new Promise((admit) => {
      waiting.push(admit);
      if (!isAdmitting) void admitAll();
    });
}
