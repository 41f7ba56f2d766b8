// Bundles the app for Android and iOS, which catches imports that only a browser accepts. It needs no native SDK.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportApp } from './export-app.mjs';

// Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const output = exportApp('phones', ['--platform', 'android', '--platform', 'ios', ...bytecode]);

const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
for (const [platform, { assets }] of Object.entries(fileMetadata)) {
  const fonts = assets.filter(({ ext }) => /ttf|otf/.test(ext));
  if (fonts.length !== 1) throw new Error(`The ${platform} bundle has ${fonts.length} fonts. It needs only the icons`);
}
