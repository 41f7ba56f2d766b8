import { SECOND } from '@telehf/domain/time';
import { factsOf, type Visit } from '@telehf/domain/visits/schemas';
import { awaitsNote, type Party } from '@telehf/domain/visits/states';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Loaded } from '@/components/ui/states';
import type { Ending } from '@/lib/call/engine';
import { formatDayAndTime } from '@/lib/format';
import { errorText } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { callMode, counterpartOf, joinRefusal } from '@/lib/visits/joining';
import { useVisitQuery } from '@/store/endpoints/visits';
import { useAccount, useNow } from '@/store/hooks';

import { Lobby, NoMicrophone } from './lobby';
import { CallFrame, Column, Message } from './parts';
import { Room } from './room';
import { Fallback } from './stage';

const ENDINGS_BEFORE_NOTE: Ending[] = ['hung_up', 'connection_lost', 'visit_over'];

function VisitCall({ visit, party }: { visit: Visit; party: Party }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(5 * SECOND);
  // Kept in the address too, so that a reload in mid-call goes straight back in.
  const { joined } = useLocalSearchParams<{ joined?: string }>();
  const refusal = joinRefusal(visit, party, now);
  const [mode, setMode] = useState(refusal ? undefined : callMode(joined));
  const [ending, setEnding] = useState<Ending>();
  const leadsToNote = party === 'assistant' && awaitsNote(factsOf(visit));

  function join(withCamera: boolean): void {
    setMode(withCamera ? 'video' : 'sound');
    router.setParams({ joined: withCamera ? 'video' : 'sound' });
  }

  const onEnded = useCallback(
    (reason: Ending) => {
      setMode(undefined);
      setEnding(reason);
      if (leadsToNote && ENDINGS_BEFORE_NOTE.includes(reason)) router.replace(`/staff/note/${visit.id}`);
      else router.setParams({ joined: 'no' });
    },
    [leadsToNote, visit.id],
  );

  if (mode) return <Room visit={visit} party={party} withCamera={mode === 'video'} onEnded={onEnded} />;

  function content(): ReactElement {
    const again = (): void => setEnding(undefined);
    if (ending === 'no_microphone') return <NoMicrophone onRetry={again} />;
    if (!ending && !refusal) return <Lobby onJoin={join} />;
    const isLost = visit.status === 'aborted' || ending === 'connection_lost';
    const reason = ending ?? refusal ?? 'visit_over';
    const title = isLost
      ? t('visits.call.lost')
      : reason === 'hung_up'
        ? t('visits.call.ended')
        : errorText({ error: reason });
    return (
      <Column>
        <Message icon="phone-off" title={title} hint={isLost ? t('visits.call.lostHint') : undefined} />
        <Button label={t('visits.call.done')} onPress={() => goBack()} />
        {!refusal && <Button kind="secondary" icon="video" label={t('visits.call.rejoin')} onPress={again} />}
        {(isLost || reason === 'join_closed') && <Fallback visit={visit} party={party} />}
      </Column>
    );
  }

  return (
    <CallFrame
      title={t('visits.with', { name: counterpartOf(visit, party) })}
      subtitle={formatDayAndTime(visit.starts_at, now)}
    >
      {content()}
    </CallFrame>
  );
}

export function CallScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const party = useAccount().role === 'patient' ? 'patient' : 'assistant';
  const query = useVisitQuery(id);
  if (query.currentData) return <VisitCall key={id} visit={query.currentData} party={party} />;
  return (
    <Screen title={t('visits.title')} back="/">
      <Loaded query={{ ...query, data: undefined }}>{() => null}</Loaded>
    </Screen>
  );
}
