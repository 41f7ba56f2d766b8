import { isEditable, type VitalValues } from '@telehf/domain/vitals/values';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DetailLine } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/date-time-field';
import { formatDayAndTime, fromLocal } from '@/lib/format';
import { type EntryDraft, toWallTime, type WallTime } from '@/lib/vitals/draft';
import { timeProblem } from '@/lib/vitals/measured-time';
import { useAction } from '@/store/core';
import { useRecordId } from '@/store/drafts/hooks';
import { useAccount } from '@/store/session';
import { readCorrectedTime } from '@/store/vitals';

import { toTyped, useVitalsForm } from './vitals-fields';
import { VitalsForm, type VitalsFormProps } from './vitals-form';

interface NewEntryFormProps extends Pick<
  VitalsFormProps,
  'title' | 'patientName' | 'back' | 'earlier' | 'notice' | 'needsConnection' | 'onSaved'
> {
  /** Read once. */
  start: EntryDraft | undefined;
  /** Called without a draft once the form is empty, saved or discarded. */
  onDraft?(draft?: EntryDraft): void;
  /** Without a `typedTime`, it was measured now. */
  save(id: string, values: VitalValues, typedTime?: number): Promise<string>;
}

export function NewEntryForm({ start, onDraft, save, onSaved, ...screen }: NewEntryFormProps): ReactElement {
  const { t } = useTranslation();
  const isPatient = useAccount().role === 'patient';
  const now = useAction(readCorrectedTime);
  const form = useVitalsForm(start?.typed ?? toTyped());
  const [measured, setMeasured] = useState(start?.measured);
  const typedTime = measured && fromLocal(measured.date, measured.time);
  const idFor = useRecordId('entry');

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          onDraft?.(Object.values(values).some(Boolean) ? { typed: { ...values }, measured } : undefined),
      }),
    [form, measured, onDraft],
  );

  function changeTime(changed: WallTime | undefined): void {
    setMeasured(changed);
    onDraft?.({ typed: form.getValues(), measured: changed });
  }

  const time = measured ? (
    <>
      <Button kind="link" className="self-start" label={t('vitals.backToNow')} onPress={() => changeTime(undefined)} />
      <DateTimeField
        mode="date"
        label={t('vitals.date')}
        value={measured.date}
        onChange={(date) => changeTime({ ...measured, date })}
      />
      <DateTimeField
        mode="time"
        label={t('vitals.time')}
        value={measured.time}
        onChange={(clock) => changeTime({ ...measured, time: clock })}
      />
    </>
  ) : (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <DetailLine icon="clock">{t('vitals.measuredNow')}</DetailLine>
      <Button kind="link" label={t('vitals.measuredEarlier')} onPress={() => changeTime(toWallTime(now()))} />
    </View>
  );

  function doubt(): string | undefined {
    const isFinal = isPatient && typedTime !== undefined && !isEditable(typedTime, now());
    return isFinal ? t('vitals.doubts.tooOldToChange', { time: formatDayAndTime(typedTime, now()) }) : undefined;
  }

  return (
    <VitalsForm
      {...{ ...screen, form, time, doubt }}
      isResumed={start !== undefined}
      check={() => (typedTime === undefined ? undefined : timeProblem(typedTime, now()))}
      save={(values) => save(idFor({ values, measured }), values, typedTime)}
      onDiscard={onDraft}
      onSaved={() => {
        onDraft?.();
        onSaved();
      }}
    />
  );
}
