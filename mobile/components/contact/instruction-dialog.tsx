import { newInstructionBody } from '@telehf/domain/contact/schemas';
import type { PatientLabel } from '@telehf/domain/patients/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/field';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { toFailure } from '@/lib/api/client';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { patientTitle } from '@/lib/staff/alert-texts';
import { useRecordId } from '@/lib/sync/use-record-id';
import { useSendInstructionMutation } from '@/store/contact/endpoints';
import { useKeptThroughLock } from '@/store/drafts/hooks';

export function InstructionDialog({ patient, onClose }: { patient: PatientLabel; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(newInstructionBody, { text: '' });
  useKeptThroughLock(form, `instruction ${patient.id}`);
  const { control, formState } = form;
  const [send] = useSendInstructionMutation();
  const idOf = useRecordId();

  const submit = form.handleSubmit(async ({ text }) => {
    const { error } = await send({ id: patient.id, body: { id: idOf({ text }), text } });
    if (error) return showFailure(form, toFailure(error));
    toast(t('instructions.sent'));
    onClose();
  });

  const footer = (
    <>
      <Button className="grow" label={t('instructions.send')} isBusy={formState.isSubmitting} onPress={submit} />
      <Button className="grow" kind="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('instructions.write')} onClose={onClose} footer={footer}>
      <Text colour="muted">{patientTitle(patient)}</Text>
      <FormField
        control={control}
        name="text"
        label={t('instructions.text')}
        hint={t('instructions.hint')}
        multiline
        autoFocus
      />
      <ErrorNotice text={formState.errors.root?.message} />
    </Dialog>
  );
}
