import type { Visit } from '@telehf/domain/visits/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DetailLine } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDayAndTime, toLocalDate } from '@/lib/format';
import { navigate } from '@/lib/navigation';
import { firstJoinTime, isUpcoming, isWaitedFor, joinRefusal } from '@/lib/visits/joining';
import { useIsOnline } from '@/store/connection';

import { VisitCard } from './visit-card';

/** Active only inside the join window. Until then, it says when that opens. */
function JoinButton({ visit, now }: { visit: Visit; now: number }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isEarly = joinRefusal(visit, 'patient', now) !== undefined;

  function remark(): string | undefined {
    const isToday = toLocalDate(visit.starts_at) === toLocalDate(now);
    if (isEarly) return t(isToday ? 'visits.opensAt' : 'visits.opensThatDay', { time: firstJoinTime(visit) });
    if (!isOnline) return t('visits.needsConnection');
    return isWaitedFor(visit, 'patient') ? t('visits.alreadyThere', { name: visit.assistant_name }) : undefined;
  }

  const text = remark();
  return (
    <View className="gap-2">
      <Button
        kind={isEarly || !isOnline ? 'secondary' : 'primary'}
        icon="video"
        label={t('visits.join')}
        disabled={isEarly || !isOnline}
        onPress={() => navigate('Call', { id: visit.id })}
      />
      {text ? (
        <Text variant="small" colour="muted" className="text-center">
          {text}
        </Text>
      ) : null}
    </View>
  );
}

export function PatientVisitCard({
  visit,
  now,
  hasJoin,
}: {
  visit: Visit;
  now: number;
  hasJoin: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <VisitCard
      visit={visit}
      now={now}
      details={
        <>
          <DetailLine icon="video">{t('visits.with', { name: visit.assistant_name })}</DetailLine>
          {visit.status === 'scheduled' && visit.moved_from ? (
            <DetailLine icon="calendar">
              {t('visits.news.formerTime', { when: formatDayAndTime(visit.moved_from, now) })}
            </DetailLine>
          ) : null}
        </>
      }
    >
      {hasJoin && isUpcoming(visit, 'patient', now) && <JoinButton visit={visit} now={now} />}
    </VisitCard>
  );
}
