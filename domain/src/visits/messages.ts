import * as z from 'zod';

import { id, problem } from '../wire';
import type { Party, VisitStatus } from './states';

/** In characters of JSON. An offer with sound and video has about 7,000. */
export const MAX_SIGNAL_LENGTH = 64 * 1024;

function fitsInSignal(data: unknown): boolean {
  try {
    return JSON.stringify(data ?? null).length <= MAX_SIGNAL_LENGTH;
  } catch {
    // Nested too deeply to be written out again.
    return false;
  }
}

export const leaveMessage = z.object({ visit_id: id });

export const joinMessage = leaveMessage.extend({
  /** Names this join across reconnects, so that the other side can keep its peer connection. */
  join_id: id.optional(),
  /** An automatic rejoin, which gives way if another device has taken over meanwhile. */
  resume: z.boolean().optional(),
});
export type JoinMessage = z.infer<typeof joinMessage>;

/** Whether sound really flows between the two devices, as the sender's side sees it. */
export const mediaMessage = leaveMessage.extend({ connected: z.boolean() });
export type MediaMessage = z.infer<typeof mediaMessage>;

export const signalMessage = leaveMessage.extend({
  data: z
    .unknown()
    .refine((data) => data !== undefined, problem('invalid', 'Required'))
    .refine(fitsInSignal, problem('too_large', `Must be at most ${MAX_SIGNAL_LENGTH} characters of JSON`)),
});

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface VisitState {
  type: 'visit.state';
  visit_id: string;
  status: VisitStatus;
  /** Grows with every change, since states from different servers can overtake each other. */
  revision: number;
  /** The `join_id` of each party who is in the call. */
  join_ids: Partial<Record<Party, string>>;
  /** Whose join, or return after a dropped socket, this state reports. */
  arrived?: Party;
  /** Only in the reply to a join. */
  ice_servers?: IceServer[];
}

export type VisitMessage =
  | VisitState
  | { type: 'signal'; visit_id: string; data: unknown }
  /** To the draft's author, whose other devices may show an older one. */
  | { type: 'visit.draft'; visit_id: string; revision: number };
