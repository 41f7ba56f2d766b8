import type { FiguresQuery as Period } from '@telehf/domain/figures/schemas';
import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type * as z from 'zod';

import { Choice, type Option } from '@/components/ui/choice';
import { DateTimeField } from '@/components/ui/date-time-field';
import { ErrorNotice } from '@/components/ui/notice';
import { toLocalDate } from '@/lib/format';
import { issueText } from '@/lib/forms';

export function lastDays(days: number, now: number): Period {
  return { from: toLocalDate(addDays(now, 1 - days).getTime()), to: toLocalDate(now) };
}

export function periodError(schema: z.ZodType<Period>, period: Period): string | undefined {
  const issue = schema.safeParse(period, { reportInput: true }).error?.issues[0];
  return issue && issueText(issue);
}

interface PeriodFieldsProps {
  presets: Option<Period>[];
  value: Period;
  error: string | undefined;
  onChange(period: Period): void;
}

/** A usual period in one tap, or any other by its first and last day. */
export function PeriodFields({ presets, value, error, onChange }: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation();
  const options = presets.map(({ label }, index) => ({ label, value: index }));
  const chosen = presets.findIndex(({ value: { from, to } }) => from === value.from && to === value.to);
  return (
    <>
      <View className="flex-row flex-wrap items-end gap-3">
        <View className="max-w-full grow">
          <Choice
            label={t('vitals.period')}
            options={options}
            value={chosen}
            onChange={(index) => onChange(presets[index]?.value ?? value)}
          />
        </View>
        <View className="shrink grow basis-[340px] flex-row flex-wrap gap-3">
          {(['from', 'to'] as const).map((end) => (
            <View key={end} className="shrink grow basis-[160px]">
              <DateTimeField
                mode="date"
                label={t(`figures.${end}`)}
                value={value[end]}
                onChange={(day) => onChange({ ...value, [end]: day })}
              />
            </View>
          ))}
        </View>
      </View>
      <ErrorNotice text={error} />
    </>
  );
}
