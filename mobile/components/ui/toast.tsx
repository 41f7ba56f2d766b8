import { SECOND } from '@telehf/domain/time';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './icon';
import { useAnnouncement } from './notice';
import { Text } from './text';

const SHOWN_FOR = 4 * SECOND;
let show: ((toast: { text: string }) => void) | undefined;

/** Confirms that something worked. A failure belongs beside what failed, and stays. */
export function toast(text: string): void {
  show?.({ text });
}

export function ToastHost(): ReactElement {
  const [current, setCurrent] = useState<{ text: string }>();
  const { top } = useSafeAreaInsets();
  useAnnouncement(current?.text);

  useEffect(() => {
    show = setCurrent;
    const timer = setTimeout(() => setCurrent(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <View
      role="status"
      aria-live="polite"
      className="absolute inset-x-4 items-center"
      style={{ top: top + 12, pointerEvents: 'none' }}
    >
      {current && (
        <View className="max-w-full flex-row items-center gap-2 rounded-[24px] bg-ink px-5 py-3 shadow-lg">
          <Icon name="check-circle" colour="page" />
          <Text variant="strong" colour="page">
            {current.text}
          </Text>
        </View>
      )}
    </View>
  );
}
