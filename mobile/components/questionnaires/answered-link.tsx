import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/rows';
import { useAppSelector } from '@/store/hooks';
import { selectResponses } from '@/store/questionnaires';

/** The way from History to the answered questionnaires, once there are any. */
export function AnsweredLink(): ReactElement | null {
  const { t } = useTranslation();
  if (useAppSelector(selectResponses).length === 0) return null;
  return (
    <RowGroup>
      <Row icon="clipboard" label={t('questionnaires.answered')} onPress={() => router.push('/questionnaires')} />
    </RowGroup>
  );
}
