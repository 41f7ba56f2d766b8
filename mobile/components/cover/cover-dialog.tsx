import { LONGEST_COVER_DAYS, newCoverBody } from '@telehf/domain/cover/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DateTimeField } from '@/components/ui/date-time-field';
import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/notice';
import { PickedField } from '@/components/ui/picked-field';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { toFailure } from '@/lib/api/client';
import { toLocalDate } from '@/lib/format';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { useArrangeCoverMutation } from '@/store/cover/endpoints';
import { useNow } from '@/store/device';
import { useKeptThroughLock, useRecordId } from '@/store/drafts/hooks';

import { AssistantField } from './assistant-field';

export function CoverDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(newCoverBody, { from: toLocalDate(useNow()), until: '' });
  useKeptThroughLock(form, 'cover');
  const { control, formState } = form;
  const [arrange] = useArrangeCoverMutation();
  const idOf = useRecordId('cover');

  const save = form.handleSubmit(async (cover) => {
    const { error } = await arrange({ body: { ...cover, id: idOf(cover) } });
    if (error) return showFailure(form, toFailure(error));
    toast(t('cover.saved'));
    onClose();
  });

  const footer = (
    <>
      <Button className="grow" label={t('common.save')} isBusy={formState.isSubmitting} onPress={save} />
      <Button className="grow" kind="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('cover.arrange')} onClose={onClose} footer={footer}>
      <Text colour="muted">{t('cover.hint')}</Text>
      <AssistantField control={control} name="absent_id" label={t('cover.fields.absent')} />
      <AssistantField control={control} name="stand_in_id" label={t('cover.fields.standIn')} />
      <PickedField control={control} name="from" label={t('cover.fields.from')}>
        {(picker) => <DateTimeField {...picker} mode="date" />}
      </PickedField>
      <PickedField control={control} name="until" label={t('cover.fields.until')}>
        {(picker) => (
          <DateTimeField {...picker} mode="date" hint={t('cover.untilHint', { days: LONGEST_COVER_DAYS })} />
        )}
      </PickedField>
      <ErrorNotice text={formState.errors.root?.message} />
    </Dialog>
  );
}
