import type { HospitalStay } from '@telehf/domain/hospital-stays/schemas';
import type { PatientLabel } from '@telehf/domain/patients/people';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { useStateThroughLock } from '@/store/drafts/hooks';
import { useAccount } from '@/store/session';

import { StayDialog, type StayEdit } from './stay-dialog';

/** Without a stay, enters a new one. */
export type OpenStay = (stay?: HospitalStay, isDischarge?: boolean) => void;

/** `place` tells apart the parts that are mounted at once. Administrators only read, and get no `open`. */
export function useStayDialog(patient: PatientLabel, place: string): { open?: OpenStay; dialog: ReactNode } {
  const [edit, setEdit] = useStateThroughLock<StayEdit | null>(`hospital stay ${place} ${patient.id}`, null);
  const open: OpenStay = (stay, isDischarge) => setEdit({ id: stay?.id ?? randomUUID(), stay, isDischarge });
  return {
    open: useAccount().role === 'admin' ? undefined : open,
    dialog: edit && (
      <StayDialog
        key={edit.stay?.revision}
        {...edit}
        patient={patient}
        onSeen={(stay) => open(stay, edit.isDischarge || stay.status === 'recorded_at_home')}
        onClose={() => setEdit(null)}
      />
    ),
  };
}
