import * as z from 'zod';

import { wording } from './fields';
import { readContentFile } from './read-file';

const disclaimerContent = z.strictObject({
  version: z.int32().min(1),
  text: wording(20_000),
});
export type DisclaimerContent = z.infer<typeof disclaimerContent>;

export function readDisclaimer(folder: string): DisclaimerContent {
  return readContentFile(folder, 'disclaimer.yaml', disclaimerContent).content;
}
