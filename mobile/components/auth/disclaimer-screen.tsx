import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Advice } from '@/components/advice/advice';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { failureText, Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { Failure } from '@/lib/api/client';
import { acceptDisclaimer } from '@/store/account';
import { useDisclaimerQuery } from '@/store/account/endpoints';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { selectLanguage } from '@/store/session';

import { SignOut } from './sign-out';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useDisclaimerQuery({ query: { language: useAppSelector(selectLanguage) } });
  const [failure, setFailure] = useState<Failure>();
  const [isSending, setSending] = useState(false);
  const version = query.data?.version;

  async function accept(shownVersion: number): Promise<void> {
    setSending(true);
    const refusal = await dispatch(acceptDisclaimer(shownVersion));
    setSending(false);
    setFailure(refusal);
    if (refusal) void query.refetch();
  }

  const footer = version !== undefined && (
    <Button label={t('auth.accept')} icon="check" isBusy={isSending} onPress={() => accept(version)} />
  );
  return (
    <Screen title={t('auth.disclaimer')} footer={footer}>
      {/* This screen can follow a saved reading at once. */}
      <Advice />
      <Loaded query={query}>
        {({ text }) => (
          <Card>
            <Text>{text}</Text>
          </Card>
        )}
      </Loaded>
      <ErrorNotice text={isSending ? undefined : failureText(failure)} />
      <SignOut />
    </Screen>
  );
}
