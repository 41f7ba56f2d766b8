import * as z from 'zod';

import { routes } from '../route';
import { id, pageOf } from '../wire';
import { staffMember, staffQuery } from './people';

export const PATIENT_ROUTES = routes({
  listStaff: {
    method: 'GET',
    path: '/staff',
    roles: ['specialist', 'admin'],
    about: 'programme',
    query: staffQuery,
    reply: pageOf(staffMember),
  },
});

export const ASSIGNMENT_ROUTES = routes({
  assignAssistant: {
    method: 'PUT',
    path: '/patients/:id/assistant',
    roles: ['specialist'],
    about: 'one patient',
    body: z.object({ assistant_id: id }),
  },
  moveAllPatients: {
    method: 'POST',
    path: '/staff/:id/move-patients',
    roles: ['specialist'],
    about: 'programme',
    summary: 'Gives all of an assistant’s patients to another, with their tasks and visits',
    body: z.object({ assistant_id: id }),
    reply: z.object({ moved: z.int() }),
  },
});
