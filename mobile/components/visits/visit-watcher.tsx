import type { ServerMessage } from '@telehf/domain/socket';
import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { useOpenCall } from '@/lib/navigation';
import { useServerMessages } from '@/lib/realtime/use-server-messages';
import { callMode, counterpartOf, isWaitedFor, joinRefusal, openCall, partyOf } from '@/lib/visits/joining';
import { useAction, useAppSelector, useReload } from '@/store/core';
import { useNow } from '@/store/device';
import { useAccount } from '@/store/session';
import { refreshSources, useSource } from '@/store/sync';
import { visitsSource } from '@/store/sync/sources';
import { useVisitsInfiniteQuery } from '@/store/visits/endpoints';

import { WaitingBanner } from './waiting-banner';

/** Keeps the visits on every screen current, and says when someone is waiting in one. */
export function VisitWatcher(): ReactElement | null {
  const reloadVisits = useReload('Visits');
  const refresh = useAction(refreshSources);
  const party = partyOf(useAccount().role);
  const call = useOpenCall();
  const openVisitId = call?.id;
  const isInCall = callMode(call?.joined) !== undefined;
  const now = useNow();
  const isSocketOpen = useAppSelector((state) => state.connection.isSocketOpen);
  const cached = useSource(visitsSource).data;
  const live = useVisitsInfiniteQuery({ query: { status: 'live', order: 'desc' } }, { skip: party === 'patient' });
  const [dismissed, setDismissed] = useState<string[]>([]);
  const [putOff, setPutOff] = useState<string[]>([]);

  const follow = useCallback(
    (message: ServerMessage) => {
      if (message.type !== 'visit.state' || message.ice_servers) return;
      if (message.arrived && message.arrived !== party)
        setDismissed((ids) => ids.filter((id) => id !== message.visit_id));
      reloadVisits();
      // A call needs the whole of a poor connection, so the cached data waits until it is over.
      if (party === 'patient' && !(isInCall && openVisitId === message.visit_id)) void refresh();
    },
    [party, isInCall, openVisitId, refresh, reloadVisits],
  );
  useEffect(() => (isInCall ? () => void refresh() : undefined), [isInCall, refresh]);
  useServerMessages(follow, reloadVisits);

  // Whoever has just hung up knows that the other side is still there.
  if (openVisitId && !dismissed.includes(openVisitId)) setDismissed([...dismissed, openVisitId]);

  // Put off during a call, someone who is still waiting is named again after it.
  if (!isInCall && putOff.length > 0) setPutOff([]);

  const hidden = [...dismissed, ...putOff];
  const visit = (party === 'patient' ? cached : live.data?.pages[0]?.items)?.find(
    (candidate) =>
      !hidden.includes(candidate.id) && isWaitedFor(candidate, party) && !joinRefusal(candidate, party, now),
  );
  if (!visit || !isSocketOpen) return null;
  // An assistant first finishes with the patient whom they are talking to.
  const canJoin = party === 'patient' || !isInCall;
  return (
    <WaitingBanner
      key={visit.id}
      name={counterpartOf(visit, party)}
      onJoin={canJoin ? () => openCall(visit.id, openVisitId ? 'replace' : 'navigate') : undefined}
      onDismiss={() => (isInCall ? setPutOff : setDismissed)((ids) => [...ids, visit.id])}
    />
  );
}
