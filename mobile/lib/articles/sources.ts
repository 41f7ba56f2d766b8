import type { Source } from '@/lib/sync/sources';

export const articlesSource: Source<null> = { name: 'articles', load: async () => null };
