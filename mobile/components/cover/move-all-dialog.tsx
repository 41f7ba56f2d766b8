import { id } from '@telehf/domain/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { toast } from '@/components/ui/toast';
import { toFailure } from '@/lib/api/client';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { useMoveAllPatientsMutation } from '@/store/cover/endpoints';
import { useKeptThroughLock } from '@/store/drafts/hooks';

import { AssistantField } from './assistant-field';

const moveForm = z.object({ leaver_id: id, assistant_id: id });

export function MoveAllDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(moveForm, {});
  useKeptThroughLock(form, 'move all patients');
  const { control, formState } = form;
  const [move] = useMoveAllPatientsMutation();

  const save = form.handleSubmit(async ({ leaver_id, assistant_id }) => {
    const { data, error } = await move({ id: leaver_id, body: { assistant_id } });
    if (!data) return showFailure(form, toFailure(error));
    toast(data.moved > 0 ? t('cover.move.done', { count: data.moved }) : t('cover.move.noneLeft'));
    onClose();
  });

  const footer = (
    <>
      <Button className="grow" label={t('cover.move.confirm')} isBusy={formState.isSubmitting} onPress={save} />
      <Button className="grow" kind="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('cover.move.title')} onClose={onClose} footer={footer}>
      <AssistantField control={control} name="leaver_id" label={t('cover.move.from')} />
      <AssistantField control={control} name="assistant_id" label={t('cover.move.to')} />
      <Notice tone="info" text={t('cover.move.hint')} />
      <ErrorNotice text={formState.errors.root?.message} />
    </Dialog>
  );
}
