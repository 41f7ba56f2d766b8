import { defineBackgroundSync } from '@/lib/platform/background-task';

import { renewNotifications } from './notifications';
import { restoreSession } from './session';
import { sync } from './sync';

defineBackgroundSync(async () => {
  await restoreSession();
  await sync();
  await renewNotifications();
});
