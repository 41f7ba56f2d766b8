import { MINUTE } from '@telehf/domain/time';
import { MAX_PAGE_SIZE } from '@telehf/domain/wire';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import type { SectionName } from '@/lib/navigation/screens';
import { useDashboardQuery } from '@/store/patients/endpoints';
import { KEPT_FRESH } from '@/store/patients/live';
import { useAccount } from '@/store/session';
import { useTasksQuery } from '@/store/tasks/endpoints';
import { useVisitsInfiniteQuery } from '@/store/visits/endpoints';

export interface Section {
  name: SectionName;
  title: string;
  icon: IconName;
  /** What waits there. */
  count?: number;
}

/** The parts of the app that this user has: the side navigation at a desk, and the tabs on a phone. */
export function useSections(): Section[] {
  const { t } = useTranslation();
  const { role } = useAccount();
  const skip = role === 'admin';
  const counts = useDashboardQuery({ query: {} }, { ...KEPT_FRESH, skip }).data?.counts;
  const tasks = useTasksQuery({}, { skip: role !== 'assistant' }).data?.items.length;
  const visits = useVisitsInfiniteQuery(
    { query: { only: 'overdue', limit: MAX_PAGE_SIZE } },
    { pollingInterval: MINUTE, skip },
  );
  const overdue = visits.data?.pages[0]?.items.length;

  const alerting = counts && counts.high + counts.low;
  const dashboard: Section = { name: 'Patients', title: t('staff.tabs.dashboard'), icon: 'activity', count: alerting };
  const workList: Section = { name: 'Tasks', title: t('staff.tabs.tasks'), icon: 'check-square', count: tasks };
  const figures: Section = { name: 'Figures', title: t('figures.title'), icon: 'bar-chart-2' };
  if (role === 'admin')
    return [
      { name: 'Accounts', title: t('admin.accounts'), icon: 'users' },
      dashboard,
      figures,
      { name: 'Audit', title: t('audit.title'), icon: 'clock' },
    ];
  if (role === 'assistant') {
    return [
      { name: 'Patients', title: t('staff.tabs.patients'), icon: 'users', count: alerting },
      workList,
      { name: 'Agenda', title: t('staff.tabs.agenda'), icon: 'calendar', count: overdue },
    ];
  }
  return [
    dashboard,
    workList,
    { name: 'Agenda', title: t('staff.tabs.notes'), icon: 'file-text', count: overdue },
    { name: 'Cover', title: t('cover.title'), icon: 'repeat' },
    figures,
  ];
}
