import type { ServerMessage } from '@telehf/domain/socket';
import { PARTIES } from '@telehf/domain/visits/states';
import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { navigate, replace, useOpenCall } from '@/lib/navigation';
import { useServerMessages } from '@/lib/realtime/use-server-messages';
import { CONNECTING_TIME, counterpartOf, partyOf } from '@/lib/visits/joining';
import { arrivalIn, ringingVisit, withMet } from '@/lib/visits/ringing';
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
  const { id: accountId, role } = useAccount();
  const party = partyOf(role);
  const call = useOpenCall();
  const openVisitId = call?.id;
  const isInCall = call?.joined === 'yes';
  // The preview and the call say for themselves who is there.
  const attendedId = call?.joined === 'no' ? undefined : openVisitId;
  const now = useNow();
  const isSocketOpen = useAppSelector((state) => state.connection.isSocketOpen);
  const cached = useSource(visitsSource).data;
  const hosted = role === 'specialist' && ({ assistant_id: accountId, only: 'open' } as const);
  const live = useVisitsInfiniteQuery(
    { query: { status: 'live', order: 'desc', ...hosted } },
    { skip: party === 'patient' },
  );
  /** Arrivals that need no ring: those met in a call, and those dismissed. */
  const [known, setKnown] = useState<string[]>([]);
  const [putOff, setPutOff] = useState<string[]>([]);

  const follow = useCallback(
    (message: ServerMessage) => {
      if (message.type !== 'visit.state') return;
      const isOwnCall = isInCall && openVisitId === message.visit_id;
      // The answer to a join can come before `isInCall` is true.
      if (attendedId === message.visit_id) setKnown((arrivals) => withMet(arrivals, message, party));
      if (message.ice_servers) return;
      const reload = (): void => {
        reloadVisits();
        // A call needs the whole of a poor connection, so the cached data waits until it is over.
        if (party === 'patient' && !isOwnCall) void refresh();
      };
      const isMeeting = openVisitId === message.visit_id && PARTIES.every((side) => message.join_ids[side]);
      if (isMeeting) setTimeout(reload, CONNECTING_TIME);
      else reload();
    },
    [party, isInCall, openVisitId, attendedId, refresh, reloadVisits],
  );
  useEffect(() => (isInCall ? () => void refresh() : undefined), [isInCall, refresh]);
  useServerMessages(follow, reloadVisits);

  // Put off during a call, someone who is still waiting is named again after it.
  if (!isInCall && putOff.length > 0) setPutOff([]);

  const others = (party === 'patient' ? cached : live.data?.pages[0]?.items)?.filter(({ id }) => id !== attendedId);
  const visit = ringingVisit(others ?? [], party, [...known, ...putOff], now);
  if (!visit || !isSocketOpen) return null;
  // A host first finishes with the patient whom they are talking to.
  const canJoin = party === 'patient' || !isInCall;
  return (
    <WaitingBanner
      key={arrivalIn(visit, party)}
      name={counterpartOf(visit, party)}
      onJoin={canJoin ? () => (openVisitId ? replace : navigate)('Call', { id: visit.id }) : undefined}
      onDismiss={() => (isInCall ? setPutOff : setKnown)((arrivals) => [...arrivals, arrivalIn(visit, party)])}
    />
  );
}
