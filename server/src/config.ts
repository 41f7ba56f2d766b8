import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

import { firstError } from '@telehf/domain/wire';
import * as z from 'zod';

import { mailSettings } from './mail-settings';
import { relaySettings } from './relay-settings';

// Two levels up is the package root from both server/src and dist/server.
const packageRoot = fileURLToPath(new URL('../..', import.meta.url));

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isAddressList(list: string): boolean {
  return list.split(',').every((part) => addressOrRange.safeParse(part.trim()).success);
}

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'Must be an address such as https://telehf.example.org' })
    .optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Must be a postgres:// address' }).optional(),
  CONTENT_DIR: z.string().default(resolve(packageRoot, 'content')),
  APP_DIR: z.string().default(resolve(packageRoot, 'dist/app')),
  PROGRAMME_TIME_ZONE: z.string().refine(isTimeZone, 'Not an IANA time zone').default('Europe/Berlin'),
  PROGRAMME_NAME: z.string().default('TeleHF'),
  PROGRAMME_PHONE: z.string().optional(),
  REGION_A_NAME: z.string().default('Region A'),
  REGION_B_NAME: z.string().default('Region B'),
  TRUSTED_PROXY: z.string().refine(isAddressList, 'Must be IP addresses or ranges, separated by commas').optional(),
  RATE_LIMIT: z.coerce.number().int().min(1).default(6000),
  DEV_APP_ORIGIN: z.url().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof settings> & z.infer<typeof relaySettings> & z.infer<typeof mailSettings>;

export function readConfig(environment: Record<string, string | undefined>): Config {
  // An empty variable means "not set", as it does in most service managers' files.
  const given = Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const parsed = settings.and(relaySettings).and(mailSettings).safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new Error(`Invalid setting ${firstError(parsed.error).message}`);
  return parsed.data;
}
