import type { IssuedAccess, ListedAccount } from '@telehf/domain/administration/schemas';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DetailLine } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { failureText, Loading } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { type Failure, toFailure } from '@/lib/api/client';
import { formatDate } from '@/lib/format';
import { errorText } from '@/lib/i18n';
import { navigate } from '@/lib/navigation';
import { useDeactivateAccountMutation, useResetPasswordMutation } from '@/store/administration/endpoints';
import { useAccount } from '@/store/session';

import { AccessData } from './access-data';
import { ContactForm } from './contact-form';
import { DeactivationCheck } from './deactivation-check';
import { HeldWork } from './held-work';
import { DownloadButton, ErasureForm } from './patient-data';

const HELD_WORK_REFUSALS = ['assistant_has_patients', 'work_not_handed_over'];

type Action = 'reset' | 'deactivate';
type Step = 'menu' | 'contact' | 'erase' | Action | 'working' | IssuedAccess;

interface AccountDialogProps {
  account: ListedAccount;
  onClose(): void;
}

function Menu({
  account: { id, user_id, role, patient_id, phone, active, created_at },
  failure,
  onChoose,
  onClose,
}: AccountDialogProps & { failure: Failure | undefined; onChoose(step: Step): void }): ReactElement {
  const { t } = useTranslation();
  // Either action would end this very session, and a reset would take its new password with it.
  const isOwn = useAccount().id === id;

  function open(screen: 'Patient' | 'CorrectEnrolment'): void {
    onClose();
    if (patient_id) navigate(screen, { id: patient_id });
  }

  return (
    <>
      <DetailLine icon="user">{`${t(`common.roles.${role}`)} · ${user_id}`}</DetailLine>
      {phone && <DetailLine icon="phone">{phone}</DetailLine>}
      <DetailLine icon="calendar">{t('admin.created', { date: formatDate(created_at) })}</DetailLine>
      <ErrorNotice text={failureText(failure)} />
      {failure && HELD_WORK_REFUSALS.includes(failure.error) && <HeldWork profileId={id} />}
      {isOwn && <Notice tone="info" text={t('admin.ownAccount')} />}
      {!active && <Notice tone="neutral" text={errorText({ error: 'account_inactive' })} />}
      {patient_id && (
        <Button kind="secondary" icon="file-text" label={t('admin.openRecord')} onPress={() => open('Patient')} />
      )}
      <Button
        kind="secondary"
        icon="edit-2"
        label={t(patient_id ? 'admin.contact.change' : 'admin.contact.changeName')}
        onPress={() => onChoose('contact')}
      />
      {patient_id && (
        <>
          <Button
            kind="secondary"
            icon="clipboard"
            label={t('patientData.correct')}
            onPress={() => open('CorrectEnrolment')}
          />
          <DownloadButton patientId={patient_id} code={user_id} />
          {!active && (
            <Button kind="danger" icon="trash-2" label={t('patientData.erase')} onPress={() => onChoose('erase')} />
          )}
        </>
      )}
      {active && !isOwn && (
        <>
          <Button kind="secondary" icon="key" label={t('admin.reset')} onPress={() => onChoose('reset')} />
          <Button kind="danger" icon="user-x" label={t('admin.deactivate')} onPress={() => onChoose('deactivate')} />
        </>
      )}
      <Button kind="link" label={t('common.close')} onPress={onClose} />
    </>
  );
}

/** One dialog for every step, since iOS may not present a dialog while it is dismissing another. */
export function AccountDialog({ account, onClose }: AccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const [resetPassword] = useResetPasswordMutation();
  const [deactivateAccount] = useDeactivateAccountMutation();
  const { id, display_name: name } = account;
  const [step, setStep] = useState<Step>('menu');
  const [failure, setFailure] = useState<Failure>();
  const body = useRef<View>(null);
  // On no button, so that a second press of Enter confirms nothing.
  useEffect(() => body.current?.focus(), [step]);
  const toMenu = (): void => setStep('menu');
  const stay = (): void => undefined;

  async function run(action: Action): Promise<void> {
    setStep('working');
    const { data, error } = await (action === 'reset' ? resetPassword({ id }) : deactivateAccount({ id }));
    setFailure(error && toFailure(error));
    if (error) return toMenu();
    if ('one_time_password' in data) return setStep(data);
    toast(t('admin.deactivated', { name }));
    onClose();
  }

  function show(title: string, onDismiss: () => void, content: ReactNode): ReactElement {
    return (
      <Dialog title={title} onClose={onDismiss}>
        <View ref={body} tabIndex={-1} role="group" aria-label={title} className="gap-3">
          {content}
        </View>
      </Dialog>
    );
  }

  if (step === 'menu') return show(name, onClose, <Menu {...{ account, failure, onClose }} onChoose={setStep} />);
  if (step === 'contact')
    return show(name, toMenu, <ContactForm account={account} onSaved={onClose} onCancel={toMenu} />);
  if (step === 'erase')
    return show(
      t('patientData.eraseTitle', { name }),
      toMenu,
      account.patient_id && (
        <ErasureForm patientId={account.patient_id} code={account.user_id} onErased={onClose} onCancel={toMenu} />
      ),
    );
  if (step === 'working') return show(name, stay, <Loading />);
  if (typeof step === 'object')
    return show(
      t('admin.access.title'),
      stay,
      <AccessData access={step} isPatient={account.role === 'patient'} onDone={onClose} />,
    );

  const check = step === 'deactivate' && account.role === 'patient' ? 'endParticipation' : step;
  return show(
    t(`admin.checks.${check}.title`, { name }),
    toMenu,
    <>
      <Text>{t(`admin.checks.${check}.message`)}</Text>
      {step === 'deactivate' ? (
        <DeactivationCheck onConfirm={() => run(step)} onCancel={toMenu} />
      ) : (
        <>
          <Button kind="secondary" label={t('common.cancel')} onPress={toMenu} />
          <Button label={t('admin.reset')} onPress={() => run(step)} />
        </>
      )}
    </>,
  );
}
