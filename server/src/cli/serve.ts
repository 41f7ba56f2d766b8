import { readConfig } from '../config';
import { createServer, type Server } from '../server';

/** Serves until the process is told to stop. Returns the address. */
export function listen({ app, config }: Server): Promise<string> {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  return app.listen({ host: config.HOST, port: config.PORT });
}

export async function serve(): Promise<void> {
  await listen(await createServer(readConfig(process.env)));
}
