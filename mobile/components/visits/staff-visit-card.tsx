import type { Visit } from '@telehf/domain/visits/schemas';
import { isOver } from '@telehf/domain/visits/states';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { DetailLine } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { isWaitedFor } from '@/lib/visits/joining';
import { useAccount } from '@/store/session';

import { CallTestLine } from './call-test-line';
import { VisitCard } from './visit-card';
import { ConnectionLine, NoteText } from './visit-record';

interface StaffVisitCardProps {
  visit: Visit;
  now: number;
  isPatientKnown?: boolean;
  isDayKnown?: boolean;
  actions?: ButtonProps[];
  children?: ReactNode;
}

export function StaffVisitCard({ isPatientKnown, children, ...card }: StaffVisitCardProps): ReactElement {
  const { t } = useTranslation();
  const { visit, now } = card;
  const { patient_code, patient_name, assistant_id, assistant_name } = visit;
  const people = [
    !isPatientKnown && patient_code !== patient_name && patient_code,
    assistant_id !== useAccount().id && assistant_name,
  ].filter(Boolean);
  const isAhead = !isOver(visit.status) && !visit.joined.includes('patient');
  const wasAttempted = visit.joined.length > 0 && visit.present.length === 0 && !visit.by_phone;
  return (
    <VisitCard
      {...card}
      name={isPatientKnown ? undefined : patient_name}
      note={<NoteText visit={visit} now={now} />}
      details={
        <>
          {people.length > 0 && <DetailLine icon="user">{people.join(' · ')}</DetailLine>}
          {visit.series_id && <DetailLine icon="repeat">{t('hosting.weekly')}</DetailLine>}
          {visit.follow_up && <DetailLine icon="flag">{t('hosting.note.followUp')}</DetailLine>}
          {isAhead && <CallTestLine test={visit.call_test} now={now} />}
          {wasAttempted && <ConnectionLine visit={visit} />}
        </>
      }
    >
      {isWaitedFor(visit, 'assistant') && (
        <Notice tone="success" icon="user" text={t('visits.alreadyThere', { name: patient_name })} />
      )}
      {children}
    </VisitCard>
  );
}
