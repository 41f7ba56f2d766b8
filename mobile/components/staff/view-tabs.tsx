import { type Dashboard, MOST_COUNTED, PATIENT_VIEWS, type PatientView } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/choice';
import { useIsDesk } from '@/components/ui/screen';

import type { PatientList } from './use-patient-list';

const ALL_FIRST: PatientView[] = ['all', ...PATIENT_VIEWS.filter((view) => view !== 'all')];

/** The views of the patient list, with their counts. On a phone they scroll sideways. */
export function ViewTabs({ list, dashboard }: { list: PatientList; dashboard: Dashboard | undefined }): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();

  function labelOf(view: PatientView): string {
    const name = t(`followUp.views.${view}`);
    if (!dashboard) return name;
    const count = dashboard.views[view];
    const due = view === 'watching' ? dashboard.rechecks_due : 0;
    const label = `${name} ${count}${count >= MOST_COUNTED ? '+' : ''}`;
    return due > 0 ? `${label} · ${t('followUp.dueCount', { count: due })}` : label;
  }

  const tabs = (
    <View
      role="tablist"
      aria-label={t('followUp.viewsLabel')}
      className={`flex-row gap-2 ${isDesk ? 'flex-wrap' : ''}`}
    >
      {ALL_FIRST.map((view) => (
        <Chip
          key={view}
          role="tab"
          label={labelOf(view)}
          isChosen={view === (list.filters.view ?? 'all')}
          onPress={() => list.filter({ view: view === 'all' ? undefined : view, urgency: undefined })}
        />
      ))}
    </View>
  );
  return isDesk ? (
    tabs
  ) : (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      {tabs}
    </ScrollView>
  );
}
