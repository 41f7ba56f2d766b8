import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { playChime } from '@/lib/platform/chime';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { chimeMuted } from '@/store/device';

/** For a button. Switching the chime on plays it, so that the user can set the volume. */
export function useChimeSwitch(): { isMuted: boolean; icon: IconName; label: string; onPress(): void } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isMuted = useAppSelector(({ device }) => device.isChimeMuted === true);
  return {
    isMuted,
    icon: isMuted ? 'bell-off' : 'bell',
    label: t(isMuted ? 'attention.chimeOn' : 'attention.chimeOff'),
    onPress() {
      dispatch(chimeMuted(!isMuted));
      if (isMuted) playChime();
    },
  };
}
