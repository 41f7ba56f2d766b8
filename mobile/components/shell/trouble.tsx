import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';

/** A whole screen for when no other can be shown. It needs neither the store nor a navigator. */
export function Trouble({
  title,
  hint,
  action,
  onPress,
}: {
  title: string;
  hint?: string;
  action: string;
  onPress(): unknown;
}): ReactElement {
  return (
    <View role="main" className="flex-1 items-center justify-center bg-page p-4">
      <View className="w-full max-w-[480px]">
        <EmptyState icon="alert-circle" title={title} hint={hint}>
          <Button label={action} onPress={onPress} />
        </EmptyState>
      </View>
    </View>
  );
}
