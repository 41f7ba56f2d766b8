import { MINUTE, toInstant } from '@telehf/domain/time';
import { DURATION_MIN } from '@telehf/domain/visits/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { failureText } from '@/components/ui/states';
import { isFailure } from '@/lib/api/client';
import { endOf } from '@/lib/visits/diary';
import { openCall } from '@/lib/visits/joining';
import { useAction } from '@/store/core';
import { readServerTime } from '@/store/device';
import { useCallNowMutation } from '@/store/visits/endpoints';

import { StaffVisitList } from './staff-visit-list';

/** The visit that takes up the minute from `at`, with what can be done about it. */
function InTheWay({ at }: { at: number }): ReactElement {
  const { t } = useTranslation();
  const [since, before] = [toInstant(at - DURATION_MIN.max * MINUTE), toInstant(at + MINUTE)];
  return (
    <StaffVisitList
      isOneDay
      query={{ only: 'open', since, before }}
      keep={(visit) => endOf(visit) > at}
      lead={<Notice tone="warning" text={t('visits.now.blocked')} />}
      empty={<Notice tone="success" text={t('visits.now.free')} />}
    />
  );
}

/** Opens a call with the patient at once, in a visit that the server finds or makes. */
export function CallNow({ patientId, label }: { patientId: string; label: string }): ReactElement {
  const serverNow = useAction(readServerTime);
  const [callNow, { error, isLoading }] = useCallNowMutation();
  const [triedAt, setTriedAt] = useState(0);

  async function call(): Promise<void> {
    const { data } = await callNow({ body: { patient_id: patientId } });
    if (data) openCall(data.id);
    else setTriedAt(serverNow());
  }

  const isBlocked = isFailure(error) && error.error === 'visit_overlap';
  return (
    <>
      <Button kind="secondary" icon="video" label={label} isBusy={isLoading} onPress={call} />
      {error && triedAt > 0 ? (
        <View className="w-full gap-2">
          {isBlocked ? <InTheWay at={triedAt} /> : <ErrorNotice text={failureText(error)} />}
        </View>
      ) : null}
    </>
  );
}
