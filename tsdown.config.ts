import { defineConfig } from 'tsdown';

// Everything is bundled but the root package's dependencies, which are the native modules.
export default defineConfig({
  entry: { cli: 'server/src/cli/main.ts' },
  outDir: 'dist/server',
  platform: 'node',
  target: 'node20',
  dts: false,
  deps: { onlyBundle: false, neverBundle: ['pg-native', 'bufferutil', 'utf-8-validate'] },
});
