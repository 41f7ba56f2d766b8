import { type Href, router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { CardHeader, PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';

/** An item on Today, which leads to its entry screen. */
export function DueCard({ href, ...header }: ComponentProps<typeof CardHeader> & { href: Href }): ReactElement {
  return (
    <PressableCard className="flex-row items-center gap-2" onPress={() => router.navigate(href)}>
      <View className="flex-1">
        <CardHeader {...header} />
      </View>
      <Icon name="chevron-right" size={24} />
    </PressableCard>
  );
}
