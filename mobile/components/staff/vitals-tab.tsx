import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import type { VitalEntry } from '@telehf/domain/vitals/schemas';
import { isCounted } from '@telehf/domain/vitals/values';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ValueGrid } from '@/components/measurements/value-grid';
import { Button } from '@/components/ui/button';
import { Actions, Card, CardHeader, DetailLine } from '@/components/ui/card';
import { Paged } from '@/components/ui/paged';
import { type Look, Pill } from '@/components/ui/pill';
import { useIsDesk } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { formatDayAndTime } from '@/lib/format';
import { navigate } from '@/lib/navigation';
import { valuesText } from '@/lib/staff/alert-texts';
import { MEASURE_NAMES, measureWithUnit } from '@/lib/vitals/measures';
import { useNow } from '@/store/device';
import { KEPT_FRESH } from '@/store/patients/live';
import { useAccount } from '@/store/session';
import { useEntriesInfiniteQuery } from '@/store/vitals/endpoints';

import { PLOT_HEIGHTS } from './course/measure-plot';
import { Figures, PatientTrends } from './patient-trends';
import { StrikeButton } from './strike-button';

const CHARTS_HEIGHT = Object.values(PLOT_HEIGHTS).reduce((sum, height) => sum + height);
const HEIGHT_AROUND_CHARTS = 450;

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
  const isDesk = useIsDesk();
  const markers = MARKERS.filter(({ marker }) => entry[marker]).map(({ marker, ...look }) => (
    <Pill key={marker} {...look} label={t(marker === 'struck' ? 'vitals.struck' : `staff.entry.${marker}`)} />
  ));
  const strike = mayStrike && !entry.deleted && <StrikeButton entry={entry} time={at(entry.measured_at)} />;
  const uncounted = !isCounted(entry) && (
    <Text colour="muted" className="line-through">
      {valuesText(entry)}
    </Text>
  );
  const Frame = isDesk ? View : Card;
  return (
    <Frame className={isDesk ? 'gap-1 border-t border-line py-1' : ''}>
      {isDesk ? (
        <>
          <View className="min-h-8 flex-row items-center gap-2">
            <Text variant="label" className="flex-[2]">
              {at(entry.measured_at)}
            </Text>
            <View className="flex-[6] flex-row">
              {uncounted ||
                MEASURE_NAMES.map((name) => (
                  <Text key={name} variant="small" style={{ flex: name === 'pressure' ? 1.6 : 1 }}>
                    {measureWithUnit(name, entry)}
                  </Text>
                ))}
            </View>
            <View className="flex-[2] items-end">{strike}</View>
          </View>
          {markers.length > 0 && <Actions>{markers}</Actions>}
        </>
      ) : (
        <>
          <CardHeader
            title={at(entry.measured_at)}
            status={
              <View className="shrink flex-row flex-wrap items-center gap-2">
                {markers}
                {strike}
              </View>
            }
          />
          {uncounted || <ValueGrid values={entry} />}
        </>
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
    </Frame>
  );
}

/** Another page then draws only its own rows. */
const KeptEntry = memo(MarkedEntry);

export function VitalsTab({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useEntriesInfiniteQuery({ id: patient.id, query: { limit: 20 } }, KEPT_FRESH);
  const isDesk = useIsDesk();
  const stretch = Math.min(1.5, Math.max(1, (useWindowDimensions().height - HEIGHT_AROUND_CHARTS) / CHARTS_HEIGHT));
  const mayWrite = useAccount().role !== 'admin';
  const List = isDesk ? Card : View;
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
      {(entries, newer) => (
        <>
          <PatientTrends patient={patient} now={now} firstDays={isDesk ? 90 : 30} stretch={stretch} />
          <Figures patient={patient} />
          <List className={isDesk ? '!gap-0 !py-1' : 'gap-3'}>
            <View className="flex-row flex-wrap items-center justify-between gap-2 py-2">
              <Text variant="heading">{t('vitals.entries')}</Text>
              {enter}
            </View>
            {newer}
            {entries.map((entry) => (
              <KeptEntry key={entry.id} entry={entry} now={now} mayStrike={mayWrite} />
            ))}
          </List>
        </>
      )}
    </Paged>
  );
}
