import { factsOf, type Visit } from './schemas';
import { type NoteStatus, step } from './states';

/** The outcome that the note preselects. None, where what was recorded does not tell. */
export function likelyOutcome(visit: Visit, now: number): NoteStatus | undefined {
  if (visit.status === 'aborted') return 'aborted';
  if (visit.connection?.first_at) return visit.connection.was_cut_off ? 'aborted' : 'completed';
  return step(factsOf(visit), { type: 'note', status: 'no_show' }, now).status && 'no_show';
}
