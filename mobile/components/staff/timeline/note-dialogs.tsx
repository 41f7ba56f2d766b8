import { amendmentBody, type NewNoteBody, newNoteBody, NOTE_KINDS } from '@telehf/domain/notes/schemas';
import type { PatientLabel } from '@telehf/domain/patients/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/choice';
import { FormField } from '@/components/ui/field';
import { FormDialog, type OpenDialog } from '@/components/ui/form-dialog';
import { PickedField } from '@/components/ui/picked-field';
import { useSchemaForm } from '@/lib/forms';
import { patientTitle } from '@/lib/staff/alert-texts';
import { useAddNoteMutation, useAmendNoteMutation } from '@/store/timeline/endpoints';

/** What a note is written from, and the kind that it starts with. */
export type NoteOrigin = Partial<Pick<NewNoteBody, 'kind' | 'alert_id' | 'task_id'>>;

interface NoteDialogProps extends OpenDialog {
  patient: PatientLabel;
  origin?: NoteOrigin;
}

export function NoteDialog({ patient, origin, ...dialog }: NoteDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(newNoteBody, { kind: origin?.kind ?? 'phone', text: '' });
  const [addNote] = useAddNoteMutation();
  const kinds = NOTE_KINDS.map((kind): { value: string; label: string } => ({
    value: kind,
    label: t(`timeline.noteKinds.${kind}`),
  }));
  const isNotReached = form.watch('kind') === 'not_reached';
  return (
    <FormDialog
      {...{ ...dialog, form }}
      title={t('timeline.addNote')}
      subtitle={patientTitle(patient)}
      savedText={t('timeline.noteSaved')}
      onSave={(note) => addNote({ id: patient.id, body: { ...origin, ...note, id: dialog.id } })}
    >
      <PickedField control={form.control} name="kind" label={t('timeline.noteKind')}>
        {(picker) => <Choice {...picker} isLabelHidden options={kinds} />}
      </PickedField>
      <FormField
        control={form.control}
        name="text"
        label={t('timeline.noteText')}
        aside={isNotReached ? t('common.optional') : undefined}
        hint={origin?.task_id && t('tasks.staysOpen')}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}

export function AmendDialog({ note, ...dialog }: OpenDialog & { note: { id: string; text: string } }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(amendmentBody, { text: '' });
  const [amendNote] = useAmendNoteMutation();
  return (
    <FormDialog
      {...{ ...dialog, form }}
      title={t('timeline.amendTitle')}
      subtitle={note.text}
      savedText={t('timeline.noteSaved')}
      onSave={({ text }) => amendNote({ id: note.id, body: { text, id: dialog.id } })}
    >
      <FormField
        control={form.control}
        name="text"
        label={t('timeline.amendment')}
        hint={t('timeline.amendHint')}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
