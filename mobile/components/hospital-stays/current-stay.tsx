import type { Alert } from '@telehf/domain/alerts/schemas';
import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';

import { StaySummary } from './stay-summary';
import { useStayDialog } from './use-stay-dialog';

/** In an alert's review: the stay that has no discharge date, and for a silent patient the way to enter one. */
export function CurrentStay({ patient, alert }: { patient: PatientSummary; alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const { open, dialog } = useStayDialog(patient, `review ${alert.id}`);
  const stay = patient.hospital_stay;
  return (
    <>
      {stay && (
        <Card>
          <StaySummary stay={stay} open={open} />
        </Card>
      )}
      {open && alert.kind === 'missing_data' && stay?.status !== 'in_hospital' && (
        <Button kind="secondary" icon="plus" label={t('hospitalStays.enter')} onPress={() => open()} />
      )}
      {dialog}
    </>
  );
}
