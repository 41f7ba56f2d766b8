import type { HospitalStay } from '@telehf/domain/hospital-stays/schemas';
import type { Page } from '@telehf/domain/wire';

import type { Answer, Programme, TestPatient } from './programme';

interface HospitalStays {
  enterStay(patient: TestPatient, body: object): Promise<Answer<HospitalStay>>;
  changeStay(stay: HospitalStay, changes: object): Promise<Answer<HospitalStay>>;
  removeStay(stay: HospitalStay): Promise<Answer<unknown>>;
  /** The latest admission first. */
  staysOf(patient: TestPatient): Promise<HospitalStay[]>;
}

/** The assistant enters a stay, and the specialist does the rest. */
export function hospitalStays({ assistant, specialist }: Programme): HospitalStays {
  return {
    enterStay: ({ patientId }, body) => assistant.call('POST', `/patients/${patientId}/hospital-stays`, body),
    changeStay: (stay, changes) => specialist.call('PUT', `/hospital-stays/${stay.id}`, { ...stay, ...changes }),
    removeStay: ({ id }) => specialist.call('DELETE', `/hospital-stays/${id}`),
    staysOf: async ({ patientId }) =>
      (await specialist.call<Page<HospitalStay>>('GET', `/patients/${patientId}/hospital-stays`)).body.items,
  };
}
