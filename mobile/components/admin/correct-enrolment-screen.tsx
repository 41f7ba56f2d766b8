import { enrolmentBody } from '@telehf/domain/administration/schemas';
import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import type { Person } from '@telehf/domain/patients/people';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { Loaded } from '@/components/ui/states';
import { toast } from '@/components/ui/toast';
import { useSchemaForm } from '@/lib/forms';
import { useParams } from '@/lib/navigation';
import { useCorrectEnrolmentMutation } from '@/store/administration/endpoints';
import { usePatientQuery } from '@/store/patients/endpoints';

import { AccountForm } from './account-form';
import { EnrolmentFields } from './enrolment-fields';
import { type ClinicalStaff, useClinicalStaff } from './missing-staff';

/** Whoever is entered stays a choice after they have left. */
function including(entered: Person, active: Person[]): Person[] {
  return active.some(({ id }) => id === entered.id) ? active : [entered, ...active];
}

function CorrectionForm({ patient, staff }: { patient: PatientDetail; staff: ClinicalStaff }): ReactElement {
  const { t } = useTranslation();
  const [correctEnrolment] = useCorrectEnrolmentMutation();
  const { id, code, region, diagnosis_date, discharge_date, display_name, phone, assistant, diagnosing_specialist } =
    patient;
  const [loaded] = useState({
    ...{ code, region, diagnosis_date, discharge_date },
    diagnosing_specialist_id: diagnosing_specialist.id,
    assistant_id: assistant.id,
    display_name: display_name === code ? '' : display_name,
    phone: phone ?? '',
  });
  const form = useSchemaForm(enrolmentBody, loaded);
  const [sent] = useState(() => new Set<string>());

  /** Leaves out what was never changed here, which a colleague may have changed meanwhile. */
  async function save({ body }: { body: Record<string, unknown> }): Promise<{ error?: unknown }> {
    for (const [field, value] of Object.entries(loaded)) if (body[field] !== value) sent.add(field);
    const { error } = await correctEnrolment({
      id,
      body: Object.fromEntries([...sent].map((field) => [field, body[field]])),
    });
    if (!error) toast(t('patientData.corrected'));
    return { error };
  }

  return (
    <AccountForm title={t('patientData.correct')} subject={id} action={t('common.save')} form={form} save={save}>
      <EnrolmentFields
        control={form.control}
        codeHint={t('patientData.codeHint')}
        specialists={including(diagnosing_specialist, staff.specialist)}
        assistants={including(assistant, staff.assistant)}
      />
    </AccountForm>
  );
}

export function CorrectEnrolmentScreen(): ReactElement {
  const { t } = useTranslation();
  const patient = usePatientQuery({ id: useParams<'CorrectEnrolment'>().id });
  const staff = useClinicalStaff();
  if (patient.data && staff.data) return <CorrectionForm patient={patient.data} staff={staff.data} />;
  return (
    <Screen title={t('patientData.correct')} back="Accounts" column="narrow">
      <Loaded query={patient}>{() => <Loaded query={staff}>{() => null}</Loaded>}</Loaded>
    </Screen>
  );
}
