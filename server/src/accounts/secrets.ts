import { hash as digest, randomBytes, randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

// No 0/o, 1/l/i, 2/z, 5/s, 6/b, 9/g/q or u/v, which are confused on paper and over the phone.
const CLEAR_CHARACTERS = 'acdefhjkmnprtwxy3478';

export function newOneTimePassword(): string {
  const character = (): string => CLEAR_CHARACTERS.charAt(randomInt(CLEAR_CHARACTERS.length));
  const group = (): string => Array.from({ length: 4 }, character).join('');
  return Array.from({ length: 4 }, group).join('-');
}

/** A one-time password as it was issued, whatever case, spaces or dashes it was typed with. */
export function asIssued(typed: string): string {
  const characters = typed.toLowerCase().replace(/[\s\p{Pd}]/gu, '');
  return characters.replace(/.{4}(?=.)/g, '$&-');
}

/** Argon2id. Keyboards compose ü in two ways, so the text is normalised first. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function matchesPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function sha256(value: string): string {
  return digest('sha256', value, 'base64url');
}
