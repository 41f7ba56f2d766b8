import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAppSelector } from '@/store/core';

import { PasswordForm } from './password-form';
import { SignOut } from './sign-out';

export function NewPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const typed = useAppSelector((state) => state.session.oneTimePassword);
  return (
    <Screen title={t('auth.newPasswordTitle')} column="narrow">
      <Text colour="muted">{t('auth.newPasswordHint')}</Text>
      <PasswordForm knownPassword={typed} currentLabel={t('auth.oneTimePassword')} />
      <SignOut />
    </Screen>
  );
}
