import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/constants/tones';

import { Icon, type IconName } from './icon';
import { Text, useIsDense } from './text';
import { useIsCramped } from './text-scale';

export interface Look {
  tone: Tone;
  icon: IconName;
}

/** A status, always as an icon and a word, never as a colour alone. */
export function Pill({ tone, icon, label }: Look & { label: string }): ReactElement {
  const { ground, ink } = TONES[tone];
  const isCramped = useIsCramped();
  const isDense = useIsDense();
  const spacing = isDense ? 'gap-1 px-2 py-0.5' : 'gap-1.5 px-3 py-1';
  return (
    <View className={`max-w-full flex-row items-center self-start rounded-[16px] ${spacing} ${ground}`}>
      <Icon name={icon} size={isCramped ? 22 : isDense ? 14 : 16} colour={ink} />
      <Text variant="label" colour={ink}>
        {label}
      </Text>
    </View>
  );
}
