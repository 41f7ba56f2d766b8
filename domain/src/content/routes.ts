import { ROLES } from '../accounts/roles';
import { routes } from '../route';
import { pageOf } from '../wire';
import { article, contentQuery } from './articles';

export const ARTICLE_ROUTES = routes({
  listArticles: {
    method: 'GET',
    path: '/articles',
    roles: ROLES,
    about: 'programme',
    query: contentQuery,
    reply: pageOf(article),
  },
});
