import { ROLES } from '../accounts/roles';
import { routes } from '../route';
import { pageOf } from '../wire';
import {
  batchBody,
  batchReply,
  changeStamp,
  editBody,
  todayReply,
  vitalEntry,
  vitalsQuery,
  writeReply,
} from './schemas';

const QUEUED = { roles: ['patient'], openDuring: 'queue' } as const;
const CHANGE = { ...QUEUED, path: '/vitals/:id', about: 'one patient', reply: writeReply } as const;

export const VITALS_ROUTES = routes({
  storeBatch: { method: 'POST', path: '/vitals/batch', ...QUEUED, about: 'caller', body: batchBody, reply: batchReply },
  editEntry: { method: 'PATCH', ...CHANGE, body: editBody },
  deleteEntry: { method: 'DELETE', ...CHANGE, query: changeStamp },
  listEntries: {
    method: 'GET',
    path: '/patients/:id/vitals',
    roles: ROLES,
    about: 'one patient',
    query: vitalsQuery,
    reply: pageOf(vitalEntry),
  },
  readToday: { method: 'GET', path: '/today', roles: ['patient'], about: 'caller', reply: todayReply },
});
