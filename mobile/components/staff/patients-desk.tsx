import type { Dashboard } from '@telehf/domain/dashboard/schemas';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MailStatus } from '@/components/attention/mail-status';
import { HeldArea, HeldHeight, ShowChanges } from '@/components/ui/held-area';
import { Loaded } from '@/components/ui/states';
import { WithWidth } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import { useHeldOrder } from '@/components/ui/use-held-order';
import { useHold } from '@/components/ui/use-hold';
import { useReload } from '@/store/core';
import { useAccount } from '@/store/session';

import { LatestHigh } from './latest-high';
import { UrgencyFilter } from './list-filters';
import { NoPatients, Pager } from './list-parts';
import { OwnCover } from './own-cover';
import { OpenPatient, PatientActions } from './patient-actions';
import { PatientTable } from './patient-table';
import { QueueActions, QueueSummary } from './queue-status';
import { ReviewPane } from './review-pane';
import type { PatientList } from './use-patient-list';
import { useTriage } from './use-triage';
import { ViewTabs } from './view-tabs';

export interface PatientsProps {
  list: PatientList;
  /** `data` outlasts a change of filters, until `currentData` has arrived. */
  overview: { currentData?: Dashboard; data?: Dashboard; error?: unknown };
  isLive: boolean;
  now: number;
}

/** The table, and beside it the alert under review. No row moves under the pointer. */
export function PatientsDesk({ list, overview, isLive, now }: PatientsProps): ReactElement {
  const { t } = useTranslation();
  const reloadPatients = useReload('Patients');
  const monitors = useAccount().role !== 'assistant';
  const [actions, setActions] = useState(0);
  const hold = useHold(`${list.key} ${actions}`);
  const { rows, error } = useHeldOrder(list.query.data?.items, hold, list.query);
  const triage = useTriage(list, rows, () => setActions((count) => count + 1));
  const { selected, selectedRow, summary, openAlert } = triage;
  const top = useRef<View>(null);
  const alertId = monitors ? list.selection.alert : undefined;
  const dashboard = isLive ? overview.currentData : undefined;

  return (
    <>
      <HeldHeight isHeld={hold.isHeld}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 border-b border-line bg-surface py-1.5 pl-2 pr-4">
          <ViewTabs list={list} dashboard={overview.data} />
          <UrgencyFilter list={list} counts={overview.currentData?.counts} />
        </View>
      </HeldHeight>
      <View className="flex-1 flex-row">
        <View className={`bg-surface ${alertId ? 'w-[33%] min-w-[380px] border-r border-line' : 'flex-1'}`}>
          {monitors && (
            <LatestHigh
              alerts={overview.data?.latest_high}
              error={overview.error}
              {...{ now, actions }}
              onOpen={openAlert}
            />
          )}
          <HeldArea hold={hold} className="flex-1">
            <View ref={top} tabIndex={-1} role="region" aria-label={t('staff.list.title')} className="flex-1">
              <WithWidth>
                {(width) => (
                  <Loaded query={{ ...list.query, error, refetch: reloadPatients }}>
                    {() =>
                      rows.length === 0 ? (
                        <View className="w-full max-w-[480px] self-center p-6">
                          <NoPatients list={list} />
                        </View>
                      ) : (
                        <PatientTable
                          key={list.key}
                          {...{ rows, width, now, selectedRow }}
                          selectedId={selected?.id}
                          onOpen={triage.openRow}
                        />
                      )
                    }
                  </Loaded>
                )}
              </WithWidth>
            </View>
            {hold.isBehind && <ShowChanges isFloating onPress={hold.catchUp} />}
          </HeldArea>
          <View className="min-h-12 flex-row flex-wrap content-center items-center gap-2 border-t border-line px-4 py-1.5">
            <View ref={summary} tabIndex={-1} className="flex-1">
              {dashboard && <QueueSummary {...{ list, dashboard }} />}
            </View>
            {!alertId && selected && (
              <View key={selected.id} className="flex-row items-center gap-2">
                <Text variant="label">{selected.code}</Text>
                <OpenPatient id={selected.id} />
                <PatientActions patient={selected} />
              </View>
            )}
            <Pager list={list} onTurn={() => top.current?.focus()} />
            {!alertId && monitors && dashboard && <QueueActions {...{ list, dashboard }} onOpen={openAlert} />}
          </View>
          {monitors ? <MailStatus /> : <OwnCover />}
        </View>
        {alertId ? (
          <ReviewPane
            alertId={alertId}
            upcomingAlertId={triage.upcomingAlertId}
            focus={triage.reviewFocus}
            onOpen={openAlert}
            onClose={triage.closeReview}
            onHandled={triage.openNext}
          />
        ) : null}
      </View>
    </>
  );
}
