import {
  Children,
  createContext,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type Colour, useColours } from '@/constants/theme';

import { useFontScale } from './font-scale';

/** Patients get large type. Staff see more at once, and most at a desk with a mouse, where controls are smaller too. */
export const TextSizeContext = createContext<'roomy' | 'compact' | 'dense'>('roomy');

export function useIsDense(): boolean {
  return useContext(TextSizeContext) === 'dense';
}

const VARIANTS = {
  title: { roomy: 24, compact: 24, dense: 20, weight: '700', leading: 1.3 },
  heading: { roomy: 20, compact: 18, dense: 16, weight: '700', leading: 1.4 },
  value: { roomy: 28, compact: 20, dense: 20, weight: '700', leading: 1.3 },
  strong: { roomy: 18, compact: 16, dense: 14, weight: '600', leading: 1.45 },
  body: { roomy: 18, compact: 16, dense: 14, weight: '400', leading: 1.5 },
  label: { roomy: 16, compact: 14, dense: 13, weight: '700', leading: 1.45 },
  small: { roomy: 16, compact: 14, dense: 13, weight: '400', leading: 1.45 },
  caption: { roomy: 14, compact: 13, dense: 12, weight: '700', leading: 1.2 },
} as const;

/** Enlarged text makes short lines, which read well closer together. */
const ENLARGED = { from: 1.3, leading: 1.25 };

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: Colour;
}

interface Font {
  fontSize: number;
  fontWeight: (typeof VARIANTS)[TextVariant]['weight'];
  lineHeight: number;
}

export function useFont(variant: TextVariant, mostScale = Infinity): Font {
  const { weight, leading, ...sizes } = VARIANTS[variant];
  const scale = Math.min(useFontScale(), mostScale);
  // A phone applies the scale by itself.
  const fontSize = sizes[useContext(TextSizeContext)] * (Platform.OS === 'web' ? scale : 1);
  const lineHeight = Math.round(fontSize * (scale < ENLARGED.from ? leading : ENLARGED.leading));
  return { fontSize, fontWeight: weight, lineHeight };
}

/** The height of one line on the screen, so that an icon can stand beside the first of several. */
export function useLineHeight(variant: TextVariant): number {
  const scale = useFontScale();
  return useFont(variant).lineHeight * (Platform.OS === 'web' ? 1 : scale);
}

function wordsOf(children: ReactNode): string {
  const parts = Children.map(children, (child) => {
    if (isValidElement<PropsWithChildren>(child)) return `<${wordsOf(child.props.children)}>`;
    return typeof child === 'string' || typeof child === 'number' ? child : '';
  });
  return parts?.join('|') ?? '';
}

/**
 * A browser's page translation swaps text nodes for its own. React rewrites a lone text whole, but in a text of several
 * parts it would change nodes that have left the page, or crash removing them. So such a text is replaced when it changes.
 */
function translationKey(children: ReactNode): string | undefined {
  return Platform.OS === 'web' && typeof children === 'object' ? wordsOf(children) : undefined;
}

export function Text({ variant = 'body', colour = 'ink', className = '', style, ...props }: TextProps): ReactElement {
  const level = variant === 'title' ? 1 : variant === 'heading' ? 2 : undefined;
  const font = useFont(variant, props.maxFontSizeMultiplier ?? undefined);
  return (
    <NativeText
      key={translationKey(props.children)}
      {...(level && { role: 'heading', 'aria-level': level })}
      android_hyphenationFrequency="normal"
      className={`shrink web:min-w-0 web:max-w-full ${className}`}
      style={[{ ...font, color: useColours()[colour] }, style]}
      {...props}
    />
  );
}
