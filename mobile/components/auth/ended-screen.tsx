import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemSummary } from '@/components/sync/item-summary';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { ProgrammePhone } from '@/components/ui/programme-phone';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { errorText } from '@/lib/i18n';
import { isUnsent } from '@/lib/sync/item';
import { useAppSelector } from '@/store/core';
import { selectAccount } from '@/store/session';

import { SignOut } from './sign-out';

export function EndedScreen(): ReactElement {
  const { t } = useTranslation();
  const unsent = useAppSelector((state) => state.sync.items).filter(isUnsent);
  const audience = useAppSelector(selectAccount)?.role === 'patient' ? undefined : 'staff';
  return (
    <Screen title={errorText({ error: 'ended', audience })}>
      <Text>{t(audience ? 'auth.deactivatedHint' : 'auth.endedHint')}</Text>
      {unsent.length > 0 && <Notice tone="warning" variant="body" text={t('auth.notDeliveredHint')} />}
      {!audience && <ProgrammePhone />}
      {unsent.map((item) => (
        <Card key={item.id}>
          <ItemSummary item={item} status={<Pill tone="danger" icon="x-circle" label={t('auth.notDelivered')} />} />
        </Card>
      ))}
      <SignOut />
    </Screen>
  );
}
