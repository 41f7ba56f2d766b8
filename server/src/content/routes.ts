import { ARTICLE_ROUTES } from '@telehf/domain/content/routes';
import { toInstant } from '@telehf/domain/time';

import type { App } from '../http/app';
import type { HttpContext } from '../http/context';
import { implement } from '../http/implement';
import { pageOfShortList } from '../http/paging';
import { readArticles } from './articles';

export function registerArticles(app: App, { config, clock }: HttpContext): void {
  const articles = readArticles(config.CONTENT_DIR);

  implement(app, ARTICLE_ROUTES, {
    listArticles({ query }) {
      const fetched_at = toInstant(clock.now());
      const inLanguage = articles.filter(({ language }) => language === query.language);
      return pageOfShortList(
        inLanguage.map((listed) => ({ ...listed, fetched_at })),
        query,
      );
    },
  });
}
