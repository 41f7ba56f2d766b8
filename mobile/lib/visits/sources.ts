import type { Source } from '@/lib/sync/sources';

export const visitsSource: Source<null> = { name: 'visits', load: async () => null };
