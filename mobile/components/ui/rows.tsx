import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, RoundIcon } from './icon';
import { Text } from './text';
import { useIsCramped } from './text-scale';
import { Touchable } from './touchable';

export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="rounded-[16px] border border-line bg-surface">
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index > 0 ? 'border-t border-line' : ''}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface RowProps {
  icon: IconName;
  label: string;
  detail?: string;
  status?: ReactNode;
  isDestructive?: boolean;
  onPress?(): unknown;
}

const ROW = 'flex-row items-center gap-3 p-4';

export function Row({ icon, label, detail, status, isDestructive, onPress }: RowProps): ReactElement {
  const isCramped = useIsCramped();
  const content = (
    <>
      {!isCramped && <RoundIcon name={icon} size={40} tone={isDestructive ? 'danger' : 'neutral'} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink">
          <Text variant="strong" colour={isDestructive ? 'danger' : 'ink'}>
            {label}
          </Text>
          {detail ? (
            <Text variant="small" colour="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {status}
      </View>
      {onPress && !isDestructive && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Touchable radius={16} className={ROW} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
