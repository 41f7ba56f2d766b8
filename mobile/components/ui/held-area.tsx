import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Role, View } from 'react-native';

import { Button } from './button';
import type { PlacedRow } from './use-held-order';
import { type Hold, useHeldValue, useMarkedBehind } from './use-hold';

interface Pointing {
  hold: Hold;
  /** The row that the pointer or the finger is on, or was on last. */
  rowId: string | undefined;
  pointAt(rowId: string): void;
}

const PointingContext = createContext<Pointing | undefined>(undefined);

export function useSurroundingHold(): Hold | undefined {
  return useContext(PointingContext)?.hold;
}

/** Holds its lists for as long as a pointer or a finger is on it. */
export function HeldArea({
  hold,
  className,
  children,
}: {
  hold: Hold;
  className?: string;
  children: ReactNode;
}): ReactElement {
  const [rowId, pointAt] = useState<string>();
  const take = (): void => hold.setHeld(true);
  function letGo(): void {
    hold.setHeld(false);
    pointAt(undefined);
  }
  const [epoch, setEpoch] = useState(hold.epoch);
  if (epoch !== hold.epoch) {
    setEpoch(hold.epoch);
    pointAt(undefined);
  }
  return (
    <View
      className={className}
      onPointerEnter={take}
      onPointerMove={take}
      onPointerLeave={letGo}
      onTouchStart={take}
      onTouchEnd={letGo}
      onTouchCancel={letGo}
    >
      <PointingContext value={{ hold, rowId: hold.isHeld ? rowId : undefined, pointAt }}>{children}</PointingContext>
    </View>
  );
}

interface HeldRowProps {
  row: { id: string };
  isFrozen: boolean;
  role?: Role;
  children: ReactNode;
}

function HeldRow(props: HeldRowProps): ReactElement {
  const { row, isFrozen, role } = props;
  const pointing = useContext(PointingContext);
  const shown = useHeldValue(props, isFrozen);
  useMarkedBehind(pointing?.hold, shown.row !== row && JSON.stringify(shown.row) !== JSON.stringify(row));
  const point = (): void => pointing?.pointAt(row.id);
  return (
    <View role={role} onPointerEnter={point} onPointerMove={point} onTouchStart={point}>
      {shown.children}
    </View>
  );
}

interface HeldRowsProps<Row> {
  rows: PlacedRow<Row>[];
  role?: Role;
  /** No update changes a row's size, so none has to wait. */
  keepsSize?: boolean;
  children(row: Row, hasMoved: boolean): ReactNode;
}

/** The rows before the one pointed at also keep their content, since a change of size would move it. */
export function HeldRows<Row extends { id: string }>({
  rows,
  role,
  keepsSize,
  children,
}: HeldRowsProps<Row>): ReactNode {
  const rowId = useContext(PointingContext)?.rowId;
  const place = rows.findIndex(({ row }) => row.id === rowId);
  return rows.map(({ row, hasMoved }, index) => (
    <HeldRow
      key={row.id}
      {...{ row, role }}
      isFrozen={!keepsSize && rowId !== undefined && (place < 0 || index < place)}
    >
      {children(row, hasMoved)}
    </HeldRow>
  ));
}

/** For something live above a held list: its content follows the server, but its height waits. */
export function HeldHeight({ isHeld, children }: { isHeld: boolean; children: ReactNode }): ReactElement {
  const [measured, setMeasured] = useState<number>();
  const height = useHeldValue(measured, isHeld);
  return (
    <View style={isHeld && height ? { height, overflow: height === measured ? 'visible' : 'hidden' } : undefined}>
      <View onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.height)}>{children}</View>
    </View>
  );
}

export function ShowChanges({ isFloating, onPress }: { isFloating?: boolean; onPress(): void }): ReactElement {
  const button = <Button icon="refresh-cw" label={useTranslation().t('staff.list.held')} onPress={onPress} />;
  return isFloating ? <View className="absolute bottom-4 self-center rounded-[12px] shadow-lg">{button}</View> : button;
}
