import type { IssuedAccess } from '@telehf/domain/administration/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useOpenWork } from '@/store/session/use-open-work';

import { HandOut } from './hand-out';

function Credential({ label, value }: { label: string; value: string }): ReactElement {
  return (
    // Takes the dialog's first focus, so that a second press of Enter does not dismiss it.
    <View tabIndex={0} className="rounded-[12px] bg-subtle p-3">
      <Text variant="label" colour="muted">
        {label}
      </Text>
      <Text selectable variant="value" className="notranslate tracking-wider">
        {value}
      </Text>
    </View>
  );
}

interface AccessDataProps {
  access: IssuedAccess;
  isPatient?: boolean;
  onDone(): void;
}

/** The only place where a one-time password is ever shown, so its dialog must not close on Escape or a back gesture. */
export function AccessData({ access, isPatient, onDone }: AccessDataProps): ReactElement {
  const { t } = useTranslation();
  useOpenWork();
  return (
    <>
      <Credential label={t('auth.userId')} value={access.user_id} />
      <Credential label={t('admin.access.password')} value={access.one_time_password} />
      <Notice tone="warning" icon="eye-off" text={t('admin.access.shownOnce')} />
      {isPatient && <HandOut access={access} />}
      <Button label={t('admin.access.done')} onPress={onDone} />
    </>
  );
}
