import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Actions } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen, SettingsButton, useIsDesk } from '@/components/ui/screen';
import { navigate } from '@/lib/navigation';
import { useReload } from '@/store/core';
import { useAccount } from '@/store/session';

import { AccountList } from './account-list';
import { missingRoles, MissingStaff, useClinicalStaff } from './missing-staff';
import { AfterRestore } from './restore-review';

export function AccountsScreen(): ReactElement {
  const isDesk = useIsDesk();
  const grow = isDesk ? '' : 'grow';
  const { t } = useTranslation();
  const reload = useReload('Accounts');
  const { programme } = useAccount();
  const staff = useClinicalStaff().data;
  const lacksStaff = staff && missingRoles(staff).length > 0;

  return (
    <Screen
      title={t('admin.accounts')}
      action={<SettingsButton />}
      column={isDesk ? 'full' : 'reading'}
      needsConnection
      onRefresh={reload}
    >
      <AfterRestore />
      {!programme.phone && <Notice tone="info" icon="phone-off" text={t('admin.noPhone')} />}
      {staff && <MissingStaff staff={staff} />}
      <Actions>
        {!lacksStaff && (
          <Button className={grow} icon="user-plus" label={t('admin.enrolPatient')} onPress={() => navigate('Enrol')} />
        )}
        <Button
          kind="secondary"
          className={grow}
          icon="plus"
          label={t('admin.addStaff')}
          onPress={() => navigate('NewStaff')}
        />
        <Button
          kind="secondary"
          className={grow}
          icon="activity"
          label={t('admin.patients')}
          onPress={() => navigate('Patients')}
        />
        {!isDesk && (
          <>
            <Button
              kind="secondary"
              className={grow}
              icon="bar-chart-2"
              label={t('figures.title')}
              onPress={() => navigate('Figures')}
            />
            <Button
              kind="secondary"
              className={grow}
              icon="clock"
              label={t('audit.title')}
              onPress={() => navigate('Audit')}
            />
          </>
        )}
      </Actions>
      <AccountList />
    </Screen>
  );
}
