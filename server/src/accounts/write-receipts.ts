import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';

import { HOUR, MINUTE } from '@telehf/domain/time';
import { IDEMPOTENCY_KEY_HEADER } from '@telehf/domain/wire';
import * as z from 'zod';

import type { App } from '../http/app';
import { parseInput } from '../http/errors';
import { repeat } from '../http/repeat';
import type { Services } from '../services';
import { sha256 } from './secrets';

const KEPT_FOR = HOUR;
const CIPHER = 'aes-256-gcm';

const keyHeader = z.object({ [IDEMPOTENCY_KEY_HEADER]: z.string().min(16).max(200).optional() });
const answer = z.object({ status: z.int(), body: z.unknown() });
type Answer = z.infer<typeof answer>;

// An answer may hold a one-time password. It is sealed with the request, whose key only the caller has.

function seal(content: Answer, request: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, hash('sha256', `seal ${request}`, 'buffer'), nonce);
  const sealed = Buffer.concat([cipher.update(JSON.stringify(content)), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString('base64');
}

function unseal(stored: string, request: string): Answer {
  const bytes = Buffer.from(stored, 'base64');
  const cipher = createDecipheriv(CIPHER, hash('sha256', `seal ${request}`, 'buffer'), bytes.subarray(0, 12));
  cipher.setAuthTag(bytes.subarray(12, 28));
  return answer.parse(JSON.parse(Buffer.concat([cipher.update(bytes.subarray(28)), cipher.final()]).toString()));
}

/**
 * A write that its caller sends again with the same `Idempotency-Key` is not done again, and gets its first answer.
 * This holds for every later route. A refusal is not kept, since it changed nothing.
 */
export function registerWriteReceipts(app: App, services: Services): void {
  const { store, clock, log } = services;
  const underWay = new Map<string, Promise<Answer>>();

  async function doOnce(request: string, write: () => Promise<Answer>): Promise<Answer> {
    const id = sha256(request);
    const receipt = await store.db.selectFrom('write_receipts').selectAll().where('id', '=', id).executeTakeFirst();
    if (receipt) return unseal(receipt.sealed_answer, request);

    const first = await write();
    const row = { id, created_at: clock.now(), sealed_answer: seal(first, request) };
    await store
      .write(({ db }) =>
        db
          .insertInto('write_receipts')
          .values(row)
          .onConflict((stored) => stored.doNothing())
          .execute(),
      )
      // The write has happened, and its answer must say so.
      .catch((error: unknown) => log.error({ err: error }, 'The answer to a write was not kept'));
    return first;
  }

  app.addHook('onRoute', (route) => {
    if (route.method === 'GET' || route.method === 'HEAD' || route.config?.roles === 'public') return;
    const handle = route.handler;
    route.handler = async function (request, reply) {
      const key = parseInput(keyHeader, request.headers)[IDEMPOTENCY_KEY_HEADER];
      if (!key) return handle.call(this, request, reply);

      const whole = JSON.stringify([key, request.actor.id, request.method, request.url, request.body]);
      const write = async (): Promise<Answer> => ({
        body: await handle.call(this, request, reply),
        status: reply.statusCode,
      });
      const answering = underWay.get(whole) ?? doOnce(whole, write).finally(() => underWay.delete(whole));
      underWay.set(whole, answering);
      const { status, body } = await answering;
      reply.status(status);
      return body;
    };
  });

  repeat(app, services, 10 * MINUTE, async () => {
    const old = clock.now() - KEPT_FOR;
    await store.write(({ db }) => db.deleteFrom('write_receipts').where('created_at', '<', old).execute());
  });
}
