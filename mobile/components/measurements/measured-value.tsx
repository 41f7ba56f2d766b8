import type { VitalValues } from '@telehf/domain/vitals/values';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { type MeasureName, MEASURES, measureText } from '@/lib/vitals/measures';

interface MeasuredValueProps {
  name: MeasureName;
  values: VitalValues;
  isStruck?: boolean;
}

/** Large digits and a small unit. */
export function MeasuredValue({ name, values, isStruck }: MeasuredValueProps): ReactElement {
  const digits = measureText(name, values);
  return (
    <Text variant="value">
      {isStruck ? (
        <Text variant="value" colour="muted" className="line-through">
          {digits}
        </Text>
      ) : (
        digits
      )}{' '}
      <Text variant="small" colour="muted">
        {MEASURES[name].unit}
      </Text>
    </Text>
  );
}
