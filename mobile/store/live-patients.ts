import type { ServerMessage } from '@telehf/domain/socket';
import { MINUTE, SECOND } from '@telehf/domain/time';

import { useServerMessages } from '@/lib/realtime/use-server-messages';

import { store } from '.';
import { api } from './api';
import { LISTS, patientTag } from './endpoints/patients';

/** For a query's options. Specialists are not told of normal readings, so their screens also look by themselves. */
export const KEPT_FRESH = { pollingInterval: MINUTE };

/** The first change shows at once. In a busy morning the later ones are gathered for this long. */
const GATHERING = 1.5 * SECOND;
const changed = new Set<string>();
let isGathering = false;

function reloadChanged(): void {
  isGathering = changed.size > 0;
  if (!isGathering) return;
  store.dispatch(api.util.invalidateTags([LISTS, ...[...changed].map(patientTag)]));
  changed.clear();
  setTimeout(reloadChanged, GATHERING);
}

function follow(message: ServerMessage): void {
  if (message.type === 'alert.new') changed.add(message.alert.patient_id);
  if (message.type === 'patient.changed') changed.add(message.patient_id);
  if (!isGathering) reloadChanged();
}

/** Unlike a plain refetch, this also repeats a request that was under way when the socket opened. */
export function reloadPatients(): void {
  store.dispatch(api.util.invalidateTags(['Patients']));
}

/** Reloads whatever is on screen about a patient when the server tells of a change to them. */
export function useLivePatients(): void {
  useServerMessages(follow, reloadPatients);
}
