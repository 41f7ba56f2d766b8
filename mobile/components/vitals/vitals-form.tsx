import { isSurprisingWeight } from '@telehf/domain/vitals/form';
import type { VitalValues } from '@telehf/domain/vitals/values';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotSavedNotice } from '@/components/sync/not-saved-notice';
import { Button } from '@/components/ui/button';
import { Confirm } from '@/components/ui/dialog';
import { useLeaveGuard } from '@/components/ui/leave-guard';
import { ErrorNotice, NotSavedYet } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { toast } from '@/components/ui/toast';
import { formatWeight } from '@/lib/format';
import { errorText } from '@/lib/i18n';
import type { Destination } from '@/lib/navigation';
import { feel } from '@/lib/platform/haptics';
import { NotSaved } from '@/lib/sync/save';
import { lastValue } from '@/lib/vitals/history';
import { useAccount } from '@/store/session';

import { VitalsFields, type VitalsFormState } from './vitals-fields';

export interface VitalsFormProps {
  title: string;
  patientName: string;
  back: Destination;
  needsConnection?: boolean;
  form: VitalsFormState;
  /** Only for an entry that is being changed. */
  initial?: VitalValues;
  /** The form began with input that is not saved. */
  isResumed?: boolean;
  /** The entries before this one, newest first. */
  earlier: readonly VitalValues[];
  /** Shown first. */
  notice?: ReactNode;
  /** The time of measurement, shown last. */
  time: ReactNode;
  /** Returns an error code if the entry cannot be saved just now. */
  check(): string | undefined;
  /** Returns what to ask about before saving. */
  doubt?(): string | undefined;
  /** Resolves with the words that confirm it, and rejects with `NotSaved`. */
  save(values: VitalValues): Promise<string>;
  onSaved(): void;
  onDiscard?(): void;
}

export function VitalsForm(props: VitalsFormProps): ReactElement {
  const { title, patientName, back, needsConnection, form, initial, earlier, check, save, onSaved } = props;
  const { t } = useTranslation();
  const isPatient = useAccount().role === 'patient';
  const { formState } = form;
  const { question, allowLeaving } = useLeaveGuard(formState.isDirty || props.isResumed === true, props.onDiscard);
  const [doubted, setDoubted] = useState<{ values: VitalValues; message: string }>();
  const [setback, setSetback] = useState<'refused' | NotSaved>();
  // A ref, because a second tap can arrive before the next render.
  const isSaving = useRef(false);

  async function store(values: VitalValues): Promise<void> {
    setDoubted(undefined);
    const refusal = check();
    setSetback(refusal ? 'refused' : undefined);
    if (isSaving.current || refusal) return;
    isSaving.current = true;
    try {
      toast(await save(values));
    } catch (error) {
      isSaving.current = false;
      feel('refused');
      return setSetback(NotSaved.from(error));
    }
    feel('saved');
    allowLeaving();
    onSaved();
  }

  function doubtWeight({ weight_kg: weight }: VitalValues): string | undefined {
    const last = lastValue(earlier, 'weight_kg');
    if (!weight || !last || weight === initial?.weight_kg || !isSurprisingWeight(weight, last)) return undefined;
    return t(isPatient ? 'vitals.doubts.weight' : 'vitals.doubts.weightForStaff', {
      weight: formatWeight(weight),
      last: formatWeight(last),
    });
  }

  function askOrStore(values: VitalValues): Promise<void> | void {
    const message = [doubtWeight(values), props.doubt?.()].filter(Boolean).join('\n\n');
    return message && !check() ? setDoubted({ values, message }) : store(values);
  }

  const submit = (): Promise<void> => form.handleSubmit(askOrStore, () => feel('refused'))();
  const hasErrors = formState.isSubmitted && Object.keys(formState.errors).length > 0;
  const problem = setback === 'refused' ? check() : undefined;
  const hasFailed = setback instanceof NotSaved;
  const footer = (
    <>
      {(hasErrors || hasFailed || problem !== undefined) && <NotSavedYet />}
      <Button icon="check" label={t('common.save')} onPress={submit} />
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={t('vitals.forPatient', { name: patientName })}
      back={back}
      needsConnection={needsConnection}
      column="narrow"
      footer={footer}
    >
      {props.notice}
      <VitalsFields form={form} earlier={earlier} />
      {props.time}
      <ErrorNotice text={problem && errorText({ error: problem })} />
      {hasFailed && <NotSavedNotice failure={setback} />}
      {question}
      {doubted && (
        <Confirm
          {...t('vitals.check', { returnObjects: true })}
          message={doubted.message}
          onConfirm={() => store(doubted.values)}
          onCancel={() => setDoubted(undefined)}
        />
      )}
    </Screen>
  );
}
