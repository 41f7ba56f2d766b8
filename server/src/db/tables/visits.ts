import type { CallTestBody } from '@telehf/domain/visits/call-test';
import type { Party, VisitStatus } from '@telehf/domain/visits/states';

import type { Flag, Millis } from '../columns';

export interface VisitRow {
  id: string;
  patient_id: string;
  /** The host: an assistant or a specialist. */
  assistant_id: string;
  starts_at: Millis;
  duration_min: number;
  status: VisitStatus;
  revision: number;
  series_id: string | null;
  created_at: Millis;
  patient_joined_at: Millis | null;
  assistant_joined_at: Millis | null;
  note: string | null;
  follow_up: Flag;
  noted_at: Millis | null;
  /** The unfinished note, as JSON. */
  draft: string | null;
  draft_revision: number;
  noted_by: string | null;
  by_phone: Flag;
  /** A call that its host has prepared and not started. Nobody else sees it, and it takes no slot. */
  tentative: Flag;
  moved_from: Millis | null;
  /** When it was last moved or cancelled. */
  changed_at: Millis | null;
  first_connected_at: Millis | null;
  /** Set while sound flows between the two. */
  connected_since: Millis | null;
  disconnected_at: Millis | null;
  /** Up to `disconnected_at`. Null for a visit from before this was recorded. */
  connected_ms: number | null;
  was_cut_off: Flag;
}

export interface AddendumRow {
  id: string;
  visit_id: string;
  text: string;
  created_by: string;
  created_at: Millis;
}

/** Someone who is in a visit's call. It is stored, so that every server knows, also after a restart. */
export interface ParticipantRow {
  visit_id: string;
  party: Party;
  connection_id: string;
  join_id: string;
  /** Whether the two have been in the call together, which makes losing either an abort. */
  paired: Flag;
  /** Renewed by the server that holds the socket, for as long as both are alive. */
  heard_at: Millis;
  /** Set when that server saw the socket close. */
  closed: Flag;
  /** Whether this side last reported that it is connected to the other. */
  has_media: Flag;
}

interface CallTestRow {
  patient_id: string;
  tested_at: Millis;
  microphone: Flag;
  speaker: Flag;
  camera: Flag;
  relay: CallTestBody['relay'];
}

export interface VisitTables {
  televisits: VisitRow;
  visit_addenda: AddendumRow;
  call_participants: ParticipantRow;
  call_tests: CallTestRow;
}
