import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Trouble } from '@/components/shell/trouble';

export default function NotFound(): ReactElement {
  const { t } = useTranslation();
  return <Trouble title={t('common.notFound')} action={t('common.toStart')} onPress={() => router.replace('/')} />;
}
