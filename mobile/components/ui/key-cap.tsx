import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ShortcutName, SHORTCUTS } from '@/constants/shortcuts';
import { COMMAND_KEY, HAS_MOUSE_AND_KEYS } from '@/lib/platform/desk-input';
import { useAppSelector } from '@/store/core';

import { Button, type ButtonProps } from './button';
import { useIsDesk } from './screen';
import { Text } from './text';
import { useShortcut } from './use-shortcut';

/** A key or a combination, as it is written on the keyboard. */
export function KeyCap({ keys }: { keys: string }): ReactElement {
  const { t } = useTranslation();
  const names: Record<string, string> = t('console.keyNames', { returnObjects: true });
  const parts = keys.replace('$mod', COMMAND_KEY).split('+');
  return (
    <View className="min-w-5 items-center rounded-[5px] border border-line bg-subtle px-1 py-px">
      <Text variant="caption" colour="muted" numberOfLines={1}>
        {parts.map((part) => names[part] ?? part.toUpperCase()).join(' ')}
      </Text>
    </View>
  );
}

/** Shows the key on the control that it presses, to those who have a keyboard. */
export function KeyHint({ shortcut }: { shortcut: ShortcutName }): ReactElement | null {
  const isDesk = useIsDesk();
  const areSingleKeysOff = useAppSelector(({ device }) => device.areSingleKeysOff);
  const { characters, combination } = SHORTCUTS[shortcut];
  const keys = (areSingleKeysOff ? undefined : characters?.[0]) ?? combination;
  if (!keys || !isDesk || !HAS_MOUSE_AND_KEYS) return null;
  return (
    <View aria-hidden>
      <KeyCap keys={keys} />
    </View>
  );
}

export function ShortcutButton({ shortcut, ...button }: ButtonProps & { shortcut?: ShortcutName }): ReactElement {
  return shortcut ? <KeyedButton {...button} shortcut={shortcut} /> : <Button {...button} />;
}

function KeyedButton({ shortcut, ...button }: ButtonProps & { shortcut: ShortcutName }): ReactElement {
  useShortcut(shortcut, !button.disabled && (() => button.isBusy || button.onPress()));
  return <Button {...button} trailing={<KeyHint shortcut={shortcut} />} />;
}
