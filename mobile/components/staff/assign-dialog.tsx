import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/notice';
import { failureText } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useStateThroughLock } from '@/store/drafts/hooks';
import { useAssignMutation } from '@/store/patients/endpoints';

import { useAssistantOptions } from './assistant-options';

export function AssignDialog({ patient, onClose }: { patient: PatientDetail; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const assistants = useAssistantOptions();
  const [chosen, setChosen] = useStateThroughLock(`assistant ${patient.id}`, patient.assistant_id);
  const [assign, { error, isLoading }] = useAssignMutation();

  async function save(): Promise<void> {
    if ((await assign({ id: patient.id, body: { assistant_id: chosen } })).error) return;
    toast(t('staff.patient.assigned'));
    onClose();
  }

  const footer = (
    <>
      <Button className="grow" label={t('common.save')} isBusy={isLoading} onPress={save} />
      <Button className="grow" kind="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('staff.patient.assignTitle')} onClose={onClose} footer={footer}>
      <Text colour="muted">{t('staff.patient.assignHint')}</Text>
      <Choice
        isRow
        isLabelHidden
        label={t('staff.patient.assistant')}
        {...assistants}
        value={chosen}
        onChange={setChosen}
      />
      <ErrorNotice text={failureText(error)} />
    </Dialog>
  );
}
