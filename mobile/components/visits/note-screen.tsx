import { factsOf, type Visit } from '@telehf/domain/visits/schemas';
import { awaitsNote, NOTE_STATUSES, type NoteStatus, step } from '@telehf/domain/visits/states';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { ErrorNotice, Notice, NotSavedYet } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { failureText, Loaded } from '@/components/ui/states';
import { toast } from '@/components/ui/toast';
import { formatDayAndTime } from '@/lib/format';
import { errorText } from '@/lib/i18n';
import { goBack, useParams } from '@/lib/navigation';
import { joinRefusal, lastJoinTime, openCall } from '@/lib/visits/joining';
import { useNow } from '@/store/device';
import { useAccount } from '@/store/session';
import { useOpenWork } from '@/store/session/use-open-work';
import { useSaveNoteMutation, useVisitQuery } from '@/store/visits/endpoints';
import { useNoteDraft } from '@/store/visits/note-drafts';

import { CallNow } from './call-now';
import { DraftFields } from './draft-fields';
import { PatientPhone } from './patient-phone';
import { VisitCard } from './visit-card';

const BACK = 'Agenda';

function likelyStatus({ status, joined }: Visit): NoteStatus {
  if (status === 'aborted') return status;
  if (!joined.includes('patient')) return 'no_show';
  return joined.includes('assistant') ? 'completed' : 'aborted';
}

function NoteForm({ visit, now }: { visit: Visit; now: number }): ReactElement {
  const { t } = useTranslation();
  const drafting = useNoteDraft(visit);
  const [saveNote, { error, isLoading }] = useSaveNoteMutation();
  const [hasTried, setTried] = useState(false);
  const status = drafting.draft.status ?? likelyStatus(visit);
  const { refusal } = step(factsOf(visit), { type: 'note', status }, now);
  const problem = hasTried && refusal ? errorText({ error: refusal }) : failureText(error);
  const canStillCome = !visit.joined.includes('patient') && !joinRefusal(visit, 'patient', now);

  /** The note opens again after the call, so this one gives way. */
  function rejoin(): void {
    goBack(BACK);
    openCall(visit.id);
  }

  async function save(): Promise<void> {
    setTried(true);
    if (refusal || (await saveNote({ id: visit.id, body: { ...drafting.draft, status } })).error) return;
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
          {problem ? <NotSavedYet /> : null}
          <Button icon="check" label={t('visits.note.save')} isBusy={isLoading} onPress={save} />
        </>
      }
    >
      {visit.status === 'aborted' && (
        <Notice tone="warning" icon="phone-off" text={t('visits.note.wasAborted')}>
          <CallNow patientId={visit.patient_id} label={t('visits.now.callAgain')} />
          <PatientPhone visit={visit} colour="warning" />
        </Notice>
      )}
      {!joinRefusal(visit, 'assistant', now) && (
        <Notice
          tone="info"
          text={canStillCome ? t('visits.note.notJoined', { time: lastJoinTime(visit) }) : t('visits.note.stillLive')}
        >
          <Button kind="secondary" icon="video" label={t('visits.call.rejoin')} onPress={rejoin} />
        </Notice>
      )}
      <Choice
        label={t('visits.note.outcome')}
        options={NOTE_STATUSES.map((value) => ({ value, label: t(`visits.status.${value}`) }))}
        value={status}
        onChange={(chosen) => drafting.change({ status: chosen })}
      />
      <ErrorNotice text={problem} />
      <DraftFields visit={visit} lines={8} />
    </Screen>
  );
}

export function NoteScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useVisitQuery({ id: useParams<'Note'>().id });
  const now = useNow();
  const { id: accountId } = useAccount();
  useOpenWork();
  const data = query.currentData;
  if (data?.assistant_id === accountId && awaitsNote(factsOf(data))) return <NoteForm visit={data} now={now} />;
  return (
    <Screen title={t('visits.note.title')} back={BACK} needsConnection>
      <Loaded query={{ ...query, data }}>
        {(visit) => <VisitCard visit={visit} now={now} name={visit.patient_name} />}
      </Loaded>
    </Screen>
  );
}
