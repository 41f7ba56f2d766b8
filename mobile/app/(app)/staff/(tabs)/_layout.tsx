import { MINUTE } from '@telehf/domain/time';
import { MAX_PAGE_SIZE } from '@telehf/domain/wire';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsDesk } from '@/components/ui/screen';
import { tab, TabBar } from '@/components/ui/tab-bar';
import { useTasksQuery } from '@/store/endpoints/alerts';
import { useVisitsInfiniteQuery } from '@/store/endpoints/visits';
import { useAccount } from '@/store/hooks';

export default function StaffTabs(): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  const isAssistant = role === 'assistant';
  const tabBarPosition = useIsDesk() ? 'left' : 'bottom';
  const { data: tasks } = useTasksQuery(undefined, { skip: !isAssistant });
  const { data: overdue } = useVisitsInfiniteQuery(
    { only: 'overdue', limit: MAX_PAGE_SIZE },
    { skip: role === 'admin', pollingInterval: MINUTE },
  );
  return (
    // Administrators only look in on the dashboard, which has a way back to their accounts.
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={(props) => role !== 'admin' && <TabBar {...props} />}
    >
      <Tabs.Screen
        name="patients"
        options={isAssistant ? tab(t('staff.tabs.patients'), 'users') : tab(t('staff.tabs.dashboard'), 'activity')}
      />
      <Tabs.Protected guard={isAssistant}>
        <Tabs.Screen name="tasks" options={tab(t('staff.tabs.tasks'), 'check-square', tasks?.items.length)} />
      </Tabs.Protected>
      <Tabs.Protected guard={role !== 'admin'}>
        <Tabs.Screen
          name="agenda"
          options={tab(
            t(isAssistant ? 'staff.tabs.agenda' : 'staff.tabs.notes'),
            isAssistant ? 'calendar' : 'file-text',
            overdue?.pages[0]?.items.length,
          )}
        />
      </Tabs.Protected>
    </Tabs>
  );
}
