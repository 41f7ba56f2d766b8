import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import { toInstant } from '@telehf/domain/time';
import { isCounted, type VitalValues } from '@telehf/domain/vitals/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Loaded } from '@/components/ui/states';
import { NewEntryForm } from '@/components/vitals/new-entry-form';
import { toFailure } from '@/lib/api/client';
import { type Destination, goBack, useParams } from '@/lib/navigation';
import { patientTitle } from '@/lib/staff/alert-texts';
import { NotSaved } from '@/lib/sync/save';
import type { EntryDraft } from '@/lib/vitals/draft';
import { useAction } from '@/store/core';
import { readServerTime } from '@/store/device';
import { useStateThroughLock } from '@/store/drafts/hooks';
import { usePatientQuery } from '@/store/patients/endpoints';
import { useEnterVitalsMutation, useLatestEntriesQuery } from '@/store/vitals/endpoints';

function PhonedValuesForm({ patient, back }: { patient: PatientDetail; back: Destination }): ReactElement {
  const { t } = useTranslation();
  const { id } = patient;
  const [draft, setDraft] = useStateThroughLock<EntryDraft | undefined>(`vitals ${id}`, undefined);
  const earlier = useLatestEntriesQuery({ id, query: { limit: 20 } }).data?.items.filter(isCounted) ?? [];
  const [enter] = useEnterVitalsMutation();
  const serverNow = useAction(readServerTime);

  async function save(entryId: string, values: VitalValues, measuredAt = serverNow()): Promise<string> {
    const { data, error } = await enter({ id, body: { ...values, id: entryId, measured_at: toInstant(measuredAt) } });
    if (!data) throw new NotSaved(toFailure(error).error);
    return t(data.high_alert ? 'staffVitals.savedWithAlert' : 'vitals.saved');
  }

  return (
    <NewEntryForm
      {...{ back, earlier, save }}
      title={t('staffVitals.enter')}
      patientName={patientTitle(patient)}
      notice={<Notice tone="info" icon="phone" text={t('staffVitals.enterHint')} />}
      needsConnection
      start={draft}
      onDraft={setDraft}
      onSaved={() => goBack(back)}
    />
  );
}

export function EnterVitalsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'EnterVitals'>();
  const query = usePatientQuery({ id });
  const back: Destination = ['Patient', { id, tab: 'vitals' }];
  if (query.data) return <PhonedValuesForm patient={query.data} back={back} />;
  return (
    <Screen title={t('staffVitals.enter')} back={back} column="narrow" needsConnection>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
