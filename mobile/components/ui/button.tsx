import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { type Colour, useColours } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useIsCramped } from './text-scale';
import { Touchable } from './touchable';

const KINDS = {
  primary: { frame: 'bg-primary', ink: 'on-primary' },
  secondary: { frame: 'bg-surface border-2 border-line', ink: 'ink' },
  danger: { frame: 'bg-danger-soft', ink: 'danger' },
  link: { frame: '', ink: 'link' },
} satisfies Record<string, { frame: string; ink: Colour }>;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** A fuller name, where the same label appears on many rows. */
  'aria-label'?: string;
  className?: string;
}

/** Its label wraps, which Paper's own button cannot do at large text sizes. */
export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  isBusy,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const { frame, ink } = KINDS[kind];
  const colours = useColours();
  const isCramped = useIsCramped();
  return (
    <Touchable
      frame={`max-w-full ${frame} ${className}`}
      className={`flex-row items-center justify-center gap-2 ${kind === 'link' ? 'px-2' : 'px-4'} ${kind === 'primary' ? 'py-3' : 'py-2'}`}
      aria-busy={isBusy}
      onPress={() => isBusy || onPress()}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={20} color={colours[ink]} />
      ) : (
        icon && !isCramped && <Icon name={icon} colour={ink} />
      )}
      <Text variant="strong" colour={ink} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): unknown;
}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} radius={24} className="w-12 items-center justify-center">
      <Icon name={icon} size={24} colour="ink" />
    </Touchable>
  );
}
