import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '@/components/ui/card';
import { NoteText } from '@/components/visits/visit-record';
import { formatDay } from '@/lib/format';
import { useNow } from '@/store/device';
import { useVisitsInfiniteQuery } from '@/store/visits/endpoints';

/** How many notes to look through, since one that only records a no-show is often empty. */
const LOOKED_BACK = 5;

export function LastNote({ patientId }: { patientId: string }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { data } = useVisitsInfiniteQuery({
    query: { patient_id: patientId, only: 'noted', order: 'desc', limit: LOOKED_BACK },
  });
  const visit = data?.pages[0]?.items.find(({ note }) => note);
  if (!visit) return null;
  return (
    <Card>
      <CardHeader
        title={t('hosting.note.lastOn', { day: formatDay(visit.starts_at, now) })}
        subtitle={[visit.assistant_name, visit.follow_up && t('hosting.note.followUp')].filter(Boolean).join(' · ')}
      />
      <NoteText visit={visit} now={now} />
    </Card>
  );
}
