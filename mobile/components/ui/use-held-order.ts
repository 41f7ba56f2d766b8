import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { type Hold, useHeldValue, useMarkedBehind } from './use-hold';

export interface PlacedRow<Row> {
  row: Row;
  /** No longer in the list, but kept in its place. */
  hasMoved: boolean;
}

interface HeldOrderOptions {
  /** Held too, since its notice would push the rows down. */
  error?: unknown;
  /** For a list above another, which its first row would push down. */
  holdsWhenEmpty?: boolean;
}

/** While the list is held, its rows get their new content but keep their places. */
export function useHeldOrder<Row extends { id: string }>(
  latest: readonly Row[] | undefined,
  hold: Hold | undefined,
  { error, holdsWhenEmpty }: HeldOrderOptions = {},
): { rows: PlacedRow<Row>[]; error: unknown } {
  const epoch = hold?.epoch;
  const [held, setHeld] = useState({ rows: latest, epoch });
  const hasPlaces = holdsWhenEmpty ? held.rows !== undefined : Boolean(held.rows?.length);
  const isHeld = Boolean(hold?.isHeld) && held.epoch === epoch && hasPlaces;
  if (!isHeld && (!shallowEqual(held.rows, latest) || held.epoch !== epoch)) setHeld({ rows: latest, epoch });

  const order = (isHeld ? held.rows : latest) ?? [];
  const current = new Map(latest?.map((row) => [row.id, row]));
  useMarkedBehind(hold, order.length !== current.size || order.some((row, index) => row.id !== latest?.[index]?.id));
  return {
    rows: order.map((row) => ({ row: current.get(row.id) ?? row, hasMoved: !current.has(row.id) })),
    error: useHeldValue(error, isHeld),
  };
}
