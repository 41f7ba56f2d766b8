import { type Config, readConfig } from '../config';
import { lockDataFolder } from '../db/folder-lock';
import { createServer, type Server } from '../server';

/** After a restart every open app connects at once, which overflows Node's 511. Linux caps it at `net.core.somaxconn`. */
const LISTEN_BACKLOG = 16_384;

export function createSoleServer(config: Config): Promise<Server> {
  lockDataFolder(config);
  return createServer(config);
}

/** Serves until the process is told to stop. Returns the address. */
export function listen({ app, config, log }: Server): Promise<string> {
  function stop(): void {
    log.info('Stopping');
    app.close().catch((error: unknown) => {
      log.error({ err: error }, 'The server did not stop cleanly');
      process.exit(1);
    });
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
  return app.listen({ host: config.HOST, port: config.PORT, backlog: LISTEN_BACKLOG });
}

export async function serve(): Promise<void> {
  const server = await createSoleServer(readConfig(process.env));
  if (!server.config.PROGRAMME_PHONE)
    server.log.warn('PROGRAMME_PHONE is not set, so patients are shown no number to call');
  await listen(server);
}
