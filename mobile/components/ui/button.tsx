import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { type Colour, useColours } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text, useIsDense } from './text';
import { useIsCramped } from './text-scale';
import { Touchable } from './touchable';

const KINDS = {
  primary: { frame: 'bg-primary', ink: 'on-primary' },
  secondary: { frame: 'bg-surface border-line', ink: 'ink' },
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
  /** Stands after the label. */
  trailing?: ReactNode;
}

/** Its label wraps, which Paper's own button cannot do at large text sizes. */
export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  isBusy,
  className = '',
  trailing,
  ...props
}: ButtonProps): ReactElement {
  const { frame, ink } = KINDS[kind];
  const colours = useColours();
  const isCramped = useIsCramped();
  const isDense = useIsDense();
  const border = kind === 'secondary' ? (isDense ? 'border' : 'border-2') : '';
  const sides = kind === 'link' ? 'px-2' : isDense ? 'px-3' : 'px-4';
  const ends = isDense ? 'py-1' : kind === 'primary' ? 'py-3' : 'py-2';
  const iconSize = isDense ? 16 : 20;
  return (
    <Touchable
      frame={`max-w-full ${frame} ${border} ${className}`}
      className={`flex-row items-center justify-center gap-2 ${sides} ${ends}`}
      aria-busy={isBusy}
      onPress={() => isBusy || onPress()}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={iconSize} color={colours[ink]} />
      ) : (
        icon && !isCramped && <Icon name={icon} size={iconSize} colour={ink} />
      )}
      <Text variant="strong" colour={ink} className="text-center">
        {label}
      </Text>
      {trailing}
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
  const isDense = useIsDense();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      radius={24}
      className={`items-center justify-center ${isDense ? 'w-8' : 'w-12'}`}
    >
      <Icon name={icon} size={isDense ? 20 : 24} colour="ink" />
    </Touchable>
  );
}
