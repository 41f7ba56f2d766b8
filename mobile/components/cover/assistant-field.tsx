import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAssistantOptions } from '@/components/staff/assistant-options';
import type { Bound } from '@/components/ui/field';
import { PickedField } from '@/components/ui/picked-field';
import { Select } from '@/components/ui/select';

export function AssistantField<Typed extends FieldValues, Parsed>(
  props: Bound<Typed, Parsed> & { label: string },
): ReactElement {
  const { options, error } = useAssistantOptions();
  return (
    <PickedField {...props}>
      {(picker) => <Select {...picker} icon="user" options={options} error={picker.error ?? error} />}
    </PickedField>
  );
}
