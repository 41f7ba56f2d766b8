import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailLine } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { dayOf, slotText } from '@/lib/visits/diary';
import { useVisitsInfiniteQuery } from '@/store/visits/endpoints';

/** Helps to pick a free time. Without it the form still works, since the server refuses an overlap. */
export function TakenSlots({ day }: { day: number }): ReactElement {
  const { t } = useTranslation();
  const { currentData, isError } = useVisitsInfiniteQuery({ query: { ...dayOf(day), only: 'open' } });
  const visits = currentData?.pages[0]?.items;
  return (
    <View className="gap-1 rounded-[12px] bg-subtle p-3">
      <Text variant="label">{t('visits.schedule.sameDay')}</Text>
      {visits?.map((visit) => (
        <DetailLine key={visit.id} icon="clock">{`${slotText(visit)} · ${visit.patient_name}`}</DetailLine>
      ))}
      {!visits?.length && (
        <Text variant="small" colour="muted">
          {t(visits ? 'visits.schedule.sameDayFree' : isError ? 'common.couldNotLoad' : 'common.loading')}
        </Text>
      )}
    </View>
  );
}
