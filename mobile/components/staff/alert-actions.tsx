import { ACTIONS_FROM, type AlertAction } from '@telehf/domain/alerts/actions';
import { type Alert, escalateBody } from '@telehf/domain/alerts/schemas';
import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import { optionalDay } from '@telehf/domain/wire';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Actions } from '@/components/ui/card';
import { FormField } from '@/components/ui/field';
import type { IconName } from '@/components/ui/icon';
import { KeyHint } from '@/components/ui/key-cap';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { useIsDesk } from '@/components/ui/screen';
import { Select } from '@/components/ui/select';
import { toast } from '@/components/ui/toast';
import { useShortcut } from '@/components/ui/use-shortcut';
import { type Failure, isFailure } from '@/lib/api/client';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { feel } from '@/lib/platform/haptics';
import { useKeptText, useKeptThroughLock, useStateThroughLock } from '@/store/drafts/hooks';
import { useAcknowledgeMutation, useCloseMutation, useEscalateMutation } from '@/store/triage/endpoints';

import { useAssistantOptions } from './assistant-options';
import { DayField } from './day-field';

const actionForm = escalateBody.pick({ comment: true, assistant_id: true }).extend({ recheck_on: optionalDay });

const REFUSED_AS_CHANGED = ['alert_changed', 'alert_handled'];

const ICONS: Partial<Record<AlertAction, IconName>> = { acknowledge: 'check', escalate: 'arrow-up-right' };

