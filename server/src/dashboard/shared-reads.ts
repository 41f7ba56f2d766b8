import { setImmediate as nextLoopTurn } from 'node:timers/promises';

import type { Actor } from '../http/actor';
import { visibleTo } from '../patients/access';

type SharedRead<Query, Answer> = (actor: Actor, query: Query) => Promise<Answer>;

/**
 * An alert makes every dashboard ask at once. Reads are let in one at a time, so that they cannot hold up the next
 * reading, and those who wait with the same question about the same patients share one answer. Nobody joins a read
 * that has begun, which could have missed a change. `read` may use the actor only to decide whom they see.
 */
export function sharedRead<Query, Answer>(read: SharedRead<Query, Answer>): SharedRead<Query, Answer> {
  const waiting = new Map<string, Promise<Answer>>();
  let lastTurn = Promise.resolve();
  return (actor, query) => {
    const key = JSON.stringify([visibleTo(actor).toOperationNode(), query]);
    const joined = waiting.get(key);
    if (joined) return joined;
    lastTurn = lastTurn.then(() => nextLoopTurn());
    const answer = lastTurn.then(() => {
      waiting.delete(key);
      return read(actor, query);
    });
    waiting.set(key, answer);
    return answer;
  };
}
