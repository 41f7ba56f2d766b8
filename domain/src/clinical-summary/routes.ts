import { routes } from '../route';
import { clinicalSummaryBody } from './schemas';

export const CLINICAL_SUMMARY_ROUTES = routes({
  saveClinicalSummary: {
    method: 'PUT',
    path: '/patients/:id/clinical-summary',
    roles: ['specialist', 'assistant'],
    about: 'one patient',
    summary: 'Replaces the summary that GET /patients/:id shows. Earlier ones stay on the timeline',
    body: clinicalSummaryBody,
  },
});
