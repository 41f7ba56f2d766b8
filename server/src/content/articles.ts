import { type Language, language } from '@telehf/domain/accounts/session';
import { type Article, isSecureAddress } from '@telehf/domain/content/articles';
import { contentKey } from '@telehf/domain/questionnaires/questions';
import { toInstant } from '@telehf/domain/time';
import { requiredText } from '@telehf/domain/wire';
import * as z from 'zod';

import { uniqueBy } from './fields';
import { readContentFile } from './read-file';

const listedArticle = z.strictObject({
  id: contentKey,
  language,
  title: requiredText(200),
  summary: requiredText(1000),
  url: requiredText(2000).refine(
    (url) => isSecureAddress(url) && URL.canParse(url),
    'Must be a whole address that starts with https://',
  ),
});

const articlesFile = z.strictObject({ articles: z.array(listedArticle).max(200).superRefine(uniqueBy('id')) });

export type ListedArticle = z.infer<typeof listedArticle>;

export function readArticles(folder: string): ListedArticle[] {
  return readContentFile(folder, 'articles.yaml', articlesFile).content.articles;
}

export function articlesIn(articles: readonly ListedArticle[], wanted: Language, now: number): Article[] {
  return articles
    .filter((listed) => listed.language === wanted)
    .map((listed) => ({ ...listed, fetched_at: toInstant(now) }));
}
