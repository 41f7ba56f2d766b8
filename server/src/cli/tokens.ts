import { requiredText } from '@telehf/domain/wire';
import * as z from 'zod';

import { systemClock } from '../clock';
import { createFeedToken, listFeedTokens, revokeFeedToken } from '../handover/tokens';
import { parseInput } from '../http/errors';
import { withStore } from './with-store';

function parseName(name: string): string {
  return parseInput(z.object({ name: requiredText(100) }), { name }).name;
}

export async function createToken(typedName: string, options: { json?: boolean }): Promise<void> {
  const name = parseName(typedName);
  const { token, database } = await withStore(async (store, database) => ({
    token: await createFeedToken(store, name, systemClock.now()),
    database,
  }));
  const advice = 'It is shown only now, reads GET /feed and nothing else, and replaces any earlier token of this name.';
  console.log(
    options.json ? JSON.stringify({ token }) : `Database:  ${database}\nToken for ${name}:  ${token}\n${advice}`,
  );
}

export async function listTokens(options: { json?: boolean }): Promise<void> {
  const tokens = await withStore(({ db }) => listFeedTokens(db));
  const lines = tokens.map(({ name, created_at }) => `${created_at}  ${name}`);
  console.log(options.json ? JSON.stringify(tokens) : lines.join('\n') || 'There is no token.');
}

export async function revokeToken(typedName: string): Promise<void> {
  const name = parseName(typedName);
  await withStore((store) => revokeFeedToken(store, name));
  console.log(`The token for ${name} no longer works.`);
}
