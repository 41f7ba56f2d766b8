import * as z from 'zod';

import { language } from '../accounts/session';
import { instant, pageQuery } from '../wire';

export const contentQuery = pageQuery.extend({ language: language.default('en') });
export type ContentQuery = z.infer<typeof contentQuery>;

export const article = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  url: z.string(),
  fetched_at: instant,
});
export type Article = z.infer<typeof article>;

export function isSecureAddress(url: string): boolean {
  return /^https:\/\/[^\s/@]+(\/\S*)?$/i.test(url);
}
