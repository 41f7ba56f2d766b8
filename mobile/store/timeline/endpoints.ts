import { CLINICAL_SUMMARY_ROUTES } from '@telehf/domain/clinical-summary/routes';
import { NOTE_ROUTES } from '@telehf/domain/notes/routes';
import { TIMELINE_ROUTES } from '@telehf/domain/timeline/routes';

import { defineEndpoints } from '@/store/api/define-endpoints';
import { patientTags } from '@/store/core/api';

export const {
  useTimelineInfiniteQuery,
  useCourseQuery,
  usePrintCourseMutation,
  useAddNoteMutation,
  useAmendNoteMutation,
  useSaveClinicalSummaryMutation,
} = defineEndpoints(({ query, pages, mutation }) => ({
  timeline: pages(TIMELINE_ROUTES.listTimeline, { maxPages: 6, tags: (input) => [...patientTags(input), 'Visits'] }),
  course: query(TIMELINE_ROUTES.readCourse, { tags: (input) => [...patientTags(input), 'Visits'] }),
  printCourse: mutation(TIMELINE_ROUTES.printCourse),
  addNote: mutation(NOTE_ROUTES.addNote, { tags: ['Patients'] }),
  amendNote: mutation(NOTE_ROUTES.amendNote, { tags: ['Patients'] }),
  saveClinicalSummary: mutation(CLINICAL_SUMMARY_ROUTES.saveClinicalSummary, { tags: patientTags }),
}));
