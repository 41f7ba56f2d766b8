const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Adds a file below the Android project's `app/src/main`. */
exports.withAndroidFile = function withAndroidFile(config, path, content) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src/main', path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, content);
      return mod;
    },
  ]);
};
