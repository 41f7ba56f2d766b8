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
import { useWidthForText } from '@/components/ui/text-scale';
import { VisitsTab } from '@/components/visits/staff-tab';
import { isFailure } from '@/lib/api/client';
import { formatDate, toLocalDate } from '@/lib/format';
import { navigate, useParams, useSetParams } from '@/lib/navigation';
import { patientTitle } from '@/lib/staff/alert-texts';
import { openAlertScreen } from '@/lib/staff/open-alert';
import { useReload } from '@/store/core';
import { useNow } from '@/store/device';
import { usePatientQuery } from '@/store/patients/endpoints';
import { KEPT_FRESH } from '@/store/patients/live';
import { useAccount } from '@/store/session';

import { AlertLinks } from './alert-link';
import { AlertsTab } from './alerts-tab';
import { AssignDialog } from './assign-dialog';
import { SummaryCard } from './clinical-summary/summary-card';
import { PrintSummaryDialog } from './course/print-summary';
import { PatientActions } from './patient-actions';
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

const SIDE = { narrowest: 300, widest: 390, share: 0.32, twoColumnsFrom: 1600 };

const ALL_ACTIONS_IN_BAND_FROM = 1400;

function useHasRoomInBand(): boolean {
  return useWidthForText() >= ALL_ACTIONS_IN_BAND_FROM;
}

function Facts({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const { programme } = useAccount();
  const isDischarged = patient.discharge_date <= toLocalDate(useNow());
  const diagnosis = { date: formatDate(patient.diagnosis_date), name: patient.diagnosing_specialist.display_name };
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-5 gap-y-1">
      <ParticipationPill status={patient.status} />
      <DetailLine icon="user-check">
        {t('staff.patient.assistantIs', { name: patient.assistant.display_name })}
      </DetailLine>
      <DetailLine icon="map-pin">{programme.regions[patient.region]}</DetailLine>
      {patient.phone ? <DetailLine icon="phone">{patient.phone}</DetailLine> : null}
      <DetailLine icon="home">
        {t(isDischarged ? 'staff.patient.discharged' : 'hospitalStays.dischargePlanned', {
          date: formatDate(patient.discharge_date),
        })}
      </DetailLine>
      <DetailLine icon="clipboard">{t('staff.patient.diagnosed', diagnosis)}</DetailLine>
    </View>
  );
}

function RecordActions({ patient }: { patient: PatientDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useAccount();
  if (role === 'admin') return null;
  return (
    <>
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
          <DialogButton icon="user-check" subject={`assigning ${patient.id}`} label={t('staff.patient.assign')}>
            {({ onClose }) => <AssignDialog patient={patient} onClose={onClose} />}
          </DialogButton>
        </>
      )}
      <DialogButton icon="printer" subject={`printing ${patient.id}`} label={t('course.print.open')}>
        {({ onClose }) => <PrintSummaryDialog patient={patient} onClose={onClose} />}
      </DialogButton>
    </>
  );
}

function Sections({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const address = useParams<'Patient'>();
  const setParams = useSetParams<'Patient'>();
  const tab = TABS.find((name) => name === address.tab) ?? 'vitals';
  return (
    <>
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
    </>
  );
}

function PatientRecord({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isDesk = useIsDesk();
  const hasRoomInBand = useHasRoomInBand();
  const hasTwoSideColumns = useWidthForText() >= SIDE.twoColumnsFrom;
  const alerts = (
    <AlertLinks label={t('staff.patient.waitingAlerts')} alerts={patient.alerts} now={now} onOpen={openAlertScreen} />
  );
  const summary = <SummaryCard patient={patient} />;
  const timeline = <Timeline patient={patient} pageSize={hasTwoSideColumns ? 15 : isDesk ? 5 : 3} />;
  const care = (
    <>
      <FollowUpCards patient={patient} now={now} />
      <PatientTasks patientId={patient.id} now={now} />
      <InstructionsCard patient={patient} />
      <HospitalStaysCard patient={patient} />
    </>
  );

  if (!isDesk) {
    return (
      <View className="gap-4">
        <Card>
          <Facts patient={patient} />
          <Actions>
            <PatientActions patient={patient} />
            <RecordActions patient={patient} />
          </Actions>
        </Card>
        {summary}
        {alerts}
        {care}
        {timeline}
        <Sections patient={patient} />
      </View>
    );
  }
  const side = { width: `${100 * SIDE.share}%`, minWidth: SIDE.narrowest, maxWidth: SIDE.widest } as const;
  return (
    <View className="gap-3">
      <Facts patient={patient} />
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-3">
          {alerts}
          <Sections patient={patient} />
        </View>
        <View className="gap-3" style={side}>
          {!hasRoomInBand && (
            <Actions>
              <RecordActions patient={patient} />
            </Actions>
          )}
          {summary}
          {!hasTwoSideColumns && timeline}
          {care}
        </View>
        {hasTwoSideColumns && <View style={side}>{timeline}</View>}
      </View>
    </View>
  );
}

export function PatientScreen(): ReactElement {
  const { t } = useTranslation();
  const reloadPatients = useReload('Patients');
  const isDesk = useIsDesk();
  const hasRoomInBand = useHasRoomInBand();
  const { currentData, error, refetch } = usePatientQuery({ id: useParams<'Patient'>().id }, KEPT_FRESH);
  const shown = isFailure(error) && error.status === 404 ? undefined : currentData;
  return (
    <Screen
      title={t('staff.patient.title')}
      heading={shown && patientTitle(shown)}
      back="Patients"
      action={
        isDesk &&
        shown && (
          <>
            {hasRoomInBand && <RecordActions patient={shown} />}
            <PatientActions patient={shown} />
          </>
        )
      }
      onRefresh={reloadPatients}
      column={isDesk ? 'full' : 'reading'}
      needsConnection
    >
      <Loaded query={{ data: currentData, error, refetch }}>
        {(patient) => <PatientRecord key={patient.id} patient={patient} />}
      </Loaded>
    </Screen>
  );
}
