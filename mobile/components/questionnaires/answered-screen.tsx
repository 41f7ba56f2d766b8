import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { questionnairesSource } from '@/lib/questionnaires/sources';
import { useAppSelector, useNow, useSource } from '@/store/hooks';
import { selectResponses } from '@/store/questionnaires';
import { sync } from '@/store/sync';

import { ResponseHeader } from './response-header';
import { addressOf } from './today-cards';

export function AnsweredScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const source = useSource(questionnairesSource);
  const responses = useAppSelector(selectResponses);

  const cards = responses.map((response) => (
    <PressableCard
      key={response.id}
      className="flex-row items-center gap-2"
      onPress={() => router.push(addressOf(response))}
    >
      <View className="flex-1">
        <ResponseHeader response={response} now={now} />
      </View>
      <Icon name="chevron-right" size={24} />
    </PressableCard>
  ));
  const empty = (
    <EmptyState icon="clipboard" title={t('questionnaires.noneAnswered')} hint={t('questionnaires.noneAnsweredHint')} />
  );

  return (
    <Screen title={t('questionnaires.answered')} back="/history" onRefresh={sync}>
      <Loaded query={{ ...source, refetch: sync }}>{() => (cards.length > 0 ? cards : empty)}</Loaded>
    </Screen>
  );
}
