import { newInstructionBody } from '@telehf/domain/contact/schemas';
import type { PatientLabel } from '@telehf/domain/patients/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/field';
import { FormDialog, type OpenDialog } from '@/components/ui/form-dialog';
import { useSchemaForm } from '@/lib/forms';
import { patientTitle } from '@/lib/staff/alert-texts';
import { useSendInstructionMutation } from '@/store/contact/endpoints';

export function InstructionDialog({ patient, ...dialog }: OpenDialog & { patient: PatientLabel }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(newInstructionBody, { text: '' });
  const [send] = useSendInstructionMutation();
  return (
    <FormDialog
      {...{ ...dialog, form }}
      title={t('instructions.write')}
      subtitle={patientTitle(patient)}
      saveLabel={t('instructions.send')}
      savedText={t('instructions.sent')}
      onSave={({ text }) => send({ id: patient.id, body: { id: dialog.id, text } })}
    >
      <FormField
        control={form.control}
        name="text"
        label={t('instructions.text')}
        hint={t('instructions.hint')}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
