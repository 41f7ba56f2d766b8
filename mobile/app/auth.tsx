import { type ReactElement, useEffect } from 'react';

import { DisclaimerScreen } from '@/components/auth/disclaimer-screen';
import { EndedScreen } from '@/components/auth/ended-screen';
import { NewPasswordScreen } from '@/components/auth/new-password-screen';
import { SignInScreen } from '@/components/auth/sign-in-screen';
import { rememberAddress } from '@/lib/navigation/return-address';
import { onLink } from '@/lib/platform/links';
import type { Stage } from '@/store/session';

import { NO_HEADER, Stack } from './stack';

/** Holds the one screen that stands between the user and the app. */
export function AuthNavigator({ stage }: { stage: Stage }): ReactElement {
  useEffect(() => onLink(rememberAddress), []);
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      {(stage === 'signed-out' || stage === 'locked') && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {stage === 'new-password' && <Stack.Screen name="NewPassword" component={NewPasswordScreen} />}
      {stage === 'disclaimer' && <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />}
      {stage === 'ended' && <Stack.Screen name="Ended" component={EndedScreen} />}
    </Stack.Navigator>
  );
}
