import * as z from 'zod';

export const relaySettings = z.object({
  STUN_URLS: z.string().optional(),
  TURN_URLS: z.string().optional(),
  TURN_SECRET: z.string().optional(),
});
