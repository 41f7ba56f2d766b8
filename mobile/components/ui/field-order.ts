import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { FieldProps } from './field';

type OrderProps = Pick<
  FieldProps,
  'ref' | 'enterKeyHint' | 'inputAccessoryViewButtonLabel' | 'blurOnSubmit' | 'onSubmitEditing'
>;

/** Gives each field the props with which Next moves on, and the last one calls `onDone`. */
export function useFieldOrder<Name extends string>(
  names: readonly Name[],
  onDone: () => unknown,
): (name: Name) => OrderProps {
  const { t } = useTranslation();
  // The form library's own focus waits for a timer, and a quick typist's digits would land in the field before.
  const [inputs] = useState(() => new Map<Name, TextInput | null>());
  return (name) => {
    const next = names[names.indexOf(name) + 1];
    return {
      ref: (input) => void inputs.set(name, input),
      enterKeyHint: next ? 'next' : 'done',
      // An iPhone's number pad has no such key, and React Native's button above it is in English.
      inputAccessoryViewButtonLabel: t(next ? 'common.next' : 'common.done'),
      blurOnSubmit: false,
      onSubmitEditing: () => (next ? inputs.get(next)?.focus() : onDone()),
    };
  };
}
