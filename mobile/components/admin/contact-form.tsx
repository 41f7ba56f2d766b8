import { contactBody, type ListedAccount } from '@telehf/domain/administration/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/field';
import { ErrorNotice } from '@/components/ui/notice';
import { toast } from '@/components/ui/toast';
import { toFailure } from '@/lib/api/client';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { useReplaceContactMutation } from '@/store/administration/endpoints';

interface ContactFormProps {
  account: ListedAccount;
  onSaved(): void;
  onCancel(): void;
}

export function ContactForm({ account, onSaved, onCancel }: ContactFormProps): ReactElement {
  const { t } = useTranslation();
  const [replaceContact] = useReplaceContactMutation();
  const form = useSchemaForm(contactBody, { display_name: account.display_name, phone: account.phone ?? '' });
  const { control, formState } = form;

  const submit = form.handleSubmit(async (body) => {
    const { error } = await replaceContact({ id: account.id, body });
    if (error) return showFailure(form, toFailure(error));
    toast(t('admin.contact.saved'));
    onSaved();
  });

  return (
    <>
      <FormField control={control} name="display_name" label={t('admin.name')} icon="user" autoComplete="off" />
      {account.patient_id && (
        <FormField
          control={control}
          name="phone"
          label={t('admin.fields.phone')}
          icon="phone"
          inputMode="tel"
          autoComplete="off"
        />
      )}
      <ErrorNotice text={formState.errors.root?.message} />
      <Button icon="check" label={t('common.save')} isBusy={formState.isSubmitting} onPress={submit} />
      <Button kind="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
