import type { Source } from '@/lib/sync/sources';

export const questionnairesSource: Source<null> = { name: 'questionnaires', load: async () => null };
