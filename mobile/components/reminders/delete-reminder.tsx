import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Confirm } from '@/components/ui/dialog';

interface DeleteReminderProps {
  title: string;
  className: string;
  onDelete(): void;
}

/** A button that asks first. */
export function DeleteReminder({ title, className, onDelete }: DeleteReminderProps): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    onDelete();
  }

  return (
    <>
      <Button
        kind="danger"
        className={className}
        icon="trash-2"
        label={t('common.delete')}
        aria-label={`${t('common.delete')}: ${title}`}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirm
          title={t('reminders.deleteTitle')}
          message={t('reminders.deleteMessage', { title })}
          confirm={t('common.delete')}
          isDestructive
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
