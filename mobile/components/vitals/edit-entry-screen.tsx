import { haveSameValues, isEditable, type VitalValues } from '@telehf/domain/vitals/values';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLine } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { formatDayAndTime } from '@/lib/format';
import { errorText } from '@/lib/i18n';
import { goBack, useParams } from '@/lib/navigation';
import type { HistoryEntry } from '@/lib/vitals/history';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { readServerTime } from '@/store/device';
import { useAccount } from '@/store/session';
import { editVitals, selectHistory } from '@/store/vitals';

import { toTyped, useVitalsForm } from './vitals-fields';
import { VitalsForm } from './vitals-form';

interface EditFormProps {
  /** As it was when the form opened. */
  opened: HistoryEntry;
  openedAt: number;
}

function EditForm({ opened, openedAt }: EditFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useVitalsForm(toTyped(opened));
  const history = useAppSelector(selectHistory);
  const entry = history.find(({ id }) => id === opened.id) ?? opened;

  async function save(values: VitalValues): Promise<string> {
    if (haveSameValues(values, opened)) return t('vitals.unchanged');
    return t((await dispatch(editVitals(entry, values))) === 'saved' ? 'vitals.saved' : 'vitals.changeWaits');
  }

  return (
    <VitalsForm
      {...{ form, save }}
      title={t('vitals.edit')}
      patientName={useAccount().display_name}
      back="History"
      initial={entry}
      earlier={history.filter(({ measuredAt }) => measuredAt < entry.measuredAt)}
      time={
        <DetailLine icon="clock">
          {t('vitals.measuredAt', { time: formatDayAndTime(entry.measuredAt, openedAt) })}
        </DetailLine>
      }
      check={() => (isEditable(entry.measuredAt, dispatch(readServerTime())) ? undefined : 'edit_window_closed')}
      onSaved={() => goBack('History')}
    />
  );
}

function refusalOf(entry: HistoryEntry | undefined, at: number): string | undefined {
  if (!entry) return 'not_found';
  if (entry.enteredBy) return 'entered_by_staff';
  return isEditable(entry.measuredAt, at) ? undefined : 'edit_window_closed';
}

export function EditEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id } = useParams<'Entry'>();
  const current = useAppSelector(selectHistory).find((candidate) => candidate.id === id);
  // Held, so that neither the end of the 24 hours nor another phone's deletion takes the form from under the patient.
  const [openedAt] = useState(() => dispatch(readServerTime()));
  const [opened, setOpened] = useState(current);
  if (current && !opened) setOpened(current);

  const refusal = refusalOf(opened, openedAt);
  if (opened && !refusal) return <EditForm opened={opened} openedAt={openedAt} />;
  return (
    <Screen title={t('vitals.edit')} back="History">
      <EmptyState icon="lock" title={errorText({ error: refusal ?? 'not_found' })} />
    </Screen>
  );
}
