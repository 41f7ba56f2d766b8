import { language } from '@telehf/domain/accounts/session';
import { isSecureAddress } from '@telehf/domain/content/articles';
import { contentKey } from '@telehf/domain/questionnaires/questions';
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

export function readArticles(folder: string): z.infer<typeof listedArticle>[] {
  return readContentFile(folder, 'articles.yaml', articlesFile).content.articles;
}
