import { type CallTest, failedParts, hasPassed } from '@telehf/domain/visits/call-test';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLine } from '@/components/ui/card';
import { formatDay } from '@/lib/format';

/** What the patient's last test of sound and picture found. */
export function CallTestLine({ test, now }: { test: CallTest | null | undefined; now: number }): ReactElement {
  const { t } = useTranslation();
  if (!test) return <DetailLine icon="help-circle">{t('call.test.forStaff.none')}</DetailLine>;
  const isPassed = hasPassed(test);
  const verdict = !isPassed ? 'failed' : test.camera ? 'passed' : 'soundOnly';
  const parts = failedParts(test).map((part) => t(`call.test.${part}.name`));
  return (
    <DetailLine icon={isPassed ? 'check-circle' : 'alert-triangle'} colour={isPassed ? 'success' : 'danger'}>
      {t(`call.test.forStaff.${verdict}`, { day: formatDay(test.tested_at, now), parts: parts.join(', ') })}
    </DetailLine>
  );
}
