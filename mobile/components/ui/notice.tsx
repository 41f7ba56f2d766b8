import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { type Tone, TONES } from '@/constants/tones';

import { Icon, type IconName } from './icon';
import { Text, type TextVariant } from './text';

/** Live regions do the same on Android and in a browser, but iOS has none. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

const ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone: Tone;
  text: string;
  icon?: IconName;
  variant?: TextVariant;
  /** Buttons below the text. */
  children?: ReactNode;
}

/** Screen readers announce a warning or a danger when it appears. */
export function Notice({ tone, text, icon = ICONS[tone], variant = 'small', children }: NoticeProps): ReactElement {
  const { ground, ink } = TONES[tone];
  const isUrgent = tone === 'danger' || tone === 'warning';
  useAnnouncement(isUrgent ? text : undefined);
  return (
    <View className={`gap-3 rounded-[12px] p-3 ${ground}`}>
      <View className="flex-row items-start gap-2.5" {...(isUrgent && { role: 'alert', 'aria-live': 'assertive' })}>
        <View className="pt-0.5">
          <Icon name={icon} colour={ink} />
        </View>
        <Text variant={variant} colour={ink} className="flex-1">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function ErrorNotice({ text }: { text: string | undefined }): ReactElement | null {
  return text ? <Notice tone="danger" text={text} /> : null;
}
