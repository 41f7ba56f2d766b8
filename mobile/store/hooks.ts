import type { Account } from '@telehf/domain/accounts/session';
import { SECOND } from '@telehf/domain/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import type { Failure } from '@/lib/api/client';
import type { Source } from '@/lib/sync/sources';

import { serverNow } from '.';
import type { RootState } from './reducer';
import { selectAccount, selectCached, selectToken } from './selectors';

const SIGNED_OUT: Failure = { status: 401, error: 'expired', message: 'Please sign in' };

export const useAppSelector = useSelector.withTypes<RootState>();

/** For screens behind the sign-in. They keep the last account while they are being unmounted. */
export function useAccount(): Account {
  const current = useAppSelector(selectAccount);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const account = current ?? last;
  if (!account) throw new Error('This screen needs a signed-in user');
  return account;
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connection.isOnline);
}

/** A patient's cached data, without the unsent changes, and why its last load failed. */
export function useSource<Data>(source: Source<Data>): { data: Data | undefined; error: Failure | undefined } {
  return {
    data: useAppSelector((state) => selectCached(state, source)),
    error: useAppSelector(
      (state) => state.sync.loadFailures[source.name] ?? (selectToken(state) ? undefined : SIGNED_OUT),
    ),
  };
}

/** The server's time, renewed every `interval`, on returning to the app, and when the clocks turn out to differ. */
export function useNow(interval = 15 * SECOND): number {
  const offsetSeconds = useAppSelector((state) => Math.round(state.device.clockOffset / (5 * SECOND)));
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const renew = (): void => setNow(serverNow());
    // Just after mounting it is still right, and a second render of the whole screen would only cost time.
    const current = serverNow();
    setNow((shown) => (Math.abs(current - shown) < SECOND ? shown : current));
    const timer = setInterval(renew, interval);
    const subscription = AppState.addEventListener('change', renew);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [interval, offsetSeconds]);
  return now;
}
