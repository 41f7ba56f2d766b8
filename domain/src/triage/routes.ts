import { alert, escalateBody, stepBody } from '../alerts/schemas';
import { routes } from '../route';
import { recheckOutcomeBody, seenBody } from './schemas';

const BY_SPECIALIST = { method: 'POST', roles: ['specialist'], about: 'one patient' } as const;

export const TRIAGE_ROUTES = routes({
  acknowledge: { ...BY_SPECIALIST, path: '/alerts/:id/acknowledge', body: stepBody, reply: alert },
  escalate: { ...BY_SPECIALIST, path: '/alerts/:id/escalate', body: escalateBody, reply: alert },
  close: { ...BY_SPECIALIST, path: '/alerts/:id/close', body: stepBody, reply: alert },
  completeRecheck: { ...BY_SPECIALIST, path: '/rechecks/:id/complete', body: recheckOutcomeBody },
  markWorseningSeen: { ...BY_SPECIALIST, path: '/patients/:id/worsening/seen', body: seenBody },
});
