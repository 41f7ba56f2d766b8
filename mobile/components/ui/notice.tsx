import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { type Tone, TONES } from '@/constants/tones';
import { errorText } from '@/lib/i18n';
import { useIsOnline } from '@/store/connection';

import { Icon, type IconName } from './icon';
import { useReveal } from './reveal';
import { Text, type TextVariant } from './text';
import { useIsCramped } from './text-scale';

/** A browser has live regions for this. iOS has none, and Android flattens away a View that has nothing else. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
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
  const isCramped = useIsCramped();
  useAnnouncement(isUrgent ? text : undefined);
  return (
    <View className={`gap-3 rounded-[12px] p-3 ${ground}`}>
      <View
        className={isCramped ? 'gap-1' : 'flex-row items-start gap-2.5'}
        {...(isUrgent && { role: 'alert', 'aria-live': 'assertive' })}
      >
        <View className="pt-0.5">
          <Icon name={icon} size={isCramped ? 28 : 20} colour={ink} />
        </View>
        <Text variant={variant} colour={ink}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** Why something that the user just did has failed. It scrolls into view. */
export function ErrorNotice({ text }: { text: string | undefined }): ReactElement | null {
  const [frame, reveal] = useReveal();
  useEffect(reveal, [reveal, text]);
  // "You are offline" stops being true, while the step still has to be repeated.
  const isOutdated = useIsOnline() && text === errorText({ error: 'offline' });
  return text ? (
    <View ref={frame}>
      <Notice tone="danger" text={isOutdated ? errorText({ error: 'was_offline' }) : text} />
    </View>
  ) : null;
}

/** Stands above a form's Save button, and stays one line high, since the reason is beside its field. */
export function NotSavedYet(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="alert" className="flex-row items-center justify-center gap-1.5">
      <Icon name="alert-circle" colour="danger" />
      <Text variant="label" colour="danger" maxFontSizeMultiplier={1.4}>
        {t('common.notSavedYet')}
      </Text>
    </View>
  );
}
