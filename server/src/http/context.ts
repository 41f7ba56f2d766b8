import type { FastifyBaseLogger } from 'fastify';

import type { Clock } from '../clock';
import type { Config } from '../config';

export interface HttpContext {
  config: Config;
  clock: Clock;
  log: FastifyBaseLogger;
  restoreId: string;
}
