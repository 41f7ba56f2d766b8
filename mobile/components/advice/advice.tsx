import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProgrammePhone } from '@/components/ui/programme-phone';
import { useReveal } from '@/components/ui/reveal';
import { hideToast } from '@/components/ui/toast';
import { feel } from '@/lib/platform/haptics';
import { dismissAdvice, selectAdvice, selectIsAdviceUnsettled, storeSettledAdvice } from '@/store/advice';
import { useAction, useAppSelector } from '@/store/core';

import { AdviceSubjects } from './advice-subjects';

// Every tab shows the advice, and the phone should buzz once.
const felt = new Set<string>();

/** Stays until it is dismissed or its value is corrected. It says that the care team knows only once they do. */
export function Advice(): ReactElement | null {
  const { t } = useTranslation();
  const dismiss = useAction(dismissAdvice);
  const advice = useAppSelector(selectAdvice);
  const newest = advice?.items.at(-1)?.id;
  const [frame, reveal] = useReveal();
  useFocusEffect(
    useCallback(() => {
      if (!newest) return;
      // The screen may have been left scrolled down.
      reveal();
      // "Saved" would cover it on a small screen.
      hideToast();
      if (!felt.has(newest)) feel('attention');
      felt.add(newest);
    }, [newest, reveal]),
  );
  const settle = useAction(storeSettledAdvice);
  const isUnsettled = useAppSelector(selectIsAdviceUnsettled);
  useEffect(() => {
    if (isUnsettled) void settle();
  }, [settle, isUnsettled]);
  if (!advice) return null;

  return (
    <View ref={frame} role="region" aria-label={t('today.advice.name')}>
      <Notice tone="danger" icon="alert-triangle" variant="strong" text={t(`today.advice.${advice.status}`)}>
        <AdviceSubjects subjects={advice.subjects} />
        <ProgrammePhone isNamed />
        <Button kind="secondary" label={t('today.advice.dismiss')} onPress={() => dismiss(advice)} />
      </Notice>
    </View>
  );
}
