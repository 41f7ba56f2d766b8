import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/icon';
import { useAnnouncement } from '@/components/ui/notice';
import { usePageTitle } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

/** The dark page of every step of a call. */
export function CallFrame({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle?: string;
  children: ReactNode;
}): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <View
      role="main"
      className="flex-1 bg-call-page"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <StatusBar style="light" />
      <View className="px-4 py-3">
        <Text
          variant="title"
          colour="call-ink"
          maxFontSizeMultiplier={1.3}
          className="web:text-[length:min(1.5rem,30px)] web:leading-tight"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" colour="call-muted" aria-live="polite">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function Column({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow justify-center p-4">
      <View className="w-full max-w-[480px] gap-3 self-center">{children}</View>
    </ScrollView>
  );
}

export function Message({ icon, title, hint }: { icon: IconName; title: string; hint?: string }): ReactElement {
  useAnnouncement(title);
  return (
    <View role="status" aria-live="polite" className="items-center gap-2 py-2">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-call-control">
        <Icon name={icon} size={36} colour="call-ink" />
      </View>
      <Text variant="heading" colour="call-ink" className="max-w-full text-center">
        {title}
      </Text>
      {hint ? (
        <Text colour="call-muted" className="max-w-full text-center">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function Badge({ icon, label }: { icon: IconName; label: string }): ReactElement {
  useAnnouncement(label);
  return (
    <View className="max-w-full flex-row items-center gap-2 self-start rounded-[16px] bg-call-page px-3 py-1.5">
      <Icon name={icon} size={18} colour="call-ink" />
      <Text variant="label" colour="call-ink">
        {label}
      </Text>
    </View>
  );
}
