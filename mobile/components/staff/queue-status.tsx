import type { Dashboard } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { nextAlert } from '@/lib/staff/next-alert';

import type { PatientList } from './use-patient-list';

interface QueueProps {
  list: PatientList;
  dashboard: Dashboard;
}

export function QueueSummary({ list, dashboard: { counts } }: QueueProps): ReactElement {
  const { t } = useTranslation();
  const count = counts.high + counts.low;
  const isFiltered = Boolean(list.q ?? list.filters.region ?? list.filters.assistant_id);
  const done = `${t(isFiltered ? 'staff.review.doneFiltered' : 'staff.review.done')}. ${t('staff.review.doneHint')}`;
  return (
    <Text variant="small" colour="muted" numberOfLines={2}>
      {count > 0 ? t('staff.review.waiting', { count }) : done}
    </Text>
  );
}

/** Where the work starts: at the first alert, or the rechecks that are due. */
export function QueueActions({
  list,
  dashboard,
  onOpen,
}: QueueProps & { onOpen(alertId: string): void }): ReactElement {
  const { t } = useTranslation();
  const { counts, rechecks_due: due } = dashboard;
  const first = nextAlert(list.inTurn);
  const show = (view?: 'watching'): void => list.filter({ view, urgency: undefined });

  function startAt(alertId: string): void {
    list.filter({});
    onOpen(alertId);
  }

  return (
    <>
      {due > 0 && list.filters.view !== 'watching' && (
        <Button
          kind="secondary"
          icon="clock"
          label={t('followUp.rechecksDue', { count: due })}
          onPress={() => show('watching')}
        />
      )}
      {first ? (
        <Button label={t('staff.review.start')} onPress={() => startAt(first)} />
      ) : (
        counts.high + counts.low > 0 &&
        list.query.data && <Button label={t('staff.review.showOpen')} onPress={() => show()} />
      )}
    </>
  );
}
