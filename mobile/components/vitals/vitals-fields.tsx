import { type TypedVitals, vitalsForm } from '@telehf/domain/vitals/form';
import type { VitalValues } from '@telehf/domain/vitals/values';
import { type ReactElement, useEffect, useState } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Field, FormField } from '@/components/ui/field';
import { useFieldOrder } from '@/components/ui/field-order';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatNumber } from '@/lib/format';
import { useSchemaForm } from '@/lib/forms';
import { lastValue } from '@/lib/vitals/history';
import { MEASURES } from '@/lib/vitals/measures';

import { FeelingChoice } from './feeling-choice';

export type VitalsFormState = UseFormReturn<TypedVitals, unknown, VitalValues>;

const FIELDS = {
  weight_kg: { icon: 'user', ...MEASURES.weight },
  systolic: { icon: 'arrow-up', ...MEASURES.pressure },
  diastolic: { icon: 'arrow-down', ...MEASURES.pressure },
  pulse: { icon: 'heart', ...MEASURES.pulse },
  spo2: { icon: 'wind', ...MEASURES.spo2 },
} as const;
type FieldName = keyof typeof FIELDS;

/** Without `values`, an empty form. */
export function toTyped(values?: VitalValues): TypedVitals {
  const typed = (name: FieldName): string => (values?.[name] ? formatNumber(values[name], FIELDS[name].decimals) : '');
  return {
    weight_kg: typed('weight_kg'),
    systolic: typed('systolic'),
    diastolic: typed('diastolic'),
    pulse: typed('pulse'),
    spo2: typed('spo2'),
    wellbeing: values?.wellbeing ?? null,
    is_without_scale: values?.weight_kg === null,
    is_without_cuff: values?.systolic === null,
  };
}

export function useVitalsForm(typed: TypedVitals): VitalsFormState {
  return useSchemaForm(vitalsForm, typed);
}

function CouldNotMeasure({
  form,
  name,
}: {
  form: VitalsFormState;
  name: 'is_without_scale' | 'is_without_cuff';
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name });
  const label = t(`vitals.fields.${name}`);

  function toggle(): void {
    field.onChange(!field.value);
    if (form.formState.isSubmitted) void form.trigger();
    else form.clearErrors();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={field.value}
      aria-label={label}
      onPress={toggle}
      frame="max-w-full self-start"
      className="flex-row items-center gap-2 py-1 pr-2"
    >
      <Icon name={field.value ? 'check-square' : 'square'} size={24} colour={field.value ? 'link' : 'outline'} />
      <Text variant={field.value ? 'label' : 'small'} colour={field.value ? 'link' : 'muted'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface VitalsFieldsProps {
  form: VitalsFormState;
  /** The entries before this one, newest first. */
  earlier: readonly VitalValues[];
}

/** The first field that is still to be filled has the focus. */
export function VitalsFields({ form, earlier }: VitalsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState } = form;
  const [isWithoutScale, isWithoutCuff, systolic] = useWatch({
    control,
    name: ['is_without_scale', 'is_without_cuff', 'systolic'],
  });
  const required: FieldName[] = [
    ...(isWithoutScale ? [] : (['weight_kg'] as const)),
    ...(isWithoutCuff ? [] : (['systolic', 'diastolic', 'pulse'] as const)),
  ];
  const asked = [...new Set<FieldName>([...required, 'pulse', 'spo2'])];
  const [first] = useState(() => required.find((name) => !formState.defaultValues?.[name]));
  const inOrder = useFieldOrder(asked, () => {
    Keyboard.dismiss();
    form.setFocus('wellbeing');
  });

  // Correcting the upper value can mend the lower one's error.
  useEffect(() => {
    if (form.getFieldState('diastolic').invalid) void form.trigger('diastolic');
  }, [form, systolic]);

  function input(name: FieldName): ReactElement {
    const { icon, unit, decimals } = FIELDS[name];
    const label = t(`vitals.fields.${name}`);
    const last = lastValue(earlier, name);
    const aside = last ? t('vitals.last', { value: formatNumber(last, decimals) }) : undefined;
    if (!asked.includes(name))
      return <Field {...{ label, aside, icon, unit }} isValue readOnly tabIndex={-1} value="–" />;
    return (
      <FormField
        {...{ control, name, aside, icon, unit }}
        isValue
        label={required.includes(name) ? label : `${label}, ${t('common.optional')}`}
        autoFocus={name === first}
        autoComplete="off"
        inputMode={decimals > 0 ? 'decimal' : 'numeric'}
        {...inOrder(name)}
      />
    );
  }

  return (
    <>
      <View className="-mb-2">
        {input('weight_kg')}
        <CouldNotMeasure form={form} name="is_without_scale" />
      </View>
      {input('systolic')}
      <View className="-mb-2">
        {input('diastolic')}
        <CouldNotMeasure form={form} name="is_without_cuff" />
      </View>
      {input('pulse')}
      {input('spo2')}
      <FeelingChoice control={control} />
    </>
  );
}
