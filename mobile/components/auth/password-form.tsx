import { passwordBody } from '@telehf/domain/accounts/session';
import { problem } from '@telehf/domain/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '@/components/ui/button';
import { useFieldOrder } from '@/components/ui/field-order';
import { ErrorNotice } from '@/components/ui/notice';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { changePassword } from '@/store/account';
import { useAppDispatch } from '@/store/core';

import { PasswordField } from './password-field';

const passwordForm = passwordBody
  .extend({ repeated: z.string() })
  .refine((typed) => typed.repeated === typed.new_password, problem('passwords_differ', 'Not the same', 'repeated'));

interface PasswordFormProps {
  /** Given, the form does not ask for it. */
  knownPassword?: string;
  currentLabel: string;
  onChanged?(): void;
}

export function PasswordForm({ knownPassword, currentLabel, onChanged }: PasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(passwordForm, { current_password: knownPassword ?? '', new_password: '', repeated: '' });
  const { control, formState } = form;

  const submit = form.handleSubmit(async ({ current_password, new_password }) => {
    const failure = await dispatch(changePassword({ current_password, new_password }));
    if (failure) showFailure(form, failure);
    else onChanged?.();
  });

  const inOrder = useFieldOrder(['current_password', 'new_password', 'repeated'], submit);
  return (
    <>
      {(!knownPassword || formState.errors.current_password) && (
        <PasswordField
          control={control}
          name="current_password"
          label={currentLabel}
          autoComplete="current-password"
          {...inOrder('current_password')}
        />
      )}
      <PasswordField
        control={control}
        name="new_password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordRule')}
        autoComplete="new-password"
        {...inOrder('new_password')}
      />
      <PasswordField
        control={control}
        name="repeated"
        label={t('auth.repeatPassword')}
        autoComplete="new-password"
        {...inOrder('repeated')}
      />
      <ErrorNotice text={formState.errors.root?.message} />
      <Button label={t('auth.savePassword')} isBusy={formState.isSubmitting} onPress={submit} />
    </>
  );
}
