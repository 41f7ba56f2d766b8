import type { VitalValues } from '@telehf/domain/vitals/values';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DetailLine } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/date-time-field';
import { formatTime, fromLocal, toLocalDate } from '@/lib/format';
import { backTo, useParams } from '@/lib/navigation';
import type { Saved } from '@/lib/sync/save';
import { useRecordId } from '@/lib/sync/use-record-id';
import { timeProblem } from '@/lib/vitals/measured-time';
import { useAction, useAppDispatch, useAppSelector } from '@/store/core';
import { changeQueue } from '@/store/sync';
import { readCorrectedTime, recordVitals, selectHistory } from '@/store/vitals';

import { VitalsForm } from './vitals-form';

interface WallTime {
  date: string;
  time: string;
}

function toWallTime(epochMs: number): WallTime {
  return { date: toLocalDate(epochMs), time: formatTime(epochMs) };
}

/** With `?correct=<queue item>`, it starts from an entry that the server refused, and replaces it. */
export function RecordScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const correctedNow = useAction(readCorrectedTime);
  const { correct } = useParams<'Record'>();
  const history = useAppSelector(selectHistory);
  const refusedItem = useAppSelector((state) =>
    state.sync.items.find((item) => item.id === correct && item.state === 'refused'),
  );
  const refused = history.find((entry) => entry.id === refusedItem?.record_id);
  const [earlier, setEarlier] = useState(refused && toWallTime(refused.measuredAt));
  const idFor = useRecordId();

  async function save(values: VitalValues): Promise<Saved> {
    const typedTime = earlier && fromLocal(earlier.date, earlier.time);
    const saved = await dispatch(recordVitals(idFor({ values, earlier }), values, typedTime));
    // The new entry is saved either way. A refused one that stays can be discarded by hand.
    if (refusedItem) await dispatch(changeQueue((queue) => queue.discard(refusedItem))).catch(() => undefined);
    return saved;
  }

  const time = earlier ? (
    <>
      <Button kind="link" className="self-start" label={t('vitals.backToNow')} onPress={() => setEarlier(undefined)} />
      <DateTimeField
        mode="date"
        label={t('vitals.date')}
        value={earlier.date}
        onChange={(date) => setEarlier({ ...earlier, date })}
      />
      <DateTimeField
        mode="time"
        label={t('vitals.time')}
        value={earlier.time}
        onChange={(clock) => setEarlier({ ...earlier, time: clock })}
      />
    </>
  ) : (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <DetailLine icon="clock">{t('vitals.measuredNow')}</DetailLine>
      <Button kind="link" label={t('vitals.measuredEarlier')} onPress={() => setEarlier(toWallTime(correctedNow()))} />
    </View>
  );

  return (
    <VitalsForm
      title={t('vitals.record')}
      back="Today"
      initial={refused}
      last={history.find((entry) => entry.delivery !== 'refused')}
      time={time}
      check={() => earlier && timeProblem(fromLocal(earlier.date, earlier.time), correctedNow())}
      save={save}
      onSaved={() => backTo('Today')}
    />
  );
}
