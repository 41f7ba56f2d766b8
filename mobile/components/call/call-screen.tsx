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
import { callMode, counterpartOf, joinRefusal, partyOf } from '@/lib/visits/joining';
import { originOf } from '@/lib/visits/origin';
import { useNow } from '@/store/device';
import { useAccount } from '@/store/session';
import { useSource } from '@/store/sync';
import { visitsSource } from '@/store/sync/sources';
import { useVisitQuery } from '@/store/visits/endpoints';

import { Lobby, NoMicrophone } from './lobby';
import { OutOfCall } from './out-of-call';
import { CallFrame } from './parts';
import { Room } from './room';

const ENDINGS_BEFORE_NOTE: Ending[] = ['hung_up', 'connection_lost', 'visit_over'];

function VisitCall({ visit, party }: { visit: Visit; party: Party }): ReactElement | null {
  const isFocused = useIsFocused();
  const now = useNow(5 * SECOND);
  // Kept in the address too, so that a reload in mid-call goes straight back in.
  const { joined, task, alert, patient } = useParams<'Call'>();
  const setParams = useSetParams<'Call'>();
  const refusal = joinRefusal(visit, party, now);
  const [mode, setMode] = useState(refusal ? undefined : callMode(joined));
  const [ending, setEnding] = useState<Ending>();
  const leadsToNote = party === 'assistant' && awaitsNote(factsOf(visit));

  function join(withCamera: boolean): void {
    setMode(withCamera ? 'video' : 'sound');
    setParams({ joined: withCamera ? 'video' : 'sound' });
  }

  const onEnded = useCallback(
    (reason: Ending) => {
      setMode(undefined);
      setEnding(reason);
      if (leadsToNote && ENDINGS_BEFORE_NOTE.includes(reason))
        replace('Note', { id: visit.id, ...originOf({ task, alert, patient }) });
      else setParams({ joined: 'no' });
    },
    [leadsToNote, visit.id, task, alert, patient, setParams],
  );

  // Covered by another screen, such as a tapped notification's, it must not go on sending picture and sound.
  if (!isFocused && mode) setMode(undefined);
  if (!isFocused) return null;
  if (mode) return <Room visit={visit} party={party} withCamera={mode === 'video'} onEnded={onEnded} />;

  const reason = ending ?? refusal;
  function again(): void {
    setEnding(undefined);
    setParams({ joined: undefined });
  }
  return (
    <CallFrame title={counterpartOf(visit, party)} subtitle={formatDayAndTime(visit.starts_at, now)}>
      {reason === 'no_microphone' ? (
        <NoMicrophone onRetry={again} />
      ) : reason ? (
        <OutOfCall
          visit={visit}
          party={party}
          reason={reason}
          onRejoin={refusal || ending === 'visit_over' ? undefined : again}
        />
      ) : (
        <Lobby visit={visit} party={party} onJoin={join} />
      )}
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
