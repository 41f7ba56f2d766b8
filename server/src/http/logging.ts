import { type FastifyBaseLogger, type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import { destination, type DestinationStream, pino } from 'pino';

import type { Config } from '../config';

const MAX_UNWRITTEN_BYTES = 1_000_000;
/** PostgreSQL's "data exception" class. */
const QUOTES_A_VALUE = /^22\w{3}$/;

/** Errors carry data in `detail`, `cause` and some messages, so only these fields are kept. */
function describeError({ name, message, stack, code }: NodeJS.ErrnoException): object {
  const quotesData = name === 'SyntaxError' || QUOTES_A_VALUE.test(String(code));
  const frames = stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: name, code, message: quotesData ? 'Invalid data' : message, stack: frames?.join('\n') };
}

/** A log on a full disk loses lines, and never stops the server. */
function standardOutput(): DestinationStream {
  return destination({ sync: true, maxLength: MAX_UNWRITTEN_BYTES }).on('error', () => undefined);
}

export function createLogger(config: Config, stream: DestinationStream = standardOutput()): FastifyBaseLogger {
  // The WebSocket plugin logs a URL as `path`.
  const redact = { paths: ['path', 'req'], remove: true };
  return pino({ level: config.LOG_LEVEL, serializers: { err: describeError }, redact }, stream);
}

/** Fastify's own lines hold the URL, and with it the socket's token and search texts. */
export class LogWithoutUrls extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override replyAlreadySent(_error: Error, request: FastifyRequest): void {
    request.log.warn({ route: request.routeOptions.url }, 'A request was answered twice');
  }

  override headersAlreadySent(error: Error, request: FastifyRequest): void {
    this.replyAlreadySent(error, request);
  }
}

/** The one line for each request. `route` is the pattern, such as /patients/:id. */
export function logAnswer(
  log: FastifyBaseLogger,
  answer: { method?: string; route?: string; status: number; ms?: number },
): void {
  log.info(answer, 'request');
}

export function logReply(log: FastifyBaseLogger, { request, statusCode, elapsedTime }: FastifyReply): void {
  const { method, routeOptions } = request;
  logAnswer(log, { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
}
