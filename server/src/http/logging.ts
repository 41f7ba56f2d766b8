import type { FastifyBaseLogger } from 'fastify';
import { type DestinationStream, pino } from 'pino';

import type { Config } from '../config';

/** Database errors carry the failing row in `detail`, so only these fields are kept. */
function describeError({ name, message, stack, code }: NodeJS.ErrnoException): object {
  return { type: name, message, stack, code };
}

export function createLogger(config: Config, destination?: DestinationStream): FastifyBaseLogger {
  return pino({ level: config.LOG_LEVEL, serializers: { err: describeError } }, destination);
}
