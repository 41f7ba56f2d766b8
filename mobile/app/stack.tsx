import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { PasswordScreen } from '@/components/settings/password-screen';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { FrontRouteContext } from '@/lib/navigation';
import type { ScreenParams, TABS } from '@/lib/navigation/screens';

export const Stack = createNativeStackNavigator<ScreenParams & Record<keyof typeof TABS, undefined>>();
export const Tabs = createBottomTabNavigator<Pick<ScreenParams, (typeof TABS)[keyof typeof TABS][number]>>();

/** Every screen draws its own title band. */
export const NO_HEADER = { headerShown: false };

interface SignedInStackProps {
  /** Stays around the screens: watchers, banners, the lock. */
  Layout: ComponentType<{ children: ReactNode }>;
  /** The role's own screens. It starts with the first. */
  children: ReactNode;
}

export function SignedInStack({ Layout, children }: SignedInStackProps): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={NO_HEADER}
      layout={({ state, children: screens }) => (
        <FrontRouteContext value={state.routes[state.index]}>
          <Layout>{screens}</Layout>
        </FrontRouteContext>
      )}
    >
      {children}
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
