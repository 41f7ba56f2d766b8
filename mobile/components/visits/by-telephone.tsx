import type { Visit } from '@telehf/domain/visits/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { replace, useParams } from '@/lib/navigation';
import { originOf } from '@/lib/visits/origin';

/** The host's way out of a video call that will not work: the patient's number, and the note to write while talking. */
export function ByTelephone({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const origin = originOf(useParams<'Call'>());
  return (
    <>
      {visit.patient_phone ? (
        <Text selectable variant="strong" colour="call-ink" className="text-center">
          {t('visits.call.patientPhone', { phone: visit.patient_phone })}
        </Text>
      ) : null}
      <Button
        kind="secondary"
        icon="phone"
        label={t('visits.call.byTelephone')}
        onPress={() => replace('Note', { id: visit.id, by: 'phone', ...origin })}
      />
    </>
  );
}
