import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@telehf/domain/time';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Config } from '../config';
import type { App } from './app';
import { ApiError } from './errors';
import { LIMITS } from './limits';

const SIGN_IN = '/auth/login';

type Usage = Awaited<ReturnType<ReturnType<App['createRateLimit']>>>;

function enforce(usage: Usage, reply: FastifyReply, code: string, what: string): void {
  if (usage.isAllowed || !usage.isExceeded) return;
  reply.header('retry-after', usage.ttlInSeconds);
  throw new ApiError(429, code, `Too many ${what}. Try again in ${usage.ttlInSeconds} s`);
}

/**
 * Counts by session, since a clinic or a carrier shares one address. An address is counted only for its failed
 * sign-ins, against guessing across many user IDs. Comes after `authenticate`.
 */
export async function limitRates(app: App, config: Config): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: MINUTE });
  const requests = app.createRateLimit({ max: config.RATE_LIMIT, keyGenerator: ({ actor }) => actor.sessionKey });
  const failedSignIns = app.createRateLimit({ max: LIMITS.failedSignInsPerMinute });
  const countedSignIns = new WeakSet<FastifyRequest>();

  app.addHook('onRequest', async (request, reply) => {
    if (request.actor) enforce(await requests(request), reply, 'rate_limited', 'requests');
  });
  // Counted before the check and given back after it, so that sending many at once gains nothing.
  app.addHook('preHandler', (request, reply, next) => {
    if (request.routeOptions.url !== SIGN_IN) return next();
    countedSignIns.add(request);
    failedSignIns(request)
      .then((usage) => enforce(usage, reply, 'too_many_attempts', 'sign-in attempts'))
      .then(() => next(), next);
  });
  app.addHook('onSend', (request, { statusCode }, payload, next) => {
    if (countedSignIns.delete(request) && statusCode !== 401) void failedSignIns(request, { refund: true });
    next(null, payload);
  });
}
