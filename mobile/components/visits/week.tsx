import { MINUTE } from '@telehf/domain/time';
import type { Visit, VisitsQuery } from '@telehf/domain/visits/schemas';
import { MAX_PAGE_SIZE } from '@telehf/domain/wire';
import { isSameDay } from 'date-fns/isSameDay';
import { isWeekend } from 'date-fns/isWeekend';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TONES } from '@/constants/tones';
import { formatLongDate, formatTime, formatWeekday } from '@/lib/format';
import { dayOf, weekOf } from '@/lib/visits/diary';
import { useVisitsInfiniteQuery } from '@/store/visits/endpoints';

import { STANDING_LOOKS, standingForStaff } from './visit-card';

/** Seven days have to fit across a phone. */
const CAPPED = 1.3;

/** An overview. The chosen day's list has the words, and what can be done. */
function Tile({ visit }: { visit: Visit }): ReactElement {
  const standing = standingForStaff(visit);
  const { tone, icon } = STANDING_LOOKS[standing];
  const { ground, ink } = TONES[tone];
  return (
    <View className={`rounded-[8px] px-1.5 py-1 ${ground}`}>
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="label" colour={ink}>
          {formatTime(visit.starts_at)}
        </Text>
        {standing !== 'scheduled' && <Icon name={icon} size={14} colour={ink} />}
      </View>
      <Text variant="small" numberOfLines={1}>
        {visit.patient_name}
      </Text>
      {visit.patient_code !== visit.patient_name && (
        <Text variant="small" colour={ink} numberOfLines={1}>
          {visit.patient_code}
        </Text>
      )}
    </View>
  );
}

interface WeekProps {
  /** The chosen day. */
  day: number;
  now: number;
  whose: Pick<VisitsQuery, 'assistant_id'>;
  /** Each day as a column of its visits. Without it, only their number. */
  hasColumns: boolean;
  onChoose(day: number): void;
}

export function Week({ day: chosen, now, whose, hasColumns, onChoose }: WeekProps): ReactElement {
  const { t } = useTranslation();
  const query = { ...whose, ...dayOf(startOfISOWeek(chosen).getTime(), 7), limit: MAX_PAGE_SIZE };
  const { currentData } = useVisitsInfiniteQuery({ query }, { pollingInterval: MINUTE });
  const week = currentData?.pages[0]?.items.filter(({ status }) => status !== 'cancelled');

  return (
    <View role="radiogroup" aria-label={t('hosting.agenda.week')} className="flex-row gap-1">
      {weekOf(chosen).map((day) => {
        const visits = week?.filter(({ starts_at }) => isSameDay(starts_at, day));
        const isChosen = isSameDay(day, chosen);
        const isNarrow = hasColumns && isWeekend(day) && !visits?.length;
        const count = visits && t('hosting.agenda.count', { count: visits.length });
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={isChosen}
            aria-label={[formatLongDate(day), count].filter(Boolean).join(', ')}
            frame={`min-w-0 border-2 bg-surface ${isNarrow ? 'w-12' : 'flex-1'} ${isChosen ? 'border-link' : 'border-line'}`}
            className={hasColumns ? 'min-h-80 gap-1 p-1' : 'py-1'}
            onPress={() => onChoose(day)}
          >
            <View className="items-center py-1">
              <Text variant="caption" colour="muted" maxFontSizeMultiplier={CAPPED}>
                {formatWeekday(day)}
              </Text>
              <View className={`min-w-8 items-center rounded-full ${isSameDay(day, now) ? 'bg-primary' : ''}`}>
                <Text
                  variant="heading"
                  colour={isSameDay(day, now) ? 'on-primary' : 'ink'}
                  maxFontSizeMultiplier={CAPPED}
                >
                  {new Date(day).getDate()}
                </Text>
              </View>
              {!hasColumns && (
                <View className="flex-row items-center gap-0.5">
                  {visits?.length ? <Icon name="video" size={12} /> : null}
                  <Text variant="small" colour="muted" maxFontSizeMultiplier={CAPPED}>
                    {visits?.length || '–'}
                  </Text>
                </View>
              )}
            </View>
            {hasColumns && visits?.map((visit) => <Tile key={visit.id} visit={visit} />)}
          </Touchable>
        );
      })}
    </View>
  );
}
