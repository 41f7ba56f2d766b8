import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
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

function Badge({ count }: { count: string | number | undefined }): ReactElement | null {
  if (!count) return null;
  return (
    <View className="min-w-5 items-center rounded-full bg-danger px-1.5 py-0.5">
      <Text variant="caption" colour="surface" maxFontSizeMultiplier={MOST_SCALE}>
        {count}
      </Text>
    </View>
  );
}

/** Along the bottom, or down the side where `tabBarPosition` is `left`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const isSide = Object.values(descriptors).some(({ options }) => options.tabBarPosition === 'left');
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

    const shared = { role: 'tab', 'aria-selected': focused, onPress: open } as const;
    return isSide ? (
      <Touchable key={route.key} {...shared} frame={ground} className="flex-row items-center gap-3 px-3">
        {icon}
        <Text variant="strong" colour={focused ? 'success' : 'muted'} className="grow">
          {title}
        </Text>
        <Badge count={tabBarBadge} />
      </Touchable>
    ) : (
      <Touchable
        key={route.key}
        {...shared}
        frame={isCramped ? 'grow' : 'max-w-[144px] flex-1'}
        className="h-16 items-center justify-center gap-0.5"
      >
        <View className={`flex-row items-center gap-1 rounded-full px-4 py-1 ${ground}`}>
          {icon}
          <Badge count={tabBarBadge} />
        </View>
        <Text
          variant="caption"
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
      className={`border-line bg-surface ${isSide ? 'w-[220px] gap-4 border-r p-3' : 'border-t'}`}
      style={isSide ? { marginTop: insets.top, marginLeft: insets.left } : { paddingBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => reportHeight?.(isSide ? 0 : nativeEvent.layout.height)}
    >
      {isSide && (
        <View className="h-10 flex-row items-center gap-3 px-3">
          <Icon name="activity" size={24} colour="primary" />
          <Text variant="strong">TeleHF</Text>
        </View>
      )}
      <View role="tablist" className={isSide ? 'gap-1' : 'flex-row justify-center'}>
        {tabs}
      </View>
    </View>
  );
}
