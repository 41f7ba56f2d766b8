// One bundle for both: Expo would put what two of them share into everyone's first load.
import type { ReactElement } from 'react';

import { addTexts } from '@/lib/i18n';
import { STAFF_TEXTS } from '@/locales/staff-index';
import { useAccount } from '@/store/session';

import { AdminNavigator } from './admin';
import { StaffNavigator } from './staff';

addTexts(STAFF_TEXTS);

export function StaffApp(): ReactElement {
  return useAccount().role === 'admin' ? <AdminNavigator /> : <StaffNavigator />;
}
