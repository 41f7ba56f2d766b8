import * as z from 'zod';

import { DAY, MINUTE } from '../time';
import { id, instant, problem, requiredText } from '../wire';
import { ROLES } from './roles';

export const SESSION_LIFETIME = 30 * DAY;
export const STAFF_IDLE_LIMIT = 15 * MINUTE;
export const ONE_TIME_PASSWORD_DAYS = 14;
export const PASSWORD_LENGTH = { min: 10, max: 128 };

export const LANGUAGES = ['en', 'de'] as const;
export const language = z.enum(LANGUAGES);
export type Language = z.infer<typeof language>;

const typedPassword = z.string().min(1).max(1024);

export const loginBody = z.object({ user_id: requiredText(200), password: typedPassword });

export function isSameUserId(a: string, b: string): boolean {
  return a.trim().toLowerCase() === b.trim().toLowerCase();
}

export const passwordBody = z.object({
  current_password: typedPassword,
  new_password: z
    .string()
    .refine(
      (password) => [...password].length >= PASSWORD_LENGTH.min && [...password].length <= PASSWORD_LENGTH.max,
      problem('password_length', `Must have ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters`),
    )
    .refine((password) => /[^\s\p{C}]/u.test(password), problem('password_blank', 'Must not be blank')),
});

export const disclaimer = z.object({ version: z.int(), text: z.string() });

export const programme = z.object({
  name: z.string(),
  phone: z.string().nullable(),
  time_zone: z.string(),
  regions: z.object({ region_a: z.string(), region_b: z.string() }),
});

export const account = z.object({
  id,
  user_id: z.string(),
  display_name: z.string(),
  role: z.enum(ROLES),
  /** Null until the user has chosen one. */
  locale: z.string().nullable(),
  patient_id: id.nullable(),
  must_change_password: z.boolean(),
  must_accept_disclaimer: z.boolean(),
  session_expires_at: instant,
  programme,
});
export type Account = z.infer<typeof account>;

export const loginReply = z.object({
  token: z.string(),
  role: z.enum(ROLES),
  must_change_password: z.boolean(),
  account,
});
