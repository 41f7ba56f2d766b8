import { MINUTE } from '@telehf/domain/time';
import { MAX_PAGE_SIZE } from '@telehf/domain/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssistantCallScreen } from '@/components/call/assistant-call-screen';
import { CoverScreen } from '@/components/cover/cover-screen';
import { AlertScreen } from '@/components/staff/alert-review';
import { EnterVitalsScreen } from '@/components/staff/enter-vitals-screen';
import { PatientScreen } from '@/components/staff/patient-screen';
import { PatientsScreen } from '@/components/staff/patients-screen';
import { StaffLayout } from '@/components/staff/staff-layout';
import { WorkListScreen } from '@/components/staff/tasks/work-list-screen';
import { ThresholdsScreen } from '@/components/staff/thresholds-screen';
import { useIsDesk } from '@/components/ui/screen';
import { tab, TabBar } from '@/components/ui/tab-bar';
import { AgendaScreen } from '@/components/visits/agenda-screen';
import { NoteScreen } from '@/components/visits/note-screen';
import { ScheduleScreen } from '@/components/visits/schedule-screen';
import { useAccount } from '@/store/session';
import { useTasksQuery } from '@/store/tasks/endpoints';
import { useVisitsInfiniteQuery } from '@/store/visits/endpoints';

import { NO_HEADER, SignedInStack, Stack, Tabs } from './stack';

function StaffTabs(): ReactElement {
  const { t } = useTranslation();
  const isAssistant = useAccount().role === 'assistant';
  const tabBarPosition = useIsDesk() ? 'left' : 'bottom';
  const tasks = useTasksQuery({}, { skip: !isAssistant }).data?.items.length;
  const visits = useVisitsInfiniteQuery(
    { query: { only: 'overdue', limit: MAX_PAGE_SIZE } },
    { pollingInterval: MINUTE },
  );
  const overdue = visits.data?.pages[0]?.items.length;
  return (
    <Tabs.Navigator screenOptions={{ ...NO_HEADER, tabBarPosition }} tabBar={(props) => <TabBar {...props} />}>
      {isAssistant ? (
        <>
          <Tabs.Screen name="Patients" component={PatientsScreen} options={tab(t('staff.tabs.patients'), 'users')} />
          <Tabs.Screen
            name="Tasks"
            component={WorkListScreen}
            options={tab(t('staff.tabs.tasks'), 'check-square', tasks)}
          />
          <Tabs.Screen
            name="Agenda"
            component={AgendaScreen}
            options={tab(t('staff.tabs.agenda'), 'calendar', overdue)}
          />
        </>
      ) : (
        <>
          <Tabs.Screen
            name="Patients"
            component={PatientsScreen}
            options={tab(t('staff.tabs.dashboard'), 'activity')}
          />
          <Tabs.Screen name="Tasks" component={WorkListScreen} options={tab(t('staff.tabs.tasks'), 'check-square')} />
          <Tabs.Screen
            name="Agenda"
            component={AgendaScreen}
            options={tab(t('staff.tabs.notes'), 'file-text', overdue)}
          />
          <Tabs.Screen name="Cover" component={CoverScreen} options={tab(t('cover.title'), 'repeat')} />
        </>
      )}
    </Tabs.Navigator>
  );
}

/** For assistants and specialists. */
export function StaffNavigator(): ReactElement {
  const { role } = useAccount();
  return (
    <SignedInStack Layout={StaffLayout}>
      <Stack.Screen name="StaffTabs" component={StaffTabs} />
      <Stack.Screen name="Patient" component={PatientScreen} />
      <Stack.Screen name="Alert" component={AlertScreen} />
      <Stack.Screen name="EnterVitals" component={EnterVitalsScreen} />
      <Stack.Screen name="Schedule" component={ScheduleScreen} />
      <Stack.Screen name="Note" component={NoteScreen} />
      {role === 'specialist' && <Stack.Screen name="Thresholds" component={ThresholdsScreen} />}
      <Stack.Screen name="Call" component={AssistantCallScreen} options={{ gestureEnabled: false }} />
    </SignedInStack>
  );
}
