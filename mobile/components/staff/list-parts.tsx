import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Actions } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';

import type { PatientList } from './use-patient-list';

export function Pager({ list, onTurn }: { list: PatientList; onTurn(): void }): ReactElement | null {
  const { t } = useTranslation();
  const next = list.query.data?.next;
  if (list.isFirstPage && !next) return null;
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

export function NoPatients({ list }: { list: PatientList }): ReactElement {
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
