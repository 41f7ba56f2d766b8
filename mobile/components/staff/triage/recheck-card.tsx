import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import { type Recheck, recheckOutcomeBody } from '@telehf/domain/triage/schemas';
import { optionalDay } from '@telehf/domain/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayField } from '@/components/staff/day-field';
import { Card, CardHeader } from '@/components/ui/card';
import { FormField } from '@/components/ui/field';
import { DialogButton, FormDialog, type OpenDialog } from '@/components/ui/form-dialog';
import { Text } from '@/components/ui/text';
import { formatDayAndTime } from '@/lib/format';
import { useSchemaForm } from '@/lib/forms';
import { patientTitle, valuesText } from '@/lib/staff/alert-texts';
import { gainText, recheckText } from '@/lib/staff/follow-up-texts';
import { useAccount } from '@/store/session';
import { useCompleteRecheckMutation } from '@/store/triage/endpoints';

import { FollowUpPill } from './follow-up-status';

const outcomeForm = recheckOutcomeBody.extend({ recheck_on: optionalDay });

interface RecheckProps {
  recheck: Recheck;
  patient: PatientSummary;
  now: number;
}

/** The values when the day was set, and the latest. */
function ThenAndNow({ recheck: { entry_then: then }, patient: { last_entry: last }, now }: RecheckProps): ReactElement {
  const { t } = useTranslation();
  const since = last?.measured_at === then?.measured_at ? null : last;
  const gain = then?.weight_kg && since?.weight_kg ? gainText(then.weight_kg, since.weight_kg) : null;
  const sides = [
    { label: t('followUp.then'), entry: then, none: t('staff.list.noVitals') },
    { label: t('followUp.now'), entry: since, none: t('followUp.noReadingSince'), gain },
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {sides.map((side) => (
        <View key={side.label} accessible className="shrink grow basis-[240px] rounded-[12px] bg-subtle px-3 py-2">
          <Text variant="small" colour="muted">
            <Text variant="label">{side.label}</Text>
            {side.entry ? ` · ${formatDayAndTime(side.entry.measured_at, now)}` : ''}
          </Text>
          <Text>{side.entry ? valuesText(side.entry) : side.none}</Text>
          {side.gain ? <Text variant="label">{t('followUp.gainSince', { gain: side.gain })}</Text> : null}
        </View>
      ))}
    </View>
  );
}

function OutcomeDialog({ id, onClose, ...props }: RecheckProps & OpenDialog): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(outcomeForm, { comment: '', recheck_on: '' });
  const [complete] = useCompleteRecheckMutation();
  return (
    <FormDialog
      {...{ id, onClose, form }}
      title={t('followUp.finishRecheck')}
      subtitle={patientTitle(props.patient)}
      savedText={t('followUp.recheckSaved')}
      onSave={(body) => complete({ id: props.recheck.id, body })}
    >
      <ThenAndNow {...props} />
      <FormField control={form.control} name="comment" label={t('followUp.finding')} multiline autoFocus />
      <DayField
        control={form.control}
        name="recheck_on"
        label={t('followUp.lookAgain')}
        noneLabel={t('followUp.noRecheck')}
      />
    </FormDialog>
  );
}

export function RecheckCard(props: RecheckProps): ReactElement {
  const { recheck, now } = props;
  const { t } = useTranslation();
  const { role } = useAccount();
  return (
    <Card>
      <CardHeader
        title={recheckText(recheck, now)}
        subtitle={`${recheck.created_by.display_name}: ${recheck.comment}`}
        status={<FollowUpPill status={recheck.is_due ? 'due' : 'watching'} />}
      />
      <ThenAndNow {...props} />
      {role === 'specialist' && (
        <DialogButton
          kind={recheck.is_due ? 'primary' : 'secondary'}
          icon="check"
          className="self-start"
          subject={`rechecking ${recheck.id}`}
          label={t('followUp.finishRecheck')}
        >
          {(dialog) => <OutcomeDialog {...dialog} {...props} />}
        </DialogButton>
      )}
    </Card>
  );
}
