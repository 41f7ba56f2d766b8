import type { HospitalStay } from '@telehf/domain/hospital-stays/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Actions, CardHeader } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

import { causeOf } from './stay-form';
import { meaningText, periodText, StayPill } from './stay-status';
import type { OpenStay } from './use-stay-dialog';

interface StaySummaryProps {
  stay: HospitalStay;
  open?: OpenStay;
  children?: ReactNode;
}

export function StaySummary({ stay, open, children }: StaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const meaning = meaningText(stay);
  const isInDoubt = stay.status === 'past_expected_end' || stay.status === 'recorded_at_home';
  const named = (label: string): { label: string; 'aria-label': string } => ({
    label,
    'aria-label': `${label}: ${periodText(stay)}`,
  });
  return (
    <View className="gap-2">
      <CardHeader
        title={periodText(stay)}
        subtitle={t(`hospitalStays.cause.${causeOf(stay)}`)}
        status={<StayPill stay={stay} />}
      />
      {meaning ? <Text variant="small">{meaning}</Text> : null}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {children}
        {open && (
          <View className="max-w-full">
            <Actions>
              {(isInDoubt || stay.status === 'in_hospital') && (
                <Button
                  kind="secondary"
                  icon="home"
                  {...named(t('hospitalStays.discharge'))}
                  onPress={() => open(stay, true)}
                />
              )}
              <Button
                kind="link"
                {...named(t(isInDoubt ? 'hospitalStays.stillInHospital' : 'hospitalStays.change'))}
                onPress={() => open(stay)}
              />
            </Actions>
          </View>
        )}
      </View>
    </View>
  );
}
