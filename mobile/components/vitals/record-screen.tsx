import type { VitalValues } from '@telehf/domain/vitals/values';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { formatTime } from '@/lib/format';
import { backTo, useParams } from '@/lib/navigation';
import { toWallTime } from '@/lib/vitals/draft';
import { useAction, useAppDispatch, useAppSelector } from '@/store/core';
import { useAccount } from '@/store/session';
import { changeQueue } from '@/store/sync';
import { recordVitals, selectHistory } from '@/store/vitals';
import { keepDraft, readDraft } from '@/store/vitals/routine';

import { NewEntryForm } from './new-entry-form';
import { toTyped } from './vitals-fields';

/** With `?correct=<queue item>`, it starts from an entry that the server refused, and replaces it. */
export function RecordScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { correct } = useParams<'Record'>();
  const history = useAppSelector(selectHistory);
  const refusedItem = useAppSelector((state) =>
    state.sync.items.find((item) => item.id === correct && item.state === 'refused'),
  );
  const refused = history.find((entry) => entry.id === refusedItem?.record_id);
  const [resumed, setResumed] = useState(() => (correct ? undefined : dispatch(readDraft())));
  const keep = useAction(keepDraft);

  async function save(id: string, values: VitalValues, typedTime?: number): Promise<string> {
    await dispatch(recordVitals(id, values, typedTime));
    // The new entry is saved either way. A refused one that stays can be discarded by hand.
    if (refusedItem) await dispatch(changeQueue((queue) => queue.discard(refusedItem))).catch(() => undefined);
    return t('vitals.saved');
  }

  function startAgain(): void {
    keep();
    setResumed(undefined);
  }

  const notice = resumed && (
    <Notice tone="info" text={t('vitals.draft.resumed', { time: formatTime(resumed.startedAt) })}>
      <Button kind="secondary" label={t('vitals.draft.startAgain')} onPress={startAgain} />
    </Notice>
  );
  return (
    <NewEntryForm
      key={resumed?.startedAt}
      {...{ notice, save }}
      title={t('vitals.record')}
      patientName={useAccount().display_name}
      back="Today"
      earlier={history.filter((entry) => entry.delivery !== 'refused')}
      start={refused ? { typed: toTyped(refused), measured: toWallTime(refused.measuredAt) } : resumed}
      onDraft={correct ? undefined : keep}
      onSaved={() => backTo('Today')}
    />
  );
}
