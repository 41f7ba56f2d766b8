import * as z from 'zod';

import { routes } from '../route';
import { ROLES } from './roles';
import { account, disclaimer, language, loginBody, loginReply, passwordBody } from './session';

const OWN_SESSION = { roles: ROLES, about: 'caller', openDuring: 'setup' } as const;

export const SESSION_ROUTES = routes({
  signIn: { method: 'POST', path: '/auth/login', roles: 'public', about: 'caller', body: loginBody, reply: loginReply },
  signOut: { method: 'POST', path: '/auth/logout', ...OWN_SESSION, scopes: ['alert_count'] },
  readAccount: { method: 'GET', path: '/auth/account', ...OWN_SESSION, reply: account },
  setLanguage: { method: 'PUT', path: '/auth/locale', ...OWN_SESSION, body: z.object({ locale: language }) },
  changePassword: { method: 'POST', path: '/auth/password', ...OWN_SESSION, body: passwordBody },
  readDisclaimer: {
    method: 'GET',
    path: '/auth/disclaimer',
    ...OWN_SESSION,
    query: z.object({ language: language.default('en') }),
    reply: disclaimer,
  },
  acceptDisclaimer: {
    method: 'POST',
    path: '/auth/disclaimer',
    ...OWN_SESSION,
    body: disclaimer.pick({ version: true }),
  },
});
