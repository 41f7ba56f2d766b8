import { type Role, ROLES } from '@telehf/domain/accounts/roles';
import type { ListedAccount } from '@telehf/domain/administration/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/choice';
import { Field } from '@/components/ui/field';
import type { IconName } from '@/components/ui/icon';
import { Paged } from '@/components/ui/paged';
import { Pill } from '@/components/ui/pill';
import { Row, RowGroup } from '@/components/ui/rows';
import { EmptyState } from '@/components/ui/states';
import { useAccountsInfiniteQuery } from '@/store/administration/endpoints';

import { AccountDialog } from './account-dialog';
import { VERBATIM } from './new-account-form';

const ICONS: Record<Role, IconName> = {
  patient: 'heart',
  assistant: 'user-check',
  specialist: 'briefcase',
  admin: 'shield',
};

function AccountStatus({ account }: { account: ListedAccount }): ReactElement | null {
  const { t } = useTranslation();
  if (!account.active) return <Pill tone="neutral" icon="slash" label={t('admin.inactive')} />;
  if (account.awaits_confirmation) return <Pill tone="warning" icon="clock" label={t('restore.waiting')} />;
  return account.must_change_password ? <Pill tone="warning" icon="key" label={t('admin.access.password')} /> : null;
}

function AccountRow({ account, onPress }: { account: ListedAccount; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { display_name, user_id, role } = account;
  return (
    <Row
      icon={ICONS[role]}
      label={display_name}
      detail={`${t(`common.roles.${role}`)} · ${user_id}`}
      status={<AccountStatus account={account} />}
      onPress={onPress}
    />
  );
}

export function AccountList(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [role, setRole] = useState<Role>();
  const [chosen, setChosen] = useState<ListedAccount>();
  const query = useAccountsInfiniteQuery({ query: { q: typed.trim(), role } });
  // The last result stays while the next one loads, but never stands in for one that failed.
  const data = query.error ? query.currentData : query.data;
  const roles = [undefined, ...ROLES].map((value) => ({
    value,
    label: value ? t(`common.roles.${value}`) : t('admin.allRoles'),
  }));

  return (
    <>
      <Field
        label={t('admin.search')}
        icon="search"
        inputMode="search"
        maxLength={200}
        value={typed}
        onChangeText={setTyped}
        {...VERBATIM}
      />
      <Choice isLabelHidden label={t('admin.role')} options={roles} value={role} onChange={setRole} />
      <Paged
        query={{ ...query, data }}
        empty={<EmptyState icon="search" title={t('admin.noneFound')} hint={t('admin.noneFoundHint')} />}
      >
        {(accounts) => (
          <RowGroup>
            {accounts.map((account) => (
              <AccountRow key={account.id} account={account} onPress={() => setChosen(account)} />
            ))}
          </RowGroup>
        )}
      </Paged>
      {chosen && <AccountDialog account={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
