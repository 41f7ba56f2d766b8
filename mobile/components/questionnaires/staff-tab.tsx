import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState, Loaded } from '@/components/ui/states';
import { withQuestionnaire } from '@/lib/questionnaires/overlay';
import { useAppSelector } from '@/store/core';
import { useNow } from '@/store/device';
import { useQuestionnaireHistoryInfiniteQuery } from '@/store/questionnaires/endpoints';
import { selectLanguage } from '@/store/session';

import { HistoryCard } from './history-card';

export function QuestionnairesTab({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { currentData, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useQuestionnaireHistoryInfiniteQuery({ id: patientId, query: { language: useAppSelector(selectLanguage) } });

  const history = currentData?.pages.flatMap((page) => withQuestionnaire(page.items, page.questionnaires));
  const latest = history?.find((item) => item.response);
  const empty = (
    <EmptyState icon="clipboard" title={t('questionnaires.noneDue')} hint={t('questionnaires.noneDueHint')} />
  );

  return (
    <Loaded query={{ data: history, error, refetch }}>
      {(items) => (
        <>
          {items.length === 0 && empty}
          {items.map((item) => (
            <HistoryCard
              key={item.response?.id ?? item.questionnaire_id + item.due_date}
              item={item}
              startsOpen={item === latest}
              now={now}
            />
          ))}
          {hasNextPage && (
            <Button kind="secondary" label={t('common.showMore')} isBusy={isFetchingNextPage} onPress={fetchNextPage} />
          )}
        </>
      )}
    </Loaded>
  );
}
