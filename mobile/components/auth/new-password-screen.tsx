import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { newPasswordPutOff, selectHasUsedApp } from '@/store/session';

import { PasswordForm } from './password-form';
import { SignOut } from './sign-out';

export function NewPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const typed = useAppSelector((state) => state.session.oneTimePassword);
  const dispatch = useAppDispatch();
  const mayPutOff = useAppSelector((state) => !state.connection.isOnline && selectHasUsedApp(state));
  return (
    <Screen title={t('auth.newPasswordTitle')} column="narrow">
      {mayPutOff && (
        <Notice tone="info" icon="wifi-off" text={t('auth.putOffHint')}>
          <Button kind="secondary" label={t('auth.putOff')} onPress={() => dispatch(newPasswordPutOff(true))} />
        </Notice>
      )}
      <Text colour="muted">{t('auth.newPasswordHint')}</Text>
      <PasswordForm knownPassword={typed} currentLabel={t('auth.oneTimePassword')} />
      <SignOut />
    </Screen>
  );
}
