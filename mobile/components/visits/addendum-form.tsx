import { MAX_ADDENDUM_LENGTH, type Visit } from '@telehf/domain/visits/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { failureText } from '@/components/ui/states';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/i18n';
import { useKeptText, useRecordId } from '@/store/drafts/hooks';
import { useAddAddendumMutation } from '@/store/visits/endpoints';
import { useNoteDraft } from '@/store/visits/note-drafts';

/** Adds to a saved note. */
export function AddendumForm({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const [addAddendum, { error, isLoading }] = useAddAddendumMutation();
  const [text, setText] = useKeptText('comments', `addendum ${visit.id}`);
  const [hasTried, setTried] = useState(false);
  const idFor = useRecordId(`addendum ${visit.id}`);
  const drafting = useNoteDraft(visit);
  const leftOver = drafting.state === 'unsent' && !visit.note?.includes(drafting.draft.note.trim());
  const { length } = text.trim();
  const problem = length > MAX_ADDENDUM_LENGTH ? 'too_long' : length === 0 ? 'required' : undefined;

  function takeLeftOver(): void {
    setText([text, drafting.draft.note].filter(Boolean).join('\n'));
    drafting.forget();
  }

  async function save(): Promise<void> {
    setTried(true);
    if (problem || (await addAddendum({ id: visit.id, body: { id: idFor({ text }), text } })).error) return;
    setText('');
    setTried(false);
    toast(t('hosting.addendum.done'));
  }

  return (
    <>
      {leftOver && (
        <Notice tone="warning" text={t('hosting.addendum.leftOver')}>
          <Button kind="secondary" label={t('hosting.addendum.takeLeftOver')} onPress={takeLeftOver} />
        </Notice>
      )}
      <Field
        multiline
        numberOfLines={4}
        label={t('hosting.addendum.title')}
        hint={t('hosting.addendum.hint')}
        error={hasTried && problem ? errorText({ error: problem }, { max: MAX_ADDENDUM_LENGTH }) : undefined}
        value={text}
        onChangeText={setText}
      />
      <ErrorNotice text={failureText(error)} />
      <Button icon="check" label={t('hosting.addendum.save')} isBusy={isLoading} onPress={save} />
    </>
  );
}
