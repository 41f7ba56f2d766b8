import type { Visit } from '@telehf/domain/visits/schemas';
import type { Party } from '@telehf/domain/visits/states';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/icon';
import { useAnnouncement } from '@/components/ui/notice';
import { PhoneButton } from '@/components/ui/programme-phone';
import { useFocusOnArrival, usePageTitle } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ByTelephone } from '@/components/visits/by-telephone';
import { goBack } from '@/lib/navigation';
import { useAccount } from '@/store/session';

import { CAPPED, useIsTight } from './layout';

interface CallFrameProps {
  title: string;
  subtitle: string;
  /** The only way out is then to hang up. */
  isInCall?: boolean;
  /** At the right of the title. */
  action?: ReactNode;
  children: ReactNode;
}

/** The dark page of every step of a call. */
export function CallFrame({ title, subtitle, isInCall, action, children }: CallFrameProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const heading = useFocusOnArrival();
  // The title is a person's name, which must stay out of the browser's history.
  usePageTitle(t('visits.title'));
  useAnnouncement(isInCall ? subtitle : undefined);
  return (
    <View
      role="main"
      className="flex-1 bg-call-page"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <StatusBar style="light" />
      <View className={`flex-row items-center gap-1 py-2 pr-4 ${isInCall ? 'pl-4' : 'pl-1'}`}>
        {!isInCall && (
          <Touchable
            aria-label={t('common.back')}
            radius={24}
            className="w-12 items-center justify-center"
            onPress={() => goBack()}
          >
            <Icon name="arrow-left" size={24} colour="call-ink" />
          </Touchable>
        )}
        <View ref={heading} tabIndex={-1} className="flex-1">
          <Text variant="title" colour="call-ink" maxFontSizeMultiplier={1.1} numberOfLines={2}>
            {title}
          </Text>
          <View aria-live="polite">
            <Text variant="small" colour="call-muted" maxFontSizeMultiplier={CAPPED}>
              {subtitle}
            </Text>
          </View>
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

export function Column({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow justify-center p-4">
      <View className="w-full max-w-[480px] gap-3 self-center">{children}</View>
    </ScrollView>
  );
}

export interface MessageProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** Announced as it appears. Other messages are announced by the live region that they stand in. */
  isAlert?: boolean;
  maxScale?: number;
}

export function Message({ icon, title, hint, isAlert, maxScale }: MessageProps): ReactElement {
  const isTight = useIsTight();
  useAnnouncement(title);
  return (
    <View className="items-center gap-2 py-2" {...(isAlert && { role: 'alert', 'aria-live': 'assertive' })}>
      {!isTight && (
        <View className="h-20 w-20 items-center justify-center rounded-full bg-call-control">
          <Icon name={icon} size={36} colour="call-ink" />
        </View>
      )}
      <Text
        variant={isTight ? 'strong' : 'heading'}
        colour="call-ink"
        maxFontSizeMultiplier={maxScale}
        className="max-w-full text-center"
      >
        {title}
      </Text>
      {hint ? (
        <Text
          variant={isTight ? 'small' : 'body'}
          colour="call-muted"
          maxFontSizeMultiplier={maxScale}
          className="max-w-full text-center"
        >
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The telephone number at which the other side can be reached. A patient is not told to telephone without one. */
export function OtherPhone({ visit, party }: { visit: Visit; party: Party }): ReactElement | null {
  const { t } = useTranslation();
  const { phone } = useAccount().programme;
  if (party === 'assistant') return <ByTelephone visit={visit} />;
  return phone ? (
    <>
      <Text colour="call-muted" maxFontSizeMultiplier={CAPPED} className="text-center">
        {t('visits.call.orTelephone')}
      </Text>
      <PhoneButton phone={phone} />
    </>
  ) : null;
}
