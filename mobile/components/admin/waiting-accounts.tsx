import type { ListedAccount } from '@telehf/domain/administration/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Actions } from '@/components/ui/card';
import { Chip } from '@/components/ui/choice';
import { ErrorNotice } from '@/components/ui/notice';
import { failureText } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useConfirmAccountsMutation } from '@/store/administration/endpoints';

interface WaitingAccountsProps {
  accounts: ListedAccount[];
  onOpen(account: ListedAccount): void;
}

/** Nobody is ticked at first, since a tick lets back in someone who may have left. */
export function WaitingAccounts({ accounts, onOpen }: WaitingAccountsProps): ReactElement {
  const { t } = useTranslation();
  const [confirm, { error, isLoading }] = useConfirmAccountsMutation();
  const [everTicked, setTicked] = useState<string[]>([]);
  const ids = accounts.map(({ id }) => id);
  const ticked = everTicked.filter((id) => ids.includes(id));

  function toggle(id: string): void {
    setTicked(ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id]);
  }

  return (
    <>
      <Text variant="small" colour="muted">
        {t('restore.confirmHint')}
      </Text>
      {accounts.map((account) => (
        <View key={account.id} className="flex-row flex-wrap items-center justify-end gap-x-2">
          <View className="max-w-full grow basis-[320px]">
            <Chip
              isRow
              role="checkbox"
              label={`${account.display_name} · ${t(`common.roles.${account.role}`)} · ${account.user_id}`}
              isChosen={ticked.includes(account.id)}
              onPress={() => toggle(account.id)}
            />
          </View>
          <Button
            kind="link"
            label={t('restore.manage')}
            aria-label={t('restore.manageFor', { name: account.display_name })}
            onPress={() => onOpen(account)}
          />
        </View>
      ))}
      <ErrorNotice text={failureText(error)} />
      <Actions>
        <Button kind="secondary" icon="check-square" label={t('restore.tickAll')} onPress={() => setTicked(ids)} />
        <Button
          className="grow"
          icon="user-check"
          label={t('restore.confirm', { count: ticked.length })}
          disabled={ticked.length === 0}
          isBusy={isLoading}
          onPress={() => confirm({ body: { account_ids: ticked } })}
        />
      </Actions>
    </>
  );
}
