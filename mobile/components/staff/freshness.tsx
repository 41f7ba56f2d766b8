import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/ui/pill';
import { formatTime } from '@/lib/format';

/** Says whether what is on screen follows the server, and if not, how old it is. */
export function Freshness({ loadedAt, isLive }: { loadedAt: number | undefined; isLive: boolean }): ReactElement {
  const { t } = useTranslation();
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
