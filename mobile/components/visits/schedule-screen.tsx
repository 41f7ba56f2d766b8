import { DAY, HOUR } from '@telehf/domain/time';
import { DURATION_MIN, MAX_WEEKS } from '@telehf/domain/visits/schemas';
import { addWeeks } from 'date-fns/addWeeks';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { DateTimeField } from '@/components/ui/date-time-field';
import { FormField } from '@/components/ui/field';
import { useLeaveGuard } from '@/components/ui/leave-guard';
import { ErrorNotice, NotSavedYet } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { failureText } from '@/components/ui/states';
import { toast } from '@/components/ui/toast';
import { toFailure } from '@/lib/api/client';
import { formatDate, formatTime, fromLocal, toLocalDate } from '@/lib/format';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { type Destination, goBack, useParams } from '@/lib/navigation';
import { scheduleForm } from '@/lib/visits/schedule-form';
import { useNow } from '@/store/device';
import { useKeptThroughLock } from '@/store/drafts/hooks';
import { usePatientQuery } from '@/store/patients/endpoints';
import { useScheduleMutation } from '@/store/visits/endpoints';

import { CallNow } from './call-now';
import { TakenSlots } from './taken-slots';

const SERIES_LENGTHS = [1, 4, 8, 12, MAX_WEEKS];

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const { patientId } = useParams<'Schedule'>();
  const patient = usePatientQuery({ id: patientId });
  const [schedule] = useScheduleMutation();
  const tomorrow = Math.ceil((useNow() + DAY) / HOUR) * HOUR;
  const form = useSchemaForm(scheduleForm, {
    date: toLocalDate(tomorrow),
    time: formatTime(tomorrow),
    duration_min: '20',
    weeks: 1,
  });
  useKeptThroughLock(form, `schedule ${patientId}`);
  const { control, formState } = form;
  const { question, allowLeaving } = useLeaveGuard(formState.isDirty);
  const day = fromLocal(useWatch({ control, name: 'date' }), '12:00');
  const back: Destination = ['Patient', { id: patientId, tab: 'visits' }];

  const submit = form.handleSubmit(async (visit) => {
    const { error } = await schedule({ body: { ...visit, patient_id: patientId } });
    if (!error) {
      allowLeaving();
      toast(t('visits.schedule.done'));
      return goBack(back);
    }
    const failure = toFailure(error);
    const [field, week] = failure.field?.split('.') ?? [];
    if (!week) return showFailure(form, { ...failure, field: field === 'starts_at' ? 'time' : field });
    const date = formatDate(addWeeks(visit.starts_at, Number(week)).getTime());
    form.setError('weeks', { message: t('visits.schedule.overlapOn', { date }) });
  });

  const repeats = SERIES_LENGTHS.map((weeks) => ({
    value: weeks,
    label: weeks === 1 ? t('visits.schedule.once') : t('visits.schedule.weeks', { weeks }),
  }));
  return (
    <Screen
      title={t('visits.schedule.title')}
      subtitle={patient.data?.display_name}
      back={back}
      needsConnection
      footer={
        <>
          {formState.isSubmitted && Object.keys(formState.errors).length > 0 && <NotSavedYet />}
          <Button icon="check" label={t('visits.schedule.save')} isBusy={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <ErrorNotice text={formState.errors.root?.message ?? failureText(patient.error)} />
      <CallNow patientId={patientId} label={t('visits.now.call')} />
      <View className="flex-row flex-wrap gap-4">
        {(['date', 'time'] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            // The server's refusal of the start stands at the time, and a new date settles it too.
            rules={{ deps: 'time' }}
            render={({ field: { value, onChange }, fieldState }) => (
              <View className="max-w-full grow basis-40">
                <DateTimeField
                  mode={name}
                  label={t(`visits.schedule.${name}`)}
                  error={fieldState.error?.message}
                  {...{ value, onChange }}
                />
              </View>
            )}
          />
        ))}
      </View>
      {day > 0 && <TakenSlots day={day} />}
      <FormField
        control={control}
        name="duration_min"
        label={t('visits.schedule.duration')}
        aside={`${DURATION_MIN.min}–${DURATION_MIN.max}`}
        unit="min"
        icon="clock"
        inputMode="numeric"
      />
      <Controller
        control={control}
        name="weeks"
        render={({ field: { value, onChange }, fieldState }) => (
          <Choice
            label={t('visits.schedule.repeat')}
            options={repeats}
            error={fieldState.error?.message}
            {...{ value, onChange }}
          />
        )}
      />
      {question}
    </Screen>
  );
}
