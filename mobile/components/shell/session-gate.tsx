import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Trouble } from '@/components/ui/trouble';
import { i18n } from '@/lib/i18n';
import { restoreSession, startSignedOut } from '@/store/account';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { useConnection } from '@/store/lifecycle/use-connection';
import { selectLanguage } from '@/store/session';

void SplashScreen.preventAutoHideAsync();

/** Shows its children once the stored session has been read. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation(undefined, { i18n });
  const dispatch = useAppDispatch();
  const storage = useAppSelector((state) => state.session.storage);
  const language = useAppSelector(selectLanguage);

  useConnection();
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  useEffect(() => {
    if (storage !== 'reading') SplashScreen.hide();
  }, [storage]);

  if (storage === 'reading') return null;
  if (storage === 'read') return children;
  return (
    <Trouble
      title={t('auth.unreadable')}
      hint={t('auth.unreadableHint')}
      action={t('common.retry')}
      onPress={() => dispatch(restoreSession())}
    >
      <Button kind="secondary" label={t('auth.signInAgain')} onPress={() => dispatch(startSignedOut())} />
    </Trouble>
  );
}
