import { skipToken } from '@reduxjs/toolkit/query';
import { type PatientsQuery, patientsQuery, type PatientSummary } from '@telehf/domain/dashboard/schemas';
import type { Page } from '@telehf/domain/wire';
import { useCallback, useState } from 'react';

import { useParams, useSetParams } from '@/lib/navigation';
import { useSearchText } from '@/lib/staff/use-search-text';
import { useKeptText } from '@/store/drafts/hooks';
import { usePatientsQuery } from '@/store/patients/endpoints';
import { KEPT_FRESH } from '@/store/patients/live';
import { useAccount } from '@/store/session';

const PAGE_SIZE = 25;
const placeInList = patientsQuery.pick({ region: true, assistant_id: true, view: true, urgency: true, cursor: true });

export type Filters = Pick<PatientsQuery, 'region' | 'assistant_id' | 'view' | 'urgency'>;

/** The alert under review, and a patient's row. */
type Selection = { alert?: string; row?: string };

export interface PatientList {
  filters: Filters;
  typed: string;
  /** What is searched for, once typing has paused. */
  q: string | undefined;
  /** By more than the view. */
  isNarrowed: boolean;
  /** Whether the view is in the order of the alerts. */
  isRanked: boolean;
  /** Whether a row opens its alert, if it has one, and not the record. */
  opensAlerts: boolean;
  isFirstPage: boolean;
  /** Differs for each search, filter and page. */
  key: string;
  query: { data?: Page<PatientSummary>; error?: unknown; refetch(): Promise<{ data?: Page<PatientSummary> }> };
  /** The patients whose alerts are next in turn: this page's, behind the one who heads the whole list. */
  inTurn: PatientSummary[];
  reloadInTurn(): Promise<PatientSummary[]>;
  loadedAt: number | undefined;
  selection: Selection;
  filter(change: Filters): void;
  search(typed: string): void;
  clear(): void;
  turnTo(cursor: string): void;
  /** To the page before, or after a reload to the first. */
  turnBack(): void;
  knowsPageBefore: boolean;
  select(selection: Selection): void;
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
  const q = useSearchText(typed);
  const monitors = useAccount().role !== 'assistant';
  const isRanked = [undefined, 'all', 'alerts'].includes(filters.view);
  const [pageBefore, setPageBefore] = useState<Record<string, string | undefined>>({});

  const request = { ...filters, cursor, q, limit: PAGE_SIZE };
  const { currentData, error, refetch, fulfilledTimeStamp } = usePatientsQuery({ query: request }, KEPT_FRESH);
  const head = usePatientsQuery(
    cursor ? { query: { ...request, cursor: undefined, limit: 1 } } : skipToken,
    KEPT_FRESH,
  );
  const select = useCallback(({ alert, row }: Selection) => setParams({ alert, row }), [setParams]);
  const filter = (change: Filters): void => setParams({ ...change, cursor: undefined });

  return {
    filters,
    typed,
    q: request.q,
    isNarrowed: Boolean(request.q) || Boolean(filters.region ?? filters.assistant_id ?? filters.urgency),
    isRanked,
    opensAlerts: monitors && isRanked,
    isFirstPage: !cursor,
    key: JSON.stringify(request),
    query: { data: currentData, error, refetch },
    inTurn: cursor && !head.currentData ? [] : [head.currentData, currentData].flatMap((page) => page?.items ?? []),
    async reloadInTurn() {
      const pages = await Promise.all(cursor ? [head.refetch(), refetch()] : [refetch()]);
      return pages.flatMap(({ data }) => data?.items ?? []);
    },
    loadedAt: fulfilledTimeStamp,
    selection: address,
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
  };
}
