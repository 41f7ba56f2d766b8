import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import { seenBody } from '@telehf/domain/triage/schemas';
import type { WorseningSign } from '@telehf/domain/worsening/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, DetailLine } from '@/components/ui/card';
import { FormField } from '@/components/ui/field';
import { DialogButton, FormDialog, type OpenDialog } from '@/components/ui/form-dialog';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/lib/format';
import { useSchemaForm } from '@/lib/forms';
import { patientTitle } from '@/lib/staff/alert-texts';
import { signText } from '@/lib/staff/follow-up-texts';
import { useAccount } from '@/store/session';
import { useMarkWorseningSeenMutation } from '@/store/triage/endpoints';

import { FollowUpPill } from './follow-up-status';

const seenForm = seenBody.pick({ comment: true });

function Signs({ signs }: { signs: WorseningSign[] }): ReactElement {
  return <Text variant="strong">{signs.map(signText).join('\n')}</Text>;
}

function SeenDialog({ patient, ...dialog }: OpenDialog & { patient: PatientSummary }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(seenForm, { comment: '' });
  const [markSeen] = useMarkWorseningSeenMutation();
  const signs = patient.worsening_signs;
  return (
    <FormDialog
      {...{ ...dialog, form }}
      title={t('followUp.markSeen')}
      subtitle={patientTitle(patient)}
      savedText={t('followUp.seenSaved')}
      onSave={({ comment }) => markSeen({ id: patient.id, body: { comment, signs } })}
    >
      <Signs signs={signs} />
      <FormField
        control={form.control}
        name="comment"
        label={t('followUp.finding')}
        aside={t('common.optional')}
        hint={t('followUp.seenHint')}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}

export function WorseningCard({ patient }: { patient: PatientSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useAccount();
  const { worsening_signs: signs, worsening_seen_until: seenUntil } = patient;
  if (signs.length === 0) return null;
  return (
    <Card className="!gap-2">
      <CardHeader
        title={signs.map(signText).join('\n')}
        status={<FollowUpPill status={seenUntil ? 'seen' : 'worsening'} />}
      />
      {seenUntil ? (
        <DetailLine icon="eye">{t('followUp.seenUntil', { date: formatDate(seenUntil) })}</DetailLine>
      ) : null}
      {!seenUntil && role === 'specialist' && (
        <DialogButton icon="eye" className="self-start" subject={`seeing ${patient.id}`} label={t('followUp.markSeen')}>
          {(dialog) => <SeenDialog {...dialog} patient={patient} />}
        </DialogButton>
      )}
    </Card>
  );
}
