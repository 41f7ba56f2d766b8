import { ROLES } from '@telehf/domain/accounts/roles';
import { article, contentQuery } from '@telehf/domain/content/articles';
import { toInstant } from '@telehf/domain/time';
import { pageOf } from '@telehf/domain/wire';

import type { App } from '../http/app';
import type { Services } from '../services';
import { readArticles } from './articles';
import { pageOfShortList } from './short-list';

export function registerArticles(app: App, { config, clock }: Services): void {
  const articles = readArticles(config.CONTENT_DIR);

  app.get(
    '/articles',
    { config: { roles: ROLES }, schema: { querystring: contentQuery, response: { 200: pageOf(article) } } },
    ({ query }) => {
      const fetched_at = toInstant(clock.now());
      const inLanguage = articles.filter(({ language }) => language === query.language);
      return pageOfShortList(
        inLanguage.map((listed) => ({ ...listed, fetched_at })),
        query,
      );
    },
  );
}
