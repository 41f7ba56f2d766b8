import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordForm } from '@/components/auth/password-form';
import { SessionNotice } from '@/components/sync/session-notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { goBack } from '@/lib/navigation';

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation();

  function finish(): void {
    toast(t('settings.passwordChanged'));
    goBack('Settings');
  }

  return (
    <Screen title={t('settings.changePassword')} back="Settings" column="narrow" needsConnection>
      <SessionNotice />
      <Text colour="muted">{t('settings.passwordHint')}</Text>
      <PasswordForm currentLabel={t('auth.currentPassword')} onChanged={finish} />
    </Screen>
  );
}
