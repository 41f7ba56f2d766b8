import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailLine } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { formatTime } from '@/lib/format';
import { errorText } from '@/lib/i18n';
import { isResent, type QueueItem } from '@/lib/sync/item';

/** Says once, for all pending items, that they are safe, why they wait and until when. */
export function WaitingNotice({ pending }: { pending: readonly QueueItem[] }): ReactElement {
  const { t } = useTranslation();
  const { last_error, retry_at } = pending.find((item) => item.last_error) ?? {};
  const count = pending.filter(isResent).length;
  return (
    <Notice tone="info" text={count > 0 ? t('sync.sendingAgain', { count }) : t('sync.safeHint')}>
      {last_error && (
        <View className="gap-1">
          <DetailLine icon="alert-circle">{errorText(last_error)}</DetailLine>
          {retry_at && <DetailLine icon="clock">{t('sync.nextTry', { time: formatTime(retry_at) })}</DetailLine>}
        </View>
      )}
    </Notice>
  );
}
