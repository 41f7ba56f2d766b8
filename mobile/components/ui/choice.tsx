import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldFrame, type Labelled } from './field-frame';
import { Icon } from './icon';
import { Text, useIsDense } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> extends Labelled {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

interface ChipProps {
  label: string;
  isChosen: boolean;
  onPress(): void;
  role: 'radio' | 'checkbox' | 'tab';
  /** A full-width row with a mark, in place of a pill. */
  isRow?: boolean;
  /** A fuller name, where the same label appears on many rows. */
  'aria-label'?: string;
}

export function Chip({ label, isChosen, onPress, role, isRow, ...named }: ChipProps): ReactElement {
  const ink = isChosen ? 'on-link' : 'ink';
  const isDense = useIsDense();
  return (
    <Touchable
      {...named}
      role={role}
      {...(role === 'tab' ? { 'aria-selected': isChosen } : { 'aria-checked': isChosen })}
      onPress={onPress}
      radius={isRow ? 12 : 26}
      frame={`max-w-full ${isDense ? 'border' : 'border-2'} ${isChosen ? 'border-link bg-link' : 'border-line bg-surface'}`}
      className={`min-w-12 flex-row items-center py-1.5 ${isRow ? 'gap-3' : 'justify-center'} ${isRow || isDense || role === 'checkbox' ? 'px-3' : 'px-4'}`}
    >
      {isRow && (
        <Icon
          name={role === 'checkbox' ? (isChosen ? 'check-square' : 'square') : isChosen ? 'check-circle' : 'circle'}
          size={22}
          colour={isChosen ? ink : 'outline'}
        />
      )}
      <Text variant={isRow ? 'strong' : 'label'} colour={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One of a few options, all in view: as pills, or with `isRow` as a list. */
export function Choice<Value>({
  options,
  value,
  onChange,
  isRow,
  ...labelled
}: ChoiceProps<Value> & { isRow?: boolean }): ReactElement {
  return (
    <FieldFrame {...labelled} isErrorFirst={isRow}>
      <View role="radiogroup" aria-label={labelled.label} className={isRow ? 'gap-2' : 'flex-row flex-wrap gap-2'}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isChosen={option.value === value}
            isRow={isRow}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
