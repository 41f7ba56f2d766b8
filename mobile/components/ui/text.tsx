import { createContext, type ReactElement, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type Colour, useColours } from '@/constants/theme';

export type TextSize = 'roomy' | 'compact';

/** Patients get large type. Staff at a desk see more at once. */
export const TextSizeContext = createContext<TextSize>('roomy');

const VARIANTS = {
  title: { roomy: 'text-2xl font-bold', compact: 'text-2xl font-bold' },
  heading: { roomy: 'text-xl font-bold', compact: 'text-lg font-bold' },
  value: { roomy: 'text-[1.75rem] leading-9 font-bold', compact: 'text-xl font-bold' },
  strong: { roomy: 'text-lg font-semibold', compact: 'text-base font-semibold' },
  body: { roomy: 'text-lg', compact: 'text-base' },
  label: { roomy: 'text-base font-bold', compact: 'text-sm font-bold' },
  small: { roomy: 'text-base', compact: 'text-sm' },
};

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: Colour;
}

export function useTextClass(variant: TextVariant): string {
  return VARIANTS[variant][useContext(TextSizeContext)];
}

export function Text({ variant = 'body', colour = 'ink', className = '', style, ...props }: TextProps): ReactElement {
  const level = variant === 'title' ? 1 : variant === 'heading' ? 2 : undefined;
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      className={`shrink ${useTextClass(variant)} ${className}`}
      style={[{ color: useColours()[colour] }, style]}
      {...props}
    />
  );
}
