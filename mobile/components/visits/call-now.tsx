import { toInstant } from '@telehf/domain/time';
import { DURATION_MIN } from '@telehf/domain/visits/schemas';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { failureText } from '@/components/ui/states';
import { openCall } from '@/lib/visits/joining';
import { serverNow } from '@/store';
import { useScheduleMutation } from '@/store/endpoints/visits';

/** Makes a visit that starts now, and opens its call. It is of the shortest length, which fits the most gaps. */
export function CallNow({ patientId, label }: { patientId: string; label: string }): ReactElement {
  const [schedule, { error, isLoading }] = useScheduleMutation();
  async function call(): Promise<void> {
    const starts_at = toInstant(serverNow());
    const { data } = await schedule({ patient_id: patientId, starts_at, duration_min: DURATION_MIN.min, weeks: 1 });
    if (data) openCall(data.id);
  }
  return (
    <>
      <Button kind="secondary" icon="video" label={label} isBusy={isLoading} onPress={call} />
      <ErrorNotice text={failureText(error)} />
    </>
  );
}
