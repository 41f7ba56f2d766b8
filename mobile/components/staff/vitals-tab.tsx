import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import type { VitalEntry } from '@telehf/domain/vitals/schemas';
import { isCounted } from '@telehf/domain/vitals/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ValueGrid } from '@/components/measurements/value-grid';
import { Button } from '@/components/ui/button';
import { Card, CardHeader, DetailLine } from '@/components/ui/card';
import { Paged } from '@/components/ui/paged';
import { type Look, Pill } from '@/components/ui/pill';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { formatDayAndTime } from '@/lib/format';
import { navigate } from '@/lib/navigation';
import { MEASURE_OF, valuesText } from '@/lib/staff/alert-texts';
import { useNow } from '@/store/device';
import { KEPT_FRESH } from '@/store/patients/live';
import { useAccount } from '@/store/session';
import { useEntriesInfiniteQuery } from '@/store/vitals/endpoints';

import { Figures, PatientTrends } from './patient-trends';
import { StrikeButton } from './strike-button';

const MARKERS = [
  { marker: 'deleted', tone: 'danger', icon: 'trash-2' },
  { marker: 'struck', tone: 'danger', icon: 'slash' },
  { marker: 'edited', tone: 'info', icon: 'edit-2' },
  { marker: 'delivered_late', tone: 'warning', icon: 'upload-cloud' },
  { marker: 'clock_adjusted', tone: 'warning', icon: 'clock' },
] as const satisfies (Look & { marker: keyof VitalEntry })[];

function MarkedEntry({ entry, now, mayStrike }: { entry: VitalEntry; now: number; mayStrike: boolean }): ReactElement {
  const { t } = useTranslation();
  const at = (instant: string): string => formatDayAndTime(instant, now);
  return (
    <Card>
      <CardHeader
        title={at(entry.measured_at)}
        status={
          <View className="shrink flex-row flex-wrap items-center gap-2">
            {MARKERS.filter(({ marker }) => entry[marker]).map(({ marker, ...look }) => (
              <Pill key={marker} {...look} label={t(marker === 'struck' ? 'vitals.struck' : `staff.entry.${marker}`)} />
            ))}
            {mayStrike && !entry.deleted && <StrikeButton entry={entry} time={at(entry.measured_at)} />}
          </View>
        }
      />
      {!isCounted(entry) ? (
        <Text colour="muted" className="line-through">
          {valuesText(entry)}
        </Text>
      ) : (
        <ValueGrid values={entry} />
      )}
      {entry.entered_by && (
        <DetailLine icon="phone">{t('vitals.enteredBy', { name: entry.entered_by.display_name })}</DetailLine>
      )}
      {entry.delivered_late && (
        <DetailLine icon="upload-cloud">{t('staff.entry.arrived', { time: at(entry.synced_at) })}</DetailLine>
      )}
      {entry.phone_measured_at ? (
        <DetailLine icon="clock">{t('staff.entry.phoneTime', { time: at(entry.phone_measured_at) })}</DetailLine>
      ) : null}
      {entry.versions?.map((version, index) => (
        <DetailLine
          key={index}
          icon={version.op === 'delete' ? 'trash-2' : version.op === 'update' ? 'edit-2' : 'file-text'}
        >
          {`${t(`staff.entry.versions.${version.op}`)} (${at(version.changed_at)})`}
          {version.applied ? '' : `, ${t('staff.entry.notApplied')}`}
          {version.op === 'delete' ? '' : `: ${valuesText(version)}`}
        </DetailLine>
      ))}
      {entry.strikes?.map(({ reason, by, at: struckAt, undone }, index) => (
        <DetailLine key={index} icon="slash">
          {t('staffVitals.struckBy', { name: by.display_name, time: at(struckAt), reason })}
          {undone && `\n${t('staffVitals.undoneBy', { name: undone.by.display_name, time: at(undone.at) })}`}
        </DetailLine>
      ))}
    </Card>
  );
}

export function VitalsTab({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useEntriesInfiniteQuery({ id: patient.id, query: { limit: 20 } }, KEPT_FRESH);
  const mayWrite = useAccount().role !== 'admin';
  const enter = mayWrite && patient.status !== 'ended' && (
    <Button
      kind="secondary"
      icon="plus"
      label={t('staffVitals.enter')}
      onPress={() => navigate('EnterVitals', { id: patient.id })}
    />
  );
  return (
    <Paged
      query={query}
      empty={
        <EmptyState icon="bar-chart-2" title={t('staff.list.noVitals')} hint={t('staff.patient.noVitalsHint')}>
          {enter}
        </EmptyState>
      }
    >
      {(entries) => (
        <>
          <Figures patient={patient} />
          <PatientTrends
            patient={patient}
            now={now}
            firstMeasure={patient.alerts[0] && MEASURE_OF[patient.alerts[0].kind]}
            triggers={patient.alerts.flatMap((alert) => alert.trigger ?? [])}
          />
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="heading">{t('vitals.entries')}</Text>
            {enter}
          </View>
          {entries.map((entry) => (
            <MarkedEntry key={entry.id} entry={entry} now={now} mayStrike={mayWrite} />
          ))}
        </>
      )}
    </Paged>
  );
}
