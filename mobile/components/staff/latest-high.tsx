import type { Dashboard } from '@telehf/domain/dashboard/schemas';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { HeldArea, HeldRows } from '@/components/ui/held-area';
import { useIsDesk } from '@/components/ui/screen';
import { failureText } from '@/components/ui/states';
import { Text, useLineHeight } from '@/components/ui/text';
import { useHeldOrder } from '@/components/ui/use-held-order';
import { useHold } from '@/components/ui/use-hold';
import { formatDayAndTime } from '@/lib/format';

import { AlertLink } from './alert-link';

/** A card's padding, and a scroll bar, which comes and goes with the number of cards. */
const ROOM_AROUND_TEXT = 8 + 16;
const ROOM_AROUND_LINE = 29;

interface LatestHighProps {
  alerts: Dashboard['latest_high'] | undefined;
  error: unknown;
  now: number;
  /** Counts the user's own actions, after which they expect the cards to change. */
  actions?: number;
  onOpen(alertId: string): void;
}

/** The list puts the longest wait first, so a fresh high alert may be far down it. The height here never changes. */
export const LatestHigh = memo(function LatestHigh({
  alerts,
  error,
  now,
  actions,
  onOpen,
}: LatestHighProps): ReactElement {
  const { t } = useTranslation();
  const title = t('staff.list.latestHigh');
  const hold = useHold(String(actions));
  const { rows } = useHeldOrder(alerts, hold);
  const isDesk = useIsDesk();
  const lineHeight = useLineHeight('small');
  const height = isDesk ? lineHeight + ROOM_AROUND_LINE : Math.max(40, 2 * lineHeight) + ROOM_AROUND_TEXT;
  return (
    <View
      role="region"
      aria-label={title}
      className={isDesk ? 'flex-row items-center gap-3 border-b border-line pl-4' : '-mb-3 gap-1'}
    >
      <Text
        variant={isDesk ? 'caption' : 'label'}
        colour={hold.isBehind ? 'danger' : 'muted'}
        className={isDesk ? 'w-[88px] shrink-0' : ''}
        numberOfLines={isDesk ? 2 : 1}
        maxFontSizeMultiplier={1.5}
      >
        {hold.isBehind ? t('staff.list.highHeld') : title}
      </Text>
      <HeldArea hold={hold} className={isDesk ? 'flex-1' : ''}>
        <View style={{ height }}>
          {rows.length > 0 ? (
            <ScrollView
              horizontal
              contentContainerClassName={`gap-2 ${isDesk ? 'items-center pr-4' : ''}`}
              className="web:[scrollbar-width:thin]"
            >
              <HeldRows rows={rows}>
                {(alert) => (
                  <AlertLink
                    alert={alert}
                    isOneLine={isDesk}
                    detail={`${alert.patient.code} · ${formatDayAndTime(alert.triggered_at, now)}`}
                    onOpen={onOpen}
                  />
                )}
              </HeldRows>
            </ScrollView>
          ) : (
            <View className={`flex-1 justify-center ${isDesk ? '' : 'mb-4 rounded-[12px] bg-subtle px-3'}`}>
              <Text variant="small" colour="muted" numberOfLines={2}>
                {failureText(error) ?? t(alerts ? 'staff.list.noHigh' : 'common.loading')}
              </Text>
            </View>
          )}
        </View>
      </HeldArea>
    </View>
  );
});
