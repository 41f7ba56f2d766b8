import { strikeBody, type VitalEntry } from '@telehf/domain/vitals/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/field';
import { ErrorNotice } from '@/components/ui/notice';
import { failureText } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useSchemaForm } from '@/lib/forms';
import { valuesText } from '@/lib/staff/alert-texts';
import { useKeptThroughLock, useStateThroughLock } from '@/store/drafts/hooks';
import { useStrikeEntryMutation, useUndoStrikeMutation } from '@/store/vitals/endpoints';

interface StrikeProps {
  entry: VitalEntry;
  /** When it was measured, in words. */
  time: string;
  onClose(): void;
}

function StrikeDialog({ entry, time, onClose }: StrikeProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(strikeBody, { reason: '' });
  useKeptThroughLock(form, `strike ${entry.id}`);
  const [strike, { error, isLoading }] = useStrikeEntryMutation();
  const submit = form.handleSubmit(async (body) => {
    if ((await strike({ id: entry.id, body })).error) return;
    toast(t('staffVitals.struck'));
    onClose();
  });
  const footer = (
    <>
      <Button className="grow" kind="danger" label={t('staffVitals.strike')} isBusy={isLoading} onPress={submit} />
      <Button className="grow" kind="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('staffVitals.strikeEntry', { time })} onClose={onClose} footer={footer}>
      <Text variant="strong">{valuesText(entry)}</Text>
      <Text>{t('staffVitals.strikeHint')}</Text>
      <FormField
        control={form.control}
        name="reason"
        label={t('staffVitals.reason')}
        hint={t('staffVitals.reasonHint')}
        autoFocus
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice text={failureText(error)} />
    </Dialog>
  );
}

function UndoStrikeDialog({ entry, time, onClose }: StrikeProps): ReactElement {
  const { t } = useTranslation();
  const [undo, { error, isLoading }] = useUndoStrikeMutation();

  async function submit(): Promise<void> {
    if ((await undo({ id: entry.id })).error) return;
    toast(t('staffVitals.countsAgain'));
    onClose();
  }

  return (
    <Dialog title={t('staffVitals.undoEntry', { time })} onClose={onClose}>
      <Text variant="strong">{valuesText(entry)}</Text>
      <Text>{t('staffVitals.undoHint')}</Text>
      <ErrorNotice text={failureText(error)} />
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button label={t('staffVitals.undo')} isBusy={isLoading} onPress={submit} />
    </Dialog>
  );
}

export function StrikeButton({ entry, time }: Omit<StrikeProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  // Fixed on opening, so that a colleague's strike does not turn the dialog into its opposite.
  const [asked, setAsked] = useStateThroughLock<'strike' | 'undo' | null>(`strike ${entry.id}`, null);
  const action = entry.struck ? 'undo' : 'strike';
  const dialog = { entry, time, onClose: () => setAsked(null) };
  return (
    <>
      <Button
        kind="link"
        className="-my-3"
        label={t(`staffVitals.${action}`)}
        aria-label={t(`staffVitals.${action}Entry`, { time })}
        onPress={() => setAsked(action)}
      />
      {asked === 'strike' && <StrikeDialog {...dialog} />}
      {asked === 'undo' && <UndoStrikeDialog {...dialog} />}
    </>
  );
}
