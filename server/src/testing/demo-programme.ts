import { readConfig } from '../config';
import { seedDemo } from '../demo/seed';
import { createServer, type Server, type ServerOptions } from '../server';
import { TestClock } from './clock';
import { TEST_START } from './programme';

/** The real server with the demo's data, which has rows in nearly every table. */
export async function startDemo(settings: Record<string, string>, options: ServerOptions = {}): Promise<Server> {
  const config = readConfig({ LOG_LEVEL: 'error', ...settings });
  const server = await createServer(config, { clock: new TestClock(TEST_START), ...options });
  await seedDemo(server);
  return server;
}
