import type { Alert } from '@telehf/domain/alerts/schemas';
import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { PlacedRow } from '@/components/ui/use-held-order';
import { useShortcut } from '@/components/ui/use-shortcut';
import { navigate } from '@/lib/navigation';
import { nextAlert } from '@/lib/staff/next-alert';

import type { PatientList } from './use-patient-list';

interface Triage {
  selected: PatientSummary | undefined;
  /** The alert that the key for the next row would open. */
  upcomingAlertId: string | undefined;
  /** Whenever this rises, the review takes the focus. At 0 it is the selected row's. */
  reviewFocus: number;
  selectedRow: RefObject<View | null>;
  /** Takes the focus when there is no row or review to take it. */
  summary: RefObject<View | null>;
  openAlert(alertId: string): void;
  openRow(patient: PatientSummary): void;
  closeReview(): void;
  openNext(handled: Alert): Promise<void>;
}

/** Working down the table at a desk: which row is selected, which alert is open beside it, and where the focus is. */
export function useTriage(list: PatientList, placed: PlacedRow<PatientSummary>[], afterAction: () => void): Triage {
  const { select, opensAlerts } = list;
  const { alert: alertId, row: rowId } = list.selection;
  const [reviewFocus, setReviewFocus] = useState(1);
  const selectedRow = useRef<View>(null);
  const summary = useRef<View>(null);
  const shownAlertId = useRef(alertId);
  useEffect(() => void (shownAlertId.current = alertId));
  useEffect(() => void (reviewFocus === 0 && selectedRow.current?.focus()), [reviewFocus, alertId, rowId]);

  const isSelected = ({ id, alerts }: PatientSummary): boolean =>
    id === rowId || alerts.some((alert) => alert.id === alertId);
  const rows = placed.filter(({ row, hasMoved }) => !hasMoved || isSelected(row)).map(({ row }) => row);
  const place = rows.findIndex(isSelected);
  const alertOf = (patient: PatientSummary | undefined): string | undefined =>
    opensAlerts ? patient?.alerts[0]?.id : undefined;

  const openAlert = useCallback(
    (alert: string) => {
      select({ alert });
      setReviewFocus((count) => count + 1);
    },
    [select],
  );

  const openRow = useCallback(
    ({ id, alerts: [alert] }: PatientSummary) => {
      if (opensAlerts && alert) return openAlert(alert.id);
      select({ row: id });
      navigate('Patient', { id });
    },
    [opensAlerts, openAlert, select],
  );

  function step(by: 1 | -1, isTyping: boolean): void {
    const row = rows[place < 0 ? 0 : place + by];
    const alert = alertOf(row);
    const nextPage = list.query.data?.next;
    if (row) select({ alert, row: row.id });
    else if (by > 0 && nextPage) list.turnTo(nextPage);
    else if (by < 0 && !list.isFirstPage) list.turnBack();
    setReviewFocus(isTyping && alert ? reviewFocus + 1 : 0);
  }

  const leaveReview = (): void => (selectedRow.current ?? summary.current)?.focus();

  function closeReview(): void {
    leaveReview();
    select({ row: rows[place]?.id });
  }

  async function openNext(alert: Alert): Promise<void> {
    const listed = rows.map(({ id }) => id);
    const inTurn = await list.reloadInTurn();
    afterAction();
    // The user may have chosen another in the meantime.
    if (shownAlertId.current !== alert.id) return;
    const next = nextAlert(inTurn, { alert, listed });
    if (next) return openAlert(next);
    select({});
    summary.current?.focus();
  }

  useShortcut('next', ({ isTyping }) => step(1, isTyping));
  useShortcut('previous', ({ isTyping }) => step(-1, isTyping));
  useShortcut('leave', ({ isTyping }) => (isTyping ? leaveReview() : closeReview()));

  const upcomingAlertId = alertId && place >= 0 ? alertOf(rows[place + 1]) : undefined;
  const selected = rows[place];
  return { selected, upcomingAlertId, reviewFocus, selectedRow, summary, openAlert, openRow, closeReview, openNext };
}
