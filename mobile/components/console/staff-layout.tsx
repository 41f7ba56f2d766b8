import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BelowAlertBanner } from '@/components/attention/alert-banner';
import { IdleLock } from '@/components/staff/idle-lock';
import { useIsDesk } from '@/components/ui/screen';
import { TextSizeContext } from '@/components/ui/text';
import { VisitWatcher } from '@/components/visits/visit-watcher';
import { useOpenCall } from '@/lib/navigation';
import { HAS_MOUSE_AND_KEYS } from '@/lib/platform/desk-input';
import { useLivePatients } from '@/store/patients/live';
import { useAccount } from '@/store/session';

import { SideNavigation } from './side-navigation';

/** What stays around every screen of staff and administrators. */
export function StaffLayout({ children }: { children: ReactNode }): ReactElement {
  const { role } = useAccount();
  const isDesk = useIsDesk();
  // A slip of the hand must not lead out of a call.
  const isInCall = useOpenCall() !== undefined;
  useLivePatients();
  return (
    <TextSizeContext value={isDesk && HAS_MOUSE_AND_KEYS ? 'dense' : 'compact'}>
      <IdleLock>
        {role !== 'admin' && <VisitWatcher />}
        <View className="flex-1 flex-row">
          {isDesk && !isInCall && <SideNavigation />}
          <View className="flex-1">
            {role === 'admin' ? children : <BelowAlertBanner>{children}</BelowAlertBanner>}
          </View>
        </View>
      </IdleLock>
    </TextSizeContext>
  );
}
