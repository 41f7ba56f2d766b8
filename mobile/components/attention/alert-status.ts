import { useTranslation } from 'react-i18next';

import type { Look } from '@/components/ui/pill';
import { selectHasNewAlert } from '@/store/attention';
import { useAppSelector } from '@/store/core';

/** In words and a look. It never says that nothing is open unless the server has just said so. */
export function useAlertStatus(): Look & { text: string } {
  const { t } = useTranslation();
  const count = useAppSelector(({ attention }) => attention.count?.open_high);
  const isOutdated = useAppSelector(({ attention }) => attention.isOutdated);
  const isNew = useAppSelector(selectHasNewAlert);
  if (isNew) return { tone: 'danger', icon: 'alert-octagon', text: t('attention.newAmong', { count }) };
  if (isOutdated) return { tone: 'warning', icon: 'wifi-off', text: t('attention.outdated') };
  if (count === undefined) return { tone: 'neutral', icon: 'clock', text: t('attention.counting') };
  if (count === 0) return { tone: 'neutral', icon: 'check-circle', text: t('attention.none') };
  return { tone: 'danger', icon: 'alert-octagon', text: t('attention.open', { count }) };
}
