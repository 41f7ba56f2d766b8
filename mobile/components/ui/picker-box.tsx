import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, type Labelled, useBoxClass } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text, useIsDense } from './text';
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
  const isDense = useIsDense();
  const box = useBoxClass(labelled.error);
  return (
    <FieldFrame {...labelled}>
      <Touchable
        aria-label={`${labelled.label}: ${text}`}
        onPress={onPress}
        frame={box}
        className={`flex-row items-center ${isDense ? 'gap-2 px-2.5 py-1' : 'gap-3 px-4 py-2'}`}
      >
        {icon && <Icon name={icon} />}
        <Text colour={shown ? 'ink' : 'muted'} className="grow">
          {text}
        </Text>
        <Icon name="chevron-down" size={isDense ? 16 : 20} />
      </Touchable>
    </FieldFrame>
  );
}
