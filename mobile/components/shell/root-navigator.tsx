import { SplashScreen, Stack, usePathname, useUnstableGlobalHref } from 'expo-router';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { i18n } from '@/lib/i18n';
import { useNewRelease } from '@/lib/platform/page';
import { forgetAddress, isDestination, rememberAddress } from '@/lib/session/return-address';
import { store } from '@/store';
import { useAppSelector } from '@/store/hooks';
import { selectAccount, selectLanguage, selectStage, selectToken } from '@/store/selectors';
import { restoreSession, startSignedOut } from '@/store/session';
import { useConnection } from '@/store/use-connection';

import { Trouble } from './trouble';

void SplashScreen.preventAutoHideAsync();

/** Keeps the address that was asked for at the start, or that the user is shut out of, until they are back in. */
function useReturnAddress(isReady: boolean): void {
  // The router includes the browser build's base path, and writes a cleared parameter as `undefined`.
  const href = useUnstableGlobalHref()
    .replace(/^\/app(?=[/?]|$)/, '')
    .replace(/\b\w+=undefined&?/g, '');
  const accountId = useAppSelector(selectAccount)?.id;
  useState(() => rememberAddress(href, undefined));
  // A layout effect, so that the address is noted before the start route asks for it.
  useLayoutEffect(() => {
    if (!isReady) return;
    if (isDestination(href)) forgetAddress();
    return () => {
      const stage = selectStage(store.getState());
      if (stage === 'locked' || stage === 'disclaimer') rememberAddress(href, accountId);
    };
  }, [href, isReady, accountId]);
}

export function RootNavigator(): ReactElement | null {
  const { t } = useTranslation(undefined, { i18n });
  const storage = useAppSelector((state) => state.session.storage);
  const stage = useAppSelector(selectStage);
  const hasToken = useAppSelector(selectToken) !== null;
  const language = useAppSelector(selectLanguage);

  useConnection();
  useNewRelease(usePathname());
  useReturnAddress(stage === 'ready');
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  useEffect(() => {
    if (storage !== 'reading') void SplashScreen.hideAsync();
  }, [storage]);

  if (storage === 'reading') return null;
  if (storage === 'unreadable')
    return (
      <Trouble
        title={t('auth.unreadable')}
        hint={t('auth.unreadableHint')}
        action={t('common.retry')}
        onPress={restoreSession}
      >
        <Button kind="secondary" label={t('auth.signInAgain')} onPress={startSignedOut} />
      </Trouble>
    );

  return (
    <Stack screenOptions={{ headerShown: false }}>
      {/* First, because the router falls back to it whenever a guard closes. */}
      <Stack.Screen name="index" />
      <Stack.Protected guard={!hasToken && stage !== 'ended'}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'new-password'}>
        <Stack.Screen name="(auth)/new-password" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'disclaimer'}>
        <Stack.Screen name="(auth)/disclaimer" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'ended'}>
        <Stack.Screen name="(auth)/ended" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'ready'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
    </Stack>
  );
}
