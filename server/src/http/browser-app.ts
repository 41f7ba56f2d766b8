import { resolve } from 'node:path';

import fastifyStatic from '@fastify/static';

import type { Config } from '../config';
import type { App } from './app';

const PUBLIC_PAGE = { config: { roles: 'public' }, schema: { hide: true } } as const;
const FILE_NAME = /\.\w+$/;
const HASHED_FILE = /^(_expo\/static|assets)\//;

/** Serves the browser build under /app/, because the API owns the root paths. */
export async function serveBrowserApp(app: App, config: Config): Promise<void> {
  await app.register(fastifyStatic, { root: resolve(config.APP_DIR), serve: false, preCompressed: true });

  for (const path of ['/', '/app']) app.get(path, PUBLIC_PAGE, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', PUBLIC_PAGE, (request, reply) => {
    const path = request.params['*'];
    if (HASHED_FILE.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(FILE_NAME.test(path) ? path : 'index.html', { maxAge: 0 });
  });
}
