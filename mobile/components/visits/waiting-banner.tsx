import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Actions, Card } from '@/components/ui/card';
import { useAnnouncement } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { feel } from '@/lib/platform/haptics';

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
  useEffect(() => feel('attention'), []);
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
