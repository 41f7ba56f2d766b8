// npm runs this after an install in a checkout, and also before it packs the package, which is how it installs
// from a git address. Only a package needs the build.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

// Set during the install with which npm readies a git checkout for packing.
const isBeforeGitPack = Boolean(process.env._PACOTE_NO_PREPARE_);
const isPackedByHand = ['pack', 'publish'].includes(process.env.npm_command);
const isPackedForAnotherProject = realpathSync(process.env.npm_config_local_prefix ?? '.') !== process.cwd();

if (!isBeforeGitPack && (isPackedForAnotherProject || isPackedByHand)) {
  // Where the outer npm installs to is not where the build's own packages belong.
  const outerTarget = /^npm_config_(global|location|prefix|local_prefix|omit)$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !outerTarget.test(name)));
  // On standard error, because `npm pack` prints its result on standard output.
  execSync('node scripts/install.mjs && npm run build', { env, stdio: ['ignore', process.stderr, process.stderr] });
}
