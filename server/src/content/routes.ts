import { ARTICLE_ROUTES } from '@telehf/domain/content/routes';

import type { App } from '../http/app';
import type { HttpContext } from '../http/context';
import { implement } from '../http/implement';
import { pageOfShortList } from '../http/paging';
import { articlesIn, type ListedArticle } from './articles';

export function registerArticles(app: App, { articles, clock }: HttpContext & { articles: ListedArticle[] }): void {
  implement(app, ARTICLE_ROUTES, {
    listArticles: ({ query }) => pageOfShortList(articlesIn(articles, query.language, clock.now()), query),
  });
}
