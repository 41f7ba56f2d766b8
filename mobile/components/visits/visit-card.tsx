import type { Visit } from '@telehf/domain/visits/schemas';
import { JOIN_OPENS_BEFORE, type Party, type VisitStatus } from '@telehf/domain/visits/states';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardHeader, DetailLine } from '@/components/ui/card';
import { type Look, Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { formatDayAndTime, formatTime } from '@/lib/format';
import { isUpcoming, joinRefusal, openCall } from '@/lib/visits/joining';
import { useIsOnline } from '@/store/hooks';

const LOOKS: Record<VisitStatus | 'overdue', Look> = {
  scheduled: { tone: 'info', icon: 'calendar' },
  live: { tone: 'success', icon: 'video' },
  completed: { tone: 'success', icon: 'check-circle' },
  no_show: { tone: 'warning', icon: 'user-x' },
  aborted: { tone: 'warning', icon: 'phone-off' },
  cancelled: { tone: 'neutral', icon: 'x-circle' },
  overdue: { tone: 'danger', icon: 'alert-circle' },
};

interface VisitCardProps {
  visit: Visit;
  now: number;
  /** Whom the reader meets, or who meet. */
  who: string;
  children?: ReactNode;
}

export function VisitCard({ visit, now, who, children }: VisitCardProps): ReactElement {
  const { t } = useTranslation();
  const status = visit.note_overdue ? 'overdue' : visit.status;
  return (
    <Card>
      <CardHeader
        title={formatDayAndTime(visit.starts_at, now)}
        status={<Pill {...LOOKS[status]} label={t(`visits.status.${status}`)} />}
      />
      <View className="flex-row flex-wrap gap-x-5 gap-y-1">
        <DetailLine icon="video">{who}</DetailLine>
        <DetailLine icon="clock">{t('visits.minutes', { minutes: visit.duration_min })}</DetailLine>
        {visit.series_id && <DetailLine icon="repeat">{t('visits.weekly')}</DetailLine>}
        {visit.follow_up && <DetailLine icon="flag">{t('visits.note.followUp')}</DetailLine>}
      </View>
      {visit.note ? <Text selectable>{visit.note}</Text> : null}
      {children}
    </Card>
  );
}

/** Active only inside the join window. Until then, it says when that opens. */
export function JoinButton({ visit, party, now }: { visit: Visit; party: Party; now: number }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isUpcoming(visit, party, now)) return null;
  const isEarly = joinRefusal(visit, party, now) !== undefined;
  const time = formatTime(Date.parse(visit.starts_at) - JOIN_OPENS_BEFORE);
  return (
    <View className="gap-2">
      <Button
        icon="video"
        label={t('visits.join')}
        disabled={isEarly || !isOnline}
        onPress={() => openCall(visit.id)}
      />
      {(isEarly || !isOnline) && (
        <Text variant="small" colour="muted" className="text-center">
          {isEarly ? t('visits.opensAt', { time }) : t('visits.needsConnection')}
        </Text>
      )}
    </View>
  );
}
