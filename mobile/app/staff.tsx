import type { ReactElement } from 'react';

import { AssistantCallScreen } from '@/components/call/assistant-call-screen';
import { useSections } from '@/components/console/sections';
import { StaffLayout } from '@/components/console/staff-layout';
import { CoverScreen } from '@/components/cover/cover-screen';
import { AlertScreen } from '@/components/staff/alert-review';
import { EnterVitalsScreen } from '@/components/staff/enter-vitals-screen';
import { FiguresScreen } from '@/components/staff/figures/figures-screen';
import { PatientScreen } from '@/components/staff/patient-screen';
import { PatientsScreen } from '@/components/staff/patients-screen';
import { WorkListScreen } from '@/components/staff/tasks/work-list-screen';
import { ThresholdsScreen } from '@/components/staff/thresholds-screen';
import { useIsDesk } from '@/components/ui/screen';
import { NoTabBar, tab, TabBar } from '@/components/ui/tab-bar';
import { AgendaScreen } from '@/components/visits/agenda-screen';
import { NoteScreen } from '@/components/visits/note-screen';
import { ScheduleScreen } from '@/components/visits/schedule-screen';
import { useAccount } from '@/store/session';

import { NO_HEADER, SignedInStack, Stack, Tabs } from './stack';

const TAB_SCREENS = {
  Patients: PatientsScreen,
  Tasks: WorkListScreen,
  Agenda: AgendaScreen,
  Cover: CoverScreen,
  Figures: FiguresScreen,
};

function StaffTabs(): ReactElement {
  const isDesk = useIsDesk();
  const sections = useSections();
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={(props) => (isDesk ? <NoTabBar /> : <TabBar {...props} />)}>
      {sections.map(
        ({ name, title, icon, count }) =>
          name !== 'Accounts' &&
          name !== 'Audit' && (
            <Tabs.Screen key={name} name={name} component={TAB_SCREENS[name]} options={tab(title, icon, count)} />
          ),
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
