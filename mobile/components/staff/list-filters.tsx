import { type Dashboard, URGENCIES } from '@telehf/domain/dashboard/schemas';
import { REGIONS } from '@telehf/domain/patients/regions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { HeldHeight } from '@/components/ui/held-area';
import { useIsNarrowDesk } from '@/components/ui/screen';
import { Select } from '@/components/ui/select';
import { useIsCramped } from '@/components/ui/text-scale';
import { useAccount } from '@/store/session';

import { useAssistantOptions } from './assistant-options';
import { SearchField } from './search-field';
import type { PatientList } from './use-patient-list';

export function ScopeFilters({ list: { filters, filter } }: { list: PatientList }): ReactElement {
  const { t } = useTranslation();
  const { regions } = useAccount().programme;
  const assistants = useAssistantOptions();
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="max-w-full grow">
        <Select
          isLabelHidden
          label={t('staff.list.region')}
          options={[
            { value: undefined, label: t('staff.list.allRegions') },
            ...REGIONS.map((value) => ({ value, label: regions[value] })),
          ]}
          value={filters.region}
          onChange={(region) => filter({ region })}
        />
      </View>
      <View className="max-w-full grow">
        <Select
          isLabelHidden
          label={t('staff.patient.assistant')}
          options={[{ value: undefined, label: t('staff.list.allAssistants') }, ...assistants.options]}
          error={assistants.error}
          value={filters.assistant_id}
          onChange={(assistant_id) => filter({ assistant_id })}
        />
      </View>
    </View>
  );
}

export function ListSearch({ list }: { list: PatientList }): ReactElement {
  const { t } = useTranslation();
  return <SearchField label={t('staff.list.search')} value={list.typed} onChangeText={list.search} />;
}

export function UrgencyFilter({
  list,
  counts,
}: {
  list: PatientList;
  counts: Dashboard['counts'] | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const isNarrowDesk = useIsNarrowDesk();
  if (!list.isRanked) return null;
  const Picker = isNarrowDesk ? Select : Choice;
  const urgencies = URGENCIES.map((value) => ({
    value,
    label: `${t(`staff.status.${value}`)} ${counts?.[value] ?? ''}`.trim(),
  }));
  return (
    <Picker
      isLabelHidden
      label={t('staff.list.show')}
      options={[{ value: undefined, label: t('staff.list.all') }, ...urgencies]}
      value={list.filters.urgency}
      onChange={(urgency) => list.filter({ urgency })}
    />
  );
}

/** On a phone. */
export function ListFilters({
  list,
  counts,
  isHeld,
}: {
  list: PatientList;
  counts: Dashboard['counts'] | undefined;
  /** The list below is being pointed at. */
  isHeld: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const seesEveryone = useAccount().role !== 'assistant';
  const isCramped = useIsCramped();
  const [isUnfolded, setUnfolded] = useState(false);
  // A filter that hides patients is never out of sight.
  const isFiltered = Boolean(list.filters.region ?? list.filters.assistant_id);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <View className={isCramped ? 'w-full' : 'flex-1'}>
          <ListSearch list={list} />
        </View>
        {seesEveryone && !isFiltered && (
          <Button
            kind="secondary"
            icon={isUnfolded ? 'chevron-up' : 'filter'}
            label={t('staff.list.filters')}
            aria-expanded={isUnfolded}
            onPress={() => setUnfolded(!isUnfolded)}
          />
        )}
      </View>
      {seesEveryone && (isUnfolded || isFiltered) && <ScopeFilters list={list} />}
      <HeldHeight isHeld={isHeld}>
        <UrgencyFilter {...{ list, counts }} />
      </HeldHeight>
    </View>
  );
}
