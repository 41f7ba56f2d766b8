import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { typedOneTimePassword } from '@/store/session';

import { PasswordForm } from './password-form';
import { SignOut } from './sign-out';

export function NewPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('auth.newPasswordTitle')} column="narrow">
      <Text colour="muted">{t('auth.newPasswordHint')}</Text>
      <PasswordForm knownPassword={typedOneTimePassword()} currentLabel={t('auth.oneTimePassword')} />
      <SignOut />
    </Screen>
  );
}
