import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import { periodUpTo } from '@telehf/domain/figures/schemas';
import { DAY } from '@telehf/domain/time';
import { LONGEST_COURSE_DAYS } from '@telehf/domain/timeline/course';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { lastDays, periodError, PeriodFields } from '@/components/staff/period-fields';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/notice';
import { PrintButton } from '@/components/ui/print-button';
import { failureText } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useNow } from '@/store/device';
import { usePrintCourseMutation } from '@/store/timeline/endpoints';

import { SummarySheet } from './summary-sheet';

const printedPeriod = periodUpTo(LONGEST_COURSE_DAYS);

export function PrintSummaryDialog({ patient, onClose }: { patient: PatientDetail; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [period, setPeriod] = useState(lastDays(90, now));
  const [printCourse, { error, isLoading }] = usePrintCourseMutation();
  const problem = periodError(printedPeriod, period);
  const presets = [
    ...[30, 90].map((count) => ({ label: t('vitals.days', { count }), value: lastDays(count, now) })),
    { label: t('course.year'), value: lastDays(365, now) },
  ];

  /** The page is made from the audited answer, so none is printed off the record. */
  async function makeSheet(): Promise<ReactNode> {
    const days = (Date.parse(period.to) - Date.parse(period.from)) / DAY + 1;
    const { data } = await printCourse({ id: patient.id, body: { days, until: period.to } });
    return data && <SummarySheet {...{ patient, data, now }} />;
  }

  const footer = (
    <>
      <PrintButton
        className="grow"
        label={t('course.print.confirm')}
        disabled={Boolean(problem)}
        isBusy={isLoading}
        makeSheet={makeSheet}
      />
      <Button className="grow" kind="secondary" label={t('common.close')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('course.print.title')} onClose={onClose} footer={footer}>
      <Text colour="muted">{t('course.print.hint')}</Text>
      <PeriodFields presets={presets} value={period} error={problem} onChange={setPeriod} />
      <ErrorNotice text={failureText(error)} />
    </Dialog>
  );
}
