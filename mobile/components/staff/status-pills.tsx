import type { Alert, AlertTrigger } from '@telehf/domain/alerts/schemas';
import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Look, Pill } from '@/components/ui/pill';

export const LOOKS = {
  high: { tone: 'danger', icon: 'alert-octagon' },
  low: { tone: 'warning', icon: 'alert-triangle' },
  escalated: { tone: 'info', icon: 'arrow-up-right' },
  acknowledged: { tone: 'success', icon: 'check' },
  closed: { tone: 'neutral', icon: 'check-circle' },
  enrolled: { tone: 'neutral', icon: 'log-in' },
  ended: { tone: 'neutral', icon: 'user-x' },
} satisfies Record<string, Look>;

export function StatusPill({ status }: { status: keyof typeof LOOKS }): ReactElement {
  return <Pill {...LOOKS[status]} label={useTranslation().t(`staff.status.${status}`)} />;
}

/** An open alert shows its severity, any other its status. */
export function shownStatus({ status, severity }: Alert): keyof typeof LOOKS {
  return status === 'open' ? severity : status;
}

export function AlertPill({ alert }: { alert: Alert }): ReactElement {
  return <StatusPill status={shownStatus(alert)} />;
}

export function ParticipationPill({ status }: Pick<PatientSummary, 'status'>): ReactElement | null {
  return status === 'active' ? null : <StatusPill status={status} />;
}

export function ReadingChangePill({ trigger }: { trigger: AlertTrigger | null }): ReactElement | null {
  const { t } = useTranslation();
  const change = trigger?.reading_change;
  if (!change) return null;
  return (
    <Pill tone="neutral" icon={change === 'edited' ? 'edit-2' : 'trash-2'} label={t(`staff.readingChange.${change}`)} />
  );
}
