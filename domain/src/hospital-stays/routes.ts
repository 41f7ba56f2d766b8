import { STAFF_ROLES } from '../accounts/roles';
import { routes } from '../route';
import { pageOf, pageQuery } from '../wire';
import { hospitalStay, hospitalStayChangeBody, newHospitalStayBody } from './schemas';

const OF_PATIENT = { path: '/patients/:id/hospital-stays', about: 'one patient' } as const;
const BY_CARE_TEAM = { roles: ['specialist', 'assistant'], about: 'one patient' } as const;

export const HOSPITAL_STAY_ROUTES = routes({
  listHospitalStays: {
    ...OF_PATIENT,
    method: 'GET',
    roles: STAFF_ROLES,
    query: pageQuery,
    reply: pageOf(hospitalStay),
  },
  enterHospitalStay: { ...OF_PATIENT, ...BY_CARE_TEAM, method: 'POST', body: newHospitalStayBody, reply: hospitalStay },
  changeHospitalStay: {
    ...BY_CARE_TEAM,
    method: 'PUT',
    path: '/hospital-stays/:id',
    body: hospitalStayChangeBody,
    reply: hospitalStay,
  },
  removeHospitalStay: { ...BY_CARE_TEAM, method: 'DELETE', path: '/hospital-stays/:id' },
});
