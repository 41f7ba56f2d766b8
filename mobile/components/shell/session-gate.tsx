import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { i18n } from '@/lib/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/selectors';
import { restoreSession, startSignedOut } from '@/store/session';
import { useConnection } from '@/store/use-connection';

import { Trouble } from './trouble';

void SplashScreen.preventAutoHideAsync();

/** Shows its children once the stored session has been read. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation(undefined, { i18n });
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
      onPress={restoreSession}
    >
      <Button kind="secondary" label={t('auth.signInAgain')} onPress={startSignedOut} />
    </Trouble>
  );
}
