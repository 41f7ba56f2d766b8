import type { Party, VisitStatus } from '@telehf/domain/visits/states';

import type { Flag, Millis } from '../columns';

export interface VisitRow {
  id: string;
  patient_id: string;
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
}

export interface VisitTables {
  televisits: VisitRow;
  call_participants: ParticipantRow;
}
