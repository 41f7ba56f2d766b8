#!/usr/bin/env node
import { Command } from 'commander';

import manifest from '../../../package.json' with { type: 'json' };
import { backup, restore } from './backup';
import { createAdmin } from './create-admin';
import { demo } from './demo';
import { serve } from './serve';
import { createToken, listTokens, revokeToken } from './tokens';

const telehf = new Command('telehf')
  .description('The TeleHF server. Its settings are environment variables.')
  .version(manifest.version);

telehf.command('serve').description('serve the programme').action(serve);
telehf.command('demo').description('serve a made-up programme on loopback').action(demo);
telehf
  .command('create-admin <user-id>')
  .description('create an administrator, or reset one’s password')
  .option('--json', 'print the result as JSON')
  .action(createAdmin);
telehf
  .command('create-token <name>')
  .description('create a token that reads the feed, for the eHealth platform')
  .option('--json', 'print the result as JSON')
  .action(createToken);
telehf
  .command('list-tokens')
  .description('list the names of the feed’s tokens')
  .option('--json', 'print the result as JSON')
  .action(listTokens);
telehf.command('revoke-token <name>').description('end a token for the feed').action(revokeToken);
telehf.command('backup <file>').description('write a backup, also while the server runs').action(backup);
telehf
  .command('restore <file>')
  .description('fill an empty database from a backup')
  .option('--unchanged', 'nothing has happened since the backup, as in a move, so staff need not be confirmed')
  .action(restore);

function explain(error: unknown): string {
  // A host with several addresses fails with one error for each, and no message of its own.
  if (error instanceof AggregateError) return error.errors.map(explain).join('; ');
  return error instanceof Error ? error.message : String(error);
}

// Data files are for their owner alone.
process.umask(0o077);

try {
  await telehf.parseAsync();
} catch (error) {
  console.error(`telehf: ${explain(error)}`);
  process.exit(1);
}
