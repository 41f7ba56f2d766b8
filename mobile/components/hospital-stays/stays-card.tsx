import type { HospitalStay } from '@telehf/domain/hospital-stays/schemas';
import type { PatientLabel, Person } from '@telehf/domain/patients/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Paged } from '@/components/ui/paged';
import { Text } from '@/components/ui/text';
import { formatDayAndTime } from '@/lib/format';
import { useNow } from '@/store/device';
import { useHospitalStaysInfiniteQuery } from '@/store/hospital-stays/endpoints';
import { KEPT_FRESH } from '@/store/patients/live';

import { StaySummary } from './stay-summary';
import { useStayDialog } from './use-stay-dialog';

function Authors({ stay }: { stay: HospitalStay }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const line = (what: 'entered' | 'changed', by: Person, at: string): ReactElement => (
    <Text variant="small" colour="muted">
      {t(`hospitalStays.${what}`, { name: by.display_name, time: formatDayAndTime(at, now) })}
    </Text>
  );
  return (
    <View className="shrink">
      {line('entered', stay.created_by, stay.created_at)}
      {stay.changed_by && stay.changed_at ? line('changed', stay.changed_by, stay.changed_at) : null}
    </View>
  );
}

/** On the record: every stay, the latest first. */
export function HospitalStaysCard({ patient }: { patient: PatientLabel }): ReactElement {
  const { t } = useTranslation();
  const query = useHospitalStaysInfiniteQuery({ id: patient.id }, KEPT_FRESH);
  const { open, dialog } = useStayDialog(patient, 'record');
  return (
    <Card className="!py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text variant="strong">{t('hospitalStays.title')}</Text>
          {query.data?.pages[0]?.items.length === 0 && (
            <Text variant="small" colour="muted">
              {t('hospitalStays.none')}
            </Text>
          )}
        </View>
        {open && <Button kind="link" icon="plus" label={t('hospitalStays.enterShort')} onPress={() => open()} />}
      </View>
      <Paged query={query} empty={null}>
        {(stays) =>
          stays.map((stay) => (
            <View key={stay.id} className="border-t border-line pt-3">
              <StaySummary stay={stay} open={open}>
                <Authors stay={stay} />
              </StaySummary>
            </View>
          ))
        }
      </Paged>
      {dialog}
    </Card>
  );
}
