import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from '@playwright/test';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export function findProgram(name: string, moreFolders: string[] = []): string | undefined {
  const folders = [...moreFolders, ...(process.env.PATH ?? '').split(delimiter), '/usr/sbin'];
  return folders.map((folder) => join(folder, name)).find((path) => existsSync(path));
}

/** Debian keeps PostgreSQL's server programs off the PATH. */
export function findPostgresProgram(name: string): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).reverse() : [];
  return findProgram(
    name,
    versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
  );
}

export function findChromium(): string | undefined {
  const installed = ['chromium', 'google-chrome', 'chromium-browser'].map((name) => findProgram(name));
  return [process.env.CHROMIUM_PATH, ...installed, MAC_CHROME, chromium.executablePath()].find(
    (path) => path && existsSync(path),
  );
}

// Those of the first line draw the browser's own window, at a second of CPU for each context.
// The rest are from Playwright's list, which this one replaces.
const UNWANTED_FEATURES = [
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,InitialWebUI,PreloadTopChromeWebUI,WebUIReloadButton',
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,PaintHolding,LensOverlay',
  'MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch',
];

export const CHROMIUM_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--disable-quic',
    `--disable-features=${UNWANTED_FEATURES.join()}`,
  ],
};
