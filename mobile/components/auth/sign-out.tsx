import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirm } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/notice';
import { Row, RowGroup } from '@/components/ui/rows';
import { selectUnsentCount, signOut } from '@/store/account';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { selectHasReminders } from '@/store/notifications';

/** Asks first if entries are still waiting to be sent, or reminders would stop. */
export function SignOut(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(selectUnsentCount);
  const hasReminders = useAppSelector(selectHasReminders);
  const losses = [
    unsent > 0 && t('auth.signOutUnsent', { count: unsent }),
    hasReminders && t('auth.signOutReminders'),
  ].filter(Boolean);
  const [step, setStep] = useState<'asking' | 'failed'>();

  function leave(): void {
    setStep(undefined);
    dispatch(signOut()).catch(() => setStep('failed'));
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="log-out"
          label={t('auth.signOut')}
          isDestructive
          onPress={losses.length > 0 ? () => setStep('asking') : leave}
        />
      </RowGroup>
      <ErrorNotice text={step === 'failed' ? t('auth.signOutFailed') : undefined} />
      {step === 'asking' && (
        <Confirm
          title={t(unsent > 0 ? 'auth.signOutTitle' : 'auth.signOutRemindersTitle')}
          message={losses.join('\n\n')}
          confirm={t('auth.signOut')}
          isDestructive
          onConfirm={leave}
          onCancel={() => setStep(undefined)}
        />
      )}
    </>
  );
}
