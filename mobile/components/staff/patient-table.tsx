import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import { memo, type ReactElement, type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeldRows } from '@/components/ui/held-area';
import { CellText, type Column, Table, TableRow, TwoLines, useFittingColumns } from '@/components/ui/table';
import type { PlacedRow } from '@/components/ui/use-held-order';
import { formatDay, formatTime } from '@/lib/format';
import { reasonText, shortSpanText } from '@/lib/staff/alert-texts';
import { followUpLines } from '@/lib/staff/follow-up-texts';
import { FEELINGS, type MeasureName, measureText } from '@/lib/vitals/measures';
import { useStaffQuery } from '@/store/patients/endpoints';
import { useAccount } from '@/store/session';

import { circumstancesOf, isSameRow, RowStatus } from './row-parts';
import { Sparkline } from './sparkline';

const COLUMNS = [
  { name: 'patient', width: 116, grows: 1 },
  { name: 'reason', width: 204, grows: 5 },
  { name: 'waiting', width: 68, dispensable: 1, isNumber: true },
  { name: 'weight', width: 56, dispensable: 2, isNumber: true },
  { name: 'trend', width: 88, dispensable: 2 },
  { name: 'pressure', width: 72, dispensable: 3, isNumber: true },
  { name: 'pulse', width: 52, dispensable: 3, isNumber: true },
  { name: 'spo2', width: 52, dispensable: 3, isNumber: true },
  { name: 'wellbeing', width: 72, dispensable: 5, isNumber: true },
  { name: 'reading', width: 96, dispensable: 4 },
  { name: 'visit', width: 100, dispensable: 6 },
  { name: 'assistant', width: 116, dispensable: 7 },
] as const;

type ColumnName = (typeof COLUMNS)[number]['name'];

/** The reason grows by this much before another column is let in. */
const ROOM_FOR_REASON = 72;

const KINDS_OF: Partial<Record<MeasureName, string[]>> = {
  weight: ['weight_gain'],
  pressure: ['bp_high', 'bp_low'],
  pulse: ['pulse'],
  spo2: ['spo2'],
};

/** Stands out while it is the value of a waiting alert. The reason says so in words. */
function Value({ patient, name }: { patient: PatientSummary; name: MeasureName }): ReactElement {
  const { last_entry: entry, alerts } = patient;
  const alert = alerts.find(
    ({ kind, trigger }) => KINDS_OF[name]?.includes(kind) && trigger?.measured_at === entry?.measured_at,
  );
  const ink = alert?.severity === 'high' ? 'danger' : 'warning';
  return (
    <CellText variant={alert ? 'label' : 'small'} colour={alert ? ink : 'ink'}>
      {(entry && measureText(name, entry)) ?? '–'}
    </CellText>
  );
}

function Reason({ patient, hasMoved, now }: Pick<RowProps, 'patient' | 'hasMoved' | 'now'>): ReactElement {
  const { t } = useTranslation();
  const [alert] = patient.alerts;
  const [followUp, circumstances] = [followUpLines(patient, now), circumstancesOf(patient)];
  const [reason, ...details] = alert
    ? [reasonText(alert), ...circumstances, ...followUp]
    : [...followUp, ...circumstances];
  return (
    <View className="flex-row items-center gap-2">
      <View className={alert ? 'min-w-[80px]' : 'web:empty:hidden'}>
        <RowStatus {...{ patient, hasMoved }} />
      </View>
      <View className="flex-1">
        {reason ? (
          <TwoLines variant={alert ? 'label' : 'small'} first={reason} second={details.join(' · ')} />
        ) : (
          <CellText colour="muted">{t('staff.list.noAlerts')}</CellText>
        )}
      </View>
    </View>
  );
}

interface RowProps {
  patient: PatientSummary;
  columns: Column<ColumnName>[];
  now: number;
  assistant: string | undefined;
  hasMoved: boolean;
  isSelected: boolean;
  selectedRow: Ref<View>;
  onOpen(patient: PatientSummary): void;
}

const Row = memo(function Row(props: RowProps): ReactElement {
  const { patient, columns, now, assistant, hasMoved, isSelected, selectedRow, onOpen } = props;
  const { t } = useTranslation();
  const { code, display_name: name, last_entry: entry, next_visit_at: visitAt } = patient;
  const [alert] = patient.alerts;
  const cells = {
    patient: <TwoLines variant="label" first={code} second={name === code ? undefined : name} />,
    reason: <Reason {...{ patient, hasMoved, now }} />,
    waiting: alert && <CellText>{shortSpanText(now - Date.parse(alert.created_at))}</CellText>,
    weight: <Value patient={patient} name="weight" />,
    trend: <Sparkline weights={patient.recent_weights} now={now} />,
    pressure: <Value patient={patient} name="pressure" />,
    pulse: <Value patient={patient} name="pulse" />,
    spo2: <Value patient={patient} name="spo2" />,
    wellbeing: <CellText>{entry?.wellbeing ? `${entry.wellbeing}/${FEELINGS.length}` : '–'}</CellText>,
    reading: entry ? (
      <TwoLines first={formatDay(entry.measured_at, now)} second={formatTime(entry.measured_at)} />
    ) : (
      <CellText colour="muted" hasTwoLines>
        {t('staff.list.noVitals')}
      </CellText>
    ),
    visit: visitAt ? (
      <TwoLines first={formatDay(visitAt, now)} second={formatTime(visitAt)} />
    ) : (
      <CellText colour="muted">–</CellText>
    ),
    assistant: (
      <CellText colour="muted" hasTwoLines>
        {assistant}
      </CellText>
    ),
  };
  return (
    <TableRow
      {...{ columns, cells, isSelected }}
      ref={isSelected ? selectedRow : null}
      onPress={() => onOpen(patient)}
    />
  );
}, isSameRow);

interface PatientTableProps extends Pick<RowProps, 'now' | 'selectedRow' | 'onOpen'> {
  rows: PlacedRow<PatientSummary>[];
  width: number;
  selectedId: string | undefined;
}

export function PatientTable({ rows, width, selectedId, ...shared }: PatientTableProps): ReactElement {
  const { t } = useTranslation();
  const isOwnList = useAccount().role === 'assistant';
  const assistants = useStaffQuery({ query: { role: 'assistant' } }, { skip: isOwnList }).data?.items;
  const titled = useMemo(
    () =>
      COLUMNS.filter(({ name }) => !isOwnList || name !== 'assistant').map((column) => ({
        ...column,
        title: t(`console.columns.${column.name}`),
      })),
    [t, isOwnList],
  );
  const columns = useFittingColumns(titled, width - ROOM_FOR_REASON);
  return (
    <Table label={t('staff.list.title')} columns={columns}>
      <HeldRows rows={rows} keepsSize>
        {(patient, hasMoved) => (
          <Row
            {...{ ...shared, patient, columns, hasMoved }}
            assistant={assistants?.find(({ id }) => id === patient.assistant_id)?.display_name}
            isSelected={patient.id === selectedId}
          />
        )}
      </HeldRows>
    </Table>
  );
}
