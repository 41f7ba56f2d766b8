import { i18n } from '@/lib/i18n';
import { defineBackgroundSync } from '@/lib/platform/background-task';

import { store } from '.';
import { renewNotifications } from './notifications';
import { selectLanguage } from './selectors';
import { restoreSession } from './session';
import { sync } from './sync';

defineBackgroundSync(async () => {
  // A running app knows its session better than the keychain does, which may have refused a write.
  if (store.getState().session.storage !== 'read') await restoreSession();
  await i18n.changeLanguage(selectLanguage(store.getState()));
  await sync();
  await renewNotifications();
});
