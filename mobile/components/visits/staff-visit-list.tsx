import { MINUTE, SECOND } from '@telehf/domain/time';
import { factsOf, type Visit, type VisitsQuery } from '@telehf/domain/visits/schemas';
import { awaitsNote } from '@telehf/domain/visits/states';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { HeldRows, useSurroundingHold } from '@/components/ui/held-area';
import { Notice } from '@/components/ui/notice';
import { Paged } from '@/components/ui/paged';
import { Text } from '@/components/ui/text';
import { useHeldOrder } from '@/components/ui/use-held-order';
import { navigate } from '@/lib/navigation';
import { clashes } from '@/lib/visits/diary';
import { isWaitedFor, joinRefusal, openCall } from '@/lib/visits/joining';
import { useIsOnline } from '@/store/connection';
import { useNow } from '@/store/device';
import { useAccount } from '@/store/session';
import { useVisitsInfiniteQuery } from '@/store/visits/endpoints';

import { CancelDialog } from './cancel-dialog';
import { VisitCard } from './visit-card';

interface StaffVisitListProps {
  query: Partial<VisitsQuery>;
  /** Narrows the list in a way that the server does not offer. */
  keep?(visit: Visit): boolean;
  heading?: string;
  /** Stands before the first visit. */
  lead?: ReactNode;
  /** Without it, the list is an aside: it shows nothing, not even its heading, until it has a visit or an error. */
  empty?: ReactNode;
  isOneDay?: boolean;
}

export function StaffVisitList({
  query,
  keep,
  heading,
  lead,
  empty,
  isOneDay,
}: StaffVisitListProps): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const isAssistant = account.role === 'assistant';
  const isOnline = useIsOnline();
  const now = useNow(5 * SECOND);
  // A note falls overdue with time alone, which no message tells of.
  const result = useVisitsInfiniteQuery({ query }, { pollingInterval: MINUTE });
  const [cancelling, setCancelling] = useState<Visit>();
  const pages = result.currentData?.pages;
  const visits = pages?.flatMap((page) => (keep ? page.items.filter(keep) : page.items));
  const hold = useSurroundingHold();
  // Another day or a further page is the user's own doing.
  const epoch = JSON.stringify([hold?.epoch, query, pages?.length]);
  const isAside = empty === undefined;
  const { rows, error } = useHeldOrder(visits, hold && { ...hold, epoch }, {
    error: result.error,
    holdsWhenEmpty: isAside,
  });
  const hasVisits = rows.length > 0;
  if (isAside && !hasVisits && !(error && isOnline)) return null;

  function closeDialog(): void {
    setCancelling(undefined);
    // The pointer was on the dialog, and a dialog that goes does not say that the pointer has left.
    hold?.setHeld(false);
  }

  function actionsOf(visit: Visit): ButtonProps[] {
    const actions: (ButtonProps | false)[] = [
      isAssistant &&
        !joinRefusal(visit, 'assistant', now) && {
          kind: visit.joined.length > 1 && visit.present.length === 0 ? 'secondary' : 'primary',
          icon: 'video',
          label: t('visits.join'),
          onPress: () => openCall(visit.id),
        },
      isAssistant &&
        awaitsNote(factsOf(visit)) && {
          kind: 'secondary',
          icon: 'edit-2',
          label: t('visits.note.write'),
          onPress: () => navigate('Note', { id: visit.id }),
        },
      !query.patient_id && {
        kind: 'secondary',
        label: t('visits.openPatient'),
        onPress: () => navigate('Patient', { id: visit.patient_id }),
      },
      isAssistant &&
        visit.status === 'scheduled' && {
          kind: 'secondary',
          label: t('visits.cancel.action'),
          onPress: () => setCancelling(visit),
        },
    ];
    return actions.filter((action) => action !== false);
  }

  function card(visit: Visit): ReactElement {
    const { patient_code, patient_name, assistant_id, assistant_name } = visit;
    const details = [
      !query.patient_id && patient_code !== patient_name && patient_code,
      assistant_id !== account.id && assistant_name,
    ];
    return (
      <VisitCard
        visit={visit}
        now={now}
        isDayKnown={isOneDay}
        name={query.patient_id ? undefined : patient_name}
        detail={details.filter(Boolean).join(' · ')}
        actions={actionsOf(visit)}
      >
        {isWaitedFor(visit, 'assistant') && (
          <Notice tone="success" icon="user" text={t('visits.alreadyThere', { name: patient_name })} />
        )}
        {clashes(visit, visits ?? []) && <Notice tone="warning" text={t('visits.clash')} />}
      </VisitCard>
    );
  }

  return (
    <>
      {heading ? <Text variant="heading">{heading}</Text> : null}
      {hasVisits && lead}
      <Paged query={{ ...result, error, data: pages && { pages: [{ items: rows, next: null }] } }} empty={empty}>
        {(items) => <HeldRows rows={items}>{card}</HeldRows>}
      </Paged>
      {cancelling && <CancelDialog visit={cancelling} now={now} onClose={closeDialog} />}
    </>
  );
}
