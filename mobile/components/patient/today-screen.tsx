import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Advice } from '@/components/advice/advice';
import { AskForCall, CallRequestProgress, InstructionCards } from '@/components/contact/today-cards';
import { useQuestionnaireCards } from '@/components/questionnaires/today-cards';
import { MeasuringReminder } from '@/components/reminders/measuring-reminder';
import { NotificationWarning } from '@/components/reminders/notification-warning';
import { useReminderCards } from '@/components/reminders/today-cards';
import { InstallTip, WaitsInBrowserNotice } from '@/components/sync/installation-notices';
import { SessionNotice } from '@/components/sync/session-notice';
import { SyncChip } from '@/components/sync/sync-chip';
import { Button } from '@/components/ui/button';
import { DueCard } from '@/components/ui/due-card';
import { Notice } from '@/components/ui/notice';
import { Screen, SettingsButton } from '@/components/ui/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/text-scale';
import { LaterVisit, useVisitCards } from '@/components/visits/today-cards';
import { VisitNews } from '@/components/visits/visit-news';
import { EntryCard } from '@/components/vitals/entry-card';
import { useVitalsCards } from '@/components/vitals/today-cards';
import { formatLongDate, formatTime, toLocalDate } from '@/lib/format';
import { navigate } from '@/lib/navigation';
import { useAppSelector } from '@/store/core';
import { useNow } from '@/store/device';
import { useSource } from '@/store/sync';
import { todaySource } from '@/store/sync/sources';
import { selectHistory } from '@/store/vitals';

function partOfDay(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  return hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
}

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const dues = useSource(todaySource);
  const [latest] = useAppSelector(selectHistory);
  const recorded =
    latest?.delivery !== 'refused' && latest && toLocalDate(latest.measuredAt) === toLocalDate(now)
      ? latest
      : undefined;
  const cards = [
    ...useVisitCards(now),
    ...useVitalsCards(now),
    ...useQuestionnaireCards(now),
    ...useReminderCards(now),
  ];
  // Enlarged, the banner would fill the first screen and push what is due out of sight.
  const isCramped = useIsCramped();
  const banner = <Notice tone="info" text={t('today.banner')} />;

  return (
    <Screen
      title={t(`today.greeting.${partOfDay(now)}`)}
      subtitle={formatLongDate(now)}
      action={<SettingsButton />}
      onRefresh={dues.refetch}
      footer={
        <Button
          kind={recorded ? 'secondary' : 'primary'}
          icon="plus"
          label={t('vitals.record')}
          onPress={() => navigate('Record')}
        />
      }
    >
      <Advice />
      <SessionNotice />
      <SyncChip />
      <WaitsInBrowserNotice />
      <InstructionCards now={now} />
      <CallRequestProgress now={now} />
      {!isCramped && banner}
      {recorded && (
        <DueCard
          to="History"
          icon="check"
          title={t('today.recorded')}
          subtitle={t('today.recordedAt', { time: formatTime(recorded.measuredAt) })}
        />
      )}
      <VisitNews now={now} />
      <Text variant="heading">{t('today.due')}</Text>
      {cards}
      {!dues.data && dues.error && <Notice tone="warning" text={t('today.incomplete')} />}
      {(cards.length === 0 || !dues.data) && (
        <Loaded query={dues}>
          {() => <EmptyState icon="check" title={t('today.nothingDue')} hint={t('today.nothingDueHint')} />}
        </Loaded>
      )}
      {isCramped && banner}
      <LaterVisit now={now} />
      <AskForCall />
      <NotificationWarning />
      {latest && <Text variant="heading">{t('today.lastEntry')}</Text>}
      {latest && <EntryCard entry={latest} now={now} />}
      <InstallTip />
      {recorded && <MeasuringReminder isOffer />}
    </Screen>
  );
}
