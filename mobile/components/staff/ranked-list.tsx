import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import { type ReactElement, type ReactNode, type Ref, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Actions } from '@/components/ui/card';
import { HeldArea, HeldRows, ShowChanges } from '@/components/ui/held-area';
import { useIsDesk } from '@/components/ui/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useHeldOrder } from '@/components/ui/use-held-order';
import type { Hold } from '@/components/ui/use-hold';
import { useReload } from '@/store/core';
import { useAccount } from '@/store/session';

import { PatientRow } from './patient-row';
import type { PatientList } from './use-patient-list';

function Pager({ list, onTurn }: { list: PatientList; onTurn(): void }): ReactElement {
  const { t } = useTranslation();
  const next = list.query.data?.next;
  return (
    <Actions>
      {!list.isFirstPage && (
        <Button
          kind="secondary"
          className="grow"
          icon="arrow-left"
          label={t(list.knowsPageBefore ? 'staff.list.previous' : 'staff.list.first')}
          onPress={() => {
            onTurn();
            list.turnBack();
          }}
        />
      )}
      {next ? (
        <Button
          kind="secondary"
          className="grow"
          icon="arrow-right"
          label={t('staff.list.next')}
          onPress={() => {
            onTurn();
            list.turnTo(next);
          }}
        />
      ) : null}
    </Actions>
  );
}

function NoPatients({ list }: { list: PatientList }): ReactElement {
  const { t } = useTranslation();
  const { view = 'all' } = list.filters;
  if (!list.isNarrowed && list.isFirstPage) {
    return view === 'all' ? (
      <EmptyState icon="users" title={t('staff.list.empty')} hint={t('staff.list.emptyHint')} />
    ) : (
      <EmptyState icon="inbox" title={t('followUp.emptyView')} hint={t(`followUp.viewHints.${view}`)} />
    );
  }
  return (
    <EmptyState icon="search" title={t('staff.list.noMatch')} hint={t('staff.list.noMatchHint')}>
      <Button kind="secondary" label={t('staff.list.clear')} onPress={list.clear} />
    </EmptyState>
  );
}

interface RankedListProps {
  list: PatientList;
  now: number;
  hold: Hold;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  /** Is given the row whose alert is under review. */
  selectedRow: Ref<View>;
  onOpen(patient: PatientSummary): void;
}

/** No row moves under a pointer or a finger, or on a phone while the list is scrolled. */
export function RankedList({ list, now, hold, header, selectedRow, onOpen }: RankedListProps): ReactElement {
  const { t } = useTranslation();
  const reloadPatients = useReload('Patients');
  const isDesk = useIsDesk();
  const showsVisit = useAccount().role === 'assistant';
  const scroller = useRef<ScrollView>(null);
  const top = useRef<View>(null);
  const [isScrolled, setScrolled] = useState(false);
  const [isRefreshing, setRefreshing] = useState(false);
  const isHeld = hold.isHeld || (isScrolled && !isDesk);
  const { rows, error } = useHeldOrder(list.query.data?.items, { ...hold, isHeld }, list.query);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [list.key]);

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
    <HeldArea hold={hold} className="flex-1">
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`gap-3 px-4 pb-4 ${header ? 'pt-4' : 'pt-1'}`}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
      >
        {header}
        <View ref={top} tabIndex={-1} role="region" aria-label={t('staff.list.title')} className="gap-3">
          <Loaded query={{ ...list.query, error, refetch: reloadPatients }}>
            {() =>
              rows.length === 0 ? (
                <NoPatients list={list} />
              ) : (
                <View role="list" className="gap-2">
                  <HeldRows rows={rows} role="listitem" keepsSize={isDesk}>
                    {(row, hasMoved) => (
                      <PatientRow
                        {...{ now, hasMoved, showsVisit, selectedRow, onOpen }}
                        patient={row}
                        isDense={isDesk}
                        isSelected={row.alerts.some((alert) => alert.id === list.selectedAlertId)}
                      />
                    )}
                  </HeldRows>
                </View>
              )
            }
          </Loaded>
        </View>
        <Pager list={list} onTurn={() => top.current?.focus()} />
      </ScrollView>
      {hold.isBehind && (
        <View className="absolute bottom-4 self-center rounded-[12px] shadow-lg">
          <ShowChanges onPress={release} />
        </View>
      )}
    </HeldArea>
  );
}
