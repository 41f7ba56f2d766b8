import { type ReactElement, type ReactNode, type Ref, useMemo, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { useFontScale } from './font-scale';
import { Text, type TextProps, useLineHeight } from './text';
import { useGuardedPress } from './touchable';

export interface Column<Name extends string = string> {
  name: Name;
  title: string;
  /** At the usual text size. A column that `grows` shares what is left over. */
  width: number;
  grows?: number;
  /** When room is short, the highest numbers go first. A column without one always stays. */
  dispensable?: number;
  isNumber?: boolean;
}

const EDGE = 12;

/** The columns that fit, at the reader's text size. */
export function useFittingColumns<Name extends string>(columns: Column<Name>[], room: number): Column<Name>[] {
  const scale = useFontScale();
  return useMemo(() => {
    const widthUpTo = (most: number): number =>
      columns.reduce((sum, { width, dispensable = 0 }) => sum + (dispensable <= most ? width * scale : 0), 2 * EDGE);
    return columns
      .filter(({ dispensable }) => !dispensable || widthUpTo(dispensable) <= room)
      .map((column) => ({ ...column, width: column.width * scale }));
  }, [columns, room, scale]);
}

interface CellProps {
  column: Column;
  role?: 'cell' | 'columnheader';
  children: ReactNode;
}

function Cell({ column: { width, grows = 0, isNumber }, role = 'cell', children }: CellProps): ReactElement {
  return (
    <View
      role={role}
      className={`min-w-0 justify-center overflow-hidden ${isNumber ? 'items-end pr-3' : 'px-1.5'}`}
      style={{ flexBasis: width, flexGrow: grows, flexShrink: grows }}
    >
      {children}
    </View>
  );
}

/** Cut short, so that no update changes a row's height. A clamp prefers to cut between words. */
export function CellText({
  variant = 'small',
  hasTwoLines,
  ...text
}: TextProps & { hasTwoLines?: boolean }): ReactElement {
  return (
    <Text
      variant={variant}
      className={hasTwoLines ? 'line-clamp-2' : 'line-clamp-1'}
      style={{ fontVariant: ['tabular-nums'] }}
      {...text}
    />
  );
}

interface TwoLinesProps {
  first: string;
  second?: string | null;
  variant?: TextProps['variant'];
}

/** Without a second line, the first may run over both. */
export function TwoLines({ first, second, variant }: TwoLinesProps): ReactElement {
  return (
    <>
      <CellText variant={variant} hasTwoLines={!second}>
        {first}
      </CellText>
      {second ? <CellText colour="muted">{second}</CellText> : null}
    </>
  );
}

interface TableRowProps<Name extends string> {
  columns: Column<Name>[];
  cells: Record<Name, ReactNode>;
  isSelected?: boolean;
  /** A fuller name than the first cell's text. */
  label?: string;
  /** Is given the first cell, which stands for the row to the keyboard and to screen readers. */
  ref?: Ref<View>;
  onPress(): void;
}

export function TableRow<Name extends string>(props: TableRowProps<Name>): ReactElement {
  const { columns, cells, isSelected = false, label, ref, onPress } = props;
  const press = useGuardedPress(onPress);
  const height = 2 * useLineHeight('small') + 4;
  return (
    <Pressable role="row" accessible={false} tabIndex={-1} onPress={press}>
      <View
        className={`flex-row border-b border-l-[3px] border-b-line ${isSelected ? 'border-l-link bg-info-soft' : 'border-l-transparent web:hover:bg-subtle'}`}
        style={{ height, paddingLeft: EDGE - 3, paddingRight: EDGE }}
      >
        {columns.map((column, index) => (
          <Cell key={column.name} column={column}>
            {index === 0 ? (
              <Pressable
                ref={ref}
                role="button"
                aria-label={label}
                aria-current={isSelected}
                className="grow justify-center"
                onPress={press}
              >
                {cells[column.name]}
              </Pressable>
            ) : (
              cells[column.name]
            )}
          </Cell>
        ))}
      </View>
    </Pressable>
  );
}

interface TableProps {
  label: string;
  columns: Column[];
  children: ReactNode;
}

/** It scrolls below its headings, and goes back to the top when its `key` changes. */
export function Table({ label, columns, children }: TableProps): ReactElement {
  return (
    <View role="table" aria-label={label} className="shrink bg-surface">
      <ScrollView stickyHeaderIndices={[0]} className="web:scroll-pt-8">
        <View role="row">
          <View className="flex-row border-b border-line bg-page py-1.5" style={{ paddingHorizontal: EDGE }}>
            {columns.map((column) => (
              <Cell key={column.name} role="columnheader" column={column}>
                <CellText variant="caption" colour="muted">
                  {column.title}
                </CellText>
              </Cell>
            ))}
          </View>
        </View>
        <View role="rowgroup">{children}</View>
      </ScrollView>
    </View>
  );
}

/** Gives its children its own width, once that is known. A hidden screen keeps the last. */
export function WithWidth({ children }: { children(width: number): ReactNode }): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View className="flex-1" onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      {width > 0 && children(width)}
    </View>
  );
}
