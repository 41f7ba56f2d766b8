import type { Thresholds } from '@telehf/domain/vitals/thresholds';
import { VITAL_RANGES } from '@telehf/domain/vitals/values';
import { memo, type ReactElement } from 'react';
import { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { axisTicks, unbrokenRuns } from '@/lib/charts/geometry';
import { type MeasureName, MEASURES } from '@/lib/vitals/measures';

import { acrossSpan, Canvas, LABEL_SIZE, MARGIN, type Stack, xOf } from './canvas';

/** In proportion to how much there is to see. */
export const PLOT_HEIGHTS: Record<MeasureName, number> = {
  weight: 108,
  pressure: 92,
  pulse: 64,
  spo2: 60,
  wellbeing: 48,
};
const PADDING = 9;

/** The agreed range, lowest first. Empty for a measure that has none. */
function rangeOf(measure: MeasureName, thresholds: Thresholds): number[] {
  const limits = MEASURES[measure].limits(thresholds);
  return measure === 'spo2' ? [...limits, VITAL_RANGES.spo2.max] : limits;
}

interface MeasurePlotProps {
  stack: Stack;
  measure: MeasureName;
  height: number;
  target: number | null | undefined;
  /** Readings to ring, because they triggered an alert on this measure. */
  ringedIds?: ReadonlySet<string>;
}

export const MeasurePlot = memo(function MeasurePlot(props: MeasurePlotProps): ReactElement {
  const { stack, measure, height, target, ringedIds } = props;
  const { course, width, colours } = stack;
  const { fields, leastSpan } = MEASURES[measure];
  const lines = fields.map((field) =>
    course.readings.flatMap(({ id, at, [field]: value }) => (value === null ? [] : { id, at, value })),
  );
  const bands = course.limits.map((span) => ({ ...span, range: rangeOf(measure, span.thresholds) }));
  const targets = measure === 'weight' && target ? [target] : [];
  const values = [...lines.flat().map(({ value }) => value), ...bands.flatMap(({ range }) => range), ...targets];
  const ownTicks = {
    weight: values.length > 0 ? axisTicks(values, leastSpan) : [],
    wellbeing: Object.values(VITAL_RANGES.wellbeing),
  };
  const ticks = measure === 'weight' || measure === 'wellbeing' ? ownTicks[measure] : (bands.at(-1)?.range ?? []);

  const [low, high] = [Math.min(...values, ...ticks), Math.max(...values, ...ticks)];
  const y = (value: number): number => height - PADDING - ((value - low) / (high - low)) * (height - 2 * PADDING);
  const across = (value: number) => ({ x1: MARGIN.left, x2: width - MARGIN.right, y1: y(value), y2: y(value) });
  type Point = { at: number; value: number };
  const place = ({ at, value }: Point): string => `${xOf(stack, at).toFixed(1)} ${y(value).toFixed(1)}`;
  // A line of no length with round ends is a dot, so that a year of them is one element.
  const dots = (points: Point[]): string => points.map((point) => `M${place(point)}h0.01`).join('');
  const dotSize = Math.max(2, Math.min(6, width / course.days.length / 2));
  const [first = []] = lines;
  const outside = first.filter(({ at, value }) =>
    bands.some(
      ({ from, to, range: [min = -Infinity, max = Infinity] }) => at >= from && at < to && (value < min || value > max),
    ),
  );

  return (
    <Canvas stack={stack} height={height}>
      {bands.map(
        ({ range: [min, max], ...span }) =>
          min !== undefined &&
          max !== undefined && (
            <Rect
              key={span.from}
              {...acrossSpan(stack, span)}
              y={y(max)}
              height={y(min) - y(max)}
              fill={colours.primary}
              opacity={0.09}
            />
          ),
      )}
      {ticks.map((tick) => (
        <G key={tick}>
          <Line {...across(tick)} stroke={colours.line} />
          <SvgText
            x={MARGIN.left - 6}
            y={y(tick) + LABEL_SIZE / 3}
            fontSize={LABEL_SIZE}
            textAnchor="end"
            fill={colours.muted}
          >
            {tick}
          </SvgText>
        </G>
      ))}
      {targets.map((value) => (
        <Line key={value} {...across(value)} stroke={colours.ink} strokeWidth={1.25} strokeDasharray="6 4" />
      ))}
      {lines.map((points, index) => (
        <G
          key={index}
          stroke={colours[index === 0 ? 'primary' : 'outline']}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        >
          <Path
            d={unbrokenRuns(points)
              .map((run) => `M${run.map(place).join('L')}`)
              .join('')}
            strokeWidth={1.5}
          />
          <Path d={dots(points)} strokeWidth={dotSize} />
        </G>
      ))}
      <Path d={dots(outside)} stroke={colours.danger} strokeWidth={Math.max(5, dotSize + 1)} strokeLinecap="round" />
      {first
        .filter(({ id }) => ringedIds?.has(id))
        .map(({ id, at, value }) => (
          <Circle
            key={id}
            cx={xOf(stack, at)}
            cy={y(value)}
            r={dotSize / 2 + 3.5}
            fill="none"
            stroke={colours.danger}
            strokeWidth={1.5}
          />
        ))}
    </Canvas>
  );
});
