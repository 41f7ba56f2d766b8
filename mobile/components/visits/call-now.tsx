import { useIsFocused } from '@react-navigation/native';
import { MINUTE, toInstant } from '@telehf/domain/time';
import { DURATION_MIN } from '@telehf/domain/visits/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ShortcutButton } from '@/components/ui/key-cap';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { failureText } from '@/components/ui/states';
import type { ShortcutName } from '@/constants/shortcuts';
import { isFailure } from '@/lib/api/client';
import { navigate } from '@/lib/navigation';
import { endOf } from '@/lib/visits/diary';
import { originOf } from '@/lib/visits/origin';
import { useNow } from '@/store/device';
import { useAccount } from '@/store/session';
import { useCallNowMutation } from '@/store/visits/endpoints';

import { StaffVisitList } from './staff-visit-list';

interface CallTarget {
  patientId: string;
  /** The note offers to complete this task. */
  taskId?: string;
  /** The alert from which the call begins. */
  alertId?: string;
}

interface Calling {
  call(): Promise<void>;
  isBusy: boolean;
  /** Says why no call could begin. Render it. */
  refusal: ReactElement | undefined;
}

/** The caller's or the patient's visit that takes up this minute, with what can be done about it. */
function InTheWay({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation();
  const [at] = useState(useNow());
  const [since, before] = [toInstant(at - DURATION_MIN.max * MINUTE), toInstant(at + 2 * MINUTE)];
  return (
    <StaffVisitList
      isOneDay
      query={{ only: 'open', since, before, assistant_id: useAccount().id, or_patient_id: patientId }}
      keep={(visit) => endOf(visit) > at}
      lead={<Notice tone="warning" text={t('hosting.now.blocked')} />}
      empty={<Notice tone="success" text={t('hosting.now.free')} />}
    />
  );
}

/** Opens a call with the patient at once, in a visit that the server finds or prepares. */
export function useCallNow({ patientId, taskId, alertId }: CallTarget): Calling {
  const { t } = useTranslation();
  const [callNow, { error, isLoading, reset }] = useCallNowMutation();
  // What is done about the visit in the way can lead to another screen, which the dialog must not cover.
  const isFocused = useIsFocused();

  async function call(): Promise<void> {
    const { data } = await callNow({ body: { patient_id: patientId } });
    if (data) navigate('Call', { id: data.id, ...originOf({ task: taskId, alert: alertId, patient: patientId }) });
  }

  const footer = (
    <>
      <Button kind="secondary" label={t('common.close')} onPress={reset} />
      <Button icon="video" label={t('common.retry')} onPress={call} />
    </>
  );
  const isBlocked = isFailure(error) && error.error === 'visit_overlap';
  return {
    call,
    isBusy: isLoading,
    refusal:
      error && isFocused ? (
        <Dialog title={t('hosting.now.notYet')} onClose={reset} footer={footer}>
          {isBlocked ? <InTheWay patientId={patientId} /> : <ErrorNotice text={failureText(error)} />}
        </Dialog>
      ) : undefined,
  };
}

export function CallNow({
  label,
  shortcut,
  ...target
}: CallTarget & { label?: string; shortcut?: ShortcutName }): ReactElement | null {
  const { t } = useTranslation();
  const { call, isBusy, refusal } = useCallNow(target);
  if (useAccount().role === 'admin') return null;
  return (
    <>
      <ShortcutButton
        kind="secondary"
        icon="video"
        shortcut={shortcut}
        label={label ?? t('hosting.now.call')}
        isBusy={isBusy}
        onPress={call}
      />
      {refusal}
    </>
  );
}
