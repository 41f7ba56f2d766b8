import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { type Colour, useColours } from '@/constants/theme';
import { dayTicks, periodOf, unbrokenRuns } from '@/lib/charts/geometry';
import { formatShortDate } from '@/lib/format';

const HEIGHT = 220;
const MARGIN = { top: 12, right: 22, bottom: 28, left: 38 };
const LABEL = { fontSize: 14, fontFamily: 'sans-serif' };
const WIDTH_PER_DATE = 76;

export interface ChartLine {
  colour: Colour;
  isHollow?: boolean;
  /** In time order. */
  points: { at: number; value: number; isMarked: boolean }[];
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
}: LineChartProps): ReactElement {
  const colours = useColours();
  const [width, setWidth] = useState(0);
  const { from, to } = periodOf(days, now);
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const plotWidth = width - MARGIN.left - MARGIN.right;
  const bottom = HEIGHT - MARGIN.bottom;
  const x = (at: number): number => MARGIN.left + ((at - from) / (to - from)) * plotWidth;
  const y = (value: number): number => bottom - ((value - low) / (high - low)) * (bottom - MARGIN.top);
  const across = (value: number) => ({ x1: MARGIN.left, x2: width - MARGIN.right, y1: y(value), y2: y(value) });
  const dotRadius = Math.max(1.75, Math.min(4.5, plotWidth / days / 2.5));
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    onTouch(from + ((nativeEvent.locationX - MARGIN.left) / plotWidth) * (to - from));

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
    >
      {plotWidth > 0 && (
        <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
          <Svg width={width} height={HEIGHT}>
            {ticks.map((tick) => (
              <G key={tick}>
                <Line {...across(tick)} stroke={colours.line} />
                <SvgText {...LABEL} x={MARGIN.left - 8} y={y(tick) + 5} textAnchor="end" fill={colours.muted}>
                  {tick}
                </SvgText>
              </G>
            ))}
            {dayTicks(days, now, Math.max(2, Math.floor(plotWidth / WIDTH_PER_DATE) + 1)).map((at) => (
              <G key={at}>
                <Line x1={x(at)} x2={x(at)} y1={bottom} y2={bottom + 5} stroke={colours.outline} />
                <SvgText
                  {...LABEL}
                  x={Math.min(x(at), width - 28)}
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
              <Line x1={x(selectedAt)} x2={x(selectedAt)} y1={MARGIN.top} y2={bottom} stroke={colours.outline} />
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
                {points.map(({ at, value, isMarked }, index) => (
                  <G key={index}>
                    <Circle
                      cx={x(at)}
                      cy={y(value)}
                      r={at === selectedAt ? 5 : dotRadius}
                      strokeWidth={1.5}
                      fill={colours[isHollow ? 'surface' : colour]}
                    />
                    {isMarked && (
                      <Circle cx={x(at)} cy={y(value)} r={9} fill="none" stroke={colours.danger} strokeWidth={2.5} />
                    )}
                  </G>
                ))}
              </G>
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
}
