import type { ListedAccount } from '@telehf/domain/administration/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/staff/search-field';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Paged } from '@/components/ui/paged';
import { PickerBox } from '@/components/ui/picker-box';
import { Row, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useSearchText } from '@/lib/staff/use-search-text';
import { useAccountsInfiniteQuery } from '@/store/administration/endpoints';

export interface Chosen {
  id: string;
  label: string;
}

interface AccountFilterProps {
  /** A patient is chosen by the patient's id, a user by the account's. */
  kind: 'patient' | 'user';
  chosen: Chosen | undefined;
  onChange(chosen?: Chosen): void;
}

function Matches({ kind, onChange }: Omit<AccountFilterProps, 'chosen'>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const role = kind === 'patient' ? kind : 'staff';
  const query = useAccountsInfiniteQuery({ query: { q: useSearchText(typed), role, limit: 6 } });
  const choose = ({ id, patient_id, user_id }: ListedAccount): void =>
    onChange({ id: patient_id ?? id, label: user_id });
  return (
    <>
      <SearchField
        autoFocus
        label={t('admin.search')}
        placeholder={t('admin.search')}
        value={typed}
        onChangeText={setTyped}
      />
      <Paged query={query} empty={<Text colour="muted">{t('admin.noneFound')}</Text>}>
        {(accounts) => (
          <RowGroup>
            {accounts.map((account) => (
              <Row
                key={account.id}
                icon="user"
                label={account.display_name}
                detail={account.user_id}
                onPress={() => choose(account)}
              />
            ))}
          </RowGroup>
        )}
      </Paged>
    </>
  );
}

export function AccountFilter({ kind, chosen, onChange }: AccountFilterProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t(`audit.columns.${kind}`);
  function choose(account?: Chosen): void {
    setOpen(false);
    onChange(account);
  }
  return (
    <>
      <PickerBox label={label} shown={chosen?.label ?? t('audit.all')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={label} onClose={() => setOpen(false)}>
          <Matches kind={kind} onChange={choose} />
          <Button kind="secondary" label={t('audit.all')} onPress={() => choose()} />
        </Dialog>
      )}
    </>
  );
}
