import { type PatientSummary, SPARKLINE_DAYS } from '@telehf/domain/dashboard/schemas';
import { DAY } from '@telehf/domain/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { useColours } from '@/constants/theme';
import { unbrokenRuns } from '@/lib/charts/geometry';
import { MEASURES } from '@/lib/vitals/measures';

const SIZE = { width: 76, height: 30 };
const INSET = 4;

/** The weight of the last two weeks. The row's words carry the figures. */
export function Sparkline({ weights, now }: { weights: PatientSummary['recent_weights']; now: number }): ReactElement {
  const { primary } = useColours();
  const kilograms = weights.map((weight) => weight.weight_kg);
  const [low, high] = [Math.min(...kilograms), Math.max(...kilograms)];
  const span = Math.max(MEASURES.weight.leastSpan, high - low);
  const points = weights.map(({ measured_at, weight_kg }) => {
    const at = Date.parse(measured_at);
    return {
      at,
      x: SIZE.width - INSET - ((now - at) / (SPARKLINE_DAYS * DAY)) * (SIZE.width - 2 * INSET),
      y: SIZE.height / 2 - ((weight_kg - (low + high) / 2) / span) * (SIZE.height - 2 * INSET),
    };
  });
  const last = points.at(-1);
  return (
    <View aria-hidden style={SIZE}>
      <Svg {...SIZE}>
        {unbrokenRuns(points).map((run, index) => (
          <Polyline
            key={index}
            // The first point twice, so that a run of one shows as a dot.
            points={[...run.slice(0, 1), ...run].map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={primary}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {last && <Circle cx={last.x} cy={last.y} r={3} fill={primary} />}
      </Svg>
    </View>
  );
}
