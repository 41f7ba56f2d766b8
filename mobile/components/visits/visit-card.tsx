import type { Visit } from '@telehf/domain/visits/schemas';
import { isOver, type VisitStatus } from '@telehf/domain/visits/states';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Actions, Card, CardHeader, DetailLine } from '@/components/ui/card';
import { type Look, Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { formatDayAndTime, formatTime } from '@/lib/format';
import { isUpcoming } from '@/lib/visits/joining';
import { useAccount } from '@/store/session';

type Standing = VisitStatus | 'past' | 'unnoted' | 'overdue';

const LOOKS: Record<Standing, Look> = {
  scheduled: { tone: 'info', icon: 'calendar' },
  live: { tone: 'success', icon: 'video' },
  completed: { tone: 'success', icon: 'check-circle' },
  no_show: { tone: 'warning', icon: 'user-x' },
  aborted: { tone: 'warning', icon: 'phone-off' },
  cancelled: { tone: 'neutral', icon: 'x-circle' },
  past: { tone: 'neutral', icon: 'clock' },
  unnoted: { tone: 'warning', icon: 'edit-2' },
  overdue: { tone: 'danger', icon: 'alert-circle' },
};

/** A visit is live until its note is saved, which is not what "Live" says to a reader once everyone has left. */
function standingOf(visit: Visit, isPatient: boolean, now: number): Standing {
  const { status, joined, present } = visit;
  if (isPatient) return isOver(status) || isUpcoming(visit, 'patient', now) ? status : 'past';
  if (visit.note_overdue) return 'overdue';
  return status === 'live' && present.length === 0 && joined.length > 1 ? 'unnoted' : status;
}

interface VisitCardProps {
  visit: Visit;
  now: number;
  /** Stands in the title, after the time. */
  name?: string;
  /** Stands below the title. */
  detail?: string;
  isDayKnown?: boolean;
  actions?: ButtonProps[];
  children?: ReactNode;
}

export function VisitCard({
  visit,
  now,
  name,
  detail,
  isDayKnown,
  actions = [],
  children,
}: VisitCardProps): ReactElement {
  const { t } = useTranslation();
  const isPatient = useAccount().role === 'patient';
  const standing = standingOf(visit, isPatient, now);
  const when = isDayKnown ? formatTime(visit.starts_at) : formatDayAndTime(visit.starts_at, now);
  const title = name ? `${when} · ${name}` : when;
  return (
    // The group tells a screen reader which visit a button belongs to.
    <View role="group" aria-label={title}>
      <Card>
        <CardHeader title={title} status={<Pill {...LOOKS[standing]} label={t(`visits.status.${standing}`)} />} />
        {visit.note ? <Text selectable>{visit.note}</Text> : null}
        <View className="flex-row flex-wrap items-center justify-between gap-3">
          <View className="max-w-full flex-row flex-wrap gap-x-5 gap-y-1">
            {detail ? <DetailLine icon={isPatient ? 'video' : 'user'}>{detail}</DetailLine> : null}
            <DetailLine icon="clock">{t('visits.minutes', { minutes: visit.duration_min })}</DetailLine>
            {visit.series_id && !isPatient && <DetailLine icon="repeat">{t('visits.weekly')}</DetailLine>}
            {visit.follow_up && <DetailLine icon="flag">{t('visits.note.followUp')}</DetailLine>}
          </View>
          {actions.length > 0 && (
            <View className="max-w-full">
              <Actions>
                {actions.map((action) => (
                  <Button key={action.label} {...action} />
                ))}
              </Actions>
            </View>
          )}
        </View>
        {children}
      </Card>
    </View>
  );
}
