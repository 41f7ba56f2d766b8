// Builds the browser app into dist/app: the bundle, its service worker, and Brotli and gzip copies.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { generateSW } from 'workbox-build';

const MAX_BROTLI_JAVASCRIPT = 1_000_000;
const BASE_URL = '/app';
const project = fileURLToPath(new URL('..', import.meta.url));
const output = join(project, '../dist/app');
// --quick compresses lightly and skips the size check, for work on the screens.
const isQuick = process.argv.includes('--quick');

await rm(output, { recursive: true, force: true });
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', output], {
  cwd: project,
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TELEHF_BASE_URL: BASE_URL },
});

await generateSW({
  globDirectory: output,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10_000_000,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  swDest: join(output, 'sw.js'),
  navigateFallback: `${BASE_URL}/index.html`,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
});

async function compress(name) {
  const file = join(output, name);
  const content = await readFile(file);
  const brotli = await promisify(brotliCompress)(content, {
    params: { [constants.BROTLI_PARAM_QUALITY]: isQuick ? 3 : 11 },
  });
  await writeFile(`${file}.br`, brotli);
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
  return name.endsWith('.js') ? brotli.length : 0;
}

const names = (await readdir(output, { recursive: true })).filter((name) => /\.(html|js|css|ttf)$/.test(name));
const size = (await Promise.all(names.map(compress))).reduce((sum, bytes) => sum + bytes, 0);
console.log(`JavaScript with Brotli: ${Math.round(size / 1000)} KB of at most ${MAX_BROTLI_JAVASCRIPT / 1000} KB`);
if (!isQuick && size > MAX_BROTLI_JAVASCRIPT) throw new Error('The browser app has outgrown its size limit');
