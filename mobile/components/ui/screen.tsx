import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type RefObject, useCallback, useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Destination, goBack, navigate } from '@/lib/navigation';
import { describePage } from '@/lib/platform/page';
import { useIsOnline } from '@/store/connection';

import { IconButton } from './button';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { LongList, type Rows } from './long-list';
import { Notice } from './notice';
import { RevealContext, useRevealer } from './reveal';
import { Text, TextSizeContext, useIsDense } from './text';
import { useWidthForText } from './text-scale';
import { placeToasts } from './toast';

const DESK_WIDTH = 900;
const WIDE_DESK_WIDTH = 1200;
const COLUMNS = { narrow: 'max-w-[480px]', reading: 'max-w-[720px]', full: '' };

/** From here on, staff get side navigation and the list beside the detail. */
export function useIsDesk(): boolean {
  return useWidthForText() >= DESK_WIDTH;
}

/** Here the navigation shrinks to a rail, so that the list and the detail keep their room. */
export function useIsNarrowDesk(): boolean {
  const width = useWidthForText();
  return width >= DESK_WIDTH && width < WIDE_DESK_WIDTH;
}

export function usePageTitle(title: string): void {
  const { language } = useTranslation().i18n;
  useFocusEffect(useCallback(() => describePage(title, language), [title, language]));
}

/** In a browser, the control that led to a screen is hidden now, and the keyboard would start again from nowhere. */
export function useFocusOnArrival(): RefObject<View | null> {
  const target = useRef<View>(null);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      const timer = setTimeout(() => {
        const { activeElement, body } = document;
        if (activeElement === body || !activeElement?.getClientRects().length) target.current?.focus();
      });
      return () => clearTimeout(timer);
    }, []),
  );
  return target;
}

/** Staff at a desk have it in the side navigation. */
export function SettingsButton(): ReactElement | null {
  const { t } = useTranslation();
  const isStaff = useContext(TextSizeContext) !== 'roomy';
  if (useIsDesk() && isStaff) return null;
  return <IconButton icon="settings" label={t('common.settings')} onPress={() => navigate('Settings')} />;
}

interface ScreenProps<Row> {
  /** Also names the page, and so stays in the browser's history. It never holds a person's name or code. */
  title: string;
  /** Stands in the band in place of the title. */
  heading?: string;
  subtitle?: string;
  /** Shows a back button. This is where it leads when there is no screen to return to. */
  back?: Destination;
  /** At the right of the title band. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?(): unknown;
  /** Says "You are offline" when there is no connection. */
  needsConnection?: boolean;
  column?: keyof typeof COLUMNS;
  /** For content that lays out and scrolls by itself, such as a virtual list or two panes. */
  isFixed?: boolean;
  /** Follows the children, for cards that can be many. */
  list?: Rows<Row>;
  children: ReactNode;
}

export function Screen<Row>({
  title,
  heading = title,
  subtitle,
  back,
  action,
  footer,
  onRefresh,
  needsConnection,
  column = 'reading',
  isFixed,
  list,
  children,
}: ScreenProps<Row>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const bottomInset = tabBarHeight ? 0 : insets.bottom;
  const isOnline = useIsOnline();
  const [isRefreshing, setRefreshing] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const centred = `w-full self-center ${COLUMNS[column]}`;
  const { scrolling, setContent, reveal } = useRevealer();
  const isAside = useIsDesk();
  const bandSpacing = useIsDense()
    ? `min-h-[52px] gap-2 pr-4 ${back ? 'pl-2' : 'pl-4'}`
    : `min-h-16 gap-1 pr-2 ${back ? 'pl-1' : 'pl-4'}`;
  const floor = tabBarHeight + (footer ? footerHeight : bottomInset);
  const band = useFocusOnArrival();
  usePageTitle(title);
  useFocusEffect(useCallback(() => placeToasts({ floor, isAside }), [floor, isAside]));

  function refresh(): void {
    setRefreshing(true);
    void Promise.allSettled([onRefresh?.()]).then(() => setRefreshing(false));
  }

  const refreshControl = onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />;
  const content = (
    <View ref={setContent} className={`gap-4 p-4 ${list ? 'web:empty:pb-0' : ''} ${centred}`}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </View>
  );
  const scrollInset = footer ? 0 : bottomInset;
  const scroller = list ? (
    <LongList {...list} {...{ scrolling, refreshControl }} column={centred} bottomInset={scrollInset}>
      {content}
    </LongList>
  ) : (
    <KeyboardAwareScrollView
      {...scrolling}
      tabIndex={0}
      bottomOffset={footerHeight + 48}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: scrollInset }}
      refreshControl={refreshControl}
    >
      {content}
    </KeyboardAwareScrollView>
  );

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      <View className="border-b border-line bg-surface" style={{ paddingTop: insets.top }}>
        <View className={`flex-row items-center py-2 ${bandSpacing} ${centred}`}>
          {back && <IconButton icon="arrow-left" label={t('common.back')} onPress={() => goBack(back)} />}
          <View ref={band} tabIndex={-1} className="flex-1">
            {/* Capped, so that the band leaves room for the content at the largest text sizes. */}
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {heading}
            </Text>
            {subtitle ? (
              <Text variant="small" colour="muted" maxFontSizeMultiplier={1.3}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {action}
        </View>
      </View>
      {isFixed ? <View className={`flex-1 ${centred}`}>{children}</View> : scroller}
      {/* Below the content, which it would otherwise push from under the pointer. */}
      {needsConnection && !isOnline && (
        <View className={`px-4 py-2 ${centred}`} style={{ marginBottom: scrollInset }}>
          <Notice tone="warning" icon="wifi-off" variant="strong" text={t('common.offline')} />
        </View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <View className="border-t border-line bg-surface" style={{ paddingBottom: bottomInset }}>
            <View className={`gap-2 px-4 py-3 ${centred}`}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
