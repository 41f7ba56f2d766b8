import { routes } from '../route';
import { pullQuery, pullReply } from './schemas';

export const PULL_ROUTES = routes({
  pull: {
    method: 'GET',
    path: '/sync',
    roles: ['patient'],
    about: 'caller',
    summary: 'What has changed, since the token, among the records that a patient’s device holds',
    query: pullQuery,
    reply: pullReply,
  },
});
