import type { ClinicalSummary } from '@telehf/domain/clinical-summary/schemas';
import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { DialogButton } from '@/components/ui/form-dialog';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/lib/format';
import { headlineText } from '@/lib/staff/follow-up-texts';
import { useAccount } from '@/store/session';

import { SummaryDialog } from './summary-dialog';

function Facts({ summary }: { summary: ClinicalSummary }): ReactElement {
  const { t } = useTranslation();
  const headline = headlineText(summary);
  const lines = [
    ['medication', [summary.medication]],
    ['family_doctor', [summary.family_doctor, summary.family_doctor_phone]],
    ['relative', [summary.relative, summary.relative_phone]],
  ] as const;
  return (
    <>
      {headline ? <Text variant="strong">{headline}</Text> : null}
      {lines
        .filter(([, parts]) => parts.some(Boolean))
        .map(([fact, parts]) => (
          <Text key={fact} variant="small" selectable>
            <Text variant="label">{`${t(`clinicalSummary.facts.${fact}`)}: `}</Text>
            {parts.filter(Boolean).join(' · ')}
          </Text>
        ))}
      <Text variant="small" colour="muted">
        {t('clinicalSummary.changed', { date: formatDate(summary.changed_at), name: summary.changed_by.display_name })}
      </Text>
    </>
  );
}

export function SummaryCard({ patient, isReadOnly }: { patient: PatientDetail; isReadOnly?: boolean }): ReactElement {
  const { t } = useTranslation();
  const mayWrite = useAccount().role !== 'admin' && !isReadOnly;
  const summary = patient.clinical_summary;
  return (
    <Card className="!gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading">{t('clinicalSummary.title')}</Text>
        {mayWrite && (
          <DialogButton
            kind="link"
            className="-my-2"
            subject={`summarising ${patient.id}`}
            label={t(summary ? 'clinicalSummary.edit' : 'clinicalSummary.write')}
            aria-label={summary ? t('clinicalSummary.editSummary') : undefined}
          >
            {(dialog) => <SummaryDialog {...dialog} patient={patient} />}
          </DialogButton>
        )}
      </View>
      {summary ? (
        <Facts summary={summary} />
      ) : (
        <Text variant="small" colour="muted">
          {t('clinicalSummary.empty')}
        </Text>
      )}
    </Card>
  );
}
