import type { ReactElement, ReactNode } from 'react';
import { FlatList, type ScrollViewProps, View } from 'react-native';

import type { Revealer } from './reveal';

const FIRST_ROWS = 2;
/** In screens: the visible one, and three on either side. Keyboards and screen readers scroll on into them. */
const DRAWN_HEIGHT = 7;

export interface Rows<Row> {
  rows: readonly Row[];
  keyOf(row: Row): string;
  draw(row: Row): ReactNode;
  /** Stands below the last row. */
  after?: ReactNode;
  onEndReached?(): void;
}

interface LongListProps<Row> extends Rows<Row>, Pick<ScrollViewProps, 'refreshControl'> {
  scrolling: Revealer['scrolling'];
  /** The classes that centre a row in the screen's column. */
  column: string;
  bottomInset: number;
  /** Stands above the first row. */
  children: ReactElement;
}

/** A screen's scrolling part, when it ends in many cards. Only those near the visible ones are drawn. */
export function LongList<Row>(props: LongListProps<Row>): ReactElement {
  const { rows, keyOf, draw, after, onEndReached, refreshControl, column, bottomInset, children } = props;
  const { ref, ...scrolling } = props.scrolling;
  const spaced = (content: ReactNode): ReactElement => <View className={`gap-4 px-4 pb-4 ${column}`}>{content}</View>;
  return (
    <FlatList
      {...{ ...scrolling, onEndReached, refreshControl }}
      ref={(list) => ref(list && { scrollTo: ({ y, animated }) => list.scrollToOffset({ offset: y, animated }) })}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => spaced(draw(item))}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={2 * FIRST_ROWS}
      windowSize={DRAWN_HEIGHT}
      ListHeaderComponent={children}
      ListFooterComponent={after ? spaced(after) : null}
    />
  );
}
