import { memo, type ReactElement } from 'react';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';

import type { Colour, Colours } from '@/constants/theme';
import type { ChartedCourse } from '@/lib/charts/course';
import { dayTicks } from '@/lib/charts/geometry';
import { formatShortDate } from '@/lib/format';

import { Canvas, LABEL_SIZE, type Stack, xOf } from './canvas';

export const MARKS_HEIGHT = 44;
export const AXIS_HEIGHT = 24;
const DATE_WIDTH = 72;

const TRIANGLE = 'm0 -5l5.5 9.5h-11z';
const DISC = 'm-3.5 0a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0z';

interface Symbol {
  /** A path around the pen's position. Each differs in shape or fill, so that it is told apart in grey. */
  shape: string;
  colour: Colour;
  isHollow?: boolean;
  opacity?: number;
}

const SYMBOLS = {
  high: { shape: TRIANGLE, colour: 'danger' },
  low: { shape: TRIANGLE, colour: 'warning', isHollow: true },
  medication: { shape: 'm0 -5l5 5l-5 5l-5 -5z', colour: 'link' },
  visit: { shape: DISC, colour: 'outline' },
  missed: { shape: DISC, colour: 'outline', isHollow: true },
  stay: { shape: 'm-3 -6h6v12h-6z', colour: 'outline', opacity: 0.35 },
  range: { shape: 'm-7 -3h14v6h-14z', colour: 'primary', opacity: 0.15 },
  target: { shape: 'm-7 0h5m4 0h5', colour: 'ink' },
  triggered: { shape: 'm-5 0a5 5 0 1 0 10 0a5 5 0 1 0 -10 0z', colour: 'danger', isHollow: true },
} satisfies Record<string, Symbol>;
export type SymbolName = keyof typeof SYMBOLS;

function Drawn({ name, x, y, colours }: { name: SymbolName; x: number; y: number; colours: Colours }): ReactElement {
  const { shape, colour, isHollow, opacity }: Symbol = SYMBOLS[name];
  const paint = { stroke: colours[colour], fill: colours[isHollow ? 'surface' : colour], opacity };
  return <Path d={`M${x} ${y}${shape}`} {...paint} strokeWidth={1.5} strokeLinejoin="round" />;
}

export function LegendSymbol({ name, colours }: { name: SymbolName; colours: Colours }): ReactElement {
  return (
    <Svg width={16} height={14}>
      <Drawn name={name} x={8} y={7} colours={colours} />
    </Svg>
  );
}

function symbolOf(mark: ChartedCourse['marks'][number]): SymbolName {
  if (mark.type === 'alert') return mark.alert.severity;
  if (mark.type === 'visit') return mark.status === 'no_show' || mark.status === 'aborted' ? 'missed' : 'visit';
  return 'medication';
}

/** The symbols that these charts use. */
export function legendOf(course: ChartedCourse, extras: Record<'target' | 'triggered', boolean>): SymbolName[] {
  const marked = (['high', 'low', 'medication', 'visit', 'missed'] as const).filter((name) =>
    course.marks.some((mark) => symbolOf(mark) === name),
  );
  const others = { ...extras, stay: course.stays.length > 0, range: true };
  return [...marked, ...(['stay', 'range', 'target', 'triggered'] as const).filter((name) => others[name])];
}

const MARK_LINES = { alert: 9, note: 23, visit: 36 };

export const MarksPlot = memo(function MarksPlot({ stack }: { stack: Stack }): ReactElement {
  // A high alert is drawn last, over any low one of the same morning.
  const marks = [...stack.course.marks].sort((a, b) => Number(symbolOf(a) === 'high') - Number(symbolOf(b) === 'high'));
  return (
    <Canvas stack={stack} height={MARKS_HEIGHT}>
      {marks.map((mark) => (
        <Drawn
          key={mark.id}
          name={symbolOf(mark)}
          x={xOf(stack, Date.parse(mark.at))}
          y={MARK_LINES[mark.type]}
          colours={stack.colours}
        />
      ))}
    </Canvas>
  );
});

export const TimeAxis = memo(function TimeAxis({ stack }: { stack: Stack }): ReactElement {
  const { course, width, colours } = stack;
  return (
    <Svg width={width} height={AXIS_HEIGHT}>
      {dayTicks(course.days.length, course.to - 1, width / DATE_WIDTH).map((at) => (
        <G key={at}>
          <Line
            x1={xOf(stack, at)}
            x2={xOf(stack, at)}
            y1={AXIS_HEIGHT - 4}
            y2={AXIS_HEIGHT}
            stroke={colours.outline}
          />
          <SvgText
            x={Math.min(xOf(stack, at), width - 2 * LABEL_SIZE)}
            y={15}
            fontSize={LABEL_SIZE}
            textAnchor="middle"
            fill={colours.muted}
          >
            {formatShortDate(at)}
          </SvgText>
        </G>
      ))}
    </Svg>
  );
});
