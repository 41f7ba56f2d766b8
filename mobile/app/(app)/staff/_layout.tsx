import type { ServerMessage } from '@telehf/domain/socket';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { toast } from '@/components/ui/toast';
import { i18n } from '@/lib/i18n';
import { useServerMessages } from '@/lib/realtime/use-server-messages';
import { useAccount } from '@/store/hooks';
import { useLivePatients } from '@/store/live-patients';

export const unstable_settings = { anchor: '(tabs)' };

function announceTask({ type }: ServerMessage): void {
  if (type === 'task.new') toast(i18n.t('staff.tasks.arrived'));
}

export default function StaffLayout(): ReactElement {
  const { role } = useAccount();
  useLivePatients();
  useServerMessages(announceTask);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={role === 'specialist'}>
        <Stack.Screen name="thresholds/[id]" />
      </Stack.Protected>
    </Stack>
  );
}
