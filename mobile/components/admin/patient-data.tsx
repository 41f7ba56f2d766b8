import { ADMINISTRATION_ROUTES } from '@telehf/domain/administration/routes';
import { erasureBody } from '@telehf/domain/administration/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/field';
import { ErrorNotice } from '@/components/ui/notice';
import { failureText } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { type Failure, toFailure } from '@/lib/api/client';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { saveFile } from '@/lib/platform/save-file';
import { useErasePatientMutation } from '@/store/administration/endpoints';
import { request } from '@/store/api/request';
import { useAppDispatch } from '@/store/core';

import { VERBATIM } from './account-form';

interface PatientProps {
  patientId: string;
  code: string;
}

export function DownloadButton({ patientId, code }: PatientProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  async function download(): Promise<void> {
    setBusy(true);
    const { data, error } = await dispatch(request(ADMINISTRATION_ROUTES.readPatientData, { id: patientId }));
    setBusy(false);
    setFailure(error);
    if (data) saveFile(`telehf-${code}.json`, 'application/json', JSON.stringify(data, null, 2));
  }

  return (
    <>
      <Button kind="secondary" icon="arrow-down" label={t('patientData.download')} isBusy={isBusy} onPress={download} />
      <ErrorNotice text={failureText(failure)} />
    </>
  );
}

export function ErasureForm({
  patientId,
  code,
  onErased,
  onCancel,
}: PatientProps & { onErased(): void; onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  const [erasePatient] = useErasePatientMutation();
  const form = useSchemaForm(erasureBody, { code: '' });
  const { control, formState } = form;

  const submit = form.handleSubmit(async (body) => {
    const { error } = await erasePatient({ id: patientId, body });
    if (error) return showFailure(form, toFailure(error));
    toast(t('patientData.erased'));
    onErased();
  });

  return (
    <>
      <Text>{t('patientData.eraseMessage')}</Text>
      <FormField control={control} name="code" label={t('patientData.typeCode', { code })} icon="hash" {...VERBATIM} />
      <ErrorNotice text={formState.errors.root?.message} />
      <Button kind="danger" label={t('patientData.erase')} isBusy={formState.isSubmitting} onPress={submit} />
      <Button kind="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
