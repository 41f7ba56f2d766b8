export interface VisitMessage {
  type: 'visit.state';
  visit_id: string;
  status: 'scheduled' | 'live' | 'completed' | 'no_show' | 'aborted' | 'cancelled';
}
