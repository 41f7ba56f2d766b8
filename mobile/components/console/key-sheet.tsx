import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/choice';
import { Dialog } from '@/components/ui/dialog';
import { KeyCap } from '@/components/ui/key-cap';
import { Text } from '@/components/ui/text';
import { SHORTCUTS } from '@/constants/shortcuts';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { singleKeysSwitched } from '@/store/device';
import { useAccount } from '@/store/session';

const EVERYONE = ['search', 'next', 'previous', 'open', 'leave'] as const;
const CARE_TEAM = [...EVERYONE, 'note', 'call', 'complete', 'send'] as const;
const SPECIALIST = [...CARE_TEAM, 'acknowledge', 'escalate', 'escalateNow'] as const;

export function KeySheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { role } = useAccount();
  const areOff = useAppSelector(({ device }) => device.areSingleKeysOff ?? false);
  const names = role === 'specialist' ? SPECIALIST : role === 'assistant' ? CARE_TEAM : EVERYONE;
  const footer = <Button kind="secondary" className="grow" label={t('common.close')} onPress={onClose} />;
  return (
    <Dialog title={t('console.sheet.title')} onClose={onClose} footer={footer}>
      <View role="list">
        {names.map((name) => {
          const { characters = [], combination = [] } = SHORTCUTS[name];
          return (
            <View key={name} role="listitem" className="flex-row items-center gap-1.5 border-b border-line py-1.5">
              <Text className="flex-1">{t(`console.shortcuts.${name}`)}</Text>
              {[characters.slice(0, 1), combination].flat().map((keys) => (
                <KeyCap key={keys} keys={keys} />
              ))}
            </View>
          );
        })}
      </View>
      <Text variant="small" colour="muted">
        {t('console.sheet.hint')}
      </Text>
      <Chip
        isRow
        role="checkbox"
        label={t('console.sheet.switchOff')}
        isChosen={areOff}
        onPress={() => dispatch(singleKeysSwitched({ areOff: !areOff }))}
      />
    </Dialog>
  );
}
