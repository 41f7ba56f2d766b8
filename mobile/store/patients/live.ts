import type { ServerMessage } from '@telehf/domain/socket';
import { MINUTE, SECOND } from '@telehf/domain/time';
import { useMemo } from 'react';

import { useServerMessages } from '@/lib/realtime/use-server-messages';
import { type AppDispatch, useAppDispatch, useReload } from '@/store/core';
import { api, PATIENT_LISTS, patientTags } from '@/store/core/api';

/** For a query's options. Specialists are not told of normal readings, so their screens also look by themselves. */
export const KEPT_FRESH = { pollingInterval: MINUTE };

/** The first change shows at once. In a busy morning the later ones are gathered for this long. */
const TIME_BETWEEN_RELOADS = 1.5 * SECOND;

function followChanges(dispatch: AppDispatch): (message: ServerMessage) => void {
  const changed = new Set<string>();
  let isGathering = false;
  function reloadChanged(): void {
    isGathering = changed.size > 0;
    if (!isGathering) return;
    dispatch(api.util.invalidateTags([PATIENT_LISTS, ...[...changed].flatMap((id) => patientTags({ id }))]));
    changed.clear();
    setTimeout(reloadChanged, TIME_BETWEEN_RELOADS);
  }
  return (message) => {
    if (message.type === 'alert.new') changed.add(message.alert.patient_id);
    if (message.type === 'patient.changed') changed.add(message.patient_id);
    if (!isGathering) reloadChanged();
  };
}

/** Reloads whatever is on screen about a patient when the server tells of a change to them. */
export function useLivePatients(): void {
  const dispatch = useAppDispatch();
  const follow = useMemo(() => followChanges(dispatch), [dispatch]);
  useServerMessages(follow, useReload('Patients'));
}
