import { isStaff } from '@telehf/domain/accounts/roles';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { NotificationPlanner } from '@/components/reminders/notification-planner';
import { IdleLock } from '@/components/staff/idle-lock';
import { TextSizeContext } from '@/components/ui/text';
import { VisitWatcher } from '@/components/visits/visit-watcher';
import { useAccount } from '@/store/hooks';

export default function SignedInLayout(): ReactElement {
  const { id, role } = useAccount();
  const holdsVisits = role === 'patient' || role === 'assistant';

  const screens = (
    <>
      {holdsVisits && <VisitWatcher />}
      {/* Keyed, so that nothing of one account's screens is left for the next. */}
      <Stack key={id} screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={role === 'patient'}>
          <Stack.Screen name="(patient)" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'admin'}>
          <Stack.Screen name="admin" />
        </Stack.Protected>
        <Stack.Protected guard={isStaff(role)}>
          <Stack.Screen name="staff" />
        </Stack.Protected>
        <Stack.Protected guard={holdsVisits}>
          <Stack.Screen name="call/[id]" options={{ gestureEnabled: false }} />
        </Stack.Protected>
        <Stack.Screen name="settings" />
      </Stack>
    </>
  );

  return isStaff(role) ? (
    <TextSizeContext value="compact">
      <IdleLock>{screens}</IdleLock>
    </TextSizeContext>
  ) : (
    <>
      <NotificationPlanner />
      {screens}
    </>
  );
}
