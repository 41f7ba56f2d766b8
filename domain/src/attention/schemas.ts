import * as z from 'zod';

import { instant } from '../wire';

/** All that a locked screen may know. */
export const alertCount = z.object({
  open_high: z.int(),
  last_triggered_at: instant.nullable().describe('Moves on when one of them is raised or triggered again'),
});
export type AlertCount = z.infer<typeof alertCount>;

export const onCallMail = z.object({
  status: z.enum(['working', 'not_set', 'failing']),
  unattended_minutes: z.int(),
});
export type OnCallMail = z.infer<typeof onCallMail>;
