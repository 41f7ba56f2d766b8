import { MINUTE, SECOND } from '@telehf/domain/time';
import { factsOf, type Visit, type VisitsQuery } from '@telehf/domain/visits/schemas';
import { awaitsNote, isOver, plannedEnd } from '@telehf/domain/visits/states';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Actions } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { isWaitedFor, joinRefusal, openCall } from '@/lib/visits/joining';
import { useVisitsInfiniteQuery } from '@/store/endpoints/visits';
import { useAccount, useNow } from '@/store/hooks';

import { CancelDialog } from './cancel-dialog';
import { VisitCard } from './visit-card';

/** A reassignment can put two visits in one slot. */
function clashes(visit: Visit, others: Visit[]): boolean {
  const startsBeforeEndOf = (a: Visit, b: Visit): boolean =>
    Date.parse(a.starts_at) < plannedEnd(Date.parse(b.starts_at), b.duration_min);
  const rivals = others.filter((other) => other !== visit && other.assistant_id === visit.assistant_id);
  return (
    visit.status === 'scheduled' &&
    rivals.some((other) => !isOver(other.status) && startsBeforeEndOf(other, visit) && startsBeforeEndOf(visit, other))
  );
}

interface StaffVisitListProps {
  query: Partial<VisitsQuery>;
  heading?: string;
  /** Without it, an empty list shows nothing, not even its heading. */
  empty?: ReactNode;
  /** Has no buttons, for beside a call or a form. */
  isReadOnly?: boolean;
}

export function StaffVisitList({ query, heading, empty, isReadOnly }: StaffVisitListProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  const now = useNow(5 * SECOND);
  // A note falls overdue with time alone, which no message tells of.
  const result = useVisitsInfiniteQuery(query, { pollingInterval: MINUTE });
  const [cancelling, setCancelling] = useState<Visit>();
  const isAssistant = role === 'assistant';

  function whoOf(visit: Visit): string {
    if (query.patient_id) return visit.assistant_name;
    const patient = [...new Set([visit.patient_code, visit.patient_name])].join(' · ');
    return isAssistant ? patient : `${patient} – ${visit.assistant_name}`;
  }

  function actionsOf(visit: Visit): ReactElement | false {
    const buttons = [
      isAssistant && !joinRefusal(visit, 'assistant', now) && (
        <Button key="join" icon="video" label={t('visits.join')} onPress={() => openCall(visit.id)} />
      ),
      isAssistant && awaitsNote(factsOf(visit)) && (
        <Button
          key="note"
          kind="secondary"
          icon="edit-2"
          label={t('visits.note.write')}
          onPress={() => router.push(`/staff/note/${visit.id}`)}
        />
      ),
      !query.patient_id && (
        <Button
          key="patient"
          kind="secondary"
          icon="user"
          label={t('visits.openPatient')}
          onPress={() => router.push(`/staff/patient/${visit.patient_id}`)}
        />
      ),
      isAssistant && visit.status === 'scheduled' && (
        <Button
          key="cancel"
          kind="secondary"
          icon="x"
          label={t('visits.cancel.action')}
          onPress={() => setCancelling(visit)}
        />
      ),
    ].filter(Boolean);
    return buttons.length > 0 && <Actions>{buttons}</Actions>;
  }

  return (
    <Loaded query={{ ...result, data: result.currentData?.pages.flatMap((page) => page.items) }}>
      {(visits) => (
        <>
          {heading && (visits.length > 0 || empty) ? <Text variant="heading">{heading}</Text> : null}
          {visits.length === 0 && empty}
          {visits.map((visit) => (
            <VisitCard key={visit.id} visit={visit} now={now} who={whoOf(visit)}>
              {isWaitedFor(visit, 'assistant') && <Notice tone="success" icon="user" text={t('visits.patientWaits')} />}
              {clashes(visit, visits) && <Notice tone="warning" text={t('visits.clash')} />}
              {!isReadOnly && actionsOf(visit)}
            </VisitCard>
          ))}
          {result.hasNextPage && (
            <Button
              kind="link"
              label={t('common.showMore')}
              isBusy={result.isFetchingNextPage}
              onPress={() => result.fetchNextPage()}
            />
          )}
          {cancelling && <CancelDialog visit={cancelling} now={now} onClose={() => setCancelling(undefined)} />}
        </>
      )}
    </Loaded>
  );
}
