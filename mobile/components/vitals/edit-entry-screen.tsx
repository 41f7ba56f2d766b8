import { isEditable } from '@telehf/domain/vitals/values';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLine } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { formatDayAndTime } from '@/lib/format';
import { errorText } from '@/lib/i18n';
import { goBack, useParams } from '@/lib/navigation';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { readServerTime } from '@/store/device';
import { editVitals, selectHistory } from '@/store/vitals';

import { VitalsForm } from './vitals-form';

export function EditEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id } = useParams<'Entry'>();
  const history = useAppSelector(selectHistory);
  const current = history.find((candidate) => candidate.id === id);
  // Held, so that neither the end of the 24 hours nor another phone's deletion takes the form from under the patient.
  const [openedAt] = useState(() => dispatch(readServerTime()));
  const [opened, setOpened] = useState(current);
  if (current && !opened) setOpened(current);
  const entry = current ?? opened;

  if (!entry || !isEditable(entry.measuredAt, openedAt)) {
    return (
      <Screen title={t('vitals.edit')} back="History">
        <EmptyState icon="lock" title={errorText({ error: entry ? 'edit_window_closed' : 'not_found' })} />
      </Screen>
    );
  }
  return (
    <VitalsForm
      title={t('vitals.edit')}
      back="History"
      initial={entry}
      last={current && history[history.indexOf(current) + 1]}
      time={
        <DetailLine icon="clock">
          {t('vitals.measuredAt', { time: formatDayAndTime(entry.measuredAt, openedAt) })}
        </DetailLine>
      }
      check={() => (isEditable(entry.measuredAt, dispatch(readServerTime())) ? undefined : 'edit_window_closed')}
      save={(values) => dispatch(editVitals(entry, values))}
      onSaved={() => goBack('History')}
    />
  );
}
