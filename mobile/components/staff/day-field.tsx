import { addDays } from 'date-fns/addDays';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Choice, type Option } from '@/components/ui/choice';
import { DateTimeField } from '@/components/ui/date-time-field';
import type { Bound } from '@/components/ui/field';
import { PickedField } from '@/components/ui/picked-field';
import { toLocalDate } from '@/lib/format';
import { useNow } from '@/store/device';

const OTHER = 'other';

interface DayFieldProps<Typed extends FieldValues, Parsed> extends Bound<Typed, Parsed> {
  label: string;
  hint?: string;
  /** Offers "no day" in these words, where otherwise the first choice is today. */
  noneLabel?: string;
}

/** A day soon, in one tap, or any other from a calendar. */
export function DayField<Typed extends FieldValues, Parsed>({
  hint,
  noneLabel,
  ...bound
}: DayFieldProps<Typed, Parsed>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [isPicking, setPicking] = useState(false);
  const inDays = (days: number): string => toLocalDate(addDays(now, days).getTime());
  const soon: Option<string>[] = [
    noneLabel ? { value: '', label: noneLabel } : { value: inDays(0), label: t('common.today') },
    { value: inDays(1), label: t('common.tomorrow') },
    ...[3, 7].map((count) => ({ value: inDays(count), label: t('followUp.inDays', { count }) })),
  ];
  return (
    <PickedField {...bound}>
      {({ label, value, error, onChange }) => {
        const isOther = isPicking || !soon.some((option) => option.value === value);
        return (
          <View className="gap-2">
            <Choice
              {...{ label, hint }}
              error={isOther ? undefined : error}
              options={[...soon, { value: OTHER, label: t('followUp.otherDay') }]}
              value={isOther ? OTHER : value}
              onChange={(chosen) => {
                setPicking(chosen === OTHER);
                if (chosen !== OTHER) onChange(chosen);
              }}
            />
            {isOther && <DateTimeField isLabelHidden mode="date" {...{ label, value, error, onChange }} />}
          </View>
        );
      }}
    </PickedField>
  );
}
