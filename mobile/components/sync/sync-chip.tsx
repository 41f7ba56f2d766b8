import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useAnnouncement } from '@/components/ui/notice';
import { type Look, Pill } from '@/components/ui/pill';
import { Touchable } from '@/components/ui/touchable';
import { navigate } from '@/lib/navigation';
import { useIsOnline } from '@/store/connection';
import { useAppSelector } from '@/store/core';

import { UNSENT_LOOKS } from './unsent-looks';

export function SyncChip(): ReactElement {
  const { t } = useTranslation();
  const { items, hasDiskFault } = useAppSelector((state) => state.sync);
  const isOnline = useIsOnline();

  const pills: (Look & { label: string })[] = (['pending', 'refused'] as const).flatMap((state) => {
    const count = items.filter((item) => item.state === state).length;
    return count > 0 ? { ...UNSENT_LOOKS[state], label: t(`sync.${state}`, { count }) } : [];
  });
  if (hasDiskFault) pills.push({ tone: 'danger', icon: 'alert-circle', label: t('sync.unknown') });
  if (pills.length === 0) pills.push({ tone: 'success', icon: 'check-circle', label: t('sync.allSent') });
  if (!isOnline) pills.push({ tone: 'neutral', icon: 'wifi-off', label: t('common.offline') });

  const status = pills.map((pill) => pill.label).join(', ');
  useAnnouncement(status);
  return (
    <View role="status" aria-live="polite" className="-my-2 items-start">
      <Touchable
        aria-label={t('sync.chip', { status })}
        onPress={() => navigate('Sync')}
        frame="max-w-full"
        className="flex-row items-center gap-1 py-2"
      >
        <View className="shrink flex-row flex-wrap gap-2">
          {pills.map((pill) => (
            <Pill key={pill.icon} {...pill} />
          ))}
        </View>
        <Icon name="chevron-right" />
      </Touchable>
    </View>
  );
}
