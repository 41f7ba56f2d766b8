import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext, useEffect } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useIsCramped } from './text-scale';
import { Touchable } from './touchable';

/** As far as five labels fit side by side on a small phone. */
const MOST_SCALE = 1.15;

/** Options for a tab. A route without them gets no tab. */
export function tab(title: string, icon: IconName, badge?: number): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badge || undefined,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={24} colour={focused ? 'success' : 'muted'} />,
  };
}

export function Badge({ count }: { count: string | number | undefined }): ReactElement | null {
  if (!count) return null;
  return (
    <View className="min-w-5 items-center rounded-full bg-danger px-1.5 py-0.5">
      <Text variant="caption" colour="surface" maxFontSizeMultiplier={MOST_SCALE}>
        {count}
      </Text>
    </View>
  );
}

/** Tells the screens that no bar takes room below them. */
export function NoTabBar(): null {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  useEffect(() => reportHeight?.(0), [reportHeight]);
  return null;
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const isCramped = useIsCramped();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  const tabs = state.routes.map((route, index) => {
    const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
    if (!tabBarIcon) return null;
    const focused = index === state.index;
    const icon = tabBarIcon({ focused, color: '', size: 24 });
    const ground = focused ? 'bg-success-soft' : '';

    function open(): void {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={focused}
        frame={isCramped ? 'grow' : 'max-w-[144px] flex-1'}
        className="h-16 items-center justify-center gap-0.5"
        onPress={open}
      >
        <View className={`flex-row items-center gap-1 rounded-full px-4 py-1 ${ground}`}>
          {icon}
          <Badge count={tabBarBadge} />
        </View>
        <Text
          variant="caption"
          className="text-center"
          colour={focused ? 'success' : 'muted'}
          maxFontSizeMultiplier={isCramped ? MOST_SCALE : 1}
        >
          {title}
        </Text>
      </Touchable>
    );
  });

  return (
    <View
      role="navigation"
      className="border-t border-line bg-surface"
      style={{ paddingBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View role="tablist" className="flex-row flex-wrap justify-center">
        {tabs}
      </View>
    </View>
  );
}
