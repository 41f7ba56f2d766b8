import { routes } from './route';

export const HEALTH_ROUTES = routes({
  checkHealth: {
    method: 'GET',
    path: '/health',
    roles: 'public',
    about: 'programme',
    summary: 'Whether this server can write to its database',
  },
});
