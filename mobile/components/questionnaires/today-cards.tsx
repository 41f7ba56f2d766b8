import type { Occasion } from '@telehf/domain/questionnaires/schemas';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueCard } from '@/components/patient/due-card';
import { formatLongDate } from '@/lib/format';
import { openDues } from '@/lib/questionnaires/overlay';
import { questionnairesSource } from '@/lib/questionnaires/sources';
import { useAppSelector, useSource } from '@/store/hooks';
import { selectResponses } from '@/store/questionnaires';

export function addressOf({ questionnaire_id: id, due_date: date }: Occasion): Href {
  return { pathname: '/questionnaires/[id]/[date]', params: { id, date } };
}

export function useQuestionnaireCards(now: number): ReactElement[] {
  const { t } = useTranslation();
  const { data } = useSource(questionnairesSource);
  return openDues(data, useAppSelector(selectResponses), now).map((due) => (
    <DueCard
      key={due.questionnaire_id}
      href={addressOf(due)}
      icon="clipboard"
      title={due.questionnaire.title}
      subtitle={
        due.closes_at
          ? t('questionnaires.openUntil', { date: formatLongDate(Date.parse(due.closes_at) - 1) })
          : t('questionnaires.one')
      }
    />
  ));
}
