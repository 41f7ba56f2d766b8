import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/icon';
import { KeyHint } from '@/components/ui/key-cap';
import { useIsNarrowDesk } from '@/components/ui/screen';
import { Badge } from '@/components/ui/tab-bar';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { useShortcut } from '@/components/ui/use-shortcut';
import { navigate } from '@/lib/navigation';
import { openSection, useOpenSection } from '@/lib/navigation/sections';
import { HAS_MOUSE_AND_KEYS } from '@/lib/platform/desk-input';
import { useAccount } from '@/store/session';

import { KeySheet } from './key-sheet';
import { PatientSearch } from './patient-search';
import { useSections } from './sections';

interface EntryProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  title: string;
  count?: number;
  hint?: ReactNode;
  isCurrent?: boolean;
}

function Entry({ icon, title, count, hint, isCurrent, frame = '', ...control }: EntryProps): ReactElement {
  const isRail = useIsNarrowDesk();
  const ink = isCurrent ? 'success' : 'muted';
  return (
    <Touchable
      {...control}
      frame={`${frame} ${isCurrent ? 'bg-success-soft' : ''}`}
      className={`items-center py-2 ${isRail ? 'gap-1' : 'flex-row gap-2.5 px-2.5'}`}
    >
      <Icon name={icon} size={18} colour={ink} />
      <Text variant={isRail ? 'caption' : 'strong'} colour={ink} className={isRail ? 'text-center' : 'grow'}>
        {title}
      </Text>
      <View className={isRail ? 'absolute right-2 top-1' : ''}>
        <Badge count={count} />
        {!isRail && hint}
      </View>
    </Touchable>
  );
}

export const SideNavigation = memo(function SideNavigation(): ReactElement {
  const { t } = useTranslation();
  const { display_name, role } = useAccount();
  const { top, left, bottom } = useSafeAreaInsets();
  const isRail = useIsNarrowDesk();
  const sections = useSections();
  const current = useOpenSection(['Settings', ...sections.map(({ name }) => name)]);
  const [dialog, setDialog] = useState<'search' | 'sheet'>();
  const close = (): void => setDialog(undefined);
  useShortcut('search', () => setDialog('search'));
  useShortcut('sheet', () => setDialog('sheet'));

  return (
    <View
      role="navigation"
      className="border-r border-line bg-surface"
      style={{ paddingTop: top, paddingLeft: left, paddingBottom: bottom }}
    >
      <ScrollView
        className={isRail ? 'w-[100px]' : 'w-[220px]'}
        contentContainerClassName={`grow gap-3 py-3 ${isRail ? 'px-1.5' : 'px-3'}`}
      >
        <View className={`flex-row items-center gap-2.5 ${isRail ? 'justify-center' : 'px-1'}`}>
          <View className="h-8 w-8 items-center justify-center rounded-[10px] bg-primary">
            <Icon name="activity" size={18} colour="on-primary" />
          </View>
          {!isRail && <Text variant="strong">TeleHF</Text>}
        </View>
        <Entry
          icon="search"
          title={t('console.search.open')}
          frame="border border-line bg-page"
          hint={<KeyHint shortcut="search" />}
          onPress={() => setDialog('search')}
        />
        <View role="tablist" className="grow gap-0.5">
          {sections.map(({ name, ...section }) => (
            <Entry
              key={name}
              {...section}
              role="tab"
              aria-selected={name === current}
              isCurrent={name === current}
              onPress={() => openSection(name)}
            />
          ))}
        </View>
        <View className="gap-0.5">
          {HAS_MOUSE_AND_KEYS && (
            <Entry
              icon="help-circle"
              title={t('console.sheet.open')}
              hint={<KeyHint shortcut="sheet" />}
              onPress={() => setDialog('sheet')}
            />
          )}
          <Entry
            icon="settings"
            title={t('common.settings')}
            isCurrent={current === 'Settings'}
            onPress={() => navigate('Settings')}
          />
        </View>
        {!isRail && (
          <View className="border-t border-line px-2.5 pt-3">
            <Text variant="label" numberOfLines={1}>
              {display_name}
            </Text>
            <Text variant="small" colour="muted">
              {t(`common.roles.${role}`)}
            </Text>
          </View>
        )}
      </ScrollView>
      {dialog === 'search' && <PatientSearch onClose={close} />}
      {dialog === 'sheet' && <KeySheet onClose={close} />}
    </View>
  );
});
