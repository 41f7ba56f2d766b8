// Builds the browser app into dist/app: the bundle, its service worker, and Brotli and gzip copies.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { generateSW } from 'workbox-build';

import { exportApp } from './export-app.mjs';

const MAX_FIRST_LOAD = 450_000;
// Fetched once a member of staff has signed in. They need a connection, so it is not kept for an offline start.
const STAFF_BUNDLE = 'staff-bundle-';
// Fetched in the background, and kept for an offline start like the first load.
const CALL_BUNDLE = 'call-bundle-';
const BASE_URL = '/app';
// --quick leaves unused code in, compresses lightly and skips the size check, for work on the screens.
const isQuick = process.argv.includes('--quick');

const treeShaking = isQuick ? {} : { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };
const output = exportApp('app', ['--platform', 'web'], { TELEHF_BASE_URL: BASE_URL, ...treeShaking });

await generateSW({
  globDirectory: output,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  globIgnores: [`**/${STAFF_BUNDLE}*`],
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

/** Returns the file's size with Brotli. */
async function compress(name) {
  const file = join(output, name);
  const content = await readFile(file);
  const brotli = await promisify(brotliCompress)(content, {
    params: { [constants.BROTLI_PARAM_QUALITY]: isQuick ? 3 : 11 },
  });
  await writeFile(`${file}.br`, brotli);
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
  return brotli.length;
}

async function compressAll(files) {
  return (await Promise.all(files.map(compress))).reduce((sum, bytes) => sum + bytes, 0);
}

const names = (await readdir(output, { recursive: true })).filter((name) => /\.(html|js|css|ttf)$/.test(name));
const bundleOf = (name) => [STAFF_BUNDLE, CALL_BUNDLE].find((bundle) => name.includes(bundle));
const sizeOf = (bundle) => compressAll(names.filter((name) => bundleOf(name) === bundle));
const [firstLoad, callLoad, staffLoad] = await Promise.all([sizeOf(), sizeOf(CALL_BUNDLE), sizeOf(STAFF_BUNDLE)]);
const inKb = (bytes) => `${Math.round(bytes / 1000)} KB`;
console.log(`First load with Brotli: ${inKb(firstLoad)} of at most ${inKb(MAX_FIRST_LOAD)}`);
console.log(`All that a patient keeps for offline use: ${inKb(firstLoad + callLoad)}. Staff: ${inKb(staffLoad)} more`);
if (!isQuick && firstLoad > MAX_FIRST_LOAD) throw new Error('A patient’s first load has outgrown its limit');
