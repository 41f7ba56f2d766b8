import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { firstError } from '@telehf/domain/wire';
import { parse } from 'yaml';
import type * as z from 'zod';

export function readContentFile<Content>(folder: string, name: string, schema: z.ZodType<Content>): Content {
  const file = join(folder, name);
  const parsed = schema.safeParse(parse(readFileSync(file, 'utf8')));
  if (!parsed.success) throw new Error(`${file}: ${firstError(parsed.error).message}`);
  return parsed.data;
}
