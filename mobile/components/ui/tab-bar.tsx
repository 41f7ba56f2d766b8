import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useIsCramped, useWidthForText } from './text-scale';
import { Touchable } from './touchable';

/** As far as five labels fit side by side on a small phone. */
const MOST_SCALE = 1.15;
/** On a narrower desk, labels beside their icons would squeeze the list and the detail. */
const SIDEBAR_FROM = 1200;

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
  const hasRoom = useWidthForText() >= SIDEBAR_FROM;
  const isSidebar = isSide && hasRoom;
  const sideFrame = isSidebar ? 'w-[220px] p-3' : 'w-[104px] px-2 py-3';
  const isCramped = useIsCramped();
  const bottomFrame = isCramped ? 'grow' : 'max-w-[144px] flex-1';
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
    return isSidebar ? (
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
        frame={isSide ? '' : bottomFrame}
        className={`items-center justify-center gap-0.5 ${isSide ? 'py-2' : 'h-16'}`}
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
      className={`border-line bg-surface ${isSide ? `gap-4 border-r ${sideFrame}` : 'border-t'}`}
      style={isSide ? { marginTop: insets.top, marginLeft: insets.left } : { paddingBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => reportHeight?.(isSide ? 0 : nativeEvent.layout.height)}
    >
      {isSide && (
        <View className={`h-10 flex-row items-center gap-3 px-3 ${isSidebar ? '' : 'justify-center'}`}>
          <Icon name="activity" size={24} colour="primary" />
          {isSidebar && <Text variant="strong">TeleHF</Text>}
        </View>
      )}
      <View role="tablist" className={isSide ? 'gap-1' : 'flex-row justify-center'}>
        {tabs}
      </View>
    </View>
  );
}
