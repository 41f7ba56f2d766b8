import { MINUTE } from '@telehf/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen, SettingsButton, useIsDesk } from '@/components/ui/screen';
import { HOME } from '@/lib/navigation';
import { useAppSelector } from '@/store/core';
import { useNow } from '@/store/device';
import { useDashboardQuery } from '@/store/patients/endpoints';
import { KEPT_FRESH } from '@/store/patients/live';
import { useAccount } from '@/store/session';

import { Freshness } from './freshness';
import { ListSearch, ScopeFilters } from './list-filters';
import { PatientsDesk } from './patients-desk';
import { RankedList } from './ranked-list';
import { usePatientList } from './use-patient-list';

/** The specialists' dashboard, and an assistant's "My patients". */
export function PatientsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  const isDesk = useIsDesk();
  const { role } = useAccount();
  const monitors = role !== 'assistant';
  const list = usePatientList();
  const { region, assistant_id } = list.filters;
  const overview = useDashboardQuery({ query: { region, assistant_id, q: list.q } }, KEPT_FRESH);
  const isConnected = useAppSelector(({ connection }) => connection.isSocketOpen && connection.isOnline);
  const isLive = isConnected && !overview.error && !list.query.error;
  const Patients = isDesk ? PatientsDesk : RankedList;

  const tools = (
    <View className="flex-row items-center gap-2">
      <Freshness loadedAt={list.loadedAt} isLive={isLive} />
      {monitors && <ScopeFilters list={list} />}
      <View className="w-[176px]">
        <ListSearch list={list} />
      </View>
    </View>
  );
  return (
    <Screen
      title={t(monitors ? 'staff.dashboard' : 'staff.tabs.patients')}
      back={role === 'admin' && !isDesk ? HOME.admin : undefined}
      action={isDesk ? tools : <SettingsButton />}
      column={isDesk ? 'full' : 'reading'}
      needsConnection
      isFixed
    >
      <Patients {...{ list, overview, isLive, now }} />
    </Screen>
  );
}
