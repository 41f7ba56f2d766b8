import type { Actor } from '../http/actor';
import { fairShare } from '../http/fair-share';
import { visibleTo } from '../patients/access';

type SharedRead<Query, Answer> = (actor: Actor, query: Query) => Promise<Answer>;

/**
 * An alert makes every dashboard ask at once. Reads take turns with other work, so that they cannot hold up the next
 * reading, and those who wait with the same question about the same patients share one answer. Nobody joins a read
 * that has begun, which could have missed a change. `read` may use the actor only to decide whom they see.
 */
export function sharedRead<Query, Answer>(read: SharedRead<Query, Answer>): SharedRead<Query, Answer> {
  const waiting = new Map<string, Promise<Answer>>();
  const takeTurn = fairShare();
  return (actor, query) => {
    const key = JSON.stringify([visibleTo(actor).toOperationNode(), query]);
    const joined = waiting.get(key);
    if (joined) return joined;
    const answer = takeTurn().then(() => {
      waiting.delete(key);
      return read(actor, query);
    });
    waiting.set(key, answer);
    return answer;
  };
}
