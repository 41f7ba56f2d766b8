import { isSurprisingWeight, type TypedVitals, vitalsForm } from '@telehf/domain/vitals/form';
import type { VitalValues } from '@telehf/domain/vitals/values';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { NotSavedNotice } from '@/components/sync/not-saved-notice';
import { Button } from '@/components/ui/button';
import { Confirm } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/field';
import { useFieldOrder } from '@/components/ui/field-order';
import { useLeaveGuard } from '@/components/ui/leave-guard';
import { ErrorNotice, NotSavedYet } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { toast } from '@/components/ui/toast';
import { formatNumber, formatWeight } from '@/lib/format';
import { useSchemaForm } from '@/lib/forms';
import { errorText } from '@/lib/i18n';
import type { Destination } from '@/lib/navigation';
import { feel } from '@/lib/platform/haptics';
import { NotSaved, type Saved } from '@/lib/sync/save';
import { MEASURES } from '@/lib/vitals/measures';
import { useAccount } from '@/store/session';

import { FeelingChoice } from './feeling-choice';

const FIELDS = [
  { name: 'weight_kg', icon: 'user', measure: MEASURES.weight },
  { name: 'systolic', icon: 'arrow-up', measure: MEASURES.pressure },
  { name: 'diastolic', icon: 'arrow-down', measure: MEASURES.pressure },
  { name: 'pulse', icon: 'heart', measure: MEASURES.pulse },
  { name: 'spo2', icon: 'wind', measure: MEASURES.spo2 },
] as const;

function toTyped(values: VitalValues | undefined): TypedVitals {
  const typed = (name: keyof VitalValues, decimals = 0): string =>
    values?.[name] ? formatNumber(values[name], decimals) : '';
  return {
    weight_kg: typed('weight_kg', 1),
    systolic: typed('systolic'),
    diastolic: typed('diastolic'),
    pulse: typed('pulse'),
    spo2: typed('spo2'),
    wellbeing: values?.wellbeing ?? null,
  };
}

interface VitalsFormProps {
  title: string;
  back: Destination;
  /** Only for an entry that is being changed. A new one starts empty. */
  initial?: VitalValues;
  /** The entry before this one. */
  last?: VitalValues;
  /** The time of measurement, shown last. */
  time: ReactNode;
  /** Returns an error code if the entry cannot be saved just now. */
  check(): string | undefined;
  save(values: VitalValues): Promise<Saved>;
  onSaved(): void;
}

export function VitalsForm({ title, back, initial, last, time, check, save, onSaved }: VitalsFormProps): ReactElement {
  const { t } = useTranslation();
  const { display_name } = useAccount();
  const form = useSchemaForm(vitalsForm, toTyped(initial));
  const { control, formState } = form;
  const { question, allowLeaving } = useLeaveGuard(formState.isDirty);
  const [doubted, setDoubted] = useState<VitalValues>();
  const [setback, setSetback] = useState<'refused' | NotSaved>();
  // A ref, because a second tap can arrive before the next render.
  const isSaving = useRef(false);
  const inOrder = useFieldOrder(
    FIELDS.map(({ name }) => name),
    () => {
      Keyboard.dismiss();
      form.setFocus('wellbeing');
    },
  );

  // Correcting the upper value can mend the lower one's error.
  const systolic = useWatch({ control, name: 'systolic' });
  useEffect(() => {
    if (form.getFieldState('diastolic').invalid) void form.trigger('diastolic');
  }, [form, systolic]);

  async function store(values: VitalValues): Promise<void> {
    setDoubted(undefined);
    const refusal = check();
    setSetback(refusal ? 'refused' : undefined);
    if (isSaving.current || refusal) return;
    isSaving.current = true;
    try {
      toast(t((await save(values)) === 'saved' ? 'vitals.saved' : 'vitals.changeWaits'));
    } catch (error) {
      isSaving.current = false;
      feel('refused');
      return setSetback(NotSaved.from(error));
    }
    feel('saved');
    allowLeaving();
    onSaved();
  }

  function submit(): Promise<void> {
    return form.handleSubmit(
      (values) => {
        const isNewWeight = values.weight_kg !== initial?.weight_kg;
        return last && isNewWeight && isSurprisingWeight(values.weight_kg, last.weight_kg)
          ? setDoubted(values)
          : store(values);
      },
      () => feel('refused'),
    )();
  }

  const hasErrors = formState.isSubmitted && Object.keys(formState.errors).length > 0;
  const problem = setback === 'refused' ? check() : undefined;
  const hasFailed = setback instanceof NotSaved;
  const footer = (
    <>
      {(hasErrors || hasFailed || problem !== undefined) && <NotSavedYet />}
      <Button icon="check" label={t('common.save')} onPress={submit} />
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={t('vitals.forPatient', { name: display_name })}
      back={back}
      column="narrow"
      footer={footer}
    >
      {FIELDS.map(({ name, icon, measure: { unit, decimals } }, index) => {
        const lastValue = last?.[name];
        return (
          <FormField
            key={name}
            {...{ control, name, icon, unit }}
            isValue
            label={name === 'spo2' ? `${t('vitals.fields.spo2')}, ${t('common.optional')}` : t(`vitals.fields.${name}`)}
            aside={lastValue ? t('vitals.last', { value: formatNumber(lastValue, decimals) }) : undefined}
            autoFocus={index === 0 && !initial}
            autoComplete="off"
            inputMode={decimals > 0 ? 'decimal' : 'numeric'}
            {...inOrder(name)}
          />
        );
      })}
      <FeelingChoice control={control} />
      {time}
      <ErrorNotice text={problem && errorText({ error: problem })} />
      {hasFailed && <NotSavedNotice failure={setback} />}
      {question}
      {doubted && last && (
        <Confirm
          {...t('vitals.weightCheck', {
            returnObjects: true,
            weight: formatWeight(doubted.weight_kg),
            last: formatWeight(last.weight_kg),
          })}
          onConfirm={() => store(doubted)}
          onCancel={() => setDoubted(undefined)}
        />
      )}
    </Screen>
  );
}
