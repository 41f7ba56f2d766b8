import type { VitalValues } from '@telehf/domain/vitals/values';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { type MeasureName, MEASURES, measureText } from '@/lib/vitals/measures';

/** Large digits and a small unit. */
export function MeasuredValue({ name, values }: { name: MeasureName; values: VitalValues }): ReactElement {
  return (
    <Text variant="value">
      {measureText(name, values)}{' '}
      <Text variant="small" colour="muted">
        {MEASURES[name].unit}
      </Text>
    </Text>
  );
}
