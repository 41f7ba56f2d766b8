import type { Visit } from '@telehf/domain/visits/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import type { Colour } from '@/constants/theme';

/** Nothing, if the patient was enrolled without a number. */
export function PatientPhone({ visit, colour }: { visit: Visit; colour: Colour }): ReactElement | null {
  const { t } = useTranslation();
  if (!visit.patient_phone) return null;
  return (
    <Text selectable variant="strong" colour={colour} className="text-center">
      {t('visits.call.patientPhone', { phone: visit.patient_phone })}
    </Text>
  );
}
