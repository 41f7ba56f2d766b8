import type { Alert } from '@telehf/domain/alerts/schemas';
import type { Dashboard, PatientSummary } from '@telehf/domain/dashboard/schemas';
import { MINUTE } from '@telehf/domain/time';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MailStatus } from '@/components/attention/mail-status';
import { Button } from '@/components/ui/button';
import { HeldHeight } from '@/components/ui/held-area';
import { Screen, SettingsButton, useIsDesk } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useHold } from '@/components/ui/use-hold';
import { HOME, navigate } from '@/lib/navigation';
import { nextAlert } from '@/lib/staff/next-alert';
import { openAlertScreen } from '@/lib/staff/open-alert';
import { useAppSelector } from '@/store/core';
import { useNow } from '@/store/device';
import { useDashboardQuery } from '@/store/patients/endpoints';
import { KEPT_FRESH } from '@/store/patients/live';
import { useAccount } from '@/store/session';

import { ReviewPane } from './alert-review';
import { Freshness } from './freshness';
import { LatestHigh } from './latest-high';
import { ListFilters } from './list-filters';
import { OwnCover } from './own-cover';
import { RankedList } from './ranked-list';
import { type PatientList, usePatientList } from './use-patient-list';
import { ViewTabs } from './view-tabs';

function NothingSelected({ list, dashboard }: { list: PatientList; dashboard: Dashboard }): ReactElement {
  const { counts, rechecks_due: due } = dashboard;
  const { t } = useTranslation();
  const count = counts.high + counts.low;
  const isFiltered = Boolean(list.q ?? list.filters.region ?? list.filters.assistant_id);
  const first = nextAlert(list.inTurn);
  const showOpen = (): void => list.filter({ view: undefined, urgency: undefined });
  return (
    <View className="w-full max-w-[480px] flex-1 justify-center gap-3 self-center p-4">
      {count === 0 ? (
        <EmptyState
          icon="check-circle"
          title={t(isFiltered ? 'staff.review.doneFiltered' : 'staff.review.done')}
          hint={t('staff.review.doneHint')}
        />
      ) : (
        <EmptyState icon="inbox" title={t('staff.review.waiting', { count })} hint={t('staff.review.waitingHint')}>
          {first ? (
            <Button label={t('staff.review.start')} onPress={() => list.startAt(first)} />
          ) : (
            list.query.data && <Button label={t('staff.review.showOpen')} onPress={showOpen} />
          )}
        </EmptyState>
      )}
      {due > 0 && list.filters.view !== 'watching' && (
        <Button
          kind="secondary"
          icon="clock"
          label={t('followUp.rechecksDue', { count: due })}
          onPress={() => list.filter({ view: 'watching', urgency: undefined })}
        />
      )}
    </View>
  );
}

/** The specialists' dashboard, and an assistant's "My patients". */
export function PatientsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  const isDesk = useIsDesk();
  const { role } = useAccount();
  const monitors = role !== 'assistant';
  const hasPane = isDesk && monitors;
  const list = usePatientList();
  const { select, isRanked } = list;
  const { region, assistant_id } = list.filters;
  const {
    currentData: dashboard,
    data: lastDashboard,
    error,
    refetch,
  } = useDashboardQuery({ query: { region, assistant_id, q: list.q } }, KEPT_FRESH);
  const isConnected = useAppSelector(({ connection }) => connection.isSocketOpen && connection.isOnline);
  const isLive = isConnected && !error && !list.query.error;
  const [actions, setActions] = useState(0);
  const hold = useHold(`${list.key} ${actions}`);
  const pane = useRef<View>(null);
  const selectedRow = useRef<View>(null);
  const selected = useRef(list.selectedAlertId);
  useEffect(() => void (selected.current = list.selectedAlertId));

  const openAlert = useCallback(
    (id: string) => {
      if (!hasPane) return openAlertScreen(id);
      select(id);
      // A specialist's focus goes to the comment.
      if (role === 'admin') pane.current?.focus();
    },
    [hasPane, role, select],
  );

  const openRow = useCallback(
    ({ id, alerts: [alert] }: PatientSummary) =>
      monitors && isRanked && alert ? openAlert(alert.id) : navigate('Patient', { id }),
    [monitors, isRanked, openAlert],
  );

  function closeReview(): void {
    (selectedRow.current ?? pane.current)?.focus();
    select(undefined);
  }

  async function openNext(alert: Alert): Promise<void> {
    const listed = list.query.data?.items.map((patient) => patient.id) ?? [];
    const [inTurn] = await Promise.all([list.reloadInTurn(), refetch()]);
    setActions((count) => count + 1);
    // The user may have chosen another in the meantime.
    if (selected.current !== alert.id) return;
    const next = nextAlert(inTurn, { alert, listed });
    select(next);
    if (!next) pane.current?.focus();
  }

  const freshness = <Freshness loadedAt={list.loadedAt} isLive={isLive} />;
  const header = (
    <View className="gap-3">
      {!isDesk && <HeldHeight isHeld={hold.isHeld}>{freshness}</HeldHeight>}
      {monitors && <LatestHigh alerts={lastDashboard?.latest_high} {...{ error, now, actions }} onOpen={openAlert} />}
      <HeldHeight isHeld={hold.isHeld}>
        <ViewTabs list={list} dashboard={dashboard ?? lastDashboard} />
      </HeldHeight>
      <ListFilters list={list} counts={dashboard?.counts} isHeld={hold.isHeld} />
    </View>
  );
  return (
    <Screen
      title={t(monitors ? 'staff.dashboard' : 'staff.tabs.patients')}
      back={role === 'admin' ? HOME.admin : undefined}
      action={
        <View className="flex-row items-center gap-2">
          {isDesk && freshness}
          <SettingsButton />
        </View>
      }
      column={hasPane ? 'full' : 'reading'}
      needsConnection
      isFixed
    >
      <View className="flex-1 flex-row">
        <View className={hasPane ? 'w-[44%] max-w-[520px] border-r border-line' : 'flex-1'}>
          {isDesk && <View className="px-4 pb-2 pt-3">{header}</View>}
          <RankedList {...{ list, now, hold, selectedRow }} header={!isDesk && header} onOpen={openRow} />
          {monitors ? <MailStatus /> : <OwnCover />}
        </View>
        {hasPane && (
          <View ref={pane} tabIndex={-1} className="flex-1">
            {list.selectedAlertId ? (
              <ReviewPane
                key={list.selectedAlertId}
                alertId={list.selectedAlertId}
                onOpen={openAlert}
                onClose={closeReview}
                onHandled={openNext}
              />
            ) : (
              dashboard && isLive && <NothingSelected list={list} dashboard={dashboard} />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}
