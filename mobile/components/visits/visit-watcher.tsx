import type { ServerMessage } from '@telehf/domain/socket';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Actions, Card } from '@/components/ui/card';
import { useAnnouncement } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { feel } from '@/lib/platform/haptics';
import { useServerMessages } from '@/lib/realtime/use-server-messages';
import { callMode, counterpartOf, isWaitedFor, joinRefusal, openCall } from '@/lib/visits/joining';
import { visitsSource } from '@/lib/visits/sources';
import { store } from '@/store';
import { api } from '@/store/api';
import { useVisitsInfiniteQuery } from '@/store/endpoints/visits';
import { useAccount, useAppSelector, useNow, useSource } from '@/store/hooks';
import { refreshSources } from '@/store/sync';

function reloadVisits(): void {
  store.dispatch(api.util.invalidateTags(['Visits']));
}

/** Keeps the visits on every screen current, and says when someone is waiting in one. */
export function VisitWatcher(): ReactElement | null {
  const { t } = useTranslation();
  const party = useAccount().role === 'patient' ? 'patient' : 'assistant';
  const pathname = usePathname();
  const isInCall = callMode(useGlobalSearchParams().joined) !== undefined;
  const now = useNow();
  const { top } = useSafeAreaInsets();
  const isLive = useAppSelector((state) => state.connection.isLive);
  const cached = useSource(visitsSource).data;
  const live = useVisitsInfiniteQuery({ status: 'live', order: 'desc' }, { skip: party === 'patient' });
  const [dismissed, setDismissed] = useState<string>();

  const follow = useCallback(
    (message: ServerMessage) => {
      if (message.type !== 'visit.state' || message.ice_servers) return;
      if (message.arrived && message.arrived !== party) setDismissed(undefined);
      reloadVisits();
      // A call needs the whole of a poor connection, so the cached data waits until it is over.
      if (party === 'patient' && !isInCall) void refreshSources();
    },
    [party, isInCall],
  );
  useEffect(() => (isInCall ? () => void refreshSources() : undefined), [isInCall]);
  useServerMessages(follow, reloadVisits);

  // Whoever has just hung up knows that the other side is still there.
  const openVisitId = /^\/call\/([^/]+)/.exec(pathname)?.[1];
  if (openVisitId && dismissed !== openVisitId) setDismissed(openVisitId);

  const visit = (party === 'patient' ? cached : live.data?.pages[0]?.items)?.find(
    (candidate) =>
      isLive && candidate.id !== dismissed && isWaitedFor(candidate, party) && !joinRefusal(candidate, party, now),
  );
  const text = visit && t('visits.waiting', { name: counterpartOf(visit, party) });
  useAnnouncement(text);
  useEffect(() => {
    if (text) feel('attention');
  }, [text]);
  if (!visit) return null;

  return (
    <View className="absolute inset-x-3 z-50 items-center" style={{ top: top + 8, pointerEvents: 'box-none' }}>
      <View className="w-full max-w-[480px] rounded-[18px] border-2 border-primary shadow-lg">
        <Card>
          <Text variant="strong" role="alert" aria-live="assertive">
            {text}
          </Text>
          {!isInCall && (
            <Actions>
              <Button className="grow" icon="video" label={t('visits.joinNow')} onPress={() => openCall(visit.id)} />
              <Button kind="secondary" label={t('visits.later')} onPress={() => setDismissed(visit.id)} />
            </Actions>
          )}
        </Card>
      </View>
    </View>
  );
}
