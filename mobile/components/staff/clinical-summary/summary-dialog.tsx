import { clinicalSummaryForm } from '@telehf/domain/clinical-summary/form';
import { clinicalFact, type ClinicalSummary, HEART_FAILURE_TYPES } from '@telehf/domain/clinical-summary/schemas';
import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { FormField } from '@/components/ui/field';
import { FormDialog, type OpenDialog } from '@/components/ui/form-dialog';
import { Notice } from '@/components/ui/notice';
import { formatNumber } from '@/lib/format';
import { useSchemaForm } from '@/lib/forms';
import { patientTitle } from '@/lib/staff/alert-texts';
import { NYHA_NUMERALS } from '@/lib/staff/follow-up-texts';
import { useStateThroughLock } from '@/store/drafts/hooks';
import { useSaveClinicalSummaryMutation } from '@/store/timeline/endpoints';

type Typed = z.input<typeof clinicalSummaryForm>;

const CONTACT_FACTS = ['family_doctor', 'family_doctor_phone', 'relative', 'relative_phone'] as const;

function typedSummary(summary: ClinicalSummary | null): Typed {
  const weight = summary?.target_weight_kg;
  const facts = clinicalSummaryForm.parse({ ...summary, target_weight_kg: '' });
  return { ...facts, target_weight_kg: weight ? formatNumber(weight, 1) : '' };
}

export function SummaryDialog({ patient, ...dialog }: OpenDialog & { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const latest = patient.clinical_summary;
  // No live update moves it on, or a colleague's change could be overwritten unread.
  const [seen, setSeen] = useStateThroughLock(`summary seen ${dialog.id}`, latest);
  const form = useSchemaForm(clinicalSummaryForm, typedSummary(seen));
  const [save] = useSaveClinicalSummaryMutation();
  const { control } = form;
  const labelOf = (fact: keyof Typed): string => t(`clinicalSummary.facts.${fact}`);
  const unknown = { value: null, label: t('staff.figures.unknown') };
  const types = HEART_FAILURE_TYPES.map((value) => ({ value, label: t(`clinicalSummary.types.${value}`) }));
  const classes = NYHA_NUMERALS.map((label, index) => ({ value: index + 1, label }));

  /** The user's own edits stay. */
  function takeOverChanges(): void {
    const [before, after] = [typedSummary(seen), typedSummary(latest)];
    for (const fact of clinicalFact.options) {
      if (form.getValues(fact) === before[fact]) form.setValue(fact, after[fact], { shouldDirty: true });
    }
    form.clearErrors();
    setSeen(latest);
  }

  return (
    <FormDialog
      {...{ ...dialog, form }}
      title={t('clinicalSummary.title')}
      subtitle={`${patientTitle(patient)}\n${t('clinicalSummary.allOptional')}`}
      savedText={t('clinicalSummary.saved')}
      onSave={(facts) => save({ id: patient.id, body: { ...facts, revision: seen?.revision ?? 0 } })}
    >
      <Controller
        control={control}
        name="heart_failure_type"
        render={({ field: { name, value, onChange } }) => (
          <Choice label={labelOf(name)} options={[...types, unknown]} {...{ value, onChange }} />
        )}
      />
      <Controller
        control={control}
        name="nyha_class"
        render={({ field: { name, value, onChange } }) => (
          <Choice label={labelOf(name)} options={[...classes, unknown]} {...{ value, onChange }} />
        )}
      />
      <FormField
        control={control}
        name="target_weight_kg"
        label={labelOf('target_weight_kg')}
        unit="kg"
        inputMode="decimal"
        autoCapitalize="none"
      />
      <FormField control={control} name="medication" label={labelOf('medication')} multiline />
      {CONTACT_FACTS.map((name) => (
        <FormField
          key={name}
          {...{ control, name }}
          label={labelOf(name)}
          autoComplete="off"
          inputMode={name.endsWith('phone') ? 'tel' : 'text'}
        />
      ))}
      {latest && latest.revision !== seen?.revision && !form.formState.isSubmitting && (
        <Notice tone="warning" text={t('clinicalSummary.hasChanged', { name: latest.changed_by.display_name })}>
          <Button kind="secondary" label={t('clinicalSummary.takeOver')} onPress={takeOverChanges} />
        </Notice>
      )}
    </FormDialog>
  );
}
