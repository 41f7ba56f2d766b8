import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/ui/pill';
import { formatTime } from '@/lib/format';
import { useAppSelector } from '@/store/hooks';

/** Says whether what is on screen follows the server, and if not, how old it is. */
export function Freshness({ loadedAt, hasFailed }: { loadedAt: number | undefined; hasFailed: boolean }): ReactElement {
  const { t } = useTranslation();
  const isLive = useAppSelector(({ connection }) => connection.isLive && connection.isOnline) && !hasFailed;
  const stale = loadedAt ? t('staff.notLiveSince', { time: formatTime(loadedAt) }) : t('staff.notLive');
  return (
    <View role="status" aria-live="polite" className="shrink">
      {isLive ? (
        <Pill tone="success" icon="wifi" label={t('staff.live')} />
      ) : (
        <Pill tone="warning" icon="wifi-off" label={stale} />
      )}
    </View>
  );
}
