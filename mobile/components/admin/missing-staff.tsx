import type { StaffMember } from '@telehf/domain/patients/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Actions } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';
import { navigate } from '@/lib/navigation';
import { useStaff } from '@/store/patients/endpoints';

const CLINICAL_ROLES = ['specialist', 'assistant'] as const;

export type ClinicalStaff = Record<StaffMember['role'], StaffMember[]>;

export function useClinicalStaff(): { data: ClinicalStaff | undefined; error: unknown; refetch(): unknown } {
  const specialists = useStaff('specialist');
  const assistants = useStaff('assistant');
  return {
    data: specialists.data && assistants.data && { specialist: specialists.data, assistant: assistants.data },
    error: specialists.error ?? assistants.error,
    refetch: () => [specialists.refetch(), assistants.refetch()],
  };
}

export function missingRoles(staff: ClinicalStaff): StaffMember['role'][] {
  return CLINICAL_ROLES.filter((role) => staff[role].length === 0);
}

/** Leads to the accounts without which no patient can be enrolled. */
export function MissingStaff({ staff }: { staff: ClinicalStaff }): ReactElement | null {
  const { t } = useTranslation();
  const roles = missingRoles(staff);
  if (roles.length === 0) return null;
  return (
    <EmptyState icon="users" title={t('admin.staffFirst')} hint={t('admin.staffFirstHint')}>
      <Actions>
        {roles.map((role) => (
          <Button
            key={role}
            className="grow"
            icon="plus"
            label={t(`admin.add.${role}`)}
            onPress={() => navigate('NewStaff', { role })}
          />
        ))}
      </Actions>
    </EmptyState>
  );
}
