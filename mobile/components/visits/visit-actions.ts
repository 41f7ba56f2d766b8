import { factsOf, type Visit } from '@telehf/domain/visits/schemas';
import { awaitsNote } from '@telehf/domain/visits/states';

import type { ButtonProps } from '@/components/ui/button';
import { i18n } from '@/lib/i18n';
import { navigate } from '@/lib/navigation';
import { joinRefusal } from '@/lib/visits/joining';

interface Circumstances {
  now: number;
  /** False for administrators, who only read. */
  mayChange: boolean;
  isPatientKnown: boolean;
  onCancel(): void;
}

/** What staff can do with a visit, the likeliest first. */
export function actionsOf(visit: Visit, { now, mayChange, isPatientKnown, onCancel }: Circumstances): ButtonProps[] {
  const { id, patient_id: patientId } = visit;
  const canJoin = !joinRefusal(visit, 'assistant', now);
  const isScheduled = visit.status === 'scheduled';
  const actions: (ButtonProps | false)[] = [
    canJoin && {
      kind: visit.joined.length > 1 && visit.present.length === 0 ? 'secondary' : 'primary',
      icon: 'video',
      label: i18n.t('visits.join'),
      onPress: () => navigate('Call', { id }),
    },
    Boolean(visit.may_note) &&
      awaitsNote(factsOf(visit)) && {
        kind: 'secondary',
        icon: 'edit-2',
        label: i18n.t('hosting.note.write'),
        onPress: () => navigate('Note', { id }),
      },
    canJoin &&
      isScheduled && {
        kind: 'secondary',
        label: i18n.t('hosting.phone.action'),
        onPress: () => navigate('Note', { id, by: 'phone' }),
      },
    !isPatientKnown && {
      kind: 'link',
      label: i18n.t('hosting.openPatient'),
      onPress: () => navigate('Patient', { id: patientId }),
    },
    mayChange &&
      isScheduled && {
        kind: 'link',
        label: i18n.t('hosting.move.action'),
        onPress: () => navigate('Schedule', { patientId, move: id }),
      },
    mayChange && isScheduled && { kind: 'link', label: i18n.t('hosting.cancel.action'), onPress: onCancel },
    mayChange &&
      Boolean(visit.noted_at) && {
        kind: 'link',
        label: i18n.t('hosting.addendum.action'),
        onPress: () => navigate('Note', { id }),
      },
  ];
  return actions.filter((action) => action !== false);
}
