import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageChoice } from '@/components/auth/language-choice';
import { SignOut } from '@/components/auth/sign-out';
import { Card } from '@/components/ui/card';
import { ProgrammePhone } from '@/components/ui/programme-phone';
import { Row, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { HOME, navigate } from '@/lib/navigation';
import { useAccount } from '@/store/session';

import { NotificationSettings } from './notification-settings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { display_name, user_id, role, programme } = useAccount();
  return (
    <Screen title={t('common.settings')} back={HOME[role]}>
      <RowGroup>
        <Row icon="user" label={display_name} detail={`${t(`common.roles.${role}`)} · ${user_id}`} />
        <Row icon="key" label={t('settings.changePassword')} onPress={() => navigate('Password')} />
      </RowGroup>
      <Card>
        <LanguageChoice />
      </Card>
      <NotificationSettings isPatient={role === 'patient'} />
      {role === 'patient' && programme.phone ? (
        <Card>
          <ProgrammePhone isNamed />
        </Card>
      ) : null}
      <SignOut />
      <Text variant="small" colour="muted" className="text-center">
        {programme.name} · {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
