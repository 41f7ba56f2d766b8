import { MINUTE, SECOND } from '@telehf/domain/time';
import type { Visit, VisitsQuery } from '@telehf/domain/visits/schemas';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeldRows, useSurroundingHold } from '@/components/ui/held-area';
import { Notice } from '@/components/ui/notice';
import { Paged } from '@/components/ui/paged';
import { Text } from '@/components/ui/text';
import { useHeldOrder } from '@/components/ui/use-held-order';
import { clashes } from '@/lib/visits/diary';
import { useIsOnline } from '@/store/connection';
import { useNow } from '@/store/device';
import { useAccount } from '@/store/session';
import { useVisitsInfiniteQuery } from '@/store/visits/endpoints';

import { CancelDialog } from './cancel-dialog';
import { StaffVisitCard } from './staff-visit-card';
import { actionsOf } from './visit-actions';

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
  const mayChange = useAccount().role !== 'admin';
  const isPatientKnown = Boolean(query.patient_id);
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

  function card(visit: Visit): ReactElement {
    const actions = actionsOf(visit, { now, mayChange, isPatientKnown, onCancel: () => setCancelling(visit) });
    return (
      <StaffVisitCard {...{ visit, now, actions, isPatientKnown }} isDayKnown={isOneDay}>
        {clashes(visit, visits ?? []) && <Notice tone="warning" text={t('hosting.clash')} />}
      </StaffVisitCard>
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
