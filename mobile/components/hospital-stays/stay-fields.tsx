import type { HospitalStayFacts } from '@telehf/domain/hospital-stays/schemas';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { Choice } from '@/components/ui/choice';
import { DateTimeField } from '@/components/ui/date-time-field';
import { PickedField } from '@/components/ui/picked-field';

import { CAUSES, type stayForm } from './stay-form';

export function StayFields({
  control,
}: {
  control: Control<z.input<typeof stayForm>, unknown, HospitalStayFacts>;
}): ReactElement {
  const { t } = useTranslation();
  const { value: isDischarged, onChange: setDischarged } = useController({ control, name: 'is_discharged' }).field;
  const end = isDischarged ? 'discharged_on' : 'expected_until';
  const hint = isDischarged ? undefined : t('hospitalStays.expectedHint');
  const causes = CAUSES.map((value) => ({ value, label: t(`hospitalStays.answers.${value}`) }));
  return (
    <>
      <PickedField control={control} name="admitted_on" label={t('hospitalStays.fields.admitted_on')}>
        {(picker) => <DateTimeField {...picker} mode="date" />}
      </PickedField>
      <Choice
        label={t('hospitalStays.fields.is_discharged')}
        options={[
          { value: false, label: t('hospitalStays.answers.notYet') },
          { value: true, label: t('hospitalStays.status.discharged') },
        ]}
        value={isDischarged}
        onChange={setDischarged}
      />
      <PickedField key={end} control={control} name={end} label={t(`hospitalStays.fields.${end}`)}>
        {(picker) => <DateTimeField {...picker} mode="date" hint={hint} />}
      </PickedField>
      <PickedField control={control} name="cause" label={t('hospitalStays.fields.cause')}>
        {(picker) => <Choice {...picker} options={causes} />}
      </PickedField>
    </>
  );
}
