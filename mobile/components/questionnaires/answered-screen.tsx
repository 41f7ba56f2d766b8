import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { navigate } from '@/lib/navigation';
import { questionnairesSource } from '@/lib/questionnaires/sources';
import { useAppSelector, useNow, useSource } from '@/store/hooks';
import { selectResponses } from '@/store/questionnaires';
import { sync } from '@/store/sync';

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
    <Screen title={t('questionnaires.answered')} back="History" onRefresh={sync}>
      <Loaded query={{ ...source, refetch: sync }}>{() => (cards.length > 0 ? cards : empty)}</Loaded>
    </Screen>
  );
}
