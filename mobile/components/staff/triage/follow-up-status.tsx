import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Look, Pill } from '@/components/ui/pill';

const LOOKS = {
  due: { tone: 'warning', icon: 'clock' },
  worsening: { tone: 'warning', icon: 'trending-up' },
  watching: { tone: 'info', icon: 'eye' },
  seen: { tone: 'neutral', icon: 'eye' },
} satisfies Record<string, Look>;

type FollowUpStatus = keyof typeof LOOKS;

/** The most pressing, if the patient has any. */
export function followUpStatus({ rechecks, worsening, worsening_seen_until }: PatientSummary): FollowUpStatus | null {
  if (rechecks[0]?.is_due) return 'due';
  if (worsening.length > 0 && !worsening_seen_until) return 'worsening';
  if (rechecks.length > 0) return 'watching';
  return worsening.length > 0 ? 'seen' : null;
}

export function FollowUpPill({ status }: { status: FollowUpStatus }): ReactElement {
  return <Pill {...LOOKS[status]} label={useTranslation().t(`followUp.status.${status}`)} />;
}
