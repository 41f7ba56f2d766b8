import { staffBody } from '@telehf/domain/administration/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/choice';
import { FormField } from '@/components/ui/field';
import { PickedField } from '@/components/ui/picked-field';
import { useSchemaForm } from '@/lib/forms';
import { useParams } from '@/lib/navigation';
import { useCreateStaffMutation } from '@/store/administration/endpoints';

import { AccountForm, VERBATIM } from './account-form';

const staffRole = staffBody.shape.role;

/** With `?role=`, that role is chosen already. */
export function NewStaffScreen(): ReactElement {
  const { t } = useTranslation();
  const [createStaff] = useCreateStaffMutation();
  const role = staffRole.safeParse(useParams<'NewStaff'>().role).data;
  const form = useSchemaForm(staffBody, { user_id: '', display_name: '', role });
  const { control } = form;
  const roles = staffRole.options.map((value) => ({ value, label: t(`common.roles.${value}`) }));

  return (
    <AccountForm title={t('admin.addStaff')} action={t('admin.createAccount')} form={form} save={createStaff}>
      <FormField control={control} name="display_name" label={t('admin.name')} icon="user" autoComplete="off" />
      <FormField
        control={control}
        name="user_id"
        label={t('auth.userId')}
        hint={t('admin.userIdHint')}
        icon="hash"
        {...VERBATIM}
      />
      <PickedField control={control} name="role" label={t('admin.role')}>
        {(picker) => <Choice {...picker} isRow options={roles} />}
      </PickedField>
    </AccountForm>
  );
}
