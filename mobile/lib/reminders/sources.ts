import type { Source } from '@/lib/sync/sources';

export const remindersSource: Source<null> = { name: 'reminders', load: async () => null };
