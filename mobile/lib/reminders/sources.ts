import type { Reminder } from '@telehf/domain/reminders/schemas';

import { getAllPages, type Source } from '@/lib/sync/sources';

export const remindersSource: Source<Reminder[]> = {
  name: 'reminders',
  table: 'reminders',
  load: (context) => getAllPages(context, '/reminders'),
};
