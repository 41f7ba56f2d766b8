import type { HospitalStay, HospitalStayStatus } from '@telehf/domain/hospital-stays/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Look, Pill } from '@/components/ui/pill';
import { formatDate } from '@/lib/format';
import { i18n } from '@/lib/i18n';

const LOOKS: Record<HospitalStayStatus, Look> = {
  planned: { tone: 'neutral', icon: 'calendar' },
  in_hospital: { tone: 'info', icon: 'activity' },
  past_expected_end: { tone: 'warning', icon: 'help-circle' },
  recorded_at_home: { tone: 'warning', icon: 'help-circle' },
  discharged: { tone: 'neutral', icon: 'home' },
};

export function StayPill({ stay: { status } }: { stay: HospitalStay }): ReactElement {
  return <Pill {...LOOKS[status]} label={useTranslation().t(`hospitalStays.status.${status}`)} />;
}

export function periodText({ admitted_on, expected_until, discharged_on }: HospitalStay, format = formatDate): string {
  return i18n.t(discharged_on ? 'hospitalStays.period' : 'hospitalStays.expectedPeriod', {
    from: format(admitted_on),
    to: format(discharged_on ?? expected_until ?? admitted_on),
  });
}

/** What the stay does to the watch for missing data. */
export function meaningText({ status, home_reading_on }: HospitalStay): string | undefined {
  if (status === 'discharged') return undefined;
  return i18n.t(`hospitalStays.meaning.${status}`, { date: home_reading_on && formatDate(home_reading_on) });
}
