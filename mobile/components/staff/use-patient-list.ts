import { skipToken } from '@reduxjs/toolkit/query';
import { type PatientsQuery, patientsQuery, type PatientSummary } from '@telehf/domain/dashboard/schemas';
import type { Page } from '@telehf/domain/wire';
import { useCallback, useEffect, useState } from 'react';

import { useParams, useSetParams } from '@/lib/navigation';
import { useKeptText } from '@/store/drafts/hooks';
import { usePatientsQuery } from '@/store/patients/endpoints';
import { KEPT_FRESH } from '@/store/patients/live';

const PAGE_SIZE = 25;
const TYPING_PAUSE = 200;
const placeInList = patientsQuery.pick({ region: true, assistant_id: true, view: true, urgency: true, cursor: true });

export type Filters = Pick<PatientsQuery, 'region' | 'assistant_id' | 'view' | 'urgency'>;

export interface PatientList {
  filters: Filters;
  typed: string;
  /** What is searched for, once typing has paused. */
  q: string | undefined;
  /** By more than the view. */
  isNarrowed: boolean;
  /** Whether the view is in the order of the alerts, so that a row opens its alert. */
  isRanked: boolean;
  isFirstPage: boolean;
  /** Differs for each search, filter and page. */
  key: string;
  query: { data?: Page<PatientSummary>; error?: unknown; refetch(): Promise<{ data?: Page<PatientSummary> }> };
  /** The patients whose alerts are next in turn: this page's, behind the one who heads the whole list. */
  inTurn: PatientSummary[];
  reloadInTurn(): Promise<PatientSummary[]>;
  loadedAt: number | undefined;
  selectedAlertId: string | undefined;
  filter(change: Filters): void;
  search(typed: string): void;
  clear(): void;
  turnTo(cursor: string): void;
  /** To the page before, or after a reload to the first. */
  turnBack(): void;
  knowsPageBefore: boolean;
  select(alertId: string | undefined): void;
  /** Selects an alert of the first page, and turns to it. */
  startAt(alertId: string): void;
}

/**
 * The list as the address describes it, so that a reload or the lock returns to the same place.
 * Only the search text stays out of it: a name must not end up in the browser's history.
 */
export function usePatientList(): PatientList {
  const address = useParams<'Patients'>();
  const setParams = useSetParams<'Patients'>();
  const { cursor, ...filters } = placeInList.safeParse(address).data ?? {};
  const [typed, setTyped] = useKeptText('searches', 'patients');
  const [q, setQ] = useState(typed);
  const [pageBefore, setPageBefore] = useState<Record<string, string | undefined>>({});
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  const request = { ...filters, cursor, q: q.trim() || undefined, limit: PAGE_SIZE };
  const { currentData, error, refetch, fulfilledTimeStamp } = usePatientsQuery({ query: request }, KEPT_FRESH);
  const head = usePatientsQuery(
    cursor ? { query: { ...request, cursor: undefined, limit: 1 } } : skipToken,
    KEPT_FRESH,
  );
  const select = useCallback((alert: string | undefined) => setParams({ alert }), [setParams]);
  const filter = (change: Filters): void => setParams({ ...change, cursor: undefined });

  return {
    filters,
    typed,
    q: request.q,
    isNarrowed: Boolean(request.q) || Boolean(filters.region ?? filters.assistant_id ?? filters.urgency),
    isRanked: [undefined, 'all', 'alerts'].includes(filters.view),
    isFirstPage: !cursor,
    key: JSON.stringify(request),
    query: { data: currentData, error, refetch },
    inTurn: cursor && !head.currentData ? [] : [head.currentData, currentData].flatMap((page) => page?.items ?? []),
    async reloadInTurn() {
      const pages = await Promise.all(cursor ? [head.refetch(), refetch()] : [refetch()]);
      return pages.flatMap(({ data }) => data?.items ?? []);
    },
    loadedAt: fulfilledTimeStamp,
    selectedAlertId: address.alert,
    filter,
    search(text) {
      setTyped(text);
      if (cursor) filter({});
    },
    clear() {
      setTyped('');
      filter({ region: undefined, assistant_id: undefined, urgency: undefined });
    },
    turnTo(next) {
      setPageBefore({ ...pageBefore, [next]: cursor });
      setParams({ cursor: next });
    },
    turnBack: () => setParams({ cursor: cursor && pageBefore[cursor] }),
    knowsPageBefore: cursor !== undefined && cursor in pageBefore,
    select,
    startAt: (alert) => setParams({ alert, cursor: undefined }),
  };
}
