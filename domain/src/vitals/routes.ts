import { ROLES } from '../accounts/roles';
import { routes } from '../route';
import { pageOf } from '../wire';
import {
  batchBody,
  batchReply,
  changeStamp,
  editBody,
  itemResult,
  strikeBody,
  todayReply,
  vitalEntry,
  vitalItem,
  vitalsQuery,
  writeReply,
} from './schemas';

const QUEUED = { roles: ['patient'], openDuring: 'queue' } as const;
const CHANGE = { ...QUEUED, path: '/vitals/:id', about: 'one patient', reply: writeReply } as const;
const BY_CARE_TEAM = { roles: ['assistant', 'specialist'], about: 'one patient' } as const;

export const VITALS_ROUTES = routes({
  storeBatch: { method: 'POST', path: '/vitals/batch', ...QUEUED, about: 'caller', body: batchBody, reply: batchReply },
  editEntry: { method: 'PATCH', ...CHANGE, body: editBody },
  deleteEntry: { method: 'DELETE', ...CHANGE, query: changeStamp },
  enterForPatient: {
    method: 'POST',
    path: '/patients/:id/vitals',
    ...BY_CARE_TEAM,
    body: vitalItem,
    reply: itemResult,
  },
  strikeEntry: { method: 'POST', path: '/vitals/:id/strike', ...BY_CARE_TEAM, body: strikeBody },
  undoStrike: { method: 'DELETE', path: '/vitals/:id/strike', ...BY_CARE_TEAM },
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
