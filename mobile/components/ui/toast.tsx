import { SECOND } from '@telehf/domain/time';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { useAnnouncement } from './notice';
import { Text } from './text';

interface Placing {
  /** How high the footer and the tabs reach. */
  floor: number;
  /** In the left corner, which a wide screen leaves empty. */
  isAside: boolean;
}

const SHOWN_FOR = 5 * SECOND;
let show: ((toast: { text: string } | undefined) => void) | undefined;
let place: ((placing: Placing) => void) | undefined;

/** Confirms that something worked. A failure belongs beside what failed, and stays. */
export function toast(text: string): void {
  show?.({ text });
}

/** At the next press, so that "Saved" is never read as said of another screen. */
export function hideToast(): void {
  show?.(undefined);
}

/** The screen in front says where a toast covers none of its main controls. */
export function placeToasts(placing: Placing): void {
  place?.(placing);
}

export function ToastHost(): ReactElement {
  const [current, setCurrent] = useState<{ text: string }>();
  const [{ floor, isAside }, setPlacing] = useState<Placing>({ floor: 0, isAside: false });
  useAnnouncement(current?.text);

  useLayoutEffect(() => {
    show = setCurrent;
    place = setPlacing;
  }, []);
  useEffect(() => {
    const timer = setTimeout(() => setCurrent(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <View
      role="status"
      aria-live="polite"
      className={`absolute ${isAside ? 'left-3 w-[320px] items-start' : 'inset-x-4 items-center'}`}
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
