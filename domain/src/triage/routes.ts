import { routes } from '../route';
import { recheckOutcomeBody, seenBody } from './schemas';

const BY_SPECIALIST = { method: 'POST', roles: ['specialist'], about: 'one patient' } as const;

export const TRIAGE_ROUTES = routes({
  completeRecheck: { ...BY_SPECIALIST, path: '/rechecks/:id/complete', body: recheckOutcomeBody },
  markWorseningSeen: { ...BY_SPECIALIST, path: '/patients/:id/worsening/seen', body: seenBody },
});
