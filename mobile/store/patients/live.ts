import { DASHBOARD_ROUTES } from '@telehf/domain/dashboard/routes';
import type { RouteInput } from '@telehf/domain/route';
import type { ServerMessage } from '@telehf/domain/socket';
import { MINUTE, SECOND } from '@telehf/domain/time';
import { useMemo } from 'react';

import { useServerMessages } from '@/lib/realtime/use-server-messages';
import { request } from '@/store/api/request';
import { type AppDispatch, type Thunk, useAppDispatch, useReload } from '@/store/core';
import { api, PATIENT_LISTS, patientTags, type Tag } from '@/store/core/api';

import { patientCache, patientEndpoints } from './endpoints';

/** For a query's options. Specialists are not told of normal readings, so their screens also look by themselves. */
export const KEPT_FRESH = { pollingInterval: MINUTE };

/** The first change shows at once. In a busy morning the later ones are gathered for this long. */
const TIME_BETWEEN_RELOADS = 1.5 * SECOND;

/** Fetches a page's new order, and of its rows only those that have changed or are new to it. */
const updatePage =
  (input: RouteInput<typeof DASHBOARD_ROUTES.listPatients>, changed: readonly string[]): Thunk =>
  async (dispatch, getState) => {
    const { select, initiate } = patientEndpoints.patients;
    // A load that is under way may have begun before the change.
    await dispatch(patientCache.getRunningQueryThunk('patients', input));
    const { data: page, isSuccess, requestId } = select(input)(getState());
    const kept = page?.items.filter(({ id }) => !changed.includes(id)) ?? [];
    const query = { ...input.query, known: kept.map(({ id }) => id).join() };
    const update = isSuccess ? (await dispatch(request(DASHBOARD_ROUTES.listPatients, { query }))).data : undefined;
    // A whole load that began in the meantime knows better.
    if (select(input)(getState()).requestId !== requestId) return;
    if (!update?.order) return void dispatch(initiate(input, { subscribe: false, forceRefetch: true }));

    const rows = new Map([...kept, ...update.items].map((row) => [row.id, row]));
    const items = update.order.flatMap((id) => rows.get(id) ?? []);
    dispatch(patientCache.updateQueryData('patients', input, () => ({ items, next: update.next })));
  };

const reload =
  (changed: string[], tags: Tag[]): Thunk<Promise<unknown>> =>
  (dispatch, getState) => {
    dispatch(api.util.invalidateTags([PATIENT_LISTS, ...tags, ...changed.flatMap((id) => patientTags({ id }))]));
    const pages = patientCache.selectCachedArgsForQuery(getState(), 'patients');
    return Promise.all(pages.map((input) => dispatch(updatePage(input, changed))));
  };

function followChanges(dispatch: AppDispatch): (message: ServerMessage) => void {
  const changed = new Set<string>();
  let mayConcernTasks = false;
  let isGathering = false;
  function reloadChanged(): void {
    isGathering = changed.size > 0;
    if (!isGathering) return;
    const reloading = dispatch(reload([...changed], mayConcernTasks ? ['Tasks'] : []));
    changed.clear();
    mayConcernTasks = false;
    setTimeout(() => void reloading.finally(reloadChanged), TIME_BETWEEN_RELOADS);
  }
  return (message) => {
    if (message.type === 'alert.new') changed.add(message.alert.patient_id);
    if (message.type === 'patient.changed') {
      changed.add(message.patient_id);
      mayConcernTasks = true;
    }
    if (!isGathering) reloadChanged();
  };
}

/** Reloads whatever is on screen about a patient when the server tells of a change to them. */
export function useLivePatients(): void {
  const dispatch = useAppDispatch();
  const follow = useMemo(() => followChanges(dispatch), [dispatch]);
  useServerMessages(follow, useReload('Patients'));
}
