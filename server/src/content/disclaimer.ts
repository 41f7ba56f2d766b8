import { language } from '@telehf/domain/accounts/session';
import { requiredText } from '@telehf/domain/wire';
import * as z from 'zod';

import { readContentFile } from './read-file';

const disclaimerContent = z.strictObject({
  version: z.int32().min(1),
  text: z.record(language, requiredText(20_000)),
});
export type DisclaimerContent = z.infer<typeof disclaimerContent>;

export function readDisclaimer(folder: string): DisclaimerContent {
  return readContentFile(folder, 'disclaimer.yaml', disclaimerContent);
}
