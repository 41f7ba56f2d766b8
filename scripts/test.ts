// Runs every suite that this machine can. With --complete, a suite that it cannot run is a failure.
import { execSync } from 'node:child_process';

import { startPostgres } from './postgres';
import { findChromium, findProgram } from './programs';

function run(command: string, environment: Record<string, string> = {}): void {
  console.log(`\n$ ${command}`);
  execSync(command, { stdio: 'inherit', env: { ...process.env, ...environment } });
}

if (!findChromium()) run('npx playwright install chromium');
const postgres = process.env.TEST_DATABASE_URL ? undefined : await startPostgres({ isDurable: false });
const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL ?? postgres?.url ?? '';

const leftOut = [
  !TEST_DATABASE_URL && 'the server’s tests on PostgreSQL, and those with several servers (install postgresql)',
  !findProgram('turnserver') && 'the calls through a relay (install coturn)',
  !findProgram('nginx') && 'the TLS proxy (install nginx)',
].filter(Boolean);

try {
  if (process.argv.includes('--complete') && leftOut.length > 0) throw new Error(`Cannot run ${leftOut.join('; ')}`);
  run('npx concurrently --timings "npx vitest run" "npm run build && npm test -w mobile"', {
    TEST_DATABASE_URL,
  });
  run('npx playwright test', { TEST_DATABASE_URL });
  for (const suite of leftOut) console.log(`Left out: ${suite}`);
} finally {
  postgres?.stop();
}
