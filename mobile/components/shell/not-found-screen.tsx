import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePageTitle } from '@/components/ui/screen';
import { backTo, HOME } from '@/lib/navigation';
import { useAccount } from '@/store/session';

import { Trouble } from './trouble';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  usePageTitle(t('common.notFound'));
  return <Trouble title={t('common.notFound')} action={t('common.toStart')} onPress={() => backTo(HOME[role])} />;
}
