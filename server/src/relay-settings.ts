import * as z from 'zod';

function addressList(scheme: 'stun' | 'turn'): z.ZodType<string[], string | undefined> {
  const transport = scheme === 'turn' ? '(\\?transport=(udp|tcp))?' : '';
  const address = new RegExp(`^${scheme}s?:([\\w.-]+|\\[[\\da-f:]+\\])(:\\d{1,5})?${transport}$`, 'i');
  return z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (urls) => urls.every((url) => address.test(url)),
      `Must be addresses such as ${scheme}:relay.example.org:3478, separated by commas`,
    );
}

/** There is no default: a call contacts no host but the programme's own. */
export const relaySettings = z
  .object({ STUN_URLS: addressList('stun'), TURN_URLS: addressList('turn'), TURN_SECRET: z.string().optional() })
  .refine(({ TURN_URLS, TURN_SECRET }) => TURN_URLS.length === 0 || TURN_SECRET !== undefined, {
    path: ['TURN_SECRET'],
    error: 'Needed with TURN_URLS. It is coturn’s static-auth-secret',
  });
