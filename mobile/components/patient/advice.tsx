import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProgrammePhone } from '@/components/ui/programme-phone';
import { useReveal } from '@/components/ui/reveal';
import { feel } from '@/lib/platform/haptics';
import { useAppSelector } from '@/store/hooks';
import { changeQueue } from '@/store/sync';

// Every tab shows the advice, and the phone should buzz once.
let lastFelt: string | undefined;

/** Stays until it is dismissed. While any value is unconfirmed, it does not claim that the care team knows. */
export function Advice(): ReactElement | null {
  const { t } = useTranslation();
  const advised = useAppSelector((state) => state.sync.items).filter((item) => item.advice);
  const newest = advised.at(-1)?.id;
  const [frame, reveal] = useReveal();
  useFocusEffect(
    useCallback(() => {
      if (!newest) return;
      // The screen may have been left scrolled down.
      reveal();
      if (newest !== lastFelt) feel('attention');
      lastFelt = newest;
    }, [newest, reveal]),
  );
  if (!newest) return null;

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
        {status === 'unconfirmed' && <ProgrammePhone isNamed />}
        <Button kind="secondary" label={t('today.advice.dismiss')} onPress={dismiss} />
      </Notice>
    </View>
  );
}
