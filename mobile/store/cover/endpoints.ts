import { COVER_ROUTES } from '@telehf/domain/cover/routes';
import { ASSIGNMENT_ROUTES } from '@telehf/domain/patients/routes';

import { defineEndpoints } from '@/store/api/define-endpoints';
import type { Tag } from '@/store/core/api';

/** Under `Patients`, which reloads when the socket reopens, as it does for a stand-in whose cover changes. */
const COVERS: Tag[] = [{ type: 'Patients', id: 'covers' }];

export const { useCoversInfiniteQuery, useArrangeCoverMutation, useEndCoverMutation, useMoveAllPatientsMutation } =
  defineEndpoints(({ pages, mutation }) => ({
    covers: pages(COVER_ROUTES.listCovers, { tags: COVERS }),
    arrangeCover: mutation(COVER_ROUTES.arrangeCover, { tags: COVERS }),
    endCover: mutation(COVER_ROUTES.endCover, { tags: COVERS }),
    moveAllPatients: mutation(ASSIGNMENT_ROUTES.moveAllPatients, { tags: ['Patients', 'Visits'] }),
  }));
