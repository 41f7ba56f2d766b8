import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { useAccount } from '@/store/session';

import { Button } from './button';
import { Text } from './text';

export function PhoneButton({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  // A tablet cannot dial, and the label already shows the number.
  const dial = (): Promise<unknown> =>
    Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`).catch(() => undefined);
  return <Button kind="secondary" icon="phone" label={t('common.callProgramme', { phone })} onPress={dial} />;
}

/** `isNamed` says whose number it is, where the text around it does not. */
export function ProgrammePhone({ isNamed }: { isNamed?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { phone } = useAccount().programme;
  if (!phone) return null;
  return (
    <View className="max-w-full gap-1.5">
      {isNamed && <Text variant="strong">{t('common.careTeam')}</Text>}
      <PhoneButton phone={phone} />
    </View>
  );
}
