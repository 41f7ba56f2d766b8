import { DASHBOARD_ROUTES } from '@telehf/domain/dashboard/routes';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/icon';
import { useAnnouncement } from '@/components/ui/notice';
import { Text, useIsDense } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Colour } from '@/constants/theme';
import { TONES } from '@/constants/tones';
import { navigate, navigationRef, useOpenAddress, useOpenCall } from '@/lib/navigation';
import { onNotificationTap } from '@/lib/notifications/scheduler';
import { request } from '@/store/api/request';
import { alertsNoticed, selectHasNewAlert, tasksNoticed } from '@/store/attention';
import { useAppDispatch, useAppSelector } from '@/store/core';

import { useAlertStatus } from './alert-status';
import { useChimeSwitch } from './chime-switch';

/** Two lines at this size fill the banner's fixed height. */
const MOST_SCALE = 1.15;

interface Message {
  ground: string;
  ink: Colour;
  icon: IconName;
  text: string;
  open?(): unknown;
  /** Only news can be dismissed. */
  dismiss?(): void;
}

/** A new alert goes before a new task, and that before the standing count. */
function useMessage(): Message {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { tone, ...status } = useAlertStatus();
  const hasNewAlert = useAppSelector(selectHasNewAlert);
  const count = useAppSelector(({ attention }) => attention.newTasks);

  useEffect(
    () =>
      navigationRef.addListener(
        'state',
        () => navigationRef.getCurrentRoute()?.name === 'Tasks' && dispatch(tasksNoticed()),
      ),
    [dispatch],
  );

  async function openLatestAlert(): Promise<void> {
    const { data } = await dispatch(request(DASHBOARD_ROUTES.readDashboard, { query: {} }));
    const latest = data?.latest_high[0];
    if (latest) navigate('Alert', { id: latest.id });
    else navigate('Patients');
  }

  if (hasNewAlert)
    return {
      ...status,
      ground: 'bg-danger',
      ink: 'surface',
      open: openLatestAlert,
      dismiss: () => dispatch(alertsNoticed()),
    };
  if (count === 0) return { ...status, ...TONES[tone], open: tone === 'danger' ? openLatestAlert : undefined };
  return {
    ground: 'bg-link',
    ink: 'surface',
    icon: 'check-square',
    text: t('attention.newTasks', { count }),
    open: () => navigate('Tasks'),
    dismiss: () => dispatch(tasksNoticed()),
  };
}

function Banner(): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const { ground, ink, icon, text, open, dismiss } = useMessage();
  const chime = useChimeSwitch();
  // A slip of the hand must not cover a call.
  const canOpen = !useOpenCall() && open !== undefined;
  const openAddress = useOpenAddress();
  useEffect(() => (canOpen ? onNotificationTap(openAddress) : undefined), [canOpen, openAddress]);
  useAnnouncement(dismiss && text);

  const message = (
    <>
      <Icon name={icon} colour={ink} />
      <Text variant="label" colour={ink} numberOfLines={2} maxFontSizeMultiplier={MOST_SCALE}>
        {text}
      </Text>
    </>
  );
  const row = 'flex-row items-center gap-2 pl-4';
  const height = useIsDense() ? 'h-9' : 'h-12';
  const square = 'w-12 items-center justify-center';
  return (
    // The system's status bar keeps a ground on which it can be read.
    <View role="region" aria-label={t('attention.banner')} className="bg-surface" style={{ paddingTop: top }}>
      <View className={ground} style={{ paddingLeft: left, paddingRight: right }}>
        <View className={`${height} flex-row`}>
          <View aria-live="polite" className="flex-1">
            {canOpen ? (
              <Touchable
                radius={0}
                frame="flex-1"
                className={row}
                onPress={() => {
                  dismiss?.();
                  void open();
                }}
              >
                {message}
                <Icon name="chevron-right" colour={ink} />
              </Touchable>
            ) : (
              <View className={`${height} ${row}`}>{message}</View>
            )}
          </View>
          {dismiss && (
            <Touchable aria-label={t('attention.dismiss')} className={square} onPress={dismiss}>
              <Icon name="x" colour={ink} />
            </Touchable>
          )}
          <Touchable aria-label={chime.label} className={square} onPress={chime.onPress}>
            <Icon name={chime.icon} colour={ink} />
          </Touchable>
        </View>
      </View>
    </View>
  );
}

/** The banner is always there and always as high, so news covers nothing and moves nothing under the pointer. */
export function BelowAlertBanner({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <>
      <Banner />
      <View className="flex-1">
        <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
      </View>
    </>
  );
}
