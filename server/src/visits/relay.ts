import { createHmac } from 'node:crypto';

import { HOUR, MINUTE, SECOND } from '@telehf/domain/time';
import type { IceServer } from '@telehf/domain/visits/messages';

import type { Config } from '../config';

/** Outlasts the longest visit with its waiting time, because an ICE restart signs in to the relay again. */
const CREDENTIAL_LIFETIME = 2 * HOUR;
const TEST_LIFETIME = 5 * MINUTE;

/** The programme's STUN and TURN addresses, with credentials that coturn checks against the shared secret. */
export function iceServers(
  { STUN_URLS, TURN_URLS, TURN_SECRET }: Config,
  visitId: string,
  now: number,
  lifetime = CREDENTIAL_LIFETIME,
): IceServer[] {
  const servers: IceServer[] = STUN_URLS.length > 0 ? [{ urls: STUN_URLS }] : [];
  if (TURN_URLS.length === 0 || !TURN_SECRET) return servers;
  // The relay logs user names, so they name the visit and not a person.
  const username = `${Math.floor((now + lifetime) / SECOND)}:${visitId}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return [...servers, { urls: TURN_URLS, username, credential }];
}

export function iceServersForTest(config: Config, now: number): IceServer[] {
  return iceServers(config, 'test', now, TEST_LIFETIME);
}
