import { useIsFocused } from '@react-navigation/native';
import { SECOND } from '@telehf/domain/time';
import { factsOf, type Visit } from '@telehf/domain/visits/schemas';
import { awaitsNote, type Party } from '@telehf/domain/visits/states';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { Loaded } from '@/components/ui/states';
import type { Ending } from '@/lib/call/engine';
import { formatDayAndTime } from '@/lib/format';
import { HOME, replace, useParams, useSetParams } from '@/lib/navigation';
import { counterpartOf, joinRefusal, partyOf } from '@/lib/visits/joining';
import { originOf } from '@/lib/visits/origin';
import { useNow } from '@/store/device';
import { useAccount } from '@/store/session';
import { useSource } from '@/store/sync';
import { visitsSource } from '@/store/sync/sources';
import { useVisitQuery } from '@/store/visits/endpoints';

import { Attendance } from './attendance';
import { OutOfCall } from './out-of-call';
import { CallFrame } from './parts';

const ENDINGS_BEFORE_NOTE: Ending[] = ['hung_up', 'connection_lost', 'visit_over'];

function VisitCall({ visit, party }: { visit: Visit; party: Party }): ReactElement | null {
  const isFocused = useIsFocused();
  const now = useNow(5 * SECOND);
  const { task, alert, patient } = useParams<'Call'>();
  const setParams = useSetParams<'Call'>();
  const refusal = joinRefusal(visit, party, now);
  const [isInCall, setInCall] = useState(false);
  const [ending, setEnding] = useState<Ending>();
  const leadsToNote = party === 'assistant' && awaitsNote(factsOf(visit));

  const onPresence = useCallback(
    (isPresent: boolean) => {
      setInCall(isPresent);
      // For the idle lock and the ringing, which stand beside the screens.
      setParams({ joined: isPresent ? 'yes' : undefined });
    },
    [setParams],
  );

  const onEnded = useCallback(
    (reason: Ending) => {
      setInCall(false);
      setEnding(reason);
      if (leadsToNote && ENDINGS_BEFORE_NOTE.includes(reason))
        replace('Note', { id: visit.id, ...originOf({ task, alert, patient }) });
      else setParams({ joined: 'no' });
    },
    [leadsToNote, visit.id, task, alert, patient, setParams],
  );

  // Covered by another screen, such as a tapped notification's, it must not go on sending picture and sound.
  if (!isFocused && isInCall) setInCall(false);
  if (!isFocused) return null;
  const reason = ending ?? refusal;
  if (isInCall || !reason) return <Attendance visit={visit} party={party} onPresence={onPresence} onEnded={onEnded} />;

  return (
    <CallFrame title={counterpartOf(visit, party)} subtitle={formatDayAndTime(visit.starts_at, now)}>
      <OutOfCall
        visit={visit}
        party={party}
        reason={reason}
        onRejoin={refusal || ending === 'visit_over' ? undefined : () => setEnding(undefined)}
      />
    </CallFrame>
  );
}

export function CallScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'Call'>();
  const { role } = useAccount();
  const party = partyOf(role);
  const query = useVisitQuery({ id });
  // A patient on a slow network need not wait for what their device already holds.
  const cached = useSource(visitsSource).data?.find((candidate) => candidate.id === id);
  const visit = query.currentData ?? cached;
  if (visit) return <VisitCall key={id} visit={visit} party={party} />;
  return (
    <Screen title={t('visits.title')} back={HOME[role]}>
      <Loaded query={{ ...query, data: undefined }}>{() => null}</Loaded>
    </Screen>
  );
}
