// Builds the browser app into dist/app: the bundle, its service worker, and Brotli and gzip copies.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { generateSW } from 'workbox-build';

import { exportApp } from './export-app.mjs';

const MAX_BROTLI_JAVASCRIPT = 1_000_000;
const BASE_URL = '/app';
// --quick compresses lightly and skips the size check, for work on the screens.
const isQuick = process.argv.includes('--quick');

const output = exportApp('app', ['--platform', 'web'], { TELEHF_BASE_URL: BASE_URL });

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
