import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';

import { MailStatus } from '@/components/attention/mail-status';
import { HeldArea, HeldHeight, HeldRows, ShowChanges } from '@/components/ui/held-area';
import { Loaded } from '@/components/ui/states';
import { useHeldOrder } from '@/components/ui/use-held-order';
import { useHold } from '@/components/ui/use-hold';
import { navigate } from '@/lib/navigation';
import { openAlertScreen } from '@/lib/staff/open-alert';
import { useReload } from '@/store/core';
import { useAccount } from '@/store/session';

import { Freshness } from './freshness';
import { LatestHigh } from './latest-high';
import { ListFilters } from './list-filters';
import { NoPatients, Pager } from './list-parts';
import { OwnCover } from './own-cover';
import { PatientRow } from './patient-row';
import type { PatientsProps } from './patients-desk';
import { ViewTabs } from './view-tabs';

/** The list on a phone. No row moves under a finger, or while the list is scrolled. */
export function RankedList({ list, overview, isLive, now }: PatientsProps): ReactElement {
  const { t } = useTranslation();
  const reloadPatients = useReload('Patients');
  const showsVisit = useAccount().role === 'assistant';
  const hold = useHold(list.key);
  const scroller = useRef<ScrollView>(null);
  const top = useRef<View>(null);
  const [isScrolled, setScrolled] = useState(false);
  const [isRefreshing, setRefreshing] = useState(false);
  const isHeld = hold.isHeld || isScrolled;
  const { rows, error } = useHeldOrder(list.query.data?.items, { ...hold, isHeld }, list.query);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [list.key]);

  const { opensAlerts } = list;
  const onOpen = useCallback(
    ({ id, alerts: [alert] }: PatientSummary) =>
      opensAlerts && alert ? openAlertScreen(alert.id) : navigate('Patient', { id }),
    [opensAlerts],
  );

  function release(): void {
    hold.catchUp();
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  function refresh(): void {
    setRefreshing(true);
    reloadPatients();
    void list.query.refetch().then(() => setRefreshing(false));
  }

  return (
    <>
      <HeldArea hold={hold} className="flex-1">
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 p-4"
          scrollEventThrottle={100}
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
          refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        >
          <HeldHeight isHeld={hold.isHeld}>
            <Freshness loadedAt={list.loadedAt} isLive={isLive} />
          </HeldHeight>
          {!showsVisit && (
            <LatestHigh alerts={overview.data?.latest_high} error={overview.error} now={now} onOpen={openAlertScreen} />
          )}
          <HeldHeight isHeld={hold.isHeld}>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
              <ViewTabs list={list} dashboard={overview.data} />
            </ScrollView>
          </HeldHeight>
          <ListFilters list={list} counts={overview.currentData?.counts} isHeld={hold.isHeld} />
          <View ref={top} tabIndex={-1} role="region" aria-label={t('staff.list.title')} className="gap-3">
            <Loaded query={{ ...list.query, error, refetch: reloadPatients }}>
              {() =>
                rows.length === 0 ? (
                  <NoPatients list={list} />
                ) : (
                  <View role="list" className="gap-2">
                    <HeldRows rows={rows} role="listitem">
                      {(row, hasMoved) => <PatientRow {...{ now, hasMoved, showsVisit, onOpen }} patient={row} />}
                    </HeldRows>
                  </View>
                )
              }
            </Loaded>
          </View>
          <Pager list={list} onTurn={() => top.current?.focus()} />
        </ScrollView>
        {hold.isBehind && <ShowChanges isFloating onPress={release} />}
      </HeldArea>
      {showsVisit ? <OwnCover /> : <MailStatus />}
    </>
  );
}
