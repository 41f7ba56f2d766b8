import { type Role, ROLES } from '@telehf/domain/accounts/roles';
import type { ListedAccount } from '@telehf/domain/administration/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Choice } from '@/components/ui/choice';
import { Field } from '@/components/ui/field';
import type { IconName } from '@/components/ui/icon';
import { Paged } from '@/components/ui/paged';
import { type Look, Pill } from '@/components/ui/pill';
import { Row, RowGroup } from '@/components/ui/rows';
import { useIsDesk } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { CellText, Table, TableRow } from '@/components/ui/table';
import { i18n } from '@/lib/i18n';
import { useAccountsInfiniteQuery } from '@/store/administration/endpoints';

import { AccountDialog } from './account-dialog';
import { VERBATIM } from './account-form';

const ICONS: Record<Role, IconName> = {
  patient: 'heart',
  assistant: 'user-check',
  specialist: 'briefcase',
  admin: 'shield',
};

function statusOf(account: ListedAccount): (Look & { label: string }) | undefined {
  if (!account.active) return { tone: 'neutral', icon: 'slash', label: i18n.t('admin.inactive') };
  if (account.awaits_confirmation) return { tone: 'warning', icon: 'clock', label: i18n.t('restore.waiting') };
  if (account.password_expired) return { tone: 'danger', icon: 'key', label: i18n.t('patientData.passwordExpired') };
  return account.must_change_password
    ? { tone: 'warning', icon: 'key', label: i18n.t('admin.access.password') }
    : undefined;
}

function AccountStatus({ account }: { account: ListedAccount }): ReactElement | undefined {
  const status = statusOf(account);
  return status && <Pill {...status} />;
}

function detailOf({ role, user_id }: ListedAccount): string {
  return `${i18n.t(`common.roles.${role}`)} · ${user_id}`;
}

function AccountTable({
  accounts,
  onChoose,
}: {
  accounts: ListedAccount[];
  onChoose(account: ListedAccount): void;
}): ReactElement {
  const { t } = useTranslation();
  const columns = (['name', 'userId', 'role', 'status'] as const).map((name) => ({
    name,
    title: t(`console.columns.${name}`),
    width: 160,
    grows: 1,
  }));
  return (
    <View className="overflow-hidden rounded-[12px] border border-b-0 border-line">
      <Table label={t('admin.accounts')} columns={columns}>
        {accounts.map((account) => (
          <TableRow
            key={account.id}
            columns={columns}
            label={[account.display_name, detailOf(account), statusOf(account)?.label].filter(Boolean).join(', ')}
            cells={{
              name: (
                <CellText variant="label" hasTwoLines>
                  {account.display_name}
                </CellText>
              ),
              userId: <CellText>{account.user_id}</CellText>,
              role: <CellText colour="muted">{t(`common.roles.${account.role}`)}</CellText>,
              status: <AccountStatus account={account} />,
            }}
            onPress={() => onChoose(account)}
          />
        ))}
      </Table>
    </View>
  );
}

function AccountRow({ account, onPress }: { account: ListedAccount; onPress(): void }): ReactElement {
  return (
    <Row
      icon={ICONS[account.role]}
      label={account.display_name}
      detail={detailOf(account)}
      status={<AccountStatus account={account} />}
      onPress={onPress}
    />
  );
}

export function AccountList(): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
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
        {(accounts) =>
          isDesk ? (
            <AccountTable accounts={accounts} onChoose={setChosen} />
          ) : (
            <RowGroup>
              {accounts.map((account) => (
                <AccountRow key={account.id} account={account} onPress={() => setChosen(account)} />
              ))}
            </RowGroup>
          )
        }
      </Paged>
      {chosen && <AccountDialog account={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
