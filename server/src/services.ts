import type { FastifyBaseLogger } from 'fastify';

import type { Clock } from './clock';
import type { Config } from './config';
import type { DisclaimerContent } from './content/disclaimer';
import type { Store } from './db/store';
import type { Hub } from './realtime/hub';

/** What every subject is handed at start-up. */
export interface Services {
  config: Config;
  clock: Clock;
  log: FastifyBaseLogger;
  store: Store;
  hub: Hub;
  disclaimer: DisclaimerContent;
  restoreId: string;
}
