import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Subject } from '@/lib/advice/advice';
import { formatDayAndTime } from '@/lib/format';
import { measureWithUnit } from '@/lib/vitals/measures';
import { useNow } from '@/store/device';

/** After a week offline, a full list would push the phone number out of sight. */
const MOST_NAMED = 3;
const MEASURE_OF = { weight_kg: 'weight', systolic: 'pressure', spo2: 'spo2' } as const;

/** The values and answers that the advice is about, each with its day. */
export function AdviceSubjects({ subjects }: { subjects: Subject[] }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();

  function name(subject: Subject): string {
    if (subject.kind === 'answers') return t('today.advice.answers', { title: subject.title });
    if (subject.kind === 'entry') return t('today.advice.entry');
    const measure = MEASURE_OF[subject.field];
    return `${t(`vitals.measures.${measure}`)}: ${measureWithUnit(measure, subject.entry)}`;
  }

  return (
    <View className="gap-2 rounded-[12px] bg-surface p-3">
      {subjects.slice(0, MOST_NAMED).map((subject) => (
        <View key={subject.key}>
          <Text variant="strong">{name(subject)}</Text>
          <Text variant="small" colour="muted">
            {formatDayAndTime(subject.at, now)}
          </Text>
        </View>
      ))}
      {subjects.length > MOST_NAMED && (
        <Text variant="small">{t('today.advice.more', { number: subjects.length - MOST_NAMED })}</Text>
      )}
    </View>
  );
}
