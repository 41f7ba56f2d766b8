import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstructionsCard } from '@/components/contact/instructions-card';
import { HospitalStaysCard } from '@/components/hospital-stays/stays-card';
import { QuestionnairesTab } from '@/components/questionnaires/staff-tab';
import { RemindersTab } from '@/components/reminders/staff-tab';
import { Button } from '@/components/ui/button';
import { Actions, Card, DetailLine } from '@/components/ui/card';
import { Chip } from '@/components/ui/choice';
import { DialogButton } from '@/components/ui/form-dialog';
import { Screen, useIsDesk } from '@/components/ui/screen';
import { Loaded } from '@/components/ui/states';
import { CallNow } from '@/components/visits/call-now';
import { VisitsTab } from '@/components/visits/staff-tab';
import { isFailure } from '@/lib/api/client';
import { formatDate, toLocalDate } from '@/lib/format';
import { navigate, useParams, useSetParams } from '@/lib/navigation';
import { patientTitle } from '@/lib/staff/alert-texts';
import { openAlertScreen } from '@/lib/staff/open-alert';
import { useReload } from '@/store/core';
import { useNow } from '@/store/device';
import { useStateThroughLock } from '@/store/drafts/hooks';
import { usePatientQuery } from '@/store/patients/endpoints';
import { KEPT_FRESH } from '@/store/patients/live';
import { useAccount } from '@/store/session';

import { AlertLinks } from './alert-link';
import { AlertsTab } from './alerts-tab';
import { AssignDialog } from './assign-dialog';
import { SummaryCard } from './clinical-summary/summary-card';
import { ParticipationPill } from './status-pills';
import { PatientTasks } from './tasks/patient-tasks';
import { NewTaskDialog } from './tasks/task-dialogs';
import { Timeline } from './timeline/timeline';
import { FollowUpCards } from './triage/follow-up-cards';
import { VitalsTab } from './vitals-tab';

const TABS = ['vitals', 'questionnaires', 'alerts', 'visits', 'reminders'] as const;

const PANELS: Record<(typeof TABS)[number], (patient: PatientDetail) => ReactElement> = {
  vitals: (patient) => <VitalsTab patient={patient} />,
  questionnaires: ({ id }) => <QuestionnairesTab patientId={id} />,
  alerts: (patient) => <AlertsTab patient={patient} />,
  visits: ({ id }) => <VisitsTab patientId={id} />,
  reminders: ({ id }) => <RemindersTab patientId={id} />,
};

function Facts({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const { role, programme } = useAccount();
  const [isAssigning, setAssigning] = useStateThroughLock(`assigning ${patient.id}`, false);
  const isDischarged = patient.discharge_date <= toLocalDate(useNow());
  const diagnosis = { date: formatDate(patient.diagnosis_date), name: patient.diagnosing_specialist.display_name };
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <DetailLine icon="user-check">
          {t('staff.patient.assistantIs', { name: patient.assistant.display_name })}
        </DetailLine>
        <ParticipationPill status={patient.status} />
      </View>
      <View className="flex-row flex-wrap gap-x-5 gap-y-2">
        <DetailLine icon="map-pin">{programme.regions[patient.region]}</DetailLine>
        {patient.phone ? <DetailLine icon="phone">{patient.phone}</DetailLine> : null}
        <DetailLine icon="home">
          {t(isDischarged ? 'staff.patient.discharged' : 'hospitalStays.dischargePlanned', {
            date: formatDate(patient.discharge_date),
          })}
        </DetailLine>
        <DetailLine icon="clipboard">{t('staff.patient.diagnosed', diagnosis)}</DetailLine>
      </View>
      {role !== 'admin' && (
        <Actions>
          {patient.status !== 'ended' && <CallNow patientId={patient.id} />}
          <DialogButton icon="plus" subject={`new task ${patient.id}`} label={t('tasks.add')}>
            {(dialog) => <NewTaskDialog {...dialog} patient={patient} />}
          </DialogButton>
          {role === 'specialist' && (
            <>
              <Button
                kind="secondary"
                icon="sliders"
                label={t('staff.thresholds.title')}
                onPress={() => navigate('Thresholds', { id: patient.id })}
              />
              <Button
                kind="secondary"
                icon="user-check"
                label={t('staff.patient.assign')}
                onPress={() => setAssigning(true)}
              />
            </>
          )}
        </Actions>
      )}
      {isAssigning && <AssignDialog patient={patient} onClose={() => setAssigning(false)} />}
    </Card>
  );
}

export function PatientScreen(): ReactElement {
  const { t } = useTranslation();
  const reloadPatients = useReload('Patients');
  const now = useNow();
  const isDesk = useIsDesk();
  const address = useParams<'Patient'>();
  const setParams = useSetParams<'Patient'>();
  const tab = TABS.find((name) => name === address.tab) ?? 'vitals';
  const { currentData, error, refetch } = usePatientQuery({ id: address.id }, KEPT_FRESH);
  const isGone = isFailure(error) && error.status === 404;
  return (
    <Screen
      title={t('staff.patient.title')}
      heading={currentData && !isGone ? patientTitle(currentData) : undefined}
      back="Patients"
      onRefresh={reloadPatients}
      column={isDesk ? 'full' : 'reading'}
      needsConnection
    >
      <Loaded query={{ data: currentData, error, refetch }}>
        {(patient) => (
          <View
            key={patient.id}
            className={isDesk ? 'w-full max-w-[1280px] flex-row items-start gap-4 self-center' : ''}
          >
            <View className={`gap-4 ${isDesk ? 'flex-[3]' : ''}`}>
              <Facts patient={patient} />
              {!isDesk && <SummaryCard patient={patient} />}
              <AlertLinks
                label={t('staff.patient.waitingAlerts')}
                alerts={patient.alerts}
                now={now}
                onOpen={openAlertScreen}
              />
              <FollowUpCards patient={patient} now={now} />
              <PatientTasks patientId={patient.id} now={now} />
              {!isDesk && <InstructionsCard patient={patient} />}
              {!isDesk && <Timeline patient={patient} pageSize={3} />}
              <HospitalStaysCard patient={patient} />
              <View role="tablist" aria-label={t('staff.patient.sections')} className="flex-row flex-wrap gap-2">
                {TABS.map((name) => (
                  <Chip
                    key={name}
                    role="tab"
                    label={t(`staff.patient.tabs.${name}`)}
                    isChosen={name === tab}
                    onPress={() => setParams({ tab: name })}
                  />
                ))}
              </View>
              <View role="tabpanel" aria-label={t(`staff.patient.tabs.${tab}`)} className="gap-3">
                {PANELS[tab](patient)}
              </View>
            </View>
            {isDesk && (
              <View className="flex-[2] gap-4">
                <SummaryCard patient={patient} />
                <InstructionsCard patient={patient} />
                <Timeline patient={patient} pageSize={15} />
              </View>
            )}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
