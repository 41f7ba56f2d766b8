import type { TasksQuery } from '@telehf/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Choice } from '@/components/ui/choice';
import { HeldArea, HeldRows, ShowChanges } from '@/components/ui/held-area';
import { Paged } from '@/components/ui/paged';
import { Screen, SettingsButton, useIsDesk } from '@/components/ui/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { useHeldOrder } from '@/components/ui/use-held-order';
import { useHold } from '@/components/ui/use-hold';
import { useParams, useSetParams } from '@/lib/navigation';
import { useReload } from '@/store/core';
import { useNow } from '@/store/device';
import { KEPT_FRESH } from '@/store/patients/live';
import { useAccount } from '@/store/session';
import { useTaskPagesInfiniteQuery, useTasksQuery } from '@/store/tasks/endpoints';

import { TaskCard } from './task-card';
import { TaskTable } from './task-table';
import { type OpenTaskDialog, useTaskDialog } from './use-task-dialog';

/** An assistant's lists are those of their patients. A specialist's are what they have asked for, and everybody's. */
const LISTS = { assistant: ['open', 'closed'], specialist: ['asked', 'ended', 'everybody'] } as const;

function NoTasks(texts: { title: string; hint: string }): ReactElement {
  return (
    <View className={useIsDesk() ? 'w-full max-w-[480px] self-center p-6' : ''}>
      <EmptyState icon="check-square" {...texts} />
    </View>
  );
}

function ClosedTasks({
  created_by,
  onAction,
}: Pick<TasksQuery, 'created_by'> & { onAction: OpenTaskDialog }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isDesk = useIsDesk();
  const query = useTaskPagesInfiniteQuery({ query: { status: 'closed', created_by } });
  return (
    <Paged query={query} empty={<NoTasks title={t('tasks.noneClosed')} hint={t('tasks.noneClosedHint')} />}>
      {(tasks) =>
        isDesk ? (
          <TaskTable rows={tasks.map((row) => ({ row, hasMoved: false }))} {...{ now, onAction }} />
        ) : (
          tasks.map((task) => <TaskCard key={task.id} {...{ task, now, onAction }} />)
        )
      }
    </Paged>
  );
}

export function WorkListScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isDesk = useIsDesk();
  const account = useAccount();
  const lists = LISTS[account.role === 'assistant' ? 'assistant' : 'specialist'];
  const address = useParams<'Tasks'>();
  const setParams = useSetParams<'Tasks'>();
  const list = lists.find((name) => name === address.list) ?? lists[0];
  const created_by = list === 'asked' || list === 'ended' ? account.id : undefined;
  const { currentData: data, ...query } = useTasksQuery(created_by ? { query: { created_by } } : {}, KEPT_FRESH);
  const hold = useHold(list);
  const { rows, error } = useHeldOrder(data?.items, hold, query);
  const { open, dialog } = useTaskDialog('task', () => void query.refetch().then(hold.catchUp));
  const choice = (
    <Choice
      isLabelHidden
      label={t('staff.list.show')}
      options={lists.map((value) => ({ value, label: t(`tasks.lists.${value}`) }))}
      value={list}
      onChange={(chosen) => setParams({ list: chosen, task: undefined })}
    />
  );

  return (
    <Screen
      title={t('staff.tabs.tasks')}
      action={isDesk ? choice : <SettingsButton />}
      footer={hold.isBehind && <ShowChanges onPress={hold.catchUp} />}
      column={isDesk ? 'full' : 'reading'}
      isFixed={isDesk}
      onRefresh={useReload('Tasks')}
      needsConnection
    >
      {!isDesk && choice}
      {list === 'closed' || list === 'ended' ? (
        <ClosedTasks created_by={created_by} onAction={open} />
      ) : (
        <HeldArea hold={hold} className={isDesk ? 'flex-1' : 'gap-4'}>
          <Loaded query={{ ...query, data, error }}>
            {() =>
              rows.length === 0 ? (
                <NoTasks title={t('tasks.empty')} hint={t('tasks.emptyHint')} />
              ) : isDesk ? (
                <TaskTable {...{ rows, now }} onAction={open} />
              ) : (
                <HeldRows rows={rows}>{(task) => <TaskCard {...{ task, now }} onAction={open} />}</HeldRows>
              )
            }
          </Loaded>
        </HeldArea>
      )}
      {dialog}
    </Screen>
  );
}