function AssistantChoice(props: {
  value: string;
  hint?: string;
  error?: string;
  onChange(id: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const { options, error } = useAssistantOptions();
  return <Select {...props} label={t('staff.review.taskFor')} options={options} error={props.error ?? error} />;
}

interface AlertActionsProps {
  alert: Alert;
  patient: PatientDetail;
  /** Whenever this rises above 0, the comment takes the focus. */
  focus: number;
  onHandled(alert: Alert): unknown;
}

export function AlertActions({ alert, patient, focus, onHandled }: AlertActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const [draft, setDraft] = useKeptText('comments', alert.id);
  const form = useSchemaForm(actionForm, { comment: draft, assistant_id: null, recheck_on: '' });
  useKeptThroughLock(form, `review ${alert.id}`);
  // The form's own `setFocus` waits for a timer, and would lose the first letter that is typed after a key.
  const commentField = useRef<TextInput>(null);
  const [acknowledge] = useAcknowledgeMutation();
  const [escalate] = useEscalateMutation();
  const [close] = useCloseMutation();
  const [pending, setPending] = useState<AlertAction>();
  const isSending = useRef(false);
  const [isChoosingAssistant, setChoosingAssistant] = useStateThroughLock(`choosing ${alert.id}`, false);
  const [isChoosingDay, setChoosingDay] = useStateThroughLock(`choosing a day ${alert.id}`, false);
  // What the specialist has seen. No live update or lock moves it on, or a new trigger could be handled unread.
  const [seenRevision, setSeenRevision] = useStateThroughLock(`seen ${alert.id}`, alert.revision);
  // What the key that saves will do. An action's own key only chooses it, and leads to the comment.
  const [chosen, setChosen] = useStateThroughLock<AlertAction>(`action ${alert.id}`, 'acknowledge');
  const { errors } = form.formState;
  const assistantId = form.watch('assistant_id');
  const actions = ACTIONS_FROM[alert.status];
  const hasChanged = alert.revision > seenRevision && !pending;
  // Any other error is older news than the change.
  const refusal = REFUSED_AS_CHANGED.includes(String(errors.root?.type)) ? errors.root?.message : undefined;

  function refuse(failure: Failure): void {
    feel('refused');
    showFailure(form, failure.field === 'due_on' ? { ...failure, field: 'recheck_on' } : failure);
    if (failure.field === 'assistant_id') setChoosingAssistant(true);
  }

  const submit = (action: AlertAction): Promise<void> =>
    form.handleSubmit(async ({ comment, assistant_id, recheck_on }) => {
      if (isSending.current) return;
      isSending.current = true;
      setPending(action);
      const options = { acknowledge: { recheck_on }, escalate: { assistant_id, due_on: recheck_on }, close: {} }[
        action
      ];
      const body = { comment, revision: seenRevision, ...options };
      const { data, error } = await { acknowledge, escalate, close }[action]({ id: alert.id, body });
      if (data) {
        setDraft('');
        setSeenRevision(data.revision);
        form.reset({ comment: '', assistant_id: null, recheck_on: '' });
        feel('saved');
        toast(t(`staff.review.acted.${action}`, { code: patient.code }));
        await onHandled(alert);
      } else if (isFailure(error)) refuse(error);
      isSending.current = false;
      setPending(undefined);
    })();

  function choose(action: AlertAction): void {
    setChosen(action);
    commentField.current?.focus();
  }

  useEffect(() => (focus > 0 ? commentField.current?.focus() : undefined), [focus]);
  useShortcut('acknowledge', actions.includes('acknowledge') && (() => choose('acknowledge')));
  useShortcut('escalate', actions.includes('escalate') && (() => choose('escalate')));
  useShortcut('send', actions.includes(chosen) && (() => submit(chosen)));
  useShortcut('escalateNow', actions.includes('escalate') && (() => submit('escalate')));

  function chooseDay(): void {
    setChoosingDay(true);
    commentField.current?.focus();
  }

  function confirmSeen(): void {
    setSeenRevision(alert.revision);
    form.clearErrors();
    commentField.current?.focus();
  }

  if (actions.length === 0 && !draft) return null;
  return (
    <View className="gap-2">
      {hasChanged ? (
        <Notice tone={refusal ? 'danger' : 'warning'} text={refusal ?? t('staff.review.changed')}>
          {actions.length > 0 && <Button kind="secondary" label={t('staff.review.seen')} onPress={confirmSeen} />}
        </Notice>
      ) : (
        <ErrorNotice text={errors.root?.message} />
      )}
      <FormField
        control={form.control}
        name="comment"
        ref={(input) => void (commentField.current = input)}
        label={t('staff.review.comment')}
        placeholder={isDesk ? t('staff.review.commentHint') : undefined}
        isLabelHidden={isDesk}
        autoComplete="off"
        multiline
        onChange={({ nativeEvent }) => setDraft(nativeEvent.text)}
      />
      {isChoosingDay && actions.includes('acknowledge') && (
        <DayField
          control={form.control}
          name="recheck_on"
          label={t('followUp.lookAgain')}
          hint={t('followUp.lookAgainHint')}
          noneLabel={t('followUp.noRecheck')}
        />
      )}
      <Actions>
        {actions.map((action) => (
          <Button
            key={action}
            kind={action === chosen ? 'primary' : 'secondary'}
            icon={ICONS[action]}
            trailing={action !== 'close' && <KeyHint shortcut={action === chosen ? 'send' : action} />}
            className="grow"
            label={t(`staff.review.actions.${action}`)}
            isBusy={pending === action}
            onPress={() => submit(action)}
          />
        ))}
      </Actions>
      <View className="-my-2 flex-row flex-wrap">
        {actions.includes('acknowledge') && !isChoosingDay && (
          <Button kind="link" icon="eye" label={t('followUp.setRecheck')} onPress={chooseDay} />
        )}
        {actions.includes('escalate') && !isChoosingAssistant && (
          <Button
            kind="link"
            label={t('staff.review.taskGoesTo', { name: patient.assistant.display_name })}
            onPress={() => setChoosingAssistant(true)}
          />
        )}
      </View>
      {actions.includes('escalate') && isChoosingAssistant && (
        <AssistantChoice
          value={assistantId ?? patient.assistant_id}
          hint={assistantId ? t('staff.review.reassigns') : undefined}
          error={errors.assistant_id?.message}
          onChange={(id) =>
            form.setValue('assistant_id', id === patient.assistant_id ? null : id, {
              shouldValidate: true,
              shouldDirty: true,
            })
          }
        />
      )}
    </View>
  );
}
