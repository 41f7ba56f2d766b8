import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/rows';
import { navigate } from '@/lib/navigation';
import { useAppSelector } from '@/store/core';
import { selectResponses } from '@/store/questionnaires';

/** The way from History to the answered questionnaires, once there are any. */
export function AnsweredLink(): ReactElement | null {
  const { t } = useTranslation();
  if (useAppSelector(selectResponses).length === 0) return null;
  return (
    <RowGroup>
      <Row icon="clipboard" label={t('questionnaires.answered')} onPress={() => navigate('Answered')} />
    </RowGroup>
  );
}
