import type { ReactElement, ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Colours } from '@/constants/theme';
import type { ChartedCourse } from '@/lib/charts/course';

/** Room for the numbers at the left of a chart, and for a ring around the last point. */
export const MARGIN = { left: 32, right: 8 };
export const LABEL_SIZE = 11;

/** What all rows of one stack of charts have in common, on the screen or on paper. */
export interface Stack {
  course: ChartedCourse;
  width: number;
  colours: Colours;
}

export function xOf({ course: { from, to }, width }: Stack, at: number): number {
  return MARGIN.left + ((at - from) / (to - from)) * (width - MARGIN.left - MARGIN.right);
}

export function acrossSpan(stack: Stack, { from, to }: { from: number; to: number }): { x: number; width: number } {
  return { x: xOf(stack, from), width: xOf(stack, to) - xOf(stack, from) };
}

/** A row's picture. Hospital stays and changes of medication run through every row, so that their effect shows. */
export function Canvas({
  stack,
  height,
  children,
}: {
  stack: Stack;
  height: number;
  children: ReactNode;
}): ReactElement {
  const { course, width, colours } = stack;
  const doses = course.marks.filter((mark) => mark.type === 'note');
  return (
    <Svg width={width} height={height}>
      {course.stays.map((stay) => (
        <Rect key={stay.event.id} {...acrossSpan(stack, stay)} height={height} fill={colours.outline} opacity={0.22} />
      ))}
      <Path
        d={doses.map(({ at }) => `M${xOf(stack, Date.parse(at))} 0v${height}`).join('')}
        stroke={colours.link}
        strokeDasharray="2 3"
      />
      {children}
    </Svg>
  );
}
