import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { navigate } from '@/lib/navigation';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { newPasswordPutOff, selectToken, useAccount } from '@/store/session';

export function SessionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const needsPassword = useAccount().must_change_password;
  if (token && needsPassword) {
    return (
      <Notice tone="warning" variant="body" text={t('auth.waitsForPassword')}>
        <Button
          kind="secondary"
          icon="key"
          label={t('auth.newPasswordTitle')}
          onPress={() => dispatch(newPasswordPutOff(false))}
        />
      </Notice>
    );
  }
  if (token) return null;
  return (
    <Notice tone="warning" variant="body" text={t('today.sessionExpired')}>
      <Button kind="secondary" icon="log-in" label={t('auth.signIn')} onPress={() => navigate('SignIn')} />
    </Notice>
  );
}
