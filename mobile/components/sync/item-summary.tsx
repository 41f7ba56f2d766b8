import { vitalFields } from '@telehf/domain/vitals/values';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueGrid } from '@/components/measurements/value-grid';
import { CardHeader } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDayAndTime } from '@/lib/format';
import type { QueueItem } from '@/lib/sync/item';
import { useAppSelector } from '@/store/core';
import { useNow } from '@/store/device';
import { selectEntriesBeforeDeletions } from '@/store/vitals';

/** What a queue item is and holds, so that a patient could read it out over the phone. */
export function ItemSummary({ item, status }: { item: QueueItem; status: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { reason, label = reason, title = label } = item.payload;
  const { table, op } = item;
  const what = t(table === 'vitals' || table === 'reminders' ? `sync.what.${table}.${op}` : `sync.what.${table}`);
  const entry = useAppSelector(selectEntriesBeforeDeletions).find(({ id }) => id === item.record_id);
  const values = vitalFields.safeParse(item.payload).data ?? entry;
  const time = formatDayAndTime(entry?.measuredAt ?? item.acted_at, useNow());
  return (
    <>
      <CardHeader
        title={what}
        subtitle={table === 'vitals' ? t(entry ? 'vitals.measuredAt' : 'vitals.changedAt', { time }) : time}
        status={status}
      />
      {typeof title === 'string' && title !== '' && <Text>{title}</Text>}
      {values && <ValueGrid values={values} />}
    </>
  );
}
