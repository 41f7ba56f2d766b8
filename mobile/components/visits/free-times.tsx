import { MAX_PAGE_SIZE } from '@telehf/domain/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailLine } from '@/components/ui/card';
import { Choice } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';
import { formatTime } from '@/lib/format';
import { dayOf, freeStarts, slotText } from '@/lib/visits/diary';
import { useNow } from '@/store/device';
import { useVisitsInfiniteQuery } from '@/store/visits/endpoints';

interface FreeTimesProps {
  day: number;
  durationMin: number;
  hostId: string;
  patientId: string;
  /** The visit that is being placed, whose own slot counts as free. */
  visitId: string;
  value: string;
  onChange(time: string): void;
}

/** When both the host and the patient are free. Without it the form still works, since the server refuses an overlap. */
export function FreeTimes({ day, durationMin, hostId, patientId, visitId, ...choice }: FreeTimesProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { currentData, isError } = useVisitsInfiniteQuery({
    query: { ...dayOf(day), only: 'open', assistant_id: hostId, or_patient_id: patientId, limit: MAX_PAGE_SIZE },
  });
  const taken = currentData?.pages[0]?.items.filter(({ id }) => id !== visitId);
  const times = taken ? freeStarts(day, durationMin, taken, now).map(formatTime) : [];
  return (
    <View className="gap-3 rounded-[12px] bg-subtle p-3">
      {times.length > 0 ? (
        <Choice
          label={t('hosting.schedule.free')}
          options={times.map((value) => ({ value, label: value }))}
          {...choice}
        />
      ) : (
        <Text variant="small" colour="muted">
          {t(taken ? 'hosting.schedule.noneFree' : isError ? 'common.couldNotLoad' : 'common.loading')}
        </Text>
      )}
      {taken && taken.length > 0 && (
        <View className="gap-1">
          <Text variant="label">{t('hosting.schedule.taken')}</Text>
          {taken.map((visit) => (
            <DetailLine key={visit.id} icon="clock">{`${slotText(visit)} · ${visit.patient_name}`}</DetailLine>
          ))}
        </View>
      )}
    </View>
  );
}
