import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { ProgrammePhone } from '@/components/ui/programme-phone';
import { useReveal } from '@/components/ui/reveal';
import { errorText } from '@/lib/i18n';
import type { NotSaved } from '@/lib/sync/save';

/** Why a form could not be saved, and the advice that saving it would have given. */
export function NotSavedNotice({ failure }: { failure: NotSaved }): ReactElement {
  const { t } = useTranslation();
  const [frame, reveal] = useReveal();
  useEffect(reveal, [reveal, failure]);
  return (
    <View ref={frame} className="gap-3">
      {failure.looksHigh && (
        <Notice tone="danger" icon="alert-triangle" variant="strong" text={t('today.advice.unconfirmed')}>
          <ProgrammePhone isNamed />
        </Notice>
      )}
      <Notice tone="danger" text={errorText({ error: failure.reason })} />
    </View>
  );
}
