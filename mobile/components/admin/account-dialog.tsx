import type { IssuedAccess, ListedAccount } from '@telehf/domain/accounts/administration';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DetailLine } from '@/components/ui/card';
import { Confirm, Dialog } from '@/components/ui/dialog';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { failureText, Loading } from '@/components/ui/states';
import { toast } from '@/components/ui/toast';
import type { Failure } from '@/lib/api/client';
import { formatDate } from '@/lib/format';
import { errorText } from '@/lib/i18n';
import { deactivateAccount, resetPassword } from '@/store/administration';
import { useAccount } from '@/store/hooks';

import { AccessDialog } from './access-dialog';
import { DeactivationCheck } from './deactivation-check';

type Action = 'reset' | 'deactivate';

export function AccountDialog({ account, onClose }: { account: ListedAccount; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { id, display_name: name, user_id, role, patient_id, active } = account;
  // Either action would end this very session, and a reset would take its new password with it.
  const isOwn = useAccount().id === id;
  const [step, setStep] = useState<Action | 'working'>();
  const [failure, setFailure] = useState<Failure>();
  const [access, setAccess] = useState<IssuedAccess>();

  async function run(action: Action): Promise<void> {
    setStep('working');
    const { data, error } = action === 'reset' ? await resetPassword(id) : await deactivateAccount(id);
    setFailure(error);
    setStep(undefined);
    if (error) return;
    if ('one_time_password' in data) return setAccess(data);
    toast(t('admin.deactivated', { name }));
    onClose();
  }

  function openRecord(patientId: string): void {
    onClose();
    router.push({ pathname: '/staff/patient/[id]', params: { id: patientId } });
  }

  if (access) return <AccessDialog access={access} onDone={onClose} />;
  if (step === 'working') {
    return (
      <Dialog title={name} onClose={() => undefined}>
        <Loading />
      </Dialog>
    );
  }
  const check = step && { onConfirm: () => run(step), onCancel: () => setStep(undefined) };
  if (check && step === 'deactivate') return <DeactivationCheck account={account} {...check} />;
  if (check)
    return (
      <Confirm {...t('admin.checks.reset', { returnObjects: true, name })} confirm={t('admin.reset')} {...check} />
    );
  return (
    <Dialog title={name} onClose={onClose}>
      <DetailLine icon="user">{`${t(`common.roles.${role}`)} · ${user_id}`}</DetailLine>
      <DetailLine icon="calendar">{t('admin.created', { date: formatDate(account.created_at) })}</DetailLine>
      <ErrorNotice text={failureText(failure)} />
      {isOwn && <Notice tone="info" text={t('admin.ownAccount')} />}
      {!active && <Notice tone="neutral" text={errorText({ error: 'account_inactive' })} />}
      {patient_id && (
        <Button
          kind="secondary"
          icon="file-text"
          label={t('admin.openRecord')}
          onPress={() => openRecord(patient_id)}
        />
      )}
      {active && !isOwn && (
        <>
          <Button kind="secondary" icon="key" label={t('admin.reset')} onPress={() => setStep('reset')} />
          <Button kind="danger" icon="user-x" label={t('admin.deactivate')} onPress={() => setStep('deactivate')} />
        </>
      )}
      <Button kind="link" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
