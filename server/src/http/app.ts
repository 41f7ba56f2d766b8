import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import { toInstant } from '@telehf/domain/time';
import { done, SERVER_TIME_HEADER } from '@telehf/domain/wire';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  LogController,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
  type RouteOptions,
} from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type * as z from 'zod';

import type { Services } from '../services';
import { ApiError, invalid, notFound, parseInput } from './errors';
import { LIMITS } from './limits';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyInstance {
    /** Every route, for the checks that must leave none out. */
    declaredRoutes: RouteOptions[];
  }
}

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 400) return invalid('malformed', message);
  return statusCode < 500
    ? new ApiError(statusCode, statusCode === 413 ? 'too_large' : 'refused', message)
    : ApiError.from(error);
}

export async function createApp({ config, clock, log, store }: Services): Promise<App> {
  const app: App = Fastify({
    loggerInstance: log,
    // Fastify's own request log holds the URL, and with it the socket's token and search texts.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUSTED_PROXY ?? false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    try {
      return { value: parseInput(schema, input) };
    } catch (error) {
      return { error: ApiError.from(error) };
    }
  });
  app.setSerializerCompiler(serializerCompiler);

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const refusal = toApiError(error);
    if (refusal.status >= 500) log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
    return reply.status(refusal.status).send(refusal.body);
  });
  app.setNotFoundHandler((_request, reply) => reply.status(404).send(notFound('route').body));

  app.decorate('declaredRoutes', []);
  app.addHook('onRoute', (route) => void app.declaredRoutes.push(route));
  app.addHook('onRequest', (_request, reply, next) => {
    reply.header(SERVER_TIME_HEADER, toInstant(clock.now()));
    next();
  });

  if (config.DEV_APP_ORIGIN) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: config.DEV_APP_ORIGIN, methods, exposedHeaders: SERVER_TIME_HEADER });
  }
  await app.register(websocket, {
    options: { maxPayload: LIMITS.socketFrameBytes },
    // The hub says goodbye to the open sockets. This only turns new ones away.
    preClose: () => Promise.resolve(app.websocketServer.close()),
  });

  app.get('/health', { config: { roles: 'public' }, schema: { response: { 200: done } } }, async () => {
    await sql`select 1`.execute(store.db);
    return { ok: true as const };
  });
  return app;
}
