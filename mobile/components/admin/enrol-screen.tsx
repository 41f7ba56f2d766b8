import { enrolmentBody } from '@telehf/domain/administration/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { Loaded } from '@/components/ui/states';
import { useSchemaForm } from '@/lib/forms';
import { useEnrolPatientMutation } from '@/store/administration/endpoints';

import { AccountForm } from './account-form';
import { EnrolmentFields } from './enrolment-fields';
import { type ClinicalStaff, missingRoles, MissingStaff, useClinicalStaff } from './missing-staff';

const EMPTY = { code: '', diagnosis_date: '', discharge_date: '', display_name: '', phone: '' };

function EnrolmentForm({ staff }: { staff: ClinicalStaff }): ReactElement {
  const { t } = useTranslation();
  const [enrolPatient] = useEnrolPatientMutation();
  const form = useSchemaForm(enrolmentBody, EMPTY);

  return (
    <AccountForm title={t('admin.enrolPatient')} action={t('admin.enrol')} form={form} save={enrolPatient} isPatient>
      <EnrolmentFields
        control={form.control}
        codeHint={t('admin.codeHint')}
        specialists={staff.specialist}
        assistants={staff.assistant}
      />
    </AccountForm>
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
