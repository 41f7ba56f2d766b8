import { createServer, type Server } from '../server';
import type { Programme } from './programme';

/** Another server on the programme's PostgreSQL and clock. Close its `app` before the programme. */
export function startSecondServer({ config, clock }: Programme): Promise<Server> {
  return createServer(config, { clock });
}
