import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';

import type { FastifyError, FastifyReply } from 'fastify';

import type { HttpContext } from './context';
import { ApiError, invalid, notFound } from './errors';
import { answerHeaders } from './headers';
import { LIMITS } from './limits';
import { logAnswer } from './logging';

const JSON_TYPE = 'application/json; charset=utf-8';

/** Fastify's and Node's own refusals, in our words. Theirs quote the URL or name no limit. */
const BY_CODE: Record<string, ApiError | undefined> = {
  FST_ERR_BAD_URL: invalid('malformed', 'The URL is not correctly encoded'),
  FST_ERR_MAX_PARAM_LENGTH: notFound('route'),
  FST_ERR_CTP_BODY_TOO_LARGE: new ApiError(413, 'too_large', `A body can have at most ${LIMITS.bodyBytes} bytes`),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: new ApiError(415, 'not_json', 'Send the body as application/json'),
  HPE_HEADER_OVERFLOW: new ApiError(431, 'too_large', 'The URL and the headers are too long'),
  ERR_HTTP_REQUEST_TIMEOUT: new ApiError(408, 'timeout', 'The request took too long to arrive'),
};

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, code, message } = error;
  if (statusCode >= 500) return ApiError.from(error);
  return (
    BY_CODE[code] ?? (statusCode === 400 ? invalid('malformed', message) : new ApiError(statusCode, 'refused', message))
  );
}

export function refuse(context: HttpContext, reply: FastifyReply, error: FastifyError | ApiError): FastifyReply {
  const refusal = toApiError(error);
  if (refusal.status === 500)
    context.log.error({ err: error, route: reply.request.routeOptions.url }, 'A request failed');
  // A refused file has had its own headers set already.
  for (const name of ['content-encoding', 'etag', 'last-modified']) reply.removeHeader(name);
  return reply.status(refusal.status).headers(answerHeaders(context)).type(JSON_TYPE).send(refusal.body);
}

/** For what never becomes a request: broken HTTP, or a broken WebSocket handshake. */
export function refuseConnection(context: HttpContext, socket: Duplex, error: NodeJS.ErrnoException): void {
  if (error.code === 'ECONNRESET' || !socket.writable) return void socket.destroy();
  const { status, body } = BY_CODE[error.code ?? ''] ?? new ApiError(400, 'malformed', error.message);
  const json = JSON.stringify(body);
  const headers = {
    ...answerHeaders(context),
    'content-type': JSON_TYPE,
    'content-length': Buffer.byteLength(json),
    connection: 'close',
  };
  const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  logAnswer(context.log, { status });
  socket.end([`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, ...head, '', json].join('\r\n'), () => socket.destroy());
}
