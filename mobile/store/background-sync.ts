import { defineBackgroundSync } from '@/lib/platform/background-task';

import { restoreSession } from './session';
import { sync } from './sync';

defineBackgroundSync(async () => {
  await restoreSession();
  await sync();
});
