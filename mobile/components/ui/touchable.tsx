import { type ComponentProps, type KeyboardEvent, type ReactElement, type ReactNode, useId } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { isStrayTap } from './double-tap';
import { useIsDense } from './text';
import { hideToast } from './toast';

export interface TouchableProps extends Omit<ComponentProps<typeof TouchableRipple>, 'children' | 'style'> {
  children: ReactNode;
  /** The outer shape: ground, border, and place in the layout. */
  frame?: string;
  /** The layout of the content. */
  className?: string;
  radius?: number;
}

/** Ignores the stray half of a double tap, and puts the last toast away. */
export function useGuardedPress(onPress: TouchableProps['onPress']): (event: GestureResponderEvent) => void {
  const id = useId();
  return (event) => {
    if (isStrayTap(id, event)) return;
    hideToast();
    onPress?.(event);
  };
}

/** Anything that can be pressed: at least 48 high, or 32 for staff with a mouse, and it shows the press. */
export function Touchable({
  children,
  frame = '',
  className = '',
  radius: ownRadius,
  role = 'button',
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const press = useGuardedPress(onPress);
  const isDense = useIsDense();
  const radius = ownRadius ?? (isDense ? 8 : 12);

  // React Native for Web takes Space for buttons alone.
  function onKeyDown(event: KeyboardEvent & GestureResponderEvent): void {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) press(event);
  }

  return (
    <View className={`${frame} ${props.disabled ? 'opacity-60' : ''}`} style={{ borderRadius: radius }}>
      <TouchableRipple
        borderless
        role={role}
        style={{ borderRadius: radius, flexGrow: 1 }}
        onPress={onPress && press}
        {...{ onKeyDown }}
        {...props}
      >
        <View className={`${isDense ? 'min-h-8' : 'min-h-12'} grow ${className}`}>{children}</View>
      </TouchableRipple>
    </View>
  );
}
