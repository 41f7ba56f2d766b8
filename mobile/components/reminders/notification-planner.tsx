import { HOUR } from '@telehf/domain/time';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Actions } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useOpenAddress, useOpenCall } from '@/lib/navigation';
import { onDueInPage, onNotificationTap } from '@/lib/notifications/scheduler';
import type { Message } from '@/lib/notifications/types';
import { useAction, useAppSelector } from '@/store/core';
import { renewNotifications, selectWanted } from '@/store/notifications';

function useRenewal(): void {
  const renew = useAction(renewNotifications);
  const wanted = useAppSelector((state) => JSON.stringify(selectWanted(state)));
  useEffect(() => void renew(), [renew, wanted]);
  useEffect(() => {
    const timer = setInterval(renew, HOUR);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && renew());
    return () => {
      clearInterval(timer);
      foreground.remove();
      // The patient has signed out, or their participation has ended.
      void renew();
    };
  }, [renew]);
}

/** Keeps a patient's notifications scheduled, follows a tap on one, and in a browser shows those that fall due. */
export function NotificationPlanner(): ReactElement | null {
  const { t } = useTranslation();
  const isInCall = useOpenCall() !== undefined;
  const openAddress = useOpenAddress();
  const [due, setDue] = useState<Message[]>([]);
  useRenewal();

  function open(path: string): void {
    setDue((messages) => messages.filter((message) => message.path !== path));
    // Leaving the screen would hang up.
    if (!isInCall) openAddress(path);
  }
  const followTap = useEffectEvent(open);
  // After this render, so that the navigator exists when a tap has started the app.
  useEffect(() => onNotificationTap((path) => setTimeout(() => followTap(path))), []);
  useEffect(() => onDueInPage(setDue), []);

  const [first] = due;
  if (!first || isInCall) return null;
  return (
    // Bounded, so that several reminders in large text leave the screen below usable.
    <ScrollView className="max-h-[50%] shrink-0 grow-0 bg-surface" contentContainerClassName="p-2">
      <View className="w-full max-w-[720px] self-center">
        <Notice
          tone="warning"
          icon="bell"
          variant="strong"
          text={due.map(({ title, body }) => `${title} – ${body}`).join('\n')}
        >
          <Actions>
            <Button
              kind="secondary"
              className="grow"
              label={t('reminders.notifications.open')}
              onPress={() => open(first.path)}
            />
            <Button kind="secondary" className="grow" label={t('common.close')} onPress={() => setDue([])} />
          </Actions>
        </Notice>
      </View>
    </ScrollView>
  );
}
