import { callRequestBody } from '@telehf/domain/contact/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/field';
import { useLeaveGuard } from '@/components/ui/leave-guard';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { ProgrammePhone } from '@/components/ui/programme-phone';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { goBack } from '@/lib/navigation';
import { feel } from '@/lib/platform/haptics';
import { NotSaved } from '@/lib/sync/save';
import { askForCall } from '@/store/contact';
import { useAction } from '@/store/core';
import { useRecordId } from '@/store/drafts/hooks';

const callRequestForm = callRequestBody.pick({ reason: true });

export function CallRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(callRequestForm, { reason: '' });
  const { control, formState } = form;
  const ask = useAction(askForCall);
  const { question, allowLeaving } = useLeaveGuard(formState.isDirty);
  const idOf = useRecordId('call request');

  const submit = form.handleSubmit(async (request) => {
    try {
      await ask(idOf(request), request);
    } catch (error) {
      return showFailure(form, { error: NotSaved.from(error).reason });
    }
    feel('saved');
    allowLeaving();
    goBack('Today');
  });

  return (
    <Screen
      title={t('contact.ask')}
      back="Today"
      footer={<Button icon="phone" label={t('contact.send')} isBusy={formState.isSubmitting} onPress={submit} />}
    >
      <Notice tone="warning" variant="strong" text={t('contact.notForEmergencies')} />
      <Text>{t('contact.explanation')}</Text>
      <FormField control={control} name="reason" label={t('contact.reason')} multiline />
      <ErrorNotice text={formState.errors.root?.message} />
      <ProgrammePhone isNamed />
      {question}
    </Screen>
  );
}
