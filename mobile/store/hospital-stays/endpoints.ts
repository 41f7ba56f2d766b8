import { HOSPITAL_STAY_ROUTES } from '@telehf/domain/hospital-stays/routes';

import { defineEndpoints } from '@/store/api/define-endpoints';
import { patientTags } from '@/store/core/api';

export const {
  useHospitalStaysInfiniteQuery,
  useEnterHospitalStayMutation,
  useChangeHospitalStayMutation,
  useRemoveHospitalStayMutation,
} = defineEndpoints(({ pages, mutation }) => ({
  hospitalStays: pages(HOSPITAL_STAY_ROUTES.listHospitalStays, { limit: 3, tags: patientTags }),
  enterHospitalStay: mutation(HOSPITAL_STAY_ROUTES.enterHospitalStay, { tags: ['Patients'] }),
  changeHospitalStay: mutation(HOSPITAL_STAY_ROUTES.changeHospitalStay, { tags: ['Patients'] }),
  removeHospitalStay: mutation(HOSPITAL_STAY_ROUTES.removeHospitalStay, { tags: ['Patients'] }),
}));
