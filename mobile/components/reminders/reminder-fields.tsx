import {
  MAX_TIMES_A_DAY,
  REMINDER_KINDS,
  type ReminderValues,
  reminderValues,
  WEEKDAYS,
} from '@telehf/domain/reminders/schemas';
import { type ReactElement, useState } from 'react';
import { type Control, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Actions } from '@/components/ui/card';
import { Chip, Choice } from '@/components/ui/choice';
import { DateTimeField } from '@/components/ui/date-time-field';
import { FormField } from '@/components/ui/field';
import { FieldFrame } from '@/components/ui/field-frame';
import { useRevealAsFocus } from '@/components/ui/reveal';
import { toLocalDate } from '@/lib/format';
import { useSchemaForm } from '@/lib/forms';

interface FieldsProps {
  control: Control<ReminderValues, unknown, ReminderValues>;
}

export function useReminderForm(initial?: ReminderValues): UseFormReturn<ReminderValues, unknown, ReminderValues> {
  const [today] = useState(() => toLocalDate(Date.now()));
  const blank: ReminderValues = {
    kind: 'medication',
    title: '',
    times: [''],
    days: [...WEEKDAYS],
    start_date: today,
    end_date: null,
  };
  return useSchemaForm(reminderValues, initial ?? blank);
}

function Times({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'times' });
  const frame = useRevealAsFocus(field.ref);
  const times = field.value;
  return (
    <View ref={frame} className="gap-2">
      {times.map((time, index) => (
        <DateTimeField
          key={index}
          mode="time"
          label={times.length > 1 ? t('reminders.form.nthTime', { number: index + 1 }) : t('reminders.form.time')}
          value={time}
          onChange={(chosen) => field.onChange(times.map((other, position) => (position === index ? chosen : other)))}
          error={time ? undefined : fieldState.error?.message}
        />
      ))}
      <Actions>
        {times.length < MAX_TIMES_A_DAY && (
          <Button
            kind="link"
            icon="plus"
            label={t('reminders.form.addTime')}
            onPress={() => field.onChange([...times, ''])}
          />
        )}
        {times.length > 1 && (
          <Button
            kind="link"
            icon="minus"
            label={t('reminders.form.removeTime', { number: times.length })}
            onPress={() => field.onChange(times.slice(0, -1))}
          />
        )}
      </Actions>
    </View>
  );
}

function Days({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'days' });
  const frame = useRevealAsFocus(field.ref);
  const toggle = (toggled: number): void =>
    field.onChange(WEEKDAYS.filter((day) => field.value.includes(day) !== (day === toggled)));
  const hint =
    field.value.length === WEEKDAYS.length
      ? t('reminders.everyDay')
      : WEEKDAYS.filter((day) => field.value.includes(day))
          .map((day) => t(`reminders.weekdays.day${day}`))
          .join(', ');
  return (
    <View ref={frame}>
      <FieldFrame isErrorFirst label={t('reminders.form.days')} aside={hint} error={fieldState.error?.message}>
        <View role="group" aria-label={t('reminders.form.days')} className="flex-row flex-wrap gap-2">
          {WEEKDAYS.map((day) => (
            <Chip
              key={day}
              role="checkbox"
              label={t(`reminders.weekdays.day${day}`)}
              isChosen={field.value.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </View>
      </FieldFrame>
    </View>
  );
}

function Period({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const start = useController({ control, name: 'start_date', rules: { deps: ['end_date', 'days'] } });
  const end = useController({ control, name: 'end_date', rules: { deps: 'days' } });
  const frame = useRevealAsFocus(start.field.ref);
  const lastFrame = useRevealAsFocus(end.field.ref);
  const lastDay = end.field.value;
  return (
    <View ref={frame} className="gap-4">
      <DateTimeField
        mode="date"
        label={t('reminders.form.firstDay')}
        value={start.field.value}
        onChange={start.field.onChange}
        error={start.fieldState.error?.message}
      />
      <Chip
        role="checkbox"
        isRow
        label={t('reminders.form.ends')}
        isChosen={lastDay !== null}
        onPress={() => end.field.onChange(lastDay === null ? start.field.value : null)}
      />
      {lastDay !== null && (
        <View ref={lastFrame}>
          <DateTimeField
            mode="date"
            label={t('reminders.form.lastDay')}
            value={lastDay}
            onChange={end.field.onChange}
            error={end.fieldState.error?.message}
          />
        </View>
      )}
    </View>
  );
}

/** The same for a patient and for an assistant. */
export function ReminderFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: kind } = useController({ control, name: 'kind' });
  const kinds = REMINDER_KINDS.map((value) => ({ value, label: t(`reminders.kinds.${value}`) }));
  return (
    <>
      <Choice label={t('reminders.form.kind')} options={kinds} value={kind.value} onChange={kind.onChange} />
      <FormField
        control={control}
        name="title"
        label={t('reminders.form.title')}
        hint={t('reminders.form.titleHint')}
      />
      <Times control={control} />
      <Days control={control} />
      <Period control={control} />
    </>
  );
}
