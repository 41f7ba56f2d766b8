import type { IssuedAccess } from '@telehf/domain/administration/schemas';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useLeaveGuard } from '@/components/ui/leave-guard';
import { ErrorNotice, NotSavedYet } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { toFailure } from '@/lib/api/client';
import { showFailure } from '@/lib/forms';
import { goBack } from '@/lib/navigation';
import { useKeptThroughLock } from '@/store/drafts/hooks';

import { AccessData } from './access-data';

/** For a user ID, which no keyboard should correct. */
export const VERBATIM = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false } as const;

interface AccountFormProps<Typed extends FieldValues, Parsed> {
  title: string;
  /** Tells this form from others of its title, after the lock. */
  subject?: string;
  action: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  save(input: { body: Parsed }): Promise<{ data?: IssuedAccess; error?: unknown }>;
  isPatient?: boolean;
  children: ReactNode;
}

/** A form that saves an account. A new account's ends in its one-time password. */
export function AccountForm<Typed extends FieldValues, Parsed>({
  title,
  subject = title,
  action,
  form,
  save,
  isPatient,
  children,
}: AccountFormProps<Typed, Parsed>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, isSubmitted, isSubmitting, errors } = form.formState;
  const { question, allowLeaving } = useLeaveGuard(isDirty);
  const [access, setAccess] = useState<IssuedAccess>();
  useKeptThroughLock(form, subject);

  const submit = form.handleSubmit(async (body) => {
    const { data, error } = await save({ body });
    if (error) showFailure(form, toFailure(error));
    else if (data) setAccess(data);
    else finish();
  });

  function finish(): void {
    setAccess(undefined);
    allowLeaving();
    goBack('Accounts');
  }

  const hasErrors = isSubmitted && Object.keys(errors).length > 0;
  const footer = (
    <>
      {hasErrors && <NotSavedYet />}
      <Button icon="check" label={action} isBusy={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <Screen title={title} back="Accounts" column="narrow" needsConnection footer={footer}>
      {children}
      <ErrorNotice text={errors.root?.message} />
      {question}
      {access && (
        <Dialog title={t('admin.access.title')} onClose={() => undefined}>
          <AccessData access={access} isPatient={isPatient} onDone={finish} />
        </Dialog>
      )}
    </Screen>
  );
}
