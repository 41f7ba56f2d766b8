import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePageTitle } from '@/components/ui/screen';
import { Trouble } from '@/components/ui/trouble';
import { backTo, HOME } from '@/lib/navigation';
import { useAccount } from '@/store/session';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  usePageTitle(t('common.notFound'));
  return <Trouble title={t('common.notFound')} action={t('common.toStart')} onPress={() => backTo(HOME[role])} />;
}
