import type { ReactElement, ReactNode } from 'react';
import { type GestureResponderEvent, View, type ViewProps } from 'react-native';

import type { CourseDay } from '@/lib/charts/course';

import { type Stack, xOf } from './canvas';

export const LABEL_WIDTH = 132;

/** The one cursor that all rows share. */
export interface Cursor {
  day: CourseDay;
  /** A mouse shows a day for as long as it is over it. */
  onHover(index: number | undefined): void;
  onChoose(index: number): void;
}

interface ChartRowProps extends ViewProps {
  stack: Stack;
  cursor: Cursor;
  height: number;
  label: ReactNode;
  isLabelAbove: boolean;
}

export function ChartRow({
  stack,
  cursor,
  height,
  label,
  isLabelAbove,
  children,
  ...plot
}: ChartRowProps): ReactElement {
  const { days } = stack.course;
  function dayAt(x: number): number {
    const index = days.findIndex(({ to }) => x < xOf(stack, to));
    return index < 0 ? days.length - 1 : index;
  }
  const touch = ({ nativeEvent }: GestureResponderEvent): void => cursor.onChoose(dayAt(nativeEvent.locationX));
  const { from, to, readings } = cursor.day;
  const left = xOf(stack, readings.at(-1)?.at ?? (from + to) / 2);

  return (
    <View className={`border-t border-line ${isLabelAbove ? '' : 'flex-row'}`}>
      <View
        className={isLabelAbove ? 'flex-row flex-wrap items-baseline justify-between gap-x-2' : 'justify-center'}
        style={!isLabelAbove && { width: LABEL_WIDTH }}
      >
        {label}
      </View>
      <View
        {...plot}
        style={{ width: stack.width, minHeight: height }}
        onPointerMove={({ nativeEvent }) =>
          nativeEvent.pointerType === 'mouse' && cursor.onHover(dayAt(nativeEvent.offsetX))
        }
        onPointerLeave={() => cursor.onHover(undefined)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
          {children}
          <View
            style={{
              position: 'absolute',
              top: plot.role === 'slider' ? height - 6 : -1,
              bottom: 0,
              left: left - 0.5,
              width: 1,
              backgroundColor: stack.colours.ink,
            }}
          />
        </View>
      </View>
    </View>
  );
}
