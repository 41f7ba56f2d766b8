import type { PatientLabel } from '@telehf/domain/patients/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogButton } from '@/components/ui/form-dialog';
import { ShortcutButton } from '@/components/ui/key-cap';
import { CallNow } from '@/components/visits/call-now';
import { navigate } from '@/lib/navigation';
import { useAccount } from '@/store/session';

import { NoteDialog } from './timeline/note-dialogs';

interface PatientActionsProps {
  patient: PatientLabel & { status: string };
  /** The alert under review, to which the note and the call then belong. */
  alertId?: string;
}

/** A note and a call, each with its key. A screen shows these for one patient only. */
export function PatientActions({ patient, alertId }: PatientActionsProps): ReactElement | null {
  const { t } = useTranslation();
  if (useAccount().role === 'admin') return null;
  return (
    <>
      <DialogButton shortcut="note" subject={`quick note ${patient.id}`} label={t('console.note')}>
        {(dialog) => <NoteDialog {...dialog} patient={patient} origin={{ alert_id: alertId }} />}
      </DialogButton>
      {patient.status !== 'ended' && <CallNow shortcut="call" patientId={patient.id} alertId={alertId} />}
    </>
  );
}

export function OpenPatient({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ShortcutButton
      kind="secondary"
      shortcut="open"
      label={t('staff.patient.open')}
      onPress={() => navigate('Patient', { id })}
    />
  );
}
