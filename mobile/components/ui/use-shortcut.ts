import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

import { type ShortcutName, SHORTCUTS } from '@/constants/shortcuts';
import { onKeys } from '@/lib/platform/desk-input';
import type { KeyPress } from '@/lib/platform/key-press';
import { useAppSelector } from '@/store/core';

/** Counts while this screen is in front and no dialog is open, or with `isInDialog` while one is. */
export function useShortcut(
  name: ShortcutName,
  action: ((press: KeyPress) => unknown) | false | undefined,
  { isInDialog = false } = {},
): void {
  const screen = useContext(NavigationContext);
  const areSingleKeysOff = useAppSelector(({ device }) => device.areSingleKeysOff);

  const take = useEffectEvent((press: KeyPress): boolean => {
    if (!action || press.isInDialog !== isInDialog || screen?.isFocused() === false) return false;
    if (!press.isRepeat || SHORTCUTS[name].repeats) action(press);
    return true;
  });

  useEffect(() => {
    const { characters = [], combination } = SHORTCUTS[name];
    const stops = (areSingleKeysOff ? [] : characters).map((key) =>
      onKeys(key, (press) => !press.isTyping && take(press)),
    );
    if (combination) stops.push(onKeys(combination, (press) => take(press)));
    return () => stops.forEach((stop) => stop());
  }, [name, areSingleKeysOff]);
}
