import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { isSoundBlocked } from '@/lib/platform/chime';
import { useNow } from '@/store/device';

import { useAlertStatus } from './alert-status';
import { useChimeSwitch } from './chime-switch';

/** On the lock screen: how many high alerts are open, and nothing about whose they are. */
export function LockedStatus(): ReactElement {
  const { t } = useTranslation();
  const { isMuted, ...chime } = useChimeSwitch();
  // Nothing tells when the browser allows sound, so look again now and then.
  useNow();
  return (
    <Notice {...useAlertStatus()} variant="strong">
      {!isMuted && isSoundBlocked() && <Text variant="small">{t('attention.soundBlocked')}</Text>}
      <Button kind="secondary" {...chime} />
    </Notice>
  );
}
