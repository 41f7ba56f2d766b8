import type { Visit } from '@telehf/domain/visits/schemas';
import { isOver, type VisitStatus } from '@telehf/domain/visits/states';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Actions, Card, CardHeader, DetailLine } from '@/components/ui/card';
import { type Look, Pill } from '@/components/ui/pill';
import { formatDayAndTime, formatTime } from '@/lib/format';
import { isUpcoming } from '@/lib/visits/joining';
import { useAccount } from '@/store/session';

type Standing = VisitStatus | 'by_phone' | 'past' | 'unnoted' | 'overdue';

export const STANDING_LOOKS: Record<Standing, Look> = {
  scheduled: { tone: 'info', icon: 'calendar' },
  live: { tone: 'success', icon: 'video' },
  completed: { tone: 'success', icon: 'check-circle' },
  by_phone: { tone: 'success', icon: 'phone' },
  no_show: { tone: 'warning', icon: 'user-x' },
  aborted: { tone: 'warning', icon: 'phone-off' },
  cancelled: { tone: 'neutral', icon: 'x-circle' },
  past: { tone: 'neutral', icon: 'clock' },
  unnoted: { tone: 'warning', icon: 'edit-2' },
  overdue: { tone: 'danger', icon: 'alert-circle' },
};

function statusOf({ status, by_phone }: Visit): Standing {
  return by_phone ? 'by_phone' : status;
}

function standingForPatient(visit: Visit, now: number): Standing {
  return isOver(visit.status) || isUpcoming(visit, 'patient', now) ? statusOf(visit) : 'past';
}

/** A visit is live until its note is saved, which is not what "Live" says to a reader once everyone has left. */
export function standingForStaff(visit: Visit): Standing {
  const { status, joined, present } = visit;
  if (visit.note_overdue) return 'overdue';
  return status === 'live' && present.length === 0 && joined.length > 1 ? 'unnoted' : statusOf(visit);
}

interface VisitCardProps {
  visit: Visit;
  now: number;
  /** Stands in the title, after the time. */
  name?: string;
  note?: ReactNode;
  /** Detail lines, which stand beside the duration. */
  details: ReactNode;
  isDayKnown?: boolean;
  actions?: ButtonProps[];
  children?: ReactNode;
}

export function VisitCard({
  visit,
  now,
  name,
  note,
  details,
  isDayKnown,
  actions = [],
  children,
}: VisitCardProps): ReactElement {
  const { t } = useTranslation();
  const isPatient = useAccount().role === 'patient';
  const standing = isPatient ? standingForPatient(visit, now) : standingForStaff(visit);
  const when = isDayKnown ? formatTime(visit.starts_at) : formatDayAndTime(visit.starts_at, now);
  const title = name ? `${when} · ${name}` : when;
  return (
    // The group tells a screen reader which visit a button belongs to.
    <View role="group" aria-label={title}>
      <Card>
        <CardHeader
          title={title}
          status={<Pill {...STANDING_LOOKS[standing]} label={t(`visits.status.${standing}`)} />}
        />
        {note}
        <View className="flex-row flex-wrap items-center justify-between gap-3">
          <View className="max-w-full flex-row flex-wrap gap-x-5 gap-y-1">
            <DetailLine icon="clock">{t('visits.minutes', { minutes: visit.duration_min })}</DetailLine>
            {details}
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
