import { isEditable } from '@telehf/domain/vitals/values';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueGrid } from '@/components/measurements/value-grid';
import { UNSENT_LOOKS } from '@/components/sync/unsent-looks';
import { Button } from '@/components/ui/button';
import { Actions, Card, CardHeader, DetailLine } from '@/components/ui/card';
import { Confirm } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { toast } from '@/components/ui/toast';
import { formatDayAndTime } from '@/lib/format';
import { errorText } from '@/lib/i18n';
import { navigate } from '@/lib/navigation';
import { NotSaved } from '@/lib/sync/save';
import type { HistoryEntry } from '@/lib/vitals/history';
import { useAppDispatch } from '@/store/core';
import { readServerTime } from '@/store/device';
import { deleteVitals } from '@/store/vitals';

interface EntryProps {
  entry: HistoryEntry;
  now: number;
}

/** A question that is open when the 24 hours end stays, and its answer is told why it came too late. */
function EntryActions({ entry, now }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const [problem, setProblem] = useState<string>();
  const time = formatDayAndTime(entry.measuredAt, now);

  function remove(): void {
    const isInTime = isEditable(entry.measuredAt, dispatch(readServerTime()));
    setAsking(false);
    setProblem(isInTime ? undefined : 'edit_window_closed');
    if (!isInTime) return;
    dispatch(deleteVitals(entry)).then(
      (saved) => toast(t(saved === 'saved' ? 'vitals.deleted' : 'vitals.deletionWaits')),
      (error) => setProblem(NotSaved.from(error).reason),
    );
  }

  return (
    <>
      {isEditable(entry.measuredAt, now) && (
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
            onPress={() => setAsking(true)}
          />
        </Actions>
      )}
      <ErrorNotice text={problem && errorText({ error: problem })} />
      {isAsking && (
        <Confirm
          {...t('vitals.deleteCheck', { returnObjects: true })}
          confirm={t('common.delete')}
          isDestructive
          onConfirm={remove}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function EntryCard({ entry, now }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const { delivery, struck, enteredBy } = entry;
  const status = struck ? (
    <Pill tone="neutral" icon="slash" label={t('vitals.struck')} />
  ) : (
    delivery !== 'sent' && <Pill {...UNSENT_LOOKS[delivery]} label={t(`vitals.delivery.${delivery}`)} />
  );
  return (
    <Card>
      <CardHeader title={formatDayAndTime(entry.measuredAt, now)} status={status} />
      <ValueGrid values={entry} isStruck={struck} />
      {enteredBy ? <DetailLine icon="phone">{t('vitals.enteredBy', { name: enteredBy })}</DetailLine> : null}
      {struck && <DetailLine icon="info">{t('vitals.struckHint')}</DetailLine>}
      {delivery === 'refused' ? (
        <Button kind="secondary" label={t('sync.correct')} onPress={() => navigate('Sync')} />
      ) : (
        !struck && !enteredBy && <EntryActions entry={entry} now={now} />
      )}
    </Card>
  );
}
