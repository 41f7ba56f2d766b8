import type { ServerMessage } from '@telehf/domain/socket';
import type { ReactElement, ReactNode } from 'react';

import { TextSizeContext } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { VisitWatcher } from '@/components/visits/visit-watcher';
import { i18n } from '@/lib/i18n';
import { useServerMessages } from '@/lib/realtime/use-server-messages';
import { useLivePatients } from '@/store/patients/live';
import { useAccount } from '@/store/session';

import { IdleLock } from './idle-lock';

function announceTask({ type }: ServerMessage): void {
  if (type === 'task.new') toast(i18n.t('staff.tasks.arrived'));
}

/** What stays around every screen of staff and administrators. */
export function StaffLayout({ children }: { children: ReactNode }): ReactElement {
  const { role } = useAccount();
  useLivePatients();
  useServerMessages(announceTask);
  return (
    <TextSizeContext value="compact">
      <IdleLock>
        {role !== 'admin' && <VisitWatcher />}
        {children}
      </IdleLock>
    </TextSizeContext>
  );
}
