import { resolve } from 'node:path';

import fastifyStatic from '@fastify/static';

import type { Config } from '../config';
import type { App } from './app';
import { notFound } from './errors';
import { BROWSER_APP_HEADERS } from './headers';

const PUBLIC_PAGE = { config: { roles: 'public' }, schema: { hide: true } } as const;
const FILE_NAME = /\.\w+$/;
const HASHED_FILE = /^(_expo\/static|assets)\//;
/** What the build's own file names are made of. Nothing else is looked for on the disk. */
const PLAIN_PATH = /^[\w@+-][\w@+.-]{0,200}(\/[\w@+-][\w@+.-]{0,200}){0,15}$/;

/** Serves the browser build under /app/, because the API owns the root paths. */
export async function serveBrowserApp(app: App, config: Config): Promise<void> {
  await app.register(fastifyStatic, { root: resolve(config.APP_DIR), serve: false, preCompressed: true });

  for (const path of ['/', '/app']) app.get(path, PUBLIC_PAGE, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', PUBLIC_PAGE, (request, reply) => {
    const path = request.params['*'];
    reply.headers(BROWSER_APP_HEADERS);
    // The page and the service worker are checked on every load, so that a new release is picked up.
    if (!FILE_NAME.test(path)) return reply.sendFile('index.html', { maxAge: 0 });
    if (!PLAIN_PATH.test(path)) throw notFound('file');
    return reply.sendFile(path, HASHED_FILE.test(path) ? { maxAge: '1y', immutable: true } : { maxAge: 0 });
  });
}
