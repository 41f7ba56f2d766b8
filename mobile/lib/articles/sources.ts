import type { Article } from '@telehf/domain/content/articles';

import { getAllPages, type Source } from '@/lib/sync/sources';

export const articlesSource: Source<Article[]> = {
  name: 'articles',
  load: (context) => getAllPages(context, '/articles', { language: context.language }),
};
