import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES } from '@/constants/tones';

import { Icon } from './icon';
import type { Look } from './pill';
import { Text } from './text';

/** A lasting condition, in a slim band below a list. There it can come and go without moving a row. */
export function StatusLine({ tone, icon, text }: Look & { text: string }): ReactElement {
  const { ground, ink } = TONES[tone];
  return (
    <View aria-live="polite" className={`flex-row items-center gap-2 px-4 py-1.5 ${ground}`}>
      <Icon name={icon} size={16} colour={ink} />
      <Text variant="small" colour={ink} maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </View>
  );
}
