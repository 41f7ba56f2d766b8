import type { Language } from '@telehf/domain/accounts/session';
import { date } from '@telehf/domain/wire';
import * as z from 'zod';

import manifest from '../../../package.json' with { type: 'json' };
import { sha256 } from '../accounts/secrets';
import { progress } from '../changes/progress';
import { decodeCursor, encodeCursor } from '../http/paging';
import { readQuestionnaires } from '../questionnaires/content';
import type { Services } from '../services';
import { KINDS } from './kinds';

const EDITION_LENGTH = 12;

const token = z.object({
  edition: z.string(),
  /** The programme days on which everything, and the daily kinds, were last sent. */
  loaded: date,
  day: date,
  seen: progress,
});
type Token = z.infer<typeof token>;

export function writeToken({ edition, loaded, day, seen }: Token): string {
  return encodeCursor({ edition, loaded, day, seen });
}

export function readToken(given: string | undefined): Token | undefined {
  return given ? decodeCursor(given, token) : undefined;
}

/** Names all that shapes the records without being a write. A token of another edition has everything sent again. */
export function editionNamer(services: Services): (patientId: string, language: Language) => string {
  const { changeLogId, config, disclaimer, articles } = services;
  const settings = Object.entries(config).filter(([name]) => /^(PROGRAMME|REGION)_/.test(name));
  const content = [disclaimer.version, articles, readQuestionnaires(config.CONTENT_DIR).content];
  const fixed = sha256(JSON.stringify([changeLogId, manifest.version, Object.keys(KINDS), settings, content]));
  return (patientId, language) => sha256(fixed + patientId + language).slice(0, EDITION_LENGTH);
}
