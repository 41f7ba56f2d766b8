import { useState } from 'react';

interface HeldOrder<Row> {
  rows: { row: Row; hasMoved: boolean }[];
  /** The true order differs from the one shown. */
  isBehind: boolean;
}

/** While `isHeld`, rows get their new content but keep their places, until `epoch` changes. */
export function useHeldOrder<Row extends { id: string }>(
  latest: readonly Row[],
  isHeld: boolean,
  epoch: string,
): HeldOrder<Row> {
  const [held, setHeld] = useState({ rows: latest, epoch });
  const follows = !isHeld || held.epoch !== epoch || held.rows.length === 0;
  if (follows && (held.rows !== latest || held.epoch !== epoch)) setHeld({ rows: latest, epoch });

  const order = follows ? latest : held.rows;
  const current = new Map(latest.map((row) => [row.id, row]));
  return {
    rows: order.map((row) => ({ row: current.get(row.id) ?? row, hasMoved: !current.has(row.id) })),
    isBehind: order.length !== latest.length || order.some((row, index) => row.id !== latest[index]?.id),
  };
}
