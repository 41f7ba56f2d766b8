import type { Visit } from '@telehf/domain/visits/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/notice';
import { failureText } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { formatDayAndTime } from '@/lib/format';
import { useCancelVisitMutation } from '@/store/visits/endpoints';

export function CancelDialog({ visit, now, onClose }: { visit: Visit; now: number; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [cancelVisit, { error, isLoading }] = useCancelVisitMutation();

  async function cancel(following: boolean): Promise<void> {
    if ((await cancelVisit({ id: visit.id, body: { following } })).error) return;
    toast(t('hosting.cancel.done'));
    onClose();
  }

  return (
    <Dialog title={t('hosting.cancel.title')} onClose={onClose}>
      <Text>{`${visit.patient_name} · ${formatDayAndTime(visit.starts_at, now)}`}</Text>
      <ErrorNotice text={failureText(error)} />
      <Button kind="secondary" label={t('hosting.cancel.keep')} onPress={onClose} />
      <Button kind="danger" label={t('hosting.cancel.one')} isBusy={isLoading} onPress={() => cancel(false)} />
      {visit.series_id && (
        <Button kind="danger" label={t('hosting.cancel.following')} isBusy={isLoading} onPress={() => cancel(true)} />
      )}
    </Dialog>
  );
}
