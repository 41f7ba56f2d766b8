import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { navigate } from '@/lib/navigation';
import { useAppSelector } from '@/store/core';
import { useNow } from '@/store/device';
import { selectResponses } from '@/store/questionnaires';
import { useSource } from '@/store/sync';
import { questionnairesSource } from '@/store/sync/sources';

import { ResponseHeader } from './response-header';
import { screenOf } from './today-cards';

export function AnsweredScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const source = useSource(questionnairesSource);
  const responses = useAppSelector(selectResponses);

  const cards = responses.map((response) => (
    <LinkCard key={response.id} onPress={() => navigate(...screenOf(response))}>
      <ResponseHeader response={response} now={now} />
    </LinkCard>
  ));
  const empty = (
    <EmptyState icon="clipboard" title={t('questionnaires.noneAnswered')} hint={t('questionnaires.noneAnsweredHint')} />
  );

  return (
    <Screen title={t('questionnaires.answered')} back="History" onRefresh={source.refetch}>
      <Loaded query={source}>{() => (cards.length > 0 ? cards : empty)}</Loaded>
    </Screen>
  );
}
