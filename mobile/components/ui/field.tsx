import { type ReactElement, type ReactNode, useId, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useColours } from '@/constants/theme';
import { useOpenWork } from '@/store/session/use-open-work';

import { FieldFrame, type Labelled, useBoxClass } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text, useFont, useIsDense } from './text';
import { useIsCramped } from './text-scale';

/** An error that appeared at once would move whatever the user is just pressing. */
const CHECK_DELAY = 400;

export interface FieldProps extends Labelled, TextInputProps {
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
  /** Large digits, for a measured value. */
  isValue?: boolean;
  ref?(input: TextInput | null): void;
}

export function Field({
  label,
  aside,
  hint,
  error,
  isLabelHidden,
  icon,
  unit,
  trailing,
  isValue,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  const errorId = useId();
  const isCramped = useIsCramped();
  const isDense = useIsDense();
  const box = useBoxClass(error, isFocused);
  const height = isDense
    ? input.multiline
      ? 'min-h-14 py-1.5'
      : 'min-h-8'
    : input.multiline
      ? 'min-h-24 py-2'
      : 'min-h-12 py-2';
  const { fontSize, fontWeight } = useFont(isValue ? 'value' : 'body');
  return (
    <FieldFrame {...{ label, aside, hint, error, isLabelHidden, errorId }}>
      <View
        className={`flex-row items-center ${isDense ? 'gap-2 px-2.5' : 'gap-3 px-4'} ${trailing ? '!pr-0' : ''} ${box}`}
      >
        {icon && !isCramped && <Icon name={icon} size={isDense ? 16 : 20} />}
        <TextInput
          aria-label={unit ? `${label}, ${unit}` : label}
          {...(error && { 'aria-invalid': true, 'aria-describedby': errorId })}
          className={`min-w-0 flex-1 text-ink ${height}`}
          style={{ fontSize, fontWeight }}
          placeholderTextColor={useColours().muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {unit ? (
          <Text colour="muted" className="shrink-0">
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

export interface Bound<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: Path<Typed>;
}

export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ref,
  ...props
}: Bound<Typed, Parsed> & FieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  useOpenWork(fieldState.isDirty);
  return (
    <Field
      ref={(input) => {
        field.ref(input);
        ref?.(input);
      }}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      // Passing an empty field is no mistake yet.
      onBlur={() => field.value && setTimeout(field.onBlur, CHECK_DELAY)}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
