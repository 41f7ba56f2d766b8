import { SECOND } from '@telehf/domain/time';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Actions, Card } from '@/components/ui/card';
import { useAnnouncement } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { playChime } from '@/lib/platform/chime';
import { feel } from '@/lib/platform/haptics';

/** About as long as a telephone rings. The banner stays after that. */
const RINGS = 12;
const RING_INTERVAL = 4 * SECOND;

interface WaitingBannerProps {
  name: string;
  onJoin: (() => void) | undefined;
  onDismiss(): void;
}

/** Lies over whichever screen is open. */
export function WaitingBanner({ name, onJoin, onDismiss }: WaitingBannerProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const text = t('visits.waiting', { name });
  useAnnouncement(text);
  // No sound into a call that is going on.
  const rings = onJoin !== undefined;
  useEffect(() => {
    feel('attention');
    if (!rings) return;
    const timers = Array.from({ length: RINGS }, (_, ring) => setTimeout(playChime, ring * RING_INTERVAL));
    return () => timers.forEach(clearTimeout);
  }, [rings]);
  return (
    <View className="absolute inset-x-3 z-50 items-center" style={{ top: top + 8, pointerEvents: 'box-none' }}>
      <View className="w-full max-w-[480px] rounded-[18px] border-2 border-primary shadow-lg">
        <Card>
          <View role="alert" aria-live="assertive">
            {/* Capped, since the banner cannot scroll. */}
            <Text variant="strong" maxFontSizeMultiplier={1.5}>
              {text}
            </Text>
          </View>
          <Actions>
            {onJoin && <Button className="grow" icon="video" label={t('visits.joinNow')} onPress={onJoin} />}
            <Button kind="secondary" className="grow" label={t('visits.later')} onPress={onDismiss} />
          </Actions>
        </Card>
      </View>
    </View>
  );
}
