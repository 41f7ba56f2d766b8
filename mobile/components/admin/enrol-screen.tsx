import { enrolmentBody } from '@telehf/domain/administration/schemas';
import type { StaffMember } from '@telehf/domain/patients/people';
import { REGIONS } from '@telehf/domain/patients/regions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/choice';
import { DateTimeField } from '@/components/ui/date-time-field';
import { FormField } from '@/components/ui/field';
import { PickedField } from '@/components/ui/picked-field';
import { Screen } from '@/components/ui/screen';
import { Select } from '@/components/ui/select';
import { Loaded } from '@/components/ui/states';
import { useSchemaForm } from '@/lib/forms';
import { useEnrolPatientMutation } from '@/store/administration/endpoints';
import { useAccount } from '@/store/session';

import { type ClinicalStaff, missingRoles, MissingStaff, useClinicalStaff } from './missing-staff';
import { NewAccountForm, VERBATIM } from './new-account-form';

const EMPTY = { code: '', diagnosis_date: '', discharge_date: '', display_name: '', phone: '' };

function toOptions(members: StaffMember[]): { value: string; label: string }[] {
  return members.map(({ id, display_name }) => ({ value: id, label: display_name }));
}

function EnrolmentForm({ staff }: { staff: ClinicalStaff }): ReactElement {
  const { t } = useTranslation();
  const [enrolPatient] = useEnrolPatientMutation();
  const names = useAccount().programme.regions;
  const form = useSchemaForm(enrolmentBody, EMPTY);
  const { control } = form;
  const regions = [
    ...REGIONS.map((value) => ({ value, label: names[value] })),
    { value: 'other', label: t('admin.otherRegion') },
  ];
  const aside = t('common.optional');

  return (
    <NewAccountForm
      title={t('admin.enrolPatient')}
      action={t('admin.enrol')}
      form={form}
      create={enrolPatient}
      isPatient
    >
      <FormField
        control={control}
        name="code"
        label={t('admin.fields.code')}
        hint={t('admin.codeHint')}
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
        {(picker) => <Select {...picker} icon="briefcase" options={toOptions(staff.specialist)} />}
      </PickedField>
      <PickedField control={control} name="assistant_id" label={t('admin.fields.assistant_id')}>
        {(picker) => <Select {...picker} icon="user-check" options={toOptions(staff.assistant)} />}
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
    </NewAccountForm>
  );
}

export function EnrolScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useClinicalStaff();
  if (query.data && missingRoles(query.data).length === 0) return <EnrolmentForm staff={query.data} />;
  return (
    <Screen title={t('admin.enrolPatient')} back="Accounts" column="narrow">
      <Loaded query={query}>{(staff) => <MissingStaff staff={staff} />}</Loaded>
    </Screen>
  );
}
