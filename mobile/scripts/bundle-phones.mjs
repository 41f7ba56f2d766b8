// Bundles the app for Android and iOS, which catches imports that only a browser accepts. It needs no native SDK.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportApp } from './export-app.mjs';

const OPTIONS = {
  // Left readable, for testing/hermes to run.
  android: ['--no-bytecode', '--no-minify'],
  // Hermes' compiler has no build for Linux on Arm.
  ios: process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [],
};

const platforms = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(OPTIONS);
for (const platform of platforms) {
  const output = exportApp(`phones/${platform}`, ['--platform', platform, ...OPTIONS[platform]], {
    EXPO_PUBLIC_SERVER_URL: 'https://telehf.example.org',
  });
  const { assets } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8')).fileMetadata[platform];
  const fonts = assets.filter(({ ext }) => /ttf|otf/.test(ext));
  if (fonts.length !== 1) throw new Error(`The ${platform} bundle has ${fonts.length} fonts. It needs only the icons`);
}
