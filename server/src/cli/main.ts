#!/usr/bin/env node
import { Command } from 'commander';

import { createAdmin } from './create-admin';
import { demo } from './demo';
import { serve } from './serve';

const telehf = new Command('telehf').description('The TeleHF server. Its settings are environment variables.');

telehf.command('serve').description('serve the programme').action(serve);
telehf.command('demo').description('serve a made-up programme on loopback').action(demo);
telehf
  .command('create-admin <user-id>')
  .description('create an administrator, or reset one’s password')
  .option('--json', 'print the result as JSON')
  .action(createAdmin);

// Data files are for their owner alone.
process.umask(0o077);

try {
  await telehf.parseAsync();
} catch (error) {
  console.error(`telehf: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
