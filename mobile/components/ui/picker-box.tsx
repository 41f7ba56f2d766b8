import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { boxClass, FieldFrame, type Labelled } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Looks like a field, and opens a picker. */
export function PickerBox({
  shown,
  icon,
  onPress,
  ...labelled
}: Labelled & { shown?: string; icon?: IconName; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const text = shown || t('common.choose');
  return (
    <FieldFrame {...labelled}>
      <Touchable
        aria-label={`${labelled.label}: ${text}`}
        onPress={onPress}
        frame={boxClass(labelled.error)}
        className="flex-row items-center gap-3 px-4 py-2"
      >
        {icon && <Icon name={icon} />}
        <Text colour={shown ? 'ink' : 'muted'} className="grow">
          {text}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
    </FieldFrame>
  );
}
