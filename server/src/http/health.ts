import { done } from '@telehf/domain/wire';
import { sql } from 'kysely';

import type { Services } from '../services';
import type { App } from './app';
import { unavailable } from './errors';

export function registerHealth(app: App, { store }: Services): void {
  const schema = { summary: 'Whether this server can reach its database', response: { 200: done } };
  app.get('/health', { config: { roles: 'public' }, schema }, async () => {
    if (!store.bus.isListening) throw unavailable();
    await sql`select 1`.execute(store.db).catch(() => Promise.reject(unavailable()));
    return { ok: true as const };
  });
}
