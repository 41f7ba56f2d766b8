import * as z from 'zod';

import { routes } from '../route';
import { alertCount, onCallMail } from './schemas';

const OWN = { roles: ['specialist', 'assistant'], about: 'caller' } as const;

export const ATTENTION_ROUTES = routes({
  countAlerts: {
    ...OWN,
    method: 'GET',
    path: '/alert-count',
    scopes: ['alert_count'],
    summary: 'How many high alerts are open among the caller’s patients',
    reply: alertCount,
  },
  issueAlertCountToken: {
    ...OWN,
    method: 'POST',
    path: '/alert-count/token',
    summary: 'A token for a locked screen: it outlasts the lock, and reads only that count',
    reply: z.object({ token: z.string() }),
  },
  readOnCallMail: {
    method: 'GET',
    path: '/on-call-mail',
    roles: ['specialist', 'admin'],
    about: 'programme',
    summary: 'Whether unattended alerts can be mailed',
    reply: onCallMail,
  },
});
