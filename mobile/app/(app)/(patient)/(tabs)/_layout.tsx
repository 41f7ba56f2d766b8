import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { tab, TabBar } from '@/components/ui/tab-bar';

export default function PatientTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="today" options={tab(t('common.tabs.today'), 'home')} />
      <Tabs.Screen name="history" options={tab(t('common.tabs.history'), 'bar-chart-2')} />
      <Tabs.Screen name="visits" options={tab(t('common.tabs.visits'), 'video')} />
      <Tabs.Screen name="reminders" options={tab(t('common.tabs.reminders'), 'bell')} />
      <Tabs.Screen name="information" options={tab(t('common.tabs.information'), 'book-open')} />
    </Tabs>
  );
}
