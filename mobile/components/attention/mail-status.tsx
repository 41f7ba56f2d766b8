import { MINUTE } from '@telehf/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusLine } from '@/components/ui/status-line';
import { useOnCallMailQuery } from '@/store/attention/endpoints';

/** Says so when an alert that nobody sees would be mailed to nobody. */
export function MailStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { data } = useOnCallMailQuery({}, { pollingInterval: MINUTE });
  if (!data || data.status === 'working') return null;
  return (
    <StatusLine
      tone={data.status === 'failing' ? 'danger' : 'warning'}
      icon="alert-triangle"
      text={t(`cover.mail.${data.status}`)}
    />
  );
}
