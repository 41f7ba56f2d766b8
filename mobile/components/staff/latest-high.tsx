import type { Dashboard } from '@telehf/domain/patients/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { failureText } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { formatDayAndTime } from '@/lib/format';

import { AlertLink } from './alert-link';

interface LatestHighProps {
  alerts: Dashboard['latest_high'] | undefined;
  error: unknown;
  now: number;
  onOpen(alertId: string): void;
}

/** The list puts the longest wait first, so a fresh high alert may be far down it. The height here never changes. */
export function LatestHigh({ alerts, error, now, onOpen }: LatestHighProps): ReactElement {
  const { t } = useTranslation();
  const title = t('staff.list.latestHigh');
  return (
    <View role="region" aria-label={title} className="gap-1">
      <Text variant="label" colour="muted">
        {title}
      </Text>
      {alerts?.length ? (
        <ScrollView horizontal contentContainerClassName="gap-2">
          {alerts.map((alert) => (
            <AlertLink
              key={alert.id}
              alert={alert}
              detail={`${alert.patient.code} · ${formatDayAndTime(alert.triggered_at, now)}`}
              onOpen={onOpen}
            />
          ))}
        </ScrollView>
      ) : (
        <View className="min-h-12 justify-center rounded-[12px] bg-subtle px-3">
          <Text variant="small" colour="muted">
            {failureText(error) ?? t(alerts ? 'staff.list.noHigh' : 'common.loading')}
          </Text>
        </View>
      )}
    </View>
  );
}
