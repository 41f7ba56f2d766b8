import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './button';
import { EmptyState } from './states';

/** A whole screen for when no other can be shown. It needs neither the store nor a navigator. */
export function Trouble({
  title,
  hint,
  action,
  onPress,
  children,
}: {
  title: string;
  hint?: string;
  action: string;
  onPress(): unknown;
  /** Another way out. */
  children?: ReactNode;
}): ReactElement {
  return (
    <ScrollView role="main" className="bg-page" contentContainerClassName="grow items-center justify-center px-4 py-12">
      <View className="w-full max-w-[480px]">
        <EmptyState icon="alert-circle" title={title} hint={hint}>
          <Button label={action} onPress={onPress} />
          {children}
        </EmptyState>
      </View>
    </ScrollView>
  );
}
