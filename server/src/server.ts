import { NEVER_RESTORED } from '@telehf/domain/wire';
import type { DestinationStream } from 'pino';

import { authenticate } from './accounts/guard';
import { lastRestore } from './backup/restores';
import { addDays, dateAt } from './calendar';
import { openChangeLog } from './changes/log';
import { type Clock, systemClock } from './clock';
import type { Config } from './config';
import { readArticles } from './content/articles';
import { publishDisclaimer, readDisclaimer } from './content/disclaimer';
import { openStore } from './db/open';
import { registerHealth } from './health/routes';
import { type App, createApp } from './http/app';
import { serveBrowserApp } from './http/browser-app';
import { createLogger } from './http/logging';
import { serveOpenApi } from './http/openapi';
import { limitRates } from './http/rate-limits';
import { WATCHED_TABLES } from './pull/kinds';
import { readQuestionnaires } from './questionnaires/content';
import { publishQuestionnaires } from './questionnaires/publish';
import { Hub } from './realtime/hub';
import type { Services } from './services';
import { SUBJECTS } from './subjects';

export interface Server extends Services {
  app: App;
}

export interface ServerOptions {
  clock?: Clock;
  logDestination?: DestinationStream;
}

/** Opens the database and readies the server. `app.listen` serves it, and `app.close` ends everything. */
export async function createServer(config: Config, options: ServerOptions = {}): Promise<Server> {
  const { clock = systemClock, logDestination } = options;
  const log = createLogger(config, logDestination);
  const disclaimer = readDisclaimer(config.CONTENT_DIR);
  const questionnaires = readQuestionnaires(config.CONTENT_DIR);
  const articles = readArticles(config.CONTENT_DIR);
  const store = await openStore(config, log);
  const restoreId = (await lastRestore(store.db))?.id ?? NEVER_RESTORED;
  const changeLogId = await openChangeLog(store, WATCHED_TABLES, restoreId);
  const hub = new Hub(store.bus, log);
  const services: Services = {
    config,
    clock,
    log,
    store,
    hub,
    disclaimer: disclaimer.content,
    articles,
    restoreId,
    changeLogId,
  };

  const app = await createApp(services);
  // Close hooks run last to first, so the database outlives everything that uses it.
  app.addHook('onClose', () => store.close());
  try {
    await store.bus.listen();
    authenticate(app, services);
    await limitRates(app, config);
    await serveOpenApi(app);
    registerHealth(app, services);
    for (const register of SUBJECTS) register(app, services);
    await serveBrowserApp(app, config);
    // Last and together, so that a fault in any content file leaves nothing stored.
    await store.write(async (tx) => {
      await publishDisclaimer(tx, disclaimer);
      await publishQuestionnaires(tx, questionnaires, addDays(dateAt(clock.now(), config.PROGRAMME_TIME_ZONE), 1));
    });
    await app.ready();
  } catch (error) {
    await app.close();
    throw error;
  }
  return { ...services, app };
}
