import { SECOND } from '@telehf/domain/time';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { AppState, View } from 'react-native';

import { useOpenCall } from '@/lib/navigation';
import { onUserInput, recallLastInput, rememberLastInput } from '@/lib/platform/user-input';
import { watchIdleness } from '@/lib/staff/idle-watch';
import { lockSession, refreshAccount } from '@/store/account';
import { useAppDispatch } from '@/store/core';
import { useAccount } from '@/store/session';

const CHECK_INTERVAL = 5 * SECOND;

/** Locks the app once its user has given no input, and been in no call, for 15 minutes. */
export function IdleLock({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  // Different for every sign-in, and no secret.
  const session = useAccount().session_expires_at;
  const isInCall = useOpenCall()?.joined === 'yes';
  const [mountedAt] = useState(Date.now);
  const watch = useMemo(
    () =>
      watchIdleness({
        lastInputAt: recallLastInput(session) ?? mountedAt,
        lock: () => dispatch(lockSession()),
        keepAlive: () => dispatch(refreshAccount()),
        remember: (at) => rememberLastInput(session, at),
        recall: () => recallLastInput(session),
      }),
    [dispatch, session, mountedAt],
  );

  useEffect(() => {
    const check = (): void => watch.check(Date.now(), isInCall);
    check();
    const timer = setInterval(check, CHECK_INTERVAL);
    const foreground = AppState.addEventListener('change', check);
    const stopListening = onUserInput(() => isInCall || watch.noteInput(Date.now()));
    return () => {
      clearInterval(timer);
      foreground.remove();
      stopListening();
    };
  }, [watch, isInCall]);

  const noteInput = (): unknown => isInCall || watch.noteInput(Date.now());
  // A text field's `onChange` bubbles like a touch, though a view's types do not list it.
  const inputEvents = { onTouchStart: noteInput, onChange: noteInput };
  return (
    <View className="flex-1" {...inputEvents}>
      {children}
    </View>
  );
}
