import type { ServerMessage } from '@telehf/domain/socket';
import { SECOND } from '@telehf/domain/time';
import { useCallback, useEffect } from 'react';

import { withdrawNotification } from '@/lib/notifications/scheduler';
import { showCountInTitle } from '@/lib/platform/page';
import { useServerMessages } from '@/lib/realtime/use-server-messages';
import { announceTask, countAlerts, countAlertsSoon, selectHasNewAlert, watchEnded } from '@/store/attention';
import { useAction, useAppDispatch, useAppSelector } from '@/store/core';
import { selectStage } from '@/store/session';

/** A locked screen has no socket, and learns of an alert only by asking. */
const COUNT_INTERVAL = 15 * SECOND;

/** Keeps the number of open high alerts current for one specialist or assistant, locked or not. */
export function AlertWatcher(): null {
  const dispatch = useAppDispatch();
  const count = useAction(countAlerts);
  const stage = useAppSelector(selectStage);
  const openHigh = useAppSelector(({ attention }) => attention.count?.open_high ?? 0);
  const hasNewAlert = useAppSelector(selectHasNewAlert);
  const hasNewTask = useAppSelector(({ attention }) => attention.newTasks > 0);

  const follow = useCallback(
    (message: ServerMessage) => {
      if (message.type === 'task.new') dispatch(announceTask());
      if (message.type === 'alert.new' && message.alert.severity === 'high') void count();
      if (message.type === 'patient.changed') dispatch(countAlertsSoon());
    },
    [dispatch, count],
  );
  useServerMessages(follow, count);

  useEffect(() => {
    if (stage !== 'ready' && stage !== 'locked') return;
    void count();
    const timer = setInterval(count, COUNT_INTERVAL);
    return () => clearInterval(timer);
  }, [count, stage]);

  useEffect(() => {
    showCountInTitle(openHigh);
    return () => showCountInTitle(0);
  }, [openHigh]);
  useEffect(() => (hasNewAlert ? () => withdrawNotification('alert') : undefined), [hasNewAlert]);
  useEffect(() => (hasNewTask ? () => withdrawNotification('task') : undefined), [hasNewTask]);
  useEffect(() => () => void dispatch(watchEnded()), [dispatch]);
  return null;
}
