import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInScreen } from '@/components/auth/sign-in-screen';
import { CallScreen, CallTestScreen } from '@/components/call/screens';
import { CallRequestScreen } from '@/components/contact/call-request-screen';
import { ArticleScreen } from '@/components/information/article-screen';
import { InformationScreen } from '@/components/information/information-screen';
import { TodayScreen } from '@/components/patient/today-screen';
import { AnsweredScreen } from '@/components/questionnaires/answered-screen';
import { QuestionnaireScreen } from '@/components/questionnaires/questionnaire-screen';
import { NotificationPlanner } from '@/components/reminders/notification-planner';
import { ReminderScreen } from '@/components/reminders/reminder-screen';
import { RemindersScreen } from '@/components/reminders/reminders-screen';
import { SyncScreen } from '@/components/sync/sync-screen';
import { tab, TabBar } from '@/components/ui/tab-bar';
import { VisitWatcher } from '@/components/visits/visit-watcher';
import { VisitsScreen } from '@/components/visits/visits-screen';
import { EditEntryScreen } from '@/components/vitals/edit-entry-screen';
import { HistoryScreen } from '@/components/vitals/history-screen';
import { RecordScreen } from '@/components/vitals/record-screen';
import { useAppSelector } from '@/store/core';
import { selectToken } from '@/store/session';

import { NO_HEADER, SignedInStack, Stack, Tabs } from './stack';

function PatientTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Today" component={TodayScreen} options={tab(t('common.tabs.today'), 'home')} />
      <Tabs.Screen name="History" component={HistoryScreen} options={tab(t('common.tabs.history'), 'bar-chart-2')} />
      <Tabs.Screen name="Visits" component={VisitsScreen} options={tab(t('common.tabs.visits'), 'video')} />
      <Tabs.Screen name="Reminders" component={RemindersScreen} options={tab(t('common.tabs.reminders'), 'bell')} />
      <Tabs.Screen
        name="Information"
        component={InformationScreen}
        options={tab(t('common.tabs.information'), 'book-open')}
      />
    </Tabs.Navigator>
  );
}

function PatientLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <NotificationPlanner />
      <VisitWatcher />
      {children}
    </>
  );
}

export function PatientNavigator(): ReactElement {
  const hasExpired = useAppSelector(selectToken) === null;
  return (
    <SignedInStack Layout={PatientLayout}>
      <Stack.Screen name="PatientTabs" component={PatientTabs} />
      <Stack.Screen name="Record" component={RecordScreen} />
      <Stack.Screen name="Entry" component={EditEntryScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="CallRequest" component={CallRequestScreen} />
      <Stack.Screen name="Answered" component={AnsweredScreen} />
      <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
      <Stack.Screen name="NewReminder" component={ReminderScreen} />
      <Stack.Screen name="Reminder" component={ReminderScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="CallTest" component={CallTestScreen} />
      <Stack.Screen name="Call" component={CallScreen} options={{ gestureEnabled: false }} />
      {hasExpired && <Stack.Screen name="SignIn" component={SignInScreen} />}
    </SignedInStack>
  );
}
