import type { EnrolmentBody, enrolmentBody } from '@telehf/domain/administration/schemas';
import type { Person } from '@telehf/domain/patients/people';
import { REGIONS } from '@telehf/domain/patients/regions';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { Choice } from '@/components/ui/choice';
import { DateTimeField } from '@/components/ui/date-time-field';
import { FormField } from '@/components/ui/field';
import { PickedField } from '@/components/ui/picked-field';
import { Select } from '@/components/ui/select';
import { useAccount } from '@/store/session';

import { VERBATIM } from './account-form';

interface EnrolmentFieldsProps {
  control: Control<z.input<typeof enrolmentBody>, unknown, EnrolmentBody>;
  codeHint: string;
  specialists: Person[];
  assistants: Person[];
}

function toOptions(members: Person[]): { value: string; label: string }[] {
  return members.map(({ id, display_name }) => ({ value: id, label: display_name }));
}

export function EnrolmentFields({ control, codeHint, specialists, assistants }: EnrolmentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const names = useAccount().programme.regions;
  const regions = [
    ...REGIONS.map((value) => ({ value, label: names[value] })),
    { value: 'other', label: t('admin.otherRegion') },
  ];
  const aside = t('common.optional');

  return (
    <>
      <FormField
        control={control}
        name="code"
        label={t('admin.fields.code')}
        hint={codeHint}
        icon="hash"
        {...VERBATIM}
      />
      <PickedField control={control} name="region" label={t('admin.fields.region')}>
        {(picker) => <Choice {...picker} options={regions} />}
      </PickedField>
      <PickedField control={control} name="diagnosis_date" label={t('admin.fields.diagnosis_date')}>
        {(picker) => <DateTimeField {...picker} mode="date" />}
      </PickedField>
      <PickedField control={control} name="diagnosing_specialist_id" label={t('admin.fields.diagnosing_specialist_id')}>
        {(picker) => <Select {...picker} icon="briefcase" options={toOptions(specialists)} />}
      </PickedField>
      <PickedField control={control} name="assistant_id" label={t('admin.fields.assistant_id')}>
        {(picker) => <Select {...picker} icon="user-check" options={toOptions(assistants)} />}
      </PickedField>
      <PickedField control={control} name="discharge_date" label={t('admin.fields.discharge_date')}>
        {(picker) => <DateTimeField {...picker} mode="date" />}
      </PickedField>
      <FormField
        control={control}
        name="display_name"
        label={t('admin.name')}
        aside={aside}
        icon="user"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="phone"
        label={t('admin.fields.phone')}
        aside={aside}
        icon="phone"
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}
