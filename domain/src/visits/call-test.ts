import * as z from 'zod';

import { instant } from '../wire';

/** What a patient's test of sound and picture found. */
export const callTestBody = z.object({
  microphone: z.boolean(),
  speaker: z.boolean(),
  camera: z.boolean(),
  /** `none` in a programme that runs no relay. */
  relay: z.enum(['reached', 'unreached', 'none']),
});
export type CallTestBody = z.infer<typeof callTestBody>;
export type CallTestPart = keyof CallTestBody;

export const callTest = callTestBody.extend({ tested_at: instant });
export type CallTest = z.infer<typeof callTest>;

export const relayAccess = z.object({
  ice_servers: z.array(
    z.object({ urls: z.array(z.string()), username: z.string().optional(), credential: z.string().optional() }),
  ),
});

export function failedParts(test: CallTestBody): CallTestPart[] {
  return callTestBody.keyof().options.filter((part) => test[part] === false || test[part] === 'unreached');
}

/** A visit can be held without a camera. */
export function hasPassed(test: CallTestBody): boolean {
  return failedParts(test).every((part) => part === 'camera');
}
