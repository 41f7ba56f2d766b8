import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionNotice } from '@/components/patient/session-notice';
import { Button } from '@/components/ui/button';
import { Actions, Card, DetailLine } from '@/components/ui/card';
import { Confirm } from '@/components/ui/dialog';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { ProgrammePhone } from '@/components/ui/programme-phone';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { UNSENT_LOOKS } from '@/components/vitals/entry-card';
import { formatTime } from '@/lib/format';
import { errorText } from '@/lib/i18n';
import { isBatchable } from '@/lib/sync/delivery';
import { isUnsent, type QueueItem } from '@/lib/sync/item';
import type { Queue } from '@/lib/sync/queue';
import { useAppSelector } from '@/store/hooks';
import { changeQueue, sync } from '@/store/sync';

import { ItemSummary } from './item-summary';

function RefusedCard({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'asking' | 'failed'>();

  function change(work: (queue: Queue) => Promise<void>): void {
    setStep(undefined);
    changeQueue(work).then(sync, () => setStep('failed'));
  }

  return (
    <Card>
      <ItemSummary item={item} status={<Pill {...UNSENT_LOOKS.refused} label={t('sync.notAccepted')} />} />
      <ErrorNotice
        text={errorText(step === 'failed' ? { error: 'not_saved' } : (item.last_error ?? { error: 'invalid' }))}
      />
      <Actions>
        {isBatchable(item) ? (
          <Button
            kind="secondary"
            className="grow"
            icon="edit-2"
            label={t('sync.correct')}
            onPress={() => router.push({ pathname: '/record', params: { correct: item.id } })}
          />
        ) : (
          <Button
            kind="secondary"
            className="grow"
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={() => change((queue) => queue.retry(item))}
          />
        )}
        <Button
          kind="danger"
          className="grow"
          icon="trash-2"
          label={t('sync.discard')}
          onPress={() => setStep('asking')}
        />
      </Actions>
      {step === 'asking' && (
        <Confirm
          {...t('sync.discardCheck', { returnObjects: true })}
          confirm={t('sync.discard')}
          isDestructive
          onConfirm={() => change((queue) => queue.discard(item))}
          onCancel={() => setStep(undefined)}
        />
      )}
    </Card>
  );
}

function PendingCard({ item, isHeldUp }: { item: QueueItem; isHeldUp: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ItemSummary item={item} status={<Pill {...UNSENT_LOOKS.pending} label={t('sync.waiting')} />} />
      {isHeldUp && <DetailLine icon="info">{t('sync.heldUp')}</DetailLine>}
      {item.last_error && <DetailLine icon="alert-circle">{errorText(item.last_error)}</DetailLine>}
      {item.retry_at && <DetailLine icon="clock">{t('sync.nextTry', { time: formatTime(item.retry_at) })}</DetailLine>}
    </Card>
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { items, hasDiskFault, isSending } = useAppSelector((state) => state.sync);
  const unsent = items.filter(isUnsent);
  const hasPending = unsent.some((item) => item.state === 'pending');
  const isHeldUp = (item: QueueItem): boolean =>
    unsent.some((other) => other.record_id === item.record_id && other.sequence < item.sequence);

  return (
    <Screen
      title={t('sync.title')}
      back="/today"
      onRefresh={sync}
      footer={
        (hasPending || hasDiskFault) && (
          <Button icon="upload-cloud" label={t('sync.sendNow')} isBusy={isSending} onPress={sync} />
        )
      }
    >
      <SessionNotice />
      {hasDiskFault && (
        <Notice tone="danger" text={t('sync.diskFault')}>
          <ProgrammePhone />
        </Notice>
      )}
      {hasPending && <Notice tone="info" text={t('sync.safeHint')} />}
      {unsent.length === 0 && !hasDiskFault && (
        <EmptyState icon="check" title={t('sync.allSentTitle')} hint={t('sync.allSentHint')} />
      )}
      {unsent.map((item) =>
        item.state === 'refused' ? (
          <RefusedCard key={item.id} item={item} />
        ) : (
          <PendingCard key={item.id} item={item} isHeldUp={isHeldUp(item)} />
        ),
      )}
    </Screen>
  );
}
