import type { ListedAccount } from '@telehf/domain/accounts/administration';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/choice';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';

interface DeactivationCheckProps {
  account: ListedAccount;
  onConfirm(): unknown;
  onCancel(): void;
}

/** Asks for a tick as well, since a double click must not be able to end a patient's monitoring for good. */
export function DeactivationCheck({ account, onConfirm, onCancel }: DeactivationCheckProps): ReactElement {
  const { t } = useTranslation();
  const [isUnderstood, setUnderstood] = useState(false);
  const check = account.role === 'patient' ? 'endParticipation' : 'deactivate';
  return (
    <Dialog title={t(`admin.checks.${check}.title`, { name: account.display_name })} onClose={onCancel}>
      <Text>{t(`admin.checks.${check}.message`)}</Text>
      <Chip
        isRow
        role="checkbox"
        label={t('admin.irreversible')}
        isChosen={isUnderstood}
        onPress={() => setUnderstood(!isUnderstood)}
      />
      <Button kind="danger" label={t('admin.deactivate')} disabled={!isUnderstood} onPress={onConfirm} />
      <Button kind="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}
