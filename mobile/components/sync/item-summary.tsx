import { vitalFields } from '@telehf/domain/vitals/values';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueGrid } from '@/components/measurements/value-grid';
import { CardHeader } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDayAndTime } from '@/lib/format';
import type { QueueItem } from '@/lib/sync/item';
import { useNow } from '@/store/device';

/** What a queue item is and holds, so that a patient could read it out over the phone. */
export function ItemSummary({ item, status }: { item: QueueItem; status: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { reason, title = reason, measured_at } = item.payload;
  const { table, op } = item;
  const what = t(table === 'vitals' || table === 'reminders' ? `sync.what.${table}.${op}` : `sync.what.${table}`);
  const values = vitalFields.safeParse(item.payload).data;
  const time = formatDayAndTime(typeof measured_at === 'string' ? measured_at : item.acted_at, useNow());
  return (
    <>
      <CardHeader title={what} subtitle={time} status={status} />
      {typeof title === 'string' && title !== '' && <Text>{title}</Text>}
      {values && <ValueGrid values={values} />}
    </>
  );
}
