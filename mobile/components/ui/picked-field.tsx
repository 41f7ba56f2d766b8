import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { Bound } from './field';
import { useRevealAsFocus } from './reveal';

interface PickedFieldProps<Typed extends FieldValues, Parsed> extends Bound<Typed, Parsed> {
  label: string;
  children(picker: { label: string; value: string; error?: string; onChange(value: string): void }): ReactElement;
}

/** Binds a choice or a date to its form, which scrolls to it when it is refused. */
export function PickedField<Typed extends FieldValues, Parsed>({
  label,
  children,
  ...bound
}: PickedFieldProps<Typed, Parsed>): ReactElement {
  const { field, fieldState } = useController(bound);
  const frame = useRevealAsFocus(field.ref);
  return (
    <View ref={frame}>
      {children({ label, value: field.value, onChange: field.onChange, error: fieldState.error?.message })}
    </View>
  );
}
