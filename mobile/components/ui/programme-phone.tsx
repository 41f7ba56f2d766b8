import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAccount } from '@/store/hooks';

import { Button } from './button';

export function ProgrammePhone(): ReactElement | null {
  const { t } = useTranslation();
  const { phone } = useAccount().programme;
  if (!phone) return null;
  // A tablet cannot dial, and the label already shows the number.
  const dial = (): Promise<unknown> =>
    Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`).catch(() => undefined);
  return <Button kind="secondary" icon="phone" label={t('common.callProgramme', { phone })} onPress={dial} />;
}
