import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Colour } from '@/constants/theme';
import type { Tone } from '@/constants/tones';

import { Icon, type IconName, RoundIcon } from './icon';
import { Text, useIsDense, useLineHeight } from './text';
import { useIsCramped } from './text-scale';
import { Touchable, type TouchableProps } from './touchable';

const SURFACE = 'border bg-surface shadow-sm shadow-black/5';

export function Card({ children, className = '' }: { children: ReactNode; className?: string }): ReactElement {
  const spacing = useIsDense() ? 'gap-2 rounded-[12px] p-3' : 'gap-3 rounded-[16px] p-4';
  return <View className={`${spacing} border-line ${SURFACE} ${className}`}>{children}</View>;
}

/** A card that leads somewhere. It holds no other control. */
export function PressableCard({
  isSelected,
  className = 'gap-3',
  ...props
}: TouchableProps & { isSelected?: boolean }): ReactElement {
  return (
    <Touchable
      radius={16}
      frame={`${SURFACE} ${isSelected ? 'border-link' : 'border-line'}`}
      className={`p-4 ${className}`}
      {...props}
    />
  );
}

/** A pressable card with an arrow, for a header that leads to a screen of its own. */
export function LinkCard({ children, onPress }: { children: ReactNode; onPress(): unknown }): ReactElement {
  return (
    <PressableCard className="flex-row items-center gap-1 pr-2" onPress={onPress}>
      <View className="flex-1">{children}</View>
      <Icon name="chevron-right" size={24} />
    </PressableCard>
  );
}

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands at top right, or below the title when there is no room. */
  status?: ReactNode;
}

export function CardHeader({ title, subtitle, icon, tone = 'success', status }: CardHeaderProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View className="flex-row items-start gap-3">
      {icon && !isCramped && <RoundIcon name={icon} tone={tone} />}
      <View className="flex-1 justify-center self-stretch">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="strong">{title}</Text>
          {status}
        </View>
        {subtitle ? (
          <Text variant="small" colour="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

interface DetailLineProps {
  icon: IconName;
  /** The icon's. */
  colour?: Colour;
  children: ReactNode;
}

export function DetailLine({ icon, colour, children }: DetailLineProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View className="max-w-full shrink flex-row items-start gap-2">
      <View className="justify-center" style={{ height: useLineHeight('small') }}>
        <Icon name={icon} size={isCramped ? 22 : 16} colour={colour} />
      </View>
      <Text variant="small" colour="muted">
        {children}
      </Text>
    </View>
  );
}

/** Buttons side by side, stacked when they do not fit. */
export function Actions({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
