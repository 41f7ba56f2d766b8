import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { G, Line, Path, Polyline, Text as SvgText } from 'react-native-svg';

import { useFontScale } from '@/components/ui/font-scale';
import { type Colour, useColours } from '@/constants/theme';
import { dayTicks, periodOf, unbrokenRuns } from '@/lib/charts/geometry';
import { formatShortDate } from '@/lib/format';

const HEIGHT = 220;
const LABEL_SIZE = 14;
/** The room that a date needs, in font sizes. The last one is moved inwards, towards its neighbour. */
const DATE_WIDTH = 6;
/** Beyond this, the axes would leave the lines no room. */
const MOST_LABEL_SCALE = 1.5;

export interface ChartLine {
  colour: Colour;
  isHollow?: boolean;
  /** In time order. */
  points: { at: number; value: number }[];
}

interface LineChartProps {
  lines: ChartLine[];
  ticks: number[];
  limits: number[];
  days: number;
  now: number;
  /** What the chart shows, in words. */
  summary: string;
  selectedAt: number | undefined;
  onTouch(at: number): void;
  onRelease(): void;
}

/** A circle as part of a path. An element for each of ninety points would cost a slow phone more than all the rest. */
function dot(x: number, y: number, radius: number): string {
  const half = `a${radius},${radius} 0 1 0`;
  return `M${x - radius},${y}${half} ${2 * radius},0${half} ${-2 * radius},0z`;
}

export function LineChart({
  lines,
  ticks,
  limits,
  days,
  now,
  summary,
  selectedAt,
  onTouch,
  onRelease,
}: LineChartProps): ReactElement {
  const colours = useColours();
  const [width, setWidth] = useState(0);
  const label = { fontSize: LABEL_SIZE * Math.min(useFontScale(), MOST_LABEL_SCALE) };
  const margin = { top: 12, right: 12, bottom: 14 + label.fontSize, left: 12 + 1.8 * label.fontSize };
  const { from, to } = periodOf(days, now);
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const plotWidth = width - margin.left - margin.right;
  const bottom = HEIGHT - margin.bottom;
  const x = (at: number): number => margin.left + ((at - from) / (to - from)) * plotWidth;
  const y = (value: number): number => bottom - ((value - low) / (high - low)) * (bottom - margin.top);
  const across = (value: number) => ({ x1: margin.left, x2: width - margin.right, y1: y(value), y2: y(value) });
  const dotRadius = Math.max(1.75, Math.min(4.5, plotWidth / days / 2.5));
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    onTouch(from + ((nativeEvent.locationX - margin.left) / plotWidth) * (to - from));

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
      onResponderRelease={onRelease}
    >
      {plotWidth > 0 && (
        <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
          <Svg width={width} height={HEIGHT}>
            {ticks.map((tick) => (
              <G key={tick}>
                <Line {...across(tick)} stroke={colours.line} />
                <SvgText
                  {...label}
                  x={margin.left - 8}
                  y={y(tick) + label.fontSize / 3}
                  textAnchor="end"
                  fill={colours.muted}
                >
                  {tick}
                </SvgText>
              </G>
            ))}
            {dayTicks(days, now, plotWidth / (DATE_WIDTH * label.fontSize)).map((at) => (
              <G key={at}>
                <Line x1={x(at)} x2={x(at)} y1={bottom} y2={bottom + 5} stroke={colours.outline} />
                <SvgText
                  {...label}
                  x={Math.min(x(at), width - 2 * label.fontSize)}
                  y={HEIGHT - 6}
                  textAnchor="middle"
                  fill={colours.muted}
                >
                  {formatShortDate(at)}
                </SvgText>
              </G>
            ))}
            {limits.map((limit) => (
              <Line key={limit} {...across(limit)} stroke={colours.danger} strokeWidth={1.5} strokeDasharray="6 5" />
            ))}
            {selectedAt !== undefined && (
              <Line x1={x(selectedAt)} x2={x(selectedAt)} y1={margin.top} y2={bottom} stroke={colours.outline} />
            )}
            {lines.map(({ colour, isHollow, points }) => (
              <G key={colour} stroke={colours[colour]} strokeWidth={2}>
                {unbrokenRuns(points).map((run, index) => (
                  <Polyline
                    key={index}
                    points={run.map(({ at, value }) => `${x(at)},${y(value)}`).join(' ')}
                    fill="none"
                    strokeLinejoin="round"
                  />
                ))}
                <Path
                  d={points.map(({ at, value }) => dot(x(at), y(value), at === selectedAt ? 5 : dotRadius)).join('')}
                  strokeWidth={1.5}
                  fill={colours[isHollow ? 'surface' : colour]}
                />
              </G>
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
}
