import type { Task } from '@telehf/domain/tasks/schemas';
import { type ReactElement, type ReactNode, type Ref, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { HeldRows } from '@/components/ui/held-area';
import { CellText, type Column, Table, TableRow, TwoLines, useFittingColumns, WithWidth } from '@/components/ui/table';
import type { PlacedRow } from '@/components/ui/use-held-order';
import { useShortcut } from '@/components/ui/use-shortcut';
import { formatDay } from '@/lib/format';
import { useParams, useSetParams } from '@/lib/navigation';
import { waitingText } from '@/lib/staff/alert-texts';

import { StatusPill } from '../status-pills';
import { Timeline } from '../timeline/timeline';
import { TaskCard, taskReason } from './task-card';
import type { OpenTaskDialog } from './use-task-dialog';

const COLUMNS = [
  { name: 'patient', width: 136, grows: 1 },
  { name: 'status', width: 96, dispensable: 1 },
  { name: 'task', width: 180, grows: 4 },
  { name: 'due', width: 96 },
  { name: 'setBy', width: 190, grows: 1, dispensable: 3 },
  { name: 'assistant', width: 130, grows: 1, dispensable: 2 },
] as const;

type ColumnName = (typeof COLUMNS)[number]['name'];

interface TaskTableProps {
  rows: PlacedRow<Task>[];
  now: number;
  onAction: OpenTaskDialog;
}

function useCells(now: number): (task: Task) => Record<ColumnName, ReactNode> {
  const { t } = useTranslation();
  return (task) => {
    const { patient, alert, closed_at, not_reached } = task;
    return {
      patient: (
        <TwoLines
          variant="label"
          first={patient.code}
          second={patient.display_name === patient.code ? undefined : patient.display_name}
        />
      ),
      status: alert && !closed_at && <StatusPill status={alert.severity} />,
      task: <TwoLines variant="label" first={taskReason(task)} second={task.comment ?? task.text} />,
      due: (
        <>
          <CellText>{formatDay(task.due_on, now)}</CellText>
          {task.is_overdue && (
            <CellText variant="label" colour="danger">
              {t('tasks.overdue')}
            </CellText>
          )}
        </>
      ),
      setBy: (
        <TwoLines
          first={task.created_by.display_name}
          second={closed_at ? undefined : waitingText(task.created_at, now)}
        />
      ),
      assistant: (
        <TwoLines
          first={task.assistant.display_name}
          second={not_reached && t('console.notReached', { count: not_reached.count })}
        />
      ),
    };
  };
}

function Rows({
  width,
  rows,
  now,
  selectedId,
  selectedRow,
  onSelect,
}: Omit<TaskTableProps, 'onAction'> & {
  width: number;
  selectedId: string | undefined;
  selectedRow: Ref<View>;
  onSelect(task: Task): void;
}): ReactElement {
  const { t } = useTranslation();
  const cellsOf = useCells(now);
  const columns: Column<ColumnName>[] = useFittingColumns(
    COLUMNS.map((column) => ({ ...column, title: t(`console.columns.${column.name}`) })),
    width,
  );
  return (
    <Table label={t('staff.tabs.tasks')} columns={columns}>
      <HeldRows rows={rows} keepsSize>
        {(task) => (
          <TableRow
            ref={task.id === selectedId ? selectedRow : null}
            columns={columns}
            cells={cellsOf(task)}
            isSelected={task.id === selectedId}
            onPress={() => onSelect(task)}
          />
        )}
      </HeldRows>
    </Table>
  );
}

/** The tasks at a desk, with the selected one beside them. That is the first, until the user chooses another. */
export function TaskTable({ rows, now, onAction }: TaskTableProps): ReactElement {
  const chosenId = useParams<'Tasks'>().task;
  const setParams = useSetParams<'Tasks'>();
  const selectedRow = useRef<View>(null);
  const place = Math.max(
    0,
    rows.findIndex(({ row }) => row.id === chosenId),
  );
  const selected = rows[place]?.row;
  const onSelect = (task: Task | undefined): void => task && setParams({ task: task.id });
  useShortcut('next', () => onSelect(rows[place + 1]?.row));
  useShortcut('previous', () => onSelect(rows[place - 1]?.row));
  useEffect(() => void (chosenId && selectedRow.current?.focus()), [chosenId]);
  return (
    <View className="flex-1 flex-row bg-surface">
      <WithWidth>
        {(width) => <Rows {...{ width, rows, now, selectedRow, onSelect }} selectedId={selected?.id} />}
      </WithWidth>
      <View className="w-[36%] max-w-[520px] border-l border-line bg-page">
        <ScrollView tabIndex={0} contentContainerClassName="gap-3 p-3">
          {selected && <TaskCard key={selected.id} hasKeys task={selected} {...{ now, onAction }} />}
          {selected && <Timeline isReadOnly patient={selected.patient} pageSize={5} />}
        </ScrollView>
      </View>
    </View>
  );
}
