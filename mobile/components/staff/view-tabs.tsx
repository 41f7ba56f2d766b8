import { type Dashboard, MOST_COUNTED, PATIENT_VIEWS, type PatientView } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/choice';
import { useIsDesk } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import type { PatientList } from './use-patient-list';

const ALL_FIRST: PatientView[] = ['all', ...PATIENT_VIEWS.filter((view) => view !== 'all')];

/** The views of the patient list, with their counts. */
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

  return (
    <View
      role="tablist"
      aria-label={t('followUp.viewsLabel')}
      className={`flex-row ${isDesk ? 'shrink flex-wrap gap-0.5' : 'gap-2'}`}
    >
      {ALL_FIRST.map((view) => {
        const isChosen = view === (list.filters.view ?? 'all');
        const choose = (): void => list.filter({ view: view === 'all' ? undefined : view, urgency: undefined });
        return isDesk ? (
          <Touchable
            key={view}
            role="tab"
            aria-selected={isChosen}
            frame={isChosen ? 'bg-success-soft' : ''}
            className="justify-center px-2"
            onPress={choose}
          >
            <Text variant="strong" colour={isChosen ? 'success' : 'muted'}>
              {labelOf(view)}
            </Text>
          </Touchable>
        ) : (
          <Chip key={view} role="tab" label={labelOf(view)} isChosen={isChosen} onPress={choose} />
        );
      })}
    </View>
  );
}
