import type { HospitalStay, HospitalStayFacts } from '@telehf/domain/hospital-stays/schemas';
import type { PatientLabel } from '@telehf/domain/patients/people';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Confirm, Dialog } from '@/components/ui/dialog';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { toFailure } from '@/lib/api/client';
import { toLocalDate } from '@/lib/format';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { patientTitle } from '@/lib/staff/alert-texts';
import { useNow } from '@/store/device';
import { useKeptThroughLock } from '@/store/drafts/hooks';
import {
  useChangeHospitalStayMutation,
  useEnterHospitalStayMutation,
  useHospitalStaysInfiniteQuery,
  useRemoveHospitalStayMutation,
} from '@/store/hospital-stays/endpoints';

import { StayFields } from './stay-fields';
import { causeOf, stayForm, typedStay } from './stay-form';
import { meaningText, periodText } from './stay-status';

export interface StayEdit {
  /** A new stay's is made when the dialog opens, so that saving again after a lost reply makes no second one. */
  id: string;
  /** As the user has seen it. No live update moves it on, or a colleague's change could be overwritten unread. */
  stay?: HospitalStay;
  isDischarge?: boolean;
}

interface StayDialogProps extends StayEdit {
  patient: PatientLabel;
  onSeen(stay: HospitalStay): void;
  onClose(): void;
}

export function StayDialog({ patient, id, stay, isDischarge, onSeen, onClose }: StayDialogProps): ReactElement {
  const { t } = useTranslation();
  const typed = typedStay(stay, toLocalDate(useNow()));
  const form = useSchemaForm(stayForm, { ...typed, ...(isDischarge && { is_discharged: true }) });
  useKeptThroughLock(form, `hospital stay ${id}`);
  const [enter] = useEnterHospitalStayMutation();
  const [change] = useChangeHospitalStayMutation();
  const [remove] = useRemoveHospitalStayMutation();
  const [isRemoving, setRemoving] = useState(false);
  const { errors, isSubmitting } = form.formState;
  const newer = useHospitalStaysInfiniteQuery({ id: patient.id })
    .data?.pages.flatMap((page) => page.items)
    .find((stored) => stored.id === id && stored.revision > (stay?.revision ?? 1));

  function finish({ error }: { error?: unknown }, done: string): void {
    setRemoving(false);
    if (error) return showFailure(form, toFailure(error));
    toast(done);
    onClose();
  }

  function send(facts: HospitalStayFacts): Promise<{ error?: unknown }> {
    if (!stay) return enter({ id: patient.id, body: { ...facts, id } });
    const ending = facts.discharged_on ? { expected_until: stay.expected_until } : { still_in_hospital: true };
    return change({ id, body: { ...facts, ...ending, revision: stay.revision } });
  }

  if (isRemoving) {
    return (
      <Confirm
        isDestructive
        title={t('hospitalStays.removeTitle')}
        message={t('hospitalStays.removeHint')}
        confirm={t('hospitalStays.remove')}
        onConfirm={async () => finish(await remove({ id }), t('hospitalStays.removed'))}
        onCancel={() => setRemoving(false)}
      />
    );
  }

  const save = form.handleSubmit(async (facts) => finish(await send(facts), t('hospitalStays.saved')));
  const footer = (
    <>
      <Button className="grow" label={t('common.save')} isBusy={isSubmitting} onPress={save} />
      <Button className="grow" kind="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('hospitalStays.stay')} onClose={onClose} footer={footer}>
      <Text colour="muted">{patientTitle(patient)}</Text>
      <StayFields control={form.control} />
      {newer && !isSubmitting && (
        <Notice
          tone="warning"
          text={t('hospitalStays.hasChanged', {
            stay: [periodText(newer), t(`hospitalStays.cause.${causeOf(newer)}`), meaningText(newer)].join('. '),
          })}
        >
          <Button kind="secondary" label={t('hospitalStays.startFromNewer')} onPress={() => onSeen(newer)} />
        </Notice>
      )}
      <ErrorNotice text={errors.root?.message} />
      {stay && (
        <Button kind="danger" icon="trash-2" label={t('hospitalStays.remove')} onPress={() => setRemoving(true)} />
      )}
    </Dialog>
  );
}
