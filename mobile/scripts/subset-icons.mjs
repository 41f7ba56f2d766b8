// Cuts Feather's font down to the icons that assets/icons.json lists.
// Arguments add names, or with a leading minus remove them.
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const vendor = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const feather = require(`${vendor}/glyphmaps/Feather.json`);
const names = new Set(Object.keys(require('../assets/icons.json')));

for (const name of process.argv.slice(2)) {
  if (name.startsWith('-')) names.delete(name.slice(1));
  else if (name in feather) names.add(name);
  else throw new Error(`Feather has no icon called ${name}`);
}

const glyphs = Object.fromEntries([...names].sort().map((name) => [name, feather[name]]));
const font = await readFile(require.resolve(`${vendor}/Fonts/Feather.ttf`));
const subset = await subsetFont(font, String.fromCodePoint(...Object.values(glyphs)), { targetFormat: 'truetype' });
await writeFile(new URL('../assets/icons.json', import.meta.url), `${JSON.stringify(glyphs, null, 2)}\n`);
await writeFile(new URL('../assets/icons.ttf', import.meta.url), subset);
