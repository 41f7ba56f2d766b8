import { test as plainTest } from 'vitest';

import { type Programme, startProgramme } from './programme';

/** Vitest's `test`, with a fresh programme for each test that asks for one. */
export const test = plainTest.extend<{ programme: Programme }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  programme: async ({}, provide) => {
    const programme = await startProgramme();
    await provide(programme);
    await programme.close();
  },
});
