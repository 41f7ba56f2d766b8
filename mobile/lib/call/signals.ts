import * as z from 'zod';

import { FULL_PICTURE, SOUND_ONLY } from './grades';

/** Which peer connection, and which of its offers, a signal belongs to. Other clients may leave these out. */
const origin = { link: z.string().optional(), round: z.number().optional() };

const sideState = z.object({
  /** False while muted. */
  microphone: z.boolean(),
  camera: z.boolean(),
  isMicrophoneLost: z.boolean(),
  /** These three are about what the side receives. */
  hearsNothing: z.boolean(),
  isWeak: z.boolean(),
  grade: z.int().min(SOUND_ONLY).max(FULL_PICTURE),
});
export type SideState = z.infer<typeof sideState>;

/** What the two apps tell each other in a `signal`'s `data`. */
export const callSignal = z.discriminatedUnion('type', [
  z.object({ type: z.literal('offer'), sdp: z.string(), ...origin }),
  z.object({ type: z.literal('answer'), sdp: z.string(), ...origin }),
  z.object({
    type: z.literal('candidate'),
    candidate: z.object({ candidate: z.string(), sdpMid: z.string().nullish(), sdpMLineIndex: z.int().nullish() }),
    ...origin,
  }),
  z.object({ type: z.literal('restart') }),
  z.object({ type: z.literal('side'), state: sideState }),
]);
export type CallSignal = z.infer<typeof callSignal>;
export type LinkSignal = Extract<CallSignal, { type: 'offer' | 'answer' | 'candidate' }>;
