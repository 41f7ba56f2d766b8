import type { ComponentProps, KeyboardEvent, ReactElement, ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { hideToast } from './toast';

export interface TouchableProps extends Omit<ComponentProps<typeof TouchableRipple>, 'children' | 'style'> {
  children: ReactNode;
  /** The outer shape: ground, border, and place in the layout. */
  frame?: string;
  /** The layout of the content. */
  className?: string;
  radius?: number;
}

/** Anything that can be pressed: at least 48 high, and it shows the press. */
export function Touchable({
  children,
  frame = '',
  className = '',
  radius = 12,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  // React Native for Web takes Space for buttons alone.
  function onKeyDown(event: KeyboardEvent & GestureResponderEvent): void {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) props.onPress?.(event);
  }

  return (
    <View className={`${frame} ${props.disabled ? 'opacity-60' : ''}`} style={{ borderRadius: radius }}>
      <TouchableRipple
        borderless
        role={role}
        style={{ borderRadius: radius, flexGrow: 1 }}
        onPressIn={hideToast}
        {...{ onKeyDown }}
        {...props}
      >
        <View className={`min-h-12 grow ${className}`}>{children}</View>
      </TouchableRipple>
    </View>
  );
}
