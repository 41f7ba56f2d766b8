import { CLINICAL_SUMMARY_ROUTES } from '@telehf/domain/clinical-summary/routes';

import type { App } from '../http/app';
import { implement } from '../http/implement';
import { lockPatient } from '../patients/access';
import type { Services } from '../services';
import { saveSummary } from './summaries';

export function registerClinicalSummary(app: App, { store, clock }: Services): void {
  implement(app, CLINICAL_SUMMARY_ROUTES, {
    saveClinicalSummary: ({ actor, params, body }) =>
      store.write(async (tx) => {
        const patient = await lockPatient(tx, params.id, actor);
        await saveSummary(tx, patient, body, { created_by: actor.id, created_at: clock.now() });
      }),
  });
}
