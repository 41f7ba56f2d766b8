import type { Visit } from '@telehf/domain/visits/schemas';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { PatientOverview } from '@/components/staff/patient-overview';
import { Card } from '@/components/ui/card';
import { KeyboardAwareScrollView } from '@/components/ui/keyboard';
import { DraftFields } from '@/components/visits/draft-fields';

import { LastNote } from './last-note';
import { CallPanelContext } from './panel';
import { CallScreen } from './screens';

/** What the assistant has beside the call. At a desk the new note stays in view, and the rest scrolls above it. */
function PatientPanel({ visit, isDesk }: { visit: Visit; isDesk: boolean }): ReactElement {
  return (
    <>
      <KeyboardAwareScrollView tabIndex={0} keyboardShouldPersistTaps="handled" bottomOffset={24}>
        <View className="p-3">
          <PatientOverview patientId={visit.patient_id}>
            <LastNote patientId={visit.patient_id} />
            {!isDesk && (
              <Card>
                <DraftFields visit={visit} lines={3} />
              </Card>
            )}
          </PatientOverview>
        </View>
      </KeyboardAwareScrollView>
      {isDesk && (
        <View className="max-h-[50%] border-t border-line bg-surface">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 p-3">
            <DraftFields visit={visit} lines={3} />
          </ScrollView>
        </View>
      )}
    </>
  );
}

export function AssistantCallScreen(): ReactElement {
  return (
    <CallPanelContext value={(visit, isDesk) => <PatientPanel visit={visit} isDesk={isDesk} />}>
      <CallScreen />
    </CallPanelContext>
  );
}
