import { createHmac } from 'node:crypto';

import { HOUR, SECOND } from '@telehf/domain/time';
import type { IceServer } from '@telehf/domain/visits/messages';

import type { Config } from '../config';

/** Outlasts the longest visit with its waiting time, because an ICE restart signs in to the relay again. */
const CREDENTIAL_LIFETIME = 2 * HOUR;

/** The programme's STUN and TURN addresses, with credentials that coturn checks against the shared secret. */
export function iceServers({ STUN_URLS, TURN_URLS, TURN_SECRET }: Config, visitId: string, now: number): IceServer[] {
  const servers: IceServer[] = STUN_URLS.length > 0 ? [{ urls: STUN_URLS }] : [];
  if (TURN_URLS.length === 0 || !TURN_SECRET) return servers;
  // The relay logs user names, so they name the visit and not a person.
  const username = `${Math.floor((now + CREDENTIAL_LIFETIME) / SECOND)}:${visitId}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return [...servers, { urls: TURN_URLS, username, credential }];
}
