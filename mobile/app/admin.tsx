import type { ReactElement } from 'react';

import { AccountsScreen } from '@/components/admin/accounts-screen';
import { AuditScreen } from '@/components/admin/audit-screen';
import { CorrectEnrolmentScreen } from '@/components/admin/correct-enrolment-screen';
import { EnrolScreen } from '@/components/admin/enrol-screen';
import { NewStaffScreen } from '@/components/admin/new-staff-screen';
import { StaffLayout } from '@/components/console/staff-layout';
import { AlertScreen } from '@/components/staff/alert-review';
import { FiguresScreen } from '@/components/staff/figures/figures-screen';
import { PatientScreen } from '@/components/staff/patient-screen';
import { PatientsScreen } from '@/components/staff/patients-screen';
import { NoTabBar } from '@/components/ui/tab-bar';
import { NoteScreen } from '@/components/visits/note-screen';

import { NO_HEADER, SignedInStack, Stack, Tabs } from './stack';

/** Administrators only look in on the dashboard and the figures, which have a way back to their accounts. */
function Dashboard(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={() => <NoTabBar />}>
      <Tabs.Screen name="Patients" component={PatientsScreen} />
      <Tabs.Screen name="Figures" component={FiguresScreen} />
    </Tabs.Navigator>
  );
}

export function AdminNavigator(): ReactElement {
  return (
    <SignedInStack Layout={StaffLayout}>
      <Stack.Screen name="Accounts" component={AccountsScreen} />
      <Stack.Screen name="Enrol" component={EnrolScreen} />
      <Stack.Screen name="CorrectEnrolment" component={CorrectEnrolmentScreen} />
      <Stack.Screen name="Audit" component={AuditScreen} />
      <Stack.Screen name="NewStaff" component={NewStaffScreen} />
      <Stack.Screen name="StaffTabs" component={Dashboard} />
      <Stack.Screen name="Patient" component={PatientScreen} />
      <Stack.Screen name="Alert" component={AlertScreen} />
      <Stack.Screen name="Note" component={NoteScreen} />
    </SignedInStack>
  );
}
