import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import glyphs from '@/assets/icons.json';
import { type Colour, useColours } from '@/constants/theme';
import { type Tone, TONES } from '@/constants/tones';

export type IconName = keyof typeof glyphs;

const Glyph = createIconSet(glyphs, 'telehf-icons', require('@/assets/icons.ttf') as number);
// Ahead of the first screen, or each of its icons would ask for the font and be drawn twice. They still do if this fails.
Glyph.loadFont().catch(() => undefined);

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** Decoration: the words beside it carry the meaning. */
export function Icon({ name, size = 20, colour = 'muted' }: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph name={name} size={size} color={useColours()[colour]} style={{ lineHeight: size }} />
    </View>
  );
}

export function RoundIcon({
  name,
  tone = 'neutral',
  size = 44,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONES[tone].ground}`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size * 0.48)} colour={TONES[tone].ink} />
    </View>
  );
}
