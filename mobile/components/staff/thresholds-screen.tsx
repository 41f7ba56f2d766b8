import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import { THRESHOLD_FIELDS, type Thresholds, thresholdsForm } from '@telehf/domain/vitals/thresholds';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardHeader, DetailLine } from '@/components/ui/card';
import { FormField } from '@/components/ui/field';
import { useLeaveGuard } from '@/components/ui/leave-guard';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Paged } from '@/components/ui/paged';
import { Screen } from '@/components/ui/screen';
import { Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { isFailure } from '@/lib/api/client';
import { formatDayAndTime, formatNumber } from '@/lib/format';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { useParams } from '@/lib/navigation';
import { patientTitle } from '@/lib/staff/alert-texts';
import { MEASURES } from '@/lib/vitals/measures';
import { useNow } from '@/store/device';
import { useKeptThroughLock } from '@/store/drafts/hooks';
import {
  usePatientQuery,
  useSetThresholdsMutation,
  useThresholdChangesInfiniteQuery,
} from '@/store/patients/endpoints';

type Limit = keyof Thresholds;

const MEASURE_OF = {
  weight_gain_3d_kg: MEASURES.weight,
  sys_min: MEASURES.pressure,
  sys_max: MEASURES.pressure,
  pulse_min: MEASURES.pulse,
  pulse_max: MEASURES.pulse,
  spo2_min: MEASURES.spo2,
};
const ROWS: Limit[][] = [['weight_gain_3d_kg'], ['sys_min', 'sys_max'], ['pulse_min', 'pulse_max'], ['spo2_min']];

function digitsOf(limit: Limit, value: number): string {
  return formatNumber(value, MEASURE_OF[limit].decimals);
}

function asTyped(limits: Thresholds): Record<Limit, string> {
  return Object.fromEntries(THRESHOLD_FIELDS.map((limit) => [limit, digitsOf(limit, limits[limit])])) as Record<
    Limit,
    string
  >;
}

function ThresholdsForm({ patient: { id, thresholds } }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(thresholdsForm, asTyped(thresholds));
  const { control, reset } = form;
  const { errors, isSubmitting, dirtyFields } = form.formState;
  const [save] = useSetThresholdsMutation();
  const { question } = useLeaveGuard(Object.keys(dirtyFields).length > 0);
  // A colleague's change shows in the fields that were left alone, so that saving does not undo it.
  useEffect(() => reset(asTyped(thresholds), { keepDirtyValues: true, keepErrors: true }), [thresholds, reset]);
  useKeptThroughLock(form, `thresholds ${id}`);

  const submit = form.handleSubmit(async (body) => {
    const { data, error } = await save({ id, body });
    if (isFailure(error)) showFailure(form, error);
    if (!data) return;
    reset(asTyped(data));
    toast(t('staff.thresholds.saved'));
  });

  return (
    <Card className="gap-4">
      {ROWS.map((row) => (
        <View key={row[0]} className="flex-row flex-wrap gap-4">
          {row.map((limit) => (
            <View key={limit} className="min-w-[220px] flex-1">
              <FormField
                control={control}
                name={limit}
                label={t(`staff.thresholds.fields.${limit}`)}
                unit={MEASURE_OF[limit].unit}
                inputMode={MEASURE_OF[limit].decimals > 0 ? 'decimal' : 'numeric'}
                autoComplete="off"
                // The error of a pair stands at its minimum, and either field can mend it.
                onChange={() => setTimeout(() => row.some((name) => errors[name]) && form.trigger(row))}
                onSubmitEditing={() => void submit()}
              />
            </View>
          ))}
        </View>
      ))}
      <ErrorNotice text={errors.root?.message} />
      <Button label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
      {question}
    </Card>
  );
}

function Changes({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useThresholdChangesInfiniteQuery({ id: patientId });
  return (
    <Paged query={query} empty={<DetailLine icon="info">{t('staff.thresholds.noChanges')}</DetailLine>}>
      {(changes) => (
        <Card>
          {changes.map(({ field, old_value, new_value, changed_by, changed_at }, index) => (
            <CardHeader
              key={index}
              title={t('staff.thresholds.change', {
                field: t(`staff.thresholds.fields.${field}`),
                from: digitsOf(field, old_value),
                to: `${digitsOf(field, new_value)}\u00A0${MEASURE_OF[field].unit}`,
              })}
              subtitle={`${changed_by.display_name} · ${formatDayAndTime(changed_at, now)}`}
            />
          ))}
        </Card>
      )}
    </Paged>
  );
}

export function ThresholdsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'Thresholds'>();
  const { currentData, error, refetch } = usePatientQuery({ id });
  return (
    <Screen
      title={t('staff.thresholds.title')}
      subtitle={currentData && patientTitle(currentData)}
      back={['Patient', { id }]}
      needsConnection
    >
      <Loaded query={{ data: currentData, error, refetch }}>
        {(patient) => (
          <>
            <Notice tone="info" text={t('staff.thresholds.hint')} />
            <ThresholdsForm key={id} patient={patient} />
            <Text variant="heading">{t('staff.thresholds.changes')}</Text>
            <Changes key={`changes ${id}`} patientId={id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
