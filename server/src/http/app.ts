import compress from '@fastify/compress';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import { RESTORE_ID_HEADER, SERVER_TIME_HEADER } from '@telehf/domain/wire';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
  type RouteOptions,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

import type { HttpContext } from './context';
import { ApiError, conflict, notFound, parseInput } from './errors';
import { answerHeaders } from './headers';
import { refuseOversizedJson } from './json-size';
import { LIMITS } from './limits';
import { logReply, LogWithoutUrls } from './logging';
import { refuse, refuseConnection } from './refusals';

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

const IDLE_SWEEP_INTERVAL = 50;

/** `?status=` names no status, as when a form's field is left empty. */
function withoutBlanks(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** At its first use, so that the start does not wait for every route's. */
function compiled(schema: z.ZodType): z.ZodType {
  const known = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, known);
  return known;
}

function speakJson(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients name the type even when they send no body.
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: object) => {
    try {
      if (httpPart === 'body') refuseOversizedJson(input);
      return { value: parseInput(compiled(schema), httpPart === 'querystring' ? withoutBlanks(input) : input) };
    } catch (error) {
      return { error: ApiError.from(error) };
    }
  });
  // Parsing an answer leaves out whatever its schema does not name.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (answer) =>
        JSON.stringify(compiled(schema).parse(answer)),
  );
}

async function acceptSockets(app: App, context: HttpContext): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: LIMITS.socketFrameBytes },
    // A broken frame is its sender's fault, and `ws` has already closed that socket with the reason.
    errorHandler: (error) => context.log.debug({ err: error }, 'A socket broke'),
    // The hub says goodbye to the open sockets. This only turns new ones away.
    preClose: () => Promise.resolve(app.websocketServer.close()),
  });
  app.websocketServer.on('wsClientError', (error, socket) => refuseConnection(context, socket, error));
}

/** Requests in progress are answered. Node would then keep their connections, and the shutdown, waiting. */
function drainOnClose(app: App): void {
  app.addHook('preClose', (next) => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_INTERVAL).unref();
    const deadline = setTimeout(() => app.server.closeAllConnections(), LIMITS.shutdownTime).unref();
    app.server.once('close', () => [sweep, deadline].forEach(clearTimeout));
    next();
  });
}

export async function createApp(context: HttpContext): Promise<App> {
  const { config, log } = context;
  const app: App = Fastify({
    loggerInstance: log,
    logController: new LogWithoutUrls(),
    trustProxy: config.TRUSTED_PROXY ?? false,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: LIMITS.requestTime,
    // After an outage the timed jobs have much to catch up on at start-up.
    pluginTimeout: 0,
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => logReply(log, refuse(context, reply, error)),
    clientErrorHandler: (error, socket) => refuseConnection(context, socket, error),
  }).withTypeProvider<ZodTypeProvider>();

  speakJson(app);
  app.setErrorHandler<FastifyError>((error, _request, reply) => void refuse(context, reply, error));
  app.setNotFoundHandler((_request, reply) => void refuse(context, reply, notFound('route')));

  app.decorate('declaredRoutes', []);
  app.addHook('onRoute', (route) => void app.declaredRoutes.push(route));
  app.addHook('onRequest', (_request, reply, next) => {
    reply.headers(answerHeaders(context));
    next();
  });
  app.addHook('preValidation', ({ headers }, _reply, next) => {
    const isAsExpected = (headers[RESTORE_ID_HEADER] ?? context.restoreId) === context.restoreId;
    next(
      isAsExpected ? undefined : conflict('restored', 'The server has been restored. Send earlier writes again first'),
    );
  });
  app.addHook('onResponse', (_request, reply, next) => {
    logReply(log, reply);
    next();
  });

  if (config.DEV_APP_ORIGIN) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    const exposedHeaders = [SERVER_TIME_HEADER, RESTORE_ID_HEADER];
    await app.register(cors, { origin: config.DEV_APP_ORIGIN, methods, exposedHeaders });
  }
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await acceptSockets(app, context);
  drainOnClose(app);
  return app;
}
