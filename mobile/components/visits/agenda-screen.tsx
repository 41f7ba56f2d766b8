import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { HeldArea, ShowChanges } from '@/components/ui/held-area';
import { Screen, SettingsButton } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useHold } from '@/components/ui/use-hold';
import { formatDay, formatLongDate } from '@/lib/format';
import { dayOf } from '@/lib/visits/diary';
import { useReload } from '@/store/core';
import { useNow } from '@/store/device';
import { useStateThroughLock } from '@/store/drafts/hooks';
import { useAccount } from '@/store/session';

import { StaffVisitList } from './staff-visit-list';

function AssistantsDay(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [offset, setOffset] = useStateThroughLock('agenda day', 0);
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
        <View aria-live="polite" className="flex-1">
          <Text variant="heading" className="text-center">
            {formatDay(day, now)}
          </Text>
          {Math.abs(offset) <= 1 && (
            <Text variant="small" colour="muted" className="text-center">
              {formatLongDate(day)}
            </Text>
          )}
        </View>
        <IconButton icon="chevron-right" label={t('visits.agenda.next')} onPress={() => setOffset(offset + 1)} />
      </View>
      {Math.abs(offset) > 1 && <Button kind="link" label={t('visits.agenda.toToday')} onPress={() => setOffset(0)} />}
      <StaffVisitList
        isOneDay
        query={dayOf(day)}
        empty={<EmptyState icon="calendar" title={t('visits.agenda.free')} hint={t('visits.agenda.freeHint')} />}
      />
    </>
  );
}

/** An assistant's visits by day. Specialists get the visits whose note is overdue. */
export function AgendaScreen(): ReactElement {
  const { t } = useTranslation();
  const reloadVisits = useReload('Visits');
  const isAssistant = useAccount().role === 'assistant';
  const hold = useHold();
  return (
    <Screen
      title={t(isAssistant ? 'visits.agenda.title' : 'visits.agenda.overdue')}
      action={<SettingsButton />}
      footer={hold.isBehind && <ShowChanges onPress={hold.catchUp} />}
      needsConnection
      onRefresh={reloadVisits}
    >
      <HeldArea hold={hold} className="gap-4">
        {isAssistant ? (
          <AssistantsDay />
        ) : (
          <StaffVisitList
            query={{ only: 'overdue' }}
            empty={<EmptyState icon="check" title={t('visits.agenda.noneOverdue')} />}
          />
        )}
      </HeldArea>
    </Screen>
  );
}
