import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProgrammePhone } from '@/components/ui/programme-phone';
import { useReveal } from '@/components/ui/reveal';
import { feel } from '@/lib/platform/haptics';
import { useAppSelector } from '@/store/hooks';
import { changeQueue } from '@/store/sync';

/** Stays until it is dismissed. While any value is unconfirmed, it does not claim that the care team knows. */
export function Advice(): ReactElement | null {
  const { t } = useTranslation();
  const advised = useAppSelector((state) => state.sync.items).filter((item) => item.advice);
  const isShown = advised.length > 0;
  useEffect(() => {
    if (isShown) feel('attention');
  }, [isShown]);
  // The screen may have been left scrolled down.
  const [frame, reveal] = useReveal();
  const newest = advised.at(-1)?.id;
  useFocusEffect(useCallback(() => void (newest && reveal()), [newest, reveal]));
  if (!isShown) return null;

  function dismiss(): void {
    const wasSeen = (id: string, advice: string | null): boolean =>
      advised.some((seen) => seen.id === id && seen.advice === advice);
    // If the disk fails, the advice simply stays.
    changeQueue((queue) =>
      queue.revise(({ id, advice }) => (wasSeen(id, advice) ? { advice: null } : undefined)),
    ).catch(() => undefined);
  }

  const status = advised.some((item) => item.advice === 'unconfirmed') ? 'unconfirmed' : 'confirmed';
  return (
    <View ref={frame}>
      <Notice tone="danger" icon="alert-triangle" variant="strong" text={t(`today.advice.${status}`)}>
        {status === 'unconfirmed' && <ProgrammePhone />}
        <Button kind="secondary" label={t('today.advice.dismiss')} onPress={dismiss} />
      </Notice>
    </View>
  );
}
