import { DAY, HOUR } from '@telehf/domain/time';
import { DURATION_MIN, MAX_WEEKS, type Visit } from '@telehf/domain/visits/schemas';
import { addWeeks } from 'date-fns/addWeeks';
import { randomUUID } from 'expo-crypto';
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
import { failureText, Loaded } from '@/components/ui/states';
import { toast } from '@/components/ui/toast';
import { toFailure } from '@/lib/api/client';
import { formatDate, formatDayAndTime, formatTime, fromLocal, toLocalDate } from '@/lib/format';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { errorText } from '@/lib/i18n';
import { type Destination, goBack, useParams } from '@/lib/navigation';
import { scheduleForm, typedDuration } from '@/lib/visits/schedule-form';
import { useNow } from '@/store/device';
import { useKeptThroughLock, useStateThroughLock } from '@/store/drafts/hooks';
import { usePatientQuery } from '@/store/patients/endpoints';
import { useAccount } from '@/store/session';
import { useMoveVisitMutation, useScheduleMutation, useVisitQuery } from '@/store/visits/endpoints';

import { FreeTimes } from './free-times';

const SERIES_LENGTHS = [1, 4, 8, 12, MAX_WEEKS];
const USUAL_MINUTES = 20;

const recordOf = (id: string): Destination => ['Patient', { id, tab: 'visits' }];

/** Places a new visit or series, or with `moved`, one that exists. */
function ScheduleForm({ patientId, moved }: { patientId: string; moved?: Visit }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const now = useNow();
  const patient = usePatientQuery({ id: patientId });
  const [schedule] = useScheduleMutation();
  const [move] = useMoveVisitMutation();
  const subject = `schedule ${moved?.id ?? patientId}`;
  // The same for every try, so that one whose reply was lost makes no second visit.
  const [id] = useStateThroughLock(subject, moved?.id ?? randomUUID());
  const start = moved?.starts_at ?? Math.ceil((now + DAY) / HOUR) * HOUR;
  const form = useSchemaForm(scheduleForm, {
    date: toLocalDate(start),
    time: formatTime(start),
    duration_min: String(moved?.duration_min ?? USUAL_MINUTES),
    weeks: 1,
    following: false,
  });
  useKeptThroughLock(form, subject);
  const { control, formState } = form;
  const { errors, isSubmitted, isSubmitting } = formState;
  const { question, allowLeaving } = useLeaveGuard(formState.isDirty);
  const [date, time, duration] = useWatch({ control, name: ['date', 'time', 'duration_min'] });
  const day = fromLocal(date, '12:00');
  const hostId = moved?.assistant_id ?? (account.role === 'specialist' ? account.id : patient.data?.assistant_id);
  const purpose = moved ? 'move' : 'schedule';
  const hasEnded = patient.data?.status === 'ended';

  const submit = form.handleSubmit(async ({ weeks, following, ...slot }) => {
    const { error } = await (moved
      ? move({ id, body: { ...slot, following } })
      : schedule({ body: { ...slot, id, weeks, patient_id: patientId } }));
    if (!error) {
      allowLeaving();
      toast(t(`hosting.${purpose}.done`));
      return goBack(recordOf(patientId));
    }
    const failure = toFailure(error);
    if (failure.status === 0)
      return form.setError('root', { type: 'unanswered', message: t('hosting.schedule.unanswered') });
    const [field, week] = failure.field?.split('.') ?? [];
    if (!week) return showFailure(form, { ...failure, field: field === 'starts_at' ? 'time' : field });
    const clash = formatDate(addWeeks(slot.starts_at, Number(week)).getTime());
    form.setError(moved ? 'following' : 'weeks', { message: t('hosting.schedule.overlapOn', { date: clash }) });
  });

  const repeats = SERIES_LENGTHS.map((weeks) => ({
    value: weeks,
    label: weeks === 1 ? t('hosting.schedule.once') : t('hosting.schedule.weeks', { weeks }),
  }));
  const extents = [false, true].map((value) => ({
    value,
    label: t(value ? 'hosting.move.following' : 'hosting.move.one'),
  }));
  const isRefused = isSubmitted && Object.keys(errors).length > 0 && errors.root?.type !== 'unanswered';
  return (
    <Screen
      title={t(`hosting.${purpose}.title`)}
      subtitle={[patient.data?.display_name, moved && formatDayAndTime(moved.starts_at, now)]
        .filter(Boolean)
        .join(' · ')}
      back={recordOf(patientId)}
      needsConnection
      footer={
        <>
          {isRefused && <NotSavedYet />}
          <Button
            icon="check"
            label={t(`hosting.${purpose}.save`)}
            disabled={hasEnded}
            isBusy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <ErrorNotice
        text={
          hasEnded ? errorText({ error: 'visit_patient_ended' }) : (errors.root?.message ?? failureText(patient.error))
        }
      />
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
                  label={t(`hosting.schedule.${name}`)}
                  error={fieldState.error?.message}
                  {...{ value, onChange }}
                />
              </View>
            )}
          />
        ))}
        <View className="max-w-full grow basis-40">
          <FormField
            control={control}
            name="duration_min"
            label={t('hosting.schedule.duration')}
            aside={`${DURATION_MIN.min}–${DURATION_MIN.max}`}
            unit="min"
            inputMode="numeric"
          />
        </View>
      </View>
      {!moved && (
        <Controller
          control={control}
          name="weeks"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <Choice
              label={t('hosting.schedule.repeat')}
              options={repeats}
              error={error?.message}
              {...{ value, onChange }}
            />
          )}
        />
      )}
      {moved?.series_id ? (
        <Controller
          control={control}
          name="following"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <Choice label={t('hosting.move.which')} options={extents} error={error?.message} {...{ value, onChange }} />
          )}
        />
      ) : null}
      {day > 0 && hostId ? (
        <FreeTimes
          {...{ day, hostId, patientId }}
          visitId={id}
          durationMin={typedDuration.safeParse(duration).data ?? USUAL_MINUTES}
          value={time}
          onChange={(chosen) => form.setValue('time', chosen, { shouldDirty: true, shouldValidate: true })}
        />
      ) : null}
      {question}
    </Screen>
  );
}

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const { patientId, move = '' } = useParams<'Schedule'>();
  const query = useVisitQuery({ id: move }, { skip: !move });
  if (!move || query.currentData) return <ScheduleForm patientId={patientId} moved={query.currentData} />;
  return (
    <Screen title={t('hosting.move.title')} back={recordOf(patientId)} needsConnection>
      <Loaded query={{ ...query, data: undefined }}>{() => null}</Loaded>
    </Screen>
  );
}
