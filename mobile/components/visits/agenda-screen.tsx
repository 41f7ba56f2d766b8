import { toInstant } from '@telehf/domain/time';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Screen, SettingsButton } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { formatDay } from '@/lib/format';
import { store } from '@/store';
import { api } from '@/store/api';
import { useAccount, useNow } from '@/store/hooks';

import { StaffVisitList } from './staff-visit-list';

/** The device's day on which `moment` falls, as a query. */
export function dayOf(moment: number): { since: string; before: string } {
  const start = startOfDay(moment);
  return { since: toInstant(start.getTime()), before: toInstant(addDays(start, 1).getTime()) };
}

function AssistantsDay(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [offset, setOffset] = useState(0);
  const day = addDays(now, offset).getTime();
  return (
    <>
      {offset === 0 && (
        <StaffVisitList
          heading={t('visits.agenda.unfinished')}
          query={{ only: 'unfinished', before: dayOf(now).since }}
        />
      )}
      <View className="flex-row items-center justify-between">
        <IconButton icon="chevron-left" label={t('visits.agenda.previous')} onPress={() => setOffset(offset - 1)} />
        <Text variant="heading" aria-live="polite">
          {formatDay(day, now)}
        </Text>
        <IconButton icon="chevron-right" label={t('visits.agenda.next')} onPress={() => setOffset(offset + 1)} />
      </View>
      <StaffVisitList
        query={dayOf(day)}
        empty={<EmptyState icon="calendar" title={t('visits.agenda.free')} hint={t('visits.agenda.freeHint')} />}
      />
    </>
  );
}

/** An assistant's visits by day. Specialists get the visits whose note is overdue. */
export function AgendaScreen(): ReactElement {
  const { t } = useTranslation();
  const isAssistant = useAccount().role === 'assistant';
  return (
    <Screen
      title={t(isAssistant ? 'visits.agenda.title' : 'visits.agenda.overdue')}
      action={<SettingsButton />}
      needsConnection
      onRefresh={() => store.dispatch(api.util.invalidateTags(['Visits']))}
    >
      {isAssistant ? (
        <AssistantsDay />
      ) : (
        <StaffVisitList
          query={{ only: 'overdue' }}
          empty={<EmptyState icon="check" title={t('visits.agenda.noneOverdue')} />}
        />
      )}
    </Screen>
  );
}
