import { likelyOutcome } from '@telehf/domain/visits/outcome';
import { factsOf, type NoteDraft, type Visit } from '@telehf/domain/visits/schemas';
import { step } from '@telehf/domain/visits/states';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip, Choice } from '@/components/ui/choice';
import { ErrorNotice, Notice, NotSavedYet } from '@/components/ui/notice';
import { PhoneButton } from '@/components/ui/programme-phone';
import { Screen } from '@/components/ui/screen';
import { failureText } from '@/components/ui/states';
import { toast } from '@/components/ui/toast';
import { formatDayAndTime } from '@/lib/format';
import { errorText } from '@/lib/i18n';
import { goBack, replace, useParams } from '@/lib/navigation';
import { joinRefusal, lastJoinTime } from '@/lib/visits/joining';
import { originOf, placeOf } from '@/lib/visits/origin';
import { useStateThroughLock } from '@/store/drafts/hooks';
import { useSaveNoteMutation } from '@/store/visits/endpoints';
import { useNoteDraft } from '@/store/visits/note-drafts';

import { CallNow } from './call-now';
import { DraftFields } from './draft-fields';
import { ConnectionLine } from './visit-record';

const OUTCOMES = ['completed', 'by_phone', 'no_show', 'aborted'] as const;
type Outcome = (typeof OUTCOMES)[number];

function fieldsOf(outcome: Outcome): { status: NonNullable<NoteDraft['status']>; by_phone: boolean } {
  return outcome === 'by_phone' ? { status: 'completed', by_phone: true } : { status: outcome, by_phone: false };
}

/** What can still be done in place of the note. */
function WaysBack({ visit, now }: { visit: Visit; now: number }): ReactElement | null {
  const { t } = useTranslation();
  const origin = originOf(useParams<'Note'>());
  if (visit.status === 'aborted') {
    return (
      <Notice tone="warning" icon="phone-off" text={t('hosting.note.wasAborted')}>
        <CallNow patientId={visit.patient_id} taskId={origin.task} label={t('hosting.now.callAgain')} />
      </Notice>
    );
  }
  if (visit.status !== 'live' || joinRefusal(visit, 'assistant', now)) return null;
  const canStillCome = !visit.joined.includes('patient') && !joinRefusal(visit, 'patient', now);
  const text = canStillCome ? t('hosting.note.notJoined', { time: lastJoinTime(visit) }) : t('hosting.note.stillLive');
  return (
    <Notice tone="info" text={text}>
      <Button
        kind="secondary"
        icon="video"
        label={t('visits.call.rejoin')}
        onPress={() => replace('Call', { id: visit.id, ...origin })}
      />
    </Notice>
  );
}

interface NoteFormProps {
  visit: Visit;
  /** False while `visit` may be from before the call's end, and so say nothing of how it went. */
  isCurrent: boolean;
  now: number;
}

export function NoteForm({ visit, isCurrent, now }: NoteFormProps): ReactElement {
  const { t } = useTranslation();
  const params = useParams<'Note'>();
  const drafting = useNoteDraft(visit);
  const { draft } = drafting;
  const [saveNote] = useSaveNoteMutation();
  const [completesTask, setCompletesTask] = useStateThroughLock(`completes task ${visit.id}`, false);
  const [attempt, setAttempt] = useState<{ isBusy?: boolean; failure?: string }>();

  // Nobody has joined a scheduled visit, so only the telephone can have held it.
  const offered = visit.status === 'scheduled' ? (['by_phone'] as const) : OUTCOMES;
  const isByPhone = params.by === 'phone' || visit.status === 'scheduled';
  const suggested = isByPhone ? 'by_phone' : isCurrent ? likelyOutcome(visit, now) : undefined;
  const outcome = draft.by_phone ? 'by_phone' : (draft.status ?? suggested);
  const fields = outcome && fieldsOf(outcome);
  const refusal = fields
    ? step(factsOf(visit), { type: 'note', status: fields.status, isByPhone: fields.by_phone }, now).refusal
    : 'not_chosen';
  const needsText = draft.note.trim() === '' && (draft.follow_up || completesTask);

  async function save(): Promise<void> {
    if (!fields || refusal || needsText) return setAttempt({});
    setAttempt({ isBusy: true });
    const draft_revision = await drafting.settle();
    if (draft_revision === undefined) return setAttempt({ failure: errorText({ error: 'draft_changed' }) });
    const complete_task_id = completesTask ? params.task : undefined;
    const { error } = await saveNote({ id: visit.id, body: { ...draft, ...fields, draft_revision, complete_task_id } });
    if (error) return setAttempt({ failure: failureText(error) });
    drafting.forget();
    toast(t(complete_task_id ? 'hosting.note.doneWithTask' : 'hosting.note.done'));
    goBack(placeOf(params));
  }

  return (
    <Screen
      title={t('hosting.note.title')}
      subtitle={`${visit.patient_name} · ${formatDayAndTime(visit.starts_at, now)}`}
      back={placeOf(params)}
      needsConnection
      footer={
        <>
          {attempt && (attempt.failure || refusal || needsText) ? <NotSavedYet /> : null}
          <Button icon="check" label={t('hosting.note.save')} isBusy={attempt?.isBusy} onPress={save} />
        </>
      }
    >
      {isCurrent && suggested !== 'completed' && (
        <Notice
          tone="neutral"
          icon="phone"
          text={t(visit.patient_phone ? 'hosting.phone.hint' : 'hosting.phone.missing')}
        >
          {visit.patient_phone ? <PhoneButton phone={visit.patient_phone} /> : null}
        </Notice>
      )}
      {!isByPhone && <WaysBack visit={visit} now={now} />}
      {isCurrent && visit.joined.length > 0 && <ConnectionLine visit={visit} />}
      <Choice<Outcome>
        label={t('hosting.note.outcome')}
        options={offered.map((value) => ({ value, label: t(`visits.status.${value}`) }))}
        value={outcome}
        error={attempt && refusal && errorText({ error: refusal })}
        onChange={(chosen) => drafting.change(fieldsOf(chosen))}
      />
      <DraftFields visit={visit} lines={8} error={attempt && needsText ? t('hosting.note.needsText') : undefined} />
      {params.task ? (
        <Chip
          isRow
          role="checkbox"
          label={t('hosting.note.completeTask')}
          isChosen={completesTask}
          onPress={() => setCompletesTask(!completesTask)}
        />
      ) : null}
      <ErrorNotice text={attempt?.failure} />
    </Screen>
  );
}
