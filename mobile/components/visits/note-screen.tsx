import { factsOf, type Visit } from '@telehf/domain/visits/schemas';
import { awaitsNote, NOTE_STATUSES, type NoteStatus, step } from '@telehf/domain/visits/states';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { failureText, Loaded } from '@/components/ui/states';
import { toast } from '@/components/ui/toast';
import { formatDayAndTime } from '@/lib/format';
import { errorText } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { joinRefusal, openCall } from '@/lib/visits/joining';
import { useSaveNoteMutation, useVisitQuery } from '@/store/endpoints/visits';
import { useAccount, useNow } from '@/store/hooks';
import { useNoteDraft } from '@/store/note-drafts';

import { CallNow } from './call-now';
import { DraftFields } from './draft-fields';
import { VisitCard } from './visit-card';

const BACK = '/staff/agenda';

function likelyStatus({ status, joined }: Visit): NoteStatus {
  if (status === 'aborted') return status;
  return joined.includes('patient') ? 'completed' : 'no_show';
}

function NoteForm({ visit, now }: { visit: Visit; now: number }): ReactElement {
  const { t } = useTranslation();
  const drafting = useNoteDraft(visit);
  const [saveNote, { error, isLoading }] = useSaveNoteMutation();
  const status = drafting.draft.status ?? likelyStatus(visit);
  const { refusal } = step(factsOf(visit), { type: 'note', status }, now);

  async function save(): Promise<void> {
    if (refusal || (await saveNote({ ...drafting.draft, status, id: visit.id })).error) return;
    drafting.forget();
    toast(t('visits.note.done'));
    goBack(BACK);
  }

  return (
    <Screen
      title={t('visits.note.title')}
      subtitle={`${visit.patient_name} · ${formatDayAndTime(visit.starts_at, now)}`}
      back={BACK}
      needsConnection
      footer={
        <>
          <ErrorNotice text={failureText(error)} />
          <Button icon="check" label={t('visits.note.save')} isBusy={isLoading} onPress={save} />
        </>
      }
    >
      {visit.status === 'aborted' && (
        <Notice tone="warning" icon="phone-off" text={t('visits.note.wasAborted')}>
          <CallNow patientId={visit.patient_id} label={t('visits.callAgain')} />
        </Notice>
      )}
      {!joinRefusal(visit, 'assistant', now) && (
        <Notice tone="info" text={t('visits.note.stillLive')}>
          <Button kind="secondary" icon="video" label={t('visits.call.rejoin')} onPress={() => openCall(visit.id)} />
        </Notice>
      )}
      <Choice
        label={t('visits.note.outcome')}
        options={NOTE_STATUSES.map((value) => ({ value, label: t(`visits.status.${value}`) }))}
        value={status}
        error={refusal && errorText({ error: refusal })}
        onChange={(chosen) => drafting.change({ status: chosen })}
      />
      <DraftFields {...drafting} />
    </Screen>
  );
}

export function NoteScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useVisitQuery(useLocalSearchParams<{ id: string }>().id);
  const now = useNow();
  const { id: accountId } = useAccount();
  const { data } = query;
  if (data?.assistant_id === accountId && awaitsNote(factsOf(data))) return <NoteForm visit={data} now={now} />;
  return (
    <Screen title={t('visits.note.title')} back={BACK} needsConnection>
      <Loaded query={query}>{(visit) => <VisitCard visit={visit} now={now} who={visit.patient_name} />}</Loaded>
    </Screen>
  );
}
