import { isEditable } from '@telehf/domain/vitals/values';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UNSENT_LOOKS } from '@/components/sync/unsent-looks';
import { Button } from '@/components/ui/button';
import { Actions, Card, CardHeader } from '@/components/ui/card';
import { Confirm } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { toast } from '@/components/ui/toast';
import { formatDayAndTime } from '@/lib/format';
import { errorText } from '@/lib/i18n';
import { navigate } from '@/lib/navigation';
import type { HistoryEntry } from '@/lib/vitals/history';
import { deleteVitals } from '@/store/vitals';

import { ValueGrid } from './value-grid';

function EntryActions({ entry, time }: { entry: HistoryEntry; time: string }): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'asking' | 'failed'>();

  function remove(): void {
    setStep(undefined);
    deleteVitals(entry).then(
      () => toast(t('vitals.deleted')),
      () => setStep('failed'),
    );
  }

  return (
    <>
      <Actions>
        <Button
          kind="secondary"
          className="grow"
          icon="edit-2"
          label={t('common.edit')}
          aria-label={t('vitals.editEntry', { time })}
          onPress={() => navigate('Entry', { id: entry.id })}
        />
        <Button
          kind="danger"
          className="grow"
          icon="trash-2"
          label={t('common.delete')}
          aria-label={t('vitals.deleteEntry', { time })}
          onPress={() => setStep('asking')}
        />
      </Actions>
      <ErrorNotice text={step === 'failed' ? errorText({ error: 'not_saved' }) : undefined} />
      {step === 'asking' && (
        <Confirm
          {...t('vitals.deleteCheck', { returnObjects: true })}
          confirm={t('common.delete')}
          isDestructive
          onConfirm={remove}
          onCancel={() => setStep(undefined)}
        />
      )}
    </>
  );
}

export function EntryCard({ entry, now }: { entry: HistoryEntry; now: number }): ReactElement {
  const { t } = useTranslation();
  const { delivery } = entry;
  const time = formatDayAndTime(entry.measuredAt, now);
  return (
    <Card>
      <CardHeader
        title={time}
        status={delivery !== 'sent' && <Pill {...UNSENT_LOOKS[delivery]} label={t(`vitals.delivery.${delivery}`)} />}
      />
      <ValueGrid values={entry} />
      {delivery === 'refused' ? (
        <Button kind="secondary" label={t('sync.correct')} onPress={() => navigate('Sync')} />
      ) : (
        isEditable(entry.measuredAt, now) && <EntryActions entry={entry} time={time} />
      )}
    </Card>
  );
}
