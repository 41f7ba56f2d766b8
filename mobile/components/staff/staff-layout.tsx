import type { ReactElement, ReactNode } from 'react';

import { BelowAlertBanner } from '@/components/attention/alert-banner';
import { TextSizeContext } from '@/components/ui/text';
import { VisitWatcher } from '@/components/visits/visit-watcher';
import { useLivePatients } from '@/store/patients/live';
import { useAccount } from '@/store/session';

import { IdleLock } from './idle-lock';

/** What stays around every screen of staff and administrators. */
export function StaffLayout({ children }: { children: ReactNode }): ReactElement {
  const { role } = useAccount();
  useLivePatients();
  return (
    <TextSizeContext value="compact">
      <IdleLock>
        {role !== 'admin' && <VisitWatcher />}
        {role === 'admin' ? children : <BelowAlertBanner>{children}</BelowAlertBanner>}
      </IdleLock>
    </TextSizeContext>
  );
}
