import { SECOND } from '@telehf/domain/time';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { useAnnouncement } from './notice';
import { Text } from './text';

const SHOWN_FOR = 5 * SECOND;
let show: ((toast: { text: string } | undefined) => void) | undefined;
let raise: ((height: number) => void) | undefined;

/** Confirms that something worked. A failure belongs beside what failed, and stays. */
export function toast(text: string): void {
  show?.({ text });
}

/** At the next press, so that "Saved" is never read as said of another screen. */
export function hideToast(): void {
  show?.(undefined);
}

/** The screen in front says how high its footer and tabs reach, so that a toast covers no control of theirs. */
export function raiseToasts(height: number): void {
  raise?.(height);
}

export function ToastHost(): ReactElement {
  const [current, setCurrent] = useState<{ text: string }>();
  const [floor, setFloor] = useState(0);
  useAnnouncement(current?.text);

  useLayoutEffect(() => {
    show = setCurrent;
    raise = setFloor;
  }, []);
  useEffect(() => {
    const timer = setTimeout(() => setCurrent(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <View
      role="status"
      aria-live="polite"
      className="absolute inset-x-4 items-center"
      style={{ bottom: floor + 12, pointerEvents: 'none' }}
    >
      {current && (
        <View className="max-w-full flex-row items-center gap-2 rounded-[24px] bg-ink px-5 py-3 shadow-lg">
          <Icon name="check-circle" colour="page" />
          <Text variant="strong" colour="page" maxFontSizeMultiplier={1.5}>
            {current.text}
          </Text>
        </View>
      )}
    </View>
  );
}
