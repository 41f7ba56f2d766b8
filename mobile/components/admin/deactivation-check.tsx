import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/choice';

interface DeactivationCheckProps {
  onConfirm(): unknown;
  onCancel(): void;
}

/** Asks for a tick as well, since a double click must not be able to end a patient's monitoring for good. */
export function DeactivationCheck({ onConfirm, onCancel }: DeactivationCheckProps): ReactElement {
  const { t } = useTranslation();
  const [isUnderstood, setUnderstood] = useState(false);
  return (
    <>
      <Chip
        isRow
        role="checkbox"
        label={t('admin.irreversible')}
        isChosen={isUnderstood}
        onPress={() => setUnderstood(!isUnderstood)}
      />
      <Button kind="danger" label={t('admin.deactivate')} disabled={!isUnderstood} onPress={onConfirm} />
      <Button kind="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
