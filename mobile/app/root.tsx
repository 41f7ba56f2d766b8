import { NavigationContainer } from '@react-navigation/native';
import { isOnCareTeam } from '@telehf/domain/accounts/roles';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Provider } from 'react-redux';

import { AlertWatcher } from '@/components/attention/alert-watcher';
import { CrashBoundary } from '@/components/shell/crash-boundary';
import { SessionGate } from '@/components/shell/session-gate';
import { UiProviders, useNavigationTheme } from '@/components/ui/providers';
import { navigationRef } from '@/lib/navigation';
import { forgetUsersAddress, rememberAddress, returnAddress } from '@/lib/navigation/return-address';
import { launchAddress } from '@/lib/platform/links';
import { noteScreenChange } from '@/lib/platform/page';
import { useAppSelector } from '@/store/core';
import type { AppStore } from '@/store/create-store';
import { selectAccount, selectStage } from '@/store/session';

import { AuthNavigator } from './auth';
import { currentAddress, FIRST_SCREEN, linking, stateAt } from './linking';
import { PatientNavigator } from './patient';
import { StaffApp } from './staff-app';

rememberAddress(launchAddress());

/** With an account, it starts where that user was or asked to go, and notes where they go from there. */
function Navigation({ accountId, children }: { accountId?: string; children: ReactNode }): ReactElement {
  const shownScreen = useRef<string>(undefined);
  const [initialState] = useState(() => {
    const address = accountId && returnAddress(accountId);
    return address ? stateAt(address) : FIRST_SCREEN;
  });

  function follow(): void {
    const screen = navigationRef.getCurrentRoute();
    if (!screen) return;
    if (accountId) rememberAddress(currentAddress(), accountId);
    if (screen.key !== shownScreen.current) noteScreenChange(screen.name === 'Call');
    shownScreen.current = screen.key;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={linking}
      initialState={initialState}
      // `usePageTitle` alone names the page.
      documentTitle={{ enabled: false }}
      onReady={follow}
      onStateChange={follow}
    >
      {children}
    </NavigationContainer>
  );
}

function RootNavigator(): ReactElement {
  const stage = useAppSelector(selectStage);
  const id = useAppSelector((state) => selectAccount(state)?.id);
  const isPatient = useAppSelector((state) => selectAccount(state)?.role === 'patient');
  useEffect(() => {
    if (!id) forgetUsersAddress();
  }, [id]);

  // Keyed, so that neither the screens nor the history of one account are left for the next.
  return stage === 'ready' ? (
    <Navigation key={id} accountId={id}>
      {isPatient ? <PatientNavigator /> : <StaffApp />}
    </Navigation>
  ) : (
    <Navigation key={stage}>
      <AuthNavigator stage={stage} />
    </Navigation>
  );
}

/** Outside the navigators, since it goes on behind the lock. */
function CareTeamWatch(): ReactElement | null {
  const account = useAppSelector(selectAccount);
  return isOnCareTeam(account?.role) ? <AlertWatcher key={account?.id} /> : null;
}

export function App({ store }: { store: AppStore }): ReactElement {
  return (
    <CrashBoundary>
      <Provider store={store}>
        <UiProviders>
          <SessionGate>
            <RootNavigator />
            <CareTeamWatch />
          </SessionGate>
        </UiProviders>
      </Provider>
    </CrashBoundary>
  );
}
