import { isOnCareTeam, isStaff } from '@telehf/domain/accounts/roles';
import { isSameUserId, loginBody } from '@telehf/domain/accounts/session';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LockedStatus } from '@/components/attention/locked-status';
import { LeftInBrowserNotice } from '@/components/sync/installation-notices';
import { Button } from '@/components/ui/button';
import { Confirm } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/field';
import { useFieldOrder } from '@/components/ui/field-order';
import { RoundIcon } from '@/components/ui/icon';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { selectUnsentCount, signIn } from '@/store/account';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { selectAccount, selectStage } from '@/store/session';

import { LanguageChoice } from './language-choice';
import { PasswordField } from './password-field';
import { SignOut } from './sign-out';

/** Also the lock screen, which asks the same user for their password alone. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const known = useAppSelector(selectAccount);
  const stage = useAppSelector(selectStage);
  const isLocked = stage === 'locked';
  const form = useSchemaForm(loginBody, { user_id: known?.user_id ?? '', password: '' });
  const { control, formState } = form;

  const unsent = useAppSelector(selectUnsentCount);
  const [isAsking, setAsking] = useState(false);

  const send = form.handleSubmit(async (body) => {
    setAsking(false);
    const failure = await dispatch(signIn(body));
    if (failure) showFailure(form, failure);
  });
  const submit = form.handleSubmit(({ user_id }) =>
    known && unsent > 0 && !isSameUserId(known.user_id, user_id) ? setAsking(true) : send(),
  );
  const inOrder = useFieldOrder(['user_id', 'password'], submit);

  return (
    <Screen title="TeleHF" subtitle={t('auth.tagline')} column="narrow" back={stage === 'ready' ? 'Today' : undefined}>
      {isLocked && isOnCareTeam(known?.role) && <LockedStatus />}
      <View className="items-center gap-2 py-2">
        <RoundIcon name={isLocked ? 'lock' : 'activity'} tone="success" size={80} />
        <Text variant="heading">{t(isLocked ? 'auth.locked' : 'auth.welcome')}</Text>
        <Text colour="muted" className="text-center">
          {isLocked ? t('auth.lockedHint', { name: known?.display_name }) : t('auth.hint')}
        </Text>
      </View>
      {!known && <LeftInBrowserNotice />}
      {!isLocked && (
        <FormField
          control={control}
          name="user_id"
          label={t('auth.userId')}
          icon="user"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          {...inOrder('user_id')}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        autoFocus={isLocked}
        {...inOrder('password')}
      />
      <ErrorNotice text={formState.errors.root?.message} />
      <Button label={t(isLocked ? 'auth.unlock' : 'auth.signIn')} isBusy={formState.isSubmitting} onPress={submit} />
      <Text variant="small" colour="muted" className="text-center">
        {t(known && isStaff(known.role) ? 'auth.forgottenByStaff' : 'auth.forgotten')}
      </Text>
      {isLocked ? (
        <SignOut />
      ) : (
        <View className="items-center">
          <LanguageChoice isLabelHidden />
        </View>
      )}
      {isAsking && (
        <Confirm
          title={t('auth.switchTitle')}
          message={t('auth.switchUnsent', { count: unsent, name: known?.display_name })}
          confirm={t('auth.switch')}
          isDestructive
          onConfirm={send}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
