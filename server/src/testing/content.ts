import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { readConfig } from '../config';

export const SHIPPED_CONTENT = readConfig({}).CONTENT_DIR;

/** A copy of the shipped content folder with these files replaced. It is removed after the test. */
export function contentFolderWith(files: Record<string, string | Buffer>): string {
  const folder = mkdtempSync(join(tmpdir(), 'telehf-content-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync(SHIPPED_CONTENT, folder, { recursive: true });
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  return folder;
}
