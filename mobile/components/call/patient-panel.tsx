import type { Visit } from '@telehf/domain/visits/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { PatientOverview } from '@/components/staff/patient-overview';
import { Card } from '@/components/ui/card';
import { DraftFields } from '@/components/visits/draft-fields';
import { StaffVisitList } from '@/components/visits/staff-visit-list';
import { useNoteDraft } from '@/store/note-drafts';

/** What the assistant has beside the call. */
export function PatientPanel({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  return (
    <KeyboardAwareScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
      <View className="gap-3 p-3">
        <Card>
          <DraftFields {...useNoteDraft(visit)} />
        </Card>
        <PatientOverview patientId={visit.patient_id} />
        <StaffVisitList
          isReadOnly
          heading={t('visits.note.last')}
          query={{ patient_id: visit.patient_id, only: 'noted', order: 'desc', limit: 1 }}
        />
      </View>
    </KeyboardAwareScrollView>
  );
}
