import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { navigate } from '@/lib/navigation';
import { useAppSelector } from '@/store/core';
import { selectToken } from '@/store/session';

export function SessionNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (useAppSelector(selectToken)) return null;
  return (
    <Notice tone="warning" variant="body" text={t('today.sessionExpired')}>
      <Button kind="secondary" icon="log-in" label={t('auth.signIn')} onPress={() => navigate('SignIn')} />
    </Notice>
  );
}
