import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Actions, Card, DetailLine } from '@/components/ui/card';
import { Confirm } from '@/components/ui/dialog';
import { ErrorNotice, Notice, useAnnouncement } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { ProgrammePhone } from '@/components/ui/programme-phone';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { errorText } from '@/lib/i18n';
import { navigate } from '@/lib/navigation';
import { isBatchable } from '@/lib/sync/delivery';
import { isResent, isUnsent, type QueueItem } from '@/lib/sync/item';
import type { Queue } from '@/lib/sync/queue';
import { useAction, useAppDispatch, useAppSelector } from '@/store/core';
import { selectToken } from '@/store/session';
import { changeQueue, sync } from '@/store/sync';

import { ItemSummary } from './item-summary';
import { SessionNotice } from './session-notice';
import { UNSENT_LOOKS } from './unsent-looks';
import { WaitingNotice } from './waiting-notice';

/** After a restore, only the device that made a record can bring it back. */
function waitsForOtherDevice({ state, last_error }: QueueItem): boolean {
  return state === 'pending' && last_error?.error === 'not_found';
}

/** It will not leave without the patient. */
function isStuck(item: QueueItem): boolean {
  return item.state === 'refused' || waitsForOtherDevice(item);
}

function StuckCard({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'asking' | 'failed'>();

  function change(work: (queue: Queue) => Promise<void>): void {
    setStep(undefined);
    dispatch(changeQueue(work)).then(
      () => dispatch(sync()),
      () => setStep('failed'),
    );
  }

  return (
    <Card>
      {item.state === 'refused' ? (
        <>
          <ItemSummary item={item} status={<Pill {...UNSENT_LOOKS.refused} label={t('sync.notAccepted')} />} />
          <Notice tone="danger" text={errorText(item.last_error ?? { error: 'invalid' })} />
        </>
      ) : (
        <>
          <ItemSummary item={item} status={<Pill {...UNSENT_LOOKS.pending} label={t('sync.waiting')} />} />
          <Notice tone="warning" text={t('sync.waitsForOtherDevice')} />
        </>
      )}
      <Actions>
        {isBatchable(item) ? (
          <Button
            kind="secondary"
            className="grow"
            icon="edit-2"
            label={t('sync.correct')}
            onPress={() => navigate('Record', { correct: item.id })}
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
      <ErrorNotice text={step === 'failed' ? errorText({ error: 'not_saved' }) : undefined} />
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
    </Card>
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const sendNow = useAction(sync);
  const { items, hasDiskFault, isSending } = useAppSelector((state) => state.sync);
  const unsent = items.filter(isUnsent);
  const pending = unsent.filter((item) => item.state === 'pending');
  const canSend = useAppSelector(selectToken) !== null && (pending.length > 0 || hasDiskFault);
  const onTheirWay = pending.filter((item) => !waitsForOtherDevice(item));
  const isWaiting = (canSend && onTheirWay.length > 0) || onTheirWay.some(isResent);
  const isAllSent = unsent.length === 0 && !hasDiskFault;
  useAnnouncement(isAllSent ? t('sync.allSentTitle') : undefined);
  const isHeldUp = (item: QueueItem): boolean =>
    unsent.some((other) => other.record_id === item.record_id && other.sequence < item.sequence);

  return (
    <Screen
      title={t('sync.title')}
      back="Today"
      onRefresh={sendNow}
      list={{
        rows: unsent.filter((item) => isStuck(item) || !isResent(item)),
        keyOf: ({ id }) => id,
        draw: (item) =>
          isStuck(item) ? <StuckCard item={item} /> : <PendingCard item={item} isHeldUp={isHeldUp(item)} />,
      }}
      footer={canSend && <Button icon="upload-cloud" label={t('sync.sendNow')} isBusy={isSending} onPress={sendNow} />}
    >
      <SessionNotice />
      {hasDiskFault && (
        <Notice tone="danger" text={t('sync.diskFault')}>
          <ProgrammePhone />
        </Notice>
      )}
      <View role="status" aria-live="polite" className={isAllSent || isWaiting ? '' : '-mb-4'}>
        {isWaiting && <WaitingNotice pending={onTheirWay} />}
        {isAllSent && <EmptyState icon="check" title={t('sync.allSentTitle')} hint={t('sync.allSentHint')} />}
      </View>
    </Screen>
  );
}
