import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UNSENT_LOOKS } from '@/components/sync/unsent-looks';
import { CardHeader } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { formatDayAndTime } from '@/lib/format';
import type { OwnResponse } from '@/lib/questionnaires/overlay';

export function ResponseHeader({ response, now }: { response: OwnResponse; now: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <CardHeader
      title={response.questionnaire.title}
      subtitle={formatDayAndTime(response.submittedAt, now)}
      status={response.delivery === 'pending' && <Pill {...UNSENT_LOOKS.pending} label={t('sync.waiting')} />}
    />
  );
}
