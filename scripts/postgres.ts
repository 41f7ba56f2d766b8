import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { freePort } from './free-port';
import { findPostgresProgram } from './programs';

export interface ScratchPostgres {
  url: string;
  /** Without a clean shutdown, as after a crash. */
  restart(): Promise<unknown>;
  stop(): void;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (kind: string): number => Number(execFileSync('id', [kind, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway server on loopback, or undefined if PostgreSQL is not installed. */
export async function startPostgres({ isDurable }: { isDurable: boolean }): Promise<ScratchPostgres | undefined> {
  const pgCtl = findPostgresProgram('pg_ctl');
  if (!pgCtl) return undefined;
  const folder = mkdtempSync(join(tmpdir(), 'telehf-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const common = ['-D', 'data', '-l', 'log', '-w'];
  const control = (...words: string[]): void =>
    void execFileSync(pgCtl, [...common, ...words], { ...user, cwd: folder, stdio: 'ignore' });

  const port = await freePort();
  control('initdb', '-o', '--auth=trust --username=postgres --encoding=UTF8 --no-locale --no-sync');
  control('start', '-o', `-h 127.0.0.1 -p ${port} -k '' -N 300 ${isDurable ? '' : '-F'}`);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: () => promisify(execFile)(pgCtl, [...common, 'restart', '-m', 'immediate'], { ...user, cwd: folder }),
    stop() {
      control('stop', '-m', 'immediate');
      rmSync(folder, { recursive: true });
    },
  };
}
