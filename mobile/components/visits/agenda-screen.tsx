import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { HeldArea, ShowChanges } from '@/components/ui/held-area';
import { Screen, SettingsButton, useIsDesk } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useHold } from '@/components/ui/use-hold';
import { formatDay, formatShortDate } from '@/lib/format';
import { dayOf, weekOf } from '@/lib/visits/diary';
import { useReload } from '@/store/core';
import { useNow } from '@/store/device';
import { useStateThroughLock } from '@/store/drafts/hooks';
import { useAccount } from '@/store/session';

import { StaffVisitList } from './staff-visit-list';
import { Week } from './week';

/** The week, and the chosen day's visits. Specialists see those that they host, and everyone's overdue notes. */
export function AgendaScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isAssistant = account.role === 'assistant';
  const isDesk = useIsDesk();
  const hold = useHold();
  const now = useNow();
  // Counted from today, so that an agenda left open overnight moves on.
  const [offset, setOffset] = useStateThroughLock('agenda day', 0);
  const day = addDays(now, offset).getTime();
  const whose = isAssistant ? {} : { assistant_id: account.id };
  const dates = weekOf(day).map(formatShortDate);

  const week = (
    <View className={`gap-2 ${isDesk ? 'flex-1' : ''}`}>
      <View className="flex-row items-center">
        <IconButton icon="chevron-left" label={t('hosting.agenda.previous')} onPress={() => setOffset(offset - 7)} />
        <View aria-live="polite" className="flex-1">
          <Text variant="heading" className="text-center">{`${dates[0]} – ${dates[6]}`}</Text>
        </View>
        <IconButton icon="chevron-right" label={t('hosting.agenda.next')} onPress={() => setOffset(offset + 7)} />
      </View>
      <Week
        {...{ day, now, whose }}
        hasColumns={isDesk}
        onChoose={(chosen) => setOffset(differenceInCalendarDays(chosen, now))}
      />
    </View>
  );

  const toWrite = isAssistant ? (
    offset === 0 && (
      <StaffVisitList
        heading={t('hosting.agenda.unfinished')}
        query={{ only: 'unfinished', before: dayOf(now).since }}
      />
    )
  ) : (
    <StaffVisitList
      query={{ only: 'overdue' }}
      empty={<EmptyState icon="check" title={t('hosting.agenda.noneOverdue')} />}
    />
  );

  const chosenDay = (
    <>
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between">
        <Text variant="heading">
          {isAssistant ? formatDay(day, now) : t('hosting.agenda.own', { day: formatDay(day, now) })}
        </Text>
        {offset !== 0 && <Button kind="link" label={t('hosting.agenda.toToday')} onPress={() => setOffset(0)} />}
      </View>
      <StaffVisitList
        isOneDay
        query={{ ...whose, ...dayOf(day) }}
        empty={<EmptyState icon="calendar" title={t('hosting.agenda.free')} hint={t('hosting.agenda.freeHint')} />}
      />
    </>
  );

  return (
    <Screen
      title={t(isAssistant ? 'hosting.agenda.title' : 'hosting.agenda.overdue')}
      action={<SettingsButton />}
      footer={hold.isBehind && <ShowChanges onPress={hold.catchUp} />}
      column={isDesk ? 'full' : 'reading'}
      needsConnection
      onRefresh={useReload('Visits')}
    >
      <View className="flex-row items-start gap-4">
        {isDesk && week}
        <HeldArea hold={hold} className={`gap-3 ${isDesk ? 'w-1/3 min-w-[344px] max-w-[480px]' : 'flex-1'}`}>
          {!isAssistant && toWrite}
          {!isDesk && week}
          {isAssistant && toWrite}
          {chosenDay}
        </HeldArea>
      </View>
    </Screen>
  );
}
